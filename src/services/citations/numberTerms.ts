// term := (label | 第)? "("? number ")"? unit? 之一?  |  前条
import type { Span, TocLevel } from '../../utils/statute/entities';
import { CHINESE_NUMERAL_CHARS, parseNumeral } from '../../utils/text/numerals';
import type { Page } from './page';
import { scan, searchFor, type Visit } from './scan';
import { GLUED_MEASURE, MEASURE } from './vocabulary';
import { wordsIn } from './wordPatterns';

export type Unit = TocLevel | 'article' | 'paragraph' | 'item' | 'subitem';

/** One number with its marks, such as 第三十九条, §584 or （二）. */
export interface Term extends Span {
  value: number;
  /** Its own, or one that its list lends it: the 条 of 第36、37条. */
  unit?: Unit;
  hasOwnUnit: boolean;
  opening?: 'ordinal' | 'label' | 'previous';
  /** What ties it to the term before. Other words do not. */
  joiner?: (typeof JOINERS)[number][0];
  isArabic: boolean;
  isBracketed: boolean;
  /** 第十条之一, a form that none of our laws uses. */
  isInserted: boolean;
  /** It measures or belongs to the next word: 3年, 第三人. */
  isQuantity?: boolean;
  /** The text ends before its 条, so its number may have gone on. */
  isCutOff?: boolean;
}

/** By a Chinese mark, or by the first two characters of a label. */
const UNITS = new Map(
  Object.entries({
    article: '条 前条 § §§ ar',
    paragraph: '款 ¶ pa',
    item: '项 it su',
    subitem: '目 句',
    part: '编 篇 bo',
    subpart: '分编',
    chapter: '章 ch',
    section: '节 se',
  } satisfies Record<Unit, string>).flatMap(([unit, marks]) =>
    wordsIn(marks).map(mark => [mark, unit as Unit]),
  ),
);
const LABEL =
  '§§?|¶|\\b(?:art|article|para|(?:sub)?paragraph|item|book|ch|chapter|sec|section)s?';
const NUMERAL = `[${CHINESE_NUMERAL_CHARS}]`;
const DIGITS = `\\d${CHINESE_NUMERAL_CHARS}`;
const NUMBER = `1,\\d{3}(?![\\d,])|\\d+|${NUMERAL}+`;
const DATE =
  '(?:19|20)\\d\\d(?:(?:[-./]\\d\\d?){1,2}(?!\\d)|年\\d\\d?月(?:\\d\\d?日)?)';
const FRACTION = '\\d/\\d(?!\\d{0,3}[条款项/])|\\d\\.\\d+(?![\\d条])';
const NO_UNIT = '条件|章程|节[课日假约]|编[号辑]|篇[文论]|项目|目[的前标录]';
const TERM = searchFor(
  `(?:${DATE}|${FRACTION}|(前条)(?![件款例])|(?:([第弟])|(${LABEL})\\.? ?)?` +
    `(?:[([【〔](${NUMBER})[)\\]】〕]|(${NUMBER}))` +
    // A doubled 条 is a slip of the pen, and 条款 is one word.
    `(?:(?!${NO_UNIT})(分编|[编篇章节条款项目句])(?:[条款](?![件项]))?)?` +
    `(?:之(?:${NUMERAL}|\\d)(?!${NUMERAL}|[\\d款项般]))?)`,
  [
    ...`第弟前§¶([【〔0123456789${CHINESE_NUMERAL_CHARS}`,
    ...wordsIn('art para sub item book ch sec'),
  ],
);
const NO_SIGN = `[^${DIGITS}第条法典§、a-z]{1,12}`;
/** Fifty numbers in a row with no sign of a citation are a table, which is skipped. */
const FIGURES = RegExp(
  `(?:${NO_SIGN}[${DIGITS}]{1,20}){50}(?=${NO_SIGN})`,
  'y',
);
/** A table is looked for after so many terms. */
const TABLE_CHECK = 10;

const AND = '(?:[、/\\\\&+和及与或跟]|以及|或者|还有|and|or)';
const JOINERS = [
  ['none', ''],
  ['space', ' '],
  ['and', `[,;]? ?${AND}{1,3} ?`],
  ['to', ' ?(?:[至到‐–—―−─~〜-]{1,2}|to|through) ?'],
  ['comma', '[,;] ?'],
  ['dot', '\\. ?'],
  ['within', ',?[的中之里([【〔]{1,3}'],
  ['words', `[的之]?(?:规定|所[列称])[^,;:。法条]{0,20}${AND}`],
] as const;
/** Each joiner is a group. */
const JOINER = RegExp(`^(?:${JOINERS.map(([, it]) => `(${it})`).join('|')})$`);
/** What follows a digit that numbers a line of a list (1. 离婚), or a document (解释三第13条). */
const LINE_NUMBER = /^[.、)]\D/;
const SERIAL_NUMBER = /^\W?第[^款项]{1,7}条/;
const ARABIC = /^\d/;
const ANY_WORD = /^(?![和及与或至到第的])[一-鿿]/;

