import { tzOffset } from '@date-fns/tz';

import { DAY_MS, MINUTE_MS } from '../time';

// Dates are YYYY-MM-DD strings. They sort chronologically and parse as midnight UTC, so the
// arithmetic is unaffected by daylight saving and by the time zone of the process.

export const MIN_DELIVERY_DATE = '2000-01-01';
export const MAX_DELIVERY_DATE = '2999-12-31';

function formatDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function getLocalDate(timestamp: number, timeZone: string): string {
  return formatDate(timestamp + tzOffset(timeZone, new Date(timestamp)) * MINUTE_MS);
}

export function addDays(date: string, dayCount: number): string {
  return formatDate(Date.parse(date) + dayCount * DAY_MS);
}

/** The first of `startDate`, `startDate + intervalDays`, … that is not before `earliestDate`. */
export function findScheduledDate(
  startDate: string,
  intervalDays: number,
  earliestDate: string,
): string {
  if (startDate >= earliestDate) return startDate;
  const elapsedDays = (Date.parse(earliestDate) - Date.parse(startDate)) / DAY_MS;
  return addDays(startDate, Math.ceil(elapsedDays / intervalDays) * intervalDays);
}
