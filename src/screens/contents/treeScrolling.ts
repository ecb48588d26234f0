import type { FlashListRef } from '@shopify/flash-list';
import type { View } from 'react-native';
import { TOUCH_TARGET } from '../../components/theme/tokens';
import type { TreeRow } from './contentsTree';
import type { Arrival } from './useTree';

/** Keeps the list from being empty: when its first row comes, FlashList takes itself to be at the top. */
export const END = { kind: 'end', key: 'end' } as const;

export type ListedRow = TreeRow | typeof END;

/** An article's row with its caption wrapped. Larger text makes lines both higher and more. */
const TALL_ROW = 86;

/**
 * Brings the node sought to the top. Where that might leave out of view the
 * node's own article that the user came from, it shows that article instead.
 */
export function land(
  list: FlashListRef<ListedRow>,
  { nodeId, articleId }: Arrival,
  fontScale: number,
): void {
  const rows = list.props.data ?? [];
  const node = rows.findIndex(row => row.key === nodeId);
  if (node < 0) return;
  const article = rows.findIndex(
    row =>
      row.kind === 'article' &&
      row.key === articleId &&
      row.parentId === nodeId,
  );
  const { height } = list.getWindowSize();
  const bothFit = (article - node + 1) * TALL_ROW * fontScale ** 2 <= height;
  // An animation would pass over rows whose measuring moves its goal.
  list.scrollToIndex({
    index: bothFit ? node : article,
    viewOffset: bothFit ? 0 : -height / 3,
    animated: false,
  });
}

/** Scrolls until a quarter of the list's frame lies under the row. */
export function makeRoomUnder(
  row: View,
  frame: View,
  list: FlashListRef<ListedRow>,
  animated: boolean,
): void {
  frame.measureInWindow((_left, frameTop, _width, frameHeight) =>
    row.measureInWindow((_rowLeft, top, _rowWidth, height) => {
      const lacking = top + height - (frameTop + frameHeight * 0.75);
      if (lacking <= 0) return;
      const offset = list.getAbsoluteLastScrollOffset() + lacking;
      list.scrollToOffset({ offset, animated });
    }),
  );
}

/** The id of the node whose articles are at the list's top while its own row is not wholly in view. */
export function nodeScrolledPast(list: FlashListRef<ListedRow>): string | null {
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const index = list.getFirstVisibleIndex();
  const layout = list.getLayout(index);
  const [first, next] = list.props.data?.slice(index, index + 2) ?? [];
  // Offsets are rounded, so a row that was landed on may be out by a pixel.
  if (!layout || (first?.kind === 'node' ? layout.y + 2 : 0) > top) return null;
  if (next?.kind === 'article') return next.parentId;
  const hasRoom = layout.y + layout.height - top > TOUCH_TARGET;
  return first?.kind === 'article' && hasRoom ? first.parentId : null;
}
