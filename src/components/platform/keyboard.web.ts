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

export const useKeys: typeof Native.useKeys = (isOn, handlers) => {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const { key, target } = event;
    const [, handler] =
      Object.entries(handlers).find(([own]) => own === key) ?? [];
    // With a modifier, arrows select text or move through the browser's history. Some keyboards need Shift for a slash.
    const isModified =
      event.altKey ||
      event.ctrlKey ||
      event.metaKey ||
      (event.shiftKey && key !== '/');
    const isTaken =
      (target as Element).matches('input, textarea') ||
      document.querySelector('[aria-modal]');
    if (handler && !isModified && !isTaken && handler() !== false)
      event.preventDefault();
  });
  useEffect(() => {
    if (!isOn) return;
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [isOn]);
};

export const focusControl: typeof Native.focusControl = label => {
  // After the effects in which a screen that has come to the top takes the focus.
  requestAnimationFrame(() =>
    setTimeout(() => {
      const selector = `[data-scene]:not([data-covered]) [aria-label^="${label}"]`;
      document.querySelector<HTMLElement>(selector)?.focus();
    }),
  );
};
