import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';
import { AppText } from './AppText';
import type { TextVariant } from './AppText';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';
import { themedStyles } from './theme/Theme';
import { GUTTER, RADIUS } from './theme/tokens';

interface ButtonProps extends Omit<TappableProps, 'label'> {
  ref?: Ref<View>;
  title: string;
  label?: string;
  look?: 'solid' | 'soft' | 'plain';
  variant?: TextVariant;
}

export function Button({
  title,
  label = title,
  look = 'solid',
  variant,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      label={label}
      style={[styles.button, styles[look], style]}
      {...props}
    >
      <AppText
        variant={variant ?? (look === 'plain' ? 'small' : 'body')}
        tone={look === 'solid' ? 'surface' : 'accent'}
        style={styles.title}
      >
        {title}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    maxWidth: '100%',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  solid: { backgroundColor: colors.accent },
  soft: { backgroundColor: colors.softAccent },
  plain: {},
  title: { textAlign: 'center' },
}));
