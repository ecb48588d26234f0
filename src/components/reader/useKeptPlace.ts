import { useLayoutEffect, useRef } from 'react';
import type { ComponentPropsWithRef, RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useTheme } from '../theme/Theme';

/** A place this far down the view needs no scrolling. */
const IN_VIEW = 0.75;
/** Low enough to clear a pinned heading. */
const LANDS_AT = 0.4;

interface Place {
  viewHeight?: number;
  soughtY?: number;
  /** How much of the content lies above the view, once it has scrolled. */
  share?: number;
}

interface KeptPlace {
  scrollProps: ComponentPropsWithRef<typeof ScrollView>;
  onSoughtLayout(y: number): void;
  toTop(): void;
}

/** Brings the sought words into a scroll view, and keeps its place when the text's size or width changes. */
export function useKeptPlace(textSize: number): KeptPlace {
  const { columnWidth, fontScale } = useTheme();
  const view = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const place = useRef<Place>({});

  useLayoutEffect(() => {
    const { share } = place.current;
    if (!share) return;
    content.current?.measure((_x, _y, _width, height) =>
      view.current?.scrollTo({ y: share * height, animated: false }),
    );
  }, [columnWidth, fontScale, textSize]);

  // No layout counts as the last: they come in any order, and an Android sheet first has no size.
  const learn = (fact: Place): void => {
    const { viewHeight, soughtY, share } = Object.assign(place.current, fact);
    if (!viewHeight || soughtY === undefined || share !== undefined) return;
    const y =
      soughtY > viewHeight * IN_VIEW ? soughtY - viewHeight * LANDS_AT : 0;
    view.current?.scrollTo({ y, animated: false });
  };

  return {
    scrollProps: {
      ref: view,
      innerViewRef: content as RefObject<View>,
      // Android would scroll to partly visible selectable text when it is touched.
      scrollsChildToFocus: false,
      scrollEventThrottle: 16,
      onLayout: event => learn({ viewHeight: event.nativeEvent.layout.height }),
      onScroll: ({ nativeEvent: { contentOffset, contentSize } }) => {
        place.current.share = contentOffset.y / contentSize.height;
      },
    },
    onSoughtLayout: soughtY => learn({ soughtY }),
    toTop: () => {
      if (place.current.share)
        view.current?.scrollTo({ y: 0, animated: false });
      place.current.share = 0;
    },
  };
}
