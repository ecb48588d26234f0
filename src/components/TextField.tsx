import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { scaled } from './platform/textScale';
import { themedStyles, useTheme } from './theme/Theme';
import { BAR_TEXT_SCALE, RADIUS, TOUCH_TARGET } from './theme/tokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  before,
  after,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      {before}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...props}
      />
      {after}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontSize: scaled(16, BAR_TEXT_SCALE),
    color: colors.text,
  },
}));
