import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { platformListProps } from './platform/listProps';

interface Row {
  key: string;
  kind: string;
}

const keyOf = (row: Row): string => row.key;
const kindOf = (row: Row): string => row.kind;
// FlashList would otherwise hold the old first row in view and hide a row that is added above it.
const TOP_STAYS = { disabled: true };

export function List<T extends Row>(
  props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> },
): ReactElement {
  return (
    <FlashList
      keyExtractor={keyOf}
      getItemType={kindOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={TOP_STAYS}
      {...platformListProps}
      {...props}
    />
  );
}
