import { TAG_LENGTH, TAGS_PER_ENTRY } from '@daily-wisdom/core/limits';
import { lengthProblem } from '@daily-wisdom/core/text-length';

/** The commas and semicolons of every keyboard, a new line, and a # that starts a word. */
const SEPARATOR = /[,，、､﹐﹑،;；\n]|(?:^|\s)[#＃]/;

/** The tags in a typed line, each once, in the spelling that came first. */
export function parseTags(line: string): string[] {
  const tags = new Map<string, string>();
  for (const part of line.split(SEPARATOR)) {
    const tag = part
      .trim()
      .replace(/^[#＃]+/, '')
      .replace(/\s+/g, ' ');
    const key = tag.normalize('NFKC').toLowerCase();
    if (tag && !tags.has(key)) tags.set(key, tag);
  }
  return [...tags.values()];
}

export function tagsFit(tags: string[]): boolean {
  return tags.length <= TAGS_PER_ENTRY && tags.every((tag) => !lengthProblem(tag, TAG_LENGTH));
}
