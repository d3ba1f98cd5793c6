import type { LocalDate } from '../engine';
import { selectBackfillDates, selectLog, useAppState } from '../state';

/** The route of the sheet that edits or adds the night's log. `null` if neither is allowed. */
export function useNightRoute(nightDate: LocalDate): string | null {
  return useAppState((state) => {
    if (nightDate === state.nightDate || selectLog(state, nightDate)) return `/night/${nightDate}`;
    const canBackfill = selectBackfillDates(state).includes(nightDate);
    return canBackfill ? `/backfill?nightDate=${nightDate}` : null;
  });
}
