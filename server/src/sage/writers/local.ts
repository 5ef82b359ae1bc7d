import type { GuideId } from '@daily-wisdom/core/guides';
import { LANGUAGES, type Language } from '@daily-wisdom/core/languages';
import type { Token } from 'node-llama-cpp';
import {
  IN_STEPS,
  MAX_DRAFT_TOKENS,
  openingIn,
  requestFor,
  spiritOf,
} from '../prompt/conversation';
import type { ChatModel } from './chat-model';
import { ledDraft, type ContinueReply } from './led-draft';
import { restorePrefix, type Prefix } from './prefix-store';
import type { Brief, Writer } from './writer';

/** A sentence that has run this long is a loop. */
const MAX_SENTENCE_TOKENS = 100;

/** Keeps the start and the end, where people say what happened and what they feel. */
function withoutMiddle(text: string): string {
  const characters = [...text];
  const kept = Math.floor(characters.length * 0.4);
  return `${characters.slice(0, kept).join('')} … ${characters.slice(-kept).join('')}`;
}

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

/**
 * A model inside this process. It resolves once every language's prefix is cached. A guide's few
 * more tokens are cached at its first answer in that language.
 */
export async function localWriter(chat: ChatModel, stopping: AbortSignal): Promise<Writer> {
  const { sequence } = chat;

  function promptFor(brief: Brief): Token[] {
    const tokens = chat.tokenize([
      ...openingIn(brief.language, IN_STEPS),
      requestFor(brief, IN_STEPS),
    ]);
    if (tokens.length + MAX_DRAFT_TOKENS < sequence.contextSize) return tokens;
    return promptFor({ ...brief, ownWords: withoutMiddle(brief.ownWords) });
  }

  for (const language of LANGUAGES) {
    await restorePrefix(chat, prefixFor(chat, language), stopping);
  }

  return {
    kind: 'local',
    capacity: { writing: 1, waiting: 0 },
    async write(brief, signal) {
      await restorePrefix(chat, prefixFor(chat, brief.language, brief.guideId), signal);
      const rest = promptFor(brief).slice(sequence.nextTokenIndex);
      return ledDraft(brief, replyAfter(chat, rest, signal));
    },
    close: () => chat.close(),
  };
}
