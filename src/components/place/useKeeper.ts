import { use, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { IsShown } from '../../utils/IsShown';
import { TextSize } from '../theme/textSize';
import { useTheme } from '../theme/Theme';
import type { Goal, Place } from './place';
import { PlaceKeeper } from './PlaceKeeper';
import type { Scroller } from './PlaceKeeper';

interface KeeperOptions {
  start?: Goal;
  /** Every line may have changed. */
  onReflow?(goal: Goal): void;
  /** The user scrolled. */
  onMove?(place: Place | undefined): void;
}

type KeptScrollProps = Pick<
  ScrollViewProps,
  | 'scrollsChildToFocus'
  | 'scrollEventThrottle'
  | 'onScrollBeginDrag'
  | 'onScroll'
>;

/** A keeper for a scroll view, and the props that tell it what happens there. */
export function useKeeper(
  scroller: Scroller,
  { start, onReflow, onMove }: KeeperOptions,
): [PlaceKeeper, KeptScrollProps] {
  const isShown = use(IsShown);
  const { columnWidth, fontScale } = useTheme();
  const [keeper] = useState(() => new PlaceKeeper(scroller, start));

  const measure = [columnWidth, fontScale, use(TextSize)].join();
  const measured = useRef(measure);
  const reflow = useEffectEvent(() => onReflow?.(keeper.goal));
  useLayoutEffect(() => {
    if (!isShown) return;
    if (measured.current !== measure) reflow();
    measured.current = measure;
    keeper.restore();
    return keeper.release;
  }, [isShown, keeper, measure]);

  return [
    keeper,
    {
      // Android would scroll to partly visible selectable text when it is touched.
      scrollsChildToFocus: false,
      scrollEventThrottle: 1,
      onScrollBeginDrag: keeper.release,
      onScroll({ nativeEvent }) {
        // A browser reports once more, with no size, after the view is gone. So does a list to its FlashList.
        if (!isShown || nativeEvent.layoutMeasurement.height === 0) return;
        keeper.follow(nativeEvent, onMove);
      },
    },
  ];
}
