import type * as Native from './assets';
import { fetchAsset } from './fetchAsset.web';
import earlierTextsUrl from './generated/earlier-texts.json?url';
import indexUrl from './generated/search-index.json?url';
import wordsUrl from './generated/words.json?url';

export const bundledAssets: typeof Native.bundledAssets = {
  searchIndex: () => fetchAsset(indexUrl),
  earlierTexts: () => fetchAsset(earlierTextsUrl),
  words: () => fetchAsset(wordsUrl),
};
