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
import { leastHeight } from './treeView';
import type { TreeViewProps } from './treeView';
import type { Arrival } from './useTree';

const ROW_STAYS = { disabled: false };

/**
 * Brings the node sought to the top. Where that leaves out of view the node's
 * own article that the user came from, it shows that article instead.
 * An animation would pass over rows whose measuring moves its goal, and
 * `initialScrollIndex` loses its row at large text.
 */
async function land(
  list: FlashListRef<TreeRow>,
  { nodeId, articleId }: Arrival,
  fontScale: number,
): Promise<void> {
  const rows = list.props.data ?? [];
  const node = rows.findIndex(row => row.key === nodeId);
  if (node < 0) return;
  const article = rows.findIndex(
    row => row.key === articleId && row.parentId === nodeId,
  );
  const { height } = list.getWindowSize();
  const leastSpan = rows
    .slice(node, article + 1)
    .reduce((sum, row) => sum + leastHeight(row, fontScale), 0);
  if (leastSpan <= height) {
    await list.scrollToIndex({ index: node, animated: false });
    const [first, last] = [list.getLayout(node), list.getLayout(article)];
    if (!first || !last || last.y + last.height - first.y <= height) return;
  }
  await list.scrollToIndex({
    index: article,
    viewOffset: -height / 3,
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
