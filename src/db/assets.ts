import type { SearchIndexData } from '../utils/searchIndexData';

/** What ships with the app but is read on first need, so that its start neither fetches nor evaluates it. */
export interface Assets {
  searchIndex(): Promise<SearchIndexData>;
}

export const bundledAssets: Assets = {
  searchIndex: async () =>
    (await import('./generated/search-index.json')).default,
};
