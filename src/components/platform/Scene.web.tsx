import { useEffect, useRef } from 'react';
import { isSteppingThroughRows } from './rowKeys.web';
import type * as Native from './Scene';

/**
 * A covered screen keeps its layout, since a list that is measured under
 * `display: none` loses its place. Focus enters with the top screen and returns
 * to where it was.
 */
export const Scene: typeof Native.Scene = ({
  isShown,
  isOnTop,
  isList,
  children,
}) => {
  const scene = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    const isTaken =
      isSteppingThroughRows() ||
      document.activeElement?.closest('[aria-modal]');
    if (!isOnTop || isTaken) return;
    const target = lastFocused.current?.isConnected
      ? lastFocused.current
      : scene.current?.querySelector<HTMLElement>('h1');
    if (!target) return;
    if (target.tagName === 'H1') target.tabIndex = -1;
    target.focus({ preventScroll: true });
  }, [isOnTop]);

  return (
    <div
      ref={scene}
      onFocus={({ target, currentTarget }) => {
        // Returning to a text field would raise a touch keyboard unasked.
        if (
          currentTarget.contains(target) &&
          !target.matches('input, textarea')
        ) {
          lastFocused.current = target;
        }
      }}
      data-scene={isList ? 'list' : 'text'}
      data-covered={isShown ? undefined : ''}
    >
      {children}
    </div>
  );
};
