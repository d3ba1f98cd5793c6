import * as fc from 'fast-check';

import { selectTonight } from '..';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { createOnboardedStore, createTestStore, logNights } from '../../../test/createTestStore';
import { depthArbitrary, dropsArbitrary } from '../../../test/engine/arbitraries';
import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { addDays, HABIT_TYPES, WIDGET_NIGHT_COUNT } from '../../engine';
import type { WidgetTap } from '../../services/widgets/types';

const levelArbitrary = fc.integer({ min: 0, max: 3 });
const logArbitrary = fc.option(dropsArbitrary, { freq: 2 });

const scenarioArbitrary = fc.record({
  targetDepth: depthArbitrary,
  initialLevel: levelArbitrary,
  earlierLogs: fc.array(logArbitrary, { maxLength: 8 }),
  tonightDrops: logArbitrary,
  habitTypes: fc.subarray([...HABIT_TYPES]),
  plan: fc.option(
    fc.record({ dayCount: fc.integer({ min: 3, max: 16 }), targetDepth: depthArbitrary }),
    { freq: 2 },
  ),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function publishScenario(scenario: Scenario) {
  const { targetDepth, initialLevel, earlierLogs, tonightDrops, habitTypes, plan } = scenario;
  const store = await createOnboardedStore({ targetDepth, initialLevel });
  await logNights(store, earlierLogs);
  const { nightDate } = store.state.getState();
  for (const type of habitTypes) await store.actions.addHabit({ date: nightDate, type });
  if (plan) await store.actions.savePlan({ ...plan, eventDate: addDays(nightDate, plan.dayCount) });
  if (tonightDrops !== null) await store.actions.logNight(nightDate, tonightDrops);
  await store.actions.updateWidgets();
  return store.services;
}

/** A copy of the phone `dayCount` days after the snapshot, on which the app has stayed closed. */
function forkServices(published: TestServices, dayCount: number, taps: WidgetTap[]) {
  const storage = new FakeStorage(Object.fromEntries(published.storage.entries));
  const services = { ...createTestServices(), storage };
  services.clock.setNow(published.clock.getNow());
  services.clock.advanceDays(dayCount);
  services.widgets.snapshot = published.widgets.snapshot;
  services.widgets.taps = [...taps];
  return services;
}

/** Compares the widget with a newly opened app, then continues with and without a tap. */
async function compareAllPatterns(published: TestServices, dayCount: number, taps: WidgetTap[]) {
  if (dayCount === WIDGET_NIGHT_COUNT) return;
  const services = forkServices(published, dayCount, taps);
  const store = await createTestStore(services);
  await store.actions.mergeWidgetTaps();
  const { log, recommendation } = store.select(selectTonight);

  const now = services.clock.getNow();
  expect(services.widgets.getStatus(now)).toEqual({
    kind: log ? 'logged' : 'due',
    drops: (log ?? recommendation).drops,
  });

  await compareAllPatterns(published, dayCount + 1, taps);
  const tap = services.widgets.simulateTap(now);
  if (tap) await compareAllPatterns(published, dayCount + 1, [...taps, tap]);
}

it('shows the app’s count for every pattern of taps over ten nights', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) =>
      compareAllPatterns(await publishScenario(scenario), 0, []),
    ),
    { seed: 20270610, numRuns: 12, endOnFailure: true },
  );
});
