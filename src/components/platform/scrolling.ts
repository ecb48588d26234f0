import type { RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

/** A phone scrolls on another thread, so its commands and events cross new layouts on their way. */
export const scrollsAtOnce: boolean = false;

// A phone's screen reader follows the layout, and it has no Tab key; see scrolling.web.ts.

/** Props that let a keyboard into and out of a long list. */
export const listKeys: Pick<ViewProps, 'tabIndex'> = {};

/** Keeps a recycled row at its place in the order of reading. */
export const useReadingOrder: (
  row: RefObject<View | null>,
  index: number,
) => void = () => {};
