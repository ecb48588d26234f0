import { finderOf, spellingsOf } from '../../utils/text/figures';
import type { Article } from '../../utils/statute/entities';
import type { GramIndex, PostingList } from './gramIndex';
import { isLatin } from './grams';
import { bestFirst } from './scores';

/** Checking this many articles costs less than looking for a rarer gram. */
const FEW_CANDIDATES = 12;

/**
 * The rarest list among the terms' grams: null when a gram occurs nowhere, and
 * undefined when all are Latin, which is indexed by whole words only.
 */
function rarestList(
  index: GramIndex,
  terms: readonly string[],
): PostingList | null | undefined {
  let rarest: PostingList | undefined;
  for (let nth = 0; nth < terms.length; nth++) {
    const term = terms[nth] ?? '';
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

/** A plain loop, which Hermes runs twice as fast as `filter`. */
function keepHolding(
  articles: readonly Article[],
  positions: number[],
  term: string,
): number[] {
  const kept: number[] = [];
  for (let at = 0, end = positions.length; at < end; at++) {
    const position = positions[at] as number;
    if (articles[position]?.searchText.includes(term)) kept.push(position);
  }
  return kept;
}

function matchAsTyped(
  index: GramIndex,
  articles: readonly Article[],
  terms: readonly string[],
): number[] {
  const list = rarestList(index, terms);
  if (list === null) return [];
  const candidates = list?.positionsInText() ?? articles.map((_, at) => at);
  const isWholeQuery = list && terms.length === 1 && terms.join('').length <= 2;
  return isWholeQuery
    ? candidates
    : terms.reduce(
        (left, term) => keepHolding(articles, left, term),
        candidates,
      );
}

function matchAnySpelling(
  index: GramIndex,
  articles: readonly Article[],
  term: string,
): number[] {
  const positions = spellingsOf(term).flatMap(spelling =>
    matchAsTyped(index, articles, [spelling]),
  );
  return [...new Set(positions)].sort((a, b) => a - b);
}

/** Positions, ascending, of the articles whose text holds every term. */
export function matchText(
  index: GramIndex,
  articles: readonly Article[],
  terms: readonly string[],
): number[] {
  if (terms.length === 0) return [];
  const figures = terms.filter(term => spellingsOf(term).length > 1);
  const words = terms.filter(term => !figures.includes(term));
  return figures.map(finderOf).reduce(
    (left, find) =>
      left.filter(at => {
        const { searchText, text } = articles[at] as Article;
        return find(searchText, text).length > 0;
      }),
    words.length > 0
      ? matchAsTyped(index, articles, words)
      : matchAnySpelling(index, articles, figures[0] ?? ''),
  );
}

/** Text matches, best first; those that match only across punctuation come last. */
export function byRelevance(
  positions: readonly number[],
  articles: readonly Article[],
  terms: readonly string[],
  scores: Float64Array,
): number[] {
  const unbroken: number[] = [];
  const broken: number[] = [];
  bestFirst(positions, scores).forEach(at => {
    const text = articles[at]?.text ?? '';
    (terms.every(term => text.includes(term)) ? unbroken : broken).push(at);
  });
  return unbroken.concat(broken);
}
