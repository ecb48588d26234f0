import type { Library } from '../../utils/statute/library';
import type { CitationReading } from '../citations';

/**
 * Cited articles, earlier ones too, and text matches per law id. A law with rows of other kinds only gets
 * no entry, since a zero would say that its filter shows nothing.
 */
export function countByLaw(
  library: Library,
  { direct, hidden, contents, earlier }: CitationReading,
  matches: readonly number[] = [],
  lawsWithOtherRows: readonly string[] = [],
): Map<string, number> {
  const cited = [
    ...[...direct, ...hidden].map(hit => library.article(hit.articleId)?.lawId),
    ...earlier.filter(hit => !hit.isAssumed).map(hit => hit.law.replacedBy),
  ];
  const withOtherRows = lawsWithOtherRows.concat(
    contents.map(node => node.lawId),
  );
  const counts = new Map<string, number>();
  // The matches ascend, so each law's stand together.
  let next = 0;
  let lawEnd = 0;
  library.laws.forEach(({ id, articleCount }) => {
    const first = next;
    lawEnd += articleCount;
    while ((matches[next] ?? lawEnd) < lawEnd) next += 1;
    const count = next - first + cited.filter(lawId => lawId === id).length;
    if (count > 0 || !withOtherRows.includes(id)) counts.set(id, count);
  });
  return counts;
}
