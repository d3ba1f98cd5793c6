import { createTestServices, type TestServices } from '../createTestServices';
import { createOnboardedStore, createTestStore, type TestStore } from '../createTestStore';
import { FakeCloudStore } from '../fakes/FakeCloudStore';

/** The services of another device, with the clock and the cloud account of `store`. */
export function createPeerServices({ services }: TestStore): TestServices {
  const cloud = new FakeCloudStore(services.cloud.entries);
  return { ...createTestServices(), clock: services.clock, cloud };
}

/** Syncs each store twice, in turn. */
export async function syncStores(...stores: TestStore[]): Promise<void> {
  for (const store of [...stores, ...stores]) await store.actions.syncRecords();
}

/** A new device that has synced with `store`. */
export async function createPeerStore(store: TestStore): Promise<TestStore> {
  const peer = await createTestStore(createPeerServices(store));
  await syncStores(store, peer);
  return peer;
}

export async function createSyncedPair(): Promise<[TestStore, TestStore]> {
  const store = await createOnboardedStore();
  return [store, await createPeerStore(store)];
}
