import { askedIn } from '../../../src/services/search/question';
import { QUESTION_WORD } from '../../../src/services/search/questionWords';
import type { Statutes } from '../../../src/utils/statute/entities';
import { Library } from '../../../src/utils/statute/library';
import { packLexicon } from '../../../src/utils/text/lexicon';
import { simplify } from '../../../src/utils/text/normalize';
import { packNumber } from '../../../src/utils/search/packedNumbers';
import type { ArticleIndexData } from '../../../src/utils/search/searchIndexData';
import { definedTerms } from './definedTerms';
import { packRows } from './packRows';
import type { SearchTerms } from './searchTerms';
import { weighGrams } from './weighGrams';

/** Nobody types a longer situation word for word. */
const MAX_KEYWORD_LENGTH = 5;

export function indexStatutes(
  statutes: Statutes,
  termsById: ReadonlyMap<string, SearchTerms>,
  everydayWords: ReadonlyMap<string, string[]>,
): ArticleIndexData {
  const library = new Library(statutes);
  // Queries are simplified, so what they are compared with must be too.
  const asQueried = (text: string): string =>
    simplify(text, statutes.meta.variants);
  const positionsByName = new Map<string, string>();
  const definedById = definedTerms(statutes.articles);

  const articles = statutes.articles.map((article, position) => {
    const { id, caption, text, searchText, tocNodeId } = article;
    const {
      names = [],
      situations = [],
      questions = [],
    } = termsById.get(id) ?? {};
    const defined = [...(definedById.get(id) ?? [])];
    const headings = library.pathTo(tocNodeId).map(node => node.name);
    const titles = [
      caption,
      ...defined.filter(term => !caption.includes(term)),
    ];
    const keywords = situations.filter(
      ({ length }) => length <= MAX_KEYWORD_LENGTH,
    );
    const called = [caption, ...defined, ...names, ...keywords].map(name =>
      askedIn(asQueried(name)).join(''),
    );
    for (const name of new Set(called.filter(({ length }) => length > 1))) {
      positionsByName.set(
        name,
        (positionsByName.get(name) ?? '') + packNumber(position),
      );
    }
    return {
      text,
      searchText,
      headings: headings.join('\n'),
      titles: titles.join('\n'),
      names: asQueried(names.join('\n')),
      situations: asQueried(situations.join('\n')),
      questions: asQueried(questions.join('\n'))
        .split(QUESTION_WORD)
        .join('\n'),
    };
  });
  const words = [...everydayWords].map(
    ([word, statutory]) =>
      [asQueried(word), asQueried(statutory.join(' '))] as const,
  );
  return {
    ...packRows(weighGrams(articles), articles.length),
    names: packLexicon(positionsByName),
    everydayWords: packLexicon(new Map(words)),
  };
}
