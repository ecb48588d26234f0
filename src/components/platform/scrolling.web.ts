import { useLayoutEffect } from 'react';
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
  const first = [
    ...list.querySelectorAll<HTMLElement>('input, [tabindex="0"]'),
  ].find(control => control.getBoundingClientRect().bottom > top);
  if (!first) return;
  event.preventDefault();
  first.focus();
}

const keys = { tabIndex: 0 as const, onKeyDown };
export const listKeys: typeof Native.listKeys = keys;

const indexOf = new WeakMap<Element, number>();
const sortTimers = new WeakMap<Element, ReturnType<typeof setTimeout>>();
const AFTER_SCROLLING_MS = 100;

/** Moves rows around the focused one, because moving that one would blur it. */
function sortRows(list: Element): void {
  const rows = [...list.children].sort(
    (a, b) => (indexOf.get(a) ?? 0) - (indexOf.get(b) ?? 0),
  );
  const pivot =
    rows.find(row => row.contains(document.activeElement)) ??
    rows[rows.length >> 1];
  const pivotAt = rows.findIndex(row => row === pivot);
  for (let at = pivotAt - 1; at >= 0; at--) {
    const [row, next] = [rows[at], rows[at + 1]];
    if (row && row.nextElementSibling !== next) next?.before(row);
  }
  for (let at = pivotAt + 1; at < rows.length; at++) {
    const [previous, row] = [rows[at - 1], rows[at]];
    if (row && row.previousElementSibling !== previous) previous?.after(row);
  }
}

/** A new row has no layout yet, so moving it costs nothing. */
function insertRow(row: Element, list: Element): void {
  const index = indexOf.get(row) ?? 0;
  [...list.children].find(it => (indexOf.get(it) ?? 0) > index)?.before(row);
}

/** A moved row is styled and laid out anew, so only the keyboard gets its order in mid-scroll. */
function sortSoon(list: Element): void {
  clearTimeout(sortTimers.get(list));
  const usesKeys = document.activeElement?.matches(':focus-visible');
  const wait = usesKeys ? 0 : AFTER_SCROLLING_MS;
  sortTimers.set(
    list,
    setTimeout(() => sortRows(list), wait),
  );
}

/** Recycling leaves the DOM out of visual order, which is the order that Tab and screen readers follow. */
export const useReadingOrder: typeof Native.useReadingOrder = (row, index) => {
  useLayoutEffect(() => {
    const cell = row.current as unknown as Element;
    const isNew = !indexOf.has(cell);
    indexOf.set(cell, index);
    if (!cell.parentElement) return;
    if (isNew) insertRow(cell, cell.parentElement);
    else sortSoon(cell.parentElement);
  }, [index, row]);
};
