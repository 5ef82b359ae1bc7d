import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/molecules/banner';
import { Blank } from '@/components/molecules/blank';
import { Body, Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { usePalette } from '@/lib/palette';
import { EntryList } from '../components/entry-list';
import { MembersOnly } from '../components/members-only';
import { useJournal, type Journal } from '../view-model/use-journal';

function NoEntries({ journal }: { journal: Journal }): ReactElement {
  const { t } = useTranslation();
  const color = usePalette();
  if (journal.stage === 'loading') {
    return <ActivityIndicator aria-label={t('common.loading')} color={color('link')} />;
  }
  return journal.stage === 'failed' ? (
    <Blank
      title={t('crash.title')}
      body={journal.hitch ?? undefined}
      action={{ label: t('common.retry'), onPress: journal.retry }}
    />
  ) : (
    <Blank
      title={t('journal.blankTitle')}
      body={t('journal.blankBody')}
      action={{ label: t('journal.openToday'), onPress: journal.openToday }}
    />
  );
}

function OwnJournal(): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const listing = journal.stage === 'entries';
  // The unseen border keeps a full-size target around a button that fits the header.
  const add = (
    <Button
      look={listing ? 'filled' : 'quiet'}
      label={t('journal.add')}
      onPress={journal.add}
      className="mr-2 min-h-11 rounded-[14px] border-4 border-background px-3 py-1"
    />
  );
  return (
    <Screen title={t('tabs.Journal')} actions={add}>
      {journal.hitch && journal.stage !== 'failed' && (
        <Banner glyph={CloudOff} text={journal.hitch} />
      )}
      {listing ? (
        <EntryList journal={journal} />
      ) : (
        <Body className="justify-center">
          <NoEntries journal={journal} />
        </Body>
      )}
    </Screen>
  );
}

export function JournalScreen(): ReactElement {
  return (
    <MembersOnly tab>
      <OwnJournal />
    </MembersOnly>
  );
}
