import type { Place } from '../../components/place/place';
import type { ScrollSpot } from '../../utils/records';
import type { Article, Law } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { scrollWords } from '../../utils/wording/screens/scroll';

/** A heading's article is the first one under it. */
export type ScrollRow = { key: string; article: Article } & (
  { kind: 'article' } | { kind: 'heading'; title: string }
);

export function versioned({ shortTitle, versionLabel }: Law): string {
  return scrollWords.lawVersion(shortTitle, versionLabel);
}

/** `headingsAt` is asked wherever the group changes. */
function withHeadings(
  articles: readonly Article[],
  group: 'tocNodeId' | 'lawId',
  headingsAt: (article: Article) => { id: string; title: string }[],
): ScrollRow[] {
  const rows: ScrollRow[] = [];
  articles.forEach((article, at) => {
    if (article[group] !== articles[at - 1]?.[group]) {
      headingsAt(article).forEach(({ id, title }) =>
        rows.push({ kind: 'heading', key: id, title, article }),
      );
    }
    rows.push({ kind: 'article', key: article.id, article });
  });
  return rows;
}

export function lawRows(
  library: Library,
  articles: readonly Article[],
): ScrollRow[] {
  return withHeadings(articles, 'tocNodeId', ({ tocNodeId, number }) =>
    library.pathTo(tocNodeId).filter(node => node.firstArticleNo === number),
  );
}

/** The bar above the list names the first law. */
export function setRows(
  library: Library,
  articles: readonly Article[],
): ScrollRow[] {
  return withHeadings(articles, 'lawId', article => [
    { id: article.lawId, title: versioned(library.lawOf(article)) },
  ]).slice(1);
}

export function spotOf(row: ScrollRow, character?: number): ScrollSpot {
  const { id: articleId, lawId } = row.article;
  const nodeId = row.kind === 'heading' ? row.key : undefined;
  return { articleId, lawId, nodeId, character };
}

/** A heading that a content update has moved elsewhere is passed over. */
export function placeOf(
  rows: readonly ScrollRow[],
  { articleId, nodeId, character }: ScrollSpot,
): Place {
  const heading = rows.find(
    ({ key, article }) => key === nodeId && article.id === articleId,
  );
  return heading ? { row: heading.key } : { row: articleId, character };
}
