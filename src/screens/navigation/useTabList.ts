import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import type { RefObject } from 'react';

/** A ref for the list of a tab's first screen, which a tap on the active tab scrolls to its top. */
export function useTabList<Row>(): RefObject<FlashListRef<Row> | null> {
  const list = useRef<FlashListRef<Row>>(null);
  useScrollToTop(list);
  return list;
}
