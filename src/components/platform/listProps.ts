import type { FlashListProps } from '@shopify/flash-list';

export const platformListProps: Pick<
  FlashListProps<unknown>,
  | 'keyboardDismissMode'
  | 'automaticallyAdjustKeyboardInsets'
  | 'CellRendererComponent'
  | 'drawDistance'
  | 'overrideProps'
> = {
  keyboardDismissMode: 'on-drag',
  automaticallyAdjustKeyboardInsets: true,
};
