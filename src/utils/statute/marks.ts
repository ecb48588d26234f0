import { splitParts } from './articleParts';
import type {
  Article,
  ArticleReference,
  Reference,
  Span,
  TermUse,
} from './entities';

/** A mark that can be pressed. Links never overlap each other. */
export type Link = { usedIn: Article } & (
  (Reference & { kind: 'reference' }) | (TermUse & { kind: 'term' })
);

/** A mark that changes how words look. Where two overlap, the later in the list shows. */
export interface Tint extends Span {
  kind: 'match' | 'currentMatch' | 'citing' | 'added' | 'removed';
}

/** A range of a text. `cited` marks each whole paragraph or item that it touches. */
export type Mark = Link | Tint | (Span & { kind: 'cited' });

export interface MarkedText {
  text: string;
  marks: readonly Mark[];
}

export function isLink(mark: Mark): mark is Link {
  return mark.kind === 'reference' || mark.kind === 'term';
}

export function isTint(mark: Mark): mark is Tint {
  return mark.kind !== 'cited' && !isLink(mark);
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** An article's references and defined terms. */
export function linksOf(article: Article): Link[] {
  const { references = [], terms = [] } = article;
  return [
    ...references.map((reference): Link => ({
      ...reference,
      kind: 'reference',
      usedIn: article,
    })),
    ...terms.map((use): Link => ({
      ...use,
      kind: 'term',
      usedIn: article,
    })),
  ];
}

export function referencesTo(
  { references = [] }: Article,
  citedId: string,
): ArticleReference[] {
  return references
    .filter(reference => 'targets' in reference)
    .filter(({ targets }) =>
      targets.some(target => target.articleId === citedId),
    );
}

export function citedMarks(text: string, parts: readonly number[]): Mark[] {
  return splitParts(text)
    .filter((_, index) => parts.includes(index))
    .map(({ start, end }) => ({ kind: 'cited', start, end }));
}

/** The words with which an article cites another. */
export function citingMarks(article: Article, citedId: string): Mark[] {
  return referencesTo(article, citedId).map(({ start, end }) => ({
    kind: 'citing',
    start,
    end,
  }));
}

/** The mark that the user came for: a cited part, else the citing words, else a match. */
export function soughtAmong(marks: readonly Mark[]): Mark | undefined {
  return ['cited', 'citing', 'match'].flatMap(kind =>
    marks.filter(mark => mark.kind === kind),
  )[0];
}

interface Run<M> extends Span {
  mark?: M;
}

/** Cuts a span at the edges of marks, and gives each piece the last mark that covers it. */
export function runsOf<M extends Mark>(
  span: Span,
  marks: readonly M[],
): Run<M>[] {
  const inner = marks
    .flatMap(({ start, end }) => [start, end])
    .filter(edge => edge > span.start && edge < span.end);
  const starts = [span.start, ...new Set(inner)].sort((a, b) => a - b);
  return starts.map((start, index) => {
    const run = { start, end: starts[index + 1] ?? span.end };
    return { ...run, mark: marks.filter(mark => overlaps(mark, run)).pop() };
  });
}
