import { GUIDE_IDS, type GuideId } from '@daily-wisdom/core/guides';
import { LANGUAGES, type Language } from '@daily-wisdom/core/languages';
import type { Token } from 'node-llama-cpp';
import { asData, IN_STEPS, openingIn, requestFor, spiritOf } from '../prompt/conversation';
import { abridged } from './abridge';
import type { ChatModel } from './chat-model';
import { ledDraft, type ContinueReply } from './led-draft';
import { readTokens, restorePrefix, type Prefix } from './prefix-store';
import type { Writer } from './writer';

/** A sentence that has run this long is a loop. */
const MAX_SENTENCE_TOKENS = 80;
/** A longer note is abridged, or a slow machine would run out of time on it at every try. */
const NOTE_READING_MS = 3000;
/** The least holds about 400 letters of English. The most leaves the context room for a draft. */
const NOTE_TOKENS = { least: 96, most: 1400 };

/** The tokens that two conversations start with, whatever the model's chat format. */
function sharedStart(one: Token[], other: Token[]): Token[] {
  return one.slice(
    0,
    one.findIndex((token, index) => token !== other[index]),
  );
}

function conversation(chat: ChatModel, language: Language, content: string): Token[] {
  return chat.tokenize([...openingIn(language, IN_STEPS), { role: 'user', content }]);
}

/** The rules, then a language's examples, then a guide's spirit, if a guide is given. */
function prefixFor(chat: ChatModel, language: Language, guideId?: GuideId): Prefix {
  const begin = guideId ? spiritOf(guideId) : '';
  const tokens = sharedStart(
    conversation(chat, language, `${begin}Mood`),
    conversation(chat, language, `${begin}Note`),
  );
  if (guideId) return { name: `${language}-${guideId}`, tokens, base: prefixFor(chat, language) };
  const rules = sharedStart(conversation(chat, 'en', ''), conversation(chat, 'ko', ''));
  return { name: language, tokens, base: { name: 'rules', tokens: rules } };
}

/** Only ever adds to what the model has read, since some architectures cannot take a token back. */
function replyAfter(chat: ChatModel, prompt: Token[], signal: AbortSignal): ContinueReply {
  const { model } = chat.sequence;
  let unreadPrompt = prompt;
  let unreadText = '';
  return async (lead, source, finished) => {
    const grammar = await model.llama.createGrammar({ grammar: source });
    const unread = [
      ...unreadPrompt,
      ...model.tokenize(unreadText + lead, false, 'trimLeadingSpace'),
    ];
    unreadPrompt = [];
    const written: Token[] = [];
    for await (const token of chat.write(unread, grammar, signal)) {
      const kept = finished(model.detokenize([...written, token], false, unread));
      if (kept !== null) {
        unreadText = kept.slice(model.detokenize(written, false, unread).length);
        return kept;
      }
      if (written.push(token) === MAX_SENTENCE_TOKENS) break;
    }
    return null;
  };
}

/** How many tokens of a note this machine reads in the time that is set aside for that. */
async function noteAllowance(chat: ChatModel, signal: AbortSignal): Promise<number> {
  const sample = conversation(chat, 'en', '').slice(0, NOTE_TOKENS.least);
  const started = performance.now();
  await readTokens(chat.sequence, sample, signal);
  const readable = (sample.length * NOTE_READING_MS) / (performance.now() - started);
  return Math.min(NOTE_TOKENS.most, Math.max(NOTE_TOKENS.least, readable));
}

/** A model inside this process. It resolves once each guide's prefix in each language is cached. */
export async function localWriter(chat: ChatModel, stopping: AbortSignal): Promise<Writer> {
  const { sequence } = chat;
  for (const language of LANGUAGES) {
    for (const guideId of GUIDE_IDS) {
      await restorePrefix(chat, prefixFor(chat, language, guideId), stopping);
    }
  }
  const allowance = await noteAllowance(chat, stopping);
  const countTokens = (text: string): number => sequence.model.tokenize(asData(text)).length;

  return {
    kind: 'local',
    capacity: { writing: 1, waiting: 0 },
    async write(brief, signal) {
      await restorePrefix(chat, prefixFor(chat, brief.language, brief.guideId), signal);
      const ownWords = abridged(brief.ownWords, allowance, countTokens);
      const { content } = requestFor({ ...brief, ownWords }, IN_STEPS);
      const rest = conversation(chat, brief.language, content).slice(sequence.nextTokenIndex);
      return ledDraft(brief, replyAfter(chat, rest, signal));
    },
    close: () => chat.close(),
  };
}
