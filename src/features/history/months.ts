import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';

import { listDates, toDate, toLocalDate, type LocalDate } from '../../engine';

const DAYS_PER_WEEK = 7;

/** A calendar month, as the date of its first day. */
export type Month = LocalDate;

export interface MonthRange {
  firstMonth: Month;
  lastMonth: Month;
}

export function getMonth(date: LocalDate): Month {
  return `${date.slice(0, 7)}-01`;
}

export function getYear(month: Month): number {
  return Number(month.slice(0, 4));
}

export function shiftMonth(month: Month, monthCount: number): Month {
  return toLocalDate(addMonths(toDate(month), monthCount));
}

export function listMonths(year: number): Month[] {
  return Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01-01`, index));
}

export function listMonthDates(month: Month): LocalDate[] {
  return listDates(month, getDaysInMonth(toDate(month)));
}

/** Rows from Monday to Sunday. A day outside `month` is `null`. */
export function listWeeks(month: Month): (LocalDate | null)[][] {
  const dates = listMonthDates(month);
  const offset = getISODay(toDate(month)) - 1;
  const weekCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - offset] ?? null,
    ),
  );
}
