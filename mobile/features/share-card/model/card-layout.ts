import { GUIDES, type GuideId } from '@daily-wisdom/core/guides';
import type { ByLanguage, Language } from '@daily-wisdom/core/languages';
import { passageText, type Passage } from '@daily-wisdom/core/passages';
import { referenceText } from '@daily-wisdom/core/reference';
import measured from '@/assets/fonts/metrics.json';
import type { CardSize } from '@/database/card/types';
import { PASSAGE_FONTS } from '@/shared/passages/fonts';
import { piecesOf } from './break-points';
import { largestSize, setLines } from './set-lines';
import { PASSAGE_ROOM } from './sheet';
import { widthOf, wordsOf, type TypeMetrics } from './type-metrics';

const METRICS: ByLanguage<TypeMetrics> = measured;

interface Script {
  /** The large size. Square characters look bigger than Latin letters of the same size. */
  size: number;
  leading: number;
  /** The space between the letters of the guide's name, in ems. Joined scripts take none. */
  tracking: number;
  /** The size of the guide's name. Capitals need less. */
  nameSize: number;
  /** The ems by which a font that rides high in its line is lowered. */
  drop?: number;
}

const LATIN: Script = { size: 72, leading: 1.42, tracking: 0.16, nameSize: 30 };
const HAN: Script = { size: 76, leading: 1.66, tracking: 0.16, nameSize: 37 };
const SCRIPTS: ByLanguage<Script> = {
  ko: { size: 68, leading: 1.64, tracking: 0.08, nameSize: 36 },
  en: LATIN,
  ja: { ...HAN, size: 66 },
  zh: HAN,
  es: LATIN,
  pt: LATIN,
  hi: { size: 74, leading: 1.62, tracking: 0, nameSize: 39, drop: 0.14 },
  th: { size: 68, leading: 1.72, tracking: 0, nameSize: 38 },
  vi: { ...LATIN, size: 68, leading: 1.52 },
};

/** Shares of the largest size that fits, so that the three differ for a long passage too. */
const STEPS: Record<CardSize, number> = { small: 0.74, medium: 0.87, large: 1 };

/** The guide and the source under the passage: sizes, and middles measured from its last line. */
const CREDIT = { emblemSize: 84, emblem: 96, name: 184, source: 238, sourceSize: 32, height: 256 };
/** A little above the true middle, where the eye expects it and clear of the drawings. */
const MIDDLE = 640;
const APP_NAME = { middle: 118, size: 24, tracking: 0.12 };

/** One line of type, centred on the card. All lengths are pixels of the exported picture. */
export interface TypeLine {
  text: string;
  ink: 'text' | 'accent' | 'quiet';
  size: number;
  middle: number;
  /** How far right of the centre it is set, so that it looks centred. */
  shift: number;
  tracking: number;
}

export interface CardLayout {
  fontFamily: string;
  lines: TypeLine[];
  emblem: { guideId: GuideId; top: number; size: number };
  /** What a screen reader says. */
  description: string;
}

/** The ems at the edge of a line that the eye does not count: punctuation hangs outside. */
function overhang(edge: string): number {
  if (/[、。，；：！？「」『』《》]/.test(edge)) return 0.6;
  return /[,.;:“”‘’]/.test(edge) ? 0.2 : 0;
}

function typeLine(line: Omit<TypeLine, 'shift' | 'tracking'>, drop = 0, tracking = 0): TypeLine {
  const { text, size, middle } = line;
  // Tracking also follows the last letter.
  const hanging = overhang(text.slice(-1)) + tracking - overhang(text.slice(0, 1));
  return {
    ...line,
    middle: middle + drop * size,
    shift: (hanging * size) / 2,
    tracking: tracking * size,
  };
}

export function layOutCard(
  passage: Passage,
  language: Language,
  size: CardSize,
  appName: string,
): CardLayout {
  const { guideId } = passage;
  const shown = passageText(passage, language);
  const metrics = METRICS[language];
  const { leading, size: wish } = SCRIPTS[shown.language];
  const measure = (text: string): number => widthOf(text, metrics);
  const pieces = piecesOf(wordsOf(shown.text, metrics), shown.language);
  const room = { ...PASSAGE_ROOM, size: wish, leading };
  const set = setLines(pieces, measure, {
    ...room,
    size: largestSize(pieces, measure, room) * STEPS[size],
  });

  const pitch = Math.round(set.size * leading);
  const top = Math.round(MIDDLE - (set.lines.length * pitch + CREDIT.height) / 2);
  const foot = top + set.lines.length * pitch;
  const name = GUIDES[guideId].nameByLocale[language];
  const source = referenceText(guideId, passage.sourceRef, language);
  const { nameSize, tracking, drop } = SCRIPTS[language];
  return {
    fontFamily: PASSAGE_FONTS[language].family,
    emblem: { guideId, top: foot + CREDIT.emblem - CREDIT.emblemSize / 2, size: CREDIT.emblemSize },
    description: [shown.text, name, source].join('\n'),
    lines: [
      typeLine(
        { text: appName, ink: 'quiet', size: APP_NAME.size, middle: APP_NAME.middle },
        drop,
        APP_NAME.tracking,
      ),
      ...set.lines.map((text, index) =>
        typeLine({ text, ink: 'text', size: set.size, middle: top + (index + 0.5) * pitch }, drop),
      ),
      typeLine(
        { text: name.toUpperCase(), ink: 'accent', size: nameSize, middle: foot + CREDIT.name },
        drop,
        tracking,
      ),
      typeLine(
        {
          text: source,
          ink: 'quiet',
          size: CREDIT.sourceSize,
          middle: foot + CREDIT.source,
        },
        drop,
        tracking / 6,
      ),
    ],
  };
}
