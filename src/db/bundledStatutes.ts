import type { Statutes } from '../utils/statute/entities';
import version from './generated/version.json';
import type { StatuteBundle } from './loadStatutes';

export const bundledStatutes: StatuteBundle = {
  contentVersion: version.contentVersion,
  async load() {
    const asset = await import('./generated/statutes.json');
    return asset.default as Statutes;
  },
};
