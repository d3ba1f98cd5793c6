import { createOnboardedStore, logNights, TONIGHT, type TestStore } from './createTestStore';
import { addDays, type Depth } from '../src/engine';
import { selectTonight, type OnboardingInput } from '../src/state';

/** A new user with a plan for `dayCount` days after `TONIGHT`. */
export async function createPlanStore(
  dayCount: number,
  targetDepth: Depth,
  input: Partial<OnboardingInput> = {},
): Promise<TestStore> {
  const store = await createOnboardedStore(input);
  await store.actions.savePlan({ eventDate: addDays(TONIGHT, dayCount), targetDepth });
  return store;
}

/** Logs the recommended count on `nightCount` consecutive nights, and ends on the night after. */
export async function followCounts(store: TestStore, nightCount: number): Promise<void> {
  for (let index = 0; index < nightCount; index++) {
    await logNights(store, [store.select(selectTonight).recommendation.drops]);
  }
}
