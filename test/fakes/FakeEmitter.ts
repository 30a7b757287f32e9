import type { Subscribable, Unsubscribe } from '@/services';

export class FakeEmitter<Value> implements Subscribable<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** The first subscriber receives `initialValue`, if there is one. */
  constructor(private initialValue?: Value) {}

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    if (this.initialValue !== undefined) listener(this.initialValue);
    this.initialValue = undefined;
    return () => this.listeners.delete(listener);
  }

  emit(value: Value): void {
    this.listeners.forEach((listener) => listener(value));
  }
}
