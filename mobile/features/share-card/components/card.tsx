import type { ReactElement, Ref } from 'react';
import { Platform, Text, View, type TextStyle } from 'react-native';
import { Emblem } from '@/components/molecules/emblem';
import type { CardBackground } from '@/database/card/types';
import { backgroundOf } from '../model/backgrounds';
import type { CardLayout } from '../model/card-layout';
import { CARD } from '../model/sheet';
import { CardGround } from './card-ground';

/** Lines overlap in boxes this many ems tall, so that no platform clips a stacked mark. */
const LINE_BOX = 2.6;

/** Left alone, a browser snaps letters to its pixels and squeezes neighbouring CJK punctuation. */
const AS_MEASURED = Platform.select<object>({
  web: { textRendering: 'geometricPrecision', textSpacingTrim: 'space-all', whiteSpace: 'pre' },
  default: { includeFontPadding: false } satisfies TextStyle,
});

export interface CardFace {
  layout: CardLayout;
  background: CardBackground;
}

interface CardProps extends CardFace {
  /** Points to a pixel of the card. */
  scale: number;
  ref?: Ref<View>;
  onLayout?: () => void;
}

/** The card at any scale. Nothing in it wraps, or follows the theme or the system's text size. */
export function Card({ layout, background, scale, ...view }: CardProps): ReactElement {
  const { inks } = backgroundOf(background);
  const { emblem } = layout;
  const width = CARD.width * scale;
  return (
    <View {...view} aria-hidden collapsable={false} style={{ width, height: CARD.height * scale }}>
      <CardGround background={background} scale={scale} />
      {layout.lines.map(({ text, ink, size, middle, shift, tracking }, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={{
            ...AS_MEASURED,
            position: 'absolute',
            top: (middle - (size * LINE_BOX) / 2) * scale,
            left: shift * scale,
            width,
            textAlign: 'center',
            color: inks[ink],
            fontFamily: layout.fontFamily,
            fontSize: size * scale,
            lineHeight: size * LINE_BOX * scale,
            letterSpacing: tracking * scale,
          }}
        >
          {text}
        </Text>
      ))}
      <View style={{ position: 'absolute', top: emblem.top * scale, alignSelf: 'center' }}>
        <Emblem guideId={emblem.guideId} size={emblem.size * scale} color={inks.accent} />
      </View>
    </View>
  );
}
