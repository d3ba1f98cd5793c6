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
import type { AppState } from '../store/appState';

/** In no particular order. */
export const selectNightLogs = createSelector(
  [(state) => state.records.nightLogs],
  (logs): readonly NightLog[] => logs.filter(isLive),
);

function indexByDate(logs: readonly NightLog[]): ReadonlyMap<LocalDate, NightLog> {
  return new Map(logs.map((log) => [log.nightDate, log]));
}

/** Indexes the whole history after each Log. `selectLog` is cheaper for a recent night. */
export const selectLogsByDate = createSelector([selectNightLogs], indexByDate);

const selectFirstBackfillDate = createSelector([selectNightDate], (nightDate) =>
  addDays(nightDate, -BACKFILL_NIGHT_COUNT),
);

const selectRecentLogsByDate = createSelector(
  [selectNightLogs, selectFirstBackfillDate],
  (logs, firstDate) => indexByDate(logs.filter((log) => log.nightDate >= firstDate)),
);

export function selectLog(state: AppState, nightDate: LocalDate): NightLog | null {
  const isRecent = nightDate >= selectFirstBackfillDate(state);
  const logsByDate = isRecent ? selectRecentLogsByDate(state) : selectLogsByDate(state);
  return logsByDate.get(nightDate) ?? null;
}

/** The previous seven nights that have no log, oldest first. */
export const selectBackfillDates = createSelector(
  [selectRecentLogsByDate, selectFirstBackfillDate],
  (logsByDate, firstDate): readonly LocalDate[] =>
    listDates(firstDate, BACKFILL_NIGHT_COUNT).filter((date) => !logsByDate.has(date)),
);

/** Manual and health events, in no particular order. */
export const selectHabitEvents = createSelector(
  [(state) => state.records.habitEvents, (state) => state.healthEvents],
  (manualEvents, healthEvents): readonly HabitEvent[] =>
    [...manualEvents, ...healthEvents].filter(isLive),
);

function compareDates(left: { date: LocalDate }, right: { date: LocalDate }): number {
  if (left.date === right.date) return 0;
  return left.date < right.date ? -1 : 1;
}

/** Iterates from the latest date to the earliest. */
export const selectHabitsByDate = createSelector(
  [selectHabitEvents],
  (events): ReadonlyMap<LocalDate, readonly HabitEvent[]> => {
    const eventsByDate = new Map<LocalDate, HabitEvent[]>();
    for (const event of [...events].sort(compareDates).reverse()) {
      const dateEvents = eventsByDate.get(event.date);
      if (dateEvents) dateEvents.unshift(event);
      else eventsByDate.set(event.date, [event]);
    }
    return eventsByDate;
  },
);

/** Oldest first. */
export const selectLevelChecks = createSelector(
  [(state) => state.records.levelChecks],
  (checks): readonly LevelCheck[] => checks.filter(isLive).sort(compareDates),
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
