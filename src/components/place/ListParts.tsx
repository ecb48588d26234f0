import { useLayoutState } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode, Ref, RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { useOnLayout } from '../platform/onLayout';
import { useReadingOrder } from '../platform/scrolling';
import type { ListScroller } from './ListScroller';
import { differ } from './place';
import type { PlaceKeeper } from './PlaceKeeper';
import { InRow, RowTexts } from './rowTexts';

// What `List` gives FlashList in place of its own parts.

interface Keeping {
  scroller: ListScroller;
  keeper: PlaceKeeper;
}

export const InList = createContext<Keeping | null>(null);
/** The sum of all that the content above the place has grown by. */
export const Shift = createContext(0);

interface CellProps extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

export function Cell({
  index,
  ref,
  onLayout,
  ...props
}: CellProps): ReactElement {
  const { scroller, keeper } = use(InList) as Keeping;
  const [texts] = useState(() => new RowTexts(keeper.keep));
  useLayoutEffect(
    () =>
      scroller.addDrawn(index, () =>
        ref.current ? texts.measure(ref.current) : undefined,
      ),
    [index, ref, scroller, texts],
  );
  useReadingOrder(ref, index);
  // Layouts are reported late, and FlashList throws at one for a row that it no longer has.
  const onResize = useOnLayout(
    ref,
    event => scroller.boxAt(index) && onLayout?.(event),
  );
  return (
    <InRow value={texts}>
      <View {...props} ref={ref} onLayout={onResize} />
    </InRow>
  );
}

/** FlashList would not notice that its header grew. */
export function Header({ children }: { children: ReactNode }): ReactElement {
  const { scroller } = use(InList) as Keeping;
  const [, setHeight] = useLayoutState(0);
  const view = useRef<View>(null);
  const onResize = useOnLayout(view, ({ nativeEvent: { layout } }) => {
    if (differ(layout.height, scroller.boxAt(0)?.top ?? 0))
      setHeight(layout.height);
  });
  return (
    <View ref={view} onLayout={onResize}>
      {children}
    </View>
  );
}

const FOLLOWS_FIRST_CHILD = { minIndexForVisible: 0 };

/**
 * A phone's scroll view moves with its first child that reaches into view. Ours
 * reaches the content's end, where FlashList's own lies at 1,000,000 points.
 */
export function AnchoredScrollView({
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const { scroller } = use(InList) as Keeping;
  const top = use(Shift);
  const { onScroll } = props;
  useLayoutEffect(() => scroller.reportTo(onScroll), [onScroll, scroller]);
  return (
    <ScrollView {...props} maintainVisibleContentPosition={FOLLOWS_FIRST_CHILD}>
      <View testID="anchor" style={[styles.anchor, { top }]} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', bottom: 0, width: 1 },
});
