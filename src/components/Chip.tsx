import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';
import { AppText } from './AppText';
import type { TextVariant } from './AppText';
import { choiceState } from './spokenState';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';
import { themedStyles } from './theme/Theme';

interface ChipProps extends Omit<TappableProps, 'style'> {
  title: string;
  /** After the title, muted. */
  note?: string;
  variant?: TextVariant;
  /** Given, the chip is one of a set of choices. */
  isChosen?: boolean;
  ref?: Ref<View>;
}

export function Chip({
  title,
  note,
  variant = 'small',
  isChosen,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      style={styles.target}
      {...(isChosen !== undefined && choiceState('radio', isChosen))}
      {...props}
    >
      <AppText
        variant={variant}
        tone={isChosen ? 'surface' : 'text'}
        style={[styles.pill, isChosen && styles.chosen]}
      >
        {title}
        {note !== undefined && (
          <AppText variant="caption" tone="muted">{`  ${note}`}</AppText>
        )}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  target: { maxWidth: '100%', paddingVertical: 4 },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
