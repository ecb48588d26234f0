import { wordsIn } from '../../utils/lexicon';
import type { SearchResult } from '../../utils/searchTypes';
import type { SpellingData } from '../../utils/spellingData';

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
