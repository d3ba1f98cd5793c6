import { countDaysBetween } from '../../engine';
import { selectResolvedPlan, type AppState, type PlanSummary } from '../../state';

/** How long after its event a finished plan stays on Tonight. */
const DONE_PLAN_DAYS = 2;

export function selectRecentPlan(state: AppState): PlanSummary | null {
  const plan = selectResolvedPlan(state);
  return plan && countDaysBetween(plan.eventDate, state.nightDate) <= DONE_PLAN_DAYS ? plan : null;
}
