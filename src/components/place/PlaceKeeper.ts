import type { NativeScrollEvent } from 'react-native';
import { scrollsAtOnce } from '../platform/scrolling';
import { boxSought, differ, offsetOf, placeAt } from './place';
import type { Goal, Layout, Place, Sought } from './place';

/** How long a phone's scroll events may still tell of the layout before. */
const HOLD_MS = 250;

export interface Scroller extends Layout {
  scrollTo(offset: number): void;
  /** Moves with the content without stopping a phone's fling, as `scrollTo` would. */
  shiftBy?(distance: number): void;
}

/** Holds a scroll view at a goal through every change of layout, until the user scrolls. */
export class PlaceKeeper {
  /** Where the goal lay when it was last measured. */
  offset = 0;
  private reported = 0;
  /** The user may have scrolled to a row that had no lines yet. */
  private isRough = false;
  private hold?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly scroller: Scroller,
    public goal: Goal,
  ) {}

  /** What is at the top now. */
  get place(): Place | undefined {
    return placeAt(this.scroller, this.offset);
  }

  isInView(sought: Sought): boolean {
    const box = boxSought(this.scroller, sought);
    const end = this.offset + sought.within * this.scroller.viewHeight;
    return !!box && box.top >= this.offset && box.bottom <= end;
  }

  moveTo(goal: Goal): void {
    this.goal = goal;
    this.restore();
  }

  /** A new scroll view has taken over, at its top. */
  restart(): void {
    this.reported = 0;
    this.restore();
  }

  /** A phone may scroll before the new layout has arrived, so there it repeats the command for a while. */
  restore(): void {
    this.isRough = false;
    if (!scrollsAtOnce && (this.goal || this.reported > 0)) {
      this.release();
      this.hold = setTimeout(() => {
        this.keep();
        this.release();
      }, HOLD_MS);
      requestAnimationFrame(this.keep);
    }
    this.keep();
  }

  readonly release = (): void => {
    clearTimeout(this.hold);
    this.hold = undefined;
  };

  /** To be called after anything that may have moved the goal. */
  readonly keep = (): void => {
    const { scroller } = this;
    const before = this.offset;
    const offset = offsetOf(scroller, this.goal);
    if (offset === undefined) return;
    this.offset = offset;
    if (scrollsAtOnce || this.hold) {
      if (differ(offset, before) || differ(offset, this.reported))
        scroller.scrollTo(offset);
    } else if (differ(offset, before)) {
      if (scroller.shiftBy) scroller.shiftBy(offset - before);
      else scroller.scrollTo(offset);
    }
    if (this.isRough) this.takePlace();
  };

  /** Takes the place from a scroll event, and passes it on if the user moved it. */
  follow(
    event: NativeScrollEvent,
    onMove?: (place: Place | undefined) => void,
  ): void {
    const { contentOffset, contentSize, layoutMeasurement } = event;
    const end = Math.max(0, contentSize.height - layoutMeasurement.height);
    this.reported = contentOffset.y;
    // The view has only obeyed, as far as its content allows.
    if (!differ(this.reported, Math.min(this.offset, end))) return;
    if (this.hold) return this.keep();
    this.offset = Math.max(0, this.reported);
    const place = this.takePlace();
    onMove?.(place);
  }

  private takePlace(): Place | undefined {
    const { place } = this;
    this.goal = place;
    this.isRough = place?.character === undefined;
    return place;
  }
}
