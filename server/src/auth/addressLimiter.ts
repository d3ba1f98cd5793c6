import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { signInEvents } from '../database/schema';
import { getSecondsUntil, type Clock } from '../time';
import { ADDRESS_LIMITS } from './limits';

/** Sliding-window limits on one type of event. They are stored, so a restart does not reset them. */
export interface AddressLimiter {
  /** Seconds until every limit allows another event; 0 when one is allowed now. */
  getDelaySeconds(emailHash: string): number;
  /** Returns the ID of the new event. */
  recordEvent(emailHash: string): number;
  deleteEvent(eventId: number): void;
}

export function createAddressLimiter(
  database: Database,
  clock: Clock,
  type: keyof typeof ADDRESS_LIMITS,
): AddressLimiter {
  const limits = ADDRESS_LIMITS[type];
  const retentionMs = Math.max(...limits.map((limit) => limit.windowMs));

  return {
    getDelaySeconds(emailHash) {
      const events = database
        .select({ createdAt: signInEvents.createdAt })
        .from(signInEvents)
        .where(and(eq(signInEvents.emailHash, emailHash), eq(signInEvents.type, type)))
        .orderBy(desc(signInEvents.createdAt))
        .all();
      const delays = limits.map(({ maxCount, windowMs }) => {
        const oldestCountedEvent = events[maxCount - 1];
        if (!oldestCountedEvent) return 0;
        return getSecondsUntil(oldestCountedEvent.createdAt + windowMs, clock());
      });
      return Math.max(...delays);
    },

    recordEvent(emailHash) {
      const createdAt = clock();
      return database
        .insert(signInEvents)
        .values({ emailHash, type, createdAt, expiresAt: createdAt + retentionMs })
        .returning({ id: signInEvents.id })
        .get().id;
    },

    deleteEvent(eventId) {
      database.delete(signInEvents).where(eq(signInEvents.id, eventId)).run();
    },
  };
}
