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
