import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const CLI = ['--import', 'tsx', 'server/src/cli.ts'];

export async function listen(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function freePort(): Promise<number> {
  const probe = createServer();
  const port = await listen(probe);
  await once(probe.close(), 'close');
  return port;
}

async function eventually<T>(what: string, look: () => Promise<T> | T, seconds = 90) {
  for (let tries = 0; tries < seconds * 10; tries += 1) {
    const found = await look();
    if (found) return found;
    await sleep(100);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

export type DemoServer = Awaited<ReturnType<typeof startDemoServer>>;

/** The real server in demo mode, on a database of its own, serving `WEB_DIR` or dist/web. */
export async function startDemoServer(settings: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'daily-wisdom-'));
  const port = settings.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const env = {
    WEB_DIR: 'dist/web',
    ...process.env,
    PORT: port,
    DATA_DIR: dataDir,
    SAGE: 'stand-in',
    EMBEDDING_MODEL: 'none',
    RATE_LIMIT_PER_MINUTE: '100000',
    ...settings,
  };
  let output = '';
  const cli = (args: string[]) => {
    const child = spawn(process.execPath, [...CLI, ...args, '--demo'], { cwd: ROOT, env });
    child.stdout.on('data', (chunk) => (output += chunk));
    child.stderr.on('data', (chunk) => (output += chunk));
    return { child, ended: once(child, 'exit') };
  };
  const serve = async () => {
    const running = cli(['--web', env.WEB_DIR]);
    const healthy = async () => {
      if (running.child.exitCode !== null) throw new Error(`The server ended:\n${output}`);
      return (await fetch(`${url}/health`).catch(() => null))?.ok;
    };
    await eventually('the server', healthy, 900);
    return running;
  };
  let running = await serve();
  const halt = async () => {
    running.child.kill();
    await running.ended;
  };

  /** The next code printed for an address, once `send` has asked for it. */
  const codeFor = async (email: string, send: () => Promise<unknown>) => {
    const from = output.length;
    await send();
    const line = `sign-in code for ${email}: `;
    return eventually(
      'a code',
      () =>
        output
          .slice(from)
          .split(line)[1]
          ?.match(/^\d{6}/)?.[0],
      20,
    );
  };

  const call = async (method: string, path: string, body?: object, token?: string) => {
    const response = await fetch(url + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : null;
  };

  return {
    url,
    codeFor,
    /** Signs in over HTTP, to arrange or check things behind the screens. */
    async member(email: string) {
      const code = await codeFor(email, () => call('POST', '/auth/email/start', { email }));
      const { token } = await call('POST', '/auth/email/verify', { email, code });
      return (method: string, path: string, body?: object) => call(method, path, body, token);
    },
    /** The embedded database takes one process at a time, so the server pauses for the command. */
    async makeModerator(email: string) {
      await halt();
      await cli(['moderator', email]).ended;
      running = await serve();
    },
    async stop() {
      await halt();
      await rm(dataDir, { recursive: true });
    },
  };
}
