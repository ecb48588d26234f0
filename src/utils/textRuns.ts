import type { Reference, Span } from './statute/entities';
import { toSegments } from './highlight';
import type { Segment } from './searchTypes';

/** A stretch of an article's line: a link, or the text between links. */
export interface TextRun {
  segments: Segment[];
  reference?: Reference;
}

/** Cuts one span of an article into runs. Highlights may cross the edge of a link. */
export function textRuns(
  text: string,
  span: Span,
  references: readonly Reference[],
  highlights: readonly Span[],
): TextRun[] {
  const runs: TextRun[] = [];
  let start = span.start;
  const addRun = (end: number, reference?: Reference): void => {
    if (end === start) return;
    const inside = highlights
      .filter(highlight => highlight.start < end && highlight.end > start)
      .map(highlight => ({
        start: Math.max(highlight.start, start) - start,
        end: Math.min(highlight.end, end) - start,
      }));
    runs.push({
      segments: toSegments(text.slice(start, end), inside),
      reference,
    });
    start = end;
  };
  for (const reference of references) {
    if (reference.start < span.start || reference.end > span.end) continue;
    addRun(reference.start);
    addRun(reference.end, reference);
  }
  addRun(span.end);
  return runs;
}
