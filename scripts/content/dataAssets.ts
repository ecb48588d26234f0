import { buildStatutes } from './buildStatutes';
import type { LibrarySource } from './chooseSource';
import { buildSearchIndex } from './searchIndex';
import type { Outputs } from './upToDate';

export function buildDataAssets(
  source: LibrarySource,
  contentDir: string,
): Outputs {
  const statutes = buildStatutes(source);
  const { contentVersion } = statutes.meta;
  return {
    'statutes.json': JSON.stringify(statutes),
    'version.json': JSON.stringify({ contentVersion }),
    'search-index.json': JSON.stringify(buildSearchIndex(statutes, contentDir)),
  };
}
