import { use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { spoken } from '../../utils/text/format';
import type { MarkedText } from '../../utils/statute/marks';
import { ui } from '../../utils/wording/ui';
import { enlarged, ROW_LINE, ROW_SIZE } from '../AppText';
import type { TextVariant } from '../AppText';
import { MarkedWords } from '../article/MarkedWords';
import { PlacedText } from '../place/PlacedText';
import { rowProps } from '../platform/rowKeys';
import { scaled } from '../platform/textScale';
import { Tappable } from '../Tappable';
import { TextSize } from '../theme/textSize';
import { themedStyles, useTheme } from '../theme/Theme';
import { fonts, GUTTER, TOUCH_TARGET } from '../theme/tokens';
import { useOpenArticle } from './openArticle';

const SNIPPET_SIZE = 14;
const PADDING = 9;
const BORDER = 1;

/** The height of a row of two lines. */
export function leastRowHeight(fontScale: number): number {
  return BORDER + 2 * PADDING + 2 * ROW_LINE * fontScale;
}

type Words = MarkedText | string;

export interface EntryRowProps {
  /** The article that it opens. The row is marked while that is open beside it. */
  articleId?: string;
  /** A small line above the title. */
  overline?: string;
  /** The overline is muted, and not in the accent colour. */
  isOverlineQuiet?: boolean;
  /** Before the title, in the accent colour. */
  label?: string;
  /** Spoken in its place. */
  spokenLabel?: string;
  title: Words;
  /** Beside the title: where the entry is from. */
  context?: string;
  snippet?: Words;
  footnote?: string;
  /** Spoken last, and not shown. */
  spokenNote?: string;
  isFavorite?: boolean;
  isCurrent?: boolean;
  /** The title's. */
  variant?: TextVariant;
  /** From the row's edge to its words. */
  indent?: number;
  /** How much narrower than the screen's column the row is, as in a card. */
  inset?: number;
  onPress(): void;
  /** A control of its own at the far end. */
  accessory?: ReactNode;
}

function plain(words?: Words): string | undefined {
  return typeof words === 'object' ? words.text : words;
}

function marked(words: Words): ReactNode {
  return typeof words === 'object' ? <MarkedWords {...words} /> : words;
}

/** How many characters of the snippet's size fit on a line of the row. */
export function useLineLength({
  inset = 0,
  indent = GUTTER,
  accessory,
}: Pick<EntryRowProps, 'inset' | 'indent' | 'accessory'>): number {
  const { columnWidth, fontScale } = useTheme();
  const width =
    columnWidth - inset - indent - (accessory ? TOUCH_TARGET : GUTTER);
  return Math.floor(width / (SNIPPET_SIZE * fontScale * use(TextSize)));
}

/** A row of a list. All its lines are one text, which a phone measures and draws as one view. */
export function EntryRow({
  articleId,
  overline,
  isOverlineQuiet,
  label,
  spokenLabel = label,
  title,
  context,
  snippet,
  footnote,
  spokenNote,
  isFavorite,
  isCurrent,
  variant = 'rowTitle',
  indent,
  inset,
  onPress,
  accessory,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const lineLength = useLineLength({ inset, indent, accessory });
  const textSize = use(TextSize);
  // A context that does not fit beside the title moves down whole.
  const gap =
    [label, plain(title), context].join(' ').length > lineLength ? '\n' : '  ';
  const isOpen = useOpenArticle(id => id !== undefined && id === articleId);
  const isMarked = isOpen || isCurrent;
  const frame = [styles.frame, isMarked && styles.current];
  const entry = (
    <Tappable
      label={spoken(
        overline,
        spokenLabel,
        isMarked && ui.reader.current,
        plain(title),
        isFavorite && ui.reader.isFavorite,
        context,
        plain(snippet),
        footnote,
        spokenNote,
      )}
      onPress={onPress}
      {...rowProps(articleId === undefined ? undefined : { isOpen })}
      style={[
        styles.entry,
        accessory ? styles.beside : frame,
        indent !== undefined && { paddingLeft: indent },
      ]}
    >
      <PlacedText
        variant={variant}
        style={snippet !== undefined && enlarged(ROW_SIZE, ROW_LINE, textSize)}
      >
        {overline !== undefined && (
          <Text
            style={[styles.aside, !isOverlineQuiet && styles.label]}
          >{`${overline}\n`}</Text>
        )}
        {label !== undefined && <Text style={styles.label}>{`${label} `}</Text>}
        {marked(title)}
        {isFavorite && <Text style={styles.aside}> ★</Text>}
        {context !== undefined && (
          <Text style={styles.aside}>{gap + context}</Text>
        )}
        {snippet !== undefined && (
          <Text
            style={[
              styles.snippet,
              { fontSize: scaled(SNIPPET_SIZE * textSize) },
            ]}
          >
            {'\n'}
            {marked(snippet)}
          </Text>
        )}
        {footnote !== undefined && (
          <Text style={styles.aside}>{`\n${footnote}`}</Text>
        )}
      </PlacedText>
    </Tappable>
  );
  if (!accessory) return entry;
  return (
    <View style={[frame, styles.pair]}>
      {entry}
      {accessory}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    borderTopWidth: BORDER,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  current: { backgroundColor: colors.softAccent },
  entry: {
    paddingLeft: GUTTER,
    paddingRight: GUTTER,
    paddingVertical: PADDING,
  },
  pair: { flexDirection: 'row', alignItems: 'center' },
  beside: { flex: 1, paddingRight: 0 },
  label: { color: colors.accent },
  aside: { color: colors.muted, fontSize: scaled(13), fontWeight: '400' },
  snippet: {
    color: colors.muted,
    fontFamily: fonts.serif,
    fontWeight: '400',
  },
}));
