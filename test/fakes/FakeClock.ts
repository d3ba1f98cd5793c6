import { addDays } from 'date-fns/addDays';

import type { Clock } from '../../src/services/clock';

/** Stands still until it is set or advanced. */
export class FakeClock implements Clock {
  private now = new Date('2027-06-10T21:00:00+01:00');

  getNow(): Date {
    return new Date(this.now);
  }

  /** A string without an offset is a local time. */
  setNow(now: Date | string | number): void {
    this.now = new Date(now);
  }

  advanceMilliseconds(milliseconds: number): void {
    this.setNow(this.now.getTime() + milliseconds);
  }

  /** Keeps the local time of day. */
  advanceDays(dayCount: number): void {
    this.now = addDays(this.now, dayCount);
  }
}
