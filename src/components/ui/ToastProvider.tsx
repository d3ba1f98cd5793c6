import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ButtonAction } from './TextButton';

const ACTION_TIMEOUT_MS = 10_000;
const MESSAGE_TIMEOUT_MS = 5_000;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: ButtonAction;
}

export type ToastSetter = Dispatch<SetStateAction<Toast | null>>;

export const CurrentToastContext = createContext<Toast | null>(null);
const ToastSetterContext = createContext<ToastSetter | null>(null);

/** Holds the one visible toast, so that it outlives the sheet or screen that showed it. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const { message, action } = toast;
    AccessibilityInfo.announceForAccessibility(
      action ? `${message}. ${action.label} available.` : message,
    );
    const timer = setTimeout(() => setToast(null), action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastSetterContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastSetterContext>
  );
}

/** Returns a function that shows a toast, or hides it when given `null`. */
export function useToastSetter(): ToastSetter {
  const setToast = use(ToastSetterContext);
  if (!setToast) throw new Error('useToastSetter was called outside a ToastProvider.');
  return setToast;
}
