import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';

// Not `display: none`, under which a list would measure its rows as empty.
const HIDDEN = Platform.select<object>({
  web: { visibility: 'hidden' },
  default: { opacity: 0, pointerEvents: 'none' } satisfies ViewStyle,
});

interface PaneProps {
  isShown: boolean;
  children: ReactNode;
}

/** Fills its parent, and keeps its views while hidden, so that showing it again makes none. */
export function Pane({ isShown, children }: PaneProps): ReactElement {
  return (
    <View
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, !isShown && HIDDEN]}
    >
      {children}
    </View>
  );
}
