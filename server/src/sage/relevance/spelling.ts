import { hindiSpeller } from './hindi-spelling';
import { vietnameseSpeller } from './vietnamese-spelling';
import shipped from './vocabulary.json';

/** Each language's words, commonest first, separated by commas. */
export interface Vocabulary {
  hi: string;
  vi: string;
}

/**
 * The embedding model barely reads romanised Hindi or unaccented Vietnamese, so they are put back
 * into standard spelling first. Any other text is returned as it is.
 */
export function standardSpeller(vocabulary: Vocabulary): (text: string) => string {
  const hindi = hindiSpeller(vocabulary.hi.split(','));
  const vietnamese = vietnameseSpeller(vocabulary.vi.split(','));
  return (text) => {
    const lower = text.normalize('NFKC').toLowerCase();
    return vietnamese(lower) ?? hindi(lower) ?? text;
  };
}

export const inStandardSpelling = standardSpeller(shipped);
