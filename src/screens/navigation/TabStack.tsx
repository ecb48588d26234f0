import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsShown } from '../../utils/IsShown';
import { Scene } from '../../components/platform/Scene';
import { column } from '../../components/theme/tokens';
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
import { ToastRoom } from '../shell/ToastRoom';
import { useBrowserBack } from './browserBack';
import type { ScreenProps, StackParams, Tab } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

const HOMES = {
  Library: <Stack.Screen name="Library" component={LibraryScreen} />,
  Search: <Stack.Screen name="Search" component={SearchScreen} />,
  Favorites: <Stack.Screen name="Favorites" component={FavoritesScreen} />,
  Recent: <Stack.Screen name="Recent" component={RecentScreen} />,
};

const OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On the web this only keeps covered screens laid out; Scene hides them.
  presentation: Platform.select({ web: 'transparentModal', default: 'card' }),
  // iOS 26 goes back on a swipe from anywhere, which would take over paging and swipe to remove.
  fullScreenGestureEnabled: false,
};

type FrameProps = ScreenProps<keyof StackParams> & { children: ReactNode };

function Frame({ children, ...screen }: FrameProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useBrowserBack(screen);
  return (
    <Scene isActive={isFocused}>
      <View style={[styles.column, { paddingLeft: left, paddingRight: right }]}>
        <IsShown value={isFocused}>
          {children}
          <ToastRoom />
        </IsShown>
      </View>
    </Scene>
  );
}

const framed = (props: FrameProps): ReactElement => <Frame {...props} />;

/** Every tab has its own reading screens, so Back returns to the list that the user came from. */
export function TabStack({ home }: { home: Tab['home'] }): ReactElement {
  return (
    <Stack.Navigator screenOptions={OPTIONS} screenLayout={framed}>
      {HOMES[home]}
      <Stack.Screen name="Contents" component={ContentsScreen} />
      <Stack.Screen name="Reader" component={ReaderScreen} />
      <Stack.Screen name="Scroll" component={ScrollScreen} />
      <Stack.Screen name="ArticleSet" component={ArticleSetScreen} />
      <Stack.Screen name="Comparison" component={ComparisonScreen} />
      <Stack.Screen name="LawInfo" component={LawInfoScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ column: { ...column, flex: 1 } });
