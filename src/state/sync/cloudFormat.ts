import * as v from 'valibot';

import { decodeMonth, encodeMonth } from './monthFormat';
import { SYNCED_COLLECTIONS } from '../records/collections';
import { getMonth } from '../records/months';
import {
  createEmptyRecords,
  EMPTY_RECORDS,
  InstantSchema,
  ProfileSchema,
  type Revision,
  type SyncedRecords,
} from '../records/schemas';

export const RESET_KEY = 'resetAt';

const SHARD_KEY_PATTERN = /^v1\.([^.]+)\.(profile|(\d{4}-\d{2}))$/;

export interface CloudEntry {
  key: string;
  text: string;
  /** The installation that writes the key. `null` for `RESET_KEY` and for unknown keys. */
  deviceId: string | null;
  /** `YYYY-MM` for a key that holds one month's records, otherwise `null`. */
  month: string | null;
  /** `null` if the entry is corrupt or in a newer format. */
  records: SyncedRecords | null;
}

function decodeRecords(name: string | undefined, text: string): SyncedRecords | null {
  try {
    if (name === RESET_KEY) {
      return { ...EMPTY_RECORDS, resetAt: v.parse(InstantSchema, JSON.parse(text)) };
    }
    if (name === 'profile') {
      return { ...EMPTY_RECORDS, profile: v.parse(ProfileSchema, JSON.parse(text)) };
    }
    return name === undefined ? null : decodeMonth(name, text);
  } catch {
    return null;
  }
}

export function decodeCloudEntry(key: string, text: string): CloudEntry {
  const [, deviceId = null, shardName, month = null] = SHARD_KEY_PATTERN.exec(key) ?? [];
  const records = decodeRecords(key === RESET_KEY ? key : shardName, text);
  return { key, text, deviceId, month, records };
}

/** Returns the values, by key, under which `deviceId` publishes `records`. */
export function encodeShards(deviceId: string, records: SyncedRecords): Map<string, string> {
  const recordsByMonth = new Map<string, SyncedRecords>();
  for (const collection of SYNCED_COLLECTIONS) {
    for (const record of records[collection.name]) {
      const month = getMonth(collection, record);
      const monthRecords = recordsByMonth.get(month) ?? createEmptyRecords();
      recordsByMonth.set(month, monthRecords);
      const revisions: Revision[] = monthRecords[collection.name];
      revisions.push(record);
    }
  }

  const keyPrefix = `v1.${deviceId}.`;
  const shards = new Map<string, string>();
  if (records.profile) shards.set(`${keyPrefix}profile`, JSON.stringify(records.profile));
  for (const [month, monthRecords] of recordsByMonth) {
    shards.set(keyPrefix + month, encodeMonth(monthRecords));
  }
  return shards;
}
