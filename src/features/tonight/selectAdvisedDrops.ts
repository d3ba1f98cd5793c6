import { computeTanState, recommendDrops, type LocalDate } from '../../engine';
import {
  selectResolvedPlan,
  selectTanHistory,
  selectTargetDepth,
  type AppState,
} from '../../state';

/** The count that Tonight gave on the past night `nightDate`. */
export function selectAdvisedDrops(state: AppState, nightDate: LocalDate): number {
  const plan = selectResolvedPlan(state);
  const isPlanNight =
    plan && nightDate < plan.eventDate && plan.nights.some(({ date }) => date <= nightDate);
  // The rest night before the event is not among the plan's nights.
  if (isPlanNight) return plan.nights.find(({ date }) => date === nightDate)?.drops ?? 0;
  const tanState = computeTanState(selectTanHistory(state), nightDate);
  return recommendDrops(tanState, selectTargetDepth(state)).drops;
}
