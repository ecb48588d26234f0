import type { SearchIndexData } from '../utils/searchIndexData';

/** Imported on demand, so that the app's start neither fetches nor evaluates it. */
export async function loadSearchIndex(): Promise<SearchIndexData> {
  return (await import('./generated/search-index.json')).default;
}
