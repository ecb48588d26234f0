import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from './theme/tokens';

function entering(translateY: number): object {
  return {
    animationName: css.keyframes({
      from: { opacity: 0, transform: [{ translateY }] },
    }),
    animationDuration: MOTION_MS,
    animationTimingFunction: 'ease-out',
  };
}

const ENTERING = { above: entering(-12), below: entering(32) };

interface RevealProps extends ViewProps {
  /** Where it slides in from; left out, it just appears. */
  from?: keyof typeof ENTERING;
}

export function Reveal({ from, style, ...props }: RevealProps): ReactElement {
  const isStill = useReducedMotion();
  return (
    <Animated.View
      style={[style, from && !isStill && ENTERING[from]]}
      {...props}
    />
  );
}
