// run      := articles | headings
// articles := article ((and | to) article)*
// article  := term(条) (term(款) | term(项))*
// headings := term(编 | 分编 | 章 | 节)+
import type { Span } from '../../utils/statute/entities';
import type { Page } from './page';
import { readTerms, type Term, type Unit } from './numberTerms';

export interface Pinpoint {
  paragraph: number | null;
  item: number | null;
  /** Written 13(2) or 13.2, which may mean an item or a paragraph. */
  isVague?: boolean;
}

/** One article or heading, or a range of them. */
export interface Cited extends Pick<
  Term,
  keyof Span | 'unit' | 'isInserted' | 'isCutOff'
> {
  first: number;
  last: number;
  /** They belong to the last article. */
  pinpoints: Pinpoint[];
}

/** An unbroken stretch of cited articles or of cited headings. It does not know its law. */
export interface Run extends Span {
  /** How plainly it cites: 第39条 and §39 are `explicit`, 39条 is `counted`, 39 is `loose`, 前条 is `previous`. */
  form: 'explicit' | 'counted' | 'loose' | 'previous';
  articles: Cited[];
  headings: Cited[];
}

const LEVELS = ['part', 'subpart', 'chapter', 'section'];
const MAX_PINPOINT = 30;

export const lastOf = <T>(items: T[]): T | undefined => items[items.length - 1];
export const lastNumberOf = ({ articles }: Pick<Run, 'articles'>): number =>
  lastOf(articles)?.last ?? 0;
/** From 0 for a 编 down to 3 for a 节; -1 for what is no heading. */
export const depthOf = (unit?: Unit): number => LEVELS.indexOf(unit ?? '');
const isPinpoint = ({ unit }: Term): boolean =>
  unit === 'paragraph' || unit === 'item' || unit === 'subitem';

function pinpointUnit(term: Term, before: Term): Unit | 'vague' | undefined {
  if (term.joiner === 'dot' && !before.hasOwnUnit && !term.opening)
    return 'vague';
  if (isPinpoint(term)) return term.unit;
  if (term.hasOwnUnit || term.value > MAX_PINPOINT) return undefined;
  if (term.isBracketed) return term.isArabic ? 'vague' : 'item';
  const isListed = term.joiner === 'and' || term.joiner === 'to';
  const isBare = !term.unit && !term.isQuantity;
  return isListed && isBare && isPinpoint(before) ? before.unit : undefined;
}

function addPinpoint({ pinpoints }: Cited, unit: string, term: Term): void {
  const { value, joiner } = term;
  const last = lastOf(pinpoints);
  const lastValue = unit === 'paragraph' ? last?.paragraph : last?.item;
  const from = joiner === 'to' && lastValue ? lastValue + 1 : value;
  let paragraph = last?.paragraph ?? null;
  if (last?.isVague && (joiner === 'none' || joiner === 'dot')) {
    paragraph = last.item;
    pinpoints.pop();
  } else if (last?.item === null && unit !== 'paragraph') pinpoints.pop();
  const count = Math.min(Math.max(value - from, 0), MAX_PINPOINT);
  for (let step = count; step >= 0; step -= 1) {
    const number = value - step;
    pinpoints.push(
      unit === 'paragraph'
        ? { paragraph: number, item: null }
        : { paragraph, item: number, isVague: unit === 'vague' && !paragraph },
    );
  }
}

function continuesArticles(term: Term, before: Term): boolean {
  const { joiner, opening } = term;
  if (term.isQuantity || opening === 'previous') return false;
  if (joiner === 'to') return true;
  // Each "Article" may have a law of its own after it.
  if (opening === 'label' || joiner === 'within' || joiner === 'dot')
    return false;
  if (!before.opening && !before.unit && opening) return false;
  if (joiner === 'and') return true;
  if (term.unit) return joiner === 'comma' || !!before.unit;
  const isOpenList = !before.hasOwnUnit || before.opening === 'label';
  return joiner !== 'none' && term.isArabic && isOpenList;
}

function add(run: Run, term: Term): void {
  const { start, end, unit, value, isInserted, isCutOff } = term;
  const list = depthOf(unit) < 0 ? run.articles : run.headings;
  const open = term.joiner === 'to' && !isCutOff ? lastOf(list) : undefined;
  if (!open || depthOf(open.unit) !== depthOf(unit)) {
    list.push({
      start,
      end,
      unit,
      first: value,
      last: value,
      pinpoints: [],
      isInserted,
      isCutOff,
    });
  } else if (value < open.first && !term.opening) {
    // 第19-1条 is another way to write 第十九条之一.
    Object.assign(open, { end, isInserted: true });
  } else {
    const first = Math.min(open.first, value);
    const last = Math.max(open.last, value);
    Object.assign(open, { end, first, last, pinpoints: [] });
  }
}

/** Adds a term to the run before it, if the grammar lets it go on. */
function extend(run: Run, term: Term, before: Term): boolean {
  // Only pinpoints go on after words: 第一项规定的财产或者第五项.
  const goesOn = isPinpoint(before) && isPinpoint(term);
  if (!term.joiner || (term.joiner === 'words' && !goesOn)) return false;
  const article = lastOf(run.articles);
  const isHeading = depthOf(term.unit) >= 0;
  if (article ? isHeading : !isHeading) return false;
  const unit = article && pinpointUnit(term, before);
  if (unit) {
    if (unit !== 'subitem') addPinpoint(article, unit, term);
    article.end = term.end;
  } else if (!article || continuesArticles(term, before)) add(run, term);
  else return false;
  run.end = term.end;
  return true;
}

function startRun(term: Term): Run | undefined {
  const { start, end, unit, opening, value } = term;
  const isNote = term.isBracketed && !term.hasOwnUnit && value <= MAX_PINPOINT;
  if (isPinpoint(term) || isNote || term.isQuantity) return undefined;
  const opened = opening === 'previous' ? opening : 'explicit';
  const form = !unit ? 'loose' : opening ? opened : 'counted';
  const run: Run = { start, end, form, articles: [], headings: [] };
  add(run, term);
  return run;
}

/** Finds what may be citations, without asking which law they are of. */
export function findRuns(page: Page, names: Span[] = []): Run[] {
  const runs: Run[] = [];
  let open: Run | undefined;
  readTerms(page, names).forEach((term, index, terms) => {
    const { value, opening, hasOwnUnit, joiner } = term;
    const isYear = value > 1900 && value < 2100 && !opening && !hasOwnUnit;
    if (isYear && joiner !== 'to' && page.text.length > 4) open = undefined;
    else if (!open || !extend(open, term, terms[index - 1] ?? term)) {
      open = startRun(term);
      if (open) runs.push(open);
    }
  });
  return runs;
}
