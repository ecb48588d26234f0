import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ui } from '../../utils/wording/ui';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { TOUCH_TARGET } from '../theme/tokens';

export interface Crumb {
  title: string;
  /** Absent for the law itself. */
  id?: string;
}

interface BreadcrumbProps {
  crumbs: readonly Crumb[];
  onPress(nodeId?: string): void;
}

// Wrapped lines a whole touch target apart would not read as one path, so the rest is slop.
const LINE_HEIGHT = 32;
const SLOP = (TOUCH_TARGET - LINE_HEIGHT) / 2;

export const Breadcrumb = memo(function Breadcrumb({
  crumbs,
  onPress,
}: BreadcrumbProps): ReactElement {
  return (
    <View
      role="navigation"
      aria-label={ui.reader.breadcrumb}
      style={styles.path}
    >
      {crumbs.map(({ title, id }, index) => (
        <Tappable
          key={index}
          role="link"
          label={ui.reader.showInContents(title)}
          hitSlop={{ top: SLOP, bottom: SLOP }}
          onPress={() => onPress(id)}
          style={styles.crumb}
        >
          <AppText variant="crumb" tone="muted">
            {index < crumbs.length - 1 ? `${title}\u00a0›\u00a0` : title}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  path: { flexDirection: 'row', flexWrap: 'wrap' },
  crumb: { minHeight: LINE_HEIGHT, maxWidth: '100%' },
});
