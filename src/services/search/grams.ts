/** A unit is one ideograph or one word of Latin letters and digits. */
const UNIT = /[a-z0-9]+|[^]/g;

/** One unit, or two adjacent ones. */
export interface Gram {
  first: string;
  /** Empty for a single unit. */
  second: string;
}

export function unitsOf(normalized: string): string[] {
  return normalized.match(UNIT) ?? [];
}

export function isLatin(unit: string): boolean {
  return unit < '\u0080';
}

/** Each unit of a normalized text, followed by its pair with the next. */
export function gramsOf(normalized: string): Gram[] {
  const grams: Gram[] = [];
  unitsOf(normalized).forEach((first, at, units) => {
    const second = units[at + 1];
    grams.push({ first, second: '' });
    if (second) grams.push({ first, second });
  });
  return grams;
}
