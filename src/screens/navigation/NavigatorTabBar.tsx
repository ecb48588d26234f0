import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  findFocusedRoute,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import type { NavigationState } from '@react-navigation/native';
import { use } from 'react';
import type { ReactElement } from 'react';
import { focusControl, useKeys } from '../../components/platform/keyboard';
import { TabBar } from '../../components/TabBar';
import { useTheme } from '../../components/theme/Theme';
import { ui } from '../../utils/wording/ui';
import { shownOf, useSideOf } from './arrangement';
import { visitOf } from './browserBack';
import { TABS } from './routes';

/** In landscape these screens take the tab bar's height for the law. */
const READING = new Set<string | undefined>([
  'Reader',
  'Scroll',
  'ArticleSet',
  'Comparison',
]);

const SEARCH = TABS.findIndex(tab => tab.home === 'Search');

export function NavigatorTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const { isShort } = useTheme();
  const sideOf = useSideOf();
  const container = use(NavigationContainerRefContext);
  // Only the root's state has keys for the screens that a link opened.
  const tabAt = (
    index: number,
  ): NavigationState['routes'][number] | undefined =>
    container?.getRootState()?.routes[index];

  const enter = (index: number): void => {
    const tab = tabAt(index);
    if (tab && index !== container?.getRootState()?.index)
      navigation.navigate(tab.name, visitOf(tab));
  };
  const select = (index: number): void => {
    // When the active tab is pressed, its stack returns to the first screen, or that scrolls to its top.
    navigation.emit({
      type: 'tabPress',
      target: tabAt(index)?.key,
      canPreventDefault: true,
    });
    enter(index);
  };
  const goToSearch = (): void => {
    const stack = tabAt(SEARCH)?.state;
    const [first] = shownOf<{ name: string }>(stack?.routes ?? [], sideOf);
    if (first && first.name !== 'Search')
      navigation.dispatch({ ...StackActions.popToTop(), target: stack?.key });
    enter(SEARCH);
    focusControl(ui.search.field);
  };
  useKeys(true, { '/': goToSearch });

  return (
    <TabBar
      tabs={TABS}
      selected={state.index}
      isHidden={isShort && READING.has(findFocusedRoute(state)?.name)}
      onSelect={select}
    />
  );
}
