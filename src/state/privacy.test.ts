import * as fc from 'fast-check';

import { Repository } from './persistence/Repository';
import type { DeviceState } from './records/deviceState';
import { createOnboardedStore, createTestStore } from '../../test/createTestStore';
import { editArbitrary, runStep, SEED } from '../../test/state/arbitraries';
import { HEALTH_EVENT } from '../../test/state/records';

const PRIVATE_FIELDS: Partial<DeviceState> = {
  healthConnected: true,
  signedIn: true,
  accountUserId: 'private-user',
  accountEmail: 'private@example.com',
  deliveryCache: {
    subscriptionId: 'private-subscription',
    status: 'active',
    nextDelivery: null,
    intervalDays: 60,
    fetchedAt: 1000,
  },
};
const PRIVATE_PATTERN = /private|health|workout|signedIn|account|delivery/i;

async function createStoreWithPrivateData() {
  const { services } = await createOnboardedStore();
  const repository = new Repository(services.storage);
  const { data } = await repository.loadData('unused');
  await repository.saveData(data, {
    ...data,
    healthEvents: [HEALTH_EVENT],
    device: { ...data.device, ...PRIVATE_FIELDS },
  });
  services.tokenStore.token = 'private-token';
  return createTestStore(services);
}

it('puts no health event or account field in the cloud or in a shared file', async () => {
  const property = fc.asyncProperty(
    fc.array(editArbitrary, { maxLength: 30, size: 'max' }),
    async (steps) => {
      const store = await createStoreWithPrivateData();
      const writeEntry = jest.spyOn(store.services.cloud, 'writeEntry');

      for (const step of steps) {
        await runStep(step, store);
        await store.actions.syncRecords();
      }
      await store.actions.exportBackup();
      await store.actions.exportNightsCsv();
      await store.actions.shareRawData();

      const output = JSON.stringify([writeEntry.mock.calls, store.services.files.sharedFiles]);
      expect(output).not.toMatch(PRIVATE_PATTERN);
    },
  );
  await fc.assert(property, { seed: SEED });
});
