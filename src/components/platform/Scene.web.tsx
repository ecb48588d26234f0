import { useEffect, useRef } from 'react';
import type * as Native from './Scene';

/**
 * A covered screen keeps its layout, since a list that is measured under
 * `display: none` loses its place. Focus enters with the screen and returns
 * to where it was.
 */
export const Scene: typeof Native.Scene = ({ isActive, children }) => {
  const scene = useRef<HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isActive || document.activeElement?.closest('[aria-modal]')) return;
    const target = lastFocused.current?.isConnected
      ? lastFocused.current
      : scene.current?.querySelector<HTMLElement>('h1');
    if (!target) return;
    if (target.tagName === 'H1') target.tabIndex = -1;
    target.focus({ preventScroll: true });
  }, [isActive]);

  return (
    <main
      ref={scene}
      onFocus={({ target, currentTarget }) => {
        // Returning to a text field would raise a touch keyboard unasked.
        if (currentTarget.contains(target) && target.tagName !== 'INPUT') {
          lastFocused.current = target;
        }
      }}
      data-covered={isActive ? undefined : ''}
    >
      {children}
    </main>
  );
};
