import type { Article, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';

export type TreeRow = {
  key: string;
  depth: number;
  parentId: string | null;
} & ({ kind: 'node'; node: TocNode } | { kind: 'article'; article: Article });

/** A law's whole tree, flattened in reading order. */
export function treeRows(library: Library, lawId: string): TreeRow[] {
  const articlesByNode = new Map<string, Article[]>();
  for (const article of library.articles) {
    if (article.lawId !== lawId) continue;
    const siblings = articlesByNode.get(article.tocNodeId);
    if (siblings) siblings.push(article);
    else articlesByNode.set(article.tocNodeId, [article]);
  }
  return library.tocNodes
    .filter(node => node.lawId === lawId)
    .flatMap((node): TreeRow[] => {
      const { id, parentId } = node;
      const depth = library.pathTo(parentId).length;
      return [
        { kind: 'node', key: id, depth, parentId, node },
        ...(articlesByNode.get(id) ?? []).map((article): TreeRow => ({
          kind: 'article',
          key: article.id,
          depth: depth + 1,
          parentId: id,
          article,
        })),
      ];
    });
}

/** The rows whose every ancestor is expanded. */
export function visibleRows(
  rows: readonly TreeRow[],
  expanded: ReadonlySet<string>,
): TreeRow[] {
  const showsChildren = new Set<string | null>([null]);
  return rows.filter(row => {
    if (!showsChildren.has(row.parentId)) return false;
    if (expanded.has(row.key)) showsChildren.add(row.key);
    return true;
  });
}
