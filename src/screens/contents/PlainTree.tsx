import { Fragment, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { SCROLLER_PROPS } from '../../components/List';
import { Reveal } from '../../components/Reveal';
import { useTheme } from '../../components/theme/Theme';
import type { TreeRow } from './contentsTree';
import { leastHeight } from './treeView';
import type { TreeViewProps } from './treeView';

/** The first rows that fill a height, and the least height of the others. */
function filling(
  height: number,
  rows: TreeRow[],
  fontScale: number,
): { drawn: TreeRow[]; restHeight: number } {
  const drawn: TreeRow[] = [];
  let filled = 0;
  let restHeight = 0;
  for (const row of rows) {
    if (filled < height) drawn.push(row);
    else restHeight += leastHeight(row, fontScale);
    filled += leastHeight(row, fontScale);
  }
  return { drawn, restHeight };
}

/** Children are grouped under their node, so that they slide in as one. */
function branch(
  rows: TreeRow[],
  parentId: string | null,
  toggledId: string | undefined,
  draw: TreeViewProps['draw'],
): ReactElement[] {
  return rows
    .filter(row => row.parentId === parentId)
    .map(row => {
      const children = branch(rows, row.key, toggledId, draw);
      return (
        <Fragment key={row.key}>
          {draw(row)}
          {children.length > 0 && (
            <Reveal from={row.key === toggledId ? 'above' : undefined}>
              {children}
            </Reveal>
          )}
        </Fragment>
      );
    });
}

/** The bars and the controls above the first row take more of the window than this. */
const ABOVE_ROWS = 150;

/** Plain views, laid out in one pass: a screenful of rows, and more as the user scrolls. */
export function PlainTree({
  ref,
  tree: { rows, toggledId },
  header,
  draw,
}: TreeViewProps): ReactElement {
  const { fontScale } = useTheme();
  const { height } = useWindowDimensions();
  const view = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [reach, setReach] = useState(-ABOVE_ROWS);
  const { drawn, restHeight } = filling(reach + height, rows, fontScale);

  useImperativeHandle(ref, () => ({
    scrollBy: (distance, animated) =>
      view.current?.scrollTo({ y: offset.current + distance, animated }),
  }));

  return (
    <ScrollView
      {...SCROLLER_PROPS}
      ref={view}
      testID="contents"
      contentContainerStyle={{ paddingBottom: restHeight }}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        offset.current = contentOffset.y;
        if (contentOffset.y + height / 2 > reach)
          setReach(contentOffset.y + height);
      }}
    >
      {header}
      {branch(drawn, null, toggledId, draw)}
    </ScrollView>
  );
}
