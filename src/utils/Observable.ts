import type { Unsubscribe } from '../services/common';

/** Holds immutable state in the shape that `useSyncExternalStore` reads. */
export class Observable<State> {
  private readonly listeners = new Set<() => void>();

  constructor(protected state: State) {}

  readonly getState = (): State => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected setState(state: State): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
