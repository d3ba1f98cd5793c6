import type { HabitType } from './types';

export const MAX_DROPS = 12;
export const BACKFILL_NIGHT_COUNT = 7;
export const MIN_PLAN_DAYS = 3;
export const MAX_PLAN_DAYS = 60;
export const DEFAULT_CAPACITY_DROPS = 600;
export const MAX_CAPACITY_DROPS = 5000;
export const MAX_GAUGE_LEVEL = 4.5;
/** A bottle is low at this many days to empty, or fewer. */
export const LOW_BOTTLE_DAYS = 14;

/** Local hour at which the night date advances. */
export const ROLLOVER_HOUR = 6;
export const PROJECTION_DAYS = 14;
export const HABIT_WINDOW_DAYS = 14;
export const WIDGET_NIGHT_COUNT = 10;

export const LEVEL_PER_DROP = 0.25;
export const BASE_FADE_RATE = 0.1;
export const HABIT_FADE_RATES: Readonly<Record<HabitType, number>> = {
  hotShower: 0.02,
  gym: 0.03,
  swim: 0.05,
  exfoliation: 0.1,
};
/** Largest accepted distance between a plan's event level and its target. */
export const PLAN_TOLERANCE = 0.25;
export const MIN_RESPONSE_FACTOR = 0.4;
export const MAX_RESPONSE_FACTOR = 2;
