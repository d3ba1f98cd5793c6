import { BASE_FADE_RATE, LEVEL_PER_DROP } from './constants';
import { DEPTHS } from './types';
import type { DayState, Depth } from './types';

export const DEPTH_BAND_RADIUS = 0.5;

export function hasReachedDepth(level: number, depth: Depth): boolean {
  return level >= depth - DEPTH_BAND_RADIUS;
}

/** The highest depth that `level` has reached, or null below depth 1. */
export function getDepthBand(level: number): Depth | null {
  return DEPTHS.filter((depth) => hasReachedDepth(level, depth)).pop() ?? null;
}

export function getFadeRate(habitRate: number): number {
  return Math.min(1, BASE_FADE_RATE + habitRate);
}

/** The morning after a night of `drops`: half of their level has developed and half is pending. */
export function advanceDay(day: DayState, drops: number): DayState {
  const halfLevel = (LEVEL_PER_DROP / 2) * day.responseFactor * drops;
  return {
    level: day.level * (1 - day.fadeRate) + halfLevel + day.pendingLevel,
    pendingLevel: halfLevel,
    fadeRate: day.forecastFadeRate,
    forecastFadeRate: day.forecastFadeRate,
    responseFactor: day.responseFactor,
  };
}

/** The level of `firstDay` and of the morning after each of `nightCount` nights. */
export function simulateLevels(
  firstDay: DayState,
  nightCount: number,
  getDrops: (nightIndex: number, day: DayState) => number,
): number[] {
  const levels = [firstDay.level];
  let day = firstDay;
  for (let nightIndex = 0; nightIndex < nightCount; nightIndex++) {
    day = advanceDay(day, getDrops(nightIndex, day));
    levels.push(day.level);
  }
  return levels;
}
