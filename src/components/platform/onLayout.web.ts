import { useEffectEvent, useLayoutEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type * as Native from './onLayout';

const handlers = new WeakMap<Element, (event: LayoutChangeEvent) => void>();

const observer = new ResizeObserver(entries => {
  for (const { target, contentRect } of entries) {
    const { width, height } = contentRect;
    const layout = { width: Math.round(width), height: Math.round(height) };
    handlers.get(target)?.({ nativeEvent: { layout } } as LayoutChangeEvent);
  }
});

/** react-native-web would also find each view's position, in a task of its own that measures all its ancestors twice. */
export const useOnLayout: typeof Native.useOnLayout = (view, handler) => {
  const handle = useEffectEvent(handler);
  useLayoutEffect(() => {
    const element = view.current as unknown as Element;
    handlers.set(element, event => handle(event));
    observer.observe(element);
    return () => observer.unobserve(element);
  }, [view]);
  return undefined;
};
