import { WIDGET_NIGHT_COUNT } from './constants';
import { addDays, listDates } from './dates';
import { getHabitWindowStart, summarizeHabits } from './habits';
import { advanceDay } from './level';
import { computeTanState, findLoggedDrops } from './tanState';
import { createTonightRecommender } from './tonight';
import type { DayState, Depth, LocalDate, StoredPlan, TanHistory, TanState } from './types';

export interface LogPatternCounts {
  firstNightDate: LocalDate;
  /**
   * A key has one character per night since `firstNightDate`: `1` if that night was logged with
   * its count and `0` if it was missed. The value is the count for the following night.
   */
  dropsByLogPattern: Record<string, number>;
}

/** One state per night. `level` and `pendingLevel` depend on the pattern and are not advanced. */
function listNightStates(history: TanHistory, firstState: TanState): TanState[] {
  const firstDate = firstState.nightDate;
  const windowStart = getHabitWindowStart(firstDate);
  const habitEvents = history.habitEvents.filter(({ date }) => date >= windowStart);
  // Records can have future dates after a westward time-zone change or a clock correction.
  const nightLogs = history.nightLogs.filter(({ nightDate }) => nightDate >= firstDate);
  const futureChecks = history.levelChecks.filter(({ date }) => date > firstDate);

  // A future check would need a separate fit for every pattern, so the list ends before it.
  return listDates(firstDate, WIDGET_NIGHT_COUNT)
    .filter((nightDate) => futureChecks.every(({ date }) => nightDate < date))
    .map((nightDate) => ({
      ...firstState,
      ...summarizeHabits(habitEvents, nightDate),
      nightDate,
      loggedDrops: findLoggedDrops(nightLogs, nightDate),
    }));
}

/**
 * What `recommendTonight` would give on each of the next 10 nights, for every pattern of logged and
 * missed nights before it. The first night is `nightDate`, or the next if that one is logged.
 */
export function computeDropsByLogPattern(
  history: TanHistory,
  nightDate: LocalDate,
  targetDepth: Depth,
  activePlan: StoredPlan | null,
): LogPatternCounts {
  const isTonightLogged = findLoggedDrops(history.nightLogs, nightDate) !== null;
  const firstNightDate = isTonightLogged ? addDays(nightDate, 1) : nightDate;
  const firstState = computeTanState(history, firstNightDate);
  const nights = listNightStates(history, firstState).map((state) => ({
    state,
    recommend: createTonightRecommender(state, targetDepth, activePlan),
  }));
  const dropsByLogPattern: Record<string, number> = {};

  function visitPattern(pattern: string, { level, pendingLevel }: DayState): void {
    const night = nights[pattern.length];
    if (!night) return;
    const { fadeRate, forecastFadeRate, responseFactor, loggedDrops } = night.state;
    const day = { level, pendingLevel, fadeRate, forecastFadeRate, responseFactor };
    const { drops } = night.recommend(day);
    dropsByLogPattern[pattern] = drops;
    if (pattern.length === nights.length - 1) return;
    // A widget tap never replaces a log, so a stored log applies to both branches.
    visitPattern(`${pattern}0`, advanceDay(day, loggedDrops ?? 0));
    visitPattern(`${pattern}1`, advanceDay(day, loggedDrops ?? drops));
  }

  visitPattern('', firstState);
  return { firstNightDate, dropsByLogPattern };
}
