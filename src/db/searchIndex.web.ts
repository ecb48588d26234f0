import { fetchAsset } from './fetchAsset.web';
import indexUrl from './generated/search-index.json?url';
import type * as Native from './searchIndex';

export const loadSearchIndex: typeof Native.loadSearchIndex = () =>
  fetchAsset(indexUrl);
