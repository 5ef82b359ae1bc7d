import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { Background } from '../model/backgrounds';
import type { CardLayout } from '../model/card-layout';
import { CARD } from '../model/sheet';

/** Lines overlap in boxes this many ems tall, so that neither platform clips a stacked mark. */
const LINE_BOX = 2.6;

export interface CardTypeProps {
  layout: CardLayout;
  inks: Background['inks'];
  /** Points to a pixel of the card. */
  scale: number;
}

export function CardType({ layout, inks, scale }: CardTypeProps): ReactElement[] {
  return layout.lines.map(({ text, ink, size, middle, shift, tracking }, index) => (
    <Text
      key={index}
      allowFontScaling={false}
      style={{
        position: 'absolute',
        top: (middle - (size * LINE_BOX) / 2) * scale,
        left: shift * scale,
        width: CARD.width * scale,
        textAlign: 'center',
        includeFontPadding: false,
        color: inks[ink],
        fontFamily: layout.fontFamily,
        fontSize: size * scale,
        lineHeight: size * LINE_BOX * scale,
        letterSpacing: tracking * scale,
      }}
    >
      {text}
    </Text>
  ));
}
