import type { Article, Law } from '../../utils/statute/entities';
import type { SearchIndexData } from '../../utils/searchIndexData';
import type { RelatedHit } from '../../utils/searchTypes';
import { findClues, scoreArticles, TYPED_WEIGHT } from './clues';
import type { GramIndex } from './gramIndex';
import { phrasesOf } from './phrases';
import { namesOf } from './queryScope';
import { readQuestion } from './question';
import { explain, reasonsAmong } from './reasons';
import { isOnTopic } from './topicGate';
import { WordTable } from './wordTable';

const MAX_RELATED = 20;
/** An article is related only when it scores this share of the best score in the whole library. */
const MIN_SHARE_OF_BEST = 0.35;
const NAMED_LAW_BOOST = 1.5;
/** Scores become whole ranks at this precision, and stay far below the range. */
const RANK_PRECISION = 1e5;
const RANK_RANGE = 1e9;

function highest(scores: Float64Array): number {
  const [position = 0] = topPositions(scores, 0, () => true, 1);
  return scores[position] ?? 0;
}

/** Positions of the highest scores above `floor`, best first and in statute order among equals. */
function topPositions(
  scores: Float64Array,
  floor: number,
  isWanted: (position: number) => boolean,
  limit: number,
): number[] {
  const top: number[] = [];
  let bar = floor;
  for (let at = 0, end = scores.length; at < end; at++) {
    const score = scores[at] ?? 0;
    if (score <= bar || !isWanted(at)) continue;
    let place = top.length;
    while (place > 0 && (scores[top[place - 1] ?? 0] ?? 0) < score) place -= 1;
    top.splice(place, 0, at);
    if (top.length > limit) bar = scores[top.pop() ?? 0] ?? 0;
  }
  return top;
}

/** BM25 ranking, for the relevance order and for related articles. */
export class Ranker {
  private readonly words: WordTable;

  constructor(
    private readonly articles: readonly Article[],
    private readonly grams: GramIndex,
    private readonly data: SearchIndexData,
  ) {
    this.words = new WordTable(data.everydayWords);
  }

  /** Text matches, best first; those that match only across punctuation come last. */
  byRelevance(positions: number[], terms: readonly string[]): number[] {
    if (positions.length < 2) return positions;
    const phrases = terms
      .flatMap(phrasesOf)
      .map(phrase => ({ phrase, weight: TYPED_WEIGHT }));
    const scores = scoreArticles(this.grams, findClues(this.grams, phrases));
    const size = this.articles.length;
    // Sorting numbers that hold rank and position needs no comparator, which is slow on Hermes.
    const keys = Float64Array.from(positions, at => {
      const text = this.articles[at]?.text ?? '';
      const isUnbroken = terms.every(term => text.includes(term));
      const rank =
        (isUnbroken ? 1 : 2) * RANK_RANGE -
        Math.round((scores[at] ?? 0) * RANK_PRECISION);
      return rank * size + at;
    });
    return Array.from(keys.sort(), key => key % size);
  }

  /** The wanted articles that best answer a query in everyday words; none when it is off topic. */
  related(
    query: string,
    namedLaws: readonly Law[],
    isWanted: (position: number) => boolean,
  ): RelatedHit[] {
    const lawNames = namedLaws
      .flatMap(namesOf)
      .sort((a, b) => b.length - a.length);
    const question = readQuestion(query, lawNames, this.grams, this.words);
    const scores = scoreArticles(this.grams, question.clues);
    const best = highest(scores);
    if (!isOnTopic(question, best)) return [];

    namedLaws.forEach(law =>
      this.articles.forEach(({ lawId }, at) => {
        if (lawId === law.id) scores[at] = (scores[at] ?? 0) * NAMED_LAW_BOOST;
      }),
    );
    const words = reasonsAmong(question.clues);
    const floor = best * MIN_SHARE_OF_BEST;
    return topPositions(scores, floor, isWanted, MAX_RELATED).flatMap(at => {
      const article = this.articles[at];
      const searchTerms = this.data.searchTerms[at] ?? '';
      return (article && explain(article, searchTerms, words)) ?? [];
    });
  }
}
