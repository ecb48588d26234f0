import type { CitedArticle } from '../../../utils/search/documentTypes';
import { toChineseNumeral } from '../../../utils/text/numerals';
import type { Article, ArticleTarget } from '../../../utils/statute/entities';
import { articleIdOf, type Library } from '../../../utils/statute/library';
import { documentWords as words } from '../../../utils/wording/screens/document';
import {
  earlierWords,
  successionWords,
} from '../../../utils/wording/screens/earlier';

/** A cited article as its row and the copied table give it. */
export interface CitedEntry {
  /** 公司法（2018年修正）第十六条第二款 */
  name: string;
  status: string;
  /** It is itself today's article. */
  isInForce: boolean;
  /** Today's articles, the principal one first, and how to open them. */
  articles: Article[];
  targets: ArticleTarget[];
  earlierId?: string;
  note?: string;
  context: string;
}

export function entryOf(
  library: Library,
  { hit, earlier, pinpoints, context }: CitedArticle,
): CitedEntry[] {
  const article = hit && library.article(hit.articleId);
  const earlierId = earlier && articleIdOf(earlier.law.id, earlier.number);
  if (article) {
    const numbers = earlier?.successors.map(it => it.number) ?? [];
    return [
      {
        name: library.nameOf(article) + pinpoints,
        status: words.inForce,
        isInForce: true,
        articles: [article],
        targets: [hit],
        earlierId,
        note: earlier && words.ifEarlier(earlier.law, numbers),
        context,
      },
    ];
  }
  if (!earlier) return [];
  const { law, number, successors, citedAs } = earlier;
  const today = library.lawOf({ lawId: law.replacedBy });
  const { versionLabel } = citedAs;
  const version = law.title === today.title ? `（${versionLabel}）` : '';
  const label = `第${toChineseNumeral(citedAs.number)}条`;
  return [
    {
      name: law.shortTitle + version + label + pinpoints,
      status: successionWords(law, today).status,
      isInForce: false,
      articles: successors,
      targets: successors.map(({ id }) => ({ articleId: id, parts: [] })),
      earlierId,
      note: citedAs.mayDiffer ? words.comparedAs(law, number) : undefined,
      context,
    },
  ];
}

/** Tabs part the columns, so that it pastes into a spreadsheet or a word processor as a table. */
export function tableOf(library: Library, entries: CitedEntry[]): string {
  const rows = entries.map(({ name, status, isInForce, articles, note }) => [
    name,
    status,
    articles.map(it => library.nameOf(it)).join('、') || words.noCounterpart,
    (isInForce && note) || '',
  ]);
  const lines = [words.columns, ...rows].map(row => row.join('\t').trimEnd());
  const usesTable = entries.some(it => it.earlierId);
  return [...lines, ...(usesTable ? [earlierWords.copiedCaveat] : [])].join(
    '\n',
  );
}
