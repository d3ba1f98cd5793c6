import type { Clock } from '../src/services/clock';
import { appLifecycle, type LifecycleService } from '../src/services/lifecycle';
import type { Unsubscribe } from '../src/services/unsubscribe';
import { Emitter } from '../test/fakes/Emitter';

/** The system time plus an offset. A change of offset counts as a return to the foreground. */
export class AdjustableClock implements Clock, LifecycleService {
  private offsetMs: number;
  private readonly changes = new Emitter();

  constructor(offsetMs = 0) {
    this.offsetMs = offsetMs;
  }

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
    this.emitForeground();
  }

  emitForeground(): void {
    this.changes.emitEvent();
  }

  addForegroundListener(listener: () => void): Unsubscribe {
    const unsubscribeChanges = this.changes.addListener(listener);
    const unsubscribeLifecycle = appLifecycle.addForegroundListener(listener);
    return () => {
      unsubscribeChanges();
      unsubscribeLifecycle();
    };
  }
}
