import type { HapticsService } from '../../src/services/haptics';

export class FakeHapticsService implements HapticsService {
  readonly signals: ('success' | 'selection')[] = [];

  signalSuccess(): void {
    this.signals.push('success');
  }

  signalSelection(): void {
    this.signals.push('selection');
  }
}
