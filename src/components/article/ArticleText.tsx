import { useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Text, TextProps } from 'react-native';
import { splitParts } from '../../utils/statute/articleParts';
import type { Span } from '../../utils/statute/entities';
import { overlaps } from '../../utils/statute/marks';
import type { Link, Mark } from '../../utils/statute/marks';
import { statuteSize } from '../AppText';
import { PlacedText } from '../place/PlacedText';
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
}

interface LineProps extends ArticleTextProps, TextProps {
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
    <PlacedText
      ref={line}
      start={span.start}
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
    </PlacedText>
  );
}

/** Paragraphs and hanging items, as siblings in the parent's layout. */
export function ArticleText(lines: ArticleTextProps): ReactElement[] {
  const styles = useStyles();
  const { columnWidth, fontScale } = useTheme();
  const { text, marks = [], textSize = 1 } = lines;
  const isCramped = isCrampedAt(columnWidth, fontScale * textSize);

  return splitParts(text).map((part, index) => {
    const { start, end, marker } = part;
    const isCited = marks.some(
      mark => mark.kind === 'cited' && overlaps(mark, part),
    );
    const block = { testID: isCited ? 'marked-part' : 'part' };
    const style = [styles.part, isCited && styles.cited];
    // At large sizes the marker would take the whole line.
    const body = { start: isCramped ? start : start + marker.length, end };
    const speech = spokenMarks(text, marks, body);
    return body.start === start ? (
      <Line
        key={index}
        {...lines}
        {...block}
        {...speech}
        span={body}
        style={style}
      />
    ) : (
      <View key={index} {...block} style={[style, styles.item]}>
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
