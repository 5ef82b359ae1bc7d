import { createHash, randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '@daily-wisdom/core/languages';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { isCached, obtainModel } from '../../src/sage/models/cache';
import { modelFor, type HubModel } from '../../src/sage/models/catalogue';
import type { SageOptions } from '../../src/sage/sage';
import { startSage } from '../../src/sage/start-sage';
import { serve, worry } from './fixtures';

const folders = vi.hoisted(() => ({ cache: '' }));
vi.mock('env-paths', () => ({ default: () => folders }));

const WEIGHTS = randomBytes(4096);
const MODEL: HubModel = {
  repository: 'makers/tiny',
  revision: 'abcdef0123456789',
  files: { 'tiny.gguf': createHash('sha256').update(WEIGHTS).digest('hex') },
};
const errand = { say: vi.fn(), signal: new AbortController().signal };

/** A hub that serves these bytes for every file, or refuses every file. Resolves to what it is asked. */
async function hubWith(bytes: Buffer | null): Promise<string[]> {
  const asked: string[] = [];
  const url = await serve((request, response) => {
    asked.push(request.url ?? '');
    if (bytes) response.writeHead(200, { 'content-length': bytes.length }).end(bytes);
    else response.writeHead(403).end();
  });
  vi.stubEnv('HF_ENDPOINT', url);
  return asked;
}

beforeEach(async () => {
  folders.cache = await mkdtemp(join(tmpdir(), 'models-'));
});
afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(folders.cache, { recursive: true });
});

describe('the cache', () => {
  it('downloads the pinned revision once, for callers at the same time and later', async () => {
    const asked = await hubWith(WEIGHTS);
    const [path, same] = await Promise.all([
      obtainModel(MODEL, errand),
      obtainModel(MODEL, errand),
    ]);
    expect(same).toBe(path);
    expect(await readFile(path)).toEqual(WEIGHTS);
    expect(new Set(asked)).toEqual(new Set(['/makers/tiny/resolve/abcdef0123456789/tiny.gguf']));

    const askedLater = await hubWith(null);
    expect(await obtainModel(MODEL, errand)).toBe(path);
    expect(askedLater).toEqual([]);
  });

  it('gives up at once on a hub that cannot be reached', async () => {
    vi.stubEnv('HF_ENDPOINT', await serve((_, response) => response.destroy()));
    await expect(obtainModel(MODEL, errand)).rejects.toThrow('cannot be reached');
  });

  it('keeps nothing of a file that fails its checksum', async () => {
    await hubWith(randomBytes(4096));
    await expect(obtainModel(MODEL, errand)).rejects.toThrow(
      'tiny.gguf does not match its checksum',
    );
    expect(isCached(MODEL)).toBe(false);
    await hubWith(WEIGHTS);
    expect(await readFile(await obtainModel(MODEL, errand))).toEqual(WEIGHTS);
  });
});

it('picks the larger model for a GPU or many cores', () => {
  const laptop = { cores: 4, memory: 16 * 2 ** 30, gpuMemory: 0 };
  expect(modelFor(laptop).repository).toContain('1.7B');
  expect(modelFor({ ...laptop, cores: 16 }).repository).toContain('4B');
  expect(modelFor({ ...laptop, gpuMemory: 8 * 2 ** 30 }).repository).toContain('4B');
});

describe('starting', () => {
  function options(changes: Partial<SageOptions>): SageOptions & { said: string[] } {
    const said: string[] = [];
    return {
      writer: 'local',
      model: undefined,
      demo: true,
      say: (line) => said.push(line),
      said,
      ...changes,
    };
  }

  it('needs no download for the stand-in, which answers in every language', async () => {
    const asked = await hubWith(null);
    const sage = await startSage(options({ writer: 'stand-in', embedding: 'none' }));
    expect(sage.status()).toEqual({ writer: 'stand-in', ready: true, timeLimitMs: 15_000 });
    for (const language of LANGUAGES) {
      expect(await sage.counsel(worry({ language }))).toMatchObject({ sample: true });
    }
    expect(asked).toEqual([]);
  });

  it('is preparing at first, then falls to samples and says why when the hub refuses', async () => {
    await hubWith(null);
    const demo = options({});
    const sage = await startSage(demo);
    expect(await sage.counsel(worry())).toEqual({ kind: 'failed', detail: 'preparing' });
    expect(await sage.needsSupport('I want to kill myself')).toBe(true);

    await expect
      .poll(() => sage.status(), { timeout: 50_000 })
      .toMatchObject({ writer: 'stand-in', ready: true });
    expect(demo.said.join('\n')).toMatch(/no embedding model.*falls back.*no model to write with/s);
    expect(await sage.counsel(worry())).toMatchObject({ sample: true });
    await sage.close();
  });

  it('names a model file that is not there', async () => {
    const demo = options({ model: 'models/missing.gguf', embedding: 'none' });
    const sage = await startSage(demo);
    await expect.poll(() => demo.said.join()).toMatch(/SAGE_MODEL.*models\/missing\.gguf/);
    await sage.close();
  });

  it.each<[Partial<SageOptions>, string]>([
    [{}, 'no embedding model'],
    [{ writer: 'stand-in' }, 'demo mode only'],
    [{ embedding: 'none' }, 'only in demo mode'],
    [{ writer: 'localhost:8000' }, 'SAGE must be'],
  ])('refuses production with %j', async (changes, message) => {
    await hubWith(null);
    await expect(startSage(options({ demo: false, ...changes }))).rejects.toThrow(message);
  });
});
