import type { ReactElement, Ref } from 'react';
import { leastRowHeight } from '../../components/rows/EntryRow';
import type { TreeRow } from './contentsTree';
import type { Tree } from './useTree';

export interface TreeScroller {
  scrollBy(distance: number, animated: boolean): void;
}

/** What the plain and the recycled view of the tree have in common. */
export interface TreeViewProps {
  ref: Ref<TreeScroller>;
  tree: Tree;
  header: ReactElement;
  draw(row: TreeRow): ReactElement;
}

/** A row's height when none of its lines wraps. */
export function leastHeight(row: TreeRow, fontScale: number): number {
  return row.kind === 'node' ? 25 + 24 * fontScale : leastRowHeight(fontScale);
}
