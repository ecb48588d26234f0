// What stands just before and after a law's name: its country, its version, its brackets.
import type { Law } from '../../utils/statute/entities';
import { parseNumeral } from '../../utils/numerals';
import {
  DOCUMENT,
  ENGLISH_LEAD_IN,
  LEAD_IN,
  NAME_MODIFIER,
  STATE,
} from './vocabulary';
import { endsInPlace, lastWord } from './words';

export interface Qualifiers {
  years: number[];
  isFormer: boolean;
  /** The words that make it another document: a place, or the （二） of an interpretation. */
  foreign: string | null;
  /** Unknown words glued to the name. */
  glued: string | null;
}

const WINDOW = 40;
const YEAR =
  '(?:19|20)\\d\\d(?!\\d)|[一二][九〇零○][〇零○一二三四五六七八九]{2}';
const DATE = `(?:${YEAR})(?:年(?:\\d\\d?月(?:\\d\\d?日)?)?|(?:[-./]\\d\\d?){1,2})?`;
const ENACTED = '(?:修[订正改]|通过|颁布|公布|施行|实施|生效)';
const CHINA =
  '(?:(?:the )?people.?s republic of china|(?:the )?p\\.?r\\.?c\\.?|china(?:.s)?|chinese)';
const FORMER = `[旧原老]|(?:${ENACTED}|[年日])[之以]?前|废止|失效|\\b(?:old|former|previous|repealed|pre)`;

/** One qualifier at the end of the text before a name. Groups: China, former, year, short year. */
const PREFIX = new RegExp(
  `(?:(${STATE}|中国|我国|国内|大陆|内地|\\b${CHINA})|(${FORMER}|[以之此先从]前的|过去的|当时的?|原[来先有]的?)|(${DATE})|\\b(\\d\\d年?)` +
    `|最新?|新|现行有效|现行|${ENACTED}后?|版本?|[的之の]|\\b(?:the|new|current|revised|amended)` +
    `|[\\s《〈<«「『“"'‘([【,·-]+)$`,
);
const ONLY_LOOKS_FORMER = /(?:[养啃敬孤]老|[还复]原|[折依]旧)$/;
/** Words in brackets that are not themselves a citation. */
const NOTE =
  '[([【〔](?!(?:\\d{2,3}|1[0-8]\\d\\d)\\)|art|sec|ch[a.]|第.{1,4}[编章节])[^()[\\]【】〔〕条§]{1,40}[)\\]】〕]';

/** One qualifier at the start of the text after a name. Groups: a note, an English "of …". */
const SUFFIX = new RegExp(
  `^\\s*(?:[》〉>»」』”"’]|(?:of )?${CHINA}` +
    `|(${NOTE}|(?:of |, ?)?${DATE}(?:${ENACTED}|版)[版本]?|(?:of )?${DATE}(?![\\d条年]|\\s*(?![第的中])[\\u4e00-\\u9fff])` +
    `|\\d\\d年?版|[旧老]版本?|${ENACTED}前|新版)|(of (?:the )?[a-z]+))`,
);
const TRAILING_NOTE = new RegExp(`^\\s*${NOTE}`);
/** 2018年修正 dates the law, and 2018年的借款 does not. */
const VERSION_DATE = new RegExp(
  `(?:${DATE})(?=${ENACTED}|[版第]|$|[^\\d\\u4e00-\\u9fff-])|^\\d\\d(?=年?版)`,
  'g',
);
const LEADING_YEAR = new RegExp(`^(?:${YEAR}|\\d\\d)`);
const FORMER_NOTE = new RegExp(`^[已现]*(?:${FORMER})(?:法|版本?|条文)?$`);
const ANOTHER_DOCUMENT = new RegExp(
  `(?:${DOCUMENT})$|^[一二三四五1-5]$|草案|试行`,
);

export const noQualifiers = (): Qualifiers => ({
  years: [],
  isFormer: false,
  foreign: null,
  glued: null,
});

