import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spoken } from '../../utils/text/format';
import type { Mark } from '../../utils/statute/marks';
import { ui } from '../../utils/wording/ui';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { useIsTextCramped } from '../theme/textSize';
import { TOUCH_TARGET } from '../theme/tokens';
import { MarkedWords } from './MarkedWords';
import { StatuteLabel } from './StatuteLabel';

const LOOKS = {
  page: { level: 1, caption: 'small' },
  listed: { level: 2, caption: 'caption' },
  pinned: { level: 2, caption: 'barChip' },
} as const;

export interface ArticleHeadingProps {
  label: string;
  labelMarks?: readonly Mark[];
  caption?: string;
  captionMarks?: readonly Mark[];
  /** The one article of a page, one among several, or fixed above scrolling text. */
  look?: keyof typeof LOOKS;
  /** Before the label, such as a tick. */
  leading?: ReactNode;
  /** At the far end, such as a star. */
  accessory?: ReactNode;
  onLabel?(): void;
}

function marked(text: string, marks?: readonly Mark[]): ReactNode {
  return marks?.length ? <MarkedWords text={text} marks={marks} /> : text;
}

export function ArticleHeading({
  label,
  labelMarks,
  caption,
  captionMarks,
  look = 'listed',
  leading,
  accessory,
  onLabel,
}: ArticleHeadingProps): ReactElement {
  const type = LOOKS[look];
  const isPinned = look === 'pinned';
  const isStacked = useIsTextCramped() && !isPinned;
  const words = (
    <>
      <StatuteLabel
        isPinned={isPinned}
        headingLevel={type.level}
        accessibilityHint={onLabel && ui.reader.opensAlone}
      >
        {marked(label, labelMarks)}
      </StatuteLabel>
      {!!caption && (
        <AppText selectable={false} variant={type.caption} tone="muted">
          {marked(caption, captionMarks)}
        </AppText>
      )}
    </>
  );
  if (!leading && !accessory && !onLabel)
    return <View style={styles.words}>{words}</View>;
  const filling = [styles.words, isStacked ? styles.across : styles.filling];
  return (
    <View style={[styles.heading, isStacked && styles.stacked]}>
      {leading}
      {onLabel ? (
        // As one accessible element it would hide the heading from a phone's screen reader.
        <Tappable
          accessible={false}
          role="link"
          label={spoken(label, caption)}
          onPress={onLabel}
          style={filling}
        >
          {words}
        </Tappable>
      ) : (
        <View style={filling}>{words}</View>
      )}
      {accessory && <View style={styles.farEnd}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  filling: { flex: 1 },
  stacked: { flexWrap: 'wrap', gap: 0 },
  farEnd: { marginLeft: 'auto' },
  across: { width: '100%' },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: 10,
    minHeight: TOUCH_TARGET,
  },
});
