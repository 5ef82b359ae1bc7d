import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { afterAll, afterEach, beforeAll } from 'vitest';
import type { FirstSettings, Session } from '@daily-wisdom/core/contracts/auth';
import { buildApp } from '../../src/app';
import type { Context } from '../../src/context';
import type { Connections, OpenDatabase } from '../../src/db/database';
import { readSettings } from '../../src/settings';
import { Client, type Transport } from './client';
import { ScriptedSage } from './scripted-sage';
import { openTestDatabase } from './test-database';

interface TestAppOptions {
  /** Settings, as the environment would give them. */
  env?: Record<string, string>;
  demo?: boolean;
  webDir?: string;
  context?: Partial<Context>;
}

/** The real app on a real database, with a clock, a mailbox and a sage that the test controls. */
export class TestApp {
  now = new Date('2027-03-10T12:00:00Z');
  readonly sage = new ScriptedSage();
  /** The last code mailed to each address. */
  readonly codes = new Map<string, string>();
  readonly logLines: string[] = [];
  readonly context: Context;
  readonly app: FastifyInstance;
  readonly guest: Client;

  constructor({ db, lasting }: Connections, { env, demo = true, webDir, context }: TestAppOptions) {
    this.context = {
      settings: readSettings({ RATE_LIMIT_PER_MINUTE: '1000000', LOG_LEVEL: 'info', ...env }, demo),
      db,
      lasting,
      now: () => this.now,
      mailer: { sendCode: async (email, code) => void this.codes.set(email, code) },
      sage: this.sage,
      ...context,
    };
    this.app = buildApp(this.context, {
      webDir,
      log: { write: (line) => this.logLines.push(line) },
    });
    this.guest = this.as(undefined);
  }

  as(token: string | undefined): Client {
    const inject: Transport = async (method, url, headers, payload) => {
      const { statusCode, body } = await this.app.inject({ method, url, headers, payload });
      return { status: statusCode, text: body };
    };
    return new Client(inject, token);
  }

  pass(milliseconds: number): void {
    this.now = new Date(this.now.getTime() + milliseconds);
  }

  async signIn(email = newEmail(), settings: FirstSettings = {}): Promise<Client> {
    await this.guest.call('POST', '/auth/email/start', { email });
    const proof = { email, code: this.codes.get(email), ...settings };
    const { body } = await this.guest.call<Session>('POST', '/auth/email/verify', proof);
    return this.as(body.token);
  }

  async subscriber(settings: FirstSettings = {}): Promise<Client> {
    const client = await this.signIn(newEmail(), settings);
    await client.call('POST', '/demo/entitlement', { plan: 'yearly', status: 'active' });
    return client;
  }

  async moderator(): Promise<Client> {
    const client = await this.signIn();
    await client.call('POST', '/demo/role', { role: 'moderator' });
    return client;
  }

  /** The names of the tables in which any row holds this text, in any column. */
  async tablesHolding(text: string): Promise<string[]> {
    const tables = await this.context.db
      .select({ name: sql<string>`tablename` })
      .from(sql`pg_tables`)
      .where(sql`schemaname = 'public'`)
      .orderBy(sql`tablename`);
    const holding = [];
    for (const { name } of tables) {
      const rows = sql`${sql.identifier(name)} as whole_row`;
      const count = await this.context.db.$count(rows, sql`strpos(whole_row::text, ${text}) > 0`);
      if (count > 0) holding.push(name);
    }
    return holding;
  }
}

export function newEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Gives a test file a database of its own, and returns the function that starts an app on it. */
export function testApps(): (options?: TestAppOptions) => TestApp {
  let database: OpenDatabase;
  const started: TestApp[] = [];
  beforeAll(async () => {
    database = await openTestDatabase();
  });
  afterEach(async () => {
    await Promise.all(started.splice(0).map(({ app }) => app.close()));
  });
  afterAll(() => database.close());
  return (options = {}) => {
    const world = new TestApp(database, options);
    started.push(world);
    return world;
  };
}
