import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import type { TextVariant } from './AppText';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';
import { themedStyles } from './theme/Theme';

interface ChipProps extends Omit<TappableProps, 'style'> {
  title: string;
  variant?: TextVariant;
}

export function Chip({
  title,
  variant = 'small',
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isChosen = props['aria-checked'] === true;
  return (
    <Tappable style={styles.target} {...props}>
      <View style={[styles.pill, isChosen && styles.chosen]}>
        <AppText variant={variant} tone={isChosen ? 'surface' : 'text'}>
          {title}
        </AppText>
      </View>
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
