import { characterPairs } from '../../utils/text/characterPairs';
import { normalize } from '../../utils/text/normalize';
import { splitParts } from '../../utils/statute/articleParts';
import type { Span } from '../../utils/statute/entities';

/** A sentence of the earlier text. */
export interface PairedSentence extends Span {
  /** Which line of the earlier text holds it. */
  line: number;
  /** Which of today's paragraphs it is compared with, if any. */
  paragraph: number | undefined;
}

const SENTENCE = /[^。；]*[。；]|.+/g;
/** The share of a sentence that a paragraph must hold to be its counterpart. */
const LEAST_FOUND = 0.4;

const pairsOf = (text: string): string[] => characterPairs(normalize(text));

function countIn(paragraph: Set<string>, pairs: string[]): number {
  return pairs.filter(pair => paragraph.has(pair)).length;
}

/**
 * Pairs each earlier paragraph with the best of today's. Paragraphs were often split or
 * merged, so a sentence that is found in another one goes there, and is not seen as removed.
 */
export function pairSentences(
  earlierText: string,
  paragraphs: string[],
): PairedSentence[] {
  const candidates = paragraphs.map(text => new Set(pairsOf(text)));
  // A paragraph that stands in the earlier text as it is has taken in nothing else.
  const isClosedTo = (sentence: string, paragraph = ''): boolean =>
    earlierText.includes(paragraph) && !paragraph.includes(sentence);
  return splitParts(earlierText).flatMap((part, line) => {
    let end = part.start + part.marker.length;
    const body = earlierText.slice(end, part.end);
    const bodyPairs = pairsOf(body);
    const likeness = candidates.map(
      candidate =>
        countIn(candidate, bodyPairs) / (candidate.size + bodyPairs.length),
    );
    const sentences = body.match(SENTENCE) ?? [];
    const homes = sentences.map(sentence => {
      const pairs = pairsOf(sentence);
      const scores = candidates.map((candidate, index) => {
        const found = countIn(candidate, pairs) / pairs.length;
        return found >= LEAST_FOUND && !isClosedTo(sentence, paragraphs[index])
          ? found + (likeness[index] ?? 0)
          : 0;
      });
      const best = Math.max(...scores);
      return best > 0 ? scores.indexOf(best) : undefined;
    });
    // A sentence that is found nowhere stays with its neighbour.
    let paragraph = homes.find(home => home !== undefined);
    return sentences.map((sentence, index) => {
      paragraph = homes[index] ?? paragraph;
      end += sentence.length;
      return { start: end - sentence.length, end, line, paragraph };
    });
  });
}
