import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { scrollWords } from '../../utils/wording/screens/scroll';
import { AppText } from '../AppText';
import { StatuteLabel } from '../article/StatuteLabel';
import { Icon } from '../Icon';
import { choiceState } from '../spokenState';
import { isStrayTap } from '../strayTap';
import { Tappable } from '../Tappable';
import { MARGIN, useMeasure } from '../theme/textSize';
import { themedStyles } from '../theme/Theme';

export function HeadingRow({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <StatuteLabel tone="accent" headingLevel={2} style={styles.heading}>
      {title}
    </StatuteLabel>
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

interface TickProps {
  label: string;
  isChosen: boolean;
  onToggle(): void;
}

export function Tick({ label, isChosen, onToggle }: TickProps): ReactElement {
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

/** An article's margins. While selecting, a tap on no paragraph or item does what its tick does. */
export function ArticleFrame({
  onPress,
  children,
}: {
  onPress?(): void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const style = [styles.article, useMeasure()];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={event => {
        if (!isStrayTap(event)) onPress();
      }}
      style={style}
    >
      {children}
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  heading: {
    paddingHorizontal: MARGIN,
    paddingTop: 16,
    paddingBottom: 8,
    textAlign: 'center',
  },
  article: { paddingTop: 2, paddingBottom: 10 },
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
