import { summarizeHabits } from './habits';
import { replayHistory } from './replay';
import { fitResponseFactor } from './responseFactor';
import type { LocalDate, LoggedNight, TanHistory, TanState } from './types';

export function findLoggedDrops(
  nightLogs: readonly LoggedNight[],
  nightDate: LocalDate,
): number | null {
  return nightLogs.find((log) => log.nightDate === nightDate)?.drops ?? null;
}

/** The state on the morning of `nightDate`. Records with a later date are ignored. */
export function computeTanState(history: TanHistory, nightDate: LocalDate): TanState {
  const fit = fitResponseFactor(history, nightDate);
  const [morning] = replayHistory(history, nightDate, nightDate, fit.responseFactor);
  return {
    nightDate,
    level: morning?.level ?? 0,
    pendingLevel: morning?.pendingLevel ?? 0,
    loggedDrops: findLoggedDrops(history.nightLogs, nightDate),
    ...summarizeHabits(history.habitEvents, nightDate),
    ...fit,
  };
}

/**
 * Morning levels from `firstDate` to the earlier of `lastDate` and `nightDate`, using the response
 * factor of `nightDate`. Dates before the history begins have level 0.
 */
export function computeLevelSeries(
  history: TanHistory,
  firstDate: LocalDate,
  lastDate: LocalDate,
  nightDate: LocalDate,
): number[] {
  const { responseFactor } = fitResponseFactor(history, nightDate);
  const endDate = lastDate < nightDate ? lastDate : nightDate;
  return replayHistory(history, firstDate, endDate, responseFactor).map(({ level }) => level);
}
