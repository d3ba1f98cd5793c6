import { selectReminderTime } from './reminderActions';
import type { LocalDate } from '../../engine';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { AppActions } from '../createAppStore';
import { selectBackfillDates, selectLog } from '../selectors/history';
import { selectResolvedPlan } from '../selectors/plan';
import { selectTonight } from '../selectors/tonight';
import type { ActionContext } from '../store/actionContext';
import type { AppState } from '../store/appState';
import { reportEffectError, startEffectTask } from '../store/startEffectTask';

/** The count that the app gives on `nightDate`, which can be in the past. */
function getNightDrops(state: AppState, nightDate: LocalDate): number {
  // Stored nights that were rebuilt since keep this night's count, but no longer reproduce it.
  const plan = selectResolvedPlan(state);
  const storedNight = plan?.isRebuilt
    ? undefined
    : plan?.nights.find(({ date }) => date === nightDate);
  return (storedNight ?? selectTonight({ ...state, nightDate }).recommendation).drops;
}

/** Keeps the pending reminders current, and handles their Log action. */
export function startReminderEffect(context: ActionContext, actions: AppActions): Unsubscribe {
  const { clock, reminders } = context.services;

  async function logRemindedNight(nightDate: LocalDate): Promise<void> {
    // The count depends on the earlier nights, which a widget may have logged.
    await actions.mergeWidgetTaps();
    context.refreshNightDate();
    const state = context.state.getState();
    if (nightDate !== state.nightDate && !selectBackfillDates(state).includes(nightDate)) return;

    const drops = getNightDrops(state, nightDate);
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
