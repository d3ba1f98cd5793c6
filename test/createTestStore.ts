import { createTestServices, type TestServices } from './createTestServices';
import { writeRecords } from '../dev/writeRecords';
import {
  type AppState,
  type AppStore,
  createAppStore,
  type OnboardingInput,
  type SyncedRecords,
} from '../src/state';

/** The night date of a new `FakeClock`. */
export const TONIGHT = '2027-06-10';

export const DEFAULT_ONBOARDING: OnboardingInput = {
  targetDepth: 2,
  initialLevel: 0,
  capacityDrops: 600,
  isSyncEnabled: true,
};

export interface TestStore extends AppStore {
  services: TestServices;
  select<T>(selector: (state: AppState) => T): T;
}

/** Loads a store without starting its effects. Passing the same `services` again is a restart. */
export async function createTestStore(services = createTestServices()): Promise<TestStore> {
  const store = createAppStore(services);
  await store.actions.loadData();
  return { ...store, services, select: (selector) => selector(store.state.getState()) };
}

export async function createOnboardedStore(
  input: Partial<OnboardingInput> = {},
  services = createTestServices(),
): Promise<TestStore> {
  const store = await createTestStore(services);
  await store.actions.completeOnboarding({ ...DEFAULT_ONBOARDING, ...input });
  return store;
}

export async function createStoreWithRecords(
  records: SyncedRecords,
  services = createTestServices(),
): Promise<TestStore> {
  await writeRecords(services.storage, records);
  return createTestStore(services);
}

export function advanceDays({ services, actions }: TestStore, dayCount: number): void {
  services.clock.advanceDays(dayCount);
  actions.refreshNightDate();
}

/** Logs consecutive nights from tonight, and ends on the night after. `null` is a missed night. */
export async function logNights(
  store: TestStore,
  dropCounts: readonly (number | null)[],
): Promise<void> {
  for (const drops of dropCounts) {
    if (drops !== null) await store.actions.logNight(store.state.getState().nightDate, drops);
    advanceDays(store, 1);
  }
}
