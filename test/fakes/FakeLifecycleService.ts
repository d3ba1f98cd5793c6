import { Emitter } from './Emitter';
import type { LifecycleService } from '../../src/services/lifecycle';
import type { Unsubscribe } from '../../src/services/unsubscribe';

export class FakeLifecycleService implements LifecycleService {
  private readonly foregroundEvents = new Emitter();

  addForegroundListener(listener: () => void): Unsubscribe {
    return this.foregroundEvents.addListener(listener);
  }

  emitForeground(): void {
    this.foregroundEvents.emitEvent();
  }
}
