import { useMemo } from 'react';

import { getMonth, listMonthDates, type Month, type MonthRange } from './months';
import { computeLevelSeries, type LocalDate } from '../../engine';
import {
  createSelector,
  selectBackfillDates,
  selectHabitsByDate,
  selectLevelChecks,
  selectLogsByDate,
  selectNightDate,
  selectProfile,
  selectTanHistory,
  useAppState,
  type AppState,
  type HabitEvent,
  type LevelCheck,
} from '../../state';

export interface HistoryDay {
  date: LocalDate;
  /** `null` before tracking began. */
  level: number | null;
  /** `null` when the night has no log. */
  drops: number | null;
  habits: readonly HabitEvent[];
  check: LevelCheck | null;
}

function findEarliestDate(dates: readonly LocalDate[]): LocalDate {
  return dates.reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate));
}

const selectChecksByDate = createSelector(
  [selectLevelChecks],
  (checks) => new Map(checks.map((check) => [check.date, check])),
);

const selectFirstTrackedDate = createSelector(
  [selectProfile, selectLogsByDate, selectChecksByDate],
  ({ startDate }, logsByDate, checksByDate) =>
    findEarliestDate([startDate, ...logsByDate.keys(), ...checksByDate.keys()]),
);

/** From the earliest record, or night that can be back-filled, to tonight. */
export const selectMonthRange = createSelector(
  [selectFirstTrackedDate, selectHabitsByDate, selectBackfillDates, selectNightDate],
  (firstTrackedDate, habitsByDate, backfillDates, nightDate): MonthRange => ({
    firstMonth: getMonth(
      findEarliestDate([firstTrackedDate, ...habitsByDate.keys(), ...backfillDates]),
    ),
    lastMonth: getMonth(nightDate),
  }),
);

function createDaysSelector(month: Month): (state: AppState) => readonly HistoryDay[] {
  return createSelector(
    [
      selectTanHistory,
      selectLogsByDate,
      selectHabitsByDate,
      selectChecksByDate,
      selectFirstTrackedDate,
      selectNightDate,
    ],
    (history, logsByDate, habitsByDate, checksByDate, firstTrackedDate, nightDate) => {
      const dates = listMonthDates(month).filter((date) => date <= nightDate);
      const levels = computeLevelSeries(history, month, dates.at(-1) ?? month, nightDate);
      return dates.map((date, index) => ({
        date,
        level: date < firstTrackedDate ? null : (levels[index] ?? null),
        drops: logsByDate.get(date)?.drops ?? null,
        habits: habitsByDate.get(date) ?? [],
        check: checksByDate.get(date) ?? null,
      }));
    },
  );
}

/** The days of `month` in order, up to tonight. */
export function useHistoryDays(month: Month): readonly HistoryDay[] {
  return useAppState(useMemo(() => createDaysSelector(month), [month]));
}
