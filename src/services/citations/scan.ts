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

const NOWHERE = new Uint8Array(0);

export const searchFor = (
  pattern: string | RegExp,
  openings: Iterable<string>,
): Search => ({
  pattern: RegExp(pattern, 'y'),
  openings: [...new Set(openings)],
});

/** 1 at each offset where one of the strings starts; empty if none does. */
export function startsOf(text: string, strings: readonly string[]): Uint8Array {
  let starts = NOWHERE;
  for (const string of strings)
    for (let at = -1; (at = text.indexOf(string, at + 1)) >= 0;) {
      if (starts === NOWHERE) starts = new Uint8Array(text.length);
      starts[at] = 1;
    }
  return starts;
}

/** Visits each match that starts in none of the `skipped` spans. */
export function scan(
  text: string,
  { pattern, openings }: Search,
  visit: Visit,
  skipped: Span[] = [],
): void {
  const starts = startsOf(text, openings);
  for (const { start, end } of skipped) starts.fill(0, start, end);
  for (let at = 0; (at = starts.indexOf(1, at)) >= 0;) {
    pattern.lastIndex = at;
    const match = pattern.exec(text);
    at = match ? visit(match, pattern.lastIndex) : at + 1;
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
