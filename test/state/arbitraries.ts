import * as fc from 'fast-check';

import { addDays, DEPTHS, HABIT_TYPES, type LocalDate, MAX_DROPS } from '../../src/engine';
import { PREP_ITEMS, selectHabitEvents, selectNightDate, UserError } from '../../src/state';
import type { TestStore } from '../createTestStore';

export const SEED = 20270610;

/** One step of a generated scenario. */
export interface Step<Subject = TestStore> {
  run(subject: Subject): unknown;
  toString(): string;
}

export function createStepArbitrary<Subject = TestStore, Values extends unknown[] = []>(
  name: string,
  arbitraries: { [Index in keyof Values]: fc.Arbitrary<Values[Index]> },
  run: (subject: Subject, ...values: Values) => unknown,
): fc.Arbitrary<Step<Subject>> {
  return fc.tuple<Values>(...arbitraries).map((values) => ({
    run: (subject) => run(subject, ...values),
    toString: () => `${name}(${JSON.stringify(values).slice(1, -1)})`,
  }));
}

/** A refusal is a valid outcome of a generated step. Any other error fails the test. */
export async function runStep<Subject>(step: Step<Subject>, subject: Subject): Promise<void> {
  try {
    await step.run(subject);
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
  }
}

export function getRelativeDate(store: TestStore, dayOffset: number): LocalDate {
  return addDays(store.select(selectNightDate), dayOffset);
}

function getHabitId(store: TestStore, index: number): string {
  const events = store.select(selectHabitEvents);
  return events[index % events.length]?.id ?? 'unknown';
}

export const dropsArbitrary = fc.nat(MAX_DROPS);
/** Reaches one day into the future and beyond the back-fill window. */
export const dayOffsetArbitrary = fc.oneof(fc.constant(0), fc.integer({ min: -11, max: 1 }));
export const habitTypeArbitrary = fc.constantFrom(...HABIT_TYPES);
const depthArbitrary = fc.constantFrom(...DEPTHS);

/** Any user action that leaves the drops of every night as they are. */
export const nonLogEditArbitrary: fc.Arbitrary<Step> = fc.oneof(
  createStepArbitrary('togglePrep', [fc.constantFrom(...PREP_ITEMS)], (store: TestStore, item) =>
    store.actions.togglePrep(getRelativeDate(store, 0), item),
  ),
  createStepArbitrary(
    'addHabit',
    [dayOffsetArbitrary, habitTypeArbitrary],
    (store: TestStore, offset, type) =>
      store.actions.addHabit({ date: getRelativeDate(store, offset), type }),
  ),
  createStepArbitrary(
    'editHabit',
    [fc.nat(), dayOffsetArbitrary, habitTypeArbitrary],
    (store: TestStore, index, offset, type) =>
      store.actions.editHabit(getHabitId(store, index), {
        date: getRelativeDate(store, offset),
        type,
      }),
  ),
  createStepArbitrary('deleteHabit', [fc.nat()], (store: TestStore, index) =>
    store.actions.deleteHabit(getHabitId(store, index)),
  ),
  createStepArbitrary('setTargetDepth', [depthArbitrary], (store: TestStore, depth) =>
    store.actions.setTargetDepth(depth),
  ),
  createStepArbitrary('startNewBottle', [fc.nat(600)], (store: TestStore, capacityDrops) =>
    store.actions.startNewBottle(capacityDrops),
  ),
  createStepArbitrary('adjustRemaining', [fc.nat(20)], (store: TestStore, remainingDrops) =>
    store.actions.adjustRemaining(remainingDrops),
  ),
  createStepArbitrary(
    'savePlan',
    [fc.nat(61), depthArbitrary],
    (store: TestStore, offset, targetDepth) =>
      store.actions.savePlan({ eventDate: getRelativeDate(store, offset), targetDepth }),
  ),
  createStepArbitrary('cancelPlan', [], (store: TestStore) => store.actions.cancelPlan()),
  createStepArbitrary(
    'saveLevelCheck',
    [fc.nat(9), fc.boolean()],
    (store: TestStore, halfSteps, isExternal) =>
      store.actions.saveLevelCheck({
        date: getRelativeDate(store, 0),
        level: halfSteps / 2,
        isExternal,
      }),
  ),
  createStepArbitrary('deleteLevelCheck', [dayOffsetArbitrary], (store: TestStore, offset) =>
    store.actions.deleteLevelCheck(getRelativeDate(store, offset)),
  ),
);

export const clockChangeArbitrary = createStepArbitrary(
  'moveClockHours',
  [fc.integer({ min: -48, max: 240 })],
  ({ services, actions }: TestStore, hourCount) => {
    services.clock.advanceMilliseconds(hourCount * 3_600_000);
    actions.refreshNightDate();
  },
);

export const editArbitrary: fc.Arbitrary<Step> = fc.oneof(
  { weight: 3, arbitrary: nonLogEditArbitrary },
  createStepArbitrary(
    'logNight',
    [dayOffsetArbitrary, dropsArbitrary],
    (store: TestStore, offset, drops) =>
      store.actions.logNight(getRelativeDate(store, offset), drops),
  ),
  createStepArbitrary('deleteNight', [dayOffsetArbitrary], (store: TestStore, offset) =>
    store.actions.deleteNight(getRelativeDate(store, offset)),
  ),
  clockChangeArbitrary,
);
