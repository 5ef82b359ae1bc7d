import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { resolveModelFile } from 'node-llama-cpp';

export interface Errand {
  say: (line: string) => void;
  signal: AbortSignal;
}

const HUB_PATIENCE_MS = 15_000;
const BAR_STEPS = 10;
const SMALL_FILE_BYTES = 50e6;

/** A bar as a new line at each step: one redrawn in place would erase printed sign-in codes. */
function progressLines(
  label: string,
  say: Errand['say'],
): (status: { totalSize: number; downloadedSize: number }) => void {
  let shown = -1;
  return ({ totalSize, downloadedSize }) => {
    const step = Math.floor((downloadedSize / totalSize) * BAR_STEPS);
    if (totalSize < SMALL_FILE_BYTES || step <= shown) return;
    shown = step;
    const bar = '█'.repeat(step).padEnd(BAR_STEPS, '░');
    say(
      `Downloading ${label} ${bar} ${(step * 100) / BAR_STEPS}% of ${Math.round(totalSize / 1e6)} MB`,
    );
  };
}

/** The downloader retries an unreachable hub for twelve minutes, deaf to aborts, so ask first. */
export async function confirmServed(url: string, { signal }: Errand): Promise<void> {
  const patience = AbortSignal.any([signal, AbortSignal.timeout(HUB_PATIENCE_MS)]);
  const response = await fetch(url, { method: 'HEAD', signal: patience }).catch(
    (cause: unknown) => {
      throw new Error('the model hub cannot be reached', { cause });
    },
  );
  if (!response.ok) throw new Error(`the model hub replied ${response.status}`);
}

/** Downloads a file, or the rest of one that was cut short, and returns its path. */
export async function download(
  file: { uri: string; label: string; folder: string; name?: string },
  { say, signal }: Errand,
): Promise<string> {
  return resolveModelFile(file.uri, {
    directory: file.folder,
    fileName: file.name,
    cli: false,
    deleteTempFileOnCancel: false,
    onProgress: progressLines(file.label, say),
    signal,
  });
}

/** Removes a file that is not the pinned one, so that the next start downloads it afresh. */
export async function verify(path: string, sha256: string, { signal }: Errand): Promise<void> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash, { signal });
  if (hash.digest('hex') === sha256) return;
  await rm(path);
  throw new Error(`${basename(path)} does not match its checksum`);
}
