import type { Span } from '../../utils/statute/entities';
import type { Box } from '../platform/lines';
import type { Lines } from './rowTexts';

/** What lies at a view's top edge. An offset would not do: it changes when text reflows or a row above is measured. */
export interface Place {
  row: string;
  /** Left out, the row's top. */
  character?: number;
  /** How far the edge is below that character's line: a share of the line, and points beyond. */
  share?: number;
  points?: number;
}

/** Something to have in view. */
export interface Sought {
  row: string;
  /** Left out, the whole row. */
  span?: Span;
  /** The share of the view, from its top, that it should lie in. */
  within: number;
  /** An earlier row, shown from its top if that leaves room. By default, the row itself is. */
  under?: string;
}

/** Nothing stands for the very top. */
export type Goal = Place | Sought | undefined;

/** Rows as they are laid out in a scroll view's content. */
export interface Layout {
  readonly viewHeight: number;
  rowAt(y: number): string | undefined;
  boxOf(row: string): Box | undefined;
  /** Absent while the row is not drawn, and where it has no `PlacedText`. */
  linesOf(row: string): Lines | undefined;
}

/** A row that shows less than this has been read: most of its last line is gone. */
const SLIVER = 18;
/** How far down its share of the view a sought line lands. */
const LEAD = 0.4;

/** Offsets and sizes are rounded, so less than a point is no change. */
export const differ = (a: number, b: number): boolean => Math.abs(a - b) >= 1;

/** The first character of the first line that is mostly below `y`; else the last character. */
function characterAt({ length, lineAt }: Lines, y: number): number {
  let [low, high] = [0, length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    const { top, bottom } = lineAt(middle);
    if ((top + bottom) / 2 > y) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function placeAt(layout: Layout, offset: number): Place | undefined {
  const row = offset < 1 ? undefined : layout.rowAt(offset + SLIVER);
  const box = row === undefined ? undefined : layout.boxOf(row);
  if (row === undefined || !box) return undefined;
  const y = offset - box.top;
  const lines = layout.linesOf(row);
  if (!lines || y < lines.lineAt(0).top / 2) return { row, points: y };
  const character = characterAt(lines, y);
  const { top, bottom } = lines.lineAt(character);
  const height = bottom - top || 1;
  const share = Math.min(Math.max((y - top) / height, -1), 1);
  return { row, character, share, points: y - top - share * height };
}

/** Where the sought lines lie in the content. */
export function boxSought(
  layout: Layout,
  { row, span }: Sought,
): Box | undefined {
  const box = layout.boxOf(row);
  const lines = span && layout.linesOf(row);
  if (!box || !lines) return box;
  return {
    top: box.top + lines.lineAt(span.start).top,
    bottom: box.top + lines.lineAt(span.end - 1).bottom,
  };
}

function offsetShowing(layout: Layout, sought: Sought): number | undefined {
  const box = boxSought(layout, sought);
  const start = layout.boxOf(sought.under ?? sought.row)?.top;
  if (!box || start === undefined) return undefined;
  const room = sought.within * layout.viewHeight;
  return box.bottom - start <= room
    ? start
    : Math.max(start, box.top - LEAD * room);
}

/** Absent when the goal's row is gone. */
export function offsetOf(layout: Layout, goal: Goal): number | undefined {
  if (!goal) return 0;
  if ('within' in goal) return offsetShowing(layout, goal);
  const { row, character, share = 0, points = 0 } = goal;
  const box = layout.boxOf(row);
  if (!box) return undefined;
  const line =
    character === undefined
      ? undefined
      : layout.linesOf(row)?.lineAt(character);
  const y = line ? line.top + share * (line.bottom - line.top) : 0;
  return Math.max(0, box.top + y + points);
}
