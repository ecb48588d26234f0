import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { expandedState } from '../../../components/spokenState';
import { Tappable } from '../../../components/Tappable';
import { GUTTER } from '../../../components/theme/tokens';
import type { UnheldDocument } from '../../../utils/search/documentTypes';
import { documentWords as words } from '../../../utils/wording/screens/document';

interface UnheldFoldProps {
  count: number;
  isOpen: boolean;
  onPress(): void;
}

/** The one line into which the documents that the library lacks are folded. */
export function UnheldFold({
  count,
  isOpen,
  onPress,
}: UnheldFoldProps): ReactElement {
  const title = words.unheld(count);
  return (
    <Tappable
      label={title}
      {...expandedState(isOpen)}
      onPress={onPress}
      style={styles.fold}
    >
      <AppText variant="small" tone="muted" style={styles.title}>
        {title}
      </AppText>
      <Icon name={isOpen ? 'up' : 'down'} tone="muted" size={16} />
    </Tappable>
  );
}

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
  fold: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
  },
  title: { flexShrink: 1 },
  document: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
