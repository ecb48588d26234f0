import {
  findRuns,
  type Cited,
  type Run,
} from '../../src/services/citations/grammar';
import { Page } from '../../src/services/citations/page';
import {
  resolvePath,
  resolvePinpoints,
  toPaths,
} from '../../src/services/citations/locate';
import { splitParts } from '../../src/utils/statute/articleParts';
import type {
  Article,
  Law,
  Reference,
  Span,
  Statutes,
  TocLevel,
} from '../../src/utils/statute/entities';
import { Library } from '../../src/utils/statute/library';
import { overlaps } from '../../src/utils/statute/marks';
import { foldWidthAndCase } from '../../src/utils/text/normalize';
import { parseNumeral } from '../../src/utils/text/numerals';

const SCOPES: [string, TocLevel][] = [
  ['本编', 'part'],
  ['本分编', 'subpart'],
  ['本章', 'chapter'],
];
/** The name that ends the words before a number, perhaps with a part's: 《民法典》合同编. */
const DOCUMENT = /^(.*(?:》|[^本]法典?|条例))(?:[^本]{2,4}编)?$/;
const BACK_TO_OWN_LAW = /[。；\n]|本(?:法|分?编|章)/;
const NTH = '第[一二三四五六七八九十]+';
/** 前两款, 前款第三项至第五项 or 本条第一款、第三款. */
const OWN_PARAGRAPHS = RegExp(
  `(?:前([两三四五六七八九]?)款|(?:本条)?(${NTH}款))((?:[、和至]?${NTH}[款项])*)`,
  'g',
);

/** The text as the grammar reads it, offset for offset: whatever a page would drop as layout becomes a stop. */
function foldInPlace(text: string): Page {
  const folded = text.replace(/[（），；：０-９]/g, foldWidthAndCase);
  return new Page(folded.replace(/[\s[【〔页]/g, '。'));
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
  law: Law,
  cited: Cited,
): Reference {
  const { start, end, first, last, pinpoints, isInserted } = cited;
  const targets = Array.from({ length: last - first + 1 }, (_, index) => {
    const target = library.articleByNumber(law.id, first + index);
    if (!target || isInserted) throw unresolved(article, cited);
    const { parts, missing } = resolvePinpoints(
      target,
      target.number === last ? pinpoints : [],
    );
    if (missing.length > 0) throw unresolved(article, cited);
    return { articleId: target.id, parts };
  });
  return { start, end, targets };
}

function linkHeadings(
  library: Library,
  article: Article,
  law: Law,
  run: Run,
): Reference[] {
  const level = SCOPES.find(([word]) =>
    article.text.endsWith(word, run.start),
  )?.[1];
  const scope = library
    .pathTo(article.tocNodeId)
    .find(node => node.level === level);
  return toPaths(run.headings).map(path => {
    const [node, another] = resolvePath(library, path, scope).filter(
      ({ lawId }) => lawId === law.id,
    );
    if (!node || another || (level && !scope)) throw unresolved(article, path);
    return { start: path.start, end: path.end, nodeId: node.id };
  });
}

function linkRun(
  library: Library,
  article: Article,
  law: Law,
  run: Run,
): Reference[] {
  const previous = { first: article.number - 1, last: article.number - 1 };
  const articles = run.articles.map((cited, index) =>
    run.form === 'previous' && index === 0 ? { ...cited, ...previous } : cited,
  );
  return [
    ...articles.map(cited => linkArticles(library, article, law, cited)),
    ...linkHeadings(library, article, law, run),
  ];
}

/** The law of ours that some words end by naming. A version adopted after the citing law may be numbered otherwise, and is not it. */
function lawEnding(
  library: Library,
  words: string,
  citing: Law,
): Law | undefined {
  return library.laws.find(
    ({ title, shortTitle, adoptedOn }) =>
      adoptedOn <= citing.adoptedOn &&
      [`《${title}》`, `《${shortTitle}》`, shortTitle].some(name =>
        words.endsWith(name),
      ),
  );
}

/** A number is of the article's own law, unless its sentence cited another last. */
function linkRuns(
  library: Library,
  article: Article,
  runs: Run[],
): Reference[] {
  const own = library.lawOf(article);
  let law: Law | undefined = own;
  let from = 0;
  return runs.flatMap(run => {
    const before = article.text.slice(from, run.start).split(BACK_TO_OWN_LAW);
    const name = DOCUMENT.exec(before[before.length - 1] ?? '')?.[1];
    if (name) law = lawEnding(library, name, own);
    else if (before.length > 1 || run.form === 'previous') law = own;
    from = run.end;
    return law ? linkRun(library, article, law, run) : [];
  });
}

/** The `count` paragraphs before the one that holds an offset, as a citation lists them. */
function paragraphsBefore(text: string, offset: number, count: number): string {
  const here = splitParts(text.slice(0, offset)).pop()?.paragraph ?? 1;
  return Array.from(
    { length: count },
    (_, back) => `第${Math.max(here - count + back, 0)}款`,
  ).join('、');
}

/** Mentions of the article's own paragraphs are rewritten as citations, for the grammar to read. */
function linkOwnParagraphs(article: Article, runs: Run[]): Reference[] {
  const { id: articleId, number, text } = article;
  return [...text.matchAll(OWN_PARAGRAPHS)].flatMap(match => {
    const [words, count = '', named, rest] = match;
    const span = { start: match.index, end: match.index + words.length };
    if (runs.some(run => overlaps(run, span))) return [];
    const paragraphs =
      named ?? paragraphsBefore(text, span.start, parseNumeral(count) ?? 1);
    const [run] = findRuns(foldInPlace(`第${number}条${paragraphs}${rest}`));
    const pinpoints = run?.articles[0]?.pinpoints ?? [];
    const { parts, missing } = resolvePinpoints(article, pinpoints);
    if (missing.length > 0) throw unresolved(article, span);
    return { ...span, targets: [{ articleId, parts }] };
  });
}

function referencesOf(library: Library, article: Article): Reference[] {
  const runs = findRuns(foldInPlace(article.text)).filter(
    ({ form }) => form === 'explicit' || form === 'previous',
  );
  return [
    ...linkRuns(library, article, runs),
    ...linkOwnParagraphs(article, runs),
  ].sort((a, b) => a.start - b.start);
}

/** Links every mention by number of an article, paragraph or heading that we hold. Throws when one does not resolve. */
export function addReferences(statutes: Statutes): Statutes {
  const library = new Library(statutes);
  const articles = statutes.articles.map(article => {
    const references = referencesOf(library, article);
    return references.length > 0 ? { ...article, references } : article;
  });
  return { ...statutes, articles };
}
