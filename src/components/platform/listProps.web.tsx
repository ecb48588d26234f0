import { useLayoutEffect } from 'react';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import type * as Native from './listProps';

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

interface CellProps extends ViewProps {
  index: number;
  ref: Ref<View> & { current: unknown };
}

/** Recycling leaves the DOM out of visual order, which is the order that Tab and screen readers follow. */
function OrderedCell({ index, ref, ...props }: CellProps): ReactElement {
  useLayoutEffect(() => {
    const cell = ref.current as Element;
    indexOf.set(cell, index);
    if (cell.parentElement) sortSoon(cell.parentElement);
  }, [index, ref]);
  return <View ref={ref} {...props} />;
}

export const platformListProps: typeof Native.platformListProps = {
  CellRendererComponent: OrderedCell,
  // Enough for Tab to find the next row; more only slows each list's first paint.
  drawDistance: 100,
  // By default the first screenful takes a layout pass for every two rows.
  overrideProps: { initialDrawBatchSize: 50 },
};
