import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ui } from '../utils/wording/ui';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Tappable } from './Tappable';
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
  const { isShort } = useTheme();
  if (isHidden) return <View style={{ height: bottom }} />;
  return (
    <View
      role="navigation"
      aria-label={ui.tabs.label}
      style={[
        styles.bar,
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ title, icon }, index) => {
          const tone = index === selected ? 'accent' : 'muted';
          return (
            <Tappable
              key={title}
              role="tab"
              label={title}
              aria-selected={index === selected}
              onPress={() => onSelect(index)}
              style={[styles.tab, isShort && styles.lowTab]}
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
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  lowTab: { flexDirection: 'row', gap: 8 },
}));
