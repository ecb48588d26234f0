import { useCallback, useLayoutEffect, useRef } from 'react';
import type { RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface SoughtScrollProps {
  ref: RefObject<ScrollView | null>;
  onLayout(event: LayoutChangeEvent): void;
}

/** A place this far down the view needs no scrolling. */
const IN_VIEW = 0.75;
const LANDS_AT = 0.3;

/** For each new `page`, scrolls to the top, then once to the sought place if that is out of view. */
export function useSought(page: unknown): {
  scrollProps: SoughtScrollProps;
  onSoughtLayout(y: number): void;
} {
  const ref = useRef<ScrollView>(null);
  // The view and the sought place report their layouts in either order.
  const known = useRef<{ height?: number; y?: number; isDone?: boolean }>({});

  useLayoutEffect(() => {
    if (known.current.height === undefined) return;
    known.current = { height: known.current.height };
    ref.current?.scrollTo({ y: 0, animated: false });
  }, [page]);

  const learn = useCallback((fact: { height: number } | { y: number }) => {
    const { height, y, isDone } = Object.assign(known.current, fact);
    if (isDone || height === undefined || y === undefined) return;
    known.current.isDone = true;
    if (y > height * IN_VIEW)
      ref.current?.scrollTo({ y: y - height * LANDS_AT, animated: false });
  }, []);

  return {
    scrollProps: {
      ref,
      onLayout: event => learn({ height: event.nativeEvent.layout.height }),
    },
    onSoughtLayout: useCallback((y: number) => learn({ y }), [learn]),
  };
}
