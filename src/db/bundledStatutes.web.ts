import { fetchAsset } from './fetchAsset.web';
import statutesUrl from './generated/statutes.json?url';
import version from './generated/version.json';
import type { StatuteBundle } from './loadStatutes';

export const bundledStatutes: StatuteBundle = {
  contentVersion: version.contentVersion,
  load: () => fetchAsset(statutesUrl),
};
