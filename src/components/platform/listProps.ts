import type { FlashListProps } from '@shopify/flash-list';

/** Phones keep FlashList's defaults: the web's values were tuned in Chromium. */
export const platformListProps: Pick<
  FlashListProps<unknown>,
  'CellRendererComponent' | 'drawDistance' | 'overrideProps'
> = {};
