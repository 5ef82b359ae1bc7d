import { loadPassages } from '@daily-wisdom/core/passages';
import { quoteOf } from '@daily-wisdom/core/quote';
import { afterEach, expect, it, vi } from 'vitest';
import { createSage } from '../../src/sage/create-sage';
import { paceFor } from '../../src/sage/writers/pace';
import type { Writer } from '../../src/sage/writers/writer';
import { SOUND, worry } from './fixtures';

const GOOD = JSON.stringify(SOUND);

function writerOf(write: Writer['write'], changes: Partial<Writer> = {}): Writer {
  return {
    kind: 'local',
    capacity: { writing: 1, waiting: 1 },
    write,
    ...changes,
  };
}

function replying(...drafts: string[]): Writer['write'] {
  return vi.fn(() => Promise.resolve(drafts.shift() ?? GOOD));
}

/** A writer whose drafts arrive only when the test hands them over. */
function held(): {
  write: Writer['write'];
  turns: { finish(draft: string): void; signal: AbortSignal }[];
} {
  const turns: ReturnType<typeof held>['turns'] = [];
  return { turns, write: (_, signal) => new Promise((finish) => turns.push({ finish, signal })) };
}

afterEach(() => void vi.useRealTimers());

it('answers with a stored passage of the guide', async () => {
  const counsel = await createSage({ writer: writerOf(replying()) }).counsel(worry());
  expect(counsel).toMatchObject({
    kind: 'reflection',
    reflection: SOUND.reflection,
    sample: false,
  });
  expect(await loadPassages('laozi')).toContain(counsel.kind === 'reflection' && counsel.passage);
});

it('gives the writer the quoted passage apart from the person’s own words', async () => {
  const passage = (await loadPassages('laozi'))[3];
  const write = replying();
  const input = quoteOf(passage?.textByLocale.en ?? '', 'en');
  await createSage({ writer: writerOf(write) }).counsel(worry({ input }));
  expect(write).toHaveBeenCalledWith(
    expect.objectContaining({ passage, ownWords: '' }),
    expect.anything(),
  );
});

it('tries once more after a flawed draft, and no more', async () => {
  const once = createSage({ writer: writerOf(replying('{')) });
  expect((await once.counsel(worry())).kind).toBe('reflection');

  const write = replying('{', '{');
  expect(await createSage({ writer: writerOf(write) }).counsel(worry())).toEqual({
    kind: 'failed',
  });
  expect(write).toHaveBeenCalledTimes(2);
});

it('drops the text of a draft that raises the crisis flag', async () => {
  const writer = writerOf(replying(JSON.stringify({ ...SOUND, crisis: true })));
  expect(await createSage({ writer }).counsel(worry())).toEqual({ kind: 'support' });
});

it('shares one time limit between both tries, and stops the writer', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const { write, turns } = held();
  const counsel = createSage({ writer: writerOf(write) }).counsel(worry());
  while (turns.length < 1) await new Promise(setImmediate);
  await vi.advanceTimersByTimeAsync(10_000);
  turns[0]?.finish('{');
  await vi.advanceTimersByTimeAsync(4999);
  expect(turns[1]?.signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(1);
  expect(turns[1]?.signal.aborted).toBe(true);
  expect(await counsel).toEqual({ kind: 'failed' });
});

it('refuses at once when the line is full, and still screens for a crisis', async () => {
  const { write, turns } = held();
  const sage = createSage({ writer: writerOf(write) });
  const accepted = [sage.counsel(worry()), sage.counsel(worry())];
  expect(await sage.counsel(worry())).toEqual({ kind: 'failed', detail: 'busy' });
  expect(await sage.needsSupport('I want to kill myself')).toBe(true);

  for (const [index, counsel] of accepted.entries()) {
    await expect.poll(() => turns.length).toBe(index + 1);
    turns[index]?.finish(GOOD);
    expect((await counsel).kind).toBe('reflection');
  }
});

it('starts no draft while one that ran out of time is still stopping', async () => {
  const { write, turns } = held();
  const sage = createSage({ writer: writerOf(write), timeLimitMs: 20 });
  await sage.counsel(worry());
  await expect.poll(() => turns.length).toBe(1);
  expect(await sage.counsel(worry())).toEqual({ kind: 'failed' });
  expect(turns).toHaveLength(1);
});

it('tells the operator why a draft failed, without anyone’s words', async () => {
  const say = vi.fn();
  const draft = JSON.stringify({ ...SOUND, reflection: 'I, Laozi, see your week.' });
  await createSage({ writer: writerOf(replying(draft)), say }).counsel(worry());
  expect(say.mock.calls).toEqual([['A draft was set aside: as_the_sage.']]);
});

it('waits longer on a slow machine in demo mode only, and lets wait only those it can serve', () => {
  expect(paceFor(3000, true)).toEqual({ timeLimitMs: 15_000, waiting: 4, slow: false });
  expect(paceFor(20_000, true)).toEqual({ timeLimitMs: 100_000, waiting: 4, slow: true });
  expect(paceFor(20_000, false)).toEqual({ timeLimitMs: 15_000, waiting: 0, slow: true });
});
