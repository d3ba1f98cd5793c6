import { countDaysBetween, type LocalDate } from '../../../engine';
import { formatCount, formatDate } from '../../../format';
import type { DeliveryCache } from '../../../state';

/** A date further ahead than this is ambiguous without its year. */
const MAX_DAYS_WITHOUT_YEAR = 300;

export const STATUS_LABELS: Record<DeliveryCache['status'], string> = {
  active: 'Active',
  paused: 'Paused',
  cancelled: 'Cancelled',
};

export function formatDeliveryDate(date: LocalDate, today: LocalDate): string {
  return formatDate(
    date,
    countDaysBetween(today, date) > MAX_DAYS_WITHOUT_YEAR ? 'withYear' : 'full',
  );
}

/** "every 60 days" or "every day". */
export function formatInterval(intervalDays: number): string {
  return `every ${intervalDays === 1 ? 'day' : formatCount(intervalDays, 'day')}`;
}
