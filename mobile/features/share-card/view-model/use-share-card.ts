import { useValue } from '@legendapp/state/react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { cardChoice$ } from '@/database/card/state';
import type { CardBackground, CardChoice, CardSize } from '@/database/card/types';
import { useLanguage } from '@/shared/i18n/i18n';
import { goBack } from '@/shared/navigation/navigator';
import { usePassage } from '@/shared/passages/library';
import { layOutCard, type CardLayout } from '../model/card-layout';
import { useCardExport, type CardExport } from './use-card-export';

interface ShareCard extends CardChoice, CardExport {
  /** Undefined for the moment that it takes to open the guide's passages. */
  layout: CardLayout | undefined;
  setBackground(background: CardBackground): void;
  setSize(size: CardSize): void;
  back(): void;
}

export function useShareCard(passageId: string): ShareCard {
  const { t } = useTranslation();
  const language = useLanguage();
  const passage = usePassage(passageId);
  const size = useValue(cardChoice$.size);
  const appName = t('appName');
  const layout = useMemo(
    () => passage && layOutCard(passage, language, size, appName),
    [passage, language, size, appName],
  );
  return {
    ...useCardExport(`daily-wisdom-${passageId}.png`, language),
    layout,
    size,
    background: useValue(cardChoice$.background),
    setBackground: (chosen) => cardChoice$.background.set(chosen),
    setSize: (chosen) => cardChoice$.size.set(chosen),
    back: goBack,
  };
}
