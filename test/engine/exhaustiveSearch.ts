import { computeReferenceOutcome } from './referenceModel';
import type { Depth, TanState } from '../../src/engine';

const MAX_ERROR = 0.25 + 1e-12;
const MAX_SCORE = 7;

/**
 * Ranks a schedule by the plan's priorities: 0 if it is off target, otherwise 4, plus 2 if the level
 * is rising, plus 1 if no open night of the last 7 exceeds 2 drops per depth.
 */
export function scoreSchedule(state: TanState, schedule: number[], targetDepth: Depth): number {
  const { eventLevel, isRising } = computeReferenceOutcome(state, schedule);
  if (eventLevel < targetDepth - MAX_ERROR || eventLevel > targetDepth + MAX_ERROR) return 0;
  const finalWeek = schedule.slice(state.loggedDrops === null ? 0 : 1).slice(-7);
  return 4 + (isRising ? 2 : 0) + (finalWeek.every((drops) => drops <= 2 * targetDepth) ? 1 : 0);
}

/** The best score over every count from 0 to 12 on the last `nightCount` open nights. */
export function findBestScore(
  state: TanState,
  schedule: readonly number[],
  targetDepth: Depth,
  nightCount: number,
): number {
  const candidate = [...schedule];
  let bestScore = 0;
  function enumerateFrom(index: number): void {
    if (index === candidate.length) {
      const score = scoreSchedule(state, candidate, targetDepth);
      if (score > bestScore) bestScore = score;
      return;
    }
    for (let drops = 0; drops <= 12 && bestScore < MAX_SCORE; drops++) {
      candidate[index] = drops;
      enumerateFrom(index + 1);
    }
  }
  enumerateFrom(Math.max(state.loggedDrops === null ? 0 : 1, schedule.length - nightCount));
  return bestScore;
}
