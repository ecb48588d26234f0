import type { Statutes } from '../../../src/utils/statute/entities';
import type { SearchIndexData } from '../../../src/utils/search/searchIndexData';
import { buildSpelling } from '../spelling';
import { readEverydayWords } from './everydayWords';
import { indexStatutes } from './indexStatutes';
import { readSearchTerms } from './searchTerms';
import { packTopicModel, readTopicWeights } from './topicWeights';

export function buildSearchIndex(
  statutes: Statutes,
  contentDir: string,
): SearchIndexData {
  // The terms and weights describe the real laws, not the invented sample.
  const { isSample } = statutes.meta;
  const termsById = isSample
    ? new Map()
    : readSearchTerms(contentDir, statutes.articles);
  const weights = isSample ? [] : readTopicWeights(contentDir, statutes);
  return {
    ...indexStatutes(statutes, termsById, readEverydayWords(contentDir)),
    topicModel: packTopicModel(statutes, weights),
    spelling: buildSpelling(statutes, contentDir),
  };
}
