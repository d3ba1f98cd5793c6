import { selectTanHistory } from './history';
import { selectPlanRebuild, selectResolvedPlan } from './plan';
import { selectTargetDepth } from './profile';
import { computeTanState, type LocalDate, recommendTonight } from '../../engine';
import type { AppState } from '../store/appState';

/** The count that Tonight gave on `nightDate`, which is the current night or an earlier one. */
export function selectRecommendedDrops(state: AppState, nightDate: LocalDate): number {
  const plan = selectResolvedPlan(state);
  const nights = selectPlanRebuild(state)?.nights ?? [];
  // Stored nights that were rebuilt since keep this night's count, but no longer reproduce it.
  const storedNight = nights.find(({ date }) => date === nightDate);
  if (storedNight && !plan?.isRebuilt) return storedNight.drops;

  const hasPlanStarted = plan !== null && nights.some(({ date }) => date <= nightDate);
  return recommendTonight(
    computeTanState(selectTanHistory(state), nightDate),
    selectTargetDepth(state),
    hasPlanStarted ? { ...plan, nights } : null,
  ).drops;
}
