import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { scrollWords } from '../../utils/wording/screens/scroll';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { choiceState } from '../spokenState';
import { isStrayTap } from '../strayTap';
import { Tappable } from '../Tappable';
import { themedStyles } from '../theme/Theme';

export const PAGE_MARGIN = 20;

export function HeadingRow({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="subtitle"
      tone="accent"
      headingLevel={2}
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

export function Ending(): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="caption" tone="muted" style={styles.heading}>
      {scrollWords.end}
    </AppText>
  );
}

interface Choice {
  isChosen: boolean;
  onToggle(): void;
}

export function Tick({
  label,
  isChosen,
  onToggle,
}: Choice & { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      label={label}
      {...choiceState('checkbox', isChosen)}
      onPress={onToggle}
      style={styles.tick}
    >
      <View style={[styles.ring, isChosen && styles.filled]}>
        {isChosen && <Icon name="check" tone="surface" size={16} />}
      </View>
    </Tappable>
  );
}

/** An article's margins. With a choice, a tap anywhere does what its tick does. */
export function ArticleFrame({
  choice,
  children,
}: {
  choice?: Choice;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  if (!choice) return <View style={styles.article}>{children}</View>;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={event => {
        if (!isStrayTap(event)) choice.onToggle();
      }}
      style={[styles.article, choice.isChosen && styles.chosen]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  heading: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 16,
    paddingBottom: 8,
    textAlign: 'center',
  },
  article: { paddingHorizontal: PAGE_MARGIN, paddingTop: 2, paddingBottom: 10 },
  chosen: { backgroundColor: colors.softAccent },
  tick: { alignItems: 'center', marginHorizontal: -12 },
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 12,
    borderColor: colors.muted,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
