import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ui } from '../utils/wording/ui';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useTheme } from './theme/Theme';
import { GUTTER, TOUCH_TARGET } from './theme/tokens';

interface HeaderProps {
  title?: string;
  /** Controls at the far end. */
  children?: ReactNode;
}

interface BackHeaderProps extends HeaderProps {
  /** Makes the button a cross with this label, which ends a mode and stays on the screen. */
  closeLabel?: string;
  onBack(): void;
}

export function BackHeader({
  title,
  closeLabel,
  onBack,
  children,
}: BackHeaderProps): ReactElement {
  const { isShort } = useTheme();
  return (
    <View style={[styles.backHeader, isShort && styles.low]}>
      <IconButton
        name={closeLabel ? 'close' : 'left'}
        label={closeLabel ?? ui.back}
        onPress={onBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="barTitle" headingLevel={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  const { isShort } = useTheme();
  return (
    <View style={[styles.tabHeader, isShort && styles.low]}>
      <AppText
        variant={isShort ? 'barTitle' : 'display'}
        headingLevel={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SectionHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View style={styles.sectionHeader}>
      <AppText
        variant="small"
        tone="muted"
        headingLevel={2}
        style={styles.sectionTitle}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backHeader: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    paddingTop: 24,
    paddingLeft: GUTTER,
  },
  low: { minHeight: TOUCH_TARGET, paddingTop: 0, paddingBottom: 0 },
  title: { flex: 1 },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  sectionTitle: {
    flexShrink: 1,
    paddingHorizontal: GUTTER,
    paddingVertical: 13,
  },
});
