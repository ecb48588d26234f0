import type * as Native from './assets';
import { fetchAsset } from './fetchAsset.web';
import indexUrl from './generated/search-index.json?url';

export const bundledAssets: typeof Native.bundledAssets = {
  searchIndex: () => fetchAsset(indexUrl),
};
