import { phrasesOf } from '../../../src/services/search/phrases';
import type { Statutes } from '../../../src/utils/statute/entities';
import { Library } from '../../../src/utils/statute/library';
import { simplify } from '../../../src/utils/normalize';
import type { SearchIndexData } from '../../../src/utils/searchIndexData';
import { packRows } from './packRows';
import type { SearchTerms } from './searchTerms';
import { weighGrams } from './weighGrams';

export function indexStatutes(
  statutes: Statutes,
  termsById: ReadonlyMap<string, SearchTerms>,
  everydayWords: ReadonlyMap<string, string[]>,
): SearchIndexData {
  const library = new Library(statutes);
  // Queries are simplified, so what they are compared with must be too.
  const asQueried = (text: string): string =>
    simplify(text, statutes.meta.variants);
  const termLine = (term: string): string => {
    const compared = phrasesOf(asQueried(term)).join(' ');
    return compared === term ? term : `${term}\t${compared}`;
  };

  const articles = statutes.articles.map(article => {
    const { names = [], situations = [] } = termsById.get(article.id) ?? {};
    const headings = library.pathTo(article.tocNodeId).map(node => node.name);
    return {
      text: article.text,
      searchText: article.searchText,
      headings: headings.join('\n'),
      names: asQueried(names.join('\n')),
      situations: asQueried(situations.join('\n')),
      termCount: names.length + situations.length,
      termLines: [...names, ...situations].map(termLine).join('\n'),
    };
  });
  const wordLines = [...everydayWords]
    .sort(([a], [b]) => b.length - a.length)
    .map(line => line.flat().join(' '));
  return {
    ...packRows(weighGrams(articles)),
    searchTerms: articles.map(article => article.termLines),
    everydayWords: asQueried(wordLines.join('\n')),
  };
}
