import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  findFocusedRoute,
  NavigationContainer,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TabBar } from '../../components/TabBar';
import { useTheme } from '../../components/theme/Theme';
import { useLibrary } from '../../store';
import { mirrored } from './addressBar';
import { LIBRARY_STATE, linkingFor, titleOf } from './addresses';
import { TAB_BACK_BEHAVIOR, visitOf } from './browserBack';
import { TABS } from './routes';
import type { StackRoute } from './routes';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();
const container = createNavigationContainerRef();

/** In landscape these screens take the tab bar's height for the law. */
const READING = new Set<string | undefined>([
  'Reader',
  'Scroll',
  'ArticleSet',
  'Comparison',
]);

function NavigatorTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const { isShort } = useTheme();
  const select = (index: number): void => {
    // Only the root's state has keys for the screens that a link opened.
    const tabs = container.getRootState();
    const tab = tabs?.routes[index];
    if (!tab) return;
    // When the active tab is pressed, its stack returns to the first screen, or that scrolls to its top.
    navigation.emit({
      type: 'tabPress',
      target: tab.key,
      canPreventDefault: true,
    });
    if (index !== tabs.index) navigation.navigate(tab.name, visitOf(tab));
  };
  return (
    <TabBar
      tabs={TABS}
      selected={state.index}
      isHidden={isShort && READING.has(findFocusedRoute(state)?.name)}
      onSelect={select}
    />
  );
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
  const base = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      ref={container}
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
        screenOptions={{ headerShown: false }}
        tabBar={renderTabBar}
      >
        {TAB_SCREENS}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
