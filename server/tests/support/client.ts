import { randomUUID } from 'node:crypto';
import type { Account } from '@daily-wisdom/core/contracts/account';
import type { Answer, AnswerRequest } from '@daily-wisdom/core/contracts/answers';
import type { Entry, EntryInput, JournalPage } from '@daily-wisdom/core/contracts/journal';
import type { Feed, Message } from '@daily-wisdom/core/contracts/plaza';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Reply<Body = unknown> {
  status: number;
  body: Body;
}

export type Transport = (
  method: Method,
  path: string,
  headers: Record<string, string>,
  payload: string | undefined,
) => Promise<{ status: number; text: string }>;

export const WORRY = 'Work has been heavy, and I cannot rest at night.';

/** Calls the API as the app does, whether the server is in this process or another. */
export class Client {
  constructor(
    private readonly transport: Transport,
    readonly token?: string,
  ) {}

  async call<Body = unknown>(method: Method, path: string, body?: unknown): Promise<Reply<Body>> {
    const headers = {
      'content-type': 'application/json',
      ...(this.token && { authorization: `Bearer ${this.token}` }),
    };
    const { status, text } = await this.transport(method, path, headers, JSON.stringify(body));
    return { status, body: text ? JSON.parse(text) : undefined };
  }

  async account(): Promise<Account> {
    return (await this.call<Account>('GET', '/me')).body;
  }

  ask(request: Partial<AnswerRequest> = {}): Promise<Reply<Answer>> {
    const usual = { id: randomUUID(), guideId: 'laozi', input: WORRY, mood: 2, language: 'en' };
    return this.call('POST', '/answers', { ...usual, ...request });
  }

  save(id: string, entry: Partial<EntryInput> = {}): Promise<Reply<Entry>> {
    const at = '2020-01-01T00:00:00.000Z';
    const usual = { kind: 'note', text: 'A note', mood: 4, tags: [], createdAt: at, updatedAt: at };
    return this.call('PUT', `/journal/${id}`, { ...usual, ...entry });
  }

  /** Every change since a cursor, through all its pages. */
  async sync(since = ''): Promise<JournalPage> {
    const { body: page } = await this.call<JournalPage>('GET', `/journal?since=${since}`);
    if (!page.more) return page;
    const rest = await this.sync(page.cursor);
    return { ...rest, entries: [...page.entries, ...rest.entries] };
  }

  post(text = 'You are doing better than you think.'): Promise<Reply<Message>> {
    return this.call('POST', '/plaza', { text });
  }

  async feed(): Promise<Feed> {
    return (await this.call<Feed>('GET', '/plaza')).body;
  }
}

export function times<T>(count: number, action: (index: number) => Promise<T>): Promise<T[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

/** How many replies had each status. */
export function tally(replies: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
