import { addDays, countDaysBetween, listDates } from '../../engine';
import {
  createSelector,
  selectLevelChecks,
  selectLog,
  selectProfile,
  selectRecommendedDrops,
  type AppState,
} from '../../state';

const CHECK_INTERVAL_DAYS = 7;
/** This many consecutive missed nights are a break. */
const BREAK_NIGHT_COUNT = 4;

export type Prompt = 'firstLog' | 'afterBreak' | 'missedNight' | 'checkDue';

/** Onboarding's estimate counts as the first check. */
function selectDaysSinceCheck(state: AppState): number {
  const lastCheckDate = selectLevelChecks(state).at(-1)?.date ?? selectProfile(state).startDate;
  return countDaysBetween(lastCheckDate, state.nightDate);
}

/** Whether the previous `nightCount` nights were all missed. An unlogged rest night is not. */
function selectAreNightsMissed(state: AppState, nightCount: number): boolean {
  const { startDate } = selectProfile(state);
  return listDates(addDays(state.nightDate, -nightCount), nightCount).every(
    (date) =>
      date >= startDate && !selectLog(state, date) && selectRecommendedDrops(state, date) > 0,
  );
}

function computePrompt(state: AppState): Prompt | null {
  const log = selectLog(state, state.nightDate);
  if (log?.drops && state.nightDate === selectProfile(state).startDate) return 'firstLog';

  const daysSinceCheck = selectDaysSinceCheck(state);
  if (!log && selectAreNightsMissed(state, 1)) {
    const isAfterBreak = selectAreNightsMissed(state, BREAK_NIGHT_COUNT);
    if (isAfterBreak && daysSinceCheck >= BREAK_NIGHT_COUNT) return 'afterBreak';
    const isBreakChecked = isAfterBreak && daysSinceCheck === 0;
    return isBreakChecked ? null : 'missedNight';
  }
  return daysSinceCheck > CHECK_INTERVAL_DAYS ? 'checkDue' : null;
}

/** The prompt with the highest priority. Memoised, because each missed night replays the history. */
export const selectPrompt = createSelector([(state) => state], computePrompt);
