import type { LocalDate } from '../../src/engine';
import { selectBottle, selectNightLogs } from '../../src/state';
import { SYNCED_COLLECTIONS } from '../../src/state/records/collections';
import {
  EMPTY_RECORDS,
  type HealthEvent,
  type NightLog,
  type Profile,
  type SyncedRecords,
} from '../../src/state/records/schemas';
import { type TestStore, TONIGHT } from '../createTestStore';

export const HEALTH_EVENT: HealthEvent = {
  id: 'health-event',
  date: TONIGHT,
  type: 'swim',
  source: 'health',
  externalId: 'workout-1',
  workoutStart: Date.parse('2027-06-10T07:00Z'),
  workoutEnd: Date.parse('2027-06-10T07:40Z'),
  updatedAt: 1000,
  deletedAt: null,
};

export function createLog(fields: Partial<NightLog> = {}): NightLog {
  return {
    id: 'log',
    nightDate: TONIGHT,
    drops: 4,
    source: 'app',
    prep: [],
    createdAt: 1000,
    updatedAt: 1000,
    deletedAt: null,
    ...fields,
  };
}

export function createProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: 'profile',
    targetDepth: 2,
    initialLevel: 0,
    capacityDefault: 600,
    reminderTime: null,
    startDate: TONIGHT,
    responseResetDate: null,
    createdAt: 1000,
    updatedAt: 1000,
    ...fields,
  };
}

export function createRecords(fields: Partial<SyncedRecords> = {}): SyncedRecords {
  return { ...EMPTY_RECORDS, ...fields };
}

/** Sorts each collection by key, so that two record sets can be compared. */
export function sortRecords(records: SyncedRecords): SyncedRecords {
  const collections = SYNCED_COLLECTIONS.map(({ name, getKey }) => [
    name,
    [...records[name]].sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1)),
  ]);
  return { ...records, ...Object.fromEntries(collections) };
}

export function getRecords(store: TestStore): SyncedRecords {
  return sortRecords(store.state.getState().records);
}

export function getDropsByDate(store: TestStore): Record<LocalDate, number> {
  return Object.fromEntries(store.select(selectNightLogs).map((log) => [log.nightDate, log.drops]));
}

export function getRemainingDrops(store: TestStore): number {
  return store.select(selectBottle).remainingDrops;
}
