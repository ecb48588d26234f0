import { wordsAt, type Lexicon } from '../../utils/text/lexicon';

/** A number changes as a whole: 二十 to 三十, not 二 to 三. */
const NUMBER = /第?[\d零一二三四五六七八九十百千万]+[条款项]?/y;

function numberEndAt(text: string, start: number): number {
  NUMBER.lastIndex = start;
  return start + (NUMBER.exec(text)?.[0].length ?? 0);
}

/** Cuts a text into as few words as it can, and of those ways takes the one with the fewest lone characters. */
export function splitWords(text: string, words: Lexicon): string[] {
  const costFrom = new Array<number>(text.length + 1).fill(0);
  const endFrom = new Array<number>(text.length).fill(0);
  for (let start = text.length - 1; start >= 0; start--) {
    const ends = wordsAt(words, text, start).map(({ end }) => end);
    ends.push(Math.max(start + 1, numberEndAt(text, start)));
    costFrom[start] = Infinity;
    for (const end of ends) {
      const cost = (costFrom[end] ?? 0) + (end - start === 1 ? 1.1 : 1);
      if (cost >= (costFrom[start] ?? 0)) continue;
      costFrom[start] = cost;
      endFrom[start] = end;
    }
  }
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    const end = endFrom[start] ?? text.length;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}
