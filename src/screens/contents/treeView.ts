import type { ReactElement, Ref } from 'react';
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
