import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { scaled } from './platform/textScale';
import { themedStyles, useTheme } from './theme/Theme';
import { BAR_TEXT_SCALE, RADIUS, TOUCH_TARGET } from './theme/tokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Must store the text unchanged and at once: any other `value` replaces what was typed. */
  onChangeText(text: string): void;
  /** Not called for the Escape that cancels pinyin in mid-composition. */
  onEscape?(): void;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

/**
 * The input keeps its own text, since writing typed text back to it can break
 * off pinyin in mid-composition. Only a `value` that was not typed reaches it.
 */
export function TextField({
  label,
  value,
  onChangeText,
  onEscape,
  before,
  after,
  ref,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark, fontScale } = useTheme();
  const { height } = useWindowDimensions();
  const [isFocused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);

  // A text starts a new input. Clearing keeps the old one, and with it the keyboard.
  const [held, setHeld] = useState(value);
  const look = `${isDark} ${fontScale}`;
  const [start, setStart] = useState({ key: 0, text: value, look });
  // Phones redraw a restyled input from its `defaultValue`, and Android a resized one too, so that must not go stale.
  if (value !== held || look !== start.look) {
    const isFilled = value !== held && value !== '';
    setHeld(value);
    setStart({ key: start.key + Number(isFilled), text: value, look });
    if (isFilled) setFocused(false);
  }
  useLayoutEffect(() => {
    if (value === '') input.current?.clear();
  }, [value]);

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      {before}
      <TextInput
        ref={input}
        key={start.key}
        defaultValue={start.text}
        onChangeText={text => {
          setHeld(text);
          onChangeText(text);
        }}
        onKeyPress={({ nativeEvent: event }) => {
          const isComposing = 'isComposing' in event && event.isComposing;
          if (event.key === 'Escape' && !isComposing) onEscape?.();
        }}
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.lines,
          { maxHeight: height / 4 },
        ]}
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
  lines: { lineHeight: scaled(24, BAR_TEXT_SCALE) },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 12,
    textAlignVertical: 'center',
    fontSize: scaled(16, BAR_TEXT_SCALE),
    color: colors.text,
  },
}));
