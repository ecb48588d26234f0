import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { ReactElement } from 'react';
import { TabBar } from '../../components/TabBar';
import { useTheme } from '../../components/theme/Theme';
import { useLibrary } from '../../store';
import { mirrored } from './addressBar';
import { LIBRARY_STATE, linkingFor, titleOf } from './addresses';
import { TABS } from './routes';
import type { StackRoute } from './routes';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

function NavigatorTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const select = useCallback(
    (index: number) => {
      const route = navigation.getState().routes[index];
      if (!route) return;
      // The stack listens for this, and returns to its first screen when its tab is pressed again.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name);
    },
    [navigation],
  );
  return <TabBar tabs={TABS} selected={state.index} onSelect={select} />;
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <NavigatorTabBar {...props} />
);

const TAB_SCREENS = TABS.map(({ name, home }) => (
  <Tabs.Screen key={name} name={name}>
    {() => <TabStack home={home} />}
  </Tabs.Screen>
));

/** `startAtLibrary` ignores the address that opened the app. */
export function Navigation({
  startAtLibrary,
}: {
  startAtLibrary: boolean;
}): ReactElement {
  const library = useLibrary();
  const { colors, isDark } = useTheme();
  const linking = useMemo(() => linkingFor(library), [library]);
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.background },
    };
  }, [colors, isDark]);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={startAtLibrary ? LIBRARY_STATE : undefined}
      documentTitle={{
        formatter: (_, route) =>
          titleOf(route && mirrored(route as StackRoute), library),
      }}
    >
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={renderTabBar}
      >
        {TAB_SCREENS}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
