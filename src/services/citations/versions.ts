// The words beside a name or a number that say which version of a law is meant.
import { parseNumeral } from '../../utils/text/numerals';
import { anyOf } from './wordPatterns';
import { CITING_VERB, STATE } from './vocabulary';

export interface Version {
  year?: number;
  /** 修订前, 原, 新 and 现行, each as of the text's own date. */
  age?: (typeof AGES)[number][0];
}

export const isLatest = (version?: Version): boolean =>
  version?.age === 'new' || version?.age === 'current';

const YEAR =
  '(?:19|20)\\d\\d(?!\\d)|[一二][九〇零○][〇零○一二三四五六七八九]{2}';
const DATE = `(?:${YEAR})(?:年(?:.{1,3}月(?:.{1,3}日)?)?|(?:[-./]\\d\\d?){1,2})?`;
const AMENDED = '修[订正改]';
const ENACTED = anyOf(`${AMENDED} 通过 颁布 公布 发布 制定 施行 实施 生效`);
const CHINA = anyOf(
  'people.?s\\srepublic\\sof\\schina p\\.?r\\.?c\\.? china(?:.s)? chinese',
);
const FORMER = anyOf(`
  原[来先有]的? [旧原老] [上前]一版 (?:${AMENDED}|修法)[之以]?前 (?:施行|实施|生效)[之以]?前的 [以之此先从]前的 过去的 [当彼]时(?:有效|适用)? (?:行为|发生)时(?:有效|的)
  时(?:有效|适用|${ENACTED})的
  已经?(?:于${DATE})?被?(?:${AMENDED}|废止|失效) (?:废止|失效)的 \\b(?:old|former|previous|repealed|pre)\\b
`);
const NEW = anyOf(`最?新 ${AMENDED}后 \\bnew\\b`);
const CURRENT = anyOf('现(?:行有效|行|在)? \\bcurrent\\b');
const QUALIFIER = anyOf(`
  ${FORMER} ${NEW} ${CURRENT} ${DATE}(?:[之以]?前)? \\d\\d年?(?=版|${ENACTED}) ${ENACTED} 第[^条,;。]{1,24}?次(?:会议)?
  版本? [的之の起并最] ${STATE} [中我]国 大陆 内地 \\b(?:of|the|revised|revision|amended|${CHINA})(?![a-z])
`);

const QUALIFIERS = RegExp(`(?:${QUALIFIER}|[ 《〈<«「『“"'‘([【*·-])+`, 'g');
const OPENING_QUALIFIERS = RegExp(
  `^(?:\\d\\d(?!\\d)年?)?(?:${QUALIFIERS.source})?`,
);
/** Words whose last character only looks like a qualifier. */
const LOOK_ALIKE =
  /^(?:[养啃敬孤]老|[还复草平太]原|[折依仍]旧|[发体实出表兑]现|[重创更]新|同时)/;
const WORD_END = /^[一-鿿](?:[原旧老]|\d{4})$/;
const CITES = RegExp(`(?:${CITING_VERB}了?|[和与及])$`);
const NOTE_FRAME = /^(?:根据|[自即指系]|\d\d年|0\d)?(?:法|条文|文?本)?$/;
const YEARS = RegExp(`${YEAR}|(?<![\\d第年月./-])\\d\\d(?![\\d月日])`, 'g');
/** Two digits may be a year where they start with 0, open a clause or follow a verb: not in 持股18年 or 消法13公司法20. */
const SHORT_YEAR = RegExp(
  `$(?<=(?:^|[^\\d第](?=0)|\\D[,;。:、“《和与及]|${CITING_VERB}了?)(\\d\\d年?))`,
);
const IS_FORMER = RegExp(`${FORMER}|[年月日][之以]?前`);
const AGES = [
  ['before', RegExp(`(?:${ENACTED}|[年月日])[之以]?前|\\bpre\\b`)],
  ['former', IS_FORMER],
  ['new', RegExp(NEW)],
  ['current', RegExp(CURRENT)],
] as const;

/** A qualifier that follows a name without brackets: 公司法2018年修正版, but not 劳动合同法2008年入职. */
export const AFTER = anyOf(`
  (?:\\sof\\s|,?\\s?)${DATE}(?:(?:${ENACTED}|版)[版本]?|(?![\\d年]|(?![第的中])[\\u4e00-\\u9fff]))
  \\d\\d年?版 [新旧老]版本? ${AMENDED}[前后] \\sof\\s(?:the\\s)?${CHINA}
`);

/** One that follows a number without brackets, as a clause of its own: 第16条，2018年修正。 */
export const AFTER_A_NUMBER = `,?(${DATE}(?:${AMENDED}|版)[版本]?|[新旧老]版本?)(?=$|[,;。])`;

/** The two digits that end a text, with their 年, if they may be a year. */
export const shortYearEnding = (text: string): string =>
  SHORT_YEAR.exec(text)?.[1] ?? '';

/** The qualifiers and opening marks that end a text: 2018年修正的《. Before a space, 固原 and 工资2000 have none. */
export function qualifiersEnding(text: string, isApart = false): string {
  const last = text.match(QUALIFIERS)?.pop() ?? '';
  const at = text.length - (text.endsWith(last) ? last.length : 0);
  const endsWord = isApart && WORD_END.test(text.slice(at - 1));
  if (endsWord && !CITES.test(text.slice(0, at))) return '';
  return text.slice(LOOK_ALIKE.test(text.slice(at - 1)) ? at + 1 : at);
}

export const withoutQualifiers = (title: string): string =>
  title.replace(OPENING_QUALIFIERS, '');

/** 2018年修正 dates a law, and 2018年的借款 does not. */
export const isQualifier = (note: string): boolean =>
  NOTE_FRAME.test(note.replace(QUALIFIERS, ''));

export const withoutFormer = (qualifiers: string): string =>
  qualifiers.split(IS_FORMER).join();

function fullYear(written: string): number {
  const year = parseNumeral(written) ?? 0;
  return year >= 100 ? year : year + (year < 50 ? 2000 : 1900);
}

export function versionOf(qualifiers: string): Version | undefined {
  // 新旧公司法 is neither.
  if (/新[旧老]/.test(qualifiers)) return undefined;
  const years = qualifiers.match(YEARS)?.map(fullYear);
  const age = AGES.find(it => it[1].test(qualifiers))?.[0];
  return years ? { year: Math.max(...years), age } : age && { age };
}
