import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  GestureDetector,
  PointerType,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isSideways } from './isSideways';
import { swipeArea } from './platform/swipeArea';
import { MOTION_MS } from './theme/tokens';

/** By then a slanted drag has become a scroll. */
const FOLLOW_AFTER = 24;
const SWIPE_DISTANCE = 72;
const FLICK_SECONDS = 0.1;
const RESISTANCE = 0.2;
/** The system's back gesture starts this close to an edge. */
const EDGE = 24;

interface SwipeProps {
  /** How far the children are from their place. */
  offset: SharedValue<number>;
  canGoLeft: boolean;
  canGoRight: boolean;
  /** A drag with a mouse selects text, and is no swipe. */
  holdsText?: boolean;
  /** How far off the children start after a swipe, as what it brings in. */
  enterFrom?: number;
  /** The step is 1 for a swipe to the left. */
  onSwipe(step: -1 | 1): void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Follows a sideways drag. One that curves up or down is left to scroll. */
export function Swipe({
  offset,
  canGoLeft,
  canGoRight,
  holdsText,
  enterFrom = 0,
  onSwipe,
  testID,
  style,
  children,
}: SwipeProps): ReactElement {
  const pan = usePanGesture({
    testID,
    // No vertical limit: a view that starts to scroll cancels this gesture.
    activeOffsetX: [-FOLLOW_AFTER, FOLLOW_AFTER],
    hitSlop: { horizontal: -EDGE },
    maxPointers: 1,
    onUpdate: ({ translationX, pointerType }) => {
      'worklet';
      if (holdsText && pointerType === PointerType.MOUSE) return;
      const canGo = translationX < 0 ? canGoLeft : canGoRight;
      offset.set(translationX * (canGo ? 1 : RESISTANCE));
    },
    onDeactivate: event => {
      'worklet';
      const { translationX, translationY, velocityX } = event;
      if (holdsText && event.pointerType === PointerType.MOUSE) return;
      const step = translationX < 0 ? 1 : -1;
      const reach = -step * (translationX + velocityX * FLICK_SECONDS);
      const isSwipe =
        !event.canceled &&
        reach > SWIPE_DISTANCE &&
        isSideways(translationX, translationY);
      if (isSwipe && (step === 1 ? canGoLeft : canGoRight)) {
        scheduleOnRN(onSwipe, step);
        offset.set(step * enterFrom);
      }
      offset.set(withTiming(0, { duration: MOTION_MS }));
    },
  });
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <View ref={swipeArea} style={style}>
      {/* Under pan-y a browser never scrolls for a drag that began sideways. */}
      <GestureDetector
        gesture={pan}
        touchAction="manipulation"
        userSelect={holdsText ? 'text' : 'none'}
        enableContextMenu
      >
        <Animated.View testID={testID} style={[style, follow]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
