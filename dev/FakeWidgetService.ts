import { getNightDate, type LocalDate } from '../src/engine';
import { getNightStatus, type NightStatus } from '../src/services/widgets/nightStatus';
import type {
  WidgetHandler,
  WidgetService,
  WidgetSnapshot,
  WidgetTap,
} from '../src/services/widgets/types';

export class FakeWidgetService implements WidgetService {
  handler: WidgetHandler | null = null;
  snapshot: WidgetSnapshot | null = null;
  taps: WidgetTap[] = [];

  /** What the widget shows at `now`. */
  getStatus(now: Date): NightStatus {
    return getNightStatus(this.snapshot, getNightDate(now), this.taps);
  }

  /**
   * Taps Log at `now` as the iOS extension does, from the published snapshot alone. Returns `null`
   * if the night is not due. The app merges the tap at its next launch or foreground.
   */
  simulateTap(now: Date, source: WidgetTap['source'] = 'widget'): WidgetTap | null {
    const status = this.getStatus(now);
    if (status.kind !== 'due') return null;
    const tap = {
      nightDate: getNightDate(now),
      drops: status.drops,
      source,
      loggedAt: now.getTime(),
    };
    this.taps.push(tap);
    return tap;
  }

  registerHandler(handler: WidgetHandler): void {
    this.handler = handler;
  }

  async publishSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  async listTaps(): Promise<WidgetTap[]> {
    return [...this.taps];
  }

  async removeTap(nightDate: LocalDate): Promise<void> {
    this.taps = this.taps.filter((tap) => tap.nightDate !== nightDate);
  }

  async clearStorage(): Promise<void> {
    this.snapshot = null;
    this.taps = [];
  }
}
