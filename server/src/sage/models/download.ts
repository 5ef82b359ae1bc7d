import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createModelDownloader } from 'node-llama-cpp';

export interface Errand {
  say: (line: string) => void;
  signal?: AbortSignal | undefined;
}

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

/** Downloads a file, or the rest of one that was cut short, and returns its path. */
export async function download(
  file: { uri: string; label: string; folder: string; name?: string; sha256?: string },
  { say, signal }: Errand,
): Promise<string> {
  const downloader = await createModelDownloader({
    modelUri: file.uri,
    dirPath: file.folder,
    fileName: file.name,
    deleteTempFileOnCancel: false,
    onProgress: progressLines(file.label, say),
  });
  const path = await downloader.download({ signal });
  if (!file.sha256) return path;

  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash, { signal });
  if (hash.digest('hex') === file.sha256) return path;
  await rm(path);
  throw new Error(`${file.name} does not match its checksum`);
}
