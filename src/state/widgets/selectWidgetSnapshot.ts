import { addDays, computeDropsByLogPattern } from '../../engine';
import { STRIP_NIGHT_COUNT, type WidgetSnapshot } from '../../services/widgets/types';
import { createSelector } from '../selectors/createSelector';
import { selectTanHistory } from '../selectors/history';
import { selectActivePlan } from '../selectors/plan';
import { selectIsOnboarded, selectNightDate, selectTargetDepth } from '../selectors/profile';

/** `null` before onboarding. */
export const selectWidgetSnapshot = createSelector(
  [selectIsOnboarded, selectTanHistory, selectNightDate, selectTargetDepth, selectActivePlan],
  (isOnboarded, history, nightDate, targetDepth, activePlan): WidgetSnapshot | null => {
    if (!isOnboarded) return null;
    const stripStartDate = addDays(nightDate, 1 - STRIP_NIGHT_COUNT);
    const recentLogs = history.nightLogs.filter((log) => log.nightDate >= stripStartDate);
    return {
      ...computeDropsByLogPattern(history, nightDate, targetDepth, activePlan),
      loggedDropsByDate: Object.fromEntries(recentLogs.map((log) => [log.nightDate, log.drops])),
    };
  },
);
