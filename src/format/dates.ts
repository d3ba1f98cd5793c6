import { format } from 'date-fns/format';

import { countDaysBetween, toDate, type LocalDate } from '../engine';

const DATE_PATTERNS = {
  /** Friday 8 January */
  full: 'EEEE d MMMM',
  /** Fri 8 Jan */
  shortFull: 'EEE d MMM',
  /** 8 January 2027 */
  withYear: 'd MMMM yyyy',
  /** 8 January */
  dayMonth: 'd MMMM',
  /** 8 Jan */
  shortDayMonth: 'd MMM',
  /** Fri 8 */
  shortWeekdayDay: 'EEE d',
  /** Friday */
  weekday: 'EEEE',
  /** Fri */
  shortWeekday: 'EEE',
  /** 8 */
  day: 'd',
  /** January 2027 */
  month: 'MMMM yyyy',
  /** Jan */
  shortMonth: 'MMM',
} as const;

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS = 'full'): string {
  return format(toDate(date), DATE_PATTERNS[style]);
}

/** "8 January", with the year when `date` is not in the year of `today`. */
export function formatDayMonth(date: LocalDate, today: LocalDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'withYear');
}

/** "Today", "Yesterday" or "Friday 8 January", with the year when it is not that of `today`. */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  return (
    ['Today', 'Yesterday'][countDaysBetween(date, today)] ??
    `${formatDate(date, 'weekday')} ${formatDayMonth(date, today)}`
  );
}

/** "Tonight", "Last night" or "Friday 8 January". */
export function formatRelativeNight(nightDate: LocalDate, today: LocalDate): string {
  return ['Tonight', 'Last night'][countDaysBetween(nightDate, today)] ?? formatDate(nightDate);
}
