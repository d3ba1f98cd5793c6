import { getPrepDates, type LocalDate, type StoredPlan } from '../engine';

/** The step of `plan` on `date` that the user must not overlook, if there is one. */
export function describeKeyStep(
  plan: StoredPlan,
  date: LocalDate,
  today: LocalDate,
): string | null {
  const { exfoliateDate, shaveDate } = getPrepDates(plan);
  const suffix = date === today ? ' today' : '';
  if (date === exfoliateDate && date === shaveDate) return 'Exfoliate and shave';
  if (date === exfoliateDate) return `Exfoliate${suffix}`;
  if (date === shaveDate) return `Shave${suffix}`;
  return date === plan.nights.findLast(({ drops }) => drops > 0)?.date ? 'Last drops' : null;
}
