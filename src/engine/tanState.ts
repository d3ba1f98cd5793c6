import { addDays } from './dates';
import { getHabitWindowStart, summarizeHabits } from './habits';
import { replayHistory, trimHistory } from './replay';
import { fitResponseFactor, listEligibleCheckDates } from './responseFactor';
import type { LocalDate, LoggedNight, TanHistory, TanState } from './types';

export function findLoggedDrops(
  nightLogs: readonly LoggedNight[],
  nightDate: LocalDate,
): number | null {
  return nightLogs.find((log) => log.nightDate === nightDate)?.drops ?? null;
}

/** The earliest date that the fit or the habit window of `nightDate` reads. */
function findFirstInputDate(history: TanHistory, nightDate: LocalDate): LocalDate {
  const [firstCheckDate] = listEligibleCheckDates(history, nightDate);
  const windowStart = getHabitWindowStart(nightDate);
  return firstCheckDate && firstCheckDate < windowStart ? firstCheckDate : windowStart;
}

/** The state on the morning of `nightDate`. Records with a later date are ignored. */
export function computeTanState(fullHistory: TanHistory, nightDate: LocalDate): TanState {
  const history = trimHistory(fullHistory, findFirstInputDate(fullHistory, nightDate));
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
 * Morning levels from `firstDate` to the earlier of `lastDate` and `nightDate`. Each uses the
 * response factor of its own date, so a later check does not change the past. Dates before the
 * history begins have level 0.
 */
export function computeLevelSeries(
  fullHistory: TanHistory,
  firstDate: LocalDate,
  lastDate: LocalDate,
  nightDate: LocalDate,
): number[] {
  const history = trimHistory(fullHistory, findFirstInputDate(fullHistory, firstDate));
  const endDate = lastDate < nightDate ? lastDate : nightDate;
  // The factor changes only on the date of a check or of the reset.
  const changeDates = [
    ...history.levelChecks.map(({ date }) => date),
    history.responseResetDate ?? '',
  ]
    .filter((date) => date > firstDate && date <= endDate)
    .sort();
  const segmentStarts = [firstDate, ...new Set(changeDates)];
  return segmentStarts.flatMap((segmentStart, index) => {
    const nextStart = segmentStarts[index + 1];
    const segmentEnd = nextStart ? addDays(nextStart, -1) : endDate;
    const { responseFactor } = fitResponseFactor(history, segmentStart);
    return replayHistory(history, segmentStart, segmentEnd, responseFactor).map(
      ({ level }) => level,
    );
  });
}
