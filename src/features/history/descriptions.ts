import type { HistoryDay } from './historyDays';
import { formatCount, formatDate } from '../../format';

export function describeNight(drops: number | null): string {
  if (drops === null) return 'Not logged';
  return drops === 0 ? 'Rest night' : formatCount(drops, 'drop');
}

/** What a screen reader says for a day of the calendar. */
export function describeDay({ date, drops, habits, check }: HistoryDay): string {
  const parts = [formatDate(date), describeNight(drops)];
  if (habits.length > 0) parts.push(formatCount(habits.length, 'habit'));
  if (check) parts.push('mirror check');
  return parts.join(', ');
}
