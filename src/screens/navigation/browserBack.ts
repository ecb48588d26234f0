import { CommonActions } from '@react-navigation/native';
import type { NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { ScreenProps, StackParams } from './routes';

const IS_WEB = Platform.OS === 'web';

/** A browser's Back retraces every step. Android's leaves each tab once. */
export const TAB_BACK_BEHAVIOR = IS_WEB ? 'fullHistory' : 'history';

interface TabVisit {
  /** The key of the screen that the tab showed when it was entered. */
  enteredAt?: string;
}

/** The parameters with which a tab is entered. */
export function visitOf(tab: NavigationState['routes'][number]): TabVisit {
  return { enteredAt: tab.state?.routes.slice(-1)[0]?.key };
}

/**
 * React Navigation gives the browser's Back to the stack, even when the step to
 * undo was a change of tab. The screen at which the tab was entered hands it on.
 */
export function useBrowserBack({
  navigation,
  route: { key },
}: ScreenProps<keyof StackParams>): void {
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        const { type, source } = event.data.action;
        const tabs = navigation.getParent()?.getState();
        const visit: TabVisit | undefined = tabs?.routes[tabs.index]?.params;
        const isBrowsers = IS_WEB && type === 'GO_BACK' && !source;
        if (!isBrowsers || visit?.enteredAt !== key) return;
        event.preventDefault();
        navigation.dispatch({ ...CommonActions.goBack(), target: tabs?.key });
      }),
    [navigation, key],
  );
}
