import type { Law } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import type { ArticleIndexData } from '../../utils/searchIndexData';
import type { RelatedHit } from '../../utils/searchTypes';
import { scoreArticles } from './clues';
import type { GramIndex } from './gramIndex';
import { namesOf } from './queryScope';
import { readQuestion, subjectWordsOf } from './question';
import { explain, reasonsAmong } from './reasons';
import { bestFirst, nearTheBest } from './scores';
import { isOnTopic } from './topicGate';

/** An article is related only when it scores this share of the best score in the whole library. */
const MIN_SHARE_OF_BEST = 0.35;
const NAMED_LAW_BOOST = 1.5;
/** An article whose caption, defined term or usual name is the whole query leads the best other by so much. */
const NAMESAKE_LEAD = 1.1;
/** Its own score then counts just enough to order several such articles. */
const NAMESAKE_OWN_SHARE = 0.05;
/** An article that scores this answers much of a long question, whichever law the question points to. */
const STRONG_SCORE = 10;
/** A general rule makes up this much of its gap to the best particular rule that rests on it. */
const GENERAL_RULE_PULL = 0.6;

/** What ranking makes of one query, whatever the filter. Articles are given by their positions in the library. */
export interface Ranking {
  scores: Float64Array;
  /** The articles on the query's subject, best first; none when it is off topic. */
  candidates: number[];
  /** The article with the reason why it matches, or nothing when it has none to show. */
  explain(position: number): RelatedHit[];
}

/** BM25 ranking, for the best articles, the related ones and the relevance order. */
export class Ranker {
  constructor(
    private readonly library: Library,
    private readonly grams: GramIndex,
    private readonly data: ArticleIndexData,
  ) {}

  /** `otherTopics` are the query's words that point to a law that the library does not hold. */
  rank(
    query: string,
    namedLaws: readonly Law[],
    otherTopics: readonly string[],
  ): Ranking {
    const { articles } = this.library;
    const { everydayWords, searchTerms, generalRules } = this.data;
    const lawNames = namedLaws
      .flatMap(namesOf)
      .sort((a, b) => b.length - a.length);
    const question = readQuestion(query, lawNames, this.grams, everydayWords);
    const { total: scores, subject } = scoreArticles(
      this.grams,
      question.clues,
    );
    const scoreAt = (at: number): number => scores[at] ?? 0;

    generalRules.forEach(({ general, particulars }) => {
      const gap = Math.max(...particulars.map(scoreAt)) - scoreAt(general);
      scores[general] = scoreAt(general) + GENERAL_RULE_PULL * Math.max(0, gap);
    });
    const { best, positions } = nearTheBest(scores, subject, MIN_SHARE_OF_BEST);
    const required = otherTopics.flatMap(subjectWordsOf);
    const holds = (at: number, word: string): boolean =>
      [articles[at]?.text, searchTerms[at]].some(text => text?.includes(word));
    const candidates = (isOnTopic(question, best) ? positions : []).filter(
      at =>
        scoreAt(at) >= STRONG_SCORE || required.every(word => holds(at, word)),
    );

    const name = question.phrases.join('');
    const nameLine = `\n${name}\n`;
    const namedIds = namedLaws.map(law => law.id);
    candidates.forEach(at => {
      const { caption, lawId = '' } = articles[at] ?? {};
      const isNamesake =
        caption === name || searchTerms[at]?.includes(nameLine);
      if (isNamesake) {
        scores[at] = best * NAMESAKE_LEAD + scoreAt(at) * NAMESAKE_OWN_SHARE;
      }
      if (namedIds.includes(lawId)) scores[at] = scoreAt(at) * NAMED_LAW_BOOST;
    });

    const reasons = reasonsAmong(question.clues);
    return {
      scores,
      candidates: bestFirst(candidates, scores),
      explain: at => {
        const article = articles[at];
        const hit = article && explain(article, searchTerms[at] ?? '', reasons);
        return hit ? [hit] : [];
      },
    };
  }
}
