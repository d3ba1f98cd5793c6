import { getPrepDates, type LocalDate, type StoredPlan } from '../engine';

/** The step of `plan` on `date` that the user must not overlook, if there is one. */
export function describeKeyStep(plan: StoredPlan, date: LocalDate): string | null {
  const { exfoliateDate, shaveDate } = getPrepDates(plan);
  if (date === exfoliateDate) return date === shaveDate ? 'Exfoliate and shave' : 'Exfoliate today';
  if (date === shaveDate) return 'Shave today';
  return date === plan.nights.findLast(({ drops }) => drops > 0)?.date ? 'Last drops' : null;
}
