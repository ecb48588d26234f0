import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface SceneProps {
  isActive: boolean;
  children: ReactNode;
}

/** One screen of the navigator. On phones the native stack hides it while it is covered. */
export function Scene({ children }: SceneProps): ReactElement {
  return <View style={styles.scene}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
