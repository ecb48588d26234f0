import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LayoutChangeEvent, TextProps } from 'react-native';
import { splitParts } from '../../utils/statute/articleParts';
import type { Span } from '../../utils/statute/entities';
import { overlaps } from '../../utils/statute/marks';
import type { Link, Mark } from '../../utils/statute/marks';
import { AppText, statuteSize } from '../AppText';
import { themedStyles, useTheme } from '../theme/Theme';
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

/** Paragraphs and hanging items, as siblings in the parent's layout. */
export function ArticleText({
  text,
  marks = [],
  textSize = 1,
  selectable = true,
  onLink,
  onSoughtLayout,
}: ArticleTextProps): ReactElement[] {
  const styles = useStyles();
  const { isCramped } = useTheme();
  const sought =
    SOUGHT_FIRST.flatMap(kind => marks.filter(mark => mark.kind === kind))[0]
      ?.start ?? -1;

  const line = (
    span: Span,
    { style, ...props }: TextProps = {},
    key?: string | number,
  ): ReactElement => (
    <AppText
      key={key}
      selectable={selectable}
      variant="statute"
      style={[statuteSize(textSize), style]}
      {...props}
    >
      {marks.some(mark => overlaps(mark, span)) ? (
        <MarkedWords text={text} marks={marks} span={span} onLink={onLink} />
      ) : (
        text.slice(span.start, span.end)
      )}
    </AppText>
  );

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
      line(body, { ...block, ...speech, style }, key)
    ) : (
      <View key={key} {...block} style={[style, styles.item]}>
        {line({ start, end: body.start })}
        {line(body, { ...speech, style: styles.body })}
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
