// Exports the iOS and Android bundles, which catches imports that only the web accepts.
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo, finished } from './expo';

const MOST_BYTES = 8_000_000;
// Hermes's compiler is published for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const folder = await mkdtemp(join(tmpdir(), 'daily-wisdom-bundles-'));
await finished(expo(['export', '-p', 'ios', '-p', 'android', '--output-dir', folder, ...bytecode]));
for (const file of await readdir(folder, { recursive: true })) {
  if (!file.endsWith('.hbc')) continue;
  const { size } = await stat(join(folder, file));
  console.log(`${file}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (size >= MOST_BYTES) throw new Error('A bundle must stay under 8 MB');
}
await rm(folder, { recursive: true });
