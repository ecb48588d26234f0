import type { SearchIndexData } from '../../utils/search/searchIndexData';
import type { RelatedHit } from '../../utils/search/searchTypes';
import type { Article, Law, Topic } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { normalize } from '../../utils/text/normalize';
import { EvidenceFinder } from './evidence';
import type { GramIndex } from './gramIndex';
import { findQuoted } from './misquote';
import { lawsToName } from './otherLaws';
import { namesOf } from './queryScope';
import { reasonFinder } from './reasons';
import { byMerit, type Chances, given, judge } from './relevance';
import model from './relevanceModel.json';
import type { LikelyTopic } from './topicEvidence';

/** Below this chance an article or a topic is not even offered. */
export const REMOTE = 0.05;
/** Beside the best article's chance of answering. */
const NEGLIGIBLE = 0.02;
/** Above any BM25 score. */
const LIKELY_SCORE = 1000;
const CERTAIN = { onSubject: 1, answers: 1 };

/** What ranking makes of one query. Articles are given by their positions in the library. */
export interface Ranking {
  /** For the order of relevance: BM25, with the likely articles above all others. */
  scores: Float64Array;
  /** Likeliest first. */
  topics: LikelyTopic[];
  /** The query is the first topic's title, and `likely` is that topic's list. */
  isTitle: boolean;
  /** The articles that are likely to be on the subject, best first. */
  likely: number[];
  /** Those and the less likely ones, best first. */
  possible: number[];
  elsewhere: string[];
  hitAt(position: number): RelatedHit;
}

type Judged = Chances & { position: number };

/** When other laws probably govern, an article that never answers their topic must be likelier than that topic. */
function withstands(
  first: LikelyTopic | undefined,
  { position, onSubject }: Judged,
): boolean {
  if (!first || first.topic.articleIds.length > 0 || first.chance < 0.5)
    return true;
  return (
    onSubject > first.chance ||
    (first.answers ?? []).some(pair => pair[0] === position)
  );
}

function likelyAmong(hits: readonly Judged[], showFrom: number): number[] {
  const mayAnswer = NEGLIGIBLE * Math.max(...hits.map(hit => hit.answers));
  return hits
    .filter(hit => hit.onSubject >= showFrom && hit.answers >= mayAnswer)
    .map(hit => hit.position);
}

/** Puts the topic model and the relevance model to work on a query. */
export class Ranker {
  private readonly finder: EvidenceFinder;
  private readonly topicByTitle: Map<string, Topic>;

  constructor(
    private readonly library: Library,
    grams: GramIndex,
    index: SearchIndexData,
  ) {
    this.finder = new EvidenceFinder(library, grams, index);
    this.topicByTitle = new Map(
      library.meta.topics.map(topic => [normalize(topic.title), topic]),
    );
  }

  isTitle(query: string): boolean {
    return this.topicByTitle.has(normalize(query));
  }

  /** Only `likely` and `isTitle` depend on `isShown`, the filter. */
  rank(
    query: string,
    namedLaws: readonly Law[],
    isInScope: (position: number) => boolean,
    isShown: (position: number) => boolean,
  ): Ranking {
    const { articles } = this.library;
    const articleAt = (at: number): Article => articles[at] as Article;
    const isNamed = (at: number): boolean =>
      namedLaws.some(law => law.id === articleAt(at).lawId);
    const { question, scores, quoted, topics, ofQuery, candidates } =
      this.finder.find(
        query,
        namedLaws.flatMap(namesOf).sort((a, b) => b.length - a.length),
        namedLaws.length > 0 ? isNamed : undefined,
      );
    const words = normalize(query);
    const recalled = findQuoted(words, articles, quoted);
    const network = given(model, ofQuery);
    const judged = candidates
      .filter(({ position }) => position !== recalled)
      .map(({ position, evidence }) => ({
        position,
        ...judge(network, evidence),
      }))
      .concat(recalled === undefined ? [] : { position: recalled, ...CERTAIN })
      .filter(({ position }) => isInScope(position))
      .filter(({ onSubject }) => onSubject >= REMOTE)
      .sort(byMerit);
    const shown = judged.filter(({ position }) => isShown(position));
    const named = shown.filter(({ position }) => isNamed(position));
    // Whoever chooses another law than the best article's knows where to look, so half the chance will do.
    const chosen = named.length > 0 ? named : shown;

    const titled = this.topicByTitle.get(words);
    const listed = (titled?.articleIds ?? [])
      .map(id => articles.indexOf(this.library.article(id) as Article))
      .filter(isInScope);
    const isTitle =
      titled !== undefined && (listed.length === 0 || listed.some(isShown));
    const likely = isTitle
      ? listed.filter(isShown)
      : likelyAmong(
          chosen.filter(hit => withstands(topics[0], hit)),
          model.showFrom / (chosen[0] === judged[0] ? 1 : 2),
        );
    likely.forEach((at, place) => (scores[at] = LIKELY_SCORE - place));
    const reasonsIn = reasonFinder(question);
    return {
      scores,
      topics: titled
        ? [{ topic: titled, chance: 1 }]
        : topics.filter(({ chance }) => chance >= REMOTE),
      isTitle,
      likely,
      possible: [...new Set(listed.concat(judged.map(hit => hit.position)))],
      elsewhere:
        titled?.otherLaws ??
        lawsToName(recalled === undefined ? topics : [], judged[0], model),
      hitAt: at => {
        const article = articleAt(at);
        const text = `${article.caption}\n${article.text}`;
        return { article, terms: reasonsIn(text) };
      },
    };
  }
}
