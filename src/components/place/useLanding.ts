import { useCallback, useState } from 'react';
import type { FlashListRef } from '@shopify/flash-list';
import type { ViewStyle } from 'react-native';
import type { ListScroller, Row } from './ListScroller';

/** FlashList's guess at a row's height, until it has measured one of that kind. */
export const FIRST_GUESS = 200;

interface Landing<T> {
  /** Each landing is a new FlashList. */
  key: number;
  attach(list: FlashListRef<T> | null): void;
  /** FlashList insists on drawing its first rows. On the way to others, they are blanks. */
  isBlank: boolean;
  /** It first draws as many rows as fit at its guess. Stretched while it measures, it draws a screenful in one pass. */
  stretch?: ViewStyle;
  landAt(index: number): void;
  /** After a layout of blanks, sends it on to its row. */
  goOn(): void;
}

/** Opens a FlashList at a row, before the first paint and in few passes. */
export function useLanding<T extends Row>(
  scroller: ListScroller,
  firstIndex: () => number,
  rowHeight: number,
): Landing<T> {
  const [key, setKey] = useState(0);
  const [boundFor, setBoundFor] = useState(firstIndex);
  const isBlank = boundFor > 0;
  const stretch = FIRST_GUESS / rowHeight;
  const [isStretched, setStretched] = useState(!isBlank && stretch > 1);
  const attach = useCallback<Landing<T>['attach']>(
    list => {
      scroller.attach(list as FlashListRef<Row> | null);
      setStretched(false);
    },
    [scroller],
  );
  return {
    key,
    attach,
    isBlank,
    stretch: isStretched ? { minHeight: `${100 * stretch}%` } : undefined,
    landAt(index) {
      setKey(count => count + 1);
      setBoundFor(index);
    },
    goOn() {
      scroller.drawAt(scroller.boxAt(boundFor)?.top ?? 0);
      setBoundFor(0);
    },
  };
}
