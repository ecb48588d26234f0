import { useImperativeHandle, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';
import type { LayoutRectangle, ScrollViewProps, View } from 'react-native';
import type { Span } from '../../utils/statute/entities';
import type { Box } from '../platform/lines';
import type { Goal } from './place';
import type { Scroller } from './PlaceKeeper';
import { InRow, RowTexts } from './rowTexts';
import type { Lines } from './rowTexts';
import { useKeeper } from './useKeeper';

const ONLY_ROW = 'page';

/** React Native's types leave out this documented method. */
type PageView = ScrollView & { getInnerViewRef(): View | null };

class PageScroller implements Scroller {
  viewHeight = 0;
  private viewWidth = 0;
  private view: PageView | null = null;
  private texts?: RowTexts;

  readonly attach = (view: ScrollView | null): void => {
    this.view = view as PageView | null;
  };

  /** Tells whether the lines may have changed, which a new height alone does not do. */
  resize({ width, height }: LayoutRectangle): boolean {
    const isReflowed = this.viewHeight === 0 || width !== this.viewWidth;
    this.viewWidth = width;
    this.viewHeight = height;
    return isReflowed;
  }

  watch(onReflow: () => void): RowTexts {
    return (this.texts = new RowTexts(onReflow));
  }

  rowAt(): string {
    return ONLY_ROW;
  }

  boxOf(): Box | undefined {
    // An Android sheet first lays out with no size.
    return this.viewHeight > 0 ? { top: 0, bottom: 0 } : undefined;
  }

  linesOf(): Lines | undefined {
    const content = this.view?.getInnerViewRef();
    return content ? this.texts?.measure(content) : undefined;
  }

  scrollTo(y: number): void {
    this.view?.scrollTo({ y, animated: false });
  }
}

/** A mark may be longer than the view, so its first line is what counts. */
function goalOf(sought?: Span): Goal {
  if (!sought) return undefined;
  const span = { start: sought.start, end: sought.start + 1 };
  return { row: ONLY_ROW, span, within: 0.75 };
}

export interface PageHandle {
  toTop(): void;
  /** Moves only if the words are not in view already. */
  reveal(span: Span): void;
}

export interface PlacedPageProps extends ScrollViewProps {
  ref?: Ref<PageHandle>;
  /** The words to open at. */
  sought?: Span;
}

/** A scroll view that keeps the reader's line as a list does, with all its content as one row. */
export function PlacedPage({
  ref,
  sought,
  ...props
}: PlacedPageProps): ReactElement {
  const [scroller] = useState(() => new PageScroller());
  const [keeper, scrollProps] = useKeeper(scroller, {
    start: goalOf(sought),
  });
  const [texts] = useState(() => scroller.watch(keeper.keep));
  useImperativeHandle(ref, () => ({
    toTop: () => keeper.moveTo(undefined),
    reveal(span) {
      const goal = { row: ONLY_ROW, span, within: 1 };
      if (!keeper.isInView(goal)) keeper.moveTo(goal);
    },
  }));
  return (
    <InRow value={texts}>
      <ScrollView
        {...props}
        {...scrollProps}
        ref={view => scroller.attach(view)}
        onLayout={({ nativeEvent }) => {
          // Restoring would stop a phone's drag or fling whenever a toast came or went.
          if (scroller.resize(nativeEvent.layout)) keeper.restore();
          else keeper.keep();
        }}
      />
    </InRow>
  );
}
