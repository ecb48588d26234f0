import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { expandedState } from '../spokenState';
import { Tappable } from '../Tappable';
import { GUTTER } from '../theme/tokens';

interface FoldRowProps {
  title: string;
  tone: 'accent' | 'muted';
  isOpen: boolean;
  onToggle(isOpening: boolean): void;
}

/** One line that shows and hides the rows under it. */
export function FoldRow({
  title,
  tone,
  isOpen,
  onToggle,
}: FoldRowProps): ReactElement {
  return (
    <Tappable
      label={title}
      {...expandedState(isOpen)}
      onPress={() => onToggle(!isOpen)}
      style={styles.row}
    >
      <AppText variant="small" tone={tone} style={styles.title}>
        {title}
      </AppText>
      <Icon name={isOpen ? 'up' : 'down'} tone={tone} size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 4,
    paddingHorizontal: GUTTER,
  },
  title: { flexShrink: 1 },
});
