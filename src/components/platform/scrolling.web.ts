import type { KeyboardEvent } from 'react';
import type * as Native from './scrolling';

export const scrollsAtOnce: typeof Native.scrollsAtOnce = true;

/** Tab enters at the first control in view. Escape returns to the list itself, next to the bars. */
function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, shiftKey, target, currentTarget: list } = event;
  if (key === 'Escape') list.focus();
  if (key === 'Home' || key === 'End') {
    // The browser would glide to an offset that is no longer the end when it arrives.
    event.preventDefault();
    list.scrollTop = key === 'End' ? list.scrollHeight : 0;
  }
  if (key !== 'Tab' || shiftKey || target !== list) return;
  const { top } = list.getBoundingClientRect();
  const first = [...list.querySelectorAll<HTMLElement>('[tabindex="0"]')].find(
    control => control.getBoundingClientRect().bottom > top,
  );
  if (!first) return;
  event.preventDefault();
  first.focus();
}

const keys = { tabIndex: 0 as const, onKeyDown };
export const longListProps: typeof Native.longListProps = keys;
