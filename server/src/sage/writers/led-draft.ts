import { randomInt } from 'node:crypto';
import type { Theme } from '@daily-wisdom/core/passages';
import { assembled } from '../prompt/conversation';
import { pointOf } from '../prompt/points';
import { firstSentence, SCRIPTS, sentenceGrammar } from '../prompt/sentences';
import { VOICES } from '../prompt/voices';
import type { Brief } from './writer';

/**
 * Adds `lead` to a model's reply, then lets it write inside a GBNF grammar until `finished` returns
 * the part to keep. Resolves to that part, or to null if the model does not get there.
 */
export type ContinueReply = (
  lead: string,
  grammar: string,
  finished: (text: string) => string | null,
) => Promise<string | null>;

const FLAG_GRAMMAR = 'root ::= " true" | " false"';
const GIST_GRAMMAR = `root ::= " " [A-Za-z0-9 ,'\\x2D]+ "\\"" [,]`;
const GIST_LETTERS = 70;

/** How the gist starts where the theme is clear. A small model alone takes a euphemism literally. */
const FEELINGS: Record<Theme, string> = {
  anxiety: 'afraid',
  anger: 'angry',
  grief: 'grief',
  loneliness: 'lonely',
  'self-doubt': 'not good enough',
  comparison: 'left behind',
  overwork: 'exhausted',
  conflict: 'hurt',
  regret: 'regret',
  craving: 'torn',
  change: 'unsettled',
  purpose: 'lost',
};

function wholeFlag(text: string): string | null {
  return text.endsWith('e') ? text : null;
}

function wholeGist(text: string): string | null {
  return text.includes('"') || text.length > GIST_LETTERS ? text.replace(/".*/, '') : null;
}

function endingIn(sentence: string, words: string, stop: string): string {
  const body = sentence.slice(0, sentence.length - stop.length);
  return body.endsWith(words) ? sentence : body + words + stop;
}

/**
 * One draft as JSON text, written a sentence at a time. A small model reads a note better once it
 * has put the gist into English. Having seen the passage, it explains that and forgets the person,
 * so the passage comes late. Keys and first words are given, since it reads faster than it writes.
 */
export async function ledDraft(brief: Brief, continueReply: ContinueReply): Promise<string> {
  const { guideId, language, theme } = brief;
  const { leads, guideLeads, griefLeads, sympathy = '', afterPoint } = VOICES[language];
  const { stop, wordGap } = SCRIPTS[language];
  const firstWords = { ...leads, ...guideLeads[guideId], ...(theme === 'grief' && griefLeads) };
  const point = pointOf(brief.passage, language);

  const flag = await continueReply('{"crisis":', FLAG_GRAMMAR, wholeFlag);
  if (flag === ' true') return JSON.stringify({ crisis: true });
  const feeling = theme ? ` ${FEELINGS[theme]} because` : '';
  await continueReply(`, "gist": "feels${feeling}`, GIST_GRAMMAR, wholeGist);

  const sentences = { heard: '', comfort: '', practice: '', meaning: '' };
  let given = '';
  for (const name of ['heard', 'practice', 'meaning', 'comfort'] as const) {
    const lead = firstWords[name][randomInt(firstWords[name].length)] ?? '';
    if (name === 'meaning' && afterPoint !== undefined) {
      sentences.meaning = endingIn(lead + wordGap + point, afterPoint, stop);
      given = `"meaning": ${JSON.stringify(sentences.meaning)}, `;
      continue;
    }
    const passage = name === 'meaning' ? `"passage": ${JSON.stringify(point)}, ` : '';
    const rest = await continueReply(
      `", ${given}${passage}"${name}": "${lead}`,
      sentenceGrammar(language, lead),
      (text) => firstSentence(text, language),
    );
    if (rest === null) return '';
    sentences[name] = lead + rest;
  }
  sentences.heard = endingIn(sentences.heard, sympathy, stop);
  return JSON.stringify(assembled(sentences, language));
}
