import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { pressOnKey } from './platform/keyboard';
import { notePress } from './platform/sheetFocus';
import { isStrayTap } from './strayTap';
import { TOUCH_TARGET } from './theme/tokens';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a spoken label, a role, room for a thumb, and a pressed look. */
export function Tappable({
  label,
  onPress,
  role = 'button',
  style,
  ...props
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={event => {
        if (isStrayTap(event, label)) return;
        notePress(event);
        onPress();
      }}
      // Browsers press only true buttons on the space bar.
      {...(role !== 'button' && role !== 'link' && pressOnKey(' ', onPress))}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
