import * as fc from 'fast-check';

import { selectActivePlan, selectBottle } from '..';
import { createTestServices } from '../../../test/createTestServices';
import {
  createOnboardedStore,
  DEFAULT_ONBOARDING,
  type TestStore,
} from '../../../test/createTestStore';
import { FakeCloudStore } from '../../../test/fakes/FakeCloudStore';
import {
  createStepArbitrary,
  editArbitrary,
  runStep,
  SEED,
  type Step,
} from '../../../test/state/arbitraries';
import { exportText, importText } from '../../../test/state/backup';
import { createPeerStore, syncStores } from '../../../test/state/devices';
import { getRecords, sortRecords } from '../../../test/state/records';
import { mergeRecords } from '../records/merge';

const syncArbitrary = fc.oneof(
  createStepArbitrary('sync', [], ({ actions }: TestStore) => actions.syncRecords()),
  createStepArbitrary('setAvailable', [fc.boolean()], ({ services }: TestStore, isAvailable) => {
    services.cloud.isAvailable = isAvailable;
  }),
  createStepArbitrary(
    'syncPartialDownload',
    [fc.nat(255)],
    ({ actions, services: { cloud } }: TestStore, keyMask) => {
      const entries = Array.from(cloud.entries).filter((_, index) => keyMask & (1 << (index % 8)));
      jest.spyOn(cloud, 'readEntries').mockResolvedValueOnce(Object.fromEntries(entries));
      return actions.syncRecords();
    },
  ),
);

const deleteAllArbitrary = createStepArbitrary(
  'deleteAll',
  [fc.constantFrom('onboard', 'import')],
  async (store: TestStore, nextAction) => {
    const backupText = await exportText(store);
    await store.actions.deleteAllData();
    if (nextAction === 'import') await importText(store, backupText);
    else await store.actions.completeOnboarding(DEFAULT_ONBOARDING);
  },
);

/** Runs generated steps on three devices that have separate clocks, then restores the cloud. */
function assertAfterSteps(
  stepArbitrary: fc.Arbitrary<Step>,
  checkStores: (...stores: [TestStore, TestStore, TestStore]) => Promise<void>,
) {
  const deviceStepArbitrary = fc.tuple(fc.constantFrom(0, 1, 2), stepArbitrary);
  const property = fc.asyncProperty(
    fc.array(deviceStepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const entries = new Map<string, string>();
      const createDevice = () =>
        createOnboardedStore({}, { ...createTestServices(), cloud: new FakeCloudStore(entries) });
      const stores = await Promise.all([createDevice(), createDevice(), createDevice()]);

      for (const [deviceIndex, step] of steps) await runStep(step, stores[deviceIndex]);
      for (const { services, actions } of stores) {
        services.cloud.isAvailable = true;
        services.clock.setNow(stores[0].services.clock.getNow());
        actions.refreshNightDate();
      }
      await checkStores(...stores);
    },
  );
  return fc.assert(property, { seed: SEED, numRuns: 150 });
}

function getSharedState(store: TestStore) {
  return [getRecords(store), store.select(selectBottle), store.select(selectActivePlan)];
}

const anyStepArbitrary = fc.oneof(
  { weight: 15, arbitrary: editArbitrary },
  { weight: 15, arbitrary: syncArbitrary },
  deleteAllArbitrary,
);

it('converges on three devices and a new one under edits, delete-alls, outages and clock skew', () =>
  assertAfterSteps(anyStepArbitrary, async (first, ...others) => {
    await syncStores(first, ...others);

    for (const other of [...others, await createPeerStore(first)]) {
      expect(getSharedState(other)).toEqual(getSharedState(first));
    }
  }));

it('stops writing to the cloud once the devices have converged', () =>
  assertAfterSteps(anyStepArbitrary, async (...stores) => {
    await syncStores(...stores);
    const spies = stores.flatMap(({ services: { cloud } }) => [
      jest.spyOn(cloud, 'writeEntry'),
      jest.spyOn(cloud, 'removeEntry'),
    ]);

    await syncStores(...stores);

    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  }));

it('keeps the latest revision of every record that any device holds', () =>
  assertAfterSteps(fc.oneof(editArbitrary, syncArbitrary), async (first, ...others) => {
    const expected = sortRecords(mergeRecords(getRecords(first), ...others.map(getRecords)));

    await syncStores(first, ...others);

    expect(getRecords(first)).toEqual(expected);
  }));
