import type { Edge } from '../../components/place/ListScroller';
import type { Goal } from '../../components/place/place';
import { TOUCH_TARGET } from '../../components/theme/tokens';
import type { TreeRow } from './contentsTree';
import type { Arrival } from './useTree';

/** The node comes to the top, unless that leaves out of view its own article that the user came from. */
export function landingOf(
  rows: readonly TreeRow[],
  { nodeId, articleId }: Arrival,
): Goal {
  if (nodeId === undefined) return undefined;
  const article = rows.find(
    ({ key, parentId }) => key === articleId && parentId === nodeId,
  );
  return article
    ? { row: article.key, under: nodeId, within: 1 }
    : { row: nodeId };
}

/** The id of the node whose articles are at the list's top while its own row is not wholly in view. */
export function nodeScrolledPast(
  rows: readonly TreeRow[],
  { index, above, below }: Edge,
): string | null {
  const [first, next] = rows.slice(index, index + 2);
  // Offsets are rounded, so a row that was landed on may be out by a pixel.
  if (!first || (first.kind === 'node' && above < 2)) return null;
  if (next?.kind === 'article') return next.parentId;
  const hidesNoNode = below > TOUCH_TARGET;
  return first.kind === 'article' && hidesNoNode ? first.parentId : null;
}
