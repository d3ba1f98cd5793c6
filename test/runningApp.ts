import type { TestServices } from './createTestServices';
import { createOnboardedStore, createTestStore, type TestStore } from './createTestStore';
import { runEffects } from './state/effects';

// These helpers need Jest's fake timers.

export interface RunningApp extends TestStore {
  /** Ends the process: effects stop, and only the services keep their contents. */
  close(): void;
  /** Returns to the foreground, at the local time `now` if one is given. */
  resume(now?: string): Promise<void>;
}

/** Starts a store, with its effects, on what `services` have stored. */
export async function launchApp(services: TestServices): Promise<RunningApp> {
  const store = await createTestStore(services);
  const close = store.start();
  await runEffects();
  return {
    ...store,
    close,
    resume(now) {
      if (now) services.clock.setNow(now);
      services.lifecycle.emitForeground();
      return runEffects();
    },
  };
}

/** Launches an onboarded app with target 2 and no color, on 10 June 2027 at 21:00. */
export async function launchOnboardedApp(): Promise<RunningApp> {
  return launchApp((await createOnboardedStore()).services);
}
