import {
  findRuns,
  type CitedArticles,
  type Run,
} from '../../src/services/citations/grammar';
import {
  resolveArticles,
  resolvePath,
  toPaths,
} from '../../src/services/citations/resolve';
import type {
  Article,
  Reference,
  Span,
  Statutes,
  TocLevel,
} from '../../src/utils/statute/entities';
import { Library } from '../../src/utils/statute/library';
import { foldWidthAndCase } from '../../src/utils/normalize';

const SCOPES: [string, TocLevel][] = [
  ['本编', 'part'],
  ['本分编', 'subpart'],
  ['本章', 'chapter'],
];
const ANOTHER_DOCUMENT = /(?:》|[^本]法|条例)$/;

/** The text as the grammar reads it, offset for offset. No citation runs over a line's end. */
function foldInPlace(text: string): string {
  return text.replace(/[！-～]/g, foldWidthAndCase).replace(/\n/g, '。');
}

function unresolved(article: Article, { start, end }: Span): Error {
  const mention = article.text.slice(start, end);
  return new Error(
    `${article.id}: the reference ${mention} at offset ${start} does not resolve`,
  );
}

function linkArticles(
  library: Library,
  article: Article,
  cited: CitedArticles,
): Reference {
  const found = resolveArticles(library, library.lawOf(article), cited);
  const isWhole = found.length === cited.last - cited.first + 1;
  if (!isWhole || found.some(({ missing }) => missing.length > 0)) {
    throw unresolved(article, cited);
  }
  const targets = found.map(({ articleId, parts }) => ({ articleId, parts }));
  return { start: cited.start, end: cited.end, targets };
}

function linkHeadings(
  library: Library,
  article: Article,
  run: Run,
): Reference[] {
  const level = SCOPES.find(([word]) =>
    article.text.endsWith(word, run.start),
  )?.[1];
  const scope = library
    .pathTo(article.tocNodeId)
    .find(node => node.level === level);
  return toPaths(run.headings).map(path => {
    const [node, another] = resolvePath(
      library,
      library.lawOf(article),
      path,
      scope,
    );
    if (!node || another || (level && !scope)) throw unresolved(article, path);
    return { start: path.start, end: path.end, nodeId: node.id };
  });
}

function linkRun(library: Library, article: Article, run: Run): Reference[] {
  if (run.form === 'loose' || run.form === 'counted') return [];
  if (ANOTHER_DOCUMENT.test(article.text.slice(0, run.start))) {
    throw unresolved(article, run);
  }
  const previous = { first: article.number - 1, last: article.number - 1 };
  const articles = run.articles.map((cited, index) =>
    run.form === 'previous' && index === 0 ? { ...cited, ...previous } : cited,
  );
  return [
    ...articles.map(cited => linkArticles(library, article, cited)),
    ...linkHeadings(library, article, run),
  ];
}

/** Links every mention of an article or heading by number. Throws when one does not resolve. */
export function addReferences(statutes: Statutes): Statutes {
  const library = new Library(statutes);
  const articles = statutes.articles.map(article => {
    const references = findRuns(foldInPlace(article.text)).flatMap(run =>
      linkRun(library, article, run),
    );
    return references.length > 0 ? { ...article, references } : article;
  });
  return { ...statutes, articles };
}
