import { createOnboardedStore, type TestStore } from '../createTestStore';
import { TEST_CODE, TEST_EMAIL } from '../fakes/FakeAuthService';

/** Signs in, and caches the subscription that the fake service holds. */
export async function signInStore(store: TestStore): Promise<TestStore> {
  await store.actions.signIn(TEST_EMAIL, TEST_CODE);
  await store.actions.refreshSubscription();
  return store;
}

export async function createSignedInStore(): Promise<TestStore> {
  return signInStore(await createOnboardedStore());
}
