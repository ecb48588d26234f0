import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Swipe } from '../Swipe';

const ENTER_FROM = 56;

export interface PagerProps {
  hasPrevious: boolean;
  hasNext: boolean;
  onTurn(step: -1 | 1): void;
  children: ReactNode;
}

export function SwipePager({
  hasPrevious,
  hasNext,
  onTurn,
  children,
}: PagerProps): ReactElement {
  const offset = useSharedValue(0);
  return (
    <GestureHandlerRootView style={styles.frame}>
      <Swipe
        testID="page"
        offset={offset}
        canGoLeft={hasNext}
        canGoRight={hasPrevious}
        holdsText
        enterFrom={ENTER_FROM}
        onSwipe={onTurn}
        style={styles.page}
      >
        {children}
      </Swipe>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
