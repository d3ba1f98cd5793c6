import type { IconName } from './ui';
import type { HabitType } from '../engine';

export const HABIT_ICONS: Record<HabitType, IconName> = {
  hotShower: 'thermometer-outline',
  gym: 'barbell-outline',
  swim: 'water-outline',
  exfoliation: 'sparkles-outline',
};
