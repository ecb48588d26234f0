import type { FlashListRef } from '@shopify/flash-list';
import { Fragment, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import { List } from '../../components/List';
import { leastRowHeight, useLineLength } from '../../components/rows/EntryRow';
import { useTheme } from '../../components/theme/Theme';
import { TOUCH_TARGET } from '../../components/theme/tokens';
import type { ResultRow } from './resultRows';

/** The field, the filter and the tabs. */
const BARS = 3 * TOUCH_TARGET;
const ROOM_BELOW = { paddingBottom: 600 };

/** How many of the first rows fill the window, going by the lines that each has at least. */
function useScreenful(rows: ResultRow[]): number {
  const { height } = useWindowDimensions();
  const { fontScale } = useTheme();
  const lineLength = useLineLength({});
  let filled = BARS;
  let count = 0;
  for (const row of rows) {
    if (filled > height) break;
    const wraps =
      row.kind === 'article' && row.article.text.length > lineLength;
    const isOneLine = row.kind === 'group' || row.kind === 'note';
    filled += leastRowHeight(fontScale, isOneLine ? 1 : wraps ? 3 : 2);
    count += 1;
  }
  return count;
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
  const [isScrolled, setScrolled] = useState(false);
  const screenful = useScreenful(data);
  const rest = data.slice(screenful);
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
      data={isScrolled ? rest : null}
      // Room to scroll into, should the screenful fall short.
      contentContainerStyle={
        !isScrolled && rest.length > 0 ? ROOM_BELOW : undefined
      }
      renderItem={renderItem}
      onScroll={({ nativeEvent }) =>
        setScrolled(nativeEvent.contentOffset.y > 0)
      }
    />
  );
}
