/** Returns the record with the latest time. `id` breaks a tie, the same way on every device. */
export function findLatest<T extends { id: string }>(
  records: readonly T[],
  getTime: (record: T) => number,
): T | undefined {
  return [...records]
    .sort((left, right) => getTime(left) - getTime(right) || (left.id < right.id ? -1 : 1))
    .at(-1);
}
