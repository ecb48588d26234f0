import type { GramIndex, PostingList } from './gramIndex';
import { gramsOf, isLatin } from './grams';

/** Ranking reads this many postings per article at most, which bounds its time whatever the query. */
const POSTING_BUDGET = 3;

/** The weight of a phrase that the user typed; any other weighs less. */
export const TYPED_WEIGHT = 1;

interface WeightedPhrase {
  phrase: string;
  weight: number;
}

/** A gram of the query that some article holds. */
export interface Clue {
  text: string;
  /** The phrase that it was cut from. */
  phrase: string;
  /** It can stand as a reason for a match, as one ideograph cut from a longer phrase cannot. */
  isWord: boolean;
  isTyped: boolean;
  /** Its phrase's weight times its inverse document frequency. */
  weight: number;
  list: PostingList;
}

/** The phrases' grams, heaviest first. A gram keeps the weight of the first phrase that has it. */
export function findClues(
  index: GramIndex,
  phrases: readonly WeightedPhrase[],
): Clue[] {
  const seen = new Set<string>();
  const clues: Clue[] = [];
  phrases.forEach(({ phrase, weight }) =>
    gramsOf(phrase).forEach(gram => {
      const text = gram.first + gram.second;
      if (seen.has(text)) return;
      seen.add(text);
      const list = index.list(gram);
      if (!list) return;
      clues.push({
        text,
        phrase,
        isWord: text.length > 1 || (text === phrase && !isLatin(text)),
        weight:
          weight * Math.log((index.articleCount + 1) / (list.count + 0.5)),
        isTyped: weight === TYPED_WEIGHT,
        list,
      });
    }),
  );
  return clues.sort((a, b) => b.weight - a.weight);
}

/** Each article's BM25 score, by its position in the library. */
export function scoreArticles(
  index: GramIndex,
  clues: readonly Clue[],
): Float64Array {
  const scores = new Float64Array(index.articleCount);
  let budget = POSTING_BUDGET * index.articleCount;
  for (const { list, weight } of clues) {
    budget -= list.count;
    if (budget < 0) break;
    list.addWeightsTo(scores, weight);
  }
  return scores;
}
