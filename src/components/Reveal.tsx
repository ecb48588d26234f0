import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewProps } from 'react-native';
import { MotionView, startingFrom, useReducedMotion } from './platform/motion';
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
  // Rows can be read from their first frame.
  above: entering(-12, 1, ROW_MOTION_MS),
  below: entering(32, 0, MOTION_MS),
});

interface RevealProps extends ViewProps {
  /** Where it slides in from; left out, it just appears. */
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
