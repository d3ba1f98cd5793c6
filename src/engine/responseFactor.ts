import { clamp } from './clamp';
import { MAX_RESPONSE_FACTOR, MIN_RESPONSE_FACTOR } from './constants';
import { countDaysBetween } from './dates';
import { replayHistory } from './replay';
import type { LocalDate, TanHistory, TanState } from './types';

/** Ridge penalty on `(responseFactor - 1)^2`, in squared level units. */
const PRIOR_WEIGHT = 0.5;
/** About six months of weekly checks, so the factor follows a change of season or product. */
const MAX_FITTED_CHECKS = 26;
/** A check says nothing about the drops when they account for less level than this. */
const MIN_APPLIED_LEVEL = 0.01;

/** Oldest first. A reset later than `nightDate` is ignored, so it does not change the past. */
export function listEligibleCheckDates(history: TanHistory, nightDate: LocalDate): LocalDate[] {
  const { responseResetDate } = history;
  const resetDate = responseResetDate && responseResetDate <= nightDate ? responseResetDate : '';
  return history.levelChecks
    .filter(({ date, isExternal }) => !isExternal && date > resetDate && date <= nightDate)
    .map(({ date }) => date)
    .sort()
    .slice(-MAX_FITTED_CHECKS);
}

/**
 * Between two checks, `level = baselineLevel + responseFactor * appliedLevel`, where `appliedLevel`
 * is what the drops add at a factor of 1. This is the ridge regression of that line toward 1.
 */
export function fitResponseFactor(
  history: TanHistory,
  nightDate: LocalDate,
): Pick<TanState, 'responseFactor' | 'fittedCheckCount'> {
  const checkDates = listEligibleCheckDates(history, nightDate);
  const firstDate = checkDates[0];
  const lastDate = checkDates[checkDates.length - 1];
  if (!firstDate || !lastDate) return { responseFactor: 1, fittedCheckCount: 0 };

  const mornings = replayHistory(history, firstDate, lastDate, 1);
  let numerator = PRIOR_WEIGHT;
  let denominator = PRIOR_WEIGHT;
  let fittedCheckCount = 0;
  for (const date of checkDates) {
    const morning = mornings[countDaysBetween(firstDate, date)];
    if (!morning) continue;
    const appliedLevel = morning.predictedLevel - morning.baselineLevel;
    if (appliedLevel < MIN_APPLIED_LEVEL) continue;
    numerator += appliedLevel * (morning.level - morning.baselineLevel);
    denominator += appliedLevel * appliedLevel;
    fittedCheckCount++;
  }
  return {
    responseFactor: clamp(numerator / denominator, MIN_RESPONSE_FACTOR, MAX_RESPONSE_FACTOR),
    fittedCheckCount,
  };
}
