import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { articleRange, spoken } from '../../utils/text/format';
import type { Article, TocNode } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import { AppText } from '../AppText';
import { PlacedText } from '../place/PlacedText';
import { MotionView } from '../platform/motion';
import { rowProps } from '../platform/rowKeys';
import { entering, Reveal, ROW_MOTION_MS } from '../Reveal';
import { expandedState } from '../spokenState';
import { Tappable } from '../Tappable';
import { themedStyles, useTheme } from '../theme/Theme';
import { GUTTER } from '../theme/tokens';
import { ArticleRow } from './ArticleRow';
import { EntryRow } from './EntryRow';

/** On a narrower screen, a range beside the title would leave the title a few characters a line. */
const RANGE_BESIDE_FROM = 350;
const CLOSED = { transform: 'rotate(-45deg)' };
const OPEN = { transform: 'rotate(45deg)' };

function useIndent(depth: number): number {
  return 12 + depth * (useTheme().isCramped ? 6 : 12);
}

interface NodeRowProps {
  node: TocNode;
  depth: number;
  isExpanded: boolean;
  /** It is the node that the user came here for. */
  isSought: boolean;
  /** It was just pressed. Only then is its arrow an animated view, which costs a phone far more than a plain one. */
  isAnimated: boolean;
  onToggle(node: TocNode, isOpening: boolean): void;
  onRead(node: TocNode): void;
}

export const NodeRow = memo(function NodeRow({
  node,
  depth,
  isExpanded,
  isSought,
  isAnimated,
  onToggle,
  onRead,
}: NodeRowProps): ReactElement {
  const styles = useStyles();
  const { isCramped, columnWidth, fontScale } = useTheme();
  const isStacked = columnWidth / fontScale < RANGE_BESIDE_FROM;
  const range = articleRange(node);
  const arrow = [
    styles.arrow,
    isCramped && styles.largeArrow,
    isExpanded ? styles.open : styles.closed,
  ];
  const words = (
    <>
      <PlacedText
        variant={depth === 0 ? 'strong' : 'body'}
        tone={isSought ? 'accent' : 'text'}
        style={!isStacked && styles.words}
      >
        {node.title}
      </PlacedText>
      <AppText variant="caption" tone="muted">
        {range}
      </AppText>
    </>
  );
  return (
    <View style={styles.row}>
      <Tappable
        label={spoken(node.title, range, ui.contents.level(depth))}
        {...expandedState(isExpanded)}
        {...rowProps()}
        onPress={() => onToggle(node, !isExpanded)}
        style={[styles.node, { paddingLeft: useIndent(depth) }]}
      >
        {isAnimated ? (
          <MotionView
            style={[arrow, isExpanded ? styles.opening : styles.closing]}
          />
        ) : (
          <View style={arrow} />
        )}
        {isStacked ? <View style={styles.words}>{words}</View> : words}
      </Tappable>
      <Tappable
        label={spoken(ui.contents.read, node.title)}
        onPress={() => onRead(node)}
        style={styles.read}
      >
        <AppText variant="barChip" tone="muted">
          {ui.contents.read}
        </AppText>
      </Tappable>
    </View>
  );
});

interface LeafRowProps {
  article: Article;
  depth: number;
  isCurrent: boolean;
  isFavorite: boolean;
  onOpen(page: { articleId: string }): void;
}

export const LeafRow = memo(function LeafRow({
  article,
  depth,
  onOpen,
  ...marks
}: LeafRowProps): ReactElement {
  const { panes } = useTheme();
  const row = {
    ...marks,
    indent: useIndent(depth + 1),
    spokenNote: ui.contents.level(depth),
    onPress: () => onOpen({ articleId: article.id }),
  };
  // Beside the text, one line each shows a chapter at a glance.
  return panes ? (
    <EntryRow
      {...row}
      variant="small"
      articleId={article.id}
      label={String(article.number)}
      spokenLabel={article.label}
      title={article.caption}
    />
  ) : (
    <ArticleRow {...row} article={article} lines={1} />
  );
});

/** Lifts from the rows under a node that was pressed: one animation, however many rows have changed. */
export function Veil({ top }: { top: number }): ReactElement {
  const styles = useStyles();
  return <Reveal from="haze" style={[styles.veil, { top }]} />;
}

/** Lies over the list's top edge, and names the chapter and section at the end of `path`. */
export function PinnedHeading({ path }: { path: TocNode[] }): ReactElement {
  const styles = useStyles();
  const titles = path
    .slice(path.findIndex(node => node.level === 'chapter'))
    .map(node => node.title);
  return (
    <AppText testID="pinned-heading" variant="barChip" style={styles.pinned}>
      {titles.join(' › ')}
    </AppText>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  node: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
  },
  // Two borders of a turned square cost a row far less than a vector icon.
  arrow: {
    width: 9,
    height: 9,
    marginLeft: 4,
    marginRight: 5,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.muted,
  },
  largeArrow: { width: 14, height: 14 },
  open: OPEN,
  closed: CLOSED,
  opening: entering(CLOSED, ROW_MOTION_MS),
  closing: entering(OPEN, ROW_MOTION_MS),
  words: { flex: 1 },
  read: { paddingLeft: 12, paddingRight: GUTTER },
  veil: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    opacity: 0,
    pointerEvents: 'none',
    backgroundColor: colors.background,
  },
  pinned: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    paddingHorizontal: GUTTER,
    paddingVertical: 7,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
    fontWeight: '700',
  },
}));