function yearOf(date: string): number {
  const year = parseNumeral(LEADING_YEAR.exec(date)?.[0] ?? '') ?? 0;
  return year >= 100 ? year : year + (year < 50 ? 2000 : 1900);
}

function readLastWord(
  rest: string,
  skipped: string,
  isAcronym: boolean,
): Partial<Qualifiers> {
  const word = lastWord(rest);
  if (word === '') return {};
  if (endsInPlace(rest)) return { foreign: word };
  if (/[a-z]$/.test(word)) {
    return isAcronym || ENGLISH_LEAD_IN.test(word) ? {} : { foreign: word };
  }
  const isApart = /[^a-z0-9\u4e00-\u9fff]|[的之]/.test(skipped);
  if (isApart || /\d$/.test(word) || LEAD_IN.test(word)) return {};
  const isInTitle = rest.endsWith(`《${word}`);
  const hasPlace = [...word].some((_, length) =>
    endsInPlace(word.slice(0, length)),
  );
  return isInTitle || hasPlace || NAME_MODIFIER.test(word)
    ? { foreign: word }
    : { glued: word };
}

/** Reads backwards from a name. An acronym is ours alone, so any English word may precede it. */
export function readPrefix(before: string, isAcronym: boolean): Qualifiers {
  const read = noQualifiers();
  let rest = before.slice(-WINDOW);
  let skipped = '';
  let isChinese = false;
  for (let match = PREFIX.exec(rest); match; match = PREFIX.exec(rest)) {
    const [word, china, former, year, shortYear] = match;
    const earlier = rest.slice(0, match.index);
    if (ONLY_LOOKS_FORMER.test(rest)) break;
    if ((year || former) && skipped.includes(',')) break;
    // 05年公司法 has a year; 工作10年劳动合同法 and 消法55民法典 have none.
    const opens =
      earlier === '' ||
      (word.endsWith('年') &&
        (lastWord(earlier) === '' || LEAD_IN.test(earlier)));
    if (shortYear && (!opens || /[\s,]/.test(skipped))) break;
    if (year || shortYear) read.years.push(yearOf(word));
    read.isFormer ||= !!former;
    isChinese ||= !!china;
    skipped = word + skipped;
    rest = earlier;
  }
  return isChinese
    ? read
    : { ...read, ...readLastWord(rest, skipped, isAcronym) };
}

function readNote(note: string, read: Qualifiers): void {
  const inner = note.replace(/^[\s([【〔]+|[\s)\]】〕]+$/g, '');
  const isFormer = FORMER_NOTE.test(inner);
  read.years.push(...(inner.match(VERSION_DATE) ?? []).map(yearOf));
  read.isFormer ||= isFormer;
  const isNickname = /简称|下称/.test(inner);
  if (
    endsInPlace(inner) ||
    (!isNickname && !isFormer && ANOTHER_DOCUMENT.test(inner))
  ) {
    read.foreign = inner;
  }
}

/** Reads the closing brackets and notes after a name into `read`, and returns their length. */
export function readSuffix(after: string, read: Qualifiers): number {
  let length = 0;
  const next = (): RegExpExecArray | null =>
    SUFFIX.exec(after.slice(length, length + 2 * WINDOW));
  for (let match = next(); match; match = next()) {
    const [whole, note, owner] = match;
    if (note) readNote(note, read);
    if (owner) read.foreign = owner.replace(/^of (?:the )?/, '');
    length += whole.length;
  }
  return length;
}

/** The note right after a citation: 第16条（2018年修正）. */
export function readTrailingNote(after: string): Qualifiers {
  const read = noQualifiers();
  const note = TRAILING_NOTE.exec(after)?.[0];
  if (note) readNote(note, read);
  return read;
}

export function isOtherVersion(
  law: Law,
  { years, isFormer }: Qualifiers,
): boolean {
  const adopted = Number(law.adoptedOn.slice(0, 4));
  return isFormer || (years.length > 0 && Math.max(...years) < adopted);
}
