import { buildStatutes } from './buildStatutes';
import type { LibrarySource } from './chooseSource';
import type { Outputs } from './upToDate';

export function buildDataAssets(
  source: LibrarySource,
  contentDir: string,
): Outputs {
  void contentDir;
  const statutes = buildStatutes(source);
  const { contentVersion } = statutes.meta;
  return {
    'statutes.json': JSON.stringify(statutes),
    'version.json': JSON.stringify({ contentVersion }),
  };
}
