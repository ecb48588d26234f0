import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface SceneProps {
  isShown: boolean;
  /** It is the one that the address names, and takes the focus. */
  isOnTop: boolean;
  isList?: boolean;
  children: ReactNode;
}

/** One screen of the navigator. On phones and tablets the stack hides it while it is covered. */
export function Scene({ children }: SceneProps): ReactElement {
  return <View style={styles.scene}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
