import type { Statutes } from '../../../src/utils/statute/entities';
import { Library } from '../../../src/utils/statute/library';
import { readBorrowings } from './borrowings';
import { readCaptions } from './captions';
import { readGlossary } from './definitions';
import { linkTerms } from './linkTerms';
import { readTwins } from './twins';

/** Adds the aids of `aidsDir`. Cross-references must be in place, as borrowings replace some and terms keep clear of all. */
export function addAids(statutes: Statutes, aidsDir: string): Statutes {
  const library = new Library(statutes);
  const captions = readCaptions(aidsDir, statutes.articles);
  const borrowings = readBorrowings(aidsDir, library);
  const twins = readTwins(aidsDir, library);
  const glossary = readGlossary(aidsDir, library);
  const articles = statutes.articles.map(article => {
    const aided = {
      ...article,
      caption: captions.get(article.id) ?? '',
      references: borrowings.get(article.id) ?? article.references,
      twins: twins.get(article.id),
    };
    const terms = linkTerms(library, glossary, aided);
    return terms.length > 0 ? { ...aided, terms } : aided;
  });
  return { ...statutes, articles };
}
