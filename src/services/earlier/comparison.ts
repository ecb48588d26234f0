import { splitParts } from '../../utils/statute/articleParts';
import type { ComparedText, Comparison } from '../../utils/statute/earlierLaws';
import type { Span } from '../../utils/statute/entities';
import type { MarkedText, Tint } from '../../utils/statute/marks';
import { editsBetween, type Edit } from './edits';
import { pairSentences } from './pairing';

/** A paragraph or item of today's. Item numbers shift, so they are not compared. */
interface Line {
  marker: string;
  body: string;
}

interface ComparedLine {
  /** The earlier sentences that its edits account for. */
  sources: Span[];
  edits: Edit[];
}

/** Marks help while this share of the shorter wording is kept. */
const LEAST_KEPT = { line: 0.45, article: 0.3 };

function shareKept(edits: Edit[], before: string, after: string): number {
  const kept = edits.reduce((sum, edit) => sum + edit.kept.length, 0);
  return kept && kept / Math.min(before.length, after.length);
}

function compareLine(
  { marker, body }: Line,
  earlierText: string,
  sources: Span[],
): ComparedLine {
  const before = sources
    .map(({ start, end }) => earlierText.slice(start, end))
    .join('');
  const edits = editsBetween(before, body);
  return shareKept(edits, before, body) > LEAST_KEPT.line
    ? { sources, edits: [{ removed: '', added: '', kept: marker }, ...edits] }
    : { sources: [], edits: [{ removed: '', added: marker + body, kept: '' }] };
}

function markedText(lines: ComparedLine[]): MarkedText {
  let text = '';
  const marks: Tint[] = [];
  for (const { edits } of lines) {
    if (text) text += '\n';
    for (const edit of edits) {
      for (const kind of ['removed', 'added'] as const) {
        const start = text.length;
        text += edit[kind];
        if (edit[kind]) marks.push({ kind, start, end: text.length });
      }
      text += edit.kept;
    }
  }
  return { text, marks };
}

/** Compares an earlier article with all its successors at once, since each may carry a part of it. */
export function compare(earlierText: string, todayTexts: string[]): Comparison {
  const lines = todayTexts.flatMap((text, article) =>
    splitParts(text).map(({ start, end, marker }) => ({
      article,
      marker,
      body: text.slice(start + marker.length, end),
    })),
  );
  const sentences = pairSentences(
    earlierText,
    lines.map(line => line.body),
  );
  const compared = lines.map((line, index) => ({
    article: line.article,
    ...compareLine(
      line,
      earlierText,
      sentences.filter(({ paragraph }) => paragraph === index),
    ),
  }));

  const today = todayTexts.map((text, index): ComparedText => {
    const own = compared.filter(({ article }) => article === index);
    const edits = own.flatMap(line => line.edits);
    return shareKept(edits, earlierText, text) > LEAST_KEPT.article
      ? { ...markedText(own), isRewritten: false }
      : { text, marks: [], isRewritten: true };
  });
  // What is found nowhere may live on in an article that was rewritten.
  const isAllMarked = today.length > 0 && !today.some(text => text.isRewritten);
  const carried = compared.flatMap(line => line.sources);
  const marks = sentences
    .filter(sentence => isAllMarked && !carried.includes(sentence))
    .map(({ start, end }): Tint => ({ kind: 'removed', start, end }));
  return { earlier: { text: earlierText, marks }, today };
}
