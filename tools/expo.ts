import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Starts Expo's command line with no telemetry and no call to Expo's services. */
export function expo(args: string[], env: object = {}, cwd = `${ROOT}mobile`): ChildProcess {
  const cli = createRequire(`${ROOT}mobile/`).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd,
    // Progress goes to stderr: `npm pack` prints only the package's name on stdout.
    stdio: ['inherit', process.stderr, 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function finished(child: ChildProcess): Promise<void> {
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${child.spawnargs.slice(1).join(' ')} ended with ${code}`);
}
