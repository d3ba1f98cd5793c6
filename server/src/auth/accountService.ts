import { randomUUID } from 'node:crypto';

import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { sessions, users } from '../database/schema';
import { ApiError } from '../errors';
import type { Clock } from '../time';
import { SESSION_LIFETIME_MS } from './limits';
import type { Credentials } from './schemas';
import { generateToken, hashToken } from './secrets';

export interface Session {
  tokenHash: string;
  userId: string;
  email: string;
}

export interface AccountService {
  /** Also creates the account if `email` has none. */
  createSession(email: string): Credentials;
  /** Throws `unauthorized` when `token` is missing, unknown, revoked or expired. */
  requireSession(token: string | undefined): Session;
  revokeSession(session: Session): void;
  /** Cascades to the user's sessions and idempotency keys. Subscriptions are unaffected. */
  deleteAccount(userId: string): void;
}

export function createAccountService(database: Database, clock: Clock): AccountService {
  const sessionQuery = database
    .select({ tokenHash: sessions.tokenHash, userId: users.id, email: users.email })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare();

  return {
    createSession(email) {
      const now = clock();
      const user =
        database.select().from(users).where(eq(users.email, email)).get() ??
        database
          .insert(users)
          .values({ id: randomUUID(), email, createdAt: now })
          .returning()
          .get();
      const token = generateToken();
      database
        .insert(sessions)
        .values({
          tokenHash: hashToken(token),
          userId: user.id,
          expiresAt: now + SESSION_LIFETIME_MS,
        })
        .run();
      return { token, userId: user.id };
    },

    requireSession(token) {
      const session = token && sessionQuery.get({ tokenHash: hashToken(token), now: clock() });
      if (!session) throw new ApiError('unauthorized');
      return session;
    },

    revokeSession({ tokenHash }) {
      database.delete(sessions).where(eq(sessions.tokenHash, tokenHash)).run();
    },

    deleteAccount(userId) {
      database.delete(users).where(eq(users.id, userId)).run();
    },
  };
}
