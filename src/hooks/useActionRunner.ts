import { useEffect, useRef } from 'react';

import { useToastSetter, type Toast } from '../components/ui';
import { SaveError, UserError, type Undo } from '../state';

/** What to tell the user after an action. With `undo`, the toast offers Undo for 10 s. */
export interface Confirmation {
  message: string;
  undo?: Undo | null;
}

type Action = () => Promise<Confirmation | void>;

function removeErrorToast(toast: Toast | null): Toast | null {
  return toast?.isError ? null : toast;
}

/**
 * Returns a function that runs a user's action and shows its outcome in a toast: the confirmation
 * that it resolves to, or its error. A call made while the previous one is running is ignored.
 */
export function useActionRunner(): (action: Action) => Promise<void> {
  const setToast = useToastSetter();
  const isRunningRef = useRef(false);
  const hasFailedRef = useRef(false);

  // A retry belongs to the screen that failed: it may close that screen when it succeeds.
  useEffect(
    () => () => {
      if (hasFailedRef.current) setToast(removeErrorToast);
    },
    [setToast],
  );

  function showError(error: unknown, action: Action): void {
    hasFailedRef.current = true;
    if (!(error instanceof UserError)) console.error('An action failed.', error);
    setToast({
      isError: true,
      message: error instanceof UserError ? error.message : 'Something went wrong. Try again.',
      action:
        error instanceof SaveError
          ? { label: 'Try again', onPress: () => runAction(action) }
          : undefined,
    });
  }

  async function runAction(action: Action): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const confirmation = await action();
      if (!confirmation) return setToast(removeErrorToast);
      const { message, undo } = confirmation;
      setToast({
        message,
        action: undo ? { label: 'Undo', onPress: () => runAction(undo) } : undefined,
      });
    } catch (error) {
      showError(error, action);
    } finally {
      isRunningRef.current = false;
    }
  }

  return runAction;
}
