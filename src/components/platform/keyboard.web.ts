import { useEffect, useEffectEvent } from 'react';
import type * as Native from './keyboard';

export const pressOnKey: typeof Native.pressOnKey = (key, press) => ({
  tabIndex: 0,
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== key) return;
    event.preventDefault();
    press();
  },
});

export const useArrowKeys: typeof Native.useArrowKeys = (enabled, onArrow) => {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    // With a modifier, arrows select text or move through the browser's history.
    if (event.altKey || event.ctrlKey || event.metaKey || event.shiftKey)
      return;
    if (document.querySelector('[aria-modal]')) return;
    if (event.key === 'ArrowLeft') onArrow(-1);
    if (event.key === 'ArrowRight') onArrow(1);
  });
  useEffect(() => {
    if (!enabled) return;
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [enabled]);
};
