import { createSampleRecords } from '../../../dev/sampleHistory';
import { createStoreWithRecords, type TestStore, TONIGHT } from '../../../test/createTestStore';

/** Half of Android's limit, because a change to every key stages a second copy. */
const MAX_BYTE_COUNT = 3_000_000;

describe('with ten years of records', () => {
  let store: TestStore;

  beforeAll(async () => {
    store = await createStoreWithRecords(createSampleRecords(3653, TONIGHT));
  });

  it('writes only the month’s key for a Log', async () => {
    const { writtenKeys } = store.services.storage;
    writtenKeys.length = 0;

    await store.actions.logNight(TONIGHT, 4);

    expect(writtenKeys).toEqual(['tawny.1.nightLogs.2027-06']);
  });

  it('fits device storage', () => {
    const text = Array.from(store.services.storage.entries).flat().join('');

    expect(Buffer.byteLength(text)).toBeLessThan(MAX_BYTE_COUNT);
  });
});
