import { MAX_DROPS } from '../constants';
import { computeEverydayDrops } from '../count';
import { advanceDay } from '../level';
import type { DayState, Depth } from '../types';
import { computeResidualLevel, LEVEL_TOLERANCE } from './eventLevel';
import { searchSchedule } from './search';

const FINAL_WEEK_NIGHTS = 7;
/** A night of `MAX_DROPS` that adds less than this to the event level only wastes drops. */
const NEGLIGIBLE_LEVEL = 0.001;

function getLowerDepth(first: Depth, second: Depth): Depth {
  return first < second ? first : second;
}

/** Whether `MAX_DROPS` on every night of `weights` raises `residualLevel` to the target. */
function canBuildToTarget(
  residualLevel: number,
  weights: readonly number[],
  targetDepth: Depth,
): boolean {
  const maxLevel = weights.reduce((level, weight) => level + weight * MAX_DROPS, residualLevel);
  return maxLevel >= targetDepth - LEVEL_TOLERANCE;
}

function scheduleEverydayNights(
  firstDay: DayState,
  nightCount: number,
  depth: Depth,
): { schedule: number[]; nextDay: DayState } {
  const schedule: number[] = [];
  let nextDay = firstDay;
  while (schedule.length < nightCount) {
    const drops = computeEverydayDrops(nextDay, depth);
    schedule.push(drops);
    nextDay = advanceDay(nextDay, drops);
  }
  return { schedule, nextDay };
}

/**
 * Drops for each night of `weights`, starting on `day`: everyday counts, then a final week that
 * ends on target. When no schedule ends on target, it returns the nearest.
 */
export function scheduleDrops(
  day: DayState,
  weights: readonly number[],
  targetDepth: Depth,
  everydayDepth: Depth,
): number[] {
  const lowerDepth = getLowerDepth(targetDepth, everydayDepth);
  const residualLevel = computeResidualLevel(day, weights.length);
  if (residualLevel > targetDepth + LEVEL_TOLERANCE) return weights.map(() => 0);

  if (canBuildToTarget(residualLevel, weights, targetDepth)) {
    // The search takes over earlier nights only if the final week cannot reach the target.
    for (let index = Math.max(0, weights.length - FINAL_WEEK_NIGHTS); index >= 0; index--) {
      const { schedule, nextDay } = scheduleEverydayNights(day, index, lowerDepth);
      const finalSchedule = searchSchedule(nextDay, weights.slice(index), targetDepth);
      if (finalSchedule) return schedule.concat(finalSchedule);
    }
  }

  const { schedule } = scheduleEverydayNights(day, weights.length, lowerDepth);
  return schedule.map((drops, index) =>
    (weights[index] ?? 0) * MAX_DROPS < NEGLIGIBLE_LEVEL ? drops : MAX_DROPS,
  );
}

/** Returns a function that gives the first entry of `scheduleDrops`, without a search if possible. */
export function createFirstNightScheduler(
  weights: readonly number[],
  targetDepth: Depth,
  everydayDepth: Depth,
): (day: DayState) => number {
  // A final week that reaches the target from level 0 never takes over an earlier night.
  const isEverydayNight =
    weights.length > FINAL_WEEK_NIGHTS &&
    canBuildToTarget(0, weights.slice(-FINAL_WEEK_NIGHTS), targetDepth);
  return isEverydayNight
    ? (day) => computeEverydayDrops(day, getLowerDepth(targetDepth, everydayDepth))
    : (day) => scheduleDrops(day, weights, targetDepth, everydayDepth)[0] ?? 0;
}
