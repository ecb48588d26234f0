// People type 30日 and 20%, and statutes write 三十日 and 百分之二十.
import { normalize, normalizeApartFromMarkers } from './normalize';
import { toChineseNumeral } from './numerals';
import type { Article, Span } from '../statute/entities';

const NUMERAL = '[零一二两三四五六七八九十百千万]';
const UNIT = '个?工作日|个月|小时|周岁|分之|[日天年岁万元倍人名次]';

/** A number that a unit makes an amount, or the last one of 百分之20 and 3分之2. */
const FIGURE = RegExp(`(分之)(\\d+)|\\d+(?=${UNIT})`, 'g');
const MYRIAD = 10000;

const SPACE = /[\s\u0085]+/;
const SPACE_BEFORE_UNIT = RegExp(
  `(\\d) +(?=%|(?:${UNIT})(?![^\\s内以前后]))`,
  'g',
);
const DECIMAL_POINT = RegExp(`(\\d)\\.(?=\\d+(?:%|${UNIT}))`, 'g');
const PERCENTAGE = /([\d点]+)%/g;
const FRACTION = /(^|[^\d/])([1-9])\/([1-9]0?)(?![\d/])/g;

/** The words of a folded query, each with the term that is sought for it. Signs become words first, since normalizing drops them. */
export function wordsOf(query: string): { typed: string; term: string }[] {
  return query
    .replace(SPACE_BEFORE_UNIT, '$1')
    .split(SPACE)
    .map(typed => ({
      typed,
      term: normalize(
        typed
          .replace(DECIMAL_POINT, '$1点')
          .replace(PERCENTAGE, '百分之$1')
          .replace(FRACTION, '$1$3分之$2'),
      ),
    }))
    .filter(({ term }) => term !== '');
}

function inWords(digits: string): string {
  const value = Number(digits);
  if (value > 0 && value < MYRIAD) return toChineseNumeral(value);
  const isRound = value > 0 && value < MYRIAD ** 2 && value % MYRIAD === 0;
  return isRound ? `${toChineseNumeral(value / MYRIAD)}万` : digits;
}

/** The term itself, then each way in which a statute may spell its figures. */
export function spellingsOf(term: string): string[] {
  if (!/\d/.test(term)) return [term];
  const formal = term.replace(/(\d)天/g, '$1日').replace(/(\d)岁/g, '$1周岁');
  const spell = (two: string): string =>
    formal.replace(
      FIGURE,
      (figure, over = '', digits = figure) =>
        over + inWords(digits).replace(/^二(?!十)/, two),
    );
  return [...new Set([term, spell('二'), spell('两')])];
}

const TWO_NUMERALS = RegExp(`^${NUMERAL}{2}$`);

/** 五日 stands in 十五日, and is not what 5日 means. */
function cutsNumber(words: string, { start, end }: Span): boolean {
  return [start, end].some(edge =>
    TWO_NUMERALS.test(words.substring(edge - 1, edge + 1)),
  );
}

function spansOf(sought: string, words: string): Span[] {
  const spans: Span[] = [];
  let start = sought === '' ? -1 : words.indexOf(sought);
  for (; start >= 0; start = words.indexOf(sought, start + 1))
    spans.push({ start, end: start + sought.length });
  return spans;
}

/** Every place where a term stands in `normalized`, which is the normalized `text`. */
export type Finder = (normalized: string, text: string) => Span[];

export function finderOf(term: string): Finder {
  const spelled = spellingsOf(term).slice(1);
  return (normalized, text) =>
    spelled.reduce(
      (spans, spelling) => {
        if (!normalized.includes(spelling)) return spans;
        const words = normalizeApartFromMarkers(text);
        return spans.concat(
          spansOf(spelling, words).filter(span => !cutsNumber(words, span)),
        );
      },
      spansOf(term, normalized),
    );
}

/** The terms as the articles found spell them, where that is not as they were typed. */
export function searchedAs(
  terms: readonly string[],
  found: readonly Article[],
): string | undefined {
  const spelled = terms
    .map(term => {
      const held = spellingsOf(term).filter(spelling =>
        found.some(({ searchText }) => searchText.includes(spelling)),
      );
      return held.join('、') || term;
    })
    .join(' ');
  return spelled === terms.join(' ') ? undefined : spelled;
}
