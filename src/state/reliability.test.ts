import * as fc from 'fast-check';

import { selectBottle, selectResolvedPlan, selectTanState, selectTonight, type Undo } from '.';
import { createOnboardedStore, createTestStore, type TestStore } from '../../test/createTestStore';
import {
  clockChangeArbitrary,
  createStepArbitrary,
  dayOffsetArbitrary,
  dropsArbitrary,
  getRelativeDate,
  habitTypeArbitrary,
  nonLogEditArbitrary,
  runStep,
  SEED,
  type Step,
} from '../../test/state/arbitraries';
import { getDropsByDate, getRecords } from '../../test/state/records';
import type { LocalDate } from '../engine';

/** The store under test, beside a model of the logs that it has confirmed. */
interface Scenario {
  store: TestStore;
  confirmedDrops: Record<LocalDate, number | undefined>;
  undoLastStep?: () => Promise<void>;
}

const TIME_ZONES = ['Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'];

function confirmDrops(scenario: Scenario, date: LocalDate, drops?: number, undo?: Undo | null) {
  const previousDrops = scenario.confirmedDrops[date];
  scenario.confirmedDrops[date] = drops;
  scenario.undoLastStep = undo
    ? () => undo().then(() => confirmDrops(scenario, date, previousDrops))
    : undefined;
}

async function restartStore(scenario: Scenario) {
  const previousStore = scenario.store;
  scenario.store = await createTestStore(previousStore.services);
  scenario.undoLastStep = undefined;
  expect(getRecords(scenario.store)).toEqual(getRecords(previousStore));
  expect(scenario.store.state.getState().device).toEqual(previousStore.state.getState().device);
}

const stepArbitrary: fc.Arbitrary<Step<Scenario>> = fc.oneof(
  createStepArbitrary(
    'logNight',
    [dayOffsetArbitrary, dropsArbitrary],
    async (scenario: Scenario, offset, drops) => {
      const date = getRelativeDate(scenario.store, offset);
      confirmDrops(scenario, date, drops, await scenario.store.actions.logNight(date, drops));
    },
  ),
  createStepArbitrary(
    'backfillNight',
    [dayOffsetArbitrary, dropsArbitrary, fc.array(habitTypeArbitrary)],
    async (scenario: Scenario, offset, drops, habitTypes) => {
      const nightDate = getRelativeDate(scenario.store, offset);
      const { undo } = await scenario.store.actions.backfillNight({ nightDate, drops, habitTypes });
      confirmDrops(scenario, nightDate, drops, undo);
    },
  ),
  createStepArbitrary('tapWidget', [dropsArbitrary], async (scenario: Scenario, drops) => {
    const { actions, services } = scenario.store;
    const nightDate = getRelativeDate(scenario.store, 0);
    const loggedAt = services.clock.getNow().getTime();
    if (await actions.createLogIfAbsent({ nightDate, drops, source: 'widget', loggedAt })) {
      confirmDrops(scenario, nightDate, scenario.confirmedDrops[nightDate] ?? drops);
    }
  }),
  createStepArbitrary('deleteNight', [dayOffsetArbitrary], async (scenario: Scenario, offset) => {
    const date = getRelativeDate(scenario.store, offset);
    confirmDrops(scenario, date, undefined, await scenario.store.actions.deleteNight(date));
  }),
  createStepArbitrary('undo', [], (scenario: Scenario) => scenario.undoLastStep?.()),
  createStepArbitrary('restart', [], restartStore),
  createStepArbitrary('sync', [], ({ store }: Scenario) => store.actions.syncRecords()),
  createStepArbitrary(
    'limitWrites',
    [fc.oneof(fc.nat(8), fc.constant(1000))],
    ({ store }: Scenario, writeCount) => {
      store.services.storage.remainingWriteCount = writeCount;
    },
  ),
  createStepArbitrary(
    'setTimeZone',
    [fc.constantFrom(...TIME_ZONES)],
    ({ store }: Scenario, timeZone) => {
      setTimeZone(timeZone);
      store.actions.refreshNightDate();
    },
  ),
  {
    weight: 5,
    arbitrary: fc
      .oneof({ weight: 3, arbitrary: nonLogEditArbitrary }, clockChangeArbitrary)
      .map((step) => ({ ...step, run: ({ store }: Scenario) => step.run(store) })),
  },
);

function listDerivedValues({ select }: TestStore): number[] {
  const { level, pendingLevel, fadeRate, responseFactor } = select(selectTanState);
  const { remainingDrops, remainingFraction, usageRate, daysToEmpty } = select(selectBottle);
  const plan = select(selectResolvedPlan);
  return [
    [level, pendingLevel, fadeRate, responseFactor, select(selectTonight).recommendation.drops],
    [remainingDrops, remainingFraction, usageRate ?? 0, daysToEmpty ?? 0],
    plan ? [plan.eventLevel, ...plan.levels, ...plan.nights.map((night) => night.drops)] : [],
  ].flat();
}

it('keeps every confirmed log and valid figures through restarts, failed writes and clock changes', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
    async (steps) => {
      setTimeZone('Europe/London');
      const scenario: Scenario = { store: await createOnboardedStore(), confirmedDrops: {} };

      for (const step of steps) {
        await runStep(step, scenario);
        expect(getDropsByDate(scenario.store)).toEqual(scenario.confirmedDrops);
        const figures = listDerivedValues(scenario.store);
        expect(figures.filter((figure) => !Number.isFinite(figure) || figure < 0)).toEqual([]);
      }
      await restartStore(scenario);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 200 });
});
