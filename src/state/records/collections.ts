import type * as v from 'valibot';

import type { DeviceState } from './deviceState';
import {
  BottleSchema,
  type HealthEvent,
  HealthEventSchema,
  LevelCheckSchema,
  ManualHabitEventSchema,
  NightLogSchema,
  PlanSchema,
  type Revision,
  type SyncedRecords,
} from './schemas';
import type { LocalDate } from '../../engine';

/** Everything in device storage. Record arrays include tombstones and have no order. */
export interface StoredData {
  records: SyncedRecords;
  healthEvents: HealthEvent[];
  device: DeviceState;
}

export interface Collection<T extends Revision = Revision> {
  name: string;
  schema: v.GenericSchema<T>;
  /** Records with the same key are revisions of one record. */
  getKey(record: Omit<T, keyof Revision>): string;
  /** The date whose month decides the record's shard. */
  getDate(record: T): LocalDate;
  getRecords(data: StoredData): T[];
  withRecords(data: StoredData, records: T[]): Partial<StoredData>;
}

export type SyncedCollectionName = Exclude<keyof SyncedRecords, 'resetAt' | 'profile'>;

export interface SyncedCollection<T extends Revision = Revision> extends Collection<T> {
  name: SyncedCollectionName;
}

function defineSyncedCollection<Name extends SyncedCollectionName>(
  name: Name,
  definition: Pick<Collection<SyncedRecords[Name][number]>, 'schema' | 'getKey' | 'getDate'>,
): SyncedCollection<SyncedRecords[Name][number]> {
  return {
    ...definition,
    name,
    getRecords: (data) => data.records[name],
    withRecords: (data, records) => ({ records: { ...data.records, [name]: records } }),
  };
}

export const NIGHT_LOGS = defineSyncedCollection('nightLogs', {
  schema: NightLogSchema,
  getKey: (log) => log.nightDate,
  getDate: (log) => log.nightDate,
});

export const HABIT_EVENTS = defineSyncedCollection('habitEvents', {
  schema: ManualHabitEventSchema,
  getKey: (event) => event.id,
  getDate: (event) => event.date,
});

export const BOTTLES = defineSyncedCollection('bottles', {
  schema: BottleSchema,
  getKey: (bottle) => bottle.id,
  getDate: (bottle) => bottle.startNightDate,
});

export const PLANS = defineSyncedCollection('plans', {
  schema: PlanSchema,
  getKey: (plan) => plan.id,
  getDate: (plan) => plan.eventDate,
});

export const LEVEL_CHECKS = defineSyncedCollection('levelChecks', {
  schema: LevelCheckSchema,
  getKey: (check) => check.date,
  getDate: (check) => check.date,
});

export const HEALTH_EVENTS: Collection<HealthEvent> = {
  name: 'healthEvents',
  schema: HealthEventSchema,
  getKey: (event) => event.id,
  getDate: (event) => event.date,
  getRecords: (data) => data.healthEvents,
  withRecords: (_data, healthEvents) => ({ healthEvents }),
};

export const SYNCED_COLLECTIONS: readonly SyncedCollection[] = [
  NIGHT_LOGS,
  HABIT_EVENTS,
  BOTTLES,
  PLANS,
  LEVEL_CHECKS,
];

export const STORED_COLLECTIONS: readonly Collection[] = [...SYNCED_COLLECTIONS, HEALTH_EVENTS];
