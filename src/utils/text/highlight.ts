import type { Span } from '../statute/entities';
import { finderOf } from './figures';
import { normalize } from './normalize';
import type { Tint } from '../statute/marks';

/** A run of ideographs, which normalizing leaves alone; one of the usual marks, which it drops; or any other one character. */
const PIECE =
  /([\u4e00-\u9fff]+)|([，。、；：（）\n]+)|[\ud800-\udbff][\udc00-\udfff]|[^]/g;

export interface Occurrence extends Span {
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
  const normalized = text.replace(
    PIECE,
    (piece, ideographs, marks, at: number) => {
      const kept = ideographs ?? (marks ? '' : normalize(piece));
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
    },
  );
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

/** Sorts spans, and joins those that touch. */
export function merge(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  [...spans]
    .sort((a, b) => a.start - b.start)
    .forEach(({ start, end }) => {
      const last = merged[merged.length - 1];
      if (last && start <= last.end) last.end = Math.max(last.end, end);
      else merged.push({ start, end });
    });
  return merged;
}

export function asMatch({ start, end }: Span): Tint {
  return { kind: 'match', start, end };
}

/** Where normalized terms occur in a text: sorted, merged, in the text's own offsets. */
export function findHighlights(text: string, terms: readonly string[]): Tint[] {
  return merge(findOccurrences(text, terms).flat()).map(asMatch);
}
