import type { Statutes } from '../../src/utils/statute/entities';
import { addAids } from './aids';
import { statuteCharacters } from './characters';
import type { LibrarySource } from './chooseSource';
import { checkConfirmedTexts } from './confirmedTexts';
import { sha256 } from './files';
import { parseLaw } from './parseLaw';
import { addReferences } from './references';
import { readEarlierLaws } from './successors';
import { readTopics } from './topics';
import { buildVariants } from './variants';

export function buildStatutes(source: LibrarySource): Statutes {
  const { sources, aidsDir, isSample } = source;
  const parsed = sources
    .map(parseLaw)
    .sort((a, b) => a.law.order - b.law.order);
  const content = {
    laws: parsed.map(({ law }) => law),
    tocNodes: parsed.flatMap(({ tocNodes }) => tocNodes),
    articles: parsed.flatMap(({ articles }) => articles),
  };
  checkConfirmedTexts(content.articles, aidsDir);
  const meta = {
    contentVersion: '',
    totalArticles: content.articles.length,
    isSample,
    variants: buildVariants(statuteCharacters(content)),
    earlierLaws: readEarlierLaws(source, content.laws),
    topics: readTopics(aidsDir, content.articles),
  };
  const statutes = addAids(addReferences({ meta, ...content }), aidsDir);
  // Taken last, so that a phone's stored copy is replaced when anything in it changes.
  const contentVersion = sha256(JSON.stringify(statutes)).slice(0, 16);
  return { ...statutes, meta: { ...meta, contentVersion } };
}
