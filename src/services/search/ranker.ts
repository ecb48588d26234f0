import type { Article, Law } from '../../utils/statute/entities';
import type { ArticleIndexData } from '../../utils/searchIndexData';
import type { RelatedHit } from '../../utils/searchTypes';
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
/** An article whose caption, defined term or search term is the whole query leads the best other by so much. */
const NAMESAKE_LEAD = 1.1;
/** Its own score then counts just enough to order several such articles. */
const NAMESAKE_OWN_SHARE = 0.05;
/** Where another law governs, an article that lacks its topic needs this score for the rest of a subject this long. */
const STRONG_SCORE = 7;
const LONG_SUBJECT = 12;
/** No article scores this for a word as empty as 应当. */
const MIN_LEADING_SCORE = 1.5;
/** A general rule makes up this much of its gap to the best particular rule that rests on it. */
const GENERAL_RULE_PULL = 0.6;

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
    const { everydayWords, searchTerms } = this.data;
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

    const holdsSubject = (at: number): boolean =>
      this.holds(at, question.subject);
    // 凶宅 and N+1 are unfamiliar, yet some article's search terms hold each whole.
    const isAnswerable =
      isOnTopic(question, best) || positions.some(holdsSubject);
    const required = otherTopics.flatMap(subjectOf);
    const isLong = question.subject.join('').length >= LONG_SUBJECT;
    const candidates = (isAnswerable ? positions : []).filter(
      at =>
        required.length === 0 ||
        (isLong && (scores[at] ?? 0) >= STRONG_SCORE) ||
        this.holds(at, required),
    );

    const namesakes = this.namesakes(candidates, question.phrases.join(''));
    namesakes.forEach(at => {
      scores[at] =
        best * NAMESAKE_LEAD + (scores[at] ?? 0) * NAMESAKE_OWN_SHARE;
    });
    if (namesakes.length === 0) this.pullGeneralRules(scores, candidates);
    namedLaws.forEach(({ id }) =>
      candidates
        .filter(at => this.articles[at]?.lawId === id)
        .forEach(at => (scores[at] = (scores[at] ?? 0) * NAMED_LAW_BOOST)),
    );

    const reasons = reasonsAmong(question.clues);
    return {
      scores,
      candidates: bestFirst(candidates, scores),
      canLead: at =>
        namesakes.includes(at) ||
        ((scores[at] ?? 0) >= MIN_LEADING_SCORE && holdsSubject(at)),
      explain: at => {
        const article = this.articles[at];
        const hit = article && explain(article, searchTerms[at] ?? '', reasons);
        return hit ? [hit] : [];
      },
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

  private namesakes(positions: readonly number[], name: string): number[] {
    const line = `\n${name}\n`;
    return positions.filter(
      at =>
        this.articles[at]?.caption === name ||
        this.data.searchTerms[at]?.includes(line),
    );
  }

  private pullGeneralRules(
    scores: Float64Array,
    candidates: readonly number[],
  ): void {
    const before = scores.slice();
    this.data.generalRules.forEach(({ general, particulars }) => {
      if (!candidates.includes(general)) return;
      const own = before[general] ?? 0;
      const top = Math.max(own, ...particulars.map(at => before[at] ?? 0));
      scores[general] = own + GENERAL_RULE_PULL * (top - own);
    });
  }
}
