import type { FlashListRef } from '@shopify/flash-list';
import { Fragment, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import { List } from '../../components/List';
import { leastRowHeight } from '../../components/rows/EntryRow';
import { useTheme } from '../../components/theme/Theme';
import { TOUCH_TARGET } from '../../components/theme/tokens';
import type { ResultRow } from './resultRows';

/** The field, the filter and the tabs. */
const BARS = 3 * TOUCH_TARGET;

/** No row is lower than this: one line, or two and their padding where it can be opened. */
function leastHeight({ kind }: ResultRow, fontScale: number): number {
  const isOneLine = kind === 'group' || kind === 'note';
  return isOneLine ? 12 + 20 * fontScale : leastRowHeight(fontScale);
}

function rowsToFill(
  height: number,
  rows: ResultRow[],
  fontScale: number,
): number {
  let filled = 0;
  const last = rows.findIndex(
    row => (filled += leastHeight(row, fontScale)) > height,
  );
  return last < 0 ? rows.length : last + 1;
}

interface ResultListProps {
  testID: string;
  data: ResultRow[];
  renderItem(info: { item: ResultRow }): ReactElement;
  onEndReached(): void;
  ref: Ref<FlashListRef<ResultRow>>;
}

/**
 * The first screenful is plain views, which take one pass where FlashList measures
 * and places in several. The other rows join it when the user scrolls.
 */
export function ResultList({
  data,
  renderItem,
  ...props
}: ResultListProps): ReactElement {
  const { height } = useWindowDimensions();
  const { fontScale } = useTheme();
  const [isScrolled, setScrolled] = useState(false);
  const screenful = rowsToFill(height - BARS, data, fontScale);
  return (
    <List
      {...props}
      // A keyboard must be able to scroll a long notice, which holds no control.
      tabIndex={0}
      ListHeaderComponent={
        <>
          {data.slice(0, screenful).map((item, index) => (
            <Fragment key={index}>{renderItem({ item })}</Fragment>
          ))}
        </>
      }
      data={isScrolled ? data.slice(screenful) : null}
      renderItem={renderItem}
      onScroll={({ nativeEvent }) =>
        setScrolled(nativeEvent.contentOffset.y > 0)
      }
    />
  );
}
