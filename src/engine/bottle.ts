import { clamp } from './clamp';
import { addDays, countDaysBetween } from './dates';
import type { LocalDate, LoggedNight } from './types';

const USAGE_WINDOW_NIGHTS = 14;
const MIN_USAGE_LOGS = 3;
/** A delivery is too late when it leaves more days than this without drops. */
const MAX_DAYS_WITHOUT_DROPS = 3;
/** A delivery is too early when more days of use than this remain on its date. */
const MAX_DAYS_LEFT_AT_DELIVERY = 21;

export interface ActiveBottle {
  capacityDrops: number;
  adjustmentDrops: number;
  /** Epoch milliseconds. */
  startedAt: number;
  /** The night date at `startedAt`, stored so that a time-zone change cannot move it. */
  startNightDate: LocalDate;
}

export interface TimestampedNight extends LoggedNight {
  /** Epoch milliseconds. */
  createdAt: number;
}

export type DeliveryMatchStatus = 'ok' | 'tooEarly' | 'tooLate';

export interface DeliveryMatch {
  status: DeliveryMatchStatus;
  daysToDelivery: number;
  /** Whole days of use that remain on the delivery date. */
  daysLeftAtDelivery: number;
  /** Days from running out to the delivery. Up to 3 when `status` is `ok`. */
  daysWithoutDrops: number;
}

interface Usage {
  totalDrops: number;
  nightCount: number;
}

function isDrawnFromBottle(log: TimestampedNight, bottle: ActiveBottle): boolean {
  if (log.nightDate === bottle.startNightDate) return log.createdAt >= bottle.startedAt;
  return log.nightDate > bottle.startNightDate;
}

/**
 * Capacity plus adjustment minus the drops drawn; negative when overdrawn. To make the bottle hold
 * `n` drops, add `n - balance` to `adjustmentDrops`.
 */
export function computeBottleBalance(
  bottle: ActiveBottle,
  nightLogs: readonly TimestampedNight[],
): number {
  return nightLogs.reduce(
    (balance, log) => (isDrawnFromBottle(log, bottle) ? balance - log.drops : balance),
    bottle.capacityDrops + bottle.adjustmentDrops,
  );
}

/** The balance, limited to what the bottle can hold. */
export function computeRemainingDrops(
  bottle: ActiveBottle,
  nightLogs: readonly TimestampedNight[],
): number {
  return clamp(computeBottleBalance(bottle, nightLogs), 0, bottle.capacityDrops);
}

function measureUsage(nightLogs: readonly LoggedNight[], nightDate: LocalDate): Usage | null {
  const earliestDate = addDays(nightDate, -USAGE_WINDOW_NIGHTS);
  const recentLogs = nightLogs.filter((log) => log.nightDate >= earliestDate);
  const isTonightLogged = recentLogs.some((log) => log.nightDate === nightDate);
  const lastDate = isTonightLogged ? nightDate : addDays(nightDate, -1);
  const firstDate = addDays(lastDate, 1 - USAGE_WINDOW_NIGHTS);

  let firstLogDate = recentLogs.length < nightLogs.length ? earliestDate : lastDate;
  let logCount = 0;
  let totalDrops = 0;
  for (const log of recentLogs) {
    if (log.nightDate < firstLogDate) firstLogDate = log.nightDate;
    if (log.nightDate < firstDate || log.nightDate > lastDate) continue;
    logCount++;
    totalDrops += log.drops;
  }
  if (logCount < MIN_USAGE_LOGS) return null;
  const nightCount = Math.min(USAGE_WINDOW_NIGHTS, countDaysBetween(firstLogDate, lastDate) + 1);
  return { totalDrops, nightCount };
}

/** Mean drops per night, which may be 0. Null when the usage window has fewer than 3 logs. */
export function computeUsageRate(
  nightLogs: readonly LoggedNight[],
  nightDate: LocalDate,
): number | null {
  const usage = measureUsage(nightLogs, nightDate);
  return usage && usage.totalDrops / usage.nightCount;
}

function computeDaysOfSupply(
  remainingDrops: number,
  nightLogs: readonly LoggedNight[],
  nightDate: LocalDate,
): number | null {
  const usage = measureUsage(nightLogs, nightDate);
  if (!usage || usage.totalDrops === 0) return null;
  // One division of two integers is exact for a whole quotient; dividing by the rate is not.
  return (Math.max(0, remainingDrops) * usage.nightCount) / usage.totalDrops;
}

/** Null when the usage rate is unknown or 0. */
export function estimateDaysToEmpty(
  remainingDrops: number,
  nightLogs: readonly LoggedNight[],
  nightDate: LocalDate,
): number | null {
  const daysOfSupply = computeDaysOfSupply(remainingDrops, nightLogs, nightDate);
  return daysOfSupply === null ? null : Math.floor(daysOfSupply);
}

function getMatchStatus(surplusDays: number): DeliveryMatchStatus {
  if (surplusDays < -MAX_DAYS_WITHOUT_DROPS) return 'tooLate';
  return surplusDays > MAX_DAYS_LEFT_AT_DELIVERY ? 'tooEarly' : 'ok';
}

/** Null when days to empty has no estimate or `deliveryDate` is before `nightDate`. */
export function computeDeliveryMatch(
  remainingDrops: number,
  nightLogs: readonly LoggedNight[],
  nightDate: LocalDate,
  deliveryDate: LocalDate,
): DeliveryMatch | null {
  const daysOfSupply = computeDaysOfSupply(remainingDrops, nightLogs, nightDate);
  if (daysOfSupply === null || deliveryDate < nightDate) return null;
  const daysToDelivery = countDaysBetween(nightDate, deliveryDate);
  const surplusDays = daysOfSupply - daysToDelivery;
  return {
    status: getMatchStatus(surplusDays),
    daysToDelivery,
    daysLeftAtDelivery: Math.max(0, Math.floor(surplusDays)),
    daysWithoutDrops: Math.max(0, -Math.floor(surplusDays)),
  };
}
