import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { LeafRow, NodeRow } from '../../components/rows/TreeRows';
import { useFavoriteIds } from '../../store';
import type { Article, TocNode } from '../../utils/statute/entities';
import { articleIdOf } from '../../utils/statute/library';
import { useOpen } from '../navigation/useOpen';
import type { TreeRow } from './contentsTree';
import { PlainTree } from './PlainTree';
import { RecycledTree } from './RecycledTree';
import type { TreeScroller } from './treeView';
import type { Tree } from './useTree';

/** The share of the list's height that an opened node's children get at least. */
const CHILDREN_SHARE = 0.25;

interface TreeListProps {
  tree: Tree;
  marked?: Article;
  header: ReactElement;
}

export function TreeList({
  tree,
  marked,
  header,
}: TreeListProps): ReactElement {
  const { arrival, expanded, toggledId, toggle } = tree;
  const open = useOpen();
  const favoriteIds = useFavoriteIds(useIsFocused());
  const animated = !useReducedMotion();
  const frame = useRef<View>(null);
  const scroller = useRef<TreeScroller>(null);

  const makeRoomUnder = (row: View): void =>
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      row.measureInWindow((_rowX, top, _rowWidth, height) => {
        const room = frameTop + frameHeight - (top + height);
        const lacking = frameHeight * CHILDREN_SHARE - room;
        if (lacking > 0) scroller.current?.scrollBy(lacking, animated);
      }),
    );
  const onToggle = (node: TocNode, opening: View | null): void => {
    toggle(node.id);
    // The list can scroll that far only once it holds the children.
    if (opening) requestAnimationFrame(() => makeRoomUnder(opening));
  };
  const onRead = ({ id, lawId, firstArticleNo }: TocNode): void =>
    open.scroll({ articleId: articleIdOf(lawId, firstArticleNo), nodeId: id });

  const draw = (row: TreeRow): ReactElement =>
    row.kind === 'node' ? (
      <NodeRow
        node={row.node}
        depth={row.depth}
        isExpanded={expanded.has(row.key)}
        isSought={row.key === arrival.nodeId}
        isAnimated={animated && row.key === toggledId}
        onToggle={onToggle}
        onRead={onRead}
      />
    ) : (
      <LeafRow
        article={row.article}
        depth={row.depth}
        isCurrent={row.article === marked}
        isFavorite={favoriteIds.has(row.key)}
        onOpen={open.reader}
      />
    );

  const TreeView = tree.isRecycled ? RecycledTree : PlainTree;
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <TreeView
        // An earlier arrival's measurements would mislead the landing.
        key={tree.arrivals}
        ref={scroller}
        tree={tree}
        header={header}
        draw={draw}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
