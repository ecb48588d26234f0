import { useSyncExternalStore } from 'react';
import type * as Native from './windowSize';

const page = document.documentElement;
const measure = (): ReturnType<typeof Native.useWindowSize> => ({
  width: page.clientWidth,
  height: page.clientHeight,
});

// react-native-web reports what a tablet's keyboard leaves in view, which would take the list away from under its field.
let size = measure();
addEventListener('resize', () => (size = measure()));

function subscribe(onChange: () => void): () => void {
  addEventListener('resize', onChange);
  return () => removeEventListener('resize', onChange);
}

export const useWindowSize: typeof Native.useWindowSize = () =>
  useSyncExternalStore(subscribe, () => size);
