import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { IsShown } from '../../utils/IsShown';

/** Android's Back ends a mode, such as 查找, before it leaves the screen. */
export function useBackKey(leave: (() => void) | undefined): void {
  const isShown = use(IsShown);
  useEffect(() => {
    if (!leave || !isShown || Platform.OS === 'web') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      leave();
      return true;
    });
    return () => listener.remove();
  }, [isShown, leave]);
}
