/** The exported picture, in pixels. Everything on a card is placed in these. */
export const CARD = { width: 1080, height: 1350 };

export const PASSAGE_ROOM = { width: 830, height: 650 };
