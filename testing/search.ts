import index from '../src/db/generated/search-index.json';
import { SearchEngine } from '../src/services/search';
import type {
  ArticleOrder,
  SearchResult,
} from '../src/utils/search/searchTypes';
import { library } from './statutes';

const engine = new SearchEngine(library, index);

export function search(
  query: string,
  lawId: string | null = null,
  order: ArticleOrder = 'statute',
): SearchResult {
  return engine.search({ query, lawId, order });
}

export function idsOf(rows: readonly { id: string }[]): string[] {
  return rows.map(row => row.id);
}
