import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

export { useReducedMotion } from 'react-native-reanimated';

/** A view whose style may hold CSS animations and transitions. */
export const MotionView = Animated.View as ComponentType<ViewProps>;

/** The style that animates a view from this look to its own. */
export function startingFrom(from: {
  opacity: number;
  transform: { translateY: number }[];
}): object {
  return { animationName: css.keyframes({ from }) };
}
