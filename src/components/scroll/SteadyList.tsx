import type { FlashListRef } from '@shopify/flash-list';
import { use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IsShown } from '../IsShown';
import { List } from '../List';
import { longListProps } from '../platform/scrolling';
import { useTheme } from '../theme/Theme';
import type { ListPlace } from './listPlace';

/** An article's label and padding. */
const ROW_FRAME = 60;
/** Square points that a character takes at the usual size, with its share of margins and short lines. */
const CHARACTER_AREA = 820;
const USUAL_LENGTH = 85;
/** The part of `drawDistance` that FlashList keeps drawn behind the direction of travel. */
const TRAILING = 0.6;
const KEEPS_PLACE = { disabled: false };

interface SteadyListProps<Row> {
  rows: readonly Row[];
  /** The characters in the longest row. */
  longest: number;
  textSize: number;
  place: ListPlace;
  /** Under the last row, with room for that row to reach the top. */
  ending?: ReactElement;
  renderRow(row: Row): ReactElement;
  /** The user scrolled, and this row is at the top. */
  onMove(row: Row): void;
}

function SizedList<Row extends { key: string; kind: string }>({
  rows,
  longest,
  heightPerCharacter,
  place,
  ending,
  renderRow,
  onMove,
}: SteadyListProps<Row> & { heightPerCharacter: number }): ReactElement {
  const isShown = use(IsShown);
  const [height, setHeight] = useState(useWindowDimensions().height);
  // `initialScrollIndex` misplaces rows that are far from FlashList's first guess at their
  // height. So the list starts at its top and scrolls, passing blanks that cost nothing to draw.
  const [blankBefore, setBlankBefore] = useState<number | undefined>(
    place.index,
  );
  const usual = ROW_FRAME + USUAL_LENGTH * heightPerCharacter;
  // FlashList loses its place when a newly measured row pushes the top one out of the drawn range.
  const greatestPush = (longest - USUAL_LENGTH) * heightPerCharacter;
  const reach = Math.max(2 * usual, (greatestPush - height) / TRAILING);

  const list = useRef<FlashListRef<Row>>(null);
  useLayoutEffect(() => {
    place.attach(list.current);
    return () => place.attach(null);
  }, [place]);
  useEffect(() => {
    if (isShown) place.restore();
  }, [isShown, place]);

  return (
    <List
      {...longListProps}
      ref={list}
      testID="scroll"
      data={rows}
      renderItem={({ item, index }) =>
        index < (blankBefore ?? 0) ? (
          <View style={{ height: usual }} />
        ) : (
          renderRow(item)
        )
      }
      ListFooterComponent={ending}
      ListFooterComponentStyle={{ minHeight: height - ROW_FRAME }}
      drawDistance={blankBefore === undefined ? reach : 0}
      maintainVisibleContentPosition={KEEPS_PLACE}
      // Android would scroll to partly visible selectable text when it is touched.
      scrollsChildToFocus={false}
      // A stray tap on an iPhone's status bar would lose the place.
      scrollsToTop={false}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onCommitLayoutEffect={() => place.onLayout()}
      onLoad={() => {
        place.onLanded();
        setBlankBefore(undefined);
      }}
      onScrollBeginDrag={() => place.release()}
      onScroll={({ nativeEvent }) => {
        // On the web a list reports once more after it is gone.
        if (!isShown || !list.current) return;
        const hasMoved = place.follow(nativeEvent.contentOffset.y);
        const row = rows[place.index];
        if (hasMoved && row) onMove(row);
      }}
    />
  );
}

/** Rows of statute text that open at a place and keep it. Another size or width starts a new list there, since no measurement still holds. */
export function SteadyList<Row extends { key: string; kind: string }>(
  props: SteadyListProps<Row>,
): ReactElement {
  const { columnWidth, fontScale } = useTheme();
  const isShown = use(IsShown);
  const wanted =
    (CHARACTER_AREA * (fontScale * props.textSize) ** 2) / columnWidth;
  const [drawn, setDrawn] = useState(wanted);
  if (isShown && drawn !== wanted) setDrawn(wanted);
  return <SizedList key={drawn} heightPerCharacter={drawn} {...props} />;
}
