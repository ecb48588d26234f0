import { splitParts } from '../../utils/statute/articleParts';
import type { Span } from '../../utils/statute/entities';
import { runsOf, type MarkedText, type Tint } from '../../utils/statute/marks';
import type { Edit } from './edits';

/** A stretch of one line, unmarked without a kind. */
export interface Piece {
  words: string;
  kind?: Tint['kind'];
}

export function piecesOfEdits(edits: Edit[]): Piece[] {
  return edits.flatMap(({ removed, added, kept }): Piece[] => [
    { words: removed, kind: 'removed' },
    { words: added, kind: 'added' },
    { words: kept },
  ]);
}

export function piecesOfLines(text: string, removed: Span[]): Piece[][] {
  const marks = removed.map((span): Tint => ({ ...span, kind: 'removed' }));
  return splitParts(text).map(part =>
    runsOf(part, marks).map(({ start, end, mark }) => ({
      words: text.slice(start, end),
      kind: mark?.kind,
    })),
  );
}

/** Where the removed words lie in the earlier text, given the sentences that were joined and edited. */
export function removedIn(sources: Span[], edits: Edit[]): Span[] {
  let edited = 0;
  const removals = edits.map(({ removed, kept }) => {
    const start = edited;
    edited += removed.length + kept.length;
    return { start, end: start + removed.length };
  });
  let joined = 0;
  return sources.flatMap(source => {
    const shift = source.start - joined;
    joined += source.end - source.start;
    return removals
      .map(({ start, end }) => ({
        start: Math.max(start + shift, source.start),
        end: Math.min(end + shift, source.end),
      }))
      .filter(({ start, end }) => start < end);
  });
}

export function markedText(lines: Piece[][]): MarkedText {
  let text = '';
  const marks: Tint[] = [];
  for (const pieces of lines) {
    if (text) text += '\n';
    for (const { words, kind } of pieces) {
      const start = text.length;
      text += words;
      if (words && kind) marks.push({ kind, start, end: text.length });
    }
  }
  return { text, marks };
}
