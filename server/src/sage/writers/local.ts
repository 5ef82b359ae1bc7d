import { GUIDE_IDS, type GuideId } from '@daily-wisdom/core/guides';
import type { Token } from 'node-llama-cpp';
import type { Abilities } from '../models/catalogue';
import { MAX_DRAFT_TOKENS, openingFor, requestFor } from '../prompt/conversation';
import { draftGrammar, draftStart } from '../prompt/grammar';
import type { ChatModel } from './chat-model';
import { restorePrefix } from './prefix-store';
import type { Brief, Writer } from './writer';

/** Keeps the start and the end, where people say what happened and what they feel. */
function withoutMiddle(text: string): string {
  const characters = [...text];
  const kept = Math.floor(characters.length * 0.4);
  return `${characters.slice(0, kept).join('')} … ${characters.slice(-kept).join('')}`;
}

/** The tokens that all of a guide's prompts share, whatever the model's chat format. */
function prefixOf(chat: ChatModel, guideId: GuideId): Token[] {
  const ending = (content: string): Token[] =>
    chat.tokenize([...openingFor(guideId), { role: 'user', content }], '');
  const [one, other] = [ending('Passage'), ending('Note')];
  return one.slice(
    0,
    one.findIndex((token, index) => token !== other[index]),
  );
}

/** A model inside this process. It resolves once every guide's prefix is cached. */
export async function localWriter(
  chat: ChatModel,
  { languages, judgesCrisis }: Abilities,
  stopping: AbortSignal,
): Promise<Writer> {
  const { sequence, modelPath } = chat;
  const start = draftStart(judgesCrisis);
  const openAs = (guideId: GuideId, signal: AbortSignal): Promise<void> =>
    restorePrefix(sequence, { modelPath, name: guideId, tokens: prefixOf(chat, guideId) }, signal);

  function promptFor(brief: Brief): Token[] {
    const tokens = chat.tokenize([...openingFor(brief.guideId), requestFor(brief)], start);
    if (tokens.length + MAX_DRAFT_TOKENS < sequence.contextSize) return tokens;
    return promptFor({ ...brief, ownWords: withoutMiddle(brief.ownWords) });
  }

  for (const guideId of GUIDE_IDS) await openAs(guideId, stopping);

  return {
    kind: 'local',
    languages,
    capacity: { writing: 1, waiting: 0 },
    async write(brief, signal) {
      const grammar = await sequence.model.llama.createGrammar({
        grammar: draftGrammar(brief.guideId, brief.language, judgesCrisis),
      });
      await openAs(brief.guideId, signal);
      const rest = promptFor(brief).slice(sequence.nextTokenIndex);
      return start + (await chat.complete(rest, grammar, signal));
    },
    close: () => chat.close(),
  };
}
