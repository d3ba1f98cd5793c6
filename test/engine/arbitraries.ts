import * as fc from 'fast-check';

import { createHistory, createState, getDate } from './histories';
import { DEPTHS, HABIT_TYPES, MAX_DROPS, MAX_PLAN_DAYS, MIN_PLAN_DAYS } from '../../src/engine';
import type { PlanRequest, TanHistory, TanState } from '../../src/engine';

const SEED = 20270610;

export function assertProperty<Values>(property: fc.IProperty<Values>, runCount = 200): void {
  fc.assert(property, { seed: SEED, numRuns: runCount });
}

/** Uniform in steps of 0.001. `fc.double` is uniform over bit patterns, so it favors tiny values. */
function createDecimalArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

export const depthArbitrary = fc.constantFrom(...DEPTHS);
export const dropsArbitrary = fc.nat(MAX_DROPS);
const checkLevelArbitrary = fc.nat(9).map((halfSteps) => halfSteps / 2);

/** Histories with records from a week before the start date to `lastNightIndex`. */
export function createHistoryArbitrary(
  lastNightIndex: number,
  maxCheckCount = 4,
): fc.Arbitrary<TanHistory> {
  const date = fc.integer({ min: -7, max: lastNightIndex }).map(getDate);
  const lengthOptions = { maxLength: Math.ceil(lastNightIndex * 0.8), size: 'max' } as const;
  return fc
    .record({
      initialLevel: fc.nat(3),
      nightLogs: fc.uniqueArray(
        fc.record({ nightDate: date, drops: fc.oneof(fc.nat(3), dropsArbitrary) }),
        {
          ...lengthOptions,
          selector: (log) => log.nightDate,
        },
      ),
      habitEvents: fc.array(
        fc.record({ date, type: fc.constantFrom(...HABIT_TYPES) }),
        lengthOptions,
      ),
      levelChecks: fc.uniqueArray(
        fc.record({ date, level: checkLevelArbitrary, isExternal: fc.boolean() }),
        { maxLength: maxCheckCount, selector: (check) => check.date },
      ),
    })
    .map(createHistory);
}

const emptyState = createState();

/** States on the start date, from typical to extreme. */
export const stateArbitrary: fc.Arbitrary<TanState> = fc
  .record({
    level: createDecimalArbitrary(0, 6),
    pendingLevel: fc.oneof(fc.constant(0), createDecimalArbitrary(0, 1.5)),
    fadeRate: fc.oneof(fc.constant(0.1), createDecimalArbitrary(0.1, 1)),
    forecastFadeRate: fc.oneof(createDecimalArbitrary(0.1, 0.2), createDecimalArbitrary(0.1, 0.9)),
    responseFactor: fc.oneof(fc.constant(1), createDecimalArbitrary(0.4, 2)),
    loggedDrops: fc.option(dropsArbitrary, { freq: 2 }),
  })
  .map((fields) => ({ ...emptyState, ...fields }));

/** Requests made on night `nightIndex`. Short plans, the hardest, are over-represented. */
export function createRequestArbitrary(
  nightIndex = 0,
  maxDays = MAX_PLAN_DAYS,
): fc.Arbitrary<PlanRequest> {
  const dayCount = fc.oneof(
    fc.integer({ min: MIN_PLAN_DAYS, max: 6 }),
    fc.integer({ min: MIN_PLAN_DAYS, max: maxDays }),
  );
  return fc.record({
    eventDate: dayCount.map((days) => getDate(nightIndex + days)),
    targetDepth: depthArbitrary,
    everydayDepth: depthArbitrary,
  });
}
