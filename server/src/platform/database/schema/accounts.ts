import type { NoticeType, NotifyPrefs, Role } from '@ticket-inventory/core';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, instant } from './columns';

/** One row, which lets a start tell whether SECRET_KEY is the one that sealed the data. */
export const installation = pgTable('installation', {
  id: boolean().primaryKey().default(true),
  keyFingerprint: text().notNull(),
});

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    ownerUserId: uuid().notNull(),
    sample: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.sample, table.createdAt)],
);

/** A user belongs to one account, so the member row is also the user. */
export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, CASCADE),
    email: text().notNull().unique(),
    name: text().notNull(),
    passwordHash: text().notNull(),
    role: text().$type<Role>().notNull(),
    phone: text(),
    notifyPrefs: jsonb().$type<NotifyPrefs>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => members.id, CASCADE),
    pushToken: text().unique(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.memberId)],
);

/** Kept for unknown emails too, so that the limit does not tell which ones have an account. */
export const wrongSignIns = pgTable(
  'wrong_sign_ins',
  {
    emailHash: text().primaryKey(),
    count: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, CASCADE),
    codeHash: text().notNull().unique(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id, CASCADE),
    key: text().notNull(),
    requestHash: text().notNull(),
    sealedAnswer: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.key] }), index().on(table.expiresAt)],
);

export const notificationLogs = pgTable(
  'notification_logs',
  {
    id: uuid().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => members.id, CASCADE),
    type: text().$type<NoticeType>().notNull(),
    channel: text().$type<'push' | 'sms'>().notNull(),
    sentAt: instant().notNull(),
    status: text().$type<'sent' | 'failed'>().notNull(),
  },
  (table) => [index().on(table.memberId, table.sentAt, table.id)],
);

export type MemberRow = typeof members.$inferSelect;
