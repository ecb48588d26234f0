import type { Library } from '../../utils/statute/library';
import type { CitationReading } from '../citations';

/**
 * Direct hits and text matches per law id. A law with rows of other kinds only gets
 * no entry, since a zero would say that its filter shows nothing.
 */
export function countByLaw(
  library: Library,
  { direct, hidden, contents, earlier }: CitationReading,
  lawOfEachMatch: readonly string[] = [],
  lawsWithOtherRows: readonly string[] = [],
): Map<string, number> {
  const counts = new Map(library.laws.map(law => [law.id, 0]));
  lawsWithOtherRows.forEach(id => counts.delete(id));
  contents.forEach(node => counts.delete(node.lawId));
  earlier.forEach(({ law }) => counts.delete(law.replacedBy));
  [...direct, ...hidden]
    .flatMap(hit => library.article(hit.articleId)?.lawId ?? [])
    .concat(lawOfEachMatch)
    .forEach(id => counts.set(id, (counts.get(id) ?? 0) + 1));
  return counts;
}
