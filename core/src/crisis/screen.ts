import { readingsOf } from './normalise';
import { screenerFor } from './phrasebook';
import { en } from './phrases/en';
import { es } from './phrases/es';
import { hiLatin } from './phrases/hi-latin';
import { hi } from './phrases/hi';
import { ja } from './phrases/ja';
import { ko } from './phrases/ko';
import { pt } from './phrases/pt';
import { th } from './phrases/th';
import { vi } from './phrases/vi';
import { zh } from './phrases/zh';

const SCREENERS = [ko, ja, zh, th, hi, en, es, pt, vi, hiLatin].map(screenerFor);

/** Whether a text, in any of the nine languages, says that someone is in danger. */
export function signalsCrisis(text: string): boolean {
  return readingsOf(text).some((reading) => SCREENERS.some((screens) => screens(reading)));
}
