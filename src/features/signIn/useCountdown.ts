import { useSyncExternalStore } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { Unsubscribe } from '../../services/unsubscribe';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Whole seconds until `endsAt`. It reads the clock, so time spent in the mail app counts. */
export function useCountdown(endsAt: number): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((endsAt - clock.getNow().getTime()) / 1000)),
  );
}
