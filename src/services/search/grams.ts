/** A unit is one ideograph or one word of Latin letters and digits. */
const UNIT = /[a-z0-9]+|[^]/g;
const LATIN = /[a-z0-9]/;

/** One unit, or two adjacent ones. */
export interface Gram {
  first: string;
  /** Empty for a single unit. */
  second: string;
}

/** A gram of a query. */
export interface PhraseGram extends Gram {
  text: string;
  /** The place of the first phrase that has it. */
  phrase: number;
}

export function unitsOf(normalized: string): string[] {
  return LATIN.test(normalized)
    ? (normalized.match(UNIT) ?? [])
    : normalized.split('');
}

export function isLatin(unit: string): boolean {
  return unit < '\u0080';
}

/** Visits each unit of a normalized text, and then its pair with the next. */
export function forEachGram(
  normalized: string,
  visit: (first: string, second: string) => void,
): void {
  const units = unitsOf(normalized);
  for (let at = 0; at < units.length; at++) {
    const first = units[at] as string;
    const second = units[at + 1];
    visit(first, '');
    if (second) visit(first, second);
  }
}

/** Each gram of some phrases, once. */
export function distinctGrams(phrases: readonly string[]): PhraseGram[] {
  const seen = new Set<string>();
  const grams: PhraseGram[] = [];
  phrases.forEach((words, phrase) =>
    forEachGram(words, (first, second) => {
      const text = first + second;
      if (seen.add(text).size > grams.length)
        grams[grams.length] = { first, second, text, phrase };
    }),
  );
  return grams;
}
