import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Article, TocNode } from '../../utils/entities';
import { articleRange, excerpt, spoken } from '../../utils/format';
import { ui } from '../../utils/wording/ui';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MotionView } from '../platform/motion';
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

interface NodeRowProps {
  node: TocNode;
  depth: number;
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
  isExpanded,
  isSought,
  isAnimated,
  onToggle,
}: NodeRowProps): ReactElement {
  const styles = useStyles();
  const { isCramped } = useTheme();
  const isStill = useReducedMotion() || !isAnimated;
  const range = articleRange(node);
  return (
    <Tappable
      label={spoken(node.title, range, ui.contents.level(depth))}
      aria-expanded={isExpanded}
      onPress={() => onToggle(node)}
      style={[styles.row, styles.node, useIndent(depth)]}
    >
      <MotionView
        style={[isExpanded && styles.turned, !isStill && styles.turning]}
      >
        <Icon name="right" tone="muted" size={20} />
      </MotionView>
      <View style={[styles.words, !isCramped && styles.sideBySide]}>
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
      </View>
    </Tappable>
  );
});

interface ArticleRowProps {
  article: Article;
  depth: number;
  isCurrent: boolean;
  onOpen(article: Article): void;
}

export const ArticleRow = memo(function ArticleRow({
  article,
  depth,
  isCurrent,
  onOpen,
}: ArticleRowProps): ReactElement {
  const styles = useStyles();
  const snippet = excerpt(article.text, SNIPPET_LENGTH);
  return (
    <Tappable
      label={spoken(
        article.label,
        isCurrent && ui.contents.current,
        snippet,
        ui.contents.level(depth),
      )}
      onPress={() => onOpen(article)}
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
    gap: 6,
    paddingVertical: 12,
  },
  turned: { transform: [{ rotate: '90deg' }] },
  turning: TURNING,
  current: { backgroundColor: colors.softAccent },
  words: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 8 },
}));
