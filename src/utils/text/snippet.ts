import { asMatch, findOccurrences, merge, type Occurrence } from './highlight';
import type { Span } from '../statute/entities';
import type { MarkedText } from '../statute/marks';

const SNIPPET_LENGTH = 44;
const ELLIPSIS = '…';
const CLAUSE = /[^，；。\n]+[，；。\n]*/g;

interface Clause extends Span {
  /** The place of the clause that opens its sentence. A list is one sentence with its lead-in. */
  opening: number;
}

function clausesOf(text: string): Clause[] {
  let end = 0;
  let opening = 0;
  return (text.match(CLAUSE) ?? []).map((words, at) => {
    const clause = { start: end, end: (end += words.length), opening };
    if (words.includes('。')) opening = at + 1;
    return clause;
  });
}

/**
 * The places of the clauses that show each term once: unbroken where it can be, and in
 * the first sentence that holds most terms, since a rule stands before its exceptions.
 */
function matchingClauses(clauses: Clause[], byTerm: Occurrence[][]): number[] {
  const placeOf = (offset: number): number =>
    clauses.findIndex(({ end }) => offset < end);
  const choices = byTerm.map(all =>
    all.every(o => o.broken) ? all : all.filter(o => !o.broken),
  );
  let chosen: (Occurrence | undefined)[] = [];
  let most = 0;
  for (let at = 0; at < clauses.length && most < choices.length; at++) {
    const { end, opening } = clauses[at] as Clause;
    const start = clauses[opening]?.start ?? 0;
    const within = choices.map(all =>
      all.find(o => o.start >= start && o.start < end),
    );
    const count = within.filter(Boolean).length;
    if (count > most) [chosen, most] = [within, count];
  }
  const places: number[] = [];
  choices.forEach((all, term) => {
    const { start, end } = chosen[term] ?? (all[0] as Occurrence);
    for (let at = placeOf(start), last = placeOf(end - 1); at <= last; at++)
      places.push(at);
  });
  return places;
}

/** The matching clauses, the openings of their sentences, and as many neighbours as fit, later ones first. */
function excerptsOf(
  clauses: Clause[],
  matching: number[],
  length: number,
): Span[] {
  const kept: Clause[] = [];
  let used = 0;
  const keep = (clause: Clause | undefined, room: number): boolean => {
    if (!clause || kept.includes(clause)) return clause !== undefined;
    if (used + clause.end - clause.start > room) return false;
    used += clause.end - clause.start;
    kept.push(clause);
    return true;
  };
  const needed = matching.length > 0 ? matching : [0];
  needed.forEach(at => {
    keep(clauses[at], Infinity);
    keep(clauses[clauses[at]?.opening ?? 0], Infinity);
  });
  const first = Math.min(...needed);
  // A condition alone says little, so a short snippet takes the next clause however long.
  for (
    let at = first;
    keep(clauses[at], used < length / 2 ? Infinity : length);
  )
    at += 1;
  const opening = clauses[first]?.opening ?? 0;
  for (let at = first; at > opening && keep(clauses[at], length);) at -= 1;
  return merge(kept);
}

/** Whole clauses, of about `length` characters on one line, that show every term found; else the text's start. */
export function makeSnippet(
  text: string,
  terms: readonly string[],
  length: number = SNIPPET_LENGTH,
): MarkedText {
  const byTerm = findOccurrences(text, terms);
  const clauses = clausesOf(text);
  const excerpts = excerptsOf(
    clauses,
    matchingClauses(clauses, byTerm),
    length,
  );
  const highlights = merge(byTerm.flat());

  let snippet = excerpts[0]?.start ? ELLIPSIS : '';
  const spans: Span[] = [];
  excerpts.forEach(({ start, end }) => {
    const shift = snippet.length - start;
    highlights
      .filter(span => span.end > start && span.start < end)
      .forEach(span =>
        spans.push({
          start: Math.max(span.start, start) + shift,
          end: Math.min(span.end, end) + shift,
        }),
      );
    const words = text.slice(start, end);
    snippet +=
      end < text.length ? words.replace(/[，；]?\n?$/, ELLIPSIS) : words;
  });
  return { text: snippet.replace(/\n/g, ' '), marks: spans.map(asMatch) };
}
