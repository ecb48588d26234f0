import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTheme } from '../../components/theme/Theme';
import { useLibrary } from '../../store';
import { LIBRARY_STATE, linkingFor, titleOf } from './addresses';
import { TAB_BACK_BEHAVIOR } from './browserBack';
import { mirrored } from './mirrored';
import { NavigatorTabBar } from './NavigatorTabBar';
import { TABS } from './routes';
import type { StackRoute } from './routes';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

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
  const { colors, isDark, panes } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      theme={theme}
      linking={linkingFor(library)}
      initialState={startAtLibrary ? LIBRARY_STATE : undefined}
      documentTitle={{
        formatter: (_, route) =>
          titleOf(route && mirrored(route as StackRoute), library),
      }}
    >
      <Tabs.Navigator
        backBehavior={TAB_BACK_BEHAVIOR}
        screenOptions={{
          headerShown: false,
          tabBarPosition: panes ? 'left' : 'bottom',
        }}
        tabBar={renderTabBar}
      >
        {TAB_SCREENS}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
