import type { Statutes } from '../../../src/utils/statute/entities';
import type { SearchIndexData } from '../../../src/utils/searchIndexData';
import { buildGoverning } from '../governing';
import { buildSpelling } from '../spelling';
import { readEverydayWords } from './everydayWords';
import { indexStatutes } from './indexStatutes';
import { readSearchTerms } from './searchTerms';

export function buildSearchIndex(
  statutes: Statutes,
  contentDir: string,
): SearchIndexData {
  // The terms describe the real laws, not the invented sample.
  const termsById = statutes.meta.isSample
    ? new Map()
    : readSearchTerms(contentDir, statutes.articles);
  return {
    ...indexStatutes(statutes, termsById, readEverydayWords(contentDir)),
    governing: buildGoverning(contentDir),
    spelling: buildSpelling(statutes, contentDir),
  };
}
