import type { Article } from '../../utils/entities';
import type { GramIndex, PostingList } from './gramIndex';
import { isLatin } from './grams';

/** Checking this many articles costs less than looking for a rarer gram. */
const FEW_CANDIDATES = 6;

/**
 * The rarest list among the terms' grams: null when a gram occurs nowhere, and
 * undefined when all are Latin, which is indexed by whole words only.
 */
function rarestList(
  index: GramIndex,
  terms: readonly string[],
): PostingList | null | undefined {
  let rarest: PostingList | undefined;
  for (const term of terms) {
    for (let at = 0; at < Math.max(1, term.length - 1); at++) {
      const first = term.charAt(at);
      const second = term.charAt(at + 1);
      if (isLatin(first) || (second !== '' && isLatin(second))) continue;
      const list = index.list({ first, second });
      if (!list) return null;
      if (list.count <= FEW_CANDIDATES) return list;
      if (!rarest || list.count < rarest.count) rarest = list;
    }
  }
  return rarest;
}

/** Positions, ascending, of the articles whose normalized text holds every term. */
export function matchText(
  index: GramIndex,
  articles: readonly Article[],
  terms: readonly string[],
): number[] {
  if (terms.length === 0) return [];
  const list = rarestList(index, terms);
  if (list === null) return [];
  const candidates = list?.positionsInText() ?? articles.map((_, at) => at);
  const isWholeQuery = list && terms.length === 1 && terms.join('').length <= 2;
  if (isWholeQuery) return candidates;
  return terms.reduce(
    (left, term) => left.filter(at => articles[at]?.searchText.includes(term)),
    candidates,
  );
}
