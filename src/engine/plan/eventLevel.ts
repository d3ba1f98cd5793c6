import { PLAN_TOLERANCE } from '../constants';
import { advanceDay, simulateLevels } from '../level';
import type { DayState, Depth } from '../types';

// The event level is linear in the drops: the residual level plus a weighted sum over the nights.

/** `PLAN_TOLERANCE` with a margin, so that rounding error cannot reject a level on the boundary. */
export const LEVEL_TOLERANCE = PLAN_TOLERANCE + 1e-12;

export function isOnTarget(eventLevel: number, targetDepth: Depth): boolean {
  return Math.abs(eventLevel - targetDepth) <= LEVEL_TOLERANCE;
}

/** Event level per drop, for each of `nightCount` nights that end two days before the event. */
export function computeNightWeights(day: DayState, nightCount: number): number[] {
  const emptyDay = { ...day, level: 0, pendingLevel: 0 };
  const impulseResponse = simulateLevels(emptyDay, nightCount + 1, (index) => (index ? 0 : 1));
  return impulseResponse.slice(2).reverse();
}

/** The event level if none of the `nightCount` nights from `day` has drops. */
export function computeResidualLevel(day: DayState, nightCount: number): number {
  return advanceDay(day, 0).level * (1 - day.forecastFadeRate) ** nightCount;
}

/** The event level that `schedule` adds to the residual level. */
export function computeAddedLevel(schedule: readonly number[], weights: readonly number[]): number {
  return weights.reduce((sum, weight, index) => sum + weight * (schedule[index] ?? 0), 0);
}
