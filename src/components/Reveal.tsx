import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MotionView, startingFrom } from './platform/motion';
import { MOTION_MS } from './theme/tokens';

/** Rows move a short way, and each frame of it is work. */
export const ROW_MOTION_MS = 100;

function entering(translateY: number, opacity: number, ms: number): object {
  return {
    ...startingFrom({ opacity, transform: [{ translateY }] }),
    animationDuration: `${ms}ms`,
    animationTimingFunction: 'ease-out',
  };
}

const ENTERING = StyleSheet.create({
  // For a veil, through which rows can be read from their first frame.
  haze: entering(0, 0.7, ROW_MOTION_MS),
  below: entering(32, 0, MOTION_MS),
});

interface RevealProps extends ViewProps {
  /** The look that it starts from; left out, it just appears. */
  from?: keyof typeof ENTERING;
}

export function Reveal({ from, style, ...props }: RevealProps): ReactElement {
  const isStill = useReducedMotion();
  return (
    <MotionView
      style={[style, from && !isStill && ENTERING[from]]}
      {...props}
    />
  );
}
