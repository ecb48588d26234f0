// Decides which of the runs that the grammar found are citations, and of which law.
import { normalize } from '../../utils/normalize';
import { findRuns, type Run } from './grammar';
import type { LawNames } from './lawNames';
import {
  applyNote,
  isCitation,
  isRenumbering,
  leadOf,
  overrule,
  standsAlone,
} from './lead';
import { findMentions, type Mention } from './mentions';
import { heldLaw, type Source } from './source';

export interface Citation {
  source: Source;
  run: Run;
}

interface Findings {
  citations: Citation[];
  mentions: Mention[];
}

const ANY_LAW: Source = { kind: 'held', law: null };
/** How far words reach to bear on a run. The bound keeps reading linear. */
const REACH = 60;
const BEFORE_A_LATER_NAME = /^[\s,(]*[a-z\d\s'’\u4e00-\u9fff《]*$/;
const ENGLISH_OWNER = /^\s*of\s+(?:the\s+)?((?:[a-z]+\s?){1,3})/;

/** "Article 13 of the PIPL" and 第41条 劳动法: a name that has no citation of its own may own the one before it. */
function laterOwner(
  text: string,
  run: Run,
  isBare: boolean,
  mention?: Mention,
  nextRun?: Run,
): Source | null {
  const owner = ENGLISH_OWNER.exec(text.slice(run.end, run.end + REACH))?.[1];
  const between = mention && text.slice(run.end, mention.start);
  const isNext = mention && (!nextRun || nextRun.start >= mention.start);
  if (
    !isNext ||
    between === undefined ||
    between.length > REACH ||
    !BEFORE_A_LATER_NAME.test(between)
  ) {
    return owner ? { kind: 'unheld', name: owner.trim().toUpperCase() } : null;
  }
  const hasOwnRun =
    nextRun && normalize(text.slice(mention.end, nextRun.start)) === '';
  const isEnglish =
    /[a-z§]/.test(text.charAt(run.start)) && between.trim() === '';
  return owner || ((isBare || isEnglish) && !hasOwnRun) ? mention.source : null;
}

/** 1077 民法典 */
function isNumberThenName(text: string, run: Run, mention?: Mention): boolean {
  return (
    mention?.source.kind === 'held' &&
    mention.end === text.trimEnd().length &&
    /^\s*\d+\s+$/.test(text.slice(0, mention.start)) &&
    run.form === 'loose'
  );
}

/** Where `expectsNumber` is set, as in the jump field, any number that opens the text is an article's. */
export function findCitations(
  text: string,
  names: LawNames,
  expectsNumber = false,
): Findings {
  const runs = findRuns(text).filter(run => run.form !== 'previous');
  const plainRuns = runs.filter(run => run.form !== 'loose');
  const mentions = findMentions(text, names, plainRuns);
  const citations: Citation[] = [];
  // The name or citation read last. A run is of its law unless the words around it say otherwise.
  let last: Pick<Mention, 'source' | 'end'> & {
    kind: 'name' | 'article' | null;
  } = { source: ANY_LAW, end: 0, kind: null };
  let upcoming = 0;
  let bareCount = 0;

  runs.forEach((run, index) => {
    for (
      let next = mentions[upcoming];
      next && next.start < run.start;
      next = mentions[++upcoming]
    ) {
      last = { ...next, kind: 'name' };
    }
    if (run.start < last.end) return;
    const previous = citations[citations.length - 1];
    const upToRunFrom = (start: number): string =>
      text.slice(Math.max(start, run.start - REACH), run.start);
    const after = text.slice(run.end, run.end + REACH);
    const lead = leadOf(upToRunFrom(last.end), last.kind, names);
    const isTheQuery =
      runs.length === 1 &&
      (standsAlone(run, text) || isNumberThenName(text, run, mentions[0]));
    const isExpected =
      expectsNumber && lead.words === '' && !lead.text.endsWith('-');
    if (!isTheQuery && !isExpected && !isCitation(run, lead, text)) return;

    const sincePrevious = upToRunFrom(previous?.run.end ?? 0);
    const earlier = overrule(last.source, lead, sincePrevious);
    const later = laterOwner(
      text,
      run,
      earlier.kind === 'held' && !earlier.law,
      mentions[upcoming],
      runs[index + 1],
    );
    const source = applyNote(later ?? earlier, after);
    if (later && bareCount > 0) {
      // "Article 13 and Article 14 of the PIPL"
      citations.slice(-bareCount).forEach(bare => (bare.source = source));
    }
    const law = heldLaw(source);
    if (
      previous &&
      law &&
      heldLaw(previous.source) === law &&
      isRenumbering(sincePrevious)
    ) {
      previous.source = { kind: 'otherVersion', law };
    }
    citations.push({ source, run });
    bareCount = source === ANY_LAW ? bareCount + 1 : 0;
    last = {
      source,
      end: run.end,
      kind: run.headings.length > 0 ? 'name' : 'article',
    };
  });
  return { citations, mentions };
}
