import type { Article, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';

export type TreeRow = {
  key: string;
  depth: number;
  parentId: string | null;
} & ({ kind: 'node'; node: TocNode } | { kind: 'article'; article: Article });

/** The rows of one law's nodes whose every ancestor is expanded, in reading order. */
export function visibleRows(
  library: Library,
  nodes: readonly TocNode[],
  expanded: ReadonlySet<string>,
): TreeRow[] {
  const rows: TreeRow[] = [];
  const depthUnder = new Map<string | null, number>([[null, 0]]);
  for (const node of nodes) {
    const { id, lawId, parentId } = node;
    const depth = depthUnder.get(parentId);
    if (depth === undefined) continue;
    rows.push({ kind: 'node', key: id, depth, parentId, node });
    if (!expanded.has(id)) continue;
    depthUnder.set(id, depth + 1);
    let article = library.articleByNumber(lawId, node.firstArticleNo);
    while (article?.tocNodeId === id) {
      rows.push({
        kind: 'article',
        key: article.id,
        depth: depth + 1,
        parentId: id,
        article,
      });
      article = library.articleByNumber(lawId, article.number + 1);
    }
  }
  return rows;
}
