import type { FlashListRef } from '@shopify/flash-list';
import type {
  NativeSyntheticEvent,
  NativeScrollEvent,
  ScrollViewProps,
} from 'react-native';
import type { Box } from '../platform/lines';
import type { Scroller } from './PlaceKeeper';
import type { Lines } from './rowTexts';

export interface Row {
  key: string;
  /** Rows of one kind reuse each other's views. */
  kind: string;
  /** The article that it opens. */
  article?: { id: string };
}

/** The row at a list's top edge, and how many of its points lie above and below the edge. */
export interface Edge {
  index: number;
  above: number;
  below: number;
}

/** FlashList's rows, for a keeper. */
export class ListScroller implements Scroller {
  /** By index, how to measure each row that is drawn. */
  private readonly drawn = new Map<number, () => Lines | undefined>();
  private list: FlashListRef<Row> | null = null;
  private hasLayout = false;
  private onScroll: ScrollViewProps['onScroll'];
  /** FlashList has painted, and from then on draws what each layout brings into view. */
  isLoaded = false;

  constructor(readonly shiftBy: (distance: number) => void) {}

  attach(list: FlashListRef<Row> | null): void {
    this.list = list;
    this.hasLayout = false;
    this.isLoaded = false;
  }

  /** Takes the handler that FlashList gave its scroll view. */
  reportTo(onScroll: ScrollViewProps['onScroll']): void {
    this.onScroll = onScroll;
  }

  /** Before its first layout FlashList throws when asked for any. */
  noteLayout(): boolean {
    const isFirst = !this.hasLayout;
    this.hasLayout = true;
    return isFirst;
  }

  /** FlashList is about to render again, and can draw the rows around the view in that same pass. */
  noteLoad(offset: number): void {
    this.isLoaded = true;
    this.drawAt(offset);
  }

  addDrawn(index: number, measure: () => Lines | undefined): () => void {
    this.drawn.set(index, measure);
    return () => {
      if (this.drawn.get(index) === measure) this.drawn.delete(index);
    };
  }

  private get measured(): FlashListRef<Row> | null {
    return this.hasLayout ? this.list : null;
  }

  get viewHeight(): number {
    return this.measured?.getWindowSize().height ?? 0;
  }

  private get rows(): readonly Row[] {
    return this.list?.props.data ?? [];
  }

  private indexOf(row: string): number {
    return this.rows.findIndex(({ key }) => key === row);
  }

  boxAt(index: number): Box | undefined {
    const layout = this.measured?.getLayout(index);
    if (!layout) return undefined;
    const top = layout.y + (this.measured?.getFirstItemOffset() ?? 0);
    return { top, bottom: top + layout.height };
  }

  /** The row that holds `y`, or the nearest. */
  private indexAt(y: number): number {
    const topOf = (index: number): number => this.boxAt(index)?.top ?? Infinity;
    let index = Math.max(0, this.measured?.getFirstVisibleIndex() ?? 0);
    while (index > 0 && topOf(index) > y) index--;
    while (topOf(index + 1) <= y) index++;
    return index;
  }

  edgeAt(offset: number): Edge {
    const end = this.boxAt(this.rows.length - 1)?.bottom ?? 0;
    const y = Math.min(offset, Math.max(0, end - this.viewHeight));
    const index = this.indexAt(y);
    const { top = 0, bottom = 0 } = this.boxAt(index) ?? {};
    return { index, above: y - top, below: bottom - y };
  }

  /** A row that is not drawn has only a guessed height, so a drawn one in view is the better landmark. */
  rowAt(y: number): string | undefined {
    const [first, last] = [this.indexAt(y), this.indexAt(y + this.viewHeight)];
    let index = first;
    while (index <= last && !this.drawn.has(index)) index++;
    return this.rows[index <= last ? index : first]?.key;
  }

  boxOf(row: string): Box | undefined {
    return this.boxAt(this.indexOf(row));
  }

  linesOf(row: string): Lines | undefined {
    return this.drawn.get(this.indexOf(row))?.();
  }

  scrollTo(offset: number, animated = false): void {
    this.list?.scrollToOffset({ offset, animated });
  }

  /** Draws the rows at an offset without waiting for the view's own event. Having no size, this one is no news to a keeper. */
  drawAt(y: number): void {
    const size = { width: 0, height: 0 };
    const nativeEvent = {
      contentOffset: { x: 0, y },
      contentSize: size,
      layoutMeasurement: size,
    };
    this.onScroll?.({ nativeEvent } as NativeSyntheticEvent<NativeScrollEvent>);
  }
}
