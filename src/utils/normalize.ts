import type { ContentMeta } from './statute/entities';

const NOT_LETTER_OR_DIGIT = /[^\p{L}\p{N}]/gu;

// PDFs paste radicals in place of the characters that they look like. NFKC mends all but these.
const RADICALS = '⺠⻁⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻬⻮⻰';
const LOOK_ALIKES = '民虎西见角贝车长门青韦页风飞食马骨鬼鱼鸟卤麦黄齐齿龙';
const RADICAL = new RegExp(`[${RADICALS}]`, 'g');

/** Half-width and lower case, punctuation kept. */
export function foldWidthAndCase(text: string): string {
  return text
    .normalize('NFKC')
    .replace(RADICAL, radical => LOOK_ALIKES.charAt(RADICALS.indexOf(radical)))
    .toLowerCase();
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
