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

const tables = new WeakMap<Variants, Map<number, string>>();

function tableOf(variants: Variants): Map<number, string> {
  const table = tables.get(variants) ?? new Map<number, string>();
  if (!tables.has(variants)) {
    const { traditional, simplified } = variants;
    traditional
      .split('')
      .forEach((char, at) =>
        table.set(char.charCodeAt(0), simplified.charAt(at)),
      );
    tables.set(variants, table);
  }
  return table;
}

export function simplify(text: string, variants: Variants): string {
  const table = tableOf(variants);
  let simplified = '';
  let from = 0;
  // Most texts have nothing to change, so they are not taken apart.
  for (let at = 0; at < text.length; at++) {
    const char = table.get(text.charCodeAt(at));
    if (char === undefined) continue;
    simplified += text.slice(from, at) + char;
    from = at + 1;
  }
  return simplified + text.slice(from);
}
