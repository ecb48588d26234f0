import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  PointerType,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { swipeArea } from '../platform/swipeArea';
import { MOTION_MS } from '../theme/tokens';

const TURN_DISTANCE = 72;
const FLICK_SECONDS = 0.1;
const ENTER_FROM = 56;
const RESISTANCE_AT_END = 0.2;
/** The system's back gesture starts this close to an edge. */
const EDGE = 24;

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
  const pan = usePanGesture({
    // No vertical limit: a page that starts to scroll cancels this gesture, so every drag does one or the other.
    activeOffsetX: [-16, 16],
    hitSlop: { horizontal: -EDGE },
    maxPointers: 1,
    onUpdate: ({ translationX, pointerType }) => {
      'worklet';
      // A drag with a mouse selects text.
      if (pointerType === PointerType.MOUSE) return;
      const canTurn = translationX < 0 ? hasNext : hasPrevious;
      offset.set(translationX * (canTurn ? 1 : RESISTANCE_AT_END));
    },
    onDeactivate: ({ translationX, velocityX, pointerType, canceled }) => {
      'worklet';
      const step = translationX < 0 ? 1 : -1;
      const reach = -step * (translationX + velocityX * FLICK_SECONDS);
      const isSwipe =
        !canceled && pointerType !== PointerType.MOUSE && reach > TURN_DISTANCE;
      if (isSwipe && (step === 1 ? hasNext : hasPrevious)) {
        scheduleOnRN(onTurn, step);
        offset.set(step * ENTER_FROM);
      }
      offset.set(withTiming(0, { duration: MOTION_MS }));
    },
  });
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <View ref={swipeArea} style={styles.frame}>
      <GestureDetector
        gesture={pan}
        touchAction="pan-y"
        userSelect="text"
        enableContextMenu
      >
        <Animated.View testID="page" style={[styles.page, follow]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
