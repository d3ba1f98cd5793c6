import type { Collection } from './collections';
import type { Revision } from './schemas';

/** Returns the record's shard month as `YYYY-MM`. */
export function getMonth<T extends Revision>(collection: Collection<T>, record: T): string {
  return collection.getDate(record).slice(0, 7);
}

/** Edits keep each record at its index, so a comparison by index finds just the edited months. */
export function findChangedMonths<T extends Revision>(
  collection: Collection<T>,
  previous: readonly T[],
  next: readonly T[],
): Set<string> {
  const months = new Set<string>();
  if (previous === next) return months;
  const recordCount = Math.max(previous.length, next.length);
  for (let index = 0; index < recordCount; index++) {
    if (previous[index] === next[index]) continue;
    for (const record of [previous[index], next[index]]) {
      if (record) months.add(getMonth(collection, record));
    }
  }
  return months;
}

export function filterByMonths<T extends Revision>(
  collection: Collection<T>,
  records: readonly T[],
  months: ReadonlySet<string>,
): T[] {
  const [firstMonth] = Array.from(months).sort();
  if (firstMonth === undefined) return [];
  // The comparison rejects most records without the string that getMonth allocates.
  return records.filter(
    (record) => collection.getDate(record) > firstMonth && months.has(getMonth(collection, record)),
  );
}
