import { useState } from 'react';
import { Dimensions } from 'react-native';
import { useTheme } from '../../components/theme/Theme';
import type { TreeRow } from './contentsTree';
import type { Arrival } from './useTree';

/** An article's row with its caption wrapped. Larger text makes lines both higher and more. */
const TALL_ROW = 86;
/** The header and the tab bar, with the system's bars. */
const BARS = 200;

interface Landing {
  index: number;
  /** From the list's top edge to the row. */
  gap: number;
}

/**
 * The row that the list opens at: the node sought or, where that might leave
 * out of view the node's own article that the user came from, that article.
 */
export function useLanding(
  rows: readonly TreeRow[],
  { nodeId, articleId }: Arrival,
): Landing | undefined {
  const { fontScale } = useTheme();
  const [landing] = useState(() => {
    const node = rows.findIndex(row => row.key === nodeId);
    if (node < 0) return undefined;
    const article = rows.findIndex(
      row => row.key === articleId && row.parentId === nodeId,
    );
    const { height } = Dimensions.get('window');
    const rowsInView = (height - BARS) / (TALL_ROW * fontScale ** 2);
    return article - node + 1 > rowsInView
      ? { index: article, gap: height / 4 }
      : { index: node, gap: 0 };
  });
  return landing;
}
