import type { LocalDate } from '../src/engine';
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
