import { Emitter } from './Emitter';
import type { NetworkService } from '../../src/services/network';
import type { Unsubscribe } from '../../src/services/unsubscribe';

export class FakeNetworkService implements NetworkService {
  private readonly connectionEvents = new Emitter<boolean>();

  addConnectionListener(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.connectionEvents.addListener(listener);
  }

  emitConnection(isConnected: boolean): void {
    this.connectionEvents.emitEvent(isConnected);
  }
}
