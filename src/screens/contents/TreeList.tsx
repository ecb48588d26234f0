import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../components/platform/motion';
import { List } from '../../components/List';
import type { ListHandle } from '../../components/List';
import {
  LeafRow,
  NodeRow,
  PinnedHeading,
  Veil,
} from '../../components/rows/TreeRows';
import { useFavoriteIds, useLibrary } from '../../store';
import type { Article, TocNode } from '../../utils/statute/entities';
import { articleIdOf } from '../../utils/statute/library';
import { useOpen } from '../navigation/useOpen';
import type { TreeRow } from './contentsTree';
import { landingOf, nodeScrolledPast } from './treePlaces';
import type { Tree } from './useTree';

/** The share of the list's height that an opened node's children get at least. */
const CHILDREN_SHARE = 0.25;

/** The node that the user last pressed, and where in the view its row ended. */
interface Pressed {
  id: string;
  bottom: number;
  /** Each press gets a new veil. */
  count: number;
}

interface TreeListProps {
  tree: Tree;
  marked?: Article;
  header: ReactElement;
}

export function TreeList({
  tree: { rows, arrival, expanded, toggle },
  marked,
  header,
}: TreeListProps): ReactElement {
  const library = useLibrary();
  const open = useOpen();
  const favoriteIds = useFavoriteIds();
  const animated = !useReducedMotion();
  const list = useRef<ListHandle>(null);
  const [pinnedId, setPinnedId] = useState<string | null>(null);
  const [pressed, setPressed] = useState<Pressed>();

  const onToggle = ({ id }: TocNode, isOpening: boolean): void => {
    toggle(id);
    const bottom = list.current?.bottomOf(id) ?? 0;
    if (animated)
      setPressed(last => ({ id, bottom, count: (last?.count ?? 0) + 1 }));
    if (!isOpening) return;
    // The list can scroll that far only once it holds the children.
    requestAnimationFrame(() =>
      list.current?.makeRoomUnder(id, CHILDREN_SHARE, animated),
    );
  };
  const onRead = ({ id, lawId, firstArticleNo }: TocNode): void =>
    open.scroll({ articleId: articleIdOf(lawId, firstArticleNo), nodeId: id });

  const renderRow = (row: TreeRow): ReactElement =>
    row.kind === 'node' ? (
      <NodeRow
        node={row.node}
        depth={row.depth}
        isExpanded={expanded.has(row.key)}
        isSought={row.key === arrival.nodeId}
        isAnimated={row.key === pressed?.id}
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

  return (
    <View style={styles.frame}>
      {pinnedId !== null && <PinnedHeading path={library.pathTo(pinnedId)} />}
      <List
        ref={list}
        testID="contents"
        header={header}
        data={rows}
        start={landingOf(rows, arrival)}
        renderRow={renderRow}
        // As a kind of their own, the first articles would be guessed so high as to push the rows below out, only to draw them again.
        getItemType={() => 'row'}
        onEdge={edge => setPinnedId(nodeScrolledPast(rows, edge))}
      />
      {pressed && <Veil key={pressed.count} top={pressed.bottom} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
