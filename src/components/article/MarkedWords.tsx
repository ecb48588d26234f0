import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { Span } from '../../utils/statute/entities';
import { isLink, isTint, runsOf } from '../../utils/statute/marks';
import type { Link, MarkedText } from '../../utils/statute/marks';
import { pressOnKey } from '../platform/keyboard';
import { isStrayTap } from '../strayTap';
import { themedStyles } from '../theme/Theme';

interface MarkedWordsProps extends MarkedText {
  /** The stretch to draw; all of the text if left out. */
  span?: Span;
  /** Left out, links are plain text. */
  onLink?(link: Link): void;
}

/** Inline: goes inside a text component. */
export function MarkedWords({
  text,
  marks,
  span,
  onLink,
}: MarkedWordsProps): ReactNode {
  const styles = useStyles();
  const whole = span ?? { start: 0, end: text.length };
  const tints = marks.filter(isTint);
  const tinted = (stretch: Span): ReactNode[] =>
    runsOf(stretch, tints).map(({ start, end, mark }, index) =>
      mark ? (
        <Text
          key={index}
          testID={mark.kind === 'match' ? 'highlight' : mark.kind}
          style={styles[mark.kind]}
        >
          {text.slice(start, end)}
        </Text>
      ) : (
        text.slice(start, end)
      ),
    );
  if (!onLink) return tinted(whole);

  return runsOf(whole, marks.filter(isLink)).map((run, index) => {
    const link = run.mark;
    if (!link) return tinted(run);
    const follow = (): void => onLink(link);
    return (
      <Text
        key={index}
        role="link"
        onPress={event => {
          if (!isStrayTap(event)) follow();
        }}
        {...pressOnKey('Enter', follow)}
        style={styles[link.kind]}
      >
        {tinted(run)}
      </Text>
    );
  });
}

const useStyles = themedStyles(colors => ({
  reference: { color: colors.accent, textDecorationLine: 'underline' },
  term: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.muted,
  },
  match: { color: colors.text, backgroundColor: colors.highlight },
  currentMatch: { color: colors.surface, backgroundColor: colors.accent },
  citing: { backgroundColor: colors.highlight },
  added: { backgroundColor: colors.highlight, textDecorationLine: 'underline' },
  removed: { color: colors.muted, textDecorationLine: 'line-through' },
}));
