import { shallow } from 'zustand/vanilla/shallow';

import {
  BOTTLES,
  type Collection,
  HABIT_EVENTS,
  LEVEL_CHECKS,
  NIGHT_LOGS,
  PLANS,
  SYNCED_COLLECTIONS,
} from './collections';
import { isDeepEqual } from './isDeepEqual';
import type { Profile, Revision, SyncedRecords } from './schemas';

type Timestamps = Omit<Revision, 'deletedAt'>;

function getRevisionTime(record: Timestamps): number {
  return Math.max(record.updatedAt, record.restoredAt ?? 0);
}

function serializeCanonically(record: Timestamps): string {
  return JSON.stringify(Object.entries(record).sort());
}

/** A total order on the revisions of one record, so every device picks the same one. */
function isNewer(candidate: Timestamps, current: Timestamps): boolean {
  if (candidate === current) return false;
  const difference =
    getRevisionTime(candidate) - getRevisionTime(current) ||
    candidate.updatedAt - current.updatedAt;
  if (difference !== 0) return difference > 0;
  if (isDeepEqual(candidate, current)) return false;
  return serializeCanonically(candidate) > serializeCanonically(current);
}

/** Of two onboardings the first wins: the second ran before the user's history had arrived. */
function pickProfile(current: Profile, candidate: Profile): Profile {
  if (candidate.createdAt === current.createdAt) {
    return isNewer(candidate, current) ? candidate : current;
  }
  return candidate.createdAt < current.createdAt ? candidate : current;
}

function isProfileReset(profile: Profile, resetAt: number): boolean {
  return Math.max(profile.createdAt, profile.restoredAt ?? 0) < resetAt;
}

/**
 * Merges record sets, for sync and for import. The result does not depend on their order.
 * Whatever gains nothing keeps its reference from `local`, so it is neither saved nor recomputed.
 */
export function mergeRecords(local: SyncedRecords, ...others: SyncedRecords[]): SyncedRecords {
  const sources = [local, ...others];
  const resetAt = Math.max(...sources.map((source) => source.resetAt));

  function mergeCollection<T extends Revision>(
    collection: Collection<T>,
    getRecords: (source: SyncedRecords) => T[],
  ): T[] {
    const recordsByKey = new Map<string, T>();
    for (const record of sources.flatMap(getRecords)) {
      if (getRevisionTime(record) < resetAt) continue;
      const key = collection.getKey(record);
      const current = recordsByKey.get(key);
      if (!current || isNewer(record, current)) recordsByKey.set(key, record);
    }
    const merged = Array.from(recordsByKey.values());
    const localRecords = getRecords(local);
    const isUnchanged =
      merged.length === localRecords.length &&
      merged.every((record, index) => record === localRecords[index]);
    return isUnchanged ? localRecords : merged;
  }

  const profiles = sources
    .flatMap((source) => source.profile ?? [])
    .filter((profile) => !isProfileReset(profile, resetAt));

  const merged = {
    resetAt,
    profile: profiles.length > 0 ? profiles.reduce(pickProfile) : null,
    nightLogs: mergeCollection(NIGHT_LOGS, (source) => source.nightLogs),
    habitEvents: mergeCollection(HABIT_EVENTS, (source) => source.habitEvents),
    bottles: mergeCollection(BOTTLES, (source) => source.bottles),
    plans: mergeCollection(PLANS, (source) => source.plans),
    levelChecks: mergeCollection(LEVEL_CHECKS, (source) => source.levelChecks),
  };
  return shallow(merged, local) ? local : merged;
}

/** Marks the records that a delete-all at `resetAt` would remove, so that a merge keeps them. */
export function markRestored(records: SyncedRecords, resetAt: number): SyncedRecords {
  function markRecord<T extends Revision>(record: T): T {
    return getRevisionTime(record) < resetAt ? { ...record, restoredAt: resetAt } : record;
  }

  const { profile } = records;
  return {
    resetAt,
    profile:
      profile && isProfileReset(profile, resetAt) ? { ...profile, restoredAt: resetAt } : profile,
    nightLogs: records.nightLogs.map(markRecord),
    habitEvents: records.habitEvents.map(markRecord),
    bottles: records.bottles.map(markRecord),
    plans: records.plans.map(markRecord),
    levelChecks: records.levelChecks.map(markRecord),
  };
}

/** Returns a `resetAt` that removes all of `records`, even those dated after `now`. */
export function getNextResetAt(records: SyncedRecords, now: number): number {
  const revisions = SYNCED_COLLECTIONS.flatMap<Timestamps>(({ name }) => records[name]);
  if (records.profile) revisions.push(records.profile);
  const latestTime = revisions.reduce(
    (latest, record) => Math.max(latest, getRevisionTime(record)),
    Math.max(now, records.resetAt),
  );
  return latestTime + 1;
}
