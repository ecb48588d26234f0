import type { Lexicon } from '../../utils/text/lexicon';
import { splitParts } from '../../utils/statute/articleParts';
import type { ComparedText, Comparison } from '../../utils/statute/earlierLaws';
import { asPhrases, editsBetween, type Edit } from './edits';
import {
  markedText,
  piecesOfEdits,
  piecesOfLines,
  removedIn,
  type Piece,
} from './markedLines';
import { pairSentences, type PairedSentence } from './pairing';
import { alignLines } from './rows';

/** A paragraph or item of today's. Item numbers shift, so they are not compared. */
interface Line {
  article: number;
  marker: string;
  body: string;
}

interface ComparedLine extends Line {
  /** The earlier sentences that its edits account for. */
  sources: PairedSentence[];
  edits: Edit[];
  /** How many of its characters are theirs. */
  kept: number;
}

/** Marks help while this share of the shorter wording is kept. */
const LEAST_KEPT = { line: 0.45, article: 0.3 };

const shareOf = (kept: number, before: string, after: string): number =>
  kept && kept / Math.min(before.length, after.length);

function compareLine(
  line: Line,
  earlierText: string,
  sources: PairedSentence[],
  words: Lexicon,
): ComparedLine {
  const before = sources
    .map(({ start, end }) => earlierText.slice(start, end))
    .join('');
  const edits = editsBetween(before, line.body, words);
  const kept = edits.reduce((sum, edit) => sum + edit.kept.length, 0);
  return shareOf(kept, before, line.body) > LEAST_KEPT.line
    ? { ...line, sources, kept, edits: asPhrases(edits) }
    : { ...line, sources: [], kept: 0, edits: [] };
}

function piecesOf(
  { marker, body, edits }: ComparedLine,
  isPlain: boolean,
): Piece[] {
  if (isPlain) return [{ words: marker + body }];
  if (edits.length === 0) return [{ words: marker + body, kind: 'added' }];
  return [{ words: marker }, ...piecesOfEdits(edits)];
}

/** Compares an earlier article with all its successors at once, since each may carry a part of it. */
export function compare(
  earlierText: string,
  todayTexts: string[],
  words: Lexicon,
): Comparison {
  const plainLines = todayTexts.flatMap((text, article) =>
    splitParts(text).map(({ start, end, marker }) => ({
      article,
      marker,
      body: text.slice(start + marker.length, end),
    })),
  );
  const sentences = pairSentences(
    earlierText,
    plainLines.map(line => line.body),
  );
  const lines = plainLines.map((line, index) =>
    compareLine(
      line,
      earlierText,
      sentences.filter(({ paragraph }) => paragraph === index),
      words,
    ),
  );
  const isRewritten = todayTexts.map((text, article) => {
    const kept = lines
      .filter(line => line.article === article)
      .reduce((sum, line) => sum + line.kept, 0);
    return shareOf(kept, earlierText, text) <= LEAST_KEPT.article;
  });

  // What is found nowhere may live on in an article that was rewritten.
  const isAllMarked = lines.length > 0 && !isRewritten.includes(true);
  const carried = lines.flatMap(line => line.sources);
  const dropped = sentences.filter(
    sentence => isAllMarked && !carried.includes(sentence),
  );
  const marked = lines.map(line =>
    isRewritten[line.article] ? undefined : line,
  );
  const reworded = marked.flatMap(line =>
    line ? removedIn(line.sources, line.edits) : [],
  );
  const earlierLines = piecesOfLines(earlierText, [...dropped, ...reworded]);
  const todayLines = lines.map((line, at) => piecesOf(line, !marked[at]));
  const rows = alignLines(
    earlierLines.length,
    lines.map(line => line.article),
    (earlier, today) =>
      marked[today]?.sources.some(({ line }) => line === earlier) ?? false,
  );

  return {
    earlier: markedText(piecesOfLines(earlierText, dropped)),
    today: isRewritten.map((isPlain, article): ComparedText => ({
      ...markedText(
        todayLines.filter((_, at) => lines[at]?.article === article),
      ),
      isRewritten: isPlain,
      rows: rows
        .filter(row => row.article === article)
        .map(row => ({
          earlier: markedText(row.earlier.map(at => earlierLines[at] ?? [])),
          today: markedText(
            row.today.map(at =>
              (todayLines[at] ?? []).filter(piece => piece.kind !== 'removed'),
            ),
          ),
        })),
    })),
  };
}
