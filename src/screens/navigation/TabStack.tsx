import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';
import { IsShown } from '../../utils/IsShown';
import { ComparisonScreen } from '../comparison/ComparisonScreen';
import { ContentsScreen } from '../contents/ContentsScreen';
import { FavoritesScreen } from '../FavoritesScreen';
import { LawInfoScreen } from '../LawInfoScreen';
import { LibraryScreen } from '../LibraryScreen';
import { NotFoundScreen } from '../NotFoundScreen';
import { ReaderScreen } from '../reader/ReaderScreen';
import { RecentScreen } from '../RecentScreen';
import { ArticleSetScreen } from '../scroll/ArticleSetScreen';
import { ScrollScreen } from '../scroll/ScrollScreen';
import { SearchScreen } from '../search/SearchScreen';
import { Frame } from './Frame';
import type { FrameProps } from './Frame';
import { Panes } from './Panes';
import type { StackParams, Tab } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

const HOMES = {
  Library: <Stack.Screen name="Library" component={LibraryScreen} />,
  Search: <Stack.Screen name="Search" component={SearchScreen} />,
  Favorites: <Stack.Screen name="Favorites" component={FavoritesScreen} />,
  Recent: <Stack.Screen name="Recent" component={RecentScreen} />,
};

const OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS 26 goes back on a swipe from anywhere, which would take over paging and swipe to remove.
  fullScreenGestureEnabled: false,
};

const framed = (props: FrameProps): ReactElement => <Frame {...props} />;

const inPanes: ComponentProps<typeof Stack.Navigator>['layout'] = ({
  state,
  descriptors,
  children,
}) => (
  <Panes routes={state.routes} render={({ key }) => descriptors[key]?.render()}>
    {children}
  </Panes>
);

/** Every tab has its own reading screens, so Back returns to the list that the user came from. */
export function TabStack({ home }: { home: Tab['home'] }): ReactElement {
  return (
    <IsShown value={useIsFocused()}>
      <Stack.Navigator
        screenOptions={OPTIONS}
        layout={inPanes}
        screenLayout={framed}
      >
        {HOMES[home]}
        <Stack.Screen name="Contents" component={ContentsScreen} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="Scroll" component={ScrollScreen} />
        <Stack.Screen name="ArticleSet" component={ArticleSetScreen} />
        <Stack.Screen name="Comparison" component={ComparisonScreen} />
        <Stack.Screen name="LawInfo" component={LawInfoScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </IsShown>
  );
}
