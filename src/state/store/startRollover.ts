import type { ActionContext } from './actionContext';
import { getNextRollover } from '../../engine';
import type { Unsubscribe } from '../../services/unsubscribe';

/** Bounds how long a change of clock or time zone goes unnoticed on an open screen. */
const MAX_DELAY_MS = 60_000;

/** Keeps `nightDate` current at 06:00 and on each return to the foreground. */
export function startRollover({ services, refreshNightDate }: ActionContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshAndSchedule(): void {
    clearTimeout(timer);
    const now = services.clock.getNow();
    const delay = Math.min(getNextRollover(now).getTime() - now.getTime(), MAX_DELAY_MS);
    timer = setTimeout(refreshAndSchedule, delay);
    refreshNightDate();
  }

  refreshAndSchedule();
  const unsubscribe = services.lifecycle.addForegroundListener(refreshAndSchedule);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
