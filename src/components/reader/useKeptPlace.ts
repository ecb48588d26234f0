import { useRef } from 'react';
import type { ComponentPropsWithRef } from 'react';
import type { ScrollView } from 'react-native';

/** A place this far down the view needs no scrolling. */
const IN_VIEW = 0.75;
/** Low enough to clear a pinned heading. */
const LANDS_AT = 0.4;

interface Layout {
  viewHeight?: number;
  contentHeight?: number;
  soughtY?: number;
}

interface KeptPlace {
  scrollProps: ComponentPropsWithRef<typeof ScrollView>;
  onSoughtLayout(y: number): void;
  toTop(): void;
}

/**
 * Keeps a scroll view of statute text at its place through every new layout: at the sought words
 * until it has scrolled, and then at the same share of its length. No layout counts as the last,
 * since they come in any order and an Android sheet first has no size.
 */
export function useKeptPlace(): KeptPlace {
  const view = useRef<ScrollView>(null);
  const layout = useRef<Layout>({});
  const scrolled = useRef<{ y: number; share?: number }>({ y: 0 });

  const scrollTo = (y: number): void => {
    if (Math.abs(y - scrolled.current.y) < 1) return;
    scrolled.current.y = y;
    view.current?.scrollTo({ y, animated: false });
  };
  const learn = (fact: Layout): void => {
    const {
      viewHeight,
      contentHeight = 0,
      soughtY,
    } = Object.assign(layout.current, fact);
    const { share } = scrolled.current;
    if (share !== undefined) scrollTo(share * contentHeight);
    else if (viewHeight && soughtY !== undefined)
      scrollTo(
        soughtY > viewHeight * IN_VIEW ? soughtY - viewHeight * LANDS_AT : 0,
      );
  };

  return {
    scrollProps: {
      ref: view,
      // Android would scroll to partly visible selectable text when it is touched.
      scrollsChildToFocus: false,
      scrollEventThrottle: 16,
      onLayout: event => learn({ viewHeight: event.nativeEvent.layout.height }),
      onContentSizeChange: (_, contentHeight) => learn({ contentHeight }),
      onScroll: ({ nativeEvent: { contentOffset, contentSize } }) => {
        scrolled.current.y = contentOffset.y;
        // A move that comes with another length is the layout's doing, not the user's.
        if (
          Math.abs(contentSize.height - (layout.current.contentHeight ?? 0)) < 2
        )
          scrolled.current.share = contentOffset.y / contentSize.height;
      },
    },
    onSoughtLayout: soughtY => learn({ soughtY }),
    toTop: () => {
      layout.current.soughtY = undefined;
      scrolled.current.share = undefined;
      scrollTo(0);
    },
  };
}
