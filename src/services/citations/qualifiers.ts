// What stands just before and after a law's name: its country, its version, its brackets.
import type { Law } from '../../utils/entities';
import { parseNumeral } from '../../utils/numerals';
import {
  DOCUMENT,
  ENGLISH_LEAD_IN,
  LEAD_IN,
  NOT_A_PLACE,
  PLACE,
  STATE,
} from './vocabulary';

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
const FORMER = `[旧原老]版?|(?:${ENACTED}|[年日])[之以]?前|[以之此先从]前|过去|当时|废止|失效|\\b(?:old|former|previous|repealed|pre)`;

/** One qualifier at the end of the text before a name. Groups: China, former, year. */
const PREFIX = new RegExp(
  `(?:(${STATE}|中国|我国|国内|大陆|内地|\\b${CHINA})|(${FORMER})|(${DATE}|\\b\\d\\d(?:年|版)?)` +
    `|最?新版?|现行有效|现行|${ENACTED}后?|版本?|的|之|の|\\b(?:the|new|current|revised|amended)` +
    `|[\\s《〈<«「『“"'‘(\\[【,·-]+)$`,
);
const SEPARATOR = /^[^a-z0-9\u4e00-\u9fff]|[的之]$/;
const ONLY_LOOKS_FORMER = /(?:[养啃敬孤]老|[还复]原|[折依]旧)$/;
const BRACKETED = '[(\\[【〔][^()\\[\\]【】〔〕条§]{1,40}[)\\]】〕]';

/** One qualifier at the start of the text after a name. Groups: a note, an English "of …". */
const SUFFIX = new RegExp(
  `^\\s*(?:[》〉>»」』”"’]|(?:of )?${CHINA}` +
    `|(${BRACKETED}|(?:of |, ?)?${DATE}(?:${ENACTED}|版)[版本]?|(?:of )?${DATE}(?![\\d条年]|\\s*(?![第的中])[\\u4e00-\\u9fff])` +
    `|\\d\\d年?版|[旧老]版本?|${ENACTED}前|新版)|(of (?:the )?[a-z]+))`,
);
const NOTE = new RegExp(`^\\s*${BRACKETED}`);
const FORMER_NOTE = new RegExp(
  `^(?:${FORMER})|(?:旧法?|废止|失效|${ENACTED}前)$`,
);
const ANOTHER_DOCUMENT = new RegExp(
  `(?:${DOCUMENT})$|^[一二三四五1-5]$|草案|试行`,
);

export const lastWord = (text: string): string =>
  /[\u4e00-\u9fffa-z0-9]*$/.exec(text)?.[0] ?? '';

export function endsInPlace(text: string): boolean {
  return PLACE.test(text) && !NOT_A_PLACE.test(text);
}

function yearsIn(text: string): number[] {
  const found =
    text.match(new RegExp(YEAR, 'g')) ?? text.match(/^\d\d(?=年|版|$)/) ?? [];
  return found.map(digits => {
    const year = parseNumeral(digits) ?? 0;
    return year >= 100 ? year : year + (year < 50 ? 2000 : 1900);
  });
}

/** Reads backwards from a name. `isAcronym` names are ours alone, so any English word may precede them. */
export function readPrefix(before: string, isAcronym: boolean): Qualifiers {
  const read: Qualifiers = {
    years: [],
    isFormer: false,
    foreign: null,
    glued: null,
  };
  let rest = before.slice(-WINDOW);
  let isApart = false;
  let isChinese = false;
  for (let match = PREFIX.exec(rest); match; match = PREFIX.exec(rest)) {
    const [word, china, former, year] = match;
    const isNumber = year && /[§第.]\s*$/.test(rest.slice(0, match.index));
    const isTooFar =
      (year || former) &&
      /[,(]/.test(
        before
          .slice(
            before.length - (Math.min(before.length, WINDOW) - rest.length),
          )
          .slice(0, 1),
      );
    if (ONLY_LOOKS_FORMER.test(rest) || isNumber || isTooFar) break;
    if (year) read.years.push(...yearsIn(year));
    read.isFormer ||= !!former;
    isChinese ||= !!china;
    isApart ||= SEPARATOR.test(word);
    rest = rest.slice(0, match.index);
  }
  const word = lastWord(rest);
  if (isChinese || word === '') return read;
  if (endsInPlace(rest)) read.foreign = word;
  else if (/[a-z]$/.test(word)) {
    const isEnglish = !isAcronym && !ENGLISH_LEAD_IN.test(word);
    if (isEnglish) read.foreign = `${word} `;
  } else if (!isApart && !/\d$/.test(word) && !LEAD_IN.test(word))
    read.glued = word;
  return read;
}

function readNote(note: string, read: Qualifiers): void {
  const inner = note.replace(/^[\s([【〔]+|[\s)\]】〕]+$/g, '');
  read.years.push(...yearsIn(inner));
  read.isFormer ||= FORMER_NOTE.test(inner);
  const isShortName = /简称|下称|以下称/.test(inner);
  if (
    endsInPlace(inner) ||
    (!isShortName && ANOTHER_DOCUMENT.test(inner) && !read.isFormer)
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
    if (owner) read.foreign = owner;
    length += whole.length;
  }
  return length;
}

/** The note right after a citation: 第16条（2018年修正）. Its other words are the article's caption. */
export function readTrailingNote(after: string): Qualifiers {
  const read: Qualifiers = {
    years: [],
    isFormer: false,
    foreign: null,
    glued: null,
  };
  const note = NOTE.exec(after)?.[0];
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
