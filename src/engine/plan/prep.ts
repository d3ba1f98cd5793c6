import { addDays } from '../dates';
import type { LocalDate, StoredPlan } from '../types';

// The last application is 2 days before the event, so these are 48 and 24 hours before it.
const EXFOLIATE_DAYS_BEFORE_EVENT = 4;
const SHAVE_DAYS_BEFORE_EVENT = 3;

export interface PrepDates {
  exfoliateDate: LocalDate;
  shaveDate: LocalDate;
}

/** The days on which to exfoliate and shave, neither of them before the plan's first night. */
export function getPrepDates(plan: Pick<StoredPlan, 'eventDate' | 'nights'>): PrepDates {
  const firstDate = plan.nights[0]?.date ?? '';
  function getDateBeforeEvent(dayCount: number): LocalDate {
    const date = addDays(plan.eventDate, -dayCount);
    return date < firstDate ? firstDate : date;
  }
  return {
    exfoliateDate: getDateBeforeEvent(EXFOLIATE_DAYS_BEFORE_EVENT),
    shaveDate: getDateBeforeEvent(SHAVE_DAYS_BEFORE_EVENT),
  };
}
