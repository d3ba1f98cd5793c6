import type { Unsubscribe } from '../../src/services/unsubscribe';

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  addListener(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitEvent(event: Event): void {
    for (const listener of Array.from(this.listeners)) listener(event);
  }
}
