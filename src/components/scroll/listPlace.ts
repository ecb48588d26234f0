import type { FlashListRef } from '@shopify/flash-list';
import { scrollsAtOnce } from '../platform/scrolling';

/** A row that shows less than this has been read. */
const SLIVER = 24;
/** Outlasts the pause in FlashList's own corrections that follows `scrollToIndex`. */
const HOLD_MS = 250;
/** Shares of the list's height. Sought words stay in the part that a keyboard leaves free. */
const ABOVE_KEYBOARD = 0.4;
const LANDS_AT = 0.2;

type Measured = Pick<
  FlashListRef<unknown>,
  | 'computeVisibleIndices'
  | 'getLayout'
  | 'getWindowSize'
  | 'scrollToIndex'
  | 'scrollToOffset'
>;

interface RowLayout {
  y: number;
  height: number;
  isHeightMeasured?: boolean;
}

/**
 * The row at a list's top edge, and how much of it has passed. An offset would
 * not do: it changes whenever a row above is measured or the text reflows.
 */
export class ListPlace {
  private share = 0;
  private list: Measured | null = null;
  private stage: 'new' | 'landing' | 'landed' = 'new';
  /** A copy, since FlashList changes its layouts in place. */
  private row: RowLayout = { y: 0, height: 0 };
  private hold?: ReturnType<typeof setTimeout>;
  private soughtIndex?: number;
  private bookmark?: { index: number; share: number };

  constructor(public index: number) {}

  attach(list: Measured | null): void {
    this.list = list;
    this.stage = 'new';
    this.release();
  }

  onLanded(): void {
    this.stage = 'landed';
  }

  onLayout(): void {
    if (this.stage === 'new') {
      this.stage = 'landing';
      this.list?.scrollToIndex({ index: this.index, animated: false });
    }
    const row = this.list?.getLayout(this.index);
    if (!row) return;
    const before = this.row;
    this.row = { ...row };
    // On a phone FlashList makes up for a shift natively, where a command would stop a fling.
    const isShifted = row.y !== before.y && (scrollsAtOnce || this.hold);
    const isResized =
      before.isHeightMeasured && Math.abs(row.height - before.height) > 1;
    if (this.stage === 'landing' || isShifted || isResized) this.restore();
  }

  /** Takes the place from a scroll event, and says whether the user moved it. */
  follow(offset: number): boolean {
    if (!this.list || this.hold || this.stage === 'new') return false;
    if (Math.abs(offset - this.offset()) <= 1) return false;
    const first = this.list.computeVisibleIndices().startIndex;
    const next = this.list.getLayout(first + 1);
    const index = next && next.y - offset < SLIVER ? first + 1 : first;
    const row = this.list.getLayout(index);
    if (!row?.height) return false;
    this.index = index;
    // An unmeasured row's guessed height may be less than the room that it was given.
    this.share = Math.min((offset - row.y) / row.height, 1);
    this.row = { ...row };
    return true;
  }

  /** On a phone it scrolls again once the layout has arrived, and disbelieves events until then. */
  restore(): void {
    this.scroll();
    if (scrollsAtOnce) return;
    this.release();
    this.hold = setTimeout(() => {
      this.release();
      this.scroll();
    }, HOLD_MS);
    requestAnimationFrame(() => this.hold && this.scroll());
  }

  release(): void {
    clearTimeout(this.hold);
    this.hold = undefined;
  }

  setBookmark(): void {
    this.bookmark ??= { index: this.index, share: this.share };
  }

  returnToBookmark(): void {
    if (this.bookmark) this.moveTo(this.bookmark.index, this.bookmark.share);
    this.bookmark = undefined;
  }

  /** Gets a row drawn. It then reports through `reveal` where in it the sought words are. */
  seek(index: number): void {
    this.soughtIndex = index;
    if (!this.isInView(index)) this.moveTo(index, 0);
  }

  reveal(yInRow: number): void {
    const { list, soughtIndex: index } = this;
    this.soughtIndex = undefined;
    if (!list || index === undefined) return;
    const row = list.getLayout(index);
    const { height } = list.getWindowSize();
    const isClear = (y: number): boolean =>
      y >= SLIVER && y <= height * ABOVE_KEYBOARD;
    if (!row || isClear(row.y + yInRow - this.offset())) return;
    const passed = isClear(yInRow) ? 0 : yInRow - height * LANDS_AT;
    this.moveTo(index, passed / row.height);
  }

  moveTo(index: number, share: number): void {
    if (this.list && !this.isInView(index)) {
      // It ends with a scroll of its own, so it has to know of the share.
      const viewOffset = share * (this.list.getLayout(index)?.height ?? 0);
      this.list.scrollToIndex({ index, viewOffset, animated: false });
    }
    this.index = index;
    this.share = share;
    this.restore();
  }

  private isInView(index: number): boolean {
    const shown = this.list?.computeVisibleIndices();
    return !!shown && index >= shown.startIndex && index <= shown.endIndex;
  }

  private offset(): number {
    return this.row.y + this.share * this.row.height;
  }

  private scroll(): void {
    const row = this.list?.getLayout(this.index);
    if (!row) return;
    this.row = { ...row };
    this.list?.scrollToOffset({ offset: this.offset(), animated: false });
  }
}
