import { useLayoutEffect, useSyncExternalStore } from 'react';
import type { Observable } from '../utils/observable';

/** How many components of one kind there are, wherever they are in the tree. */
type Presence = Observable<number>;

export function useCountIn(presence: Presence, isCounted: boolean): void {
  useLayoutEffect(() => {
    if (!isCounted) return;
    presence.set(presence.get() + 1);
    return () => presence.set(presence.get() - 1);
  }, [presence, isCounted]);
}

export function useHasAny(presence: Presence): boolean {
  return useSyncExternalStore(presence.subscribe, () => presence.get() > 0);
}
