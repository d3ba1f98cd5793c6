import { MAX_DROPS } from '../constants';
import { computeEverydayDrops } from '../count';
import { advanceDay } from '../level';
import type { DayState, Depth } from '../types';
import { computeResidualLevel, LEVEL_TOLERANCE } from './eventLevel';
import { searchSchedule } from './search';

const FINAL_WEEK_NIGHTS = 7;
/** A night of `MAX_DROPS` that adds less than this to the event level only wastes drops. */
const NEGLIGIBLE_LEVEL = 0.001;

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
  const lowerDepth = everydayDepth < targetDepth ? everydayDepth : targetDepth;
  const minLevel = computeResidualLevel(day, weights.length);
  if (minLevel > targetDepth + LEVEL_TOLERANCE) return weights.map(() => 0);

  const maxLevel = weights.reduce((level, weight) => level + weight * MAX_DROPS, minLevel);
  if (maxLevel >= targetDepth - LEVEL_TOLERANCE) {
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
