import type { FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { List } from '../../components/List';
import { Reveal } from '../../components/Reveal';
import { PinnedHeading } from '../../components/rows/TreeRows';
import { useTheme } from '../../components/theme/Theme';
import { TOUCH_TARGET } from '../../components/theme/tokens';
import { useLibrary } from '../../store';
import type { TreeRow } from './contentsTree';
import type { TreeViewProps } from './treeView';
import type { Arrival } from './useTree';

const ROW_STAYS = { disabled: false };
/** An article's row with its caption wrapped. Larger text makes lines both higher and more. */
const TALL_ROW = 86;

/**
 * Brings the node sought to the top. Where that might leave out of view the
 * node's own article that the user came from, it shows that article instead.
 */
function land(
  list: FlashListRef<TreeRow>,
  { nodeId, articleId }: Arrival,
  fontScale: number,
): void {
  const rows = list.props.data ?? [];
  const node = rows.findIndex(row => row.key === nodeId);
  if (node < 0) return;
  const article = rows.findIndex(
    row => row.key === articleId && row.parentId === nodeId,
  );
  const { height } = list.getWindowSize();
  const bothFit = (article - node + 1) * TALL_ROW * fontScale ** 2 <= height;
  // An animation passes over rows whose measuring moves its goal, and `initialScrollIndex` loses high rows.
  list.scrollToIndex({
    index: bothFit ? node : article,
    viewOffset: bothFit ? 0 : -height / 3,
    animated: false,
  });
}

/** The id of the node whose articles are at the list's top while its own row is not wholly in view. */
function nodeScrolledPast(list: FlashListRef<TreeRow>): string | null {
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const index = list.getFirstVisibleIndex();
  const layout = list.getLayout(index);
  const [first, next] = list.props.data?.slice(index, index + 2) ?? [];
  if (!layout || !first) return null;
  // Offsets are rounded, so a row that was landed on may be out by a pixel.
  if (first.kind === 'node' && top < layout.y + 2) return null;
  if (next?.kind === 'article') return next.parentId;
  const hidesNoNode = layout.y + layout.height - top > TOUCH_TARGET;
  return first.kind === 'article' && hidesNoNode ? first.parentId : null;
}

/** The tree on FlashList, which can hold a whole law and open at any row. */
export function RecycledTree({
  ref,
  tree: { rows, arrival, toggledId },
  header,
  draw,
}: TreeViewProps): ReactElement {
  const library = useLibrary();
  const { fontScale } = useTheme();
  const list = useRef<FlashListRef<TreeRow>>(null);
  const [pinnedId, setPinnedId] = useState<string | null>(null);

  useImperativeHandle(ref, () => ({
    scrollBy: (distance, animated) =>
      list.current?.scrollToOffset({
        offset: list.current.getAbsoluteLastScrollOffset() + distance,
        animated,
      }),
  }));

  return (
    <>
      {pinnedId !== null && <PinnedHeading path={library.pathTo(pinnedId)} />}
      <List
        ref={list}
        testID="contents"
        ListHeaderComponent={header}
        data={rows}
        renderItem={({ item }) => (
          <Reveal from={item.parentId === toggledId ? 'above' : undefined}>
            {draw(item)}
          </Reveal>
        )}
        maintainVisibleContentPosition={ROW_STAYS}
        onLoad={() => list.current && land(list.current, arrival, fontScale)}
        onScroll={() =>
          setPinnedId(list.current && nodeScrolledPast(list.current))
        }
      />
    </>
  );
}
