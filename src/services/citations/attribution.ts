// Decides which of the runs that the grammar found are citations, and of which law.
import { normalize } from '../../utils/normalize';
import { findRuns, type Run } from './grammar';
import type { LawNames } from './lawNames';
import { findMentions, nameEnding, type Mention } from './mentions';
import {
  endsInPlace,
  isOtherVersion,
  lastWord,
  readTrailingNote,
} from './qualifiers';
import type { Source } from './source';
import {
  CITING_VERB,
  DOCUMENT_BEFORE_NUMBER,
  ENGLISH_LEAD_IN,
  LEAD_IN,
} from './vocabulary';

export interface Citation {
  source: Source;
  run: Run;
}

const ANY_LAW: Source = { kind: 'held', law: null };
const WINDOW = 60;
/** Marks and particles that may part a name from its number. */
const FILLER =
  /(?:[^a-z0-9\u4e00-\u9fff]|[的中里之内]|当中|里面|条文|法条|全文|原文)+$/;
const SERIAL = /(?:\([一二三四五1-5]\)|[一二三四五])$/;
const AFTER_A_COUNTED_ARTICLE =
  /^(?:$|[^\u4e00-\u9fff]|规定|[的是说讲和与及]|内容|原文|怎|如何|什么)/;
const BEFORE_A_LATER_NAME = /^[\s,(《]*(of\s)?[a-z\s'’\u4e00-\u9fff《]*$/;

/** The words between a run and the name or citation before it. */
interface Lead {
  text: string;
  /** Without the filler at its end. */
  words: string;
  /** Nothing but filler or a heading's title parts the run from a name. */
  followsName: boolean;
}

function standsAlone(run: Run, text: string): boolean {
  const around = text.slice(0, run.start) + text.slice(run.end);
  if (/[^\s"'“”「」()《》。.,、?!#]/.test(around.replace(/^no\b/, '')))
    return false;
  const written = text.slice(run.start, run.end);
  // 三十 and 第三 are words, 12.5 is an amount and 7-15 may be anything.
  const isPlainNumber = /^第?\s*\d+(?:\s*、\s*\d+)*$|^第?[^\d第]{3,}$/.test(
    written,
  );
  return run.form === 'counted' ? /条/.test(written) : isPlainNumber;
}

function isCitation(run: Run, lead: Lead, text: string): boolean {
  if (run.form === 'explicit') return true;
  if (run.form === 'previous') return false;
  if (lead.followsName) return true;
  if (run.form === 'loose') return false;
  const isIntroduced =
    lastWord(lead.text) === '' ||
    CITING_VERB.test(lead.text) ||
    /[和与及]$/.test(lead.text);
  const isSmallCount = (run.articles[0]?.last ?? 0) < 10;
  return (
    isIntroduced &&
    !isSmallCount &&
    AFTER_A_COUNTED_ARTICLE.test(text.slice(run.end, run.end + 2))
  );
}

/** The words right before a run can overrule the law named earlier: 民法典第5条和合同第3条. */
function overrule(
  source: Source,
  { text, words, followsName }: Lead,
  upTo: string,
): Source {
  const word = lastWord(words);
  const isNewSentence = /[,;。!?]\s*$/.test(text);
  if (followsName || word === '' || isNewSentence) return source;
  const stem = words.replace(SERIAL, '');
  if (DOCUMENT_BEFORE_NUMBER.test(stem) || endsInPlace(words)) {
    return { kind: 'unheld', name: nameEnding(upTo.replace(FILLER, '')) };
  }
  if (source.kind !== 'held') return source;
  if (/[旧原]$/.test(word) && source.law)
    return { kind: 'otherVersion', law: source.law };
  if (LEAD_IN.test(word) || ENGLISH_LEAD_IN.test(word) || /^\d+$/.test(word))
    return source;
  return {
    ...source,
    doubt: { words: word, name: nameEnding(upTo.replace(FILLER, '')) },
  };
}

function applyNote(source: Source, after: string): Source {
  const note = readTrailingNote(after);
  if (source.kind !== 'held' || !source.law) return source;
  if (isOtherVersion(source.law, note))
    return { kind: 'otherVersion', law: source.law };
  return note.foreign && endsInPlace(note.foreign)
    ? { kind: 'unheld', name: note.foreign + source.law.shortTitle }
    : source;
}

/** Follows the names in a text, so that a run is of the law named last. */
class Context {
  source = ANY_LAW;
  end = 0;
  isAtName = false;
  private lastLaw = ANY_LAW;

  mention({ source, end }: Mention): void {
    const last = this.lastLaw;
    const law = 'law' in last ? last.law : null;
    if (source === 'same') {
      this.source = law ? { kind: 'held', law } : last;
      if (last.kind === 'otherVersion') this.source = last;
    } else if (source === 'former') {
      this.source = law
        ? { kind: 'otherVersion', law }
        : { kind: 'unheld', name: '旧法' };
    } else {
      this.source = source;
      if (source.kind !== 'unheld' || /[法典]$/.test(source.name))
        this.lastLaw = source;
    }
    this.end = end;
    this.isAtName = true;
  }
}

function leadOf(between: string, isAtName: boolean, names: LawNames): Lead {
  const text = between.slice(-WINDOW);
  const words = text.replace(FILLER, '');
  const key = normalize(words).replace(/^[的中之在]+/, '');
  return {
    text,
    words,
    followsName:
      isAtName && (key === '' || key === '规定' || names.isHeading(key)),
  };
}

/** "Article 13 of the PIPL" and 第41条 劳动法: a name that has no citation after it may own the one before it. */
function laterOwner(
  text: string,
  run: Run,
  mention: Mention | undefined,
  nextRun: Run | undefined,
  isBare: boolean,
): Source | null {
  if (!mention || typeof mention.source === 'string') return null;
  if (nextRun && nextRun.start < mention.start) return null;
  const between = text.slice(run.end, mention.start);
  const match = between.length < WINDOW && BEFORE_A_LATER_NAME.exec(between);
  if (!match) return null;
  const hasOwnRun =
    nextRun &&
    nextRun.form !== 'loose' &&
    normalize(text.slice(mention.end, nextRun.start)) === '';
  const isEnglish =
    /^[a-z§]/.test(text.slice(run.start)) && /^\s*$/.test(between);
  const isNote = /^\s*\(/.test(between) && text[mention.end] === ')';
  return match[1] || ((isBare || isEnglish || isNote) && !hasOwnRun)
    ? mention.source
    : null;
}

/** Where `expectsNumber` is set, as in the jump field, any number that opens the text is an article's. */
export function findCitations(
  text: string,
  names: LawNames,
  expectsNumber = false,
): { citations: Citation[]; mentions: Mention[] } {
  const runs = findRuns(text);
  const mentions = findMentions(
    text,
    names,
    runs.filter(run => run.form !== 'loose'),
  );
  const citations: Citation[] = [];
  const context = new Context();
  let upcoming = 0;
  runs.forEach((run, index) => {
    for (
      let next = mentions[upcoming];
      next && next.start < run.start;
      next = mentions[++upcoming]
    ) {
      context.mention(next);
    }
    if (run.start < context.end) return;
    const lead = leadOf(
      text.slice(context.end, run.start),
      context.isAtName,
      names,
    );
    const isAlone =
      runs.length === 1 && run.form !== 'previous' && standsAlone(run, text);
    const isExpected =
      expectsNumber &&
      run.form !== 'previous' &&
      lead.words === '' &&
      !lead.text.endsWith('-');
    if (!isAlone && !isExpected && !isCitation(run, lead, text)) return;

    const upTo = text.slice(
      Math.max(
        citations[citations.length - 1]?.run.end ?? 0,
        run.start - WINDOW,
      ),
      run.start,
    );
    const earlier = overrule(context.source, lead, upTo);
    const later = laterOwner(
      text,
      run,
      mentions[upcoming],
      runs[index + 1],
      earlier === ANY_LAW,
    );
    const source = applyNote(
      later ?? earlier,
      text.slice(run.end, run.end + WINDOW),
    );
    if (later) {
      // "Article 13 and Article 14 of the PIPL"
      citations
        .filter(other => other.source === ANY_LAW)
        .forEach(other => (other.source = source));
    }
    citations.push({ source, run });
    context.source = source;
    context.end = run.end;
    context.isAtName = run.headings.length > 0;
  });
  return { citations, mentions };
}