function isQuantity(term: Term, page: Page): boolean {
  if (term.unit || term.isBracketed) return false;
  const after = page.after(term.end);
  const serial = page.hasGap(term.start) ? LINE_NUMBER : SERIAL_NUMBER;
  if (term.value < 10 && !term.opening && serial.test(after)) return true;
  const glued = term.isArabic ? GLUED_MEASURE : ANY_WORD;
  return (!page.hasGap(term.end) && glued.test(after)) || MEASURE.test(after);
}

function termOf(match: RegExpExecArray): Term | null {
  const { 0: written, 1: previous, 2: ordinal, 3: label } = match;
  const { 4: bracketed, 5: plain, 6: unit } = match;
  const numeral = bracketed ?? plain ?? '';
  const value = previous ? 0 : parseNumeral(numeral.replace(',', ''));
  // 两条 counts two things; it never names the second.
  if (value === null || (numeral === '两' && !ordinal)) return null;
  const mark = previous ?? label ?? unit;
  const opening = previous ? 'previous' : label ? 'label' : undefined;
  return {
    start: match.index,
    end: match.index + written.length,
    value,
    unit: mark ? UNITS.get(mark.slice(0, 2)) : undefined,
    hasOwnUnit: !!mark,
    opening: ordinal ? 'ordinal' : opening,
    isArabic: ARABIC.test(numeral),
    isBracketed: !!bracketed,
    isInserted: written.includes('之'),
  };
}

/** A list's last term says what all of them are: 第36、37条, or 3-5年. */
function shareBackwards(next: Term, term: Term): Term {
  const { joiner, opening } = next;
  const isRange = joiner === 'to' || joiner === 'dot';
  const isList = joiner === 'and' || joiner === 'comma';
  const isSpaced = joiner === 'space' && term.opening;
  if (term.unit || !(isRange || isList || isSpaced)) return term;
  if (opening !== 'label' && (term.opening || !opening)) term.unit = next.unit;
  if (isRange) term.isQuantity ||= next.isQuantity;
  return term;
}

/** As it is, or as a chat app shortens it. */
const END_OF_TEXT = /^(?:\.\.|[^\w一-鿿]*(?:$|全文|展开))/;

/** People type 民法典第1077 and 第39条、第40, but they do not spell numerals out and then leave off the 条. */
function isCutOff(term: Term, last: Term | undefined, page: Page): boolean {
  if (term.opening !== 'ordinal' || term.hasOwnUnit) return false;
  if (!END_OF_TEXT.test(page.after(term.end))) return false;
  const isListed = !!last?.hasOwnUnit && !!term.joiner;
  return term.isArabic
    ? isListed && last.unit === 'article' && term.value < last.value
    : isListed || !page.isQuery;
}

function endOfTable({ text }: Page, from: number): number {
  FIGURES.lastIndex = from;
  while (FIGURES.test(text)) from = FIGURES.lastIndex;
  return from;
}

/** The numbers within `names` are years and serial numbers, and are left out. */
export function readTerms(page: Page, names: Span[]): Term[] {
  const terms: Term[] = [];
  const addTerm: Visit = (match, end) => {
    const term = termOf(match);
    if (!term) return end;
    const last = terms[terms.length - 1];
    const gap = page.hasGap(term.start) ? ' ' : '';
    const between = page.before(term.start, last?.end) || gap;
    const group = JOINER.exec(between)?.indexOf(between, 1);
    term.joiner = group ? JOINERS[group - 1]?.[0] : undefined;
    // In English a section is an article, unless it is a chapter's.
    const isSection = term.opening === 'label' && term.unit === 'section';
    if (isSection && last?.unit !== 'chapter') term.unit = 'article';
    term.isQuantity = isQuantity(term, page);
    term.isCutOff = isCutOff(term, last, page);
    terms.push(term);
    return terms.length % TABLE_CHECK ? end : endOfTable(page, end);
  };
  scan(page.text, TERM, addTerm, names);
  if (terms.length > 0) terms.reduceRight(shareBackwards);
  return terms;
}
