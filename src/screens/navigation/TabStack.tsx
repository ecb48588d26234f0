import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';
import { IsShown } from '../../utils/IsShown';
import { Frame } from './Frame';
import type { FrameProps } from './Frame';
import { Panes } from './Panes';
import type { StackParams, Tab } from './routes';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<StackParams>();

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
        <Stack.Screen name={home} getComponent={SCREENS[home]} />
        <Stack.Screen name="Contents" getComponent={SCREENS.Contents} />
        <Stack.Screen name="Reader" getComponent={SCREENS.Reader} />
        <Stack.Screen name="Scroll" getComponent={SCREENS.Scroll} />
        <Stack.Screen name="ArticleSet" getComponent={SCREENS.ArticleSet} />
        <Stack.Screen name="Comparison" getComponent={SCREENS.Comparison} />
        <Stack.Screen name="LawInfo" getComponent={SCREENS.LawInfo} />
        <Stack.Screen name="NotFound" getComponent={SCREENS.NotFound} />
      </Stack.Navigator>
    </IsShown>
  );
}
