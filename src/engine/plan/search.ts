import { MAX_DROPS } from '../constants';
import { advanceDay } from '../level';
import type { DayState, Depth } from '../types';
import { computeResidualLevel, LEVEL_TOLERANCE } from './eventLevel';

const PREFERRED_DROPS_PER_DEPTH = 2;
/** Hitting a narrower range of event levels is a subset-sum problem, which takes exponential time. */
const MIN_LEVEL_RANGE = 0.001;

interface Search {
  weights: readonly number[];
  /** `cumulativeWeights[i]` is the sum of the first `i` weights. */
  cumulativeWeights: readonly number[];
  targetDepth: Depth;
  maxDrops: number;
  /** The event level may not exceed this times the last night's drops. Null for no such limit. */
  risingLevelPerDrop: number | null;
}

/** 0, 1, -1, 2, -2, ... for `attempt` 0, 1, 2, 3, 4, ... */
function getAlternatingOffset(attempt: number): number {
  return attempt % 2 === 1 ? (attempt + 1) / 2 : -attempt / 2;
}

/**
 * Branch and bound over the first `nightCount` nights, latest first, given the event `level` without
 * them. It tries an even share first, so the first schedule that it finds is a smooth one.
 */
function assignNights(
  search: Search,
  nightCount: number,
  level: number,
  maxLevel: number,
): number[] | null {
  const { weights, targetDepth, maxDrops } = search;
  const totalWeight = search.cumulativeWeights[nightCount] ?? 0;
  const minLevel = targetDepth - LEVEL_TOLERANCE;
  if (maxLevel - minLevel < MIN_LEVEL_RANGE) return null;
  if (level > maxLevel || level + maxDrops * totalWeight < minLevel) return null;
  if (totalWeight === 0) return new Array<number>(nightCount).fill(0);

  const weight = weights[nightCount - 1] ?? 0;
  const risingLevelPerDrop = nightCount === weights.length ? search.risingLevelPerDrop : null;
  const evenDrops = Math.round((Math.min(targetDepth, maxLevel) - level) / totalWeight);
  const risingDrops = risingLevelPerDrop ? Math.ceil(targetDepth / risingLevelPerDrop) : 0;
  const preferredDrops = Math.min(maxDrops, Math.max(evenDrops, risingDrops));

  for (let attempt = 0; attempt <= 2 * maxDrops; attempt++) {
    const drops = preferredDrops + getAlternatingOffset(attempt);
    if (drops < 0 || drops > maxDrops) continue;
    const limit = risingLevelPerDrop ? Math.min(maxLevel, drops * risingLevelPerDrop) : maxLevel;
    const schedule = assignNights(search, nightCount - 1, level + drops * weight, limit);
    if (schedule) {
      schedule.push(drops);
      return schedule;
    }
  }
  return null;
}

/**
 * Drops for the nights of `weights`, starting on `day`, that put the event level on target, or null
 * if there are none. It prefers a level that rises into the event, then at most 2 drops per depth.
 */
export function searchSchedule(
  day: DayState,
  weights: readonly number[],
  targetDepth: Depth,
): number[] | null {
  const residualLevel = computeResidualLevel(day, weights.length);
  let totalWeight = 0;
  const cumulativeWeights = [0, ...weights.map((weight) => (totalWeight += weight))];

  function runSearch(maxDrops: number, risingLevelPerDrop: number | null): number[] | null {
    const search = { weights, cumulativeWeights, targetDepth, maxDrops, risingLevelPerDrop };
    return assignNights(search, weights.length, residualLevel, targetDepth + LEVEL_TOLERANCE);
  }

  // The level rises over the rest night if the pending level is at least fadeRate * eventLevel.
  const risingLevelPerDrop = advanceDay(day, 1).pendingLevel / day.forecastFadeRate;
  const preferredMaxDrops = PREFERRED_DROPS_PER_DEPTH * targetDepth;
  return (
    runSearch(preferredMaxDrops, risingLevelPerDrop) ??
    runSearch(MAX_DROPS, risingLevelPerDrop) ??
    runSearch(preferredMaxDrops, null) ??
    runSearch(MAX_DROPS, null)
  );
}
