import type { Article, Law, TocNode } from '../../utils/statute/entities';
import { counted } from '../../utils/format';
import type {
  DirectHit,
  SearchNotice,
  SearchResult,
} from '../../utils/searchTypes';
import { ui } from '../../utils/wording/ui';

export type ResultRow = { key: string } & (
  | { kind: 'notice'; notice: SearchNotice }
  | { kind: 'group'; title: string; hasOrderSwitch?: boolean }
  | { kind: 'note'; text: string }
  | { kind: 'direct'; hit: DirectHit }
  | { kind: 'law'; law: Law }
  | { kind: 'heading'; node: TocNode; terms: string[] }
  | { kind: 'article'; article: Article; terms: string[]; via?: string }
  | { kind: 'nothing' }
);

const words = ui.search;

export function countOf({
  direct,
  laws,
  contents,
  articles,
  related,
}: SearchResult): number {
  return (
    direct.length +
    laws.length +
    contents.length +
    articles.length +
    related.length
  );
}

/** A query that was refused, or whose notice leads on, needs no "nothing found" as well. */
function isUnexplainedMiss(result: SearchResult): boolean {
  return (
    countOf(result) === 0 &&
    result.terms.length > 0 &&
    !result.notices.some(notice => notice.action)
  );
}

function group(name: string, count: number, rows: ResultRow[]): ResultRow[] {
  const hasOrderSwitch = name === words.articles && count > 1;
  return count === 0
    ? []
    : [
        {
          kind: 'group',
          key: name,
          title: counted(name, count),
          hasOrderSwitch,
        },
        ...rows,
      ];
}

function note(text: string): ResultRow {
  return { kind: 'note', key: text, text };
}

/** A result as the rows of one list, with `shownCount` of its articles paged in. */
export function resultRows(
  result: SearchResult,
  shownCount: number,
): ResultRow[] {
  const { notices, direct, laws, contents, articles, related, terms } = result;
  const nothing: ResultRow[] = isUnexplainedMiss(result)
    ? [{ kind: 'nothing', key: 'nothing' }]
    : [];
  return [
    ...notices.map((notice): ResultRow => ({
      kind: 'notice',
      key: notice.message,
      notice,
    })),
    ...group(
      words.direct,
      direct.length,
      direct.map(hit => ({
        kind: 'direct',
        key: `direct ${hit.articleId}`,
        hit,
      })),
    ),
    ...group(
      words.laws,
      laws.length,
      laws.map(law => ({ kind: 'law', key: law.id, law })),
    ),
    ...group(
      words.contents,
      contents.length,
      contents.map(node => ({ kind: 'heading', key: node.id, node, terms })),
    ),
    ...group(words.articles, articles.length, [
      ...articles.slice(0, shownCount).map((article): ResultRow => ({
        kind: 'article',
        key: article.id,
        article,
        terms,
      })),
      ...(shownCount < articles.length
        ? [note(words.shown(shownCount, articles.length))]
        : []),
    ]),
    ...group(words.related, related.length, [
      note(words.relatedCaveat),
      ...related.map((hit): ResultRow => ({
        kind: 'article',
        key: hit.article.id,
        ...hit,
      })),
    ]),
    ...nothing,
  ];
}
