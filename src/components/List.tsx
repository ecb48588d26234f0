import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Platform } from 'react-native';
import { platformListProps } from './platform/listProps';

interface Row {
  key: string;
  kind: string;
}

const keyOf = (row: Row): string => row.key;
const kindOf = (row: Row): string => row.kind;
// FlashList would otherwise hold the old first row in view and hide a row that is added above it.
const TOP_STAYS = { disabled: true };

/** How anything that scrolls under a text field treats the keyboard. */
export const SCROLLER_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // The web would blur the field at any scroll, the app's own too.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  automaticallyAdjustKeyboardInsets: true,
} as const;

export function List<T extends Row>(
  props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> },
): ReactElement {
  return (
    <FlashList
      keyExtractor={keyOf}
      getItemType={kindOf}
      maintainVisibleContentPosition={TOP_STAYS}
      {...SCROLLER_PROPS}
      {...platformListProps}
      {...props}
    />
  );
}
