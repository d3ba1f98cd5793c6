import { createSelector } from './createSelector';
import { selectNightDate, selectProfile } from './profile';
import {
  addDays,
  BACKFILL_NIGHT_COUNT,
  computeTanState,
  listDates,
  type LocalDate,
  type TanHistory,
} from '../../engine';
import { type HabitEvent, isLive, type LevelCheck, type NightLog } from '../records/schemas';

/** In no particular order. */
export const selectNightLogs = createSelector(
  [(state) => state.records.nightLogs],
  (logs): readonly NightLog[] => logs.filter(isLive),
);

export const selectLogsByDate = createSelector(
  [selectNightLogs],
  (logs): ReadonlyMap<LocalDate, NightLog> => new Map(logs.map((log) => [log.nightDate, log])),
);

/** The previous seven nights that have no log, oldest first. */
export const selectBackfillDates = createSelector(
  [selectLogsByDate, selectNightDate],
  (logsByDate, nightDate): readonly LocalDate[] =>
    listDates(addDays(nightDate, -BACKFILL_NIGHT_COUNT), BACKFILL_NIGHT_COUNT).filter(
      (date) => !logsByDate.has(date),
    ),
);

/** Manual and health events, in no particular order. */
export const selectHabitEvents = createSelector(
  [(state) => state.records.habitEvents, (state) => state.healthEvents],
  (manualEvents, healthEvents): readonly HabitEvent[] =>
    [...manualEvents, ...healthEvents].filter(isLive),
);

/** Iterates from the latest date to the earliest. */
export const selectHabitsByDate = createSelector(
  [selectHabitEvents],
  (events): ReadonlyMap<LocalDate, readonly HabitEvent[]> => {
    const dates = events.map((event) => event.date).sort();
    const eventsByDate = new Map<LocalDate, HabitEvent[]>(
      dates.reverse().map((date) => [date, []]),
    );
    for (const event of events) eventsByDate.get(event.date)?.push(event);
    return eventsByDate;
  },
);

/** Oldest first. */
export const selectLevelChecks = createSelector(
  [(state) => state.records.levelChecks],
  (checks): readonly LevelCheck[] =>
    checks.filter(isLive).sort((left, right) => (left.date < right.date ? -1 : 1)),
);

export const selectTanHistory = createSelector(
  [selectProfile, selectNightLogs, selectHabitEvents, selectLevelChecks],
  (
    { startDate, initialLevel, responseResetDate },
    nightLogs,
    habitEvents,
    levelChecks,
  ): TanHistory => ({
    startDate,
    initialLevel,
    responseResetDate,
    nightLogs,
    habitEvents,
    levelChecks,
  }),
);

export const selectTanState = createSelector([selectTanHistory, selectNightDate], computeTanState);
