import type { Law } from '../statute/entities';
import { toChineseNumeral } from '../numerals';

const NO_SUCH_ARTICLE = '该法律无此条';

export const citationWording = {
  noSuchArticle: NO_SUCH_ARTICLE,
  noSuchArticleAmongOthers: (cited: string, law: Law | null): string =>
    `${NO_SUCH_ARTICLE}：${law?.shortTitle ?? ''}${cited}`,
  noSuchHeading: '该法律无此编、章或节',
  noSuchPart: (
    law: Law,
    label: string,
    parts: { paragraph: number | null; item: number | null }[],
  ): string => {
    const names = parts.map(
      ({ paragraph, item }) => ordinal(paragraph, '款') + ordinal(item, '项'),
    );
    return `《${law.shortTitle}》${label}没有${names.join('、')}，请核对全条`;
  },
  notHeld: (name: string): string => `本应用未收录《${name}》`,
  privateDocument: '本应用未收录合同、章程等文件，其中的条号不是法律的条号',
  unclearLaw: (words: string): string =>
    `本应用未收录“${words}”。如要查已收录的法律，请只输入法律名称和条号`,
  otherVersion: (law: Law): string =>
    `本应用只收录《${law.shortTitle}》${law.versionLabel}的文本，未收录其他版本，条号和内容可能不同`,
  repealed: (name: string, by: Law, label: string): string =>
    `《${name}》已被《${by.shortTitle}》${label}废止，本应用未收录`,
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
