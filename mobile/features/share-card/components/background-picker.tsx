import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';
import { CARD_BACKGROUNDS, type CardBackground } from '@/database/card/types';
import { classes } from '@/lib/classes';
import { CARD } from '../model/sheet';
import { CardGround } from './card-ground';

const SWATCH_SCALE = 1 / 30;

interface BackgroundPickerProps {
  value: CardBackground;
  onChange: (background: CardBackground) => void;
}

export function BackgroundPicker({ value, onChange }: BackgroundPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('card.background')} className="flex-row flex-wrap gap-2">
      {CARD_BACKGROUNDS.map((background) => (
        <Choice
          key={background}
          chosen={background === value}
          onChoose={() => onChange(background)}
          className="min-w-[22%] max-w-full grow items-center gap-1 rounded-button px-1 pb-1"
        >
          <View
            aria-hidden
            className="overflow-hidden rounded-sm border border-border"
            style={{ width: CARD.width * SWATCH_SCALE, height: CARD.height * SWATCH_SCALE }}
          >
            <CardGround background={background} scale={SWATCH_SCALE} />
          </View>
          <Text className={classes('text-center text-xs', background === value && 'font-semibold')}>
            {t(`card.backgrounds.${background}`)}
          </Text>
        </Choice>
      ))}
    </View>
  );
}
