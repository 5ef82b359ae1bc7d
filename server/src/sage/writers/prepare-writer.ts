import { ANSWER_TIME_LIMIT_MS } from '@daily-wisdom/core/limits';
import { loadPassages } from '@daily-wisdom/core/passages';
import { chooseModel } from '../models/choose-model';
import type { Errand } from '../models/download';
import { reasonOf } from '../reason';
import type { SageOptions } from '../sage';
import { loadChatModel } from './chat-model';
import { localWriter } from './local';
import { paceFor } from './pace';
import { remoteWriter } from './remote';
import { standInWriter } from './stand-in';
import type { Writer } from './writer';

export interface PreparedWriter {
  writer: Writer;
  timeLimitMs: number;
}

const WARM_UP_NOTE =
  'It has been a long week at work, and tonight I cannot stop going over all that is left to do.';

/** Writes one real answer, which pages the weights in and shows how fast this machine is. */
async function warmUp(writer: Writer, signal: AbortSignal): Promise<number> {
  const [passage] = await loadPassages('buddha');
  if (!passage) throw new RangeError('A guide needs at least one passage');
  const started = performance.now();
  await writer.write(
    { guideId: 'buddha', language: 'en', ownWords: WARM_UP_NOTE, mood: 2, passage },
    signal,
  );
  return performance.now() - started;
}

async function prepareLocal(options: SageOptions, errand: Errand): Promise<PreparedWriter> {
  const { say, signal } = errand;
  const model = await chooseModel(options, errand);
  say(`Warming up ${model.name}. The first time takes a few minutes on a CPU.`);
  const chat = await loadChatModel(model.path);
  try {
    const writer = await localWriter(chat, signal);
    const answerMs = await warmUp(writer, signal);
    const { timeLimitMs, waiting, slow } = paceFor(answerMs, options.demo);
    say(`The sage is ready. An answer takes about ${Math.round(answerMs / 1000)} s here.`);
    if (slow) {
      const remedy = options.demo
        ? `Demo mode waits up to ${timeLimitMs / 1000} s.`
        : 'Some will fail: use faster hardware, or a model server named in SAGE.';
      say(`This machine cannot finish every answer in ${ANSWER_TIME_LIMIT_MS / 1000} s. ${remedy}`);
    }
    return { writer: { ...writer, capacity: { ...writer.capacity, waiting } }, timeLimitMs };
  } catch (error) {
    await chat.close();
    throw error;
  }
}

/** The writer that the `SAGE` setting names. In demo mode, the stand-in when no model can be had. */
export async function prepareWriter(options: SageOptions, errand: Errand): Promise<PreparedWriter> {
  const timeLimitMs = ANSWER_TIME_LIMIT_MS;
  if (options.writer === 'stand-in') return { writer: standInWriter, timeLimitMs };
  if (options.writer !== 'local') {
    return { writer: remoteWriter(options.writer, options.model), timeLimitMs };
  }
  try {
    return await prepareLocal(options, errand);
  } catch (error) {
    if (!options.demo) throw error;
    errand.say(
      `There is no model to write with (${reasonOf(error)}). Answers are fixed text, marked as samples.`,
    );
    return { writer: standInWriter, timeLimitMs };
  }
}
