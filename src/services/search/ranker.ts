import type { Article, Law } from '../../utils/statute/entities';
import type { ArticleIndexData } from '../../utils/searchIndexData';
import type { RelatedHit } from '../../utils/searchTypes';
import { favourLikeliestField, putFirst } from './boosts';
import { scoreArticles } from './clues';
import type { GramIndex } from './gramIndex';
import { namesOf } from './queryScope';
import { readQuestion, subjectOf } from './question';
import { explain, reasonsAmong } from './reasons';
import { bestFirst, nearTheBest } from './scores';
import { isOnTopic } from './topicGate';

/** An article is related only when it scores this share of the best score in the whole library. */
const MIN_SHARE_OF_BEST = 0.35;
const MAX_CANDIDATES = 120;
const NAMED_LAW_BOOST = 1.5;
/** Where another law governs, an article that lacks its topic needs this score, */
const STRONG_SCORE = 7;
/** with this much of it from the subject, since 有效期几年 alone scores well. */
const STRONG_SUBJECT_SCORE = 1.5;
/** No article scores this for a word as empty as 应当. */
const MIN_LEADING_SCORE = 1.5;

/** What ranking makes of one query, whatever the filter. Articles are given by their positions in the library. */
export interface Ranking {
  scores: Float64Array;
  /** The articles on the query's subject, best first; none when it is off topic. */
  candidates: number[];
  /** Whether the article is surely about the whole subject, as one of the best must be. */
  canLead(position: number): boolean;
  /** The article with the reason why it matches, or nothing when it has none to show. */
  explain(position: number): RelatedHit[];
}

/** BM25 ranking, for the best articles, the related ones and the relevance order. */
export class Ranker {
  constructor(
    private readonly articles: readonly Article[],
    private readonly grams: GramIndex,
    private readonly data: ArticleIndexData,
  ) {}

  /** `otherTopics` are the query's words that point to a law that the library does not hold. */
  rank(
    query: string,
    namedLaws: readonly Law[],
    otherTopics: readonly string[],
  ): Ranking {
    const { everydayWords, searchTerms, fields } = this.data;
    const lawNames = namedLaws
      .flatMap(namesOf)
      .sort((a, b) => b.length - a.length);
    const question = readQuestion(query, lawNames, this.grams, everydayWords);
    const { total: scores, subject } = scoreArticles(
      this.grams,
      question.clues,
    );
    const positions = nearTheBest(scores, subject, MIN_SHARE_OF_BEST).slice(
      0,
      MAX_CANDIDATES,
    );
    const best = scores[positions[0] ?? -1] ?? 0;
    const reasons = reasonsAmong(question.clues);
    const hitsAt = (at: number): RelatedHit[] => {
      const article = this.articles[at];
      const hit = article && explain(article, searchTerms[at] ?? '', reasons);
      return hit ? [hit] : [];
    };

    const isAnswerable =
      isOnTopic(question, best) ||
      // 凶宅 and N+1 are unfamiliar, yet some article's search terms hold each whole.
      positions.some(at => this.holds(at, question.subject));
    const theirTopic = otherTopics.flatMap(subjectOf);
    const bearsOnTheirTopic = (at: number): boolean =>
      theirTopic.length === 0 ||
      ((scores[at] ?? 0) >= STRONG_SCORE &&
        (subject[at] ?? 0) >= STRONG_SUBJECT_SCORE) ||
      // A search term may mention 醉驾 in passing, so the statute's own words must match too.
      (this.holds(at, theirTopic) &&
        hitsAt(at).some(hit => hit.terms.length > 0));
    const candidates = isAnswerable ? positions.filter(bearsOnTheirTopic) : [];

    const namesakes = this.namesakes(candidates, question.phrases.join(''));
    if (namesakes.length > 0) {
      putFirst(scores, namesakes, best);
    } else if (namedLaws.length === 0) {
      favourLikeliestField(scores, candidates, fields);
    }
    namedLaws.forEach(({ id }) =>
      candidates
        .filter(at => this.articles[at]?.lawId === id)
        .forEach(at => (scores[at] = (scores[at] ?? 0) * NAMED_LAW_BOOST)),
    );

    return {
      scores,
      candidates: bestFirst(candidates, scores),
      canLead: at =>
        namesakes.includes(at) ||
        ((scores[at] ?? 0) >= MIN_LEADING_SCORE &&
          this.holds(at, question.subject)),
      explain: hitsAt,
    };
  }

  private holds(position: number, words: readonly string[]): boolean {
    const { caption = '', text = '' } = this.articles[position] ?? {};
    const terms = this.data.searchTerms[position] ?? '';
    return (
      words.length > 0 &&
      words.every(
        word =>
          text.includes(word) || caption.includes(word) || terms.includes(word),
      )
    );
  }

  /** The articles that have the whole query for a caption, a defined term or a search term. */
  private namesakes(positions: readonly number[], name: string): number[] {
    const line = `\n${name}\n`;
    return positions.filter(
      at =>
        this.articles[at]?.caption === name ||
        this.data.searchTerms[at]?.includes(line),
    );
  }
}
