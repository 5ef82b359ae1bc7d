import { accountSchema, type Account, type Settings } from '@daily-wisdom/core/contracts/account';
import {
  answerSchema,
  type Answer,
  type AnswerRequest,
} from '@daily-wisdom/core/contracts/answers';
import {
  sessionSchema,
  type FirstSettings,
  type Provider,
  type ProviderProof,
  type Session,
} from '@daily-wisdom/core/contracts/auth';
import type { DemoEntitlement, Purchase } from '@daily-wisdom/core/contracts/billing';
import {
  entrySchema,
  journalPageSchema,
  type Entry,
  type EntryInput,
  type JournalPage,
} from '@daily-wisdom/core/contracts/journal';
import {
  feedSchema,
  messageSchema,
  moderationQueueSchema,
  postResultSchema,
  type Feed,
  type Message,
  type ModerationQueue,
  type PostResult,
  type ReportReason,
} from '@daily-wisdom/core/contracts/plaza';
import { serviceSchema, type Service } from '@daily-wisdom/core/contracts/service';
import type { Language } from '@daily-wisdom/core/languages';
import type { Transport } from './transport';

export interface Api {
  service(): Promise<Service>;
  sendCode(email: string, language: Language): Promise<unknown>;
  verifyCode(body: FirstSettings & { email: string; code: string }): Promise<Session>;
  verifyProvider(provider: Provider, body: FirstSettings & ProviderProof): Promise<Session>;
  signOut(): Promise<unknown>;
  account(): Promise<Account>;
  changeSettings(change: Partial<Settings>): Promise<Account>;
  deleteAccount(): Promise<unknown>;
  ask(request: AnswerRequest, timeLimitMs: number): Promise<Answer>;
  answer(id: string): Promise<Answer>;
  journal(since: string | null): Promise<JournalPage>;
  putEntry(id: string, entry: EntryInput): Promise<Entry>;
  /** With `answerId`, the answer is erased even if its entry never reached the server. */
  deleteEntry(id: string, updatedAt: string, answerId?: string): Promise<Entry>;
  feed(): Promise<Feed>;
  post(text: string): Promise<PostResult>;
  sendWarmth(id: string): Promise<Message>;
  report(id: string, reason: ReportReason): Promise<unknown>;
  moderationQueue(): Promise<ModerationQueue>;
  moderate(id: string, verdict: 'hide' | 'dismiss'): Promise<unknown>;
  redeemPurchase(purchase: Purchase): Promise<Account>;
  setDemoEntitlement(entitlement: DemoEntitlement): Promise<Account>;
}

/** Every call that the app makes, with each reply checked against the shared contract. */
export function serverApi(send: Transport): Api {
  const get = (url: string, params?: object): Promise<unknown> => send({ url, params });
  const post = (url: string, data: object = {}): Promise<unknown> =>
    send({ method: 'POST', url, data });
  return {
    service: () => get('/service').then(serviceSchema.parse),
    sendCode: (email, language) => post('/auth/email/start', { email, language }),
    verifyCode: (body) => post('/auth/email/verify', body).then(sessionSchema.parse),
    verifyProvider: (provider, body) => post(`/auth/${provider}`, body).then(sessionSchema.parse),
    signOut: () => post('/auth/sign-out'),
    account: () => get('/me').then(accountSchema.parse),
    changeSettings: (data) => send({ method: 'PATCH', url: '/me', data }).then(accountSchema.parse),
    deleteAccount: () => send({ method: 'DELETE', url: '/me' }),
    ask: (data, timeout) =>
      send({ method: 'POST', url: '/answers', data, timeout }).then(answerSchema.parse),
    answer: (id) => get(`/answers/${id}`).then(answerSchema.parse),
    journal: (since) => get('/journal', { since }).then(journalPageSchema.parse),
    putEntry: (id, data) =>
      send({ method: 'PUT', url: `/journal/${id}`, data }).then(entrySchema.parse),
    deleteEntry: (id, updatedAt, answerId) =>
      send({ method: 'DELETE', url: `/journal/${id}`, params: { updatedAt, answerId } }).then(
        entrySchema.parse,
      ),
    feed: () => get('/plaza').then(feedSchema.parse),
    post: (text) => post('/plaza', { text }).then(postResultSchema.parse),
    sendWarmth: (id) => post(`/plaza/${id}/warmth`).then(messageSchema.parse),
    report: (id, reason) => post(`/plaza/${id}/report`, { reason }),
    moderationQueue: () => get('/moderation').then(moderationQueueSchema.parse),
    moderate: (id, verdict) => post(`/moderation/${id}/${verdict}`),
    redeemPurchase: (purchase) => post('/billing/purchase', purchase).then(accountSchema.parse),
    setDemoEntitlement: (body) => post('/demo/entitlement', body).then(accountSchema.parse),
  };
}
