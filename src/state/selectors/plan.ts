import { createSelector } from './createSelector';
import { findLatest } from './findLatest';
import { selectTanState } from './history';
import { selectNightDate, selectTargetDepth } from './profile';
import { type LocalDate, type ResolvedPlan, resolvePlan } from '../../engine';
import type { DeviceState } from '../records/deviceState';
import { isDeepEqual } from '../records/isDeepEqual';
import { isLive, type Plan } from '../records/schemas';

/** A plan stays `done` from the day after its event until the user dismisses it. */
export type PlanPhase = 'upcoming' | 'eventDay' | 'done';

export interface PlanSummary extends ResolvedPlan, Pick<Plan, 'eventDate' | 'targetDepth'> {
  phase: PlanPhase;
  /** The nights have changed since the user last saw them, until `dismissRebuildNotice`. */
  hasRebuildNotice: boolean;
}

export const selectLatestPlan = createSelector(
  [(state) => state.records.plans],
  (plans): Plan | null => findLatest(plans.filter(isLive), (plan) => plan.createdAt) ?? null,
);

/** The synced record of the one plan in use. Earlier plans are over, whatever their `status`. */
export const selectOpenPlan = createSelector([selectLatestPlan], (plan) =>
  plan?.status === 'active' ? plan : null,
);

/** The open plan's nights on this device. They are the synced ones until the first rebuild. */
export const selectPlanRebuild = createSelector(
  [selectOpenPlan, (state) => state.device.planRebuild],
  (plan, storedRebuild): DeviceState['planRebuild'] => {
    if (!plan) return null;
    const planKey = [plan.id, plan.eventDate, plan.targetDepth, plan.nights[0]?.date].join('/');
    if (storedRebuild?.planKey === planKey) return storedRebuild;
    return { planKey, nights: plan.nights, acknowledgedNights: plan.nights };
  },
);

/** The plan to pass to the engine. `null` when there is none or its event has passed. */
export const selectActivePlan = createSelector(
  [selectOpenPlan, selectPlanRebuild, selectNightDate],
  (plan, rebuild, nightDate): Plan | null =>
    plan && rebuild && nightDate <= plan.eventDate ? { ...plan, nights: rebuild.nights } : null,
);

function getPhase(eventDate: LocalDate, nightDate: LocalDate): PlanPhase {
  if (nightDate === eventDate) return 'eventDay';
  return nightDate < eventDate ? 'upcoming' : 'done';
}

/** The plan to show, in any phase. */
export const selectResolvedPlan = createSelector(
  [selectOpenPlan, selectPlanRebuild, selectTanState, selectTargetDepth],
  (plan, rebuild, tanState, everydayDepth): PlanSummary | null => {
    if (!plan || !rebuild) return null;
    const { eventDate, targetDepth } = plan;
    const resolved = resolvePlan(tanState, { ...plan, nights: rebuild.nights }, everydayDepth);
    const phase = getPhase(eventDate, tanState.nightDate);
    const hasRebuildNotice =
      phase === 'upcoming' && !isDeepEqual(resolved.nights, rebuild.acknowledgedNights);
    return { ...resolved, eventDate, targetDepth, phase, hasRebuildNotice };
  },
);
