import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Entitlement, User } from '@daily-wisdom/core/contracts/account';
import type { Provider } from '@daily-wisdom/core/contracts/auth';
import type { Entry } from '@daily-wisdom/core/contracts/journal';
import type { ReportReason } from '@daily-wisdom/core/contracts/plaza';
import type { GuideId } from '@daily-wisdom/core/guides';
import type { Language } from '@daily-wisdom/core/languages';

const zoned = { withTimezone: true } as const;
const cascade = { onDelete: 'cascade' } as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null when a sign-in provider gave no verified address. */
  email: text().unique(),
  role: text().$type<User['role']>().notNull().default('member'),
  language: text().$type<Language>().notNull(),
  guideId: text().$type<GuideId>().notNull(),
  reminderOn: boolean().notNull().default(false),
  reminderTime: text().notNull(),
  timezone: text().notNull(),
  /** The day on which the zone last changed. It keeps its end, whatever the new zone says. */
  heldDay: date(),
  heldUntil: timestamp(zoned),
  freeAnswerUsed: boolean().notNull().default(false),
  postDay: date(),
  postsOnDay: integer().notNull().default(0),
  journalRevision: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: timestamp(zoned).notNull(),
});
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenDigest: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, cascade),
    expiresAt: timestamp(zoned).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailDigest: text().primaryKey(),
  codeDigest: text().notNull(),
  expiresAt: timestamp(zoned).notNull(),
  triesLeft: integer().notNull(),
  /** How many codes were mailed in the window that ends at `windowEndsAt`. */
  sent: integer().notNull(),
  windowEndsAt: timestamp(zoned).notNull(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text().$type<Provider>().notNull(),
    sub: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, cascade),
    /** Apple only: revoked when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.sub] }), index().on(table.userId)],
);

export const usedNonces = pgTable('used_nonces', {
  digest: text().primaryKey(),
  expiresAt: timestamp(zoned).notNull(),
});

const standing = {
  plan: text().$type<Entitlement['plan']>().notNull(),
  status: text().$type<Entitlement['status']>().notNull(),
  /** The end of the period that was paid for. */
  expiresAt: timestamp(zoned).notNull(),
  /** The end of grace, where the store names one. */
  graceEndsAt: timestamp(zoned),
  /** When the store said so. Anything older changes nothing. */
  eventAt: timestamp(zoned).notNull(),
};

/** A copy of each account's best purchase, which every request reads. */
export const entitlements = pgTable('entitlements', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, cascade),
  ...standing,
  /** Both null for a demo subscription. */
  store: text().$type<NonNullable<Entitlement['store']>>(),
  originalTransactionId: text(),
});
export type EntitlementRow = typeof entitlements.$inferSelect;

/** One row for each of Apple's transactions, and for each of Google's purchase tokens. */
export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<NonNullable<Entitlement['store']>>().notNull(),
    id: text().notNull(),
    originalTransactionId: text().notNull(),
    /** A purchase outlives its owner, so that a new account cannot undo a refund. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    ...standing,
  },
  (table) => [
    primaryKey({ columns: [table.store, table.id] }),
    index().on(table.originalTransactionId),
    index().on(table.userId),
  ],
);
export type PurchaseRow = typeof purchases.$inferSelect;

/** One row for each request that reserved quota. */
export const answers = pgTable(
  'answers',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, cascade),
    id: uuid().notNull(),
    status: text().$type<'pending' | 'done' | 'support' | 'failed'>().notNull(),
    /** The day whose allowance it uses. */
    day: date().notNull(),
    /** Which request is writing it, and when that request is given up at the latest. */
    attempt: uuid().notNull(),
    leaseEndsAt: timestamp(zoned).notNull(),
    createdAt: timestamp(zoned).notNull(),
    // The rest is written only for a finished answer, and is erased with its journal entry.
    guideId: text().$type<GuideId>(),
    language: text().$type<Language>(),
    input: text(),
    mood: smallint(),
    reflection: text(),
    practice: text(),
    passageId: text(),
    passageText: text(),
    passageRef: text(),
    sample: boolean(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.day, table.status),
  ],
);
export type AnswerRow = typeof answers.$inferSelect;

export const journalEntries = pgTable(
  'journal_entries',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, cascade),
    id: uuid().notNull(),
    /** The owner's `journalRevision` at the last change: what a sync cursor counts. */
    revision: bigint({ mode: 'number' }).notNull(),
    kind: text().$type<Entry['kind']>().notNull(),
    answerId: uuid(),
    passageId: text(),
    text: text().notNull(),
    mood: smallint(),
    tags: text().array().notNull(),
    deleted: boolean().notNull(),
    /** Of the content. Between two edits at one instant, the greater wins. */
    digest: text().notNull(),
    /** Marks of the latest writes that were dated in the future, by which their repeats are known. */
    earlyWrites: text().array().notNull().default([]),
    createdAt: timestamp(zoned).notNull(),
    updatedAt: timestamp(zoned).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex().on(table.userId, table.revision),
  ],
);

export const plazaMessages = pgTable(
  'plaza_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of posting, which a clock cannot give within one millisecond. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    authorHash: text().notNull(),
    text: text().notNull(),
    warmthCount: integer().notNull().default(0),
    /** Reports that no moderator has ruled on yet. */
    reportCount: integer().notNull().default(0),
    status: text().$type<'visible' | 'hidden'>().notNull().default('visible'),
    createdAt: timestamp(zoned).notNull(),
  },
  (table) => [
    index('plaza_feed')
      .on(table.position)
      .where(sql`${table.status} = 'visible'`),
    index('plaza_queue')
      .on(table.status, table.position)
      .where(sql`${table.reportCount} > 0`),
    index().on(table.authorHash),
  ],
);

export const warmth = pgTable(
  'warmth',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, cascade),
    messageId: uuid()
      .notNull()
      .references(() => plazaMessages.id, cascade),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.messageId] }),
    index().on(table.messageId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    messageId: uuid()
      .notNull()
      .references(() => plazaMessages.id, cascade),
    /** A report outlives its reporter, so that a hidden message still reaches a moderator. */
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text().$type<ReportReason>().notNull(),
    status: text().$type<'open' | 'hidden' | 'dismissed'>().notNull().default('open'),
  },
  (table) => [uniqueIndex().on(table.reporterId, table.messageId), index().on(table.messageId)],
);

/** Unlogged (see the migrations): a count is not worth a disk write, and a crash may forget it. */
export const requestCounts = pgTable('request_counts', {
  clientDigest: text().primaryKey(),
  count: integer().notNull(),
  windowEndsAt: timestamp(zoned).notNull(),
});
