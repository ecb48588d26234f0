import type { Statutes } from '../../../src/utils/statute/entities';
import { Library } from '../../../src/utils/statute/library';
import { readCaptions } from './captions';
import { readGlossary } from './definitions';
import { linkTerms } from './linkTerms';

/** Adds the captions and definitions of `aidsDir`. Cross-references must be in place, as terms keep clear of them. */
export function addAids(statutes: Statutes, aidsDir: string): Statutes {
  const library = new Library(statutes);
  const captions = readCaptions(aidsDir, statutes.articles);
  const glossary = readGlossary(aidsDir, library);
  const articles = statutes.articles.map(article => {
    const captioned = { ...article, caption: captions.get(article.id) ?? '' };
    const terms = linkTerms(library, glossary, article);
    return terms.length > 0 ? { ...captioned, terms } : captioned;
  });
  return { ...statutes, articles };
}
