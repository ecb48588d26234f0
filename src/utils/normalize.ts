import type { ContentMeta } from './entities';

const NOT_LETTER_OR_DIGIT = /[^\p{L}\p{N}]/gu;

/** Half-width and lower case, punctuation kept. NFKC also mends the look-alike radicals that PDFs paste. */
export function foldWidthAndCase(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** The form in which both statutes and queries are compared. */
export function normalize(text: string): string {
  return foldWidthAndCase(text).replace(NOT_LETTER_OR_DIGIT, '');
}

export function simplify(
  text: string,
  { traditional, simplified }: ContentMeta['variants'],
): string {
  return text
    .split('')
    .map(char => simplified[traditional.indexOf(char)] ?? char)
    .join('');
}
