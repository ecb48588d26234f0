import { useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LayoutChangeEvent, Text, TextProps } from 'react-native';
import { splitParts } from '../../utils/statute/articleParts';
import type { Span } from '../../utils/statute/entities';
import { overlaps } from '../../utils/statute/marks';
import type { Link, Mark } from '../../utils/statute/marks';
import { AppText, statuteSize } from '../AppText';
import { notePress } from '../platform/sheetFocus';
import { isCrampedAt, themedStyles, useTheme } from '../theme/Theme';
import { MarkedWords } from './MarkedWords';
import { spokenMarks } from './spokenMarks';

export interface ArticleTextProps {
  /** One line for each paragraph or item. */
  text: string;
  marks?: readonly Mark[];
  /** The user's own multiple of the system's text size. */
  textSize?: number;
  selectable?: boolean;
  /** Left out, links are plain text. */
  onLink?(link: Link): void;
  /** How far below the parent's top the mark lies that the user came for. */
  onSoughtLayout?(y: number): void;
}

const SOUGHT_FIRST: Mark['kind'][] = [
  'currentMatch',
  'cited',
  'citing',
  'match',
];

interface LineProps
  extends Omit<ArticleTextProps, 'onSoughtLayout'>, TextProps {
  span: Span;
}

function Line({
  text,
  span,
  marks = [],
  textSize = 1,
  selectable = true,
  onLink,
  style,
  ...props
}: LineProps): ReactElement {
  const line = useRef<Text>(null);
  const follow = (link: Link): void => {
    // On a phone a link is no view, so the screen reader returns to its line.
    notePress({ currentTarget: line.current });
    onLink?.(link);
  };
  return (
    <AppText
      ref={line}
      selectable={selectable}
      variant="statute"
      style={[statuteSize(textSize), style]}
      {...props}
    >
      {marks.some(mark => overlaps(mark, span)) ? (
        <MarkedWords
          text={text}
          marks={marks}
          span={span}
          onLink={onLink && follow}
        />
      ) : (
        text.slice(span.start, span.end)
      )}
    </AppText>
  );
}

/** Paragraphs and hanging items, as siblings in the parent's layout. */
export function ArticleText({
  onSoughtLayout,
  ...lines
}: ArticleTextProps): ReactElement[] {
  const styles = useStyles();
  const { columnWidth, fontScale } = useTheme();
  const { text, marks = [], textSize = 1 } = lines;
  const isCramped = isCrampedAt(columnWidth, fontScale * textSize);
  const sought =
    SOUGHT_FIRST.flatMap(kind => marks.filter(mark => mark.kind === kind))[0]
      ?.start ?? -1;

  return splitParts(text).map((part, index) => {
    const { start, end, marker } = part;
    const isCited = marks.some(
      mark => mark.kind === 'cited' && overlaps(mark, part),
    );
    const onLayout =
      onSoughtLayout && sought >= start && sought < end
        ? ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
            onSoughtLayout(
              layout.y + (layout.height * (sought - start)) / (end - start),
            )
        : undefined;
    // A layout is reported only by a new or resized view.
    const key = onLayout ? sought + text : index;
    const block = { testID: isCited ? 'marked-part' : 'part', onLayout };
    const style = [styles.part, isCited && styles.cited];
    // At large sizes the marker would take the whole line.
    const body = { start: isCramped ? start : start + marker.length, end };
    const speech = spokenMarks(text, marks, body);
    return body.start === start ? (
      <Line
        key={key}
        {...lines}
        {...block}
        {...speech}
        span={body}
        style={style}
      />
    ) : (
      <View key={key} {...block} style={[style, styles.item]}>
        <Line {...lines} span={{ start, end: body.start }} />
        <Line {...lines} {...speech} span={body} style={styles.body} />
      </View>
    );
  });
}

const useStyles = themedStyles(colors => ({
  part: { marginHorizontal: -8, paddingHorizontal: 8, paddingVertical: 4 },
  cited: { backgroundColor: colors.softAccent },
  item: { flexDirection: 'row' },
  body: { flex: 1 },
}));
