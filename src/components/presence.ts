import { useLayoutEffect, useSyncExternalStore } from 'react';

/** Counts the components of one kind, wherever they are in the tree. */
export class Presence {
  private count = 0;
  private readonly listeners = new Set<() => void>();

  readonly hasAny = (): boolean => this.count > 0;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  add(change: 1 | -1): void {
    this.count += change;
    this.listeners.forEach(listener => listener());
  }
}

export function useCountIn(presence: Presence, isCounted: boolean): void {
  useLayoutEffect(() => {
    if (!isCounted) return;
    presence.add(1);
    return () => presence.add(-1);
  }, [presence, isCounted]);
}

export function useHasAny({ subscribe, hasAny }: Presence): boolean {
  return useSyncExternalStore(subscribe, hasAny);
}
