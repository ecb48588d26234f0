import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GUTTER } from '../../../components/theme/tokens';
import type { UnheldDocument } from '../../../utils/search/documentTypes';
import { documentWords as words } from '../../../utils/wording/screens/document';

/** A cited document that the library lacks. */
export function UnheldRow({
  name = words.papers,
  numbers,
}: UnheldDocument): ReactElement {
  return (
    <AppText variant="small" style={styles.document}>
      {name}
      <AppText variant="small" tone="muted">{` ${numbers.join('、')}`}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  document: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
