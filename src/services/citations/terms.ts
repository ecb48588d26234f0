// term := (label | 第)? "("? number ")"? unit? 之一?  |  前条
import type { Span, TocLevel } from '../../utils/statute/entities';
import { CHINESE_NUMERAL_CHARS, parseNumeral } from '../../utils/numerals';
import type { Page } from './page';
import { GLUED_MEASURE, MEASURE } from './vocabulary';

export type Unit = TocLevel | 'article' | 'paragraph' | 'item' | 'subitem';

/** What stands between a term and the one before it. `resumed` is words that end in "and"; `break` is any other words. */
type Joiner =
  | 'none'
  | 'space'
  | 'and'
  | 'comma'
  | 'to'
  | 'dot'
  | 'within'
  | 'resumed'
  | 'break';

/** One number with its marks, such as 第三十九条, §584 or （二）. */
export interface Term extends Span {
  value: number;
  unit: Unit | null;
  /** The unit that a later term of its list lends it: the 条 of 第36、37条. */
  sharedUnit: Unit | null;
  opening: 'ordinal' | 'label' | 'previous' | null;
  joiner: Joiner;
  isArabic: boolean;
  isBracketed: boolean;
  /** 第十条之一, a form that none of our laws uses. */
  isInserted: boolean;
  /** It measures or belongs to the next word: 3年, 第三人. */
  isQuantity: boolean;
}

/** The Chinese words follow their number, and the others precede it. */
const UNIT_WORDS: [Unit, string][] = [
  ['part', '编 篇 book'],
  ['subpart', '分编'],
  ['chapter', '章 chapter chapters ch'],
  ['section', '节 section sections sec'],
  ['article', '条 § §§ art arts article articles'],
  ['paragraph', '款 ¶ para paras paragraph paragraphs'],
  ['item', '项 item items subparagraph'],
  ['subitem', '目 句'],
];
const UNITS = new Map(
  UNIT_WORDS.flatMap(([unit, words]) =>
    words.split(' ').map(word => [word, unit] as const),
  ),
);
const LATIN_UNITS = [...UNITS.keys()].filter(word => /[a-z]/.test(word));

const NUMERAL = `[${CHINESE_NUMERAL_CHARS}]`;
const NUMBER = `1,\\d{3}(?![\\d,])|\\d+|${NUMERAL}+`;
const DATE = '(?:19|20)\\d\\d(?:[-./]\\d\\d?){1,2}(?!\\d)';
const FRACTION = '\\d/\\d(?!\\d{0,3}[条款项/])|\\d\\.\\d+(?![\\d条])';
const NOT_A_UNIT = '条件|章程|节[课日假约]|编[号辑]|篇[文论]|项目|目[的前标录]';
const TERM = new RegExp(
  // Hermes tries every alternative at every character, unless the first is checked ahead.
  `(?=[第弟前§¶a-z([【〔\\d${CHINESE_NUMERAL_CHARS}])(?:${DATE}|${FRACTION}|(前条)(?![件款例])|` +
    `(?:([第弟])|(§§?|¶|\\b(?:${LATIN_UNITS.join('|')}))\\.? ?)?` +
    `(?:[([【〔](${NUMBER})[)\\]】〕]|(${NUMBER}))` +
    // A doubled 条 is a slip of the pen, and 条款 is one word.
    `(?:(?!${NOT_A_UNIT})(分编|[编篇章节条款项目句])(?:[条款](?![件项]))?)?` +
    `(之(?:${NUMERAL}|\\d)(?!${NUMERAL}|[\\d款项般]))?)`,
  'g',
);

const AND = '[、/\\\\&+和及与或跟]|以及|或者|还有|and|or';
const TO = '[至到‐–—―−─~〜-]|to|through';
const ONLY_JOINERS = new RegExp(`^(?:${AND}|${TO}|[,;. 的中之里([【〔]){1,6}$`);
const RESUMED = new RegExp(
  `^[的之]?(?:规定|所[列称])[^,;:。《法条]{0,20}(?:${AND})$`,
);
const JOINERS: [Joiner, RegExp][] = [
  ['within', /[的中之里([【〔]/],
  ['and', new RegExp(`(?:${AND}) ?$`)],
  ['to', new RegExp(`(?:${TO}) ?$`)],
  ['comma', /[,;] ?$/],
  ['dot', /\. ?$/],
];
const SHARING_JOINERS: readonly Joiner[] = ['and', 'comma', 'to', 'dot'];

function joinerOf(page: Page, start: number, end: number): Joiner {
  const between = page.text.slice(start, end);
  if (between === '') return page.hasGap(end) ? 'space' : 'none';
  if (!ONLY_JOINERS.test(between))
    return RESUMED.test(between) ? 'resumed' : 'break';
  return JOINERS.find(([, pattern]) => pattern.test(between))?.[0] ?? 'space';
}

function isQuantity(term: Term, page: Page): boolean {
  if (term.unit || term.isBracketed) return false;
  const after = page.after(term.end);
  // A digit may number a document (解释三第13条) or a line of a list (1. 离婚).
  const isSerial =
    /^[.、)]?第[^款项]{1,7}条/.test(after) ||
    (page.hasGap(term.start) && /^[.、)]\D/.test(after));
  if (MEASURE.test(after) || (isSerial && term.value < 10 && !term.opening))
    return true;
  if (page.hasGap(term.end)) return false;
  return term.isArabic
    ? GLUED_MEASURE.test(after)
    : /^(?![和及与或至到第的])[\u4e00-\u9fff]/.test(after);
}

function termOf(match: RegExpExecArray): Term | null {
  const [written, previous, ordinal, label, bracketed, plain, unit, inserted] =
    match;
  const numeral = bracketed ?? plain ?? '';
  const value = previous ? 0 : parseNumeral(numeral.replace(',', ''));
  // 两条 counts two things; it never names the second.
  if (value === null || (numeral === '两' && !ordinal)) return null;
  return {
    start: match.index,
    end: match.index + written.length,
    value,
    unit: previous ? 'article' : (UNITS.get(label ?? unit ?? '') ?? null),
    sharedUnit: null,
    opening:
      (previous && 'previous') ||
      (ordinal && 'ordinal') ||
      (label && 'label') ||
      null,
    joiner: 'break',
    isArabic: /^\d/.test(numeral),
    isBracketed: !!bracketed,
    isInserted: !!inserted,
    isQuantity: false,
  };
}

/** A list's last term says what all of them are: 第36、37条, or 3-5年. */
function shareBackwards(terms: Term[]): void {
  terms.reduceRight<Term | null>((next, term) => {
    if (next && !term.unit && SHARING_JOINERS.includes(next.joiner)) {
      const lends = next.opening !== 'label' && (term.opening || !next.opening);
      if (lends) term.sharedUnit = next.unit ?? next.sharedUnit;
      if (next.joiner === 'to' || next.joiner === 'dot') {
        term.isQuantity ||= next.isQuantity;
      }
    }
    return term;
  }, null);
}

export function readTerms(page: Page): Term[] {
  const terms: Term[] = [];
  for (let match; (match = TERM.exec(page.text));) {
    const term = termOf(match);
    if (!term) continue;
    const last = terms[terms.length - 1];
    if (last) term.joiner = joinerOf(page, last.end, term.start);
    // In English a section is an article, unless it is a chapter's.
    const isSection = term.opening === 'label' && term.unit === 'section';
    if (isSection && last?.unit !== 'chapter') term.unit = 'article';
    term.isQuantity = isQuantity(term, page);
    terms.push(term);
  }
  shareBackwards(terms);
  return terms;
}
