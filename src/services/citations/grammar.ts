// run      := articles | headings
// articles := article ((and | to) article)*
// article  := term(条) (term(款) | term(项))*
// headings := term(编 | 分编 | 章 | 节)+
import type { Span, TocLevel } from '../../utils/statute/entities';
import type { Page } from './page';
import { readTerms, type Term, type Unit } from './terms';

export interface Pinpoint {
  paragraph: number | null;
  item: number | null;
  /** Written 13(2) or 13.2, which may mean an item or a paragraph. */
  isVague?: boolean;
}

export interface CitedArticles extends Span {
  first: number;
  last: number;
  /** They belong to the last article. */
  pinpoints: Pinpoint[];
  isInserted: boolean;
}

export interface CitedHeading extends Span {
  level: TocLevel;
  first: number;
  last: number;
}

/** An unbroken stretch of cited articles or of cited headings. It does not know its law. */
export interface Run extends Span {
  /** How plainly it cites: 第39条 and §39 are `explicit`, 39条 is `counted`, 39 is `loose`, 前条 is `previous`. */
  form: 'explicit' | 'counted' | 'loose' | 'previous';
  articles: CitedArticles[];
  headings: CitedHeading[];
}

export const HEADING_LEVELS: readonly TocLevel[] = [
  'part',
  'subpart',
  'chapter',
  'section',
];
const PINPOINT_UNITS: readonly Unit[] = ['paragraph', 'item', 'subitem'];
const MAX_PINPOINT = 30;

const lastOf = <T>(items: T[]): T | undefined => items[items.length - 1];
const unitOf = (term: Term): Unit | null => term.unit ?? term.sharedUnit;
const levelOf = (term: Term): TocLevel | undefined =>
  HEADING_LEVELS.find(level => level === unitOf(term));
const isPinpoint = ({ unit }: Term): boolean =>
  unit !== null && PINPOINT_UNITS.includes(unit);

function isYear({ value, opening, unit, joiner }: Term): boolean {
  return value > 1900 && value < 2100 && !opening && !unit && joiner !== 'to';
}

function pinpointUnit(term: Term, before: Term): Unit | 'vague' | null {
  if (term.joiner === 'dot' && !before.unit && !term.opening) return 'vague';
  const unit = unitOf(term);
  if (unit && PINPOINT_UNITS.includes(unit)) return unit;
  if (term.unit || term.value > MAX_PINPOINT) return null;
  if (term.isBracketed) return term.isArabic ? 'vague' : 'item';
  const continues = term.joiner === 'and' || term.joiner === 'to';
  const unitBefore = PINPOINT_UNITS.find(other => other === unitOf(before));
  return !unit && continues && !term.isQuantity ? (unitBefore ?? null) : null;
}

function addPinpoint(
  pinpoints: Pinpoint[],
  unit: Unit | 'vague',
  { value, joiner }: Term,
): void {
  if (unit === 'subitem') return;
  const last = lastOf(pinpoints);
  const lastValue = unit === 'paragraph' ? last?.paragraph : last?.item;
  const from = joiner === 'to' && lastValue ? lastValue + 1 : value;
  let paragraph = last?.paragraph ?? null;
  if (last?.isVague && (joiner === 'none' || joiner === 'dot')) {
    paragraph = last.item;
    pinpoints.pop();
  } else if (last?.item === null && unit !== 'paragraph') {
    pinpoints.pop();
  }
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
  if (joiner === 'to') return opening !== 'previous';
  // Each "Article" may have a law of its own after it.
  if (opening === 'label' || opening === 'previous') return false;
  if (joiner === 'within' || joiner === 'dot') return false;
  if (!before.opening && !unitOf(before) && opening) return false;
  if (unitOf(term) === 'article') {
    return joiner === 'and' || joiner === 'comma' || !!unitOf(before);
  }
  const isList = joiner === 'comma' || joiner === 'space';
  const isOpenList = !before.unit || before.opening === 'label';
  return joiner === 'and' || (isList && term.isArabic && isOpenList);
}

function addArticle(articles: CitedArticles[], term: Term): void {
  const { start, end, value, isInserted } = term;
  const open = term.joiner === 'to' ? lastOf(articles) : undefined;
  if (!open) {
    const range = { first: value, last: value };
    articles.push({ start, end, ...range, pinpoints: [], isInserted });
  } else if (value < open.first && !term.opening) {
    // 第19-1条 is another way to write 第十九条之一.
    Object.assign(open, { end, isInserted: true });
  } else {
    const first = Math.min(open.first, value);
    const last = Math.max(open.last, value);
    Object.assign(open, { end, first, last, pinpoints: [] });
  }
}

function addHeading(
  headings: CitedHeading[],
  term: Term,
  level: TocLevel,
): void {
  const { start, end, value } = term;
  const open = term.joiner === 'to' ? lastOf(headings) : undefined;
  if (open?.level === level) Object.assign(open, { end, last: value });
  else headings.push({ start, end, level, first: value, last: value });
}

/** Adds a term to the run before it, if the grammar lets it go on. */
function extend(run: Run, term: Term, before: Term): boolean {
  if (term.joiner === 'break') return false;
  const level = levelOf(term);
  const article = lastOf(run.articles);
  // Only a list of pinpoints goes on after words: 第一项规定的财产或者第五项.
  if (term.joiner === 'resumed' && !(isPinpoint(before) && isPinpoint(term)))
    return false;
  if (!article) {
    if (level) addHeading(run.headings, term, level);
    return !!level;
  }
  const unit = pinpointUnit(term, before);
  if (unit) {
    addPinpoint(article.pinpoints, unit, term);
    article.end = term.end;
    return true;
  }
  if (level || term.isQuantity || !continuesArticles(term, before))
    return false;
  addArticle(run.articles, term);
  return true;
}

function formOf(term: Term): Run['form'] {
  if (term.opening === 'previous') return 'previous';
  if (unitOf(term) !== 'article' && !levelOf(term)) return 'loose';
  return term.opening ? 'explicit' : 'counted';
}

function startRun(term: Term): Run | null {
  const isNote = term.isBracketed && !term.unit && term.value <= MAX_PINPOINT;
  if (isPinpoint(term) || isNote || term.isQuantity) return null;
  const { start, end } = term;
  const run: Run = {
    start,
    end,
    form: formOf(term),
    articles: [],
    headings: [],
  };
  const level = levelOf(term);
  if (level) addHeading(run.headings, term, level);
  else addArticle(run.articles, term);
  return run;
}

/** Finds what may be citations, without asking which law they are of. */
export function findRuns(page: Page): Run[] {
  const runs: Run[] = [];
  let before: Term | null = null;
  for (const term of readTerms(page)) {
    const open = lastOf(runs);
    if (isYear(term) && page.text.length > term.end - term.start) {
      before = null;
    } else if (open && before && extend(open, term, before)) {
      open.end = term.end;
      before = term;
    } else {
      const run = startRun(term);
      if (run) runs.push(run);
      before = run && term;
    }
  }
  return runs;
}
