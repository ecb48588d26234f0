import type { RefObject } from 'react';
import type { LayoutChangeEvent, View, ViewProps } from 'react-native';

/** The `onLayout` prop for a view whose handler reads only its size. */
export const useOnLayout: (
  view: RefObject<View | null>,
  handler: (event: LayoutChangeEvent) => void,
) => ViewProps['onLayout'] = (_view, handler) => handler;
