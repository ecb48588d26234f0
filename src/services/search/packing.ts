// Posting lists as printable ASCII, which costs one byte a character both in
// JSON and in Hermes bytecode.
//
//   row     = list of the unit alone, then for each pair: " ", second unit's id, list
//   list    = count, then for each article: gap from the last article, impact
//   impact  = one character: 2 × weight level, plus 1 when the gram is in the text
//
// The articles with the gram in their text come first, so that text matching reads
// no others. The gaps then start again from 0.
// An id, a count or a gap is any high digits (base 28) and one low digit (base 64).

export const ZERO = '#'.charCodeAt(0);
export const LOW_BASE = 64;
export const HIGH_BASE = 28;
export const WEIGHT_LEVELS = 45;

export interface Posting {
  /** The article's place in the library. */
  position: number;
  /** From 0 to 1. */
  weight: number;
  inText: boolean;
}

function digit(value: number): string {
  return String.fromCharCode(ZERO + value);
}

function packNumber(value: number): string {
  let packed = digit(value % LOW_BASE);
  let high = Math.floor(value / LOW_BASE);
  for (; high > 0; high = Math.floor(high / HIGH_BASE)) {
    packed = digit(LOW_BASE + (high % HIGH_BASE)) + packed;
  }
  return packed;
}

export function pairKey(secondUnitId: number): string {
  return ` ${packNumber(secondUnitId)}`;
}

function packRun(postings: readonly Posting[]): string {
  const packed = postings.map(({ position, weight, inText }, at) => {
    const gap = position - (postings[at - 1]?.position ?? 0);
    const level = Math.round(weight * WEIGHT_LEVELS);
    return packNumber(gap) + digit(2 * level + Number(inText));
  });
  return packed.join('');
}

export function packList(postings: readonly Posting[]): string {
  return (
    packNumber(postings.length) +
    packRun(postings.filter(posting => posting.inText)) +
    packRun(postings.filter(posting => !posting.inText))
  );
}
