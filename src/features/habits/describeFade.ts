import { HABIT_FADE_RATES, type HabitType } from '../../engine';
import { formatPercent } from '../../format';

export function describeFade(type: HabitType): string {
  return `${formatPercent(HABIT_FADE_RATES[type])} extra fade`;
}
