// Hermes finds a string a hundred times as fast as it runs a pattern over a text.
// So a pattern for a whole text is sticky, and is tried only where one of its openings stands.

export interface Search {
  pattern: RegExp;
  /** Every match starts with one of them. */
  openings: readonly string[];
}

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

/** Visits each match. The search goes on from the offset that `visit` returns, or else after the match. */
export function scan(
  text: string,
  { pattern, openings }: Search,
  visit: (match: RegExpExecArray) => number | void,
): void {
  let from = 0;
  for (const at of offsetsOf(text, openings)) {
    if (at < from) continue;
    pattern.lastIndex = at;
    const match = pattern.exec(text);
    if (match) from = visit(match) ?? at + match[0].length;
  }
}

export function replaceEach(
  text: string,
  search: Search,
  replacement: (match: RegExpExecArray) => string,
): string {
  const pieces: string[] = [];
  let from = 0;
  scan(text, search, match => {
    pieces.push(text.slice(from, match.index), replacement(match));
    from = match.index + match[0].length;
  });
  return pieces.join('') + text.slice(from);
}
