import { z } from 'zod';
import { DRAFT_JSON_SCHEMA } from '../checks/draft';
import { MAX_DRAFT_TOKENS, openingIn, requestFor, SAMPLING, WHOLE } from '../prompt/conversation';
import type { Writer } from './writer';

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish() }) })),
});

/** The operator's own llama-server or vLLM, which batches requests and caches prefixes itself. */
export function remoteWriter(baseUrl: string, model: string | undefined): Writer {
  const url = `${baseUrl.replace(/\/+$/, '')}/chat/completions`;
  return {
    kind: 'remote',
    capacity: { writing: 16, waiting: 32 },
    async write(brief, signal) {
      const response = await fetch(url, {
        method: 'POST',
        signal,
        // A redirect would carry what a person wrote to a server the operator did not name.
        redirect: 'error',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          model,
          messages: [...openingIn(brief.language, WHOLE), requestFor(brief, WHOLE)],
          stream: false,
          max_tokens: MAX_DRAFT_TOKENS,
          temperature: SAMPLING.temperature,
          top_p: SAMPLING.topP,
          chat_template_kwargs: { enable_thinking: false },
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'reflection', strict: true, schema: DRAFT_JSON_SCHEMA },
          },
        }),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`the model server replied ${response.status}`);
      }
      const body: unknown = await response.json().catch(() => null);
      return completionSchema.safeParse(body).data?.choices[0]?.message.content ?? '';
    },
  };
}
