import statutesUrl from './generated/statutes.json?url';
import version from './generated/version.json';
import type { StatuteBundle } from './statuteCopy';

export const bundledStatutes: StatuteBundle = {
  contentVersion: version.contentVersion,
  // Not import(): browsers remember a failed import, so Retry could never succeed.
  async load() {
    const response = await fetch(statutesUrl);
    if (!response.ok) throw new Error(`${statutesUrl}: ${response.status}`);
    return response.json();
  },
};
