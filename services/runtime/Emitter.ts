import type { Unsubscribe } from "@/services/ports/subscription";

/** Delivers events synchronously, in order of subscription. */
export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(event: Event): void {
    for (const listener of this.listeners) listener(event);
  }

  hasListeners(): boolean {
    return this.listeners.size > 0;
  }
}
