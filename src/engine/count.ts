import { clamp } from './clamp';
import { BASE_FADE_RATE, LEVEL_PER_DROP, MAX_DROPS } from './constants';
import { hasReachedDepth } from './level';
import type { DayState, Depth } from './types';

/** A level at least this far above the target forces a rest night. */
const REST_MARGIN = 0.05;

export type DropReason = 'building' | 'toppingUp' | 'capped' | 'rest';

export interface DropRecommendation {
  drops: number;
  reason: DropReason;
}

/** Drops that reach `targetDepth` two mornings after `day`, neither rounded nor clamped. */
export function computeRequiredDrops(day: DayState, targetDepth: Depth, fadeRate: number): number {
  const projectedLevel = day.level * (1 - fadeRate) * (1 - BASE_FADE_RATE) + day.pendingLevel;
  return (targetDepth - projectedLevel) / (LEVEL_PER_DROP * day.responseFactor);
}

export function computeEverydayDrops(day: DayState, targetDepth: Depth): number {
  if (day.level >= targetDepth + REST_MARGIN) return 0;
  return clamp(Math.round(computeRequiredDrops(day, targetDepth, day.fadeRate)), 0, MAX_DROPS);
}

/** The everyday count, without a plan. It does not depend on tonight's own log. */
export function recommendDrops(state: DayState, targetDepth: Depth): DropRecommendation {
  const drops = computeEverydayDrops(state, targetDepth);
  if (drops === 0) return { drops, reason: 'rest' };
  if (Math.round(computeRequiredDrops(state, targetDepth, state.fadeRate)) > MAX_DROPS) {
    return { drops, reason: 'capped' };
  }
  const isAtDepth = hasReachedDepth(state.level + state.pendingLevel, targetDepth);
  return { drops, reason: isAtDepth ? 'toppingUp' : 'building' };
}
