import type { ContentMeta } from '../statute/entities';

// Babel spells the classes out at great length for Hermes, so ideographs are let through first.
const NOT_LETTER_OR_DIGIT = /(?![\u4e00-\u9fff])[^\p{L}\p{N}]/gu;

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

/** As `normalize`, offset for offset, but an item's （五） cannot join the 年满 after it into five years. */
export function normalizeApartFromMarkers(text: string): string {
  return normalize(
    text.replace(/^（(.+?)）/gm, (_, numeral) => 'x'.repeat(numeral.length)),
  );
}

type Variants = ContentMeta['variants'];

const tables = new WeakMap<Variants, Uint16Array>();

/** By a character's code, that of its simplified form, or 0. */
function tableOf(variants: Variants): Uint16Array {
  const known = tables.get(variants);
  if (known) return known;
  const { traditional, simplified } = variants;
  const table = new Uint16Array(0x10000);
  for (let at = 0; at < traditional.length; at++)
    table[traditional.charCodeAt(at)] = simplified.charCodeAt(at);
  tables.set(variants, table);
  return table;
}

export function simplify(text: string, variants: Variants): string {
  const table = tableOf(variants);
  let simplified = '';
  let from = 0;
  // Most texts have nothing to change, so they are not taken apart.
  for (let at = 0, end = text.length; at < end; at++) {
    const code = table[text.charCodeAt(at)];
    if (!code) continue;
    simplified += text.slice(from, at) + String.fromCharCode(code);
    from = at + 1;
  }
  return simplified + text.slice(from);
}
