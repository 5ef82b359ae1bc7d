import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PassageBlock } from '@/components/molecules/passage-block';
import { Body, Screen } from '@/components/molecules/screen';
import { useShareCard } from '../view-model/use-share-card';

export function ShareCardScreen({ passageId }: { passageId: string }): ReactElement {
  const { t } = useTranslation();
  const { passage, back } = useShareCard(passageId);
  return (
    <Screen title={t('card.title')} onBack={back}>
      <Body>{passage && <PassageBlock passage={passage} />}</Body>
    </Screen>
  );
}
