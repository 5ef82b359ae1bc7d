import { dailyPassage } from '@daily-wisdom/core/daily-word';
import { loadPassages, THEMES, type Passage, type Theme } from '@daily-wisdom/core/passages';
import { splitQuote } from '@daily-wisdom/core/quote';
import type { Embedder } from '../embedder';
import { tidied } from '../safety/pieces';
import type { Worry } from '../sage';
import { similarity } from '../vectors';
import { cueStrengths } from './cues';
import { passageVector } from './passage-vectors';
import { inStandardSpelling } from './spelling';
import model from './topic-model.json';
import { topicChances, type Chances } from './topics';

/** Letters for about eight words. Bytes make that much the same in every script. */
const REMARK_BYTES = 36;
/** The chance that a text is about the passage itself, from which the answer stays with it. */
const ABOUT_THE_WORD = 0.5;
/** No topic this likely means that the text gives nothing to go on. */
const TELLING = 0.2;
/** The chance that a passage carries the worry's theme, from which a quoted one is kept. */
const FITTING = 0.25;
/** How much of that chance is traded for one standard deviation of nearness in meaning. */
const NEARNESS_WEIGHT = 0.04;
/** Without vectors, passages this close to the best fit count as its equals. */
const EQUAL_FIT = 0.1;

/** The chance from which a theme is passed on to the writer. */
const CLEAR = 0.7;

interface Choice {
  passage: Passage;
  theme?: Theme;
}

/** A few words that name no trouble, such as "this is hard": said of the quote they follow. */
function isRemark(ownWords: string, standard: string): boolean {
  const short = Buffer.byteLength(ownWords.replace(/\P{L}/gu, '')) < REMARK_BYTES;
  return short && cueStrengths([ownWords, standard]).every((strength) => strength === 0);
}

function fitOf({ tags }: Passage, chances: Chances): number {
  return tags.reduce((sum, tag) => sum + chances[tag], 0);
}

/**
 * How near each passage is to the text, in standard deviations. Its nearness to the average worry
 * is taken off, or the few passages that resemble every worry would always win.
 */
function nearness(vector: Float32Array, passageVectors: readonly number[][]): number[] {
  const raw = passageVectors.map((own) => similarity(own, vector) - similarity(own, model.centre));
  const mean = raw.reduce((sum, value) => sum + value, 0) / raw.length;
  const centred = raw.map((value) => value - mean);
  const deviation = Math.hypot(...centred) / Math.sqrt(raw.length) || 1;
  return centred.map((value) => value / deviation);
}

function bestOf(passages: readonly Passage[], scores: readonly number[], margin = 0): Passage[] {
  const best = Math.max(...scores);
  return passages.filter((_, index) => (scores[index] ?? 0) >= best - margin);
}

/**
 * The guide's passage for what someone wrote. A quote, or a question about today's word, stays
 * with that passage. Any other text gets one on its theme that they have not had lately.
 */
export async function choosePassage(worry: Worry, embedder: Embedder | null): Promise<Choice> {
  const passages = await loadPassages(worry.guideId);
  const { ownWords, quoted } = splitQuote(worry.input, passages);
  const standard = inStandardSpelling(ownWords);
  if (quoted && isRemark(ownWords, standard)) return { passage: quoted };

  const vector = embedder && (await embedder.embed(tidied(standard)));
  const chances = topicChances([ownWords, standard], vector, model);
  const inView = quoted ?? dailyPassage(passages, worry.dateKey);
  if (chances['the-word'] >= ABOUT_THE_WORD) return { passage: inView };
  const theme = THEMES.find((name) => chances[name] >= CLEAR);

  const fresh = passages.filter(({ id }) => !worry.recentPassageIds.includes(id));
  const vague = Math.max(...Object.values(chances)) < TELLING;
  const keeps = quoted ? vague || fitOf(quoted, chances) >= FITTING : vague && !vector;
  if (keeps && fresh.includes(inView)) return { passage: inView, theme };

  const fits = fresh.map((passage) => fitOf(passage, chances));
  const vectors = fresh.flatMap(({ id }) => {
    const own = embedder && passageVector(embedder, id);
    return own ? [own] : [];
  });
  const best =
    vector && vectors.length === fresh.length
      ? bestOf(
          fresh,
          nearness(vector, vectors).map((near, at) => (fits[at] ?? 0) + NEARNESS_WEIGHT * near),
        )
      : bestOf(fresh, fits, EQUAL_FIT);
  // The date picks among equals, so that they take turns.
  return { passage: dailyPassage(best, worry.dateKey), theme };
}
