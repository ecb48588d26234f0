import type { Span } from './statute/entities';
import { finderOf } from './figures';
import { normalize } from './normalize';
import type { MarkedText, Tint } from './statute/marks';

const SNIPPET_LENGTH = 44;
const MIN_CONTEXT = 4;
const ELLIPSIS = '…';
/** A run of ideographs, which normalizing leaves alone, or any other one character. */
const PIECE = /([\u4e00-\u9fff]+)|[\ud800-\udbff][\udc00-\udfff]|[^]/g;

interface Occurrence extends Span {
  /** It spans punctuation, as 同居 does in 合同。居住权. */
  broken: boolean;
}

interface Piece extends Span {
  normalizedStart: number;
  verbatim: boolean;
}

function normalizeByPiece(text: string): {
  normalized: string;
  pieces: Piece[];
} {
  const pieces: Piece[] = [];
  let start = 0;
  const normalized = text.replace(PIECE, (piece, ideographs, at: number) => {
    const kept = ideographs ? piece : normalize(piece);
    if (kept) {
      pieces.push({
        start: at,
        end: at + piece.length,
        normalizedStart: start,
        verbatim: kept === piece,
      });
    }
    start += kept.length;
    return kept;
  });
  return { normalized, pieces };
}

/** The last piece that starts at or before a normalized offset. */
function pieceAt(pieces: readonly Piece[], offset: number): Piece {
  let low = 0;
  let high = pieces.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((pieces[middle] as Piece).normalizedStart <= offset) low = middle;
    else high = middle - 1;
  }
  return pieces[low] as Piece;
}

/** Where a span of normalized words lies in the text that they came from. */
function sourceOf(pieces: readonly Piece[], span: Span): Span {
  const characterAt = (offset: number): Span => {
    const piece = pieceAt(pieces, offset);
    const start = piece.start + offset - piece.normalizedStart;
    return piece.verbatim ? { start, end: start + 1 } : piece;
  };
  return {
    start: characterAt(span.start).start,
    end: characterAt(span.end - 1).end,
  };
}

/** Spans of a text's normalized words, in the text's own offsets. */
export function spansInText(text: string, spans: readonly Span[]): Span[] {
  const { pieces } = normalizeByPiece(text);
  return spans.map(span => sourceOf(pieces, span));
}

/** Every occurrence of each term that occurs, in the original text's offsets. */
export function findOccurrences(
  text: string,
  terms: readonly string[],
): Occurrence[][] {
  const { normalized, pieces } = normalizeByPiece(text);
  return terms
    .map(term =>
      finderOf(term)(normalized, text).map(found => {
        const { start, end } = sourceOf(pieces, found);
        return { start, end, broken: end - start > found.end - found.start };
      }),
    )
    .filter(found => found.length > 0);
}

/** Sorts spans, and joins those at most `gap` apart. */
function merge(spans: readonly Span[], gap = 0): Span[] {
  const merged: Span[] = [];
  [...spans]
    .sort((a, b) => a.start - b.start)
    .forEach(({ start, end }) => {
      const last = merged[merged.length - 1];
      if (last && start <= last.end + gap) last.end = Math.max(last.end, end);
      else merged.push({ start, end });
    });
  return merged;
}

function asMatch({ start, end }: Span): Tint {
  return { kind: 'match', start, end };
}

/** Where normalized terms occur in a text: sorted, merged, in the text's own offsets. */
export function findHighlights(text: string, terms: readonly string[]): Tint[] {
  return merge(findOccurrences(text, terms).flat()).map(asMatch);
}

/** One occurrence of each term: unbroken where it can be, and as close together as they come. */
function closestOccurrences(byTerm: Occurrence[][]): Span[] {
  const choices = byTerm
    .map(all => (all.every(o => o.broken) ? all : all.filter(o => !o.broken)))
    .sort((a, b) => a.length - b.length);
  let best: Span[] = [];
  let bestSpread = Infinity;
  choices[0]?.forEach(anchor => {
    const distance = ({ start }: Span): number =>
      Math.abs(start - anchor.start);
    const chosen = choices.map(all =>
      all.reduce((a, b) => (distance(b) < distance(a) ? b : a)),
    );
    const spread = chosen.reduce((sum, span) => sum + distance(span), 0);
    if (spread < bestSpread) [best, bestSpread] = [chosen, spread];
  });
  return best;
}

/** Shares what the matches leave of `length` among them as context, more after than before. */
function excerptsAround(matches: Span[], length: number, size: number): Span[] {
  const cores = merge(matches, 2 * MIN_CONTEXT);
  const used = cores.reduce((sum, { start, end }) => sum + end - start, 0);
  const context = Math.max(
    2 * MIN_CONTEXT,
    Math.floor((length - used) / cores.length),
  );
  const excerpts = cores.map(core => {
    const width = core.end - core.start + context;
    const lead = Math.max(MIN_CONTEXT, Math.floor(context / 3));
    const start = Math.max(0, Math.min(core.start - lead, size - width));
    return { start, end: Math.min(size, start + width) };
  });
  return merge(excerpts, 1);
}

/** About `length` characters on one line that show every term found; else the text's start. */
export function makeSnippet(
  text: string,
  terms: readonly string[],
  length: number = SNIPPET_LENGTH,
): MarkedText {
  const byTerm = findOccurrences(text, terms);
  const matches = closestOccurrences(byTerm).map(({ start, end }) => ({
    start,
    end: Math.min(end, start + length),
  }));
  const excerpts =
    matches.length > 0
      ? excerptsAround(matches, length, text.length)
      : [{ start: 0, end: length }];
  const highlights = merge(byTerm.flat());

  let snippet = '';
  const spans: Span[] = [];
  excerpts.forEach(({ start, end }) => {
    if (start > 0) snippet += ELLIPSIS;
    const shift = snippet.length - start;
    highlights
      .filter(span => span.end > start && span.start < end)
      .forEach(span =>
        spans.push({
          start: Math.max(span.start, start) + shift,
          end: Math.min(span.end, end) + shift,
        }),
      );
    snippet += text.slice(start, end);
  });
  if (excerpts.every(({ end }) => end < text.length)) snippet += ELLIPSIS;
  return { text: snippet.replace(/\n/g, ' '), marks: spans.map(asMatch) };
}
