import { recommendDrops } from './count';
import type { DropReason } from './count';
import { createPlanCounter } from './plan/plan';
import type { DayState, Depth, StoredPlan, TanState } from './types';

export type TonightReason = DropReason | 'plan';

export interface TonightRecommendation {
  drops: number;
  /** A plan's rest night has reason `plan` and 0 drops. */
  reason: TonightReason;
}

export type TonightRecommender = (day: DayState) => TonightRecommendation;

/** `recommendTonight` for many values of `level` and `pendingLevel` on the night of `state`. */
export function createTonightRecommender(
  state: TanState,
  targetDepth: Depth,
  activePlan: StoredPlan | null,
): TonightRecommender {
  if (!activePlan || state.nightDate >= activePlan.eventDate) {
    return (day) => recommendDrops(day, targetDepth);
  }
  const countDrops = createPlanCounter(state, activePlan, targetDepth);
  return (day) => ({ drops: countDrops(day), reason: 'plan' });
}

/**
 * The count to show: the resolved plan's before its event date, otherwise the everyday count for
 * the profile's `targetDepth`. It does not depend on tonight's own log.
 */
export function recommendTonight(
  state: TanState,
  targetDepth: Depth,
  activePlan: StoredPlan | null,
): TonightRecommendation {
  return createTonightRecommender(state, targetDepth, activePlan)(state);
}
