import { getInstantOnNight, getNightDate, listDates, type LocalDate } from '../../engine';
import type { ProfileActions } from '../actions/profile';
import { selectLog } from '../selectors/history';
import { selectProfile } from '../selectors/profile';
import type { ActionContext } from '../store/actionContext';
import type { AppState } from '../store/appState';
import { createTaskQueue } from '../store/createTaskQueue';

export const DEFAULT_REMINDER_TIME = '21:00';

/** iOS keeps at most 64 pending notifications. */
const SCHEDULED_NIGHT_COUNT = 60;

/** `refused`: a time is set, but this phone does not allow the app's notifications. */
export type ReminderStatus = 'off' | 'on' | 'refused';

export interface ReminderActions {
  /**
   * Turns the reminder on or changes its `time` (`HH:mm`), and asks for permission. The time is kept
   * after a refusal, so reminders start once the user allows them.
   */
  enableReminder(time: string): Promise<void>;
  disableReminder(): Promise<void>;
  /**
   * Recovers from `refused`: asks for permission, which a restored phone has never done, and
   * otherwise opens the system settings.
   */
  allowReminders(): Promise<void>;
  /** Reads the permission, and makes the pending notifications match the state. */
  updateReminders(): Promise<void>;
}

export function selectReminderTime(state: AppState): string | null {
  return selectProfile(state).reminderTime;
}

export function selectReminderStatus(state: AppState): ReminderStatus {
  if (selectReminderTime(state) === null) return 'off';
  return state.isReminderRefused ? 'refused' : 'on';
}

function listReminderNights(state: AppState, time: string, now: Date): LocalDate[] {
  return listDates(getNightDate(now), SCHEDULED_NIGHT_COUNT).filter(
    (nightDate) => !selectLog(state, nightDate) && getInstantOnNight(nightDate, time) > now,
  );
}

export function createReminderActions(
  { services: { clock, links, reminders }, state }: ActionContext,
  { setReminderTime }: ProfileActions,
): ReminderActions {
  // Scheduling makes one call per night, and two updates must not interleave.
  const enqueueUpdate = createTaskQueue();

  async function requestPermission(): Promise<boolean> {
    const isGranted = await reminders.requestPermission();
    state.setState({ isReminderRefused: !isGranted });
    return isGranted;
  }

  return {
    async enableReminder(time) {
      await requestPermission();
      await setReminderTime(time);
    },

    disableReminder: () => setReminderTime(null),

    async allowReminders() {
      if (!(await requestPermission())) await links.openAppSettings();
    },

    updateReminders: () =>
      enqueueUpdate(async () => {
        const isReminderRefused = !(await reminders.hasPermission());
        if (isReminderRefused !== state.getState().isReminderRefused) {
          state.setState({ isReminderRefused });
        }

        const time = selectReminderTime(state.getState());
        if (time === null || isReminderRefused) return reminders.cancel();
        await reminders.schedule(time, listReminderNights(state.getState(), time, clock.getNow()));
      }),
  };
}
