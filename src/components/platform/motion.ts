import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

export { useReducedMotion } from 'react-native-reanimated';

/** A view whose style may hold CSS animations and transitions. */
export const MotionView = Animated.View as ComponentType<ViewProps>;

export interface Look {
  opacity?: number;
  /** A string, since react-native-web's keyframes drop the list form. */
  transform?: string;
}

/** Keyframes that lead from this look to a view's own. */
export function startingFrom(from: Look): object {
  return { animationName: css.keyframes({ from }) };
}
