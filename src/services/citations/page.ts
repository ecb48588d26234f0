import type { Span } from '../../utils/statute/entities';
import { CHINESE_NUMERAL_CHARS, parseNumeral } from '../../utils/text/numerals';
import { replaceEach, searchFor } from './scan';

/** How far words reach to bear on a name or a number. The bound keeps reading linear. */
const REACH = 60;
/** A text no longer than this is a typed query, in which a space parts words. */
const LONGEST_QUERY = 30;

const NUMERAL = `[${CHINESE_NUMERAL_CHARS}]`;
const FOOTNOTE = /[[〔][注^]?\d{1,3}[\]〕]|【注?[12]?\d】/;
/** 第 3 页, - 3 -, and a bare 3 before a number that is spelled out. Bullets before bare numbers are none. */
const PAGE_NUMBER =
  /[第共] ?\d{1,4} ?页|\s[-–—]\d{1,3}[-–—]\s|\s?[-–—] \d{1,3} [-–—](?! ?\d+(?:$|[\s-]))|\s\d{1,2}\s+(?=第[一二三四五六七八九十])/;
/** A bullet, or the > of a quoted e-mail. */
const LINE_OPENING = /\n[ \t>]{0,8}[-–—+] |\s>{1,8}|>\s|>{2,8}/;
/** What folding leaves of Unicode's white space. */
const SPACES = ' \t\n\v\f\r\x85\u1680\u2028\u2029';
const FURNITURE = searchFor(
  `${FOOTNOTE.source}|${PAGE_NUMBER.source}|${LINE_OPENING.source}`,
  `${SPACES}[〔【第共>–—-`,
);
const WHITE_SPACE = searchFor(`[${SPACES}]+`, SPACES);
const DASHES_ALIKE = searchFor(
  /( ?[-–—] | ?[-–—](?=第))(?:.{1,40}?\1)+/,
  ' –—-',
);
const ENDS_A_NUMBER = RegExp(`[\\d条款项)${CHINESE_NUMERAL_CHARS}]`);
const SPLIT = RegExp(`^(?:\\d \\d|${NUMERAL} ${NUMERAL})`);
const SPLIT_DIGITS = /(第 ?)?(\d{1,4}(?: \d{1,4})+)(?=( ?[条年修版)])?)/g;
const SPLIT_NUMERAL = new RegExp(
  `${NUMERAL}{1,7}(?: ${NUMERAL}{1,7}){1,6}`,
  'g',
);
const NEEDS_SPACE = new RegExp(`[a-z\\d,.][a-z\\d]|${NUMERAL}{2}`);

/** Where line breaks were lost, dashes are bullets if the first follows no number, or if they make a chain that no range is. */
function withoutBullets(match: RegExpExecArray): string {
  const { 0: list, 1: dash = '', index, input } = match;
  const isRange = ENDS_A_NUMBER.test(input.charAt(index - 1));
  return isRange && /[、,;。和及]/.test(list)
    ? list
    : list.split(dash).join(' ');
}

function withoutLayout(folded: string): string {
  const bare = replaceEach(folded, FURNITURE, () => ' ');
  const flat = replaceEach(bare, WHITE_SPACE, () => ' ');
  return replaceEach(flat, DASHES_ALIKE, withoutBullets);
}

function joinNumeral(split: string): string {
  const joined = split.replace(/ /g, '');
  return /[十百千〇]/.test(joined) && parseNumeral(joined) ? joined : split;
}

function hasSplitNumber(text: string): boolean {
  for (let at = 0; (at = text.indexOf(' ', at + 1)) > 0;)
    if (SPLIT.test(text.slice(at - 1, at + 2))) return true;
  return false;
}

/** 第3 9条 is one number and 第36 37条 is two, since no law has an article 3637. */
function joinNumbers(text: string, highest: number): string {
  if (!hasSplitNumber(text)) return text;
  return text
    .replace(SPLIT_NUMERAL, joinNumeral)
    .replace(SPLIT_DIGITS, (split, ordinal, digits, unit) => {
      const number = digits.replace(/ /g, '');
      const isOne =
        ordinal || unit?.endsWith('条')
          ? Number(number) <= highest
          : unit && /^(?:19|20)\d\d$/.test(number);
      return isOne ? split.replace(/ /g, '') : split;
    });
}

/** A folded text without its layout, so that no pattern has to allow for a space, a line break or a footnote. */
export class Page {
  /** Spaces remain only between Latin words and between numbers. */
  readonly text: string;
  /** 1 at each offset where white space stood. */
  private readonly gaps: Uint8Array;

  constructor(folded: string, highestArticle = Infinity) {
    const spaced = withoutLayout(folded);
    const gaps = (this.gaps = new Uint8Array(spaced.length));
    let length = 0;
    let before = '';
    this.text = joinNumbers(spaced.trim(), highestArticle)
      .split(' ')
      .map(word => {
        const space = NEEDS_SPACE.test(before + word.charAt(0)) ? ' ' : '';
        if (before) gaps[length] = gaps[length + space.length] = 1;
        length += space.length + word.length;
        before = word.slice(-1);
        return space + word;
      })
      .join('');
  }

  get isQuery(): boolean {
    return this.text.length <= LONGEST_QUERY;
  }

  /** Whether white space stood at this offset. */
  hasGap(at: number): boolean {
    return this.gaps[at] === 1;
  }

  before(at: number, floor = 0): string {
    return this.text.slice(Math.max(floor, at - REACH, 0), at);
  }

  after(at: number, ceiling = Infinity): string {
    return this.text.slice(at, Math.min(ceiling, at + REACH));
  }

  /** Whether a word stands at this offset, and ends there. */
  hasWord(word: string, at: number): boolean {
    const end = at + word.length;
    const isWhole = this.hasGap(end) || !lettersOf(this.text.charAt(end));
    return isWhole && this.text.startsWith(word, at);
  }

  /** The stretches that no span covers. */
  outside(spans: Span[]): string[] {
    const { length } = this.text;
    let from = 0;
    return [...spans, { start: length, end: length }]
      .sort((a, b) => a.start - b.start)
      .map(({ start, end }) => {
        const words = this.spaced(from, start);
        from = Math.max(from, end);
        return words;
      });
  }

  /** A stretch with its gaps put back. */
  spaced(start: number, end: number): string {
    const gaps = this.gaps.subarray(start, end);
    const words: string[] = [];
    for (let from = 0; from < gaps.length;) {
      const gap = gaps.indexOf(1, from + 1);
      const to = gap < 0 ? gaps.length : gap;
      words.push(this.text.slice(start + from, start + to).trim());
      from = to;
    }
    return words.filter(Boolean).join(' ');
  }
}

/** A page's words as articles' `searchText` has them. */
export function lettersOf(text: string): string {
  return text.replace(/[^a-z\d\u4e00-\u9fff]+/g, '');
}
