import type { Lexicon } from '../utils/text/lexicon';
import type { SearchIndexData } from '../utils/search/searchIndexData';
import type { EarlierTexts } from '../utils/statute/earlierLaws';

/** What ships with the app but is read on first need, so that its start neither fetches nor evaluates it. */
export interface Assets {
  searchIndex(): Promise<SearchIndexData>;
  earlierTexts(): Promise<EarlierTexts>;
  /** The words of the laws, by which a comparison marks changes. */
  words(): Promise<Lexicon>;
}

export const bundledAssets: Assets = {
  searchIndex: async () =>
    (await import('./generated/search-index.json')).default,
  earlierTexts: async () =>
    (await import('./generated/earlier-texts.json')).default,
  words: async () => (await import('./generated/words.json')).default,
};
