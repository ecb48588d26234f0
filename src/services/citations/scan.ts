// Hermes finds a string a hundred times as fast as it runs a pattern over a text.
// So a pattern for a whole text is sticky, and is tried only where one of its openings stands.
import type { Span } from '../../utils/statute/entities';

export interface Search {
  pattern: RegExp;
  /** Every match starts with one of them. */
  openings: readonly string[];
}

/** Returns the offset from which the search goes on. */
export type Visit = (match: RegExpExecArray, end: number) => number;

export const searchFor = (
  pattern: string | RegExp,
  openings: Iterable<string>,
): Search => ({
  pattern: RegExp(pattern, 'y'),
  openings: [...new Set(openings)],
});

/** Where each of the strings starts, in order. */
export function offsetsOf(
  text: string,
  strings: readonly string[],
): Uint32Array {
  const offsets: number[] = [];
  for (const string of strings)
    for (let at = -1; (at = text.indexOf(string, at + 1)) >= 0;)
      offsets.push(at);
  return new Uint32Array(offsets).sort();
}

/** Visits each match that starts in none of the `skipped` spans, which are in order. */
export function scan(
  text: string,
  { pattern, openings }: Search,
  visit: Visit,
  skipped: Span[] = [],
): void {
  let from = 0;
  let next = 0;
  for (const at of offsetsOf(text, openings)) {
    while ((skipped[next]?.end ?? Infinity) <= at) next += 1;
    if (at < from || (skipped[next]?.start ?? Infinity) <= at) continue;
    pattern.lastIndex = at;
    const match = pattern.exec(text);
    if (match) from = visit(match, pattern.lastIndex);
  }
}

export function replaceEach(
  text: string,
  search: Search,
  replacement: (match: RegExpExecArray) => string,
): string {
  const pieces: string[] = [];
  let from = 0;
  scan(text, search, (match, end) => {
    pieces.push(text.slice(from, match.index), replacement(match));
    return (from = end);
  });
  return pieces.join('') + text.slice(from);
}
