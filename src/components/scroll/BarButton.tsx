import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import type { Action } from '../Message';

/** A word in a header, narrow enough for three to leave room for the title. */
export function BarButton(action: Action): ReactElement {
  return (
    <Button look="plain" variant="barLabel" style={styles.narrow} {...action} />
  );
}

const styles = StyleSheet.create({
  narrow: { paddingHorizontal: 6, paddingVertical: 0 },
});
