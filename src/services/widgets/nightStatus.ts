import type { WidgetSnapshot, WidgetTap } from './types';
import { countDaysBetween, listDates, type LocalDate } from '../../engine';

/** `unknown`: there is no snapshot, or it does not cover the night. */
export type NightStatus = { kind: 'due' | 'logged'; drops: number } | { kind: 'unknown' };

/** What a widget shows for `nightDate`. `WidgetStore.status(on:)` is the Swift counterpart. */
export function getNightStatus(
  snapshot: WidgetSnapshot | null,
  nightDate: LocalDate,
  taps: readonly WidgetTap[] = [],
): NightStatus {
  if (!snapshot) return { kind: 'unknown' };
  const { firstNightDate, dropsByLogPattern, loggedDropsByDate } = snapshot;

  function findLoggedDrops(date: LocalDate): number | undefined {
    return loggedDropsByDate[date] ?? taps.find((tap) => tap.nightDate === date)?.drops;
  }

  const loggedDrops = findLoggedDrops(nightDate);
  if (loggedDrops !== undefined) return { kind: 'logged', drops: loggedDrops };
  if (nightDate < firstNightDate) return { kind: 'unknown' };

  const logPattern = listDates(firstNightDate, countDaysBetween(firstNightDate, nightDate))
    .map((date) => (findLoggedDrops(date) === undefined ? '0' : '1'))
    .join('');
  const drops = dropsByLogPattern[logPattern];
  return drops === undefined ? { kind: 'unknown' } : { kind: 'due', drops };
}
