import { phrasesOf } from '../../../src/services/search/phrases';
import { QUESTION_WORD } from '../../../src/services/search/questionWords';
import type { Statutes } from '../../../src/utils/statute/entities';
import { Library } from '../../../src/utils/statute/library';
import { packLexicon } from '../../../src/utils/lexicon';
import { simplify } from '../../../src/utils/normalize';
import type { ArticleIndexData } from '../../../src/utils/searchIndexData';
import { definedTerms } from './definedTerms';
import { packRows } from './packRows';
import type { SearchTerms } from './searchTerms';
import { weighGrams } from './weighGrams';

export function indexStatutes(
  statutes: Statutes,
  termsById: ReadonlyMap<string, SearchTerms>,
  everydayWords: ReadonlyMap<string, string[]>,
): ArticleIndexData {
  const library = new Library(statutes);
  // Queries are simplified, so what they are compared with must be too.
  const asQueried = (text: string): string =>
    simplify(text, statutes.meta.variants);
  const termLine = (term: string): string => {
    const compared = phrasesOf(asQueried(term)).join(' ');
    return compared === term ? term : `${term}\t${compared}`;
  };

  const definedById = definedTerms(statutes.articles);

  const articles = statutes.articles.map(article => {
    const { id, number, caption, text, searchText, tocNodeId } = article;
    const {
      names = [],
      situations = [],
      questions = [],
      need = 0,
    } = termsById.get(id) ?? {};
    const defined = [...(definedById.get(id) ?? [])];
    const headings = library.pathTo(tocNodeId).map(node => node.name);
    const titles = [
      caption,
      ...defined.filter(term => !caption.includes(term)),
    ];
    const lines = [...new Set([...defined, ...names, ...situations])];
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
      // A heading's first article mostly states its main rule.
      need: need + Number(library.node(tocNodeId)?.firstArticleNo === number),
      termLines: ['', ...lines.map(termLine), ''].join('\n'),
    };
  });
  const fieldIds = statutes.articles.map(({ lawId, tocNodeId }) => {
    const [top] = library.pathTo(tocNodeId);
    return top?.level === 'part' ? top.id : lawId;
  });
  const distinctFields = [...new Set(fieldIds)];
  const words = [...everydayWords].map(
    ([word, statutory]) =>
      [asQueried(word), asQueried(statutory.join(' '))] as const,
  );
  return {
    ...packRows(weighGrams(articles)),
    searchTerms: articles.map(article => article.termLines),
    everydayWords: packLexicon(new Map(words)),
    fields: fieldIds.map(id => distinctFields.indexOf(id)),
  };
}
