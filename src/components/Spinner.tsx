import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from './theme/Theme';
import { GUTTER } from './theme/tokens';

export function Spinner({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: GUTTER } });
