import { BASE_FADE_RATE, HABIT_FADE_RATES } from './constants';
import { addDays, countDaysBetween } from './dates';
import { advanceDay, getFadeRate } from './level';
import type { DayState, LocalDate, TanHistory } from './types';

/**
 * A day keeps at most 90% of the level and 0.9^400 < 1e-18, so older records change a result by
 * less than its rounding error.
 */
const HORIZON_DAYS = 400;

export interface ReplayedMorning {
  level: number;
  pendingLevel: number;
  /** `level` before this morning's check, if any, replaced it. */
  predictedLevel: number;
  /** The part of `predictedLevel` that remains from the previous check or from `initialLevel`. */
  baselineLevel: number;
}

/** Records indexed by days since the origin date. */
interface Timeline {
  drops: number[];
  habitRates: number[];
  checkLevels: Map<number, number>;
}

/** The latest date from which a replay gives the right predicted level on `firstDate`. */
function findOriginDate(history: TanHistory, firstDate: LocalDate): LocalDate {
  let anchorDate = addDays(firstDate, -HORIZON_DAYS);
  for (const { date } of history.levelChecks) {
    if (date > anchorDate && date < firstDate) anchorDate = date;
  }
  // A check replaces the level, but the previous night's drops are still pending.
  return addDays(anchorDate, -1);
}

/** Removes the records that affect no morning from `firstDate` on. */
export function trimHistory(history: TanHistory, firstDate: LocalDate): TanHistory {
  const originDate = findOriginDate(history, firstDate);
  return {
    ...history,
    nightLogs: history.nightLogs.filter((log) => log.nightDate >= originDate),
    habitEvents: history.habitEvents.filter((event) => event.date >= originDate),
    levelChecks: history.levelChecks.filter((check) => check.date >= originDate),
  };
}

function buildTimeline(history: TanHistory, originDate: LocalDate, lastDate: LocalDate): Timeline {
  const dayCount = countDaysBetween(originDate, lastDate) + 1;
  const drops = new Array<number>(dayCount).fill(0);
  const habitRates = new Array<number>(dayCount).fill(0);
  const checkLevels = new Map<number, number>();

  for (const log of history.nightLogs) {
    if (log.nightDate < originDate || log.nightDate > lastDate) continue;
    drops[countDaysBetween(originDate, log.nightDate)] = log.drops;
  }
  for (const event of history.habitEvents) {
    if (event.date < originDate || event.date > lastDate) continue;
    const index = countDaysBetween(originDate, event.date);
    habitRates[index] = (habitRates[index] ?? 0) + HABIT_FADE_RATES[event.type];
  }
  for (const check of history.levelChecks) {
    if (check.date < originDate || check.date > lastDate) continue;
    checkLevels.set(countDaysBetween(originDate, check.date), check.level);
  }
  return { drops, habitRates, checkLevels };
}

/** Runs the recurrence over the records. Returns the mornings from `firstDate` to `lastDate`. */
export function replayHistory(
  history: TanHistory,
  firstDate: LocalDate,
  lastDate: LocalDate,
  responseFactor: number,
): ReplayedMorning[] {
  if (lastDate < firstDate) return [];
  const originDate = findOriginDate(history, firstDate);
  const timeline = buildTimeline(history, originDate, lastDate);
  const startIndex = countDaysBetween(originDate, history.startDate);
  const firstIndex = countDaysBetween(originDate, firstDate);

  const mornings: ReplayedMorning[] = [];
  let baselineLevel = 0;
  let day: DayState = {
    level: 0,
    pendingLevel: 0,
    fadeRate: BASE_FADE_RATE,
    forecastFadeRate: BASE_FADE_RATE,
    responseFactor,
  };
  timeline.drops.forEach((drops, index) => {
    // initialLevel already includes the nights before startDate, so the two are not added.
    if (index === startIndex && history.initialLevel >= day.level) {
      day.level = baselineLevel = history.initialLevel;
    }
    const predictedLevel = day.level;
    const checkLevel = timeline.checkLevels.get(index);
    const level = checkLevel ?? predictedLevel;
    if (index >= firstIndex) {
      mornings.push({ level, pendingLevel: day.pendingLevel, baselineLevel, predictedLevel });
    }

    day.level = level;
    day.fadeRate = getFadeRate(timeline.habitRates[index] ?? 0);
    baselineLevel = (checkLevel ?? baselineLevel) * (1 - day.fadeRate);
    day = advanceDay(day, drops);
  });
  return mornings;
}
