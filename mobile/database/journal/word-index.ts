import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { withAsciiDigits } from '@daily-wisdom/core/digits';
import type { Term } from './types';

const KATAKANA_TO_HIRAGANA = -0x60;
/** Latin accents, the Devanagari nukta, apostrophes and what is invisible. Other marks spell words. */
const IGNORED = /[\u0300-\u036f]|\u093c|\ufe0f|['’\p{Cf}]/gu;

/**
 * A text's words, each in one spelling. A run of Thai, Chinese or Japanese is one long word, which
 * is why a term matches anywhere inside one. Stored indexes depend on this spelling.
 */
export function searchWords(text: string): string[] {
  const folded = withAsciiDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED, '')
    .normalize('NFC')
    .replaceAll('đ', 'd')
    .replaceAll('\u0901', '\u0902')
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
  return folded.match(/[\p{L}\p{M}\p{N}]+|\p{So}/gu) ?? [];
}

/** A slot is written as a private-use character, which no word can contain. */
const SLOT_ZERO = 0xe000;

/**
 * A page's index. The first line has each slot's passage id; every other line is a word, a space
 * and the slots that have it. A search scans this, and neither parses nor folds any entry.
 */
export function indexWords(entries: Entry[]): string {
  const slotsByWord = new Map<string, string>();
  entries.forEach(({ text, tags, answer }, slot) => {
    const all = [text, ...tags, answer?.input, answer?.reflection, answer?.practice].join(' ');
    for (const word of new Set(searchWords(all))) {
      slotsByWord.set(word, (slotsByWord.get(word) ?? '') + String.fromCharCode(SLOT_ZERO + slot));
    }
  });
  const lines = [...slotsByWord].map(([word, slots]) => `${word} ${slots}`);
  return [entries.map((entry) => entry.passageId).join(' '), ...lines, ''].join('\n');
}

function slotsWith(index: string, { word, passageIds }: Term): Set<number> {
  const slots = new Set<number>();
  let lineEnd = index.indexOf('\n');
  if (passageIds.size > 0) {
    const ids = index.slice(0, lineEnd).split(' ');
    ids.forEach((id, slot) => passageIds.has(id) && slots.add(slot));
  }
  for (let at = index.indexOf(word, lineEnd); at >= 0; at = index.indexOf(word, lineEnd)) {
    lineEnd = index.indexOf('\n', at);
    for (let place = index.indexOf(' ', at) + 1; place < lineEnd; place += 1) {
      slots.add(index.charCodeAt(place) - SLOT_ZERO);
    }
  }
  return slots;
}

/** The slots of a page whose entries have every term. */
export function matchingSlots(index: string, terms: Term[]): number[] {
  const [first = [], ...others] = terms.map((term) => slotsWith(index, term));
  return [...first].filter((slot) => others.every((slots) => slots.has(slot)));
}
