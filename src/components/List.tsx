import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, ListRenderItem } from '@shopify/flash-list';
import { use, useImperativeHandle, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { Platform, View } from 'react-native';
import {
  AnchoredScrollView,
  Cell,
  Header,
  InList,
  Shift,
} from './place/ListParts';
import { ListScroller } from './place/ListScroller';
import type { Edge, Row } from './place/ListScroller';
import type { Goal, Place, Sought } from './place/place';
import { useFollowing } from './place/useFollowing';
import { useKeeper } from './place/useKeeper';
import { FIRST_GUESS, useLanding } from './place/useLanding';
import { listKeys } from './platform/scrolling';
import { leastRowHeight } from './rows/EntryRow';
import { TextSize } from './theme/textSize';
import { useTheme } from './theme/Theme';
import { TOUCH_TARGET } from './theme/tokens';

/** How anything that scrolls under a text field treats the keyboard. */
export const SCROLLER_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // The web would blur the field at any scroll, the app's own too.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;

const FIXED_PROPS = {
  ...SCROLLER_PROPS,
  ...listKeys,
  keyExtractor: (row: Row) => row.key,
  getItemType: (row: Row) => row.kind,
  CellRendererComponent: Cell,
  renderScrollComponent: AnchoredScrollView,
  // The keeper does this.
  maintainVisibleContentPosition: { disabled: true },
  // By default the first screenful takes a layout pass for every two rows.
  overrideProps: { initialDrawBatchSize: 16 },
};

export interface ListHandle {
  /** What is at the top now. */
  place(): Place | undefined;
  moveTo(goal: Goal): void;
  /** Moves only if it is not in view already. */
  reveal(sought: Sought): void;
  scrollToTop(): void;
  /** How far down the view a row ends. */
  bottomOf(row: string): number;
  /** Scrolls as little as leaves this share of the view under a row. */
  makeRoomUnder(row: string, share: number, animated: boolean): void;
}

interface ListProps<T> extends Omit<
  FlashListProps<T>,
  'data' | 'renderItem' | 'style'
> {
  ref?: Ref<ListHandle>;
  data: readonly T[];
  /** Scrolls away above the rows. */
  header?: ReactElement;
  /** Where it opens. */
  start?: Goal;
  /** A guess at a row's height. */
  rowHeight?: number;
  /** The footer leaves room for the last row to reach the top. */
  hasRoomAtEnd?: boolean;
  /** A pinned row is drawn twice. */
  renderRow(row: T, isPinned: boolean): ReactElement | null;
  /** The user scrolled. */
  onMove?(place: Place | undefined): void;
  /** After any scroll or layout. */
  onEdge?(edge: Edge): void;
}

// At FlashList's own guess, so that measuring it moves no row.
const renderBlank = (): ReactElement => (
  <View style={{ height: FIRST_GUESS }} />
);

/** More rows than fit on a phone's screen. */
const SCREENFUL = 12;

/** The first row that a goal may bring into view. */
function firstRowOf(goal: Goal, rows: readonly Row[]): number {
  const indexOf = (key?: string): number =>
    rows.findIndex(row => row.key === key);
  const index = Math.max(0, indexOf(goal?.row));
  const under = goal && 'under' in goal ? indexOf(goal.under) : -1;
  return under >= 0 && index - under < SCREENFUL ? under : index;
}

/** Every long list. It opens at any row, and keeps the reader's line; see docs/lists.md. */
export function List<T extends Row>({
  ref,
  data,
  header,
  start,
  rowHeight,
  hasRoomAtEnd,
  renderRow,
  onMove,
  onEdge,
  ...props
}: ListProps<T>): ReactElement {
  const { fontScale } = useTheme();
  const textSize = use(TextSize);
  const guess = rowHeight ?? leastRowHeight(fontScale * textSize);
  const [shift, setShift] = useState(0);
  const [scroller] = useState(
    () => new ListScroller(distance => setShift(sum => sum + distance)),
  );
  const [endRoom, setEndRoom] = useState(0);
  const { key, attach, isBlank, stretch, landAt, goOn } = useLanding<T>(
    scroller,
    () => firstRowOf(start, data),
    guess,
  );
  const [keeper, scrollProps] = useKeeper(scroller, {
    start,
    onMove,
    // FlashList would keep the old heights of the rows above.
    onReflow(goal) {
      const index = firstRowOf(goal, data);
      if (index > 0) landAt(index);
    },
  });

  const moveTo = (goal: Goal): void => {
    const { offset } = keeper;
    const index = firstRowOf(goal, data);
    const { top = 0, bottom = 0 } = scroller.boxAt(index) ?? {};
    const { viewHeight } = scroller;
    const isFar = bottom < offset - viewHeight || top > offset + 2 * viewHeight;
    if (isFar) landAt(index);
    keeper.moveTo(goal);
  };
  const bottomOf = (row: string): number =>
    (scroller.boxOf(row)?.bottom ?? 0) - keeper.offset;
  useFollowing({ rows: data, layout: scroller, keeper, moveTo });
  useImperativeHandle(ref, () => ({
    place: () => keeper.place,
    moveTo,
    reveal: sought => keeper.isInView(sought) || moveTo(sought),
    scrollToTop: () => moveTo(undefined),
    bottomOf,
    makeRoomUnder(row, share, animated) {
      const lacking = bottomOf(row) - (1 - share) * scroller.viewHeight;
      keeper.release();
      if (lacking > 0) scroller.scrollTo(keeper.offset + lacking, animated);
    },
  }));

  const reportEdge = (): void => {
    if (onEdge) onEdge(scroller.edgeAt(keeper.offset));
  };

  const renderItem: ListRenderItem<T> = ({ item, target }) =>
    renderRow(item, target === 'StickyHeader');
  const onLaidOut = (): void => {
    if (scroller.noteLayout()) keeper.restart();
    else keeper.keep();
    if (isBlank) goOn();
    else if (keeper.goal && !scroller.isLoaded) scroller.drawAt(keeper.offset);
    if (hasRoomAtEnd) setEndRoom(scroller.viewHeight - TOUCH_TARGET);
    reportEdge();
  };

  return (
    <InList value={{ scroller, keeper }}>
      <Shift value={shift}>
        <FlashList
          key={key}
          ref={attach}
          drawDistance={Math.max(250, guess)}
          ListFooterComponentStyle={{ minHeight: endRoom }}
          {...FIXED_PROPS}
          {...scrollProps}
          {...props}
          data={data}
          style={stretch}
          ListHeaderComponent={header && <Header>{header}</Header>}
          renderItem={isBlank ? renderBlank : renderItem}
          onLoad={() => scroller.noteLoad(keeper.offset)}
          onCommitLayoutEffect={onLaidOut}
          onScroll={event => {
            scrollProps.onScroll?.(event);
            reportEdge();
          }}
        />
      </Shift>
    </InList>
  );
}
