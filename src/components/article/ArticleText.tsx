import { Fragment, use, useRef } from 'react';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { Text, TextProps } from 'react-native';
import { spoken } from '../../utils/text/format';
import {
  hasSeveralParagraphs,
  pinpointLabel,
  splitParts,
} from '../../utils/statute/articleParts';
import type { Span } from '../../utils/statute/entities';
import { overlaps } from '../../utils/statute/marks';
import type { Link, Mark } from '../../utils/statute/marks';
import { AppText, enlarged } from '../AppText';
import { PlacedText } from '../place/PlacedText';
import { notePress } from '../platform/sheetFocus';
import { choiceState } from '../spokenState';
import { Tappable } from '../Tappable';
import {
  MARGIN,
  STATUTE_LINE,
  STATUTE_SIZE,
  TextSize,
  useIsTextCramped,
} from '../theme/textSize';
import { themedStyles, useTheme } from '../theme/Theme';
import { MarkedWords } from './MarkedWords';
import { spokenMarks } from './spokenMarks';

export interface ArticleTextProps {
  /** One line for each paragraph or item. */
  text: string;
  marks?: readonly Mark[];
  /** The text is a whole article, whose paragraphs can be counted. */
  isNumbered?: boolean;
  selectable?: boolean;
  /** Left out, links are plain text. */
  onLink?(link: Link): void;
  /** Makes each of several parts a choice. Those marked as cited are the picked ones. */
  onPick?(part: number): void;
}

/** How far a part's tint reaches into the margin. */
const TINT = 6;
const SPACING = 6;

interface LineProps extends ArticleTextProps, TextProps {
  span: Span;
}

function Line({
  text,
  span,
  marks = [],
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
      style={[enlarged(STATUTE_SIZE, STATUTE_LINE, use(TextSize)), style]}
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

/** In the margin, level with the line that follows it, and taking no room. It is no part of the text, so it is neither copied nor spoken. */
function ParagraphNumber({ number }: { number: number }): ReactElement {
  const styles = useStyles();
  const height = STATUTE_LINE * useTheme().fontScale * use(TextSize);
  return (
    <View
      aria-hidden
      style={[styles.margin, { height, marginBottom: -height }]}
    >
      <AppText
        testID="paragraph-number"
        selectable={false}
        variant="barCaption"
        tone="muted"
      >
        {number}
      </AppText>
    </View>
  );
}

/** Paragraphs and hanging items, as siblings in the parent's layout. */
export function ArticleText({
  isNumbered,
  onPick,
  ...props
}: ArticleTextProps): ReactElement[] {
  const styles = useStyles();
  const isCramped = useIsTextCramped();
  const lines = onPick ? { ...props, selectable: false } : props;
  const { text, marks = [] } = lines;
  const parts = splitParts(text);
  const hasNumbers = isNumbered && hasSeveralParagraphs(parts);
  // Spreading a handful of characters would leave holes.
  const flush = !isCramped && styles.flush;

  return parts.map((part, index) => {
    const { start, end, marker } = part;
    const isCited = marks.some(
      mark => mark.kind === 'cited' && overlaps(mark, part),
    );
    const block = { testID: isCited ? 'marked-part' : 'part' };
    const number = hasNumbers && part.item === null && (
      <ParagraphNumber number={part.paragraph} />
    );
    const style = [styles.part, isCited && styles.cited];
    // At large sizes the marker would take the whole line.
    const body = { start: isCramped ? start : start + marker.length, end };
    const speech = spokenMarks(text, marks, body);
    const words =
      body.start === start ? (
        <Line
          {...lines}
          {...block}
          {...speech}
          span={body}
          style={[style, flush]}
        />
      ) : (
        <View {...block} style={[style, styles.item]}>
          <Line {...lines} span={{ start, end: body.start }} />
          <Line
            {...lines}
            {...speech}
            span={body}
            style={[styles.body, flush]}
          />
        </View>
      );
    // A page turn reuses the words' view, whether or not they have a number.
    return onPick && parts.length > 1 ? (
      <Tappable
        key={index}
        label={spoken(pinpointLabel(part, parts), text.slice(start, end))}
        {...choiceState('checkbox', isCited)}
        onPress={() => onPick(index)}
        style={styles.choice}
      >
        {number}
        {words}
      </Tappable>
    ) : (
      <Fragment key={index}>
        {number}
        {words}
      </Fragment>
    );
  });
}

const useStyles = themedStyles(colors => ({
  choice: { marginHorizontal: -TINT, paddingHorizontal: TINT },
  part: {
    marginHorizontal: -TINT,
    paddingHorizontal: TINT,
    paddingVertical: SPACING,
  },
  // Android justifies only at spaces, of which Chinese has none.
  flush: { textAlign: Platform.OS === 'android' ? 'auto' : 'justify' },
  cited: { backgroundColor: colors.softAccent },
  item: { flexDirection: 'row' },
  body: { flex: 1 },
  margin: {
    top: SPACING,
    left: -MARGIN,
    width: MARGIN - TINT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 1,
  },
}));
