import type { GramIndex, PostingList } from './gramIndex';
import { isLatin, type PhraseGram } from './grams';

/** Ranking reads this many postings per article at most. More take time and, in the trials, rank no better. */
const POSTING_BUDGET = 2;
/** An ideograph alone is a word when it is as rare as 狗, and not when it is as common as 人. */
const MAX_SHARE_FOR_IDEOGRAPH = 0.1;
const RARE_SHARE = 0.015;
/** A pair with one of these mostly straddles two words, as 假被 does in 请假被扣钱. */
const PARTICLE = /[把了]|被$|(?:^|[^标目])的/;

/** The weight of a phrase that the user typed; any other weighs less. */
export const TYPED_WEIGHT = 1;

export interface WeightedPhrase {
  phrase: string;
  /** The stretches of it that name a subject, parted by spaces. */
  subject: string;
  weight: number;
}

/** A gram of the query that some article holds. */
export interface Clue {
  text: string;
  /** The phrase that it was cut from. */
  phrase: string;
  /** It is a word of the query's subject, as one ideograph cut from a longer phrase is not. */
  isSubject: boolean;
  isTyped: boolean;
  /** Its phrase's weight times its inverse document frequency. */
  weight: number;
  list: PostingList;
}

/** BM25 scores, by the articles' positions in the library. */
export interface Scores {
  total: Float64Array;
  /** The part that words of the subject earn. */
  subject: Float64Array;
  /** How many of the typed pairs the article's own text holds. */
  quoted: Float64Array;
  /** The part that rare grams earn, which tells an article from its neighbours. */
  rare: Float64Array;
}

/** The grams of the phrases that some article holds, heaviest first. */
export function findClues(
  index: GramIndex,
  phrases: readonly WeightedPhrase[],
  grams: readonly PhraseGram[],
): Clue[] {
  const clues: Clue[] = [];
  grams.forEach(gram => {
    const list = index.list(gram);
    if (!list) return;
    const { text } = gram;
    const { phrase, subject, weight } = phrases[gram.phrase] as WeightedPhrase;
    const isWord =
      text.length > 1 ||
      (text === phrase &&
        !isLatin(text) &&
        list.count < index.size * MAX_SHARE_FOR_IDEOGRAPH);
    clues.push({
      text,
      phrase,
      isSubject: isWord && subject.includes(text) && !PARTICLE.test(text),
      weight: weight * Math.log((index.size + 1) / (list.count + 0.5)),
      isTyped: weight === TYPED_WEIGHT,
      list,
    });
  });
  return clues.sort((a, b) => b.weight - a.weight);
}

export function scoreArticles(
  index: GramIndex,
  clues: readonly Clue[],
): Scores {
  let budget = POSTING_BUDGET * index.size;
  const read = clues.filter(({ list }) => (budget -= list.count) >= 0);
  const add = (scores: Float64Array, ofSubject: boolean): Float64Array => {
    read.forEach(({ isSubject, list, weight }) => {
      if (isSubject === ofSubject) list.addWeightsTo(scores, weight);
    });
    return scores;
  };
  const subject = add(new Float64Array(index.size), true);
  const quoted = new Float64Array(index.size);
  const rare = new Float64Array(index.size);
  read.forEach(({ text, isTyped, list, weight }) => {
    if (list.count <= index.size * RARE_SHARE) list.addWeightsTo(rare, weight);
    if (!isTyped || text.length === 1) return;
    list.positionsInText().forEach(at => ((quoted[at] as number) += 1));
  });
  return { subject, total: add(subject.slice(), false), quoted, rare };
}
