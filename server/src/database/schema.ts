import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { SubscriptionAction, SubscriptionStatus } from '../subscriptions/schemas';

// Timestamps (`…At`) are milliseconds since the Unix epoch. Dates are YYYY-MM-DD.

export const users = sqliteTable('users', {
  id: text('id').primaryKey(),
  email: text('email').notNull().unique(),
  createdAt: integer('created_at').notNull(),
});

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: integer('expires_at').notNull(),
  },
  (table) => [
    index('sessions_user_id').on(table.userId),
    index('sessions_expires_at').on(table.expiresAt),
  ],
);

/** At most one code per address. */
export const signInCodes = sqliteTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  failureCount: integer('failure_count').notNull(),
  expiresAt: integer('expires_at').notNull(),
});

/** The history behind the per-address limits. It is independent of codes and accounts. */
export const signInEvents = sqliteTable(
  'sign_in_events',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    emailHash: text('email_hash').notNull(),
    type: text('type', { enum: ['request', 'failure'] }).notNull(),
    createdAt: integer('created_at').notNull(),
    expiresAt: integer('expires_at').notNull(),
  },
  (table) => [index('sign_in_events_email_hash').on(table.emailHash, table.type, table.createdAt)],
);

/** Linked to a user by address only, so a subscription exists with or without an account. */
export const subscriptions = sqliteTable(
  'subscriptions',
  {
    sequenceNumber: integer('sequence_number').primaryKey({ autoIncrement: true }),
    subscriptionId: text('subscription_id').notNull().unique(),
    email: text('email').notNull(),
    status: text('status').$type<SubscriptionStatus>().notNull(),
    /** Deliveries fall on this date and every `intervalDays` after it. Kept during a pause. */
    scheduleStartDate: text('schedule_start_date'),
    intervalDays: integer('interval_days').notNull(),
    reorderedAt: integer('reordered_at'),
  },
  (table) => [
    index('subscriptions_email').on(table.email),
    uniqueIndex('subscriptions_uncancelled_email')
      .on(table.email)
      .where(sql`status <> 'cancelled'`),
  ],
);

/** Customers' actions, each with the state that resulted from it. */
export const subscriptionEvents = sqliteTable('subscription_events', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  subscriptionId: text('subscription_id')
    .notNull()
    .references(() => subscriptions.subscriptionId),
  action: text('action').$type<SubscriptionAction>().notNull(),
  status: text('status').$type<SubscriptionStatus>().notNull(),
  nextDelivery: text('next_delivery'),
  intervalDays: integer('interval_days').notNull(),
  createdAt: integer('created_at').notNull(),
});

export const idempotencyKeys = sqliteTable(
  'idempotency_keys',
  {
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text('key').notNull(),
    action: text('action').$type<SubscriptionAction>().notNull(),
    expiresAt: integer('expires_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
