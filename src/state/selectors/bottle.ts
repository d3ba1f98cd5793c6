import { createSelector } from './createSelector';
import { findLatest } from './findLatest';
import { selectNightLogs } from './history';
import { selectNightDate, selectProfile } from './profile';
import {
  addDays,
  computeRemainingDrops,
  computeUsageRate,
  estimateDaysToEmpty,
  type LocalDate,
  LOW_BOTTLE_DAYS,
} from '../../engine';
import { createInitialBottle } from '../records/createInitialBottle';
import { type Bottle, isLive, type Profile } from '../records/schemas';

export interface BottleSummary {
  bottle: Bottle;
  remainingDrops: number;
  /** From 0 to 1. */
  remainingFraction: number;
  /** Drops per night. `null` when there is not enough data. */
  usageRate: number | null;
  /** `null` when `usageRate` is `null` or 0. */
  daysToEmpty: number | null;
  runOutDate: LocalDate | null;
  status: 'ok' | 'low' | 'empty';
}

/** Whether `bottle` is from an onboarding whose profile lost a merge, and was never adjusted. */
function isDiscarded(bottle: Bottle, profile: Profile): boolean {
  return bottle.isInitial && bottle.id !== profile.id && bottle.updatedAt === bottle.startedAt;
}

/** The bottle started last. */
export const selectActiveBottle = createSelector(
  [(state) => state.records.bottles, selectProfile],
  (bottles, profile): Bottle => {
    const candidates = bottles.filter((bottle) => isLive(bottle) && !isDiscarded(bottle, profile));
    // The cloud can deliver a profile before any of its bottles.
    return findLatest(candidates, (bottle) => bottle.startedAt) ?? createInitialBottle(profile);
  },
);

function getStatus(remainingDrops: number, daysToEmpty: number | null): BottleSummary['status'] {
  if (remainingDrops === 0) return 'empty';
  return daysToEmpty !== null && daysToEmpty <= LOW_BOTTLE_DAYS ? 'low' : 'ok';
}

export const selectBottle = createSelector(
  [selectActiveBottle, selectNightLogs, selectNightDate],
  (bottle, nightLogs, nightDate): BottleSummary => {
    const remainingDrops = computeRemainingDrops(bottle, nightLogs);
    const daysToEmpty = estimateDaysToEmpty(remainingDrops, nightLogs, nightDate);
    return {
      bottle,
      remainingDrops,
      remainingFraction: remainingDrops / bottle.capacityDrops,
      usageRate: computeUsageRate(nightLogs, nightDate),
      daysToEmpty,
      runOutDate: daysToEmpty === null ? null : addDays(nightDate, daysToEmpty),
      status: getStatus(remainingDrops, daysToEmpty),
    };
  },
);
