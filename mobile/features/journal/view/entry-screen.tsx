import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/molecules/banner';
import { Blank } from '@/components/molecules/blank';
import { Letter } from '@/components/molecules/letter';
import { PassageBlock } from '@/components/molecules/passage-block';
import { Body, Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { MoodMark, TagList } from '../components/entry-marks';
import { MembersOnly } from '../components/members-only';
import { useEntry } from '../view-model/use-entry';
import { useMember } from '../view-model/use-member';

function OwnEntry({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { back } = useMember();
  const detail = useEntry(id);
  if (!detail) {
    return (
      <Screen title={t('tabs.Journal')} onBack={back}>
        <Body>
          <Blank title={t('journal.gone')} />
        </Body>
      </Screen>
    );
  }

  const { entry, passage, share } = detail;
  const actions = (
    <>
      <IconButton glyph={Pencil} label={t('journal.edit')} onPress={detail.edit} />
      {share && <IconButton glyph={Share} label={t('journal.share')} onPress={share} />}
    </>
  );
  return (
    <Screen title={t(`journal.kinds.${entry.kind}`)} onBack={back} actions={actions}>
      {detail.refused && <Banner glyph={CircleAlert} text={t('journal.refused')} />}
      <Body>
        <View className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text look="note">{detail.date}</Text>
            <MoodMark mood={entry.mood} />
          </View>
          <TagList tags={entry.tags} />
        </View>
        {passage && entry.answer && <Letter answer={entry.answer} passage={passage} />}
        {passage && !entry.answer && (
          <View className="rounded-card border border-border bg-card px-5 py-7">
            <PassageBlock passage={passage} />
          </View>
        )}
        {entry.text !== '' && (
          <View className="gap-1 rounded-composer bg-primary/20 px-4 py-3">
            {passage && <Text look="label">{t('journal.noteLabel')}</Text>}
            <Text look="reading" selectable>
              {entry.text}
            </Text>
          </View>
        )}
        <View className="grow justify-end">
          <Button
            look="outline"
            glyph={Trash}
            label={t('journal.delete')}
            onPress={detail.askToDelete}
          />
        </View>
      </Body>
      <Sheet
        open={detail.confirming}
        onClose={detail.cancelDelete}
        title={t('journal.deleteTitle')}
        body={t('journal.deleteBody')}
      >
        <Button look="danger" label={t('journal.delete')} onPress={detail.confirmDelete} />
      </Sheet>
    </Screen>
  );
}

export function EntryScreen({ id }: { id: string }): ReactElement {
  return (
    <MembersOnly>
      <OwnEntry id={id} />
    </MembersOnly>
  );
}
