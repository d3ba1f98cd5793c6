import { HABIT_FADE_RATES, HABIT_WINDOW_DAYS } from './constants';
import { addDays } from './dates';
import { getFadeRate } from './level';
import { HABIT_TYPES } from './types';
import type { DatedHabit, HabitType, LocalDate, TanState } from './types';

const WINDOW_WEEKS = HABIT_WINDOW_DAYS / 7;

type HabitCounts = TanState['habitCounts'];

export interface HabitImpact {
  type: HabitType;
  eventCount: number;
  /** Extra fraction of the level lost per week. */
  weeklyFadeRate: number;
}

function countByType(events: readonly DatedHabit[]): HabitCounts {
  const counts = { hotShower: 0, gym: 0, swim: 0, exfoliation: 0 };
  for (const event of events) counts[event.type]++;
  return counts;
}

function sumRates(counts: HabitCounts): number {
  return HABIT_TYPES.reduce((sum, type) => sum + counts[type] * HABIT_FADE_RATES[type], 0);
}

export function getHabitWindowStart(nightDate: LocalDate): LocalDate {
  return addDays(nightDate, 1 - HABIT_WINDOW_DAYS);
}

/** The fields of the state that depend on the habit window ending on `nightDate`. */
export function summarizeHabits(
  habitEvents: readonly DatedHabit[],
  nightDate: LocalDate,
): Pick<TanState, 'fadeRate' | 'forecastFadeRate' | 'habitCounts'> {
  const firstDate = getHabitWindowStart(nightDate);
  const events = habitEvents.filter(({ date }) => date >= firstDate && date <= nightDate);
  const habitCounts = countByType(events);
  const todayCounts = countByType(events.filter(({ date }) => date === nightDate));
  return {
    fadeRate: getFadeRate(sumRates(todayCounts)),
    forecastFadeRate: getFadeRate(sumRates(habitCounts) / HABIT_WINDOW_DAYS),
    habitCounts,
  };
}

/** One entry per habit type, largest `weeklyFadeRate` first. */
export function computeHabitImpacts({ habitCounts }: TanState): HabitImpact[] {
  return HABIT_TYPES.map((type) => ({
    type,
    eventCount: habitCounts[type],
    weeklyFadeRate: (habitCounts[type] * HABIT_FADE_RATES[type]) / WINDOW_WEEKS,
  })).sort((a, b) => b.weeklyFadeRate - a.weeklyFadeRate);
}
