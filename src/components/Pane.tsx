import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Scene } from './platform/Scene';
import type { SceneProps } from './platform/Scene';
import type { Side } from './theme/panes';
import { ColumnTheme, themedStyles, useTheme } from './theme/Theme';
import { column, COLUMN_WIDTH } from './theme/tokens';

interface PaneProps extends SceneProps {
  side: Side;
  /** How many columns of text it may hold side by side. */
  columns?: number;
}

/** The room of one screen. Inside it, the theme's `columnWidth` is its own. */
export function Pane({
  side,
  columns = 1,
  children,
  ...scene
}: PaneProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { panes, columnWidth } = useTheme();
  const maxWidth = COLUMN_WIDTH * (panes ? columns : 1);
  // The rail clears the left edge, and the tab bar the bottom one.
  const clearance = {
    marginLeft: panes ? 0 : insets.left,
    marginRight: side === 'left' ? 0 : insets.right,
  };
  const paddingBottom = panes ? insets.bottom : 0;
  return (
    <View
      testID={`${side}-pane`}
      style={[
        styles.pane,
        clearance,
        side === 'left' && { width: panes?.left },
        side === 'right' && [styles.right, { left: panes?.left }],
      ]}
    >
      <Scene {...scene}>
        <View style={[styles.column, { maxWidth, paddingBottom }]}>
          <ColumnTheme width={Math.min(panes?.[side] ?? columnWidth, maxWidth)}>
            {children}
          </ColumnTheme>
        </View>
      </Scene>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pane: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  right: { borderLeftWidth: 1, borderColor: colors.line },
  column: { ...column, flex: 1 },
}));
