import type { Article } from '../../utils/entities';
import type { SearchIndexData } from '../../utils/searchIndexData';
import type { RelatedHit } from '../../utils/searchTypes';
import type { GramIndex } from './gramIndex';
import { type Question, readQuestion } from './question';
import { WordTable } from './wordTable';

const MAX_RELATED = 20;

/** BM25 ranking, for the relevance order and for related articles. */
export class Ranker {
  private readonly words: WordTable;

  constructor(
    private readonly articles: readonly Article[],
    private readonly grams: GramIndex,
    data: SearchIndexData,
  ) {
    this.words = new WordTable(data.everydayWords);
  }

  /** Text matches, best first; those that match only across punctuation come last. */
  byRelevance(positions: number[], terms: readonly string[]): number[] {
    const scores = this.score(
      readQuestion(terms.join(' '), this.grams, this.words),
    );
    const isUnbroken = (at: number): boolean =>
      terms.every(term => this.articles[at]?.text.includes(term));
    const byScore = (a: number, b: number): number =>
      (scores[b] ?? 0) - (scores[a] ?? 0) || a - b;
    return [
      ...positions.filter(isUnbroken).sort(byScore),
      ...positions.filter(at => !isUnbroken(at)).sort(byScore),
    ];
  }

  related(text: string, favour: (article: Article) => number): RelatedHit[] {
    const question = readQuestion(text, this.grams, this.words);
    const scores = this.score(question);
    return this.articles
      .map((article, at) => ({
        article,
        score: (scores[at] ?? 0) * favour(article),
      }))
      .filter(({ score }) => score > 3)
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_RELATED)
      .map(({ article }) => ({
        article,
        terms: question.clues
          .filter(clue => clue.isPair && article.searchText.includes(clue.text))
          .slice(0, 3)
          .map(clue => clue.text),
      }));
  }

  private score({ clues }: Question): Float64Array {
    const scores = new Float64Array(this.articles.length);
    clues.forEach(({ list, weight }) => list.addWeightsTo(scores, weight));
    return scores;
  }
}
