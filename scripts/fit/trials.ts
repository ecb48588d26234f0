import { EvidenceFinder } from '../../src/services/search/evidence';
import type { LikelyTopic } from '../../src/services/search/topicEvidence';
import { GramIndex } from '../../src/services/search/gramIndex';
import { foldQuery } from '../../src/services/foldQuery';
import type { Article, Statutes } from '../../src/utils/statute/entities';
import { Library } from '../../src/utils/statute/library';
import { indexStatutes } from '../content/searchIndex/indexStatutes';
import type { SearchTerms } from '../content/searchIndex/searchTerms';
import { packTopicModel } from '../content/searchIndex/topicWeights';
import type { Example } from './examples';
import { fitTopics } from './fitTopics';
import type { Random } from './random';

const FOLDS = 4;
/** People type the very words of a name, so search is tried on them as it will be used. */
const ALWAYS_SEEN = ['name', 'situation'];

/** What search finds for an example that neither the index nor the topic model has seen. */
export interface Trial {
  example: Example;
  topics: LikelyTopic[];
  candidates: { article: Article; evidence: number[] }[];
}

export function runTrials(
  statutes: Statutes,
  termsById: ReadonlyMap<string, SearchTerms>,
  everydayWords: ReadonlyMap<string, string[]>,
  examples: readonly Example[],
  random: Random,
): Trial[] {
  const library = new Library(statutes);
  const foldOf = new Map(
    examples.map(({ text }) => [text, Math.floor(random() * FOLDS)]),
  );
  return Array.from({ length: FOLDS }, (_, fold) => {
    const isSeen = (text: string): boolean =>
      foldOf.get(foldQuery(text, statutes.meta.variants)) !== fold;
    const seenTerms = new Map(
      Array.from(termsById, ([id, terms]) => [
        id,
        { ...terms, questions: terms.questions.filter(isSeen) },
      ]),
    );
    const index = indexStatutes(statutes, seenTerms, everydayWords);
    const weights = fitTopics(
      statutes,
      examples.filter(
        ({ kind, text }) => ALWAYS_SEEN.includes(kind) || isSeen(text),
      ),
      random,
    );
    const finder = new EvidenceFinder(library, new GramIndex(index), {
      ...index,
      topicModel: packTopicModel(statutes, weights),
    });
    return examples
      .filter(({ kind, text }) => kind !== 'situation' && !isSeen(text))
      .map(example => {
        const { topics, ofQuery, candidates } = finder.find(example.text);
        return {
          example,
          topics,
          candidates: candidates.map(({ position, evidence }) => ({
            article: statutes.articles[position] as Article,
            evidence: ofQuery.concat(evidence),
          })),
        };
      });
  }).flat();
}
