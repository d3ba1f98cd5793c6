import { type CloudEntry, encodeShards, RESET_KEY } from './cloudFormat';
import { SYNCED_COLLECTIONS } from '../records/collections';
import type { DeviceState } from '../records/deviceState';
import { isDeepEqual } from '../records/isDeepEqual';
import { mergeRecords } from '../records/merge';
import { EMPTY_RECORDS, type SyncedRecords } from '../records/schemas';

/** Maps each of `records` that is in the cloud to the oldest installation that published it. */
function findPublishers(
  records: SyncedRecords,
  entries: readonly CloudEntry[],
): Map<object, string> {
  const publishers = new Map<object, string>();
  function addPublisher(record: object | null | undefined, copy: unknown, entry: CloudEntry): void {
    if (!record || !entry.deviceId || !isDeepEqual(record, copy)) return;
    const publisher = publishers.get(record);
    if (!publisher || entry.deviceId < publisher) publishers.set(record, entry.deviceId);
  }

  for (const entry of entries) addPublisher(records.profile, entry.records?.profile, entry);
  for (const { name, getKey } of SYNCED_COLLECTIONS) {
    const recordsByKey = new Map(records[name].map((record) => [getKey(record), record]));
    for (const entry of entries) {
      for (const copy of entry.records?.[name] ?? []) {
        addPublisher(recordsByKey.get(getKey(copy)), copy, entry);
      }
    }
  }
  return publishers;
}

/** The cloud holds each revision once, so its size does not grow with the number of devices. */
function pickOwnRecords(
  records: SyncedRecords,
  entries: readonly CloudEntry[],
  deviceId: string,
): SyncedRecords {
  const publishers = findPublishers(records, entries);
  function isOwn(record: object): boolean {
    return (publishers.get(record) ?? deviceId) === deviceId;
  }
  return {
    resetAt: records.resetAt,
    profile: records.profile && isOwn(records.profile) ? records.profile : null,
    nightLogs: records.nightLogs.filter(isOwn),
    habitEvents: records.habitEvents.filter(isOwn),
    bottles: records.bottles.filter(isOwn),
    plans: records.plans.filter(isOwn),
    levelChecks: records.levelChecks.filter(isOwn),
  };
}

function isRemovedByReset(records: SyncedRecords, resetAt: number): boolean {
  const resetRecords = { ...EMPTY_RECORDS, resetAt };
  return resetAt > 0 && isDeepEqual(mergeRecords(resetRecords, records), resetRecords);
}

/** A `text` of `null` removes the key. */
type CloudChange = [key: string, text: string | null];

/**
 * Returns the changes that bring `entries` up to date with `records`, which must already include
 * them. With sync off they publish a delete-all and no record.
 */
export function computeCloudChanges(
  records: SyncedRecords,
  { deviceId, isSyncEnabled, isCloudResetPending }: DeviceState,
  entries: readonly CloudEntry[],
): CloudChange[] {
  const entriesByKey = new Map(entries.map((entry) => [entry.key, entry]));
  const ownRecords = isSyncEnabled ? pickOwnRecords(records, entries, deviceId) : EMPTY_RECORDS;
  const ownShards = encodeShards(deviceId, ownRecords);

  function isObsolete(entry: CloudEntry): boolean {
    if (entry.key === RESET_KEY) return false;
    if (entry.deviceId === deviceId) return !ownShards.has(entry.key);
    return entry.records ? isRemovedByReset(entry.records, records.resetAt) : isCloudResetPending;
  }

  const writes = Array.from(ownShards).filter(
    ([key, text]) => entriesByKey.get(key)?.text !== text,
  );
  if (records.resetAt > (entriesByKey.get(RESET_KEY)?.records?.resetAt ?? 0)) {
    writes.unshift([RESET_KEY, String(records.resetAt)]);
  }
  // Removals come first, to free quota for the writes.
  return [...entries.filter(isObsolete).map(({ key }): CloudChange => [key, null]), ...writes];
}
