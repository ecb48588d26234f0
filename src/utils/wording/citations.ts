import type { UnheldDocument } from '../search/documentTypes';
import type { EarlierLaw, Law } from '../statute/entities';
import { toChineseNumeral } from '../text/numerals';

const NO_SUCH_ARTICLE = '该法律无此条';
const MAX_LISTED = 12;
const MAX_TOGETHER = 3;

type Part = { paragraph: number | null; item: number | null };

export const citationWording = {
  noSuchArticle: NO_SUCH_ARTICLE,
  noSuchArticles: (cited: string[]): string =>
    NO_SUCH_ARTICLE + (cited.length > 0 ? `：${listed(cited, '、')}` : ''),
  noSuchHeading: '该法律无此编、章或节',
  noSuchPart: (law: Law, label: string, parts: Part[]): string =>
    `《${law.shortTitle}》${label}没有${partsLabel(parts)}，请核对全条`,
  parts: partsLabel,
  /** The notices of several hits as one. */
  together: (notices: string[]): string => {
    const more = notices.length - MAX_TOGETHER;
    const rest = more > 0 ? `。另有 ${more} 条的款项也需核对` : '';
    return notices.slice(0, MAX_TOGETHER).join('。') + rest;
  },
  notHeld: (documents: UnheldDocument[]): string => {
    const titles = listed(
      documents.flatMap(({ name }) => name ?? []),
      '',
    );
    const clauses = documents.find(({ name }) => !name)?.numbers;
    const papers =
      clauses && `合同、章程等文件，${listed(clauses, '、')}未当作法律的条号`;
    return `本应用未收录${[titles, papers].filter(Boolean).join('，也未收录')}`;
  },
  unknownLaw: (cited: string[]): string =>
    `无法确定${listed(cited, '、')}出自哪部法律。如要查找，请在条号前加上法律名称`,
  cutOff: (cited: string[]): string =>
    `末尾的“${cited.join()}”不完整，未列出。文字可能被截断了`,
  edition: (law: Law, versionLabel: string): string =>
    `${law.shortTitle}（${versionLabel}）`,
  neverHad: (
    name: string,
    { versionLabel }: { versionLabel: string },
    count: number,
    cited: string[],
  ): string =>
    `${name}（${versionLabel}）共${count}条，没有${listed(cited, '、')}`,
  deleted: (
    name: string,
    { versionLabel, deleted }: { versionLabel: string; deleted?: number },
  ): string =>
    `${name}（${versionLabel}）第${deleted}条后来被删去，本应用未收录其文字`,
  otherVersion: (law: Law, cited: string[]): string =>
    cited.length > 0
      ? `《${law.shortTitle}》${listed(cited, '、')}出自本应用未收录的旧版本，条号或内容与现行文本不同，因此没有列出`
      : `本应用只收录《${law.shortTitle}》${law.versionLabel}的文本，未收录其他版本，条号和内容可能不同`,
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

function partsLabel(parts: Part[]): string {
  if (parts.length === 0) return '';
  const names = parts.map(
    ({ paragraph, item }) => ordinal(paragraph, '款') + ordinal(item, '项'),
  );
  return listed(names, '、');
}

function ordinal(number: number | null, unit: string): string {
  if (number === null) return '';
  return `第${number < 100 ? toChineseNumeral(number) : number}${unit}`;
}

function listed(names: string[], separator: string): string {
  const distinct = [...new Set(names)];
  const more = distinct.length > MAX_LISTED ? '等' : '';
  return distinct.slice(0, MAX_LISTED).join(separator) + more;
}
