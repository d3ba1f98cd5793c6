import { selectWidgetSnapshot } from './selectWidgetSnapshot';
import type { WidgetHandler } from '../../services/widgets/types';
import type { AppActions } from '../createAppStore';
import { selectTonight } from '../selectors/tonight';
import type { ActionContext } from '../store/actionContext';
import { reportEffectError } from '../store/startEffectTask';

/** Serves a headless task, in which the store has not been started and no effect runs. */
export function createWidgetHandler(
  { services, state }: ActionContext,
  actions: AppActions,
): WidgetHandler {
  return {
    async getSnapshot() {
      await actions.loadData();
      return state.getState().status === 'ready' ? selectWidgetSnapshot(state.getState()) : null;
    },

    async logNight(nightDate) {
      await actions.loadData();
      // A button from a night that is over showed a stale count.
      if (nightDate !== state.getState().nightDate) return;

      const { drops } = selectTonight(state.getState()).recommendation;
      const loggedAt = services.clock.getNow().getTime();
      const isCreated = await actions
        .createLogIfAbsent({ nightDate, drops, source: 'widget', loggedAt })
        .catch(reportEffectError);
      if (!isCreated) return;

      const updates = [actions.updateWidgets(), actions.updateReminders(), actions.syncRecords()];
      await Promise.all(updates.map((update) => update.catch(reportEffectError)));
    },
  };
}
