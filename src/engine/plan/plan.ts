import { addDays, countDaysBetween, listDates } from '../dates';
import { advanceDay, simulateLevels } from '../level';
import type { DayState, Depth, LocalDate, PlanNight, StoredPlan, TanState } from '../types';
import {
  computeAddedLevel,
  computeNightWeights,
  computeResidualLevel,
  isOnTarget,
} from './eventLevel';
import { createFirstNightScheduler, scheduleDrops } from './schedule';

export interface PlanRequest {
  eventDate: LocalDate;
  targetDepth: Depth;
  /** The profile's target depth. */
  everydayDepth: Depth;
}

export type UnreachableReason = 'tooPale' | 'tooDark';

export interface BuiltPlan {
  /** In date order, ending two days before the event. */
  nights: PlanNight[];
  eventLevel: number;
  isReachable: boolean;
  unreachableReason: UnreachableReason | null;
  /** Morning levels from `state.nightDate` to the day after the event. */
  levels: number[];
}

export interface ResolvedPlan extends BuiltPlan {
  /** Whether `nights` differs from the stored nights and should replace them. */
  isRebuilt: boolean;
}

/** Nights from tonight to two days before `eventDate`. */
function countRemainingNights(state: TanState, eventDate: LocalDate): number {
  return Math.max(0, countDaysBetween(state.nightDate, eventDate) - 1);
}

function getStoredSchedule(state: TanState, plan: StoredPlan): number[] {
  const dropsByDate = new Map(plan.nights.map(({ date, drops }) => [date, drops]));
  const dates = listDates(state.nightDate, countRemainingNights(state, plan.eventDate));
  return dates.map((date) => dropsByDate.get(date) ?? 0);
}

/** The outcome of following `plan` from `state`. Tonight's log overrides tonight's entry. */
function evaluatePlan(state: TanState, plan: StoredPlan): BuiltPlan {
  const schedule = getStoredSchedule(state, plan);
  if (state.loggedDrops !== null) schedule[0] = state.loggedDrops;
  const daysToEvent = countDaysBetween(state.nightDate, plan.eventDate);
  const levels = simulateLevels(state, daysToEvent + 1, (index) => schedule[index] ?? 0);
  const eventLevel = levels[daysToEvent] ?? state.level;
  const isReachable = isOnTarget(eventLevel, plan.targetDepth);
  const direction = eventLevel < plan.targetDepth ? 'tooPale' : 'tooDark';
  return {
    nights: [...plan.nights],
    eventLevel,
    isReachable,
    unreachableReason: isReachable ? null : direction,
    levels,
  };
}

/** A new plan from tonight. If tonight is logged, its entry is the logged count. */
export function buildPlan(state: TanState, request: PlanRequest): BuiltPlan {
  const { eventDate, targetDepth, everydayDepth } = request;
  const weights = computeNightWeights(state, countRemainingNights(state, eventDate));
  const loggedSchedule = state.loggedDrops === null || !weights.length ? [] : [state.loggedDrops];
  const firstOpenDay = loggedSchedule.reduce<DayState>(advanceDay, state);
  const openWeights = weights.slice(loggedSchedule.length);
  const nights = loggedSchedule
    .concat(scheduleDrops(firstOpenDay, openWeights, targetDepth, everydayDepth))
    .map((drops, index) => ({ date: addDays(state.nightDate, index), drops }));
  return evaluatePlan(state, { eventDate, targetDepth, nights });
}

/**
 * Keeps the stored nights while they end on target, and otherwise rebuilds the open ones. Past
 * nights and a logged tonight keep their planned counts, so a log that is undone leaves no count
 * of its own in the plan. After the event date, `eventLevel` is the current level.
 */
export function resolvePlan(state: TanState, plan: StoredPlan, everydayDepth: Depth): ResolvedPlan {
  const storedOutcome = { ...evaluatePlan(state, plan), isRebuilt: false };
  if (storedOutcome.isReachable) return storedOutcome;

  const firstOpenDate = addDays(state.nightDate, state.loggedDrops === null ? 0 : 1);
  const rebuiltNights = buildPlan(state, { ...plan, everydayDepth }).nights;
  const nights = [
    ...plan.nights.filter(({ date }) => date < firstOpenDate),
    ...rebuiltNights.filter(({ date }) => date >= firstOpenDate),
  ];
  const isRebuilt = nights.some(
    ({ date, drops }, index) =>
      date !== plan.nights[index]?.date || drops !== plan.nights[index].drops,
  );
  return { ...evaluatePlan(state, { ...plan, nights }), isRebuilt };
}

/**
 * Returns a function that gives the entry of `resolvePlan` for an unlogged tonight. Its `day` may
 * differ from `state` in `level` and `pendingLevel` only: the rest is computed once.
 */
export function createPlanCounter(
  state: TanState,
  plan: StoredPlan,
  everydayDepth: Depth,
): (day: DayState) => number {
  const storedSchedule = getStoredSchedule(state, plan);
  const weights = computeNightWeights(state, storedSchedule.length);
  const addedLevel = computeAddedLevel(storedSchedule, weights);
  const rebuildTonight = createFirstNightScheduler(weights, plan.targetDepth, everydayDepth);
  return (day) => {
    const eventLevel = computeResidualLevel(day, weights.length) + addedLevel;
    return isOnTarget(eventLevel, plan.targetDepth)
      ? (storedSchedule[0] ?? 0)
      : rebuildTonight(day);
  };
}
