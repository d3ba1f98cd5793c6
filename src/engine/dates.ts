import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { ROLLOVER_HOUR } from './constants';
import type { LocalDate } from './types';

const MS_PER_DAY = 86_400_000;
const SHORTEST_MONTH_DAYS = 28;
const DATE_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const ROLLOVER_TIME = `${String(ROLLOVER_HOUR).padStart(2, '0')}:00`;

// Calendar arithmetic uses Date.parse, which reads a date-only string as UTC. Every UTC day has
// 24 hours, so the results do not depend on the device's time zone.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** Whether `text` is `YYYY-MM-DD` and exists in the calendar. */
export function isLocalDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) return false;
  const day = Number(text.slice(8));
  return day <= SHORTEST_MONTH_DAYS || new Date(text).getUTCDate() === day;
}

/** The calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Local noon on `date`. Unlike midnight, noon is not skipped by daylight saving. */
export function toDate(date: LocalDate): Date {
  return parseISO(`${date}T12:00`);
}

/** The previous calendar date before 06:00 on the local clock, otherwise the current one. */
export function getNightDate(now: Date): LocalDate {
  const date = toLocalDate(now);
  return now.getHours() < ROLLOVER_HOUR ? addDays(date, -1) : date;
}

/** The instant of local `time` (`HH:mm`) on a night. Before 06:00 it is on the next calendar day. */
export function getInstantOnNight(nightDate: LocalDate, time: string): Date {
  const date = time < ROLLOVER_TIME ? addDays(nightDate, 1) : nightDate;
  return parseISO(`${date}T${time}`);
}

/** The first instant after `now` that has a later night date. */
export function getNextRollover(now: Date): Date {
  return getInstantOnNight(addDays(getNightDate(now), 1), ROLLOVER_TIME);
}
