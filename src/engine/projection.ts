import { clamp } from './clamp';
import { BASE_FADE_RATE, MAX_DROPS, PROJECTION_DAYS } from './constants';
import { computeEverydayDrops, computeRequiredDrops } from './count';
import { countDaysBetween } from './dates';
import { simulateLevels } from './level';
import type { Depth, LocalDate, PlanNight, TanState } from './types';

/** Planned drops by nights since `nightDate`, including the rest night that ends a plan. */
function indexPlanNights(nights: readonly PlanNight[], nightDate: LocalDate): Map<number, number> {
  const dropsByIndex = new Map(
    nights.map(({ date, drops }) => [countDaysBetween(nightDate, date), drops]),
  );
  if (nights.length > 0) dropsByIndex.set(Math.max(...dropsByIndex.keys()) + 1, 0);
  return dropsByIndex;
}

/** Morning levels from `state.nightDate` to 14 days later, if the user follows every count. */
export function projectLevels(
  state: TanState,
  targetDepth: Depth,
  planNights: readonly PlanNight[] = [],
): number[] {
  const plannedDrops = indexPlanNights(planNights, state.nightDate);
  return simulateLevels(state, PROJECTION_DAYS, (nightIndex, day) => {
    if (nightIndex === 0) {
      return state.loggedDrops ?? plannedDrops.get(0) ?? computeEverydayDrops(day, targetDepth);
    }
    // Later counts stay fractional: rounding error would exceed the effect of a habit.
    const requiredDrops = computeRequiredDrops(day, targetDepth, BASE_FADE_RATE);
    return plannedDrops.get(nightIndex) ?? clamp(requiredDrops, 0, MAX_DROPS);
  });
}

/** The same mornings as `projectLevels`, with no drops beyond those already logged. */
export function projectFade(state: TanState): number[] {
  return simulateLevels(state, PROJECTION_DAYS, (nightIndex) =>
    nightIndex === 0 ? (state.loggedDrops ?? 0) : 0,
  );
}
