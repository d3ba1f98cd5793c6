import { Emitter } from './Emitter';
import type { LocalDate } from '../../src/engine';
import type { ReminderScheduler } from '../../src/services/reminders/types';
import type { Unsubscribe } from '../../src/services/unsubscribe';

export class FakeReminderScheduler implements ReminderScheduler {
  readonly calls: ('schedule' | 'cancel')[] = [];
  scheduled: { time: string; nightDates: readonly LocalDate[] } | null = null;
  isPermissionGranted = true;
  private readonly logActions = new Emitter<LocalDate>();

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async schedule(time: string, nightDates: readonly LocalDate[]): Promise<void> {
    this.calls.push('schedule');
    this.scheduled = { time, nightDates };
  }

  async cancel(): Promise<void> {
    this.calls.push('cancel');
    this.scheduled = null;
  }

  addLogActionListener(listener: (nightDate: LocalDate) => void): Unsubscribe {
    return this.logActions.addListener(listener);
  }

  emitLogAction(nightDate: LocalDate): void {
    this.logActions.emitEvent(nightDate);
  }
}
