import { selectReminderTime } from './reminderActions';
import type { LocalDate } from '../../engine';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { AppActions } from '../createAppStore';
import { selectBackfillDates, selectLog } from '../selectors/history';
import { selectRecommendedDrops } from '../selectors/selectRecommendedDrops';
import type { ActionContext } from '../store/actionContext';
import { reportEffectError, startEffectTask } from '../store/startEffectTask';

/** Keeps the pending reminders current, and handles their Log action. */
export function startReminderEffect(context: ActionContext, actions: AppActions): Unsubscribe {
  const { clock, reminders } = context.services;

  async function logRemindedNight(nightDate: LocalDate): Promise<void> {
    // The count depends on the earlier nights, which a widget may have logged.
    await actions.mergeWidgetTaps();
    context.refreshNightDate();
    const state = context.state.getState();
    if (nightDate !== state.nightDate && !selectBackfillDates(state).includes(nightDate)) return;

    const drops = selectRecommendedDrops(state, nightDate);
    const loggedAt = clock.getNow().getTime();
    await actions.createLogIfAbsent({ nightDate, drops, source: 'app', loggedAt });
  }

  const unsubscribe = reminders.addLogActionListener((nightDate) => {
    logRemindedNight(nightDate).catch(reportEffectError);
  });
  const task = startEffectTask(
    context,
    (state) => [
      selectReminderTime(state),
      state.isReminderRefused,
      state.nightDate,
      selectLog(state, state.nightDate) !== null,
    ],
    actions.updateReminders,
  );
  return () => {
    unsubscribe();
    task.stop();
  };
}
