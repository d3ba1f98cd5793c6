import * as v from 'valibot';

import type { Entries, EntryChanges } from './JournaledStorage';
import { parseStoredValue } from './parseStoredValue';
import {
  BOTTLES,
  type Collection,
  HABIT_EVENTS,
  HEALTH_EVENTS,
  LEVEL_CHECKS,
  NIGHT_LOGS,
  PLANS,
  STORED_COLLECTIONS,
  type StoredData,
} from '../records/collections';
import { createDeviceState, DeviceStateSchema } from '../records/deviceState';
import { filterByMonths, findChangedMonths, getMonth } from '../records/months';
import { EMPTY_RECORDS, InstantSchema, ProfileSchema, type Revision } from '../records/schemas';

/** What an empty storage decodes to. */
export const EMPTY_DATA: StoredData = {
  records: EMPTY_RECORDS,
  healthEvents: [],
  device: createDeviceState(''),
};

export function decodeEntries(entries: Entries): StoredData {
  function decodeValue<T>(name: string, schema: v.GenericSchema<T>): T | null {
    const text = entries.get(name);
    return text === undefined ? null : parseStoredValue(name, text, schema);
  }

  const names = Array.from(entries.keys()).sort();
  function decodeShards<T extends Revision>(collection: Collection<T>): T[] {
    const shardSchema = v.array(collection.schema);
    return names
      .filter((name) => name.startsWith(`${collection.name}.`))
      .flatMap((name) => decodeValue(name, shardSchema) ?? []);
  }

  return {
    records: {
      resetAt: decodeValue('resetAt', InstantSchema) ?? 0,
      profile: decodeValue('profile', ProfileSchema),
      nightLogs: decodeShards(NIGHT_LOGS),
      habitEvents: decodeShards(HABIT_EVENTS),
      bottles: decodeShards(BOTTLES),
      plans: decodeShards(PLANS),
      levelChecks: decodeShards(LEVEL_CHECKS),
    },
    healthEvents: decodeShards(HEALTH_EVENTS),
    device: decodeValue('device', DeviceStateSchema) ?? EMPTY_DATA.device,
  };
}

function groupChangedMonths(
  collection: Collection,
  previous: readonly Revision[],
  next: readonly Revision[],
): Map<string, Revision[]> {
  const months = findChangedMonths(collection, previous, next);
  const recordsByMonth = new Map<string, Revision[]>(Array.from(months, (month) => [month, []]));
  for (const record of filterByMonths(collection, next, months)) {
    recordsByMonth.get(getMonth(collection, record))?.push(record);
  }
  return recordsByMonth;
}

/** Returns the entries to write so that a storage holding `previous` holds `next`. */
export function encodeChanges(previous: StoredData, next: StoredData): EntryChanges {
  const changes: EntryChanges = new Map();

  function encodeValue(name: string, getValue: (data: StoredData) => object | number | null): void {
    const value = getValue(next);
    if (value !== getValue(previous)) changes.set(name, value ? JSON.stringify(value) : null);
  }
  encodeValue('resetAt', (data) => data.records.resetAt);
  encodeValue('profile', (data) => data.records.profile);
  encodeValue('device', (data) => data.device);

  for (const collection of STORED_COLLECTIONS) {
    const recordsByMonth = groupChangedMonths(
      collection,
      collection.getRecords(previous),
      collection.getRecords(next),
    );
    for (const [month, records] of recordsByMonth) {
      changes.set(
        `${collection.name}.${month}`,
        records.length > 0 ? JSON.stringify(records) : null,
      );
    }
  }
  return changes;
}
