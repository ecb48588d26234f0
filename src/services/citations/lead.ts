// Judges a run by the words around it: whether it cites at all, and whether they change its law.
import { normalize } from '../../utils/normalize';
import type { Run } from './grammar';
import type { LawNames } from './lawNames';
import { isOtherVersion, readTrailingNote } from './qualifiers';
import type { Source } from './source';
import {
  CITING_VERB,
  COUNTED_POINTS,
  DOCUMENT_BEFORE_NUMBER,
  ENGLISH_LEAD_IN,
  LEAD_IN,
} from './vocabulary';
import { endsInPlace, lastWord, nameEnding } from './words';

/** The words between a run and the name or citation before it. */
interface Lead {
  text: string;
  /** Without the marks and particles at its end. */
  words: string;
  /** Nothing but those, or a heading's title, parts the run from a name. */
  followsName: boolean;
}

const FILLER =
  /(?:[^a-z0-9\u4e00-\u9fff]|[的中里之内]|当中|里面|条文|法条|全文|原文)+$/;
/** What describes the citation before it: 第500条（缔约过失）, or 第39条过失性辞退 and a space. */
const CAPTION = /^\s*\([^()]*\)|^(?![和及与或])[\u4e00-\u9fff]+\s/;
const SERIAL = /(?:\([一二三四五1-5]|[一二三四五1-5])$/;
const AFTER_A_COUNTED_ARTICLE =
  /^(?:$|[^\u4e00-\u9fff]|规定|[的是说讲和与及]|内容|原文|怎|如何|什么)/;
const NOW = /(?:现[为是行在]?|新)$/;

export function leadOf(
  between: string,
  after: 'name' | 'article' | null,
  names: LawNames,
): Lead {
  const text = after === 'article' ? between.replace(CAPTION, '') : between;
  const words = text.replace(FILLER, '');
  const key = normalize(words).replace(/^[的中之在]+/, '');
  const isFiller = key === '' || key === '规定' || names.isHeading(key);
  return { text, words, followsName: after === 'name' && isFiller };
}

/** The whole text is a number: 74, 74条, 七十四. But 三十 and 第三 are words, and 12.5 is an amount. */
export function standsAlone(run: Run, text: string): boolean {
  const around = text.slice(0, run.start) + text.slice(run.end);
  if (/[^\s"'“”「」()《》。.,、?!#]/.test(around)) return false;
  const written = text.slice(run.start, run.end);
  return run.form === 'counted'
    ? written.includes('条')
    : /^第?\s*\d+(?:\s*、\s*\d+)*$|^第?[^\d第]{3,}$/.test(written);
}

export function isCitation(run: Run, lead: Lead, text: string): boolean {
  const { form, articles, start, end } = run;
  const after = text.slice(end, end + 2);
  if (form === 'explicit') return true;
  if (form === 'loose') {
    // The 三 of 解释三 numbers a document.
    const isSerial = /^[^\d]$/.test(text.slice(start, end));
    return lead.followsName && !isSerial && !lead.words.endsWith('规定');
  }
  if (COUNTED_POINTS.test(after)) return false;
  if (lead.followsName) return true;
  const isIntroduced =
    lastWord(lead.text) === '' ||
    CITING_VERB.test(lead.text) ||
    /[和与及]$/.test(lead.text);
  const isSmallCount = (articles[0]?.last ?? 0) < 10;
  return isIntroduced && !isSmallCount && AFTER_A_COUNTED_ARTICLE.test(after);
}

/** 公司法第71条（现第84条） gives the new number for an old one. */
export function isRenumbering(betweenRuns: string): boolean {
  return /^\s*\((?:现|新(?!增)|.{0,5}修[订正]后)[^()]*$|^[\s,]*现[为是行]?$/.test(
    betweenRuns,
  );
}

/** The words right before a run can overrule the law named earlier: 民法典第5条和合同第3条. */
export function overrule(
  source: Source,
  { text, words, followsName }: Lead,
  upToRun: string,
): Source {
  const word = lastWord(words);
  const isNewClause = /[,;。!?、\n]\s*$/.test(text);
  if (followsName || word === '' || isNewClause) return source;
  const name = nameEnding(upToRun.replace(FILLER, ''));
  if (
    DOCUMENT_BEFORE_NUMBER.test(words.replace(SERIAL, '')) ||
    endsInPlace(words)
  ) {
    return { kind: 'unheld', name };
  }
  if (source.kind === 'otherVersion' && NOW.test(word))
    return { kind: 'held', law: source.law };
  if (source.kind !== 'held') return source;
  if (/[旧原]$/.test(word) && source.law)
    return { kind: 'otherVersion', law: source.law };
  const isPlain = [LEAD_IN, ENGLISH_LEAD_IN, NOW, /^\d+$/].some(pattern =>
    pattern.test(word),
  );
  return isPlain
    ? source
    : { ...source, doubt: { words: nameEnding(word), name } };
}

/** A note after a run may date it or place it abroad: 第16条（2018年修正）. */
export function applyNote(source: Source, after: string): Source {
  if (source.kind !== 'held') return source;
  const note = readTrailingNote(after);
  const { law } = source;
  if (law && isOtherVersion(law, note)) return { kind: 'otherVersion', law };
  return note.foreign && endsInPlace(note.foreign)
    ? { kind: 'unheld', name: note.foreign + (law?.shortTitle ?? '法律') }
    : source;
}
