/** The sizes that a passage is meant to have, and the least that it takes to avoid scrolling. */
const LARGEST = 28;
const COMFORTABLE = 22;
const SMALLEST = 18;
/** The emblem, with the air that its halo needs. */
const EMBLEM_HEIGHT = 110;
/** Lines end early, at a word. */
const RAG = 1.18;

/** In ems: Han, kana and Hangul are square, marks take no room, and other letters about half. */
function widthOf(text: string): number {
  const squares = text.match(/[\u3000-\ud7af\uff00-\uffef]/g)?.length ?? 0;
  // Japanese lines end at a phrase, which is earlier still than a word.
  const phrasing = /[\u3040-\u30ff]/.test(text) ? 1.15 : 1;
  return squares * phrasing + (text.replace(/\p{Mn}/gu, '').length - squares) / 2;
}

/**
 * The largest type at which a passage fits its room, and whether the emblem fits above it. It is
 * worked out before drawing, so the page never jumps. Where nothing fits, the page scrolls.
 */
export function fitPassage(
  text: string,
  leading: number,
  room: { width: number; height: number },
): { size: number; emblem: boolean } {
  const ems = widthOf(text) * RAG;
  const heightAt = (size: number): number => Math.ceil((ems * size) / room.width) * size * leading;
  for (let size = LARGEST; size >= COMFORTABLE; size -= 1) {
    if (heightAt(size) + EMBLEM_HEIGHT <= room.height) return { size, emblem: true };
  }
  let size = COMFORTABLE;
  while (size > SMALLEST && heightAt(size) > room.height) size -= 1;
  return { size, emblem: false };
}
