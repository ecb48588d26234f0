import { miniSearchRanker } from '../../bench/hermes/peers';
import { SearchEngine } from '../../src/services/search';
import type { Statutes } from '../../src/utils/statute/entities';
import { Library } from '../../src/utils/statute/library';
import type { SearchIndexData } from '../../src/utils/searchIndexData';
import { readEverydayWords } from '../content/searchIndex/everydayWords';
import { indexStatutes } from '../content/searchIndex/indexStatutes';
import {
  readSearchTerms,
  type SearchTerms,
} from '../content/searchIndex/searchTerms';
import type { Row } from './sets';

export interface Screen {
  /** The articles, from the top. */
  ids: string[];
  elsewhere: string[];
}

export type Engine = (row: Row) => Screen;

export function ours(statutes: Statutes, index: SearchIndexData): Engine {
  const engine = new SearchEngine(new Library(statutes), index);
  return ({ query, law }) => {
    const result = engine.search({ query, lawId: law, order: 'statute' });
    const ids = [
      ...result.direct.map(hit => hit.articleId),
      ...result.best.map(hit => hit.article.id),
      ...result.articles.map(article => article.id),
      ...result.related.map(hit => hit.article.id),
    ];
    return { ids: [...new Set(ids)], elsewhere: result.elsewhere };
  };
}

/** A peer, then our engine with one more kind of content each time, up to the shipped index. */
export function engines(
  statutes: Statutes,
  shipped: SearchIndexData,
  contentDir: string,
): Record<string, Engine> {
  const words = readEverydayWords(contentDir);
  const terms = [...readSearchTerms(contentDir, statutes.articles)];
  const termsWith = (blanks: Partial<SearchTerms>): Map<string, SearchTerms> =>
    new Map(terms.map(([id, all]) => [id, { ...all, ...blanks }]));
  const bare: Statutes = {
    ...statutes,
    articles: statutes.articles.map(all => ({
      ...all,
      caption: '',
      terms: [],
    })),
  };
  const rebuilt = (...inputs: Parameters<typeof indexStatutes>): Engine =>
    ours(inputs[0], { ...shipped, ...indexStatutes(...inputs) });
  const peer = miniSearchRanker(statutes.articles);

  return {
    'MiniSearch 7, character pairs': ({ query }) => ({
      ids: (peer(query) as { id: string }[]).map(hit => hit.id),
      elsewhere: [],
    }),
    'Ours: text and headings': rebuilt(bare, new Map(), new Map()),
    '+ captions and definitions': rebuilt(statutes, new Map(), new Map()),
    '+ word table': rebuilt(statutes, new Map(), words),
    '+ search terms': rebuilt(
      statutes,
      termsWith({ need: 0, questions: [] }),
      words,
    ),
    '+ most needed articles': rebuilt(
      statutes,
      termsWith({ questions: [] }),
      words,
    ),
    '+ questions, as shipped': ours(statutes, shipped),
  };
}
