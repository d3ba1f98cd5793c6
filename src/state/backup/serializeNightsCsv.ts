import type { NightLog } from '../records/schemas';

/** Oldest night first. No field can hold a comma, a quote or a line break, so none is quoted. */
export function serializeNightsCsv(nightLogs: readonly NightLog[]): string {
  const rows = nightLogs
    .map(
      ({ nightDate, drops, source, prep }) => `${nightDate},${drops},${source},${prep.join(' ')}`,
    )
    .sort();
  return ['night,drops,source,prep', ...rows, ''].join('\r\n');
}
