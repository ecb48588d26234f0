import type { Statutes } from '../../../src/utils/entities';
import { Library } from '../../../src/utils/library';
import { simplify } from '../../../src/utils/normalize';
import type { SearchIndexData } from '../../../src/utils/searchIndexData';
import { readEverydayWords } from './everydayWords';
import { packRows } from './packRows';
import { readSearchTerms, type SearchTerms } from './searchTerms';
import { weighGrams } from './weighGrams';

const HEADING_NUMBER = /^第\S+ /;

export function buildSearchIndex(
  statutes: Statutes,
  contentDir: string,
): SearchIndexData {
  const { meta, articles } = statutes;
  const library = new Library(statutes);
  // The terms describe the real laws, not the invented sample.
  const termsById = meta.isSample
    ? new Map<string, SearchTerms>()
    : readSearchTerms(contentDir, articles);
  const asQueried = (entries: string[] = []): string =>
    simplify(entries.join('\n'), meta.variants);

  const fields = articles.map(({ id, text, searchText, tocNodeId }) => ({
    text,
    searchText,
    headings: library
      .pathTo(tocNodeId)
      .map(node => node.title.replace(HEADING_NUMBER, ''))
      .join('\n'),
    names: asQueried(termsById.get(id)?.names),
    situations: asQueried(termsById.get(id)?.situations),
  }));
  return {
    ...packRows(weighGrams(fields)),
    searchTerms: fields.map(({ names, situations }) =>
      `${names}\n${situations}`.trim(),
    ),
    everydayWords: asQueried(
      [...readEverydayWords(contentDir)].map(line => line.flat().join(' ')),
    ),
  };
}
