import { normalize } from '../../src/utils/text/normalize';
import type { EarlierTexts } from '../../src/utils/statute/earlierLaws';
import { buildStatutes } from './buildStatutes';
import type { LibrarySource } from './chooseSource';
import { readLaw } from './parseLaw';
import { buildSearchIndex } from './searchIndex';
import type { Outputs } from './upToDate';
import { buildWordList } from './wordList';

export function buildDataAssets(
  source: LibrarySource,
  contentDir: string,
): Outputs {
  const statutes = buildStatutes(source);
  const { contentVersion } = statutes.meta;
  const earlierTexts: EarlierTexts = Object.fromEntries(
    source.earlierSources.map(earlier => [
      earlier.law.id,
      readLaw(earlier).texts,
    ]),
  );
  const earlierWording = Object.fromEntries(
    statutes.meta.earlierLaws
      .filter(({ title }) => statutes.laws.some(law => law.title === title))
      .map(({ id }) => [id, earlierTexts[id]?.map(normalize)]),
  );
  const index = { ...buildSearchIndex(statutes, contentDir), earlierWording };
  return {
    'statutes.json': JSON.stringify(statutes),
    'earlier-texts.json': JSON.stringify(earlierTexts),
    'words.json': JSON.stringify(buildWordList(statutes, earlierTexts)),
    'version.json': JSON.stringify({ contentVersion }),
    'search-index.json': JSON.stringify(index),
  };
}
