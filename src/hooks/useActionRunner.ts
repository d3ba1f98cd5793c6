import { useEffect, useState } from 'react';

import { useToastSetter, type Toast, type ToastSetter } from '../components/ui';
import { SaveError, UserError, type Undo } from '../state';

/** What to tell the user after an action. With `undo`, the toast offers Undo for 10 s. */
export interface Confirmation {
  message: string;
  undo?: Undo | null;
}

type Action = () => Promise<Confirmation | void>;

interface ActionRunner {
  runAction(action: Action): Promise<void>;
  hideError(): void;
}

function createActionRunner(setToast: ToastSetter): ActionRunner {
  let isRunning = false;
  let errorToast: Toast | null = null;

  function showError(error: unknown, action: Action): void {
    if (!(error instanceof UserError)) console.error('An action failed.', error);
    const retryAction = { label: 'Try again', onPress: () => runAction(action) };
    errorToast = {
      isError: true,
      message: error instanceof UserError ? error.message : 'Something went wrong. Try again.',
      action: error instanceof SaveError ? retryAction : undefined,
    };
    setToast(errorToast);
  }

  function hideError(): void {
    if (errorToast) setToast((toast) => (toast === errorToast ? null : toast));
  }

  function showConfirmation({ message, undo }: Confirmation): void {
    setToast({
      message,
      action: undo ? { label: 'Undo', onPress: () => runAction(undo) } : undefined,
    });
  }

  async function runAction(action: Action): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    hideError();
    try {
      const confirmation = await action();
      if (confirmation) showConfirmation(confirmation);
    } catch (error) {
      showError(error, action);
    } finally {
      isRunning = false;
    }
  }

  return { runAction, hideError };
}

/**
 * Returns a function that runs a user's action and shows its outcome in a toast: the confirmation
 * that it resolves to, or its error. A call made while the previous one is running is ignored.
 */
export function useActionRunner(): ActionRunner['runAction'] {
  const setToast = useToastSetter();
  const [{ runAction, hideError }] = useState(() => createActionRunner(setToast));
  // A retry must not outlive its screen, because it may navigate when it succeeds.
  useEffect(() => hideError, [hideError]);
  return runAction;
}
