import type { EarlierLaw } from '../statute/earlierLaws';
import type { Law } from '../statute/entities';
import { toChineseNumeral } from '../numerals';

const NO_SUCH_ARTICLE = '该法律无此条';
const PAPERS = '合同、章程等文件，其中的条号不是法律的条号';
const MAX_LISTED = 12;
const MAX_TOGETHER = 3;

export const citationWording = {
  noSuchArticle: NO_SUCH_ARTICLE,
  noSuchArticles: (cited: string[]): string =>
    NO_SUCH_ARTICLE + (cited.length > 0 ? `：${listed(cited, '、')}` : ''),
  noSuchHeading: '该法律无此编、章或节',
  noSuchPart: (
    law: Law,
    label: string,
    parts: { paragraph: number | null; item: number | null }[],
  ): string => {
    const names = parts.map(
      ({ paragraph, item }) => ordinal(paragraph, '款') + ordinal(item, '项'),
    );
    return `《${law.shortTitle}》${label}没有${listed(names, '、')}，请核对全条`;
  },
  /** The notices of several hits as one. */
  together: (notices: string[]): string => {
    const more = notices.length - MAX_TOGETHER;
    const rest = more > 0 ? `。另有 ${more} 条的款项或引文也需核对` : '';
    return notices.slice(0, MAX_TOGETHER).join('。') + rest;
  },
  /** The names come with their 《》 or “”. A contract or the like has none. */
  notHeld: (names: (string | undefined)[]): string => {
    const titles = listed(
      names.flatMap(name => name ?? []),
      '',
    );
    const papers = names.includes(undefined) ? PAPERS : '';
    return `本应用未收录${[titles, papers].filter(Boolean).join('，也未收录')}`;
  },
  unknownLaw: (cited: string[]): string =>
    `无法确定${listed(cited, '、')}出自哪部法律。如要查找，请在条号前加上法律名称`,
  quoted: (cited: string, law: Law, label: string): string =>
    `${cited}之后的引文与《${law.shortTitle}》${label}相近，已一并列出，请核对`,
  amended: (law: EarlierLaw, number: number): string =>
    `《${law.shortTitle}》第${toChineseNumeral(number)}条在${law.versionLabel}时有改动，这里对照的是改动后的文本`,
  otherVersion: (law: Law): string =>
    `本应用只收录《${law.shortTitle}》${law.versionLabel}的文本，未收录其他版本，条号和内容可能不同`,
  repealed: (name: string, by: Law, label: string, held?: EarlierLaw): string =>
    `${name}已被《${by.shortTitle}》${label}废止，${held ? `可按其${held.versionLabel}文本的条号查找对应的现行条文` : '本应用未收录'}`,
  hiddenByFilter: (laws: Law[]): string =>
    `当前筛选隐藏了${laws.map(law => `《${law.shortTitle}》`).join('')}`,
  jump: {
    empty: '请输入条号',
    noNumber: '这不是条号，请输入数字，如 12 或第十二条',
    several: '一次只能跳转到一条，请只输入一个条号',
    otherLaw: (law: Law): string =>
      `这里只能跳转到本版《${law.shortTitle}》的条文，其他法律请到“搜索”中查找`,
  },
};

function ordinal(number: number | null, unit: string): string {
  if (number === null) return '';
  return `第${number < 100 ? toChineseNumeral(number) : number}${unit}`;
}

function listed(names: string[], separator: string): string {
  const distinct = [...new Set(names)];
  const more = distinct.length > MAX_LISTED ? '等' : '';
  return distinct.slice(0, MAX_LISTED).join(separator) + more;
}
