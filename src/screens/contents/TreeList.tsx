import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { Fragment, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { List } from '../../components/List';
import { Reveal } from '../../components/Reveal';
import {
  LeafRow,
  NodeRow,
  PinnedHeading,
} from '../../components/rows/TreeRows';
import { useTheme } from '../../components/theme/Theme';
import { useFavoriteIds, useLibrary } from '../../store';
import { articleIdOf } from '../../utils/statute/library';
import type { Article, TocNode } from '../../utils/statute/entities';
import { useOpen } from '../navigation/useOpen';
import type { TreeRow } from './contentsTree';
import { END, land, makeRoomUnder, nodeScrolledPast } from './treeScrolling';
import type { ListedRow } from './treeScrolling';
import type { Tree } from './useTree';

/** About as many rows as a phone shows at the usual text size. */
const SCREENFUL = 13;

/** Children are grouped under their node, so that they slide in as one. */
function branch(
  rows: TreeRow[],
  parentId: string | null,
  toggledId: string | undefined,
  draw: (row: TreeRow) => ReactElement,
): ReactElement | null {
  const children = rows.filter(row => row.parentId === parentId);
  if (children.length === 0) return null;
  return (
    <Reveal from={parentId === toggledId ? 'above' : undefined}>
      {children.map(row => (
        <Fragment key={row.key}>
          {draw(row)}
          {branch(rows, row.key, toggledId, draw)}
        </Fragment>
      ))}
    </Reveal>
  );
}

interface TreeListProps {
  tree: Tree;
  marked?: Article;
  /** Shown above the first row. */
  children: ReactNode;
}

/** The tree as one arrival finds it. A new list for each has no earlier measurements to mislead it. */
export function TreeList({
  tree: { rows, arrival, expanded, toggledId, toggle },
  marked,
  children,
}: TreeListProps): ReactElement {
  const library = useLibrary();
  const open = useOpen();
  const favoriteIds = useFavoriteIds(useIsFocused());
  const { fontScale } = useTheme();
  const animated = !useReducedMotion();
  const frame = useRef<View>(null);
  const list = useRef<FlashListRef<ListedRow>>(null);
  const isFromTop = arrival.nodeId === undefined;
  const [pinnedId, setPinnedId] = useState<string | null>(null);

  const onToggle = (node: TocNode, opening: View | null): void => {
    toggle(node.id);
    requestAnimationFrame(() => {
      if (opening && frame.current && list.current)
        makeRoomUnder(opening, frame.current, list.current, animated);
    });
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

  // FlashList lays its rows out in several passes. Seen from the top, the first screenful needs only one, as plain views.
  const plainCount = isFromTop ? Math.ceil(SCREENFUL / fontScale) : 0;
  const plain = rows.slice(0, plainCount);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      {pinnedId !== null && <PinnedHeading path={library.pathTo(pinnedId)} />}
      <List
        ref={list}
        testID="contents"
        ListHeaderComponent={
          <>
            {children}
            {branch(plain, null, toggledId, draw)}
          </>
        }
        data={[...rows.slice(plainCount), END]}
        renderItem={({ item }) =>
          item.kind === 'end' ? null : (
            <Reveal from={item.parentId === toggledId ? 'above' : undefined}>
              {draw(item)}
            </Reveal>
          )
        }
        onLoad={() => list.current && land(list.current, arrival, fontScale)}
        // Only after a landing are there rows above whose height is a guess.
        maintainVisibleContentPosition={{ disabled: isFromTop }}
        onScroll={() =>
          setPinnedId(list.current && nodeScrolledPast(list.current))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
