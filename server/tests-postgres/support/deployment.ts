import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFailed, onTestFinished, vi } from 'vitest';
import type { Session } from '@daily-wisdom/core/contracts/auth';
import { Client, type Transport } from '../../tests/support/client';
import { lastCode, startMailRelay, type MailRelay } from '../../tests/support/mail-relay';
import { createDatabase } from '../../tests/support/test-database';
import { ModelServer } from './model-server';

type Environment = Record<string, string>;

const INFO_LINES = /^\{"level":30,.*\n/gm;

export const PATIENCE = { timeout: 60_000, interval: 100 };

/** The `daily-wisdom` command in a process of its own, killed when the test ends. */
export class Command {
  output = '';
  readonly exitCode: Promise<number | null>;
  private readonly child: ChildProcess;

  constructor(args: string[], env: Environment) {
    this.child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', ...args], {
      env,
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.on('data', (chunk) => (this.output += chunk));
    }
    this.exitCode = once(this.child, 'close').then(([code]) => code);
    // A status alone does not say why a server failed; its log does.
    onTestFailed(() => console.error(this.output.replace(INFO_LINES, '')));
    onTestFinished(async () => void (await this.signal('SIGKILL')));
  }

  signal(name: NodeJS.Signals): Promise<number | null> {
    this.child.kill(name);
    return this.exitCode;
  }

  async listening(): Promise<this> {
    await vi.waitUntil(() => this.address ?? this.child.exitCode !== null, PATIENCE);
    if (!this.address) throw new Error(`The server did not start:\n${this.output}`);
    return this;
  }

  get address(): string | undefined {
    return /is at (http\S+)/.exec(this.output)?.[1];
  }

  as(token?: string): Client {
    const overHttp: Transport = async (method, path, headers, body) => {
      const response = await fetch(`${this.address}${path}`, { method, headers, body });
      return { status: response.status, text: await response.text() };
    };
    return new Client(overHttp, token);
  }
}

export interface Deployment {
  env: Environment & { DATABASE_URL: string };
  model: ModelServer;
  relay: MailRelay;
  serve(): Promise<Command>;
  signIn(server: Command, email?: string): Promise<Client>;
}

/** A new database, a mail relay and a model server, for any number of server processes. */
export async function deploy(overrides: Environment = {}): Promise<Deployment> {
  const model = new ModelServer();
  const relay = await startMailRelay();
  onTestFinished(() => {
    model.close();
    return relay.close();
  });
  const env = {
    PORT: '0',
    DATABASE_URL: await createDatabase(process.env.TEST_DATABASE_URL ?? ''),
    SMTP_URL: relay.url,
    SAGE: await model.listen(),
    // Only demo mode may go without this model, which would have to be downloaded.
    EMBEDDING_MODEL: 'none',
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: 'info',
    ...overrides,
  };
  return {
    env,
    model,
    relay,
    serve: () => new Command(['--demo'], env).listening(),
    async signIn(server, email = `${randomUUID()}@example.com`) {
      await server.as().call('POST', '/auth/email/start', { email });
      const proof = { email, code: lastCode(relay, email) };
      const { body } = await server.as().call<Session>('POST', '/auth/email/verify', proof);
      return server.as(body.token);
    },
  };
}
