import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../components/platform/motion';
import { List } from '../../components/List';
import type { ListHandle } from '../../components/List';
import { Reveal } from '../../components/Reveal';
import {
  LeafRow,
  NodeRow,
  PinnedHeading,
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

interface TreeListProps {
  tree: Tree;
  marked?: Article;
  header: ReactElement;
}

export function TreeList({
  tree: { rows, arrival, expanded, toggledId, toggle },
  marked,
  header,
}: TreeListProps): ReactElement {
  const library = useLibrary();
  const open = useOpen();
  const favoriteIds = useFavoriteIds();
  const animated = !useReducedMotion();
  const list = useRef<ListHandle>(null);
  const [pinnedId, setPinnedId] = useState<string | null>(null);

  const onToggle = ({ id }: TocNode, isOpening: boolean): void => {
    toggle(id);
    if (!isOpening) return;
    // The list can scroll that far only once it holds the children.
    requestAnimationFrame(() =>
      list.current?.makeRoomUnder(id, CHILDREN_SHARE, animated),
    );
  };
  const onRead = ({ id, lawId, firstArticleNo }: TocNode): void =>
    open.scroll({ articleId: articleIdOf(lawId, firstArticleNo), nodeId: id });

  const renderRow = (row: TreeRow): ReactElement => (
    <Reveal from={row.parentId === toggledId ? 'above' : undefined}>
      {row.kind === 'node' ? (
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
      )}
    </Reveal>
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
        onEdge={edge => setPinnedId(nodeScrolledPast(rows, edge))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
