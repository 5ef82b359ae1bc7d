import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';
import { CARD_BACKGROUNDS, type CardBackground } from '@/database/card/types';
import { classes } from '@/lib/classes';
import { CARD } from '../model/sheet';
import { CardGround } from './card-ground';

/** A swatch is the middle of a card's foot, where its drawing is. */
const SWATCH = { scale: 0.13, window: { width: 52, height: 40 } };
const SWATCH_CARD = { width: CARD.width * SWATCH.scale, height: CARD.height * SWATCH.scale };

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
            className="items-center justify-end overflow-hidden rounded-sm border border-border"
            style={SWATCH.window}
          >
            <View style={SWATCH_CARD}>
              <CardGround background={background} scale={SWATCH.scale} />
            </View>
          </View>
          <Text className={classes('text-center text-xs', background === value && 'font-semibold')}>
            {t(`card.backgrounds.${background}`)}
          </Text>
        </Choice>
      ))}
    </View>
  );
}
