export const CARD_BACKGROUNDS = ['paper', 'dawn', 'water', 'night'] as const;
export type CardBackground = (typeof CARD_BACKGROUNDS)[number];

export const CARD_SIZES = ['small', 'medium', 'large'] as const;
export type CardSize = (typeof CARD_SIZES)[number];

export interface CardChoice {
  background: CardBackground;
  size: CardSize;
}
