import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/molecules/blank';
import { Body, Screen } from '@/components/molecules/screen';
import { useMember } from '../view-model/use-member';

interface MembersOnlyProps {
  /** Set on the tab, which has no way back. */
  tab?: boolean;
  children: ReactNode;
}

/** Shows a journal screen to a member. A guest, or one whose session ends, is asked to sign in. */
export function MembersOnly({ tab, children }: MembersOnlyProps): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  if (member.id) return <Fragment key={member.id}>{children}</Fragment>;
  return (
    <Screen title={t('tabs.Journal')} onBack={tab ? undefined : member.back}>
      <Body>
        <Blank
          title={t('journal.guestTitle')}
          body={t('journal.guestBody')}
          action={{ label: t('common.signIn'), onPress: member.signIn }}
        />
      </Body>
    </Screen>
  );
}
