import type { LocalDate } from '../../engine';
import type { Unsubscribe } from '../unsubscribe';

export interface ReminderScheduler {
  /** Shows the system prompt if it has not been answered. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces all pending reminders with one at `time` (`HH:mm`) on each of `nightDates`. */
  schedule(time: string, nightDates: readonly LocalDate[]): Promise<void>;
  cancel(): Promise<void>;
  /** Reports each tap on a reminder's Log action once, including one that launched the app. */
  addLogActionListener(listener: (nightDate: LocalDate) => void): Unsubscribe;
}
