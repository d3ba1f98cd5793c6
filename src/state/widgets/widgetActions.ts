import { selectWidgetSnapshot } from './selectWidgetSnapshot';
import type { WidgetTap } from '../../services/widgets/types';
import type { NightActions } from '../actions/nights';
import type { ActionContext } from '../store/actionContext';

export interface WidgetActions {
  /** Saves a log for each stored tap, and resolves to the taps. A repeat changes nothing. */
  mergeWidgetTaps(): Promise<WidgetTap[]>;
  /** Merges the stored taps, publishes a snapshot and removes the merged taps. */
  updateWidgets(): Promise<void>;
}

export function createWidgetActions(
  { services: { widgets }, state, refreshNightDate }: ActionContext,
  { createLogIfAbsent }: NightActions,
): WidgetActions {
  async function mergeWidgetTaps(): Promise<WidgetTap[]> {
    const taps = await widgets.listTaps();
    await Promise.all(taps.map((tap) => createLogIfAbsent(tap)));
    return taps;
  }

  return {
    mergeWidgetTaps,

    async updateWidgets() {
      const mergedTaps = await mergeWidgetTaps();
      refreshNightDate();
      const snapshot = selectWidgetSnapshot(state.getState());
      if (!snapshot) return widgets.clearStorage();

      await widgets.publishSnapshot(snapshot);
      // Removed last, because the previous snapshot gives the right count only with its taps.
      for (const { nightDate } of mergedTaps) await widgets.removeTap(nightDate);
    },
  };
}
