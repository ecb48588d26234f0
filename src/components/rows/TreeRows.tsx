import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Article, TocNode } from '../../utils/statute/entities';
import { articleRange, excerpt, spoken } from '../../utils/format';
import { ui } from '../../utils/wording/ui';
import { AppText } from '../AppText';
import { MotionView } from '../platform/motion';
import { Reveal } from '../Reveal';
import { Tappable } from '../Tappable';
import { themedStyles, useTheme } from '../theme/Theme';
import { GUTTER, MOTION_MS } from '../theme/tokens';

const SNIPPET_LENGTH = 18;
const TURNING: object = {
  transitionProperty: 'transform',
  transitionDuration: `${MOTION_MS}ms`,
};

function useIndent(depth: number): { paddingLeft: number } {
  return { paddingLeft: 12 + depth * (useTheme().isCramped ? 6 : GUTTER) };
}

interface RowProps {
  depth: number;
  /** Its parent has just been expanded. */
  isEntering: boolean;
}

interface NodeRowProps extends RowProps {
  node: TocNode;
  isExpanded: boolean;
  /** It is the node that the user came here for. */
  isSought: boolean;
  /** Only the row just pressed turns its arrow, or recycled rows would while scrolling. */
  isAnimated: boolean;
  onToggle(node: TocNode): void;
}

export const NodeRow = memo(function NodeRow({
  node,
  depth,
  isEntering,
  isExpanded,
  isSought,
  isAnimated,
  onToggle,
}: NodeRowProps): ReactElement {
  const styles = useStyles();
  const { isCramped } = useTheme();
  const isStill = useReducedMotion() || !isAnimated;
  const range = articleRange(node);
  const words = (
    <>
      <AppText
        variant={depth === 0 ? 'strong' : 'body'}
        tone={isSought ? 'accent' : 'text'}
        style={!isCramped && styles.words}
      >
        {node.title}
      </AppText>
      <AppText variant="caption" tone="muted">
        {range}
      </AppText>
    </>
  );
  return (
    <Reveal from={isEntering ? 'above' : undefined}>
      <Tappable
        label={spoken(node.title, range, ui.contents.level(depth))}
        aria-expanded={isExpanded}
        onPress={() => onToggle(node)}
        style={[styles.row, styles.node, useIndent(depth)]}
      >
        <MotionView
          style={[
            styles.arrow,
            isCramped && styles.largeArrow,
            isExpanded && styles.turned,
            !isStill && styles.turning,
          ]}
        />
        {isCramped ? <View style={styles.words}>{words}</View> : words}
      </Tappable>
    </Reveal>
  );
});

interface ArticleRowProps extends RowProps {
  article: Article;
  isCurrent: boolean;
  onOpen(page: { articleId: string }): void;
}

export const ArticleRow = memo(function ArticleRow({
  article,
  depth,
  isEntering,
  isCurrent,
  onOpen,
}: ArticleRowProps): ReactElement {
  const styles = useStyles();
  const snippet = excerpt(article.text, SNIPPET_LENGTH);
  return (
    <Reveal from={isEntering ? 'above' : undefined}>
      <Tappable
        label={spoken(
          article.label,
          isCurrent && ui.contents.current,
          snippet,
          ui.contents.level(depth),
        )}
        onPress={() => onOpen({ articleId: article.id })}
        style={[
          styles.row,
          isCurrent && styles.current,
          useIndent(depth + 0.625),
        ]}
      >
        <AppText variant="label" tone="accent">
          {article.label}
        </AppText>
        <AppText variant="rowSnippet" tone="muted">
          {snippet}
        </AppText>
      </Tappable>
    </Reveal>
  );
});

const useStyles = themedStyles(colors => ({
  row: {
    paddingRight: GUTTER,
    paddingVertical: 9,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  node: {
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
    transform: [{ rotate: '-45deg' }],
  },
  largeArrow: { width: 14, height: 14 },
  turned: { transform: [{ rotate: '45deg' }] },
  turning: TURNING,
  current: { backgroundColor: colors.softAccent },
  words: { flex: 1 },
}));
