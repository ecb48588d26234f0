import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ui } from '../utils/wording/ui';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Tappable } from './Tappable';
import { RAIL_WIDTH } from './theme/panes';
import { themedStyles, useTheme } from './theme/Theme';
import { column } from './theme/tokens';

interface TabBarProps {
  tabs: readonly { title: string; icon: IconName }[];
  selected: number;
  /** Only the room for the home bar is left. */
  isHidden: boolean;
  onSelect(index: number): void;
}

export function TabBar({
  tabs,
  selected,
  isHidden,
  onSelect,
}: TabBarProps): ReactElement {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const { isShort, panes } = useTheme();
  if (isHidden) return <View style={{ height: bottom }} />;
  return (
    <View
      role="navigation"
      aria-label={ui.tabs.label}
      style={[
        panes ? styles.rail : styles.bar,
        {
          paddingBottom: bottom,
          paddingLeft: left,
          paddingRight: panes ? 0 : right,
        },
      ]}
    >
      <View role="tablist" style={panes ? styles.railTabs : styles.tabs}>
        {tabs.map(({ title, icon }, index) => {
          const tone = index === selected ? 'accent' : 'muted';
          return (
            <Tappable
              key={title}
              role="tab"
              label={title}
              aria-selected={index === selected}
              onPress={() => onSelect(index)}
              style={[
                styles.tab,
                panes ? styles.railTab : styles.barTab,
                isShort && styles.lowTab,
              ]}
            >
              <Icon name={icon} tone={tone} />
              <AppText variant="barCaption" tone={tone}>
                {title}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tabs: { ...column, flexDirection: 'row' },
  rail: {
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  railTabs: { width: RAIL_WIDTH - 1, paddingTop: 12 },
  tab: { alignItems: 'center', gap: 2 },
  barTab: { flex: 1, paddingVertical: 7 },
  railTab: { paddingVertical: 14 },
  lowTab: { flexDirection: 'row', gap: 8 },
}));
