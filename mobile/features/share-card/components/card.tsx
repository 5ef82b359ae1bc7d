import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { Emblem } from '@/components/molecules/emblem';
import type { CardBackground } from '@/database/card/types';
import { backgroundOf } from '../model/backgrounds';
import type { CardLayout } from '../model/card-layout';
import { CARD } from '../model/sheet';
import { CardGround } from './card-ground';
import { CardType } from './card-type';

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
  const box = { width: CARD.width * scale, height: CARD.height * scale };
  return (
    <View {...view} aria-hidden collapsable={false} style={box}>
      <CardGround background={background} scale={scale} />
      <CardType layout={layout} inks={inks} scale={scale} />
      <View style={{ position: 'absolute', top: emblem.top * scale, alignSelf: 'center' }}>
        <Emblem guideId={emblem.guideId} size={emblem.size * scale} color={inks.accent} />
      </View>
    </View>
  );
}
