// The words beside a name or a number that say which version of a law is meant.
import { parseNumeral } from '../../utils/numerals';
import { anyOf, STATE } from './vocabulary';

/** With neither a year nor `isFormer`, it is today's: 新, 现行. */
export interface Version {
  year?: number;
  isFormer: boolean;
}

const YEAR =
  '(?:19|20)\\d\\d(?!\\d)|[一二][九〇零○][〇零○一二三四五六七八九]{2}';
const DATE = `(?:${YEAR})(?:年(?:.{1,2}月(?:.{1,3}日)?)?|(?:[-./]\\d\\d?){1,2})?`;
const AMENDED = '修[订正改]';
const ENACTED = anyOf(`${AMENDED} 通过 颁布 公布 发布 制定 施行 实施 生效`);
const CHINA = anyOf(
  'people.?s\\srepublic\\sof\\schina p\\.?r\\.?c\\.? china(?:.s)? chinese',
);
const FORMER = anyOf(`
  原[来先有]的? [旧原老] ${AMENDED}[之以]?前 (?:施行|实施|生效)[之以]?前的 [以之此先从]前的 过去的 (?:当|行为|发生)时(?:有效|适用|${ENACTED}|的)
  已经?(?:于${DATE})?被?(?:${AMENDED}|废止|失效) (?:废止|失效)的 \\b(?:old|former|previous|repealed|pre)\\b
`);
const CURRENT = anyOf(
  `最?新 现(?:行有效|行|在)? ${AMENDED}后 \\b(?:new|current)\\b`,
);
const QUALIFIER = anyOf(`
  ${FORMER} ${CURRENT} ${DATE}(?:[之以]?前)? \\d\\d年?版 (?:^|[,;。据照按])\\d\\d年 ${ENACTED} 第[^条,;。]{1,24}?次(?:会议)?
  版本? [的之の起并] ${STATE} [中我]国 大陆 内地 \\b(?:the|revised|revision|amended|${CHINA})
`);

const BEFORE = new RegExp(`(?:${QUALIFIER}|[ 《〈<«「『“"'‘([【*·-])*$`);
/** Words whose last character only looks like a qualifier. */
const LOOK_ALIKE =
  /^(?:[养啃敬孤]老|[还复草平太]原|[折依仍]旧|[发体实出表兑]现|[重创更]新)/;
const WHOLE_NOTE = new RegExp(
  `^(?:根据|[自即指系])?(?:${QUALIFIER}| )+(?:法|条文|文本)?$`,
);
const YEARS = new RegExp(`${YEAR}|\\d\\d(?=[年版])`, 'g');
const IS_FORMER = new RegExp(`${FORMER}|[年月日][之以]?前`);
const IS_CURRENT = new RegExp(CURRENT);

/** A qualifier that follows a name without brackets: 公司法2018年修正版, but not 劳动合同法2008年入职. */
export const QUALIFIER_AFTER = anyOf(`
  (?:\\sof\\s|,?\\s?)${DATE}(?:(?:${ENACTED}|版)[版本]?|(?![\\d年]|(?![第的中])[\\u4e00-\\u9fff]))
  \\d\\d年?版 [新旧老]版本? ${AMENDED}[前后] \\sof\\s(?:the\\s)?${CHINA}
`);

/** The qualifiers and opening marks that end a text: 2018年修正的《 */
export function qualifiersEnding(text: string): string {
  const at = text.search(BEFORE);
  return text.slice(
    at > 0 && LOOK_ALIKE.test(text.slice(at - 1)) ? at + 1 : at,
  );
}

/** The clauses of a note that are wholly qualifiers: 2018年修正 dates a law, and 2018年的借款 does not. */
export function qualifiersIn(note: string): string {
  return note
    .split(/[,;、]/)
    .filter(clause => WHOLE_NOTE.test(clause))
    .join();
}

function fullYear(written: string): number {
  const year = parseNumeral(written) ?? 0;
  return year >= 100 ? year : year + (year < 50 ? 2000 : 1900);
}

export function versionOf(qualifiers: string): Version | undefined {
  const years = qualifiers.match(YEARS)?.map(fullYear);
  const isFormer = IS_FORMER.test(qualifiers);
  if (years) return { year: Math.max(...years), isFormer };
  return isFormer || IS_CURRENT.test(qualifiers) ? { isFormer } : undefined;
}
