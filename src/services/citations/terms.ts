// term := (label | 第)? "("? number ")"? unit? 之一?  |  前条
import type { Span } from '../../utils/statute/entities';
import { CHINESE_NUMERAL_CHARS } from '../../utils/numerals';
import { tokenize, type Token, type Unit } from './tokens';
import { MEASURE } from './vocabulary';

/** What stands between a term and the one before it; `break` is other words. */
export type Joiner =
  'none' | 'space' | 'and' | 'comma' | 'to' | 'dot' | 'within' | 'break';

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

const JOINERS: readonly string[] = ['and', 'comma', 'to', 'dot', 'within'];
const SHARING_JOINERS: readonly Joiner[] = ['and', 'comma', 'to', 'dot'];
const MAY_HOLD_A_TERM = new RegExp(`[\\d${CHINESE_NUMERAL_CHARS}条]`);
const MAX_MEASURE_LENGTH = 8;

function joinerOf(between: Token[], isSpaced: boolean): Joiner {
  const kinds = between.map(({ kind }) => (kind === 'open' ? 'within' : kind));
  if (kinds.some(kind => !JOINERS.includes(kind))) return 'break';
  if (kinds.includes('within')) return 'within';
  return (kinds.pop() as Joiner | undefined) ?? (isSpaced ? 'space' : 'none');
}

/** The term that starts at a token, and the index of the token after it. */
function readTerm(tokens: Token[], from: number): [Term, number] | null {
  const first = tokens[from];
  if (!first) return null;
  let at = from;
  const take = (kind: Token['kind']): Token | undefined =>
    tokens[at]?.kind === kind ? tokens[at++] : undefined;

  const opener = take('previous') ?? take('label') ?? take('ordinal');
  const isPrevious = first.kind === 'previous';
  const isBracketed =
    !isPrevious && tokens[at + 2]?.kind === 'close' && !!take('open');
  const number = isPrevious ? undefined : take('number');
  if (!isPrevious && !number) return null;
  if (isBracketed) take('close');
  const marker = first.kind === 'label' ? first : take('unit');
  // A doubled 条 is a slip of the pen, and 条款 is one word.
  if (marker?.kind === 'unit') take('unit');
  const unit = marker && 'unit' in marker ? marker.unit : null;
  const isInserted = unit === 'article' && !!take('inserted');

  const term: Term = {
    start: first.start,
    end: tokens[at - 1]?.end ?? first.end,
    value: number?.kind === 'number' ? number.value : 0,
    unit: isPrevious ? 'article' : unit,
    sharedUnit: null,
    opening: (opener?.kind ?? null) as Term['opening'],
    joiner: 'break',
    isArabic: number?.kind === 'number' && number.isArabic,
    isBracketed,
    isInserted,
    isQuantity: false,
  };
  return [term, at];
}

function isQuantity(term: Term, text: string): boolean {
  if (term.unit || term.isBracketed) return false;
  const after = text.slice(term.end, term.end + MAX_MEASURE_LENGTH);
  const isGlued = /^(?![和及与或至到第的])[\u4e00-\u9fff]/.test(after);
  // The 三 of 解释三第13条 numbers a document.
  const isSerial = term.value < 10 && /^第[^款项]{1,7}条/.test(after);
  return isSerial || MEASURE.test(after) || (isGlued && !term.isArabic);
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

export function readTerms(text: string): Term[] {
  if (!MAY_HOLD_A_TERM.test(text)) return [];
  const tokens = tokenize(text);
  const terms: Term[] = [];
  let gapStart = 0;
  for (let at = 0; at < tokens.length;) {
    const [term, next] = readTerm(tokens, at) ?? [null, at + 1];
    if (term) {
      const last = terms[terms.length - 1];
      if (last) {
        const between = tokens.slice(gapStart, at);
        term.joiner = joinerOf(between, last.end < term.start);
      }
      // In English a section is an article, unless it is a chapter's.
      const isSection = term.opening === 'label' && term.unit === 'section';
      if (isSection && last?.unit !== 'chapter') term.unit = 'article';
      term.isQuantity = isQuantity(term, text);
      terms.push(term);
      gapStart = next;
    }
    at = next;
  }
  shareBackwards(terms);
  return terms;
}
