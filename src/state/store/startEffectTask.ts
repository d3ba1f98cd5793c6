import { shallow } from 'zustand/vanilla/shallow';

import type { ActionContext } from './actionContext';
import type { AppState } from './appState';
import { UserError } from '../errors';

/** Long enough for the frame that shows a change to be drawn first. */
export const EFFECT_DELAY_MS = 50;

export interface EffectTask {
  /** Requests a run, for a trigger other than the state or a return to the foreground. */
  schedule(): void;
  stop(): void;
}

/** An effect has no screen to report to. A `UserError`, such as a failed write, is expected. */
export function reportEffectError(error: unknown): void {
  if (!(error instanceof UserError)) console.warn('An effect failed.', error);
}

/**
 * Runs `runTask` at the start, on each return to the foreground, and whenever an element of
 * `selectInputs` changes. Runs are deferred, coalesced and never overlap. A failed run is
 * repeated by the next trigger.
 */
export function startEffectTask(
  { services, state }: ActionContext,
  selectInputs: (state: AppState) => readonly unknown[],
  runTask: () => Promise<unknown>,
): EffectTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;
  let isStopped = false;

  async function runRequestedTask(): Promise<void> {
    isRequested = false;
    try {
      await runTask();
    } catch (error) {
      reportEffectError(error);
    }
    timer = undefined;
    if (isRequested) schedule();
  }

  function schedule(): void {
    if (isStopped) return;
    isRequested = true;
    timer ??= setTimeout(runRequestedTask, EFFECT_DELAY_MS);
  }

  let inputs = selectInputs(state.getState());
  const unsubscribeState = state.subscribe((current) => {
    const previousInputs = inputs;
    inputs = selectInputs(current);
    if (!shallow(inputs, previousInputs)) schedule();
  });
  const unsubscribeForeground = services.lifecycle.addForegroundListener(schedule);
  schedule();

  return {
    schedule,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeState();
      unsubscribeForeground();
    },
  };
}
