import { addDays, countDaysBetween, type LocalDate } from '../../engine';
import { describeKeyStep } from '../../format';
import {
  createSelector,
  selectLogsByDate,
  selectNightDate,
  selectResolvedPlan,
  type PlanSummary,
} from '../../state';

/** A night is described as building when the level is this much higher two mornings later. */
const BUILDING_LEVEL_GAIN = 0.25;

export interface ScheduleNight {
  date: LocalDate;
  /** A past night with no log is `missed` if drops were planned, and otherwise stays `planned`. */
  status: 'planned' | 'logged' | 'missed';
  /** The logged count if there is one, otherwise the planned count. */
  drops: number;
  note: string;
  /** `note` is a step that the user must not overlook. */
  isKeyStep: boolean;
}

function describeEffect(plan: PlanSummary, nightIndex: number, drops: number): string {
  const [level = 0, nextLevel = 0, developedLevel = 0] = plan.levels.slice(nightIndex);
  if (drops === 0) return nextLevel >= level ? 'Let it develop' : 'Night off';
  return developedLevel - level >= BUILDING_LEVEL_GAIN ? 'Building' : 'Topping up';
}

/** Every night of the plan with what was logged on it, ending with the rest night. */
export const selectSchedule = createSelector(
  [selectResolvedPlan, selectLogsByDate, selectNightDate],
  (plan, logsByDate, nightDate): readonly ScheduleNight[] => {
    if (!plan) return [];
    const restNight = { date: addDays(plan.eventDate, -1), drops: 0 };
    return [...plan.nights, restNight].map(({ date, drops }): ScheduleNight => {
      const night = { date, drops, status: 'planned', isKeyStep: false } as const;
      const log = logsByDate.get(date);
      if (log) {
        const note = log.drops === drops ? 'Logged' : `Logged, ${drops} planned`;
        return { ...night, status: 'logged', drops: log.drops, note };
      }
      if (date < nightDate) {
        return drops > 0
          ? { ...night, status: 'missed', note: `${drops} planned` }
          : { ...night, note: 'Night off' };
      }
      const keyStep = describeKeyStep(plan, date, nightDate);
      const note = keyStep ?? describeEffect(plan, countDaysBetween(nightDate, date), drops);
      return { ...night, note, isKeyStep: keyStep !== null };
    });
  },
);

/** The drops of the nights that are still to be logged. */
export const selectRequiredDrops = createSelector([selectSchedule], (nights) =>
  nights.reduce((sum, { status, drops }) => (status === 'planned' ? sum + drops : sum), 0),
);
