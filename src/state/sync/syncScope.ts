import type { CloudEntry } from './cloudFormat';
import {
  BOTTLES,
  HABIT_EVENTS,
  LEVEL_CHECKS,
  NIGHT_LOGS,
  PLANS,
  SYNCED_COLLECTIONS,
} from '../records/collections';
import { filterByMonths, findChangedMonths } from '../records/months';
import type { SyncedRecords } from '../records/schemas';

/** Local records, and the cloud entries to reconcile them with. */
export interface SyncScope {
  records: SyncedRecords;
  entries: readonly CloudEntry[];
}

function listMissingEntries(
  entries: readonly CloudEntry[],
  others: readonly CloudEntry[],
): CloudEntry[] {
  const otherEntries = new Set(others);
  return entries.filter((entry) => !otherEntries.has(entry));
}

/**
 * Limits `current` to the profile and the months that changed, on either side, since `reconciled`.
 * A delete-all affects every month.
 */
export function narrowScope(current: SyncScope, reconciled: SyncScope | null): SyncScope {
  const { records, entries } = current;
  if (reconciled?.records.resetAt !== records.resetAt) return current;

  const changedEntries = [
    ...listMissingEntries(entries, reconciled.entries),
    ...listMissingEntries(reconciled.entries, entries),
  ];
  const months = new Set([
    ...changedEntries.flatMap((entry) => entry.month ?? []),
    ...SYNCED_COLLECTIONS.flatMap((collection) => [
      ...findChangedMonths(
        collection,
        reconciled.records[collection.name],
        records[collection.name],
      ),
    ]),
  ]);
  return {
    records: {
      ...records,
      nightLogs: filterByMonths(NIGHT_LOGS, records.nightLogs, months),
      habitEvents: filterByMonths(HABIT_EVENTS, records.habitEvents, months),
      bottles: filterByMonths(BOTTLES, records.bottles, months),
      plans: filterByMonths(PLANS, records.plans, months),
      levelChecks: filterByMonths(LEVEL_CHECKS, records.levelChecks, months),
    },
    entries: entries.filter(({ month }) => month === null || months.has(month)),
  };
}
