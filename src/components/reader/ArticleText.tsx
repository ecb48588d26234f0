import { memo } from 'react';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { splitParts } from '../../utils/statute/articleParts';
import type { Article, Reference, Span } from '../../utils/statute/entities';
import { textRuns } from '../../utils/textRuns';
import { AppText } from '../AppText';
import { Highlighted } from '../Highlighted';
import { pressOnKey } from '../platform/keyboard';
import { themedStyles, useTheme } from '../theme/Theme';

interface ArticleTextProps {
  article: Article;
  highlights?: readonly Span[];
  markedParts?: readonly number[];
  /** Left out, references are plain text. */
  onReference?(reference: Reference): void;
  /** How far below the parent's top the first marked part, or else the first highlight, lies. */
  onSoughtLayout?(y: number): void;
}

/** An article's paragraphs and hanging items, as siblings in the parent's layout. */
export const ArticleText = memo(function ArticleText({
  article,
  highlights = [],
  markedParts = [],
  onReference,
  onSoughtLayout,
}: ArticleTextProps): ReactElement[] {
  const styles = useStyles();
  const { isCramped } = useTheme();
  const parts = splitParts(article.text);
  const references = onReference ? (article.references ?? []) : [];
  const sought =
    parts.find((_, index) => markedParts.includes(index))?.start ??
    highlights[0]?.start;

  const line = (span: Span, isBody: boolean): ReactElement => (
    <AppText selectable variant="statute" style={isBody && styles.body}>
      {textRuns(article.text, span, references, highlights).map(
        ({ segments, reference }, index) => {
          if (!reference)
            return <Highlighted key={index} segments={segments} />;
          const follow = (): void => onReference?.(reference);
          return (
            <Text
              key={index}
              role="link"
              onPress={follow}
              {...pressOnKey('Enter', follow)}
              style={styles.link}
            >
              <Highlighted segments={segments} />
            </Text>
          );
        },
      )}
    </AppText>
  );

  return parts.map(({ start, end, marker }, index) => {
    // At large sizes the marker would take the whole line.
    const bodyStart = isCramped ? start : start + marker.length;
    const isMarked = markedParts.includes(index);
    const reportSought =
      sought !== undefined && sought >= start && sought < end
        ? ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
            onSoughtLayout?.(
              layout.y + (layout.height * (sought - start)) / (end - start),
            )
        : undefined;
    return (
      <View
        // A layout is reported only by a new or resized view.
        key={reportSought ? `${article.id}-${sought}` : index}
        testID={isMarked ? 'marked-part' : 'part'}
        onLayout={reportSought}
        style={[styles.part, isMarked && styles.marked]}
      >
        {bodyStart > start && line({ start, end: bodyStart }, false)}
        {line({ start: bodyStart, end }, true)}
      </View>
    );
  });
});

const useStyles = themedStyles(colors => ({
  part: {
    flexDirection: 'row',
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  marked: { backgroundColor: colors.softAccent },
  body: { flex: 1 },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
