import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewProps } from 'react-native';
import { MotionView, startingFrom, useReducedMotion } from './platform/motion';
import type { Look } from './platform/motion';
import { MOTION_MS } from './theme/tokens';

/** Brief, so that rows can be used at once. */
export const ROW_MOTION_MS = 100;

/** The style that animates a view from a look to its own. */
export function entering(from: Look, ms: number): object {
  return {
    ...startingFrom(from),
    animationDuration: `${ms}ms`,
    animationTimingFunction: 'ease-out',
  };
}

const ENTERING = StyleSheet.create({
  // For a veil, through which rows can be read from their first frame.
  haze: entering({ opacity: 0.7 }, ROW_MOTION_MS),
  below: entering({ opacity: 0, transform: 'translateY(32px)' }, MOTION_MS),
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
