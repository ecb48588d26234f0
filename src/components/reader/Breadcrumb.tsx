import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Law, TocNode } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { TOUCH_TARGET } from '../theme/tokens';

interface BreadcrumbProps {
  law: Law;
  nodes: readonly TocNode[];
  onPress(nodeId?: string): void;
}

// Wrapped lines a whole touch target apart would not read as one path, so the rest is slop.
const LINE_HEIGHT = 32;
const SLOP = (TOUCH_TARGET - LINE_HEIGHT) / 2;

export function Breadcrumb({
  law,
  nodes,
  onPress,
}: BreadcrumbProps): ReactElement {
  const crumbs: { title: string; id?: string }[] = [
    { title: ui.reader.versioned(law.shortTitle, law.versionLabel) },
    ...nodes,
  ];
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
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row', flexWrap: 'wrap' },
  crumb: { minHeight: LINE_HEIGHT, maxWidth: '100%' },
});
