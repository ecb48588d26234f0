import { useSyncExternalStore } from 'react';
import type * as Native from './textScale';

const DEFAULT_FONT_SIZE = 16;

// Browsers fire no event when their font size changes, so watch a box one rem wide.
const probe = document.createElement('div');
probe.style.cssText = 'position:fixed;width:1rem;visibility:hidden';
document.body.append(probe);

function subscribe(onChange: () => void): () => void {
  const observer = new ResizeObserver(onChange);
  observer.observe(probe);
  return () => observer.disconnect();
}

export const useFontScale: typeof Native.useFontScale = () =>
  useSyncExternalStore(subscribe, () => probe.offsetWidth / DEFAULT_FONT_SIZE);

export const scaled: typeof Native.scaled = (size, maxScale) => {
  const rem = `${size / DEFAULT_FONT_SIZE}rem`;
  // react-native-web passes CSS lengths through, which React Native's types do not know.
  return (maxScale ? `min(${rem}, ${size * maxScale}px)` : rem) as never;
};
