import { wordsAt, wordsIn } from '../../utils/text/lexicon';
import type { SearchResult } from '../../utils/search/searchTypes';
import type { SpellingData } from '../../utils/search/spellingData';

/** The words of a folded query that are easily taken for a word of the statutes, as 订金 is for 定金. */
export function relatedWordsIn(
  { lookAlikes }: SpellingData,
  query: string,
): SearchResult['relatedWords'] {
  const wordOfTyped = new Map(
    wordsIn(lookAlikes, query).map(({ start, end, value }) => [
      query.slice(start, end),
      value,
    ]),
  );
  return [...wordOfTyped].map(([typed, word]) => ({ typed, word }));
}

/** True when taking `typed` for `word` would change one of the look-alikes. */
export function changesLookAlike(
  { lookAlikes }: SpellingData,
  typed: string,
  word: string,
): boolean {
  return typed
    .split('')
    .flatMap((_, at) => wordsAt(lookAlikes, typed, at))
    .some(({ start, end }) => !word.includes(typed.slice(start, end)));
}
