import { selectAdvisedDrops } from './selectAdvisedDrops';
import { addDays, countDaysBetween, listDates } from '../../engine';
import { selectLevelChecks, selectLog, selectProfile, type AppState } from '../../state';

const CHECK_INTERVAL_DAYS = 7;
/** This many consecutive nights without a log are a break. */
const BREAK_NIGHT_COUNT = 4;

export type Prompt = 'firstLog' | 'afterBreak' | 'missedNight' | 'checkDue';

/** Onboarding's estimate counts as the first check. */
function selectDaysSinceCheck(state: AppState): number {
  const lastCheckDate = selectLevelChecks(state).at(-1)?.date ?? selectProfile(state).startDate;
  return countDaysBetween(lastCheckDate, state.nightDate);
}

function selectIsAfterBreak(state: AppState): boolean {
  const dates = listDates(addDays(state.nightDate, -BREAK_NIGHT_COUNT), BREAK_NIGHT_COUNT);
  const { startDate } = selectProfile(state);
  return dates.every((date) => date >= startDate && !selectLog(state, date));
}

/** An unlogged rest night is not missed. */
function selectIsLastNightMissed(state: AppState): boolean {
  const date = addDays(state.nightDate, -1);
  return (
    date >= selectProfile(state).startDate &&
    !selectLog(state, date) &&
    selectAdvisedDrops(state, date) > 0
  );
}

/** The one thing worth asking or telling the user tonight, beside the count. */
export function selectPrompt(state: AppState): Prompt | null {
  const log = selectLog(state, state.nightDate);
  if (log?.drops && state.nightDate === selectProfile(state).startDate) return 'firstLog';

  const daysSinceCheck = selectDaysSinceCheck(state);
  if (!log && selectIsLastNightMissed(state)) {
    if (!selectIsAfterBreak(state)) return 'missedNight';
    if (daysSinceCheck >= BREAK_NIGHT_COUNT) return 'afterBreak';
  }
  return daysSinceCheck > CHECK_INTERVAL_DAYS ? 'checkDue' : null;
}
