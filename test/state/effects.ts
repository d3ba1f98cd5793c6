import { EFFECT_DELAY_MS } from '../../src/state/store/startEffectTask';
import type { TestStore } from '../createTestStore';

/** Runs the pending effects, and those that they trigger. Needs Jest's fake timers. */
export async function runEffects(): Promise<void> {
  await jest.advanceTimersByTimeAsync(5 * EFFECT_DELAY_MS);
}

export async function startStore(store: TestStore): Promise<TestStore> {
  store.start();
  await runEffects();
  return store;
}
