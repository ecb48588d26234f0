import { View } from 'react-native';
import type * as Native from './motion';

// Browsers animate CSS themselves, and a plain view is far cheaper in each row of a list.
export const MotionView: typeof Native.MotionView = View;

export const startingFrom: typeof Native.startingFrom = from => ({
  animationKeyframes: [{ from }],
});

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion: typeof Native.useReducedMotion = () =>
  reducedMotion.matches;
