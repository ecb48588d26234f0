import type { DocumentDate } from '../../search/documentTypes';
import type { EarlierLaw } from '../../statute/entities';

const BASES: Record<DocumentDate['basis'], string> = {
  signed: '落款日期',
  published: '发布日期',
  caseNumber: '案号年份',
};

/** 2019年6月10日, or as much of it as is known. */
function dayOf(date: string): string {
  return date
    .split('-')
    .map((part, at) => `${Number(part)}${'年月日'.charAt(at)}`)
    .join('');
}

const ownDate = ({ on, basis }: DocumentDate): string =>
  `${BASES[basis]}${dayOf(on)}`;

export const documentWords = {
  pasted: '已粘贴文书',
  pastedFavorites: '已粘贴收藏清单',
  length: (count: number): string =>
    `${String(count).replace(/\B(?=\d{3}$)/, ',')} 字`,
  edit: '修改文字',
  readAsOf: (date?: DocumentDate): string =>
    date ? `按${ownDate(date)}的法律读取` : '未找到文书日期，按现行法律读取',
  readAsChosen: (period: string): string => `按${period}的法律读取`,
  change: '更改',
  changeDate: '更改日期',
  chooseDate: '按何时的法律读取',
  ownDate: (date?: DocumentDate): string =>
    date ? ownDate(date) : '不指定日期',
  /** `next` is the day on which the period ended. */
  period: (on: string, next?: string): string => {
    if (!next) return `${dayOf(on)}以后`;
    return on === '0' ? `${dayOf(next)}以前` : `${dayOf(on)}至${dayOf(next)}前`;
  },
  cited: '引用的条文',
  copy: '复制清单',
  compare: '对照',
  inForce: '现行',
  context: (words: string): string => `文中：${words}`,
  andAlso: (numbers: number[]): string => `及第${numbers.join('、')}条`,
  noCounterpart: '现行法律中没有对应的条文',
  ifEarlier: ({ replacedOn }: EarlierLaw, numbers: number[]): string =>
    `如引自${dayOf(replacedOn)}以前的材料，则指旧条文，${numbers[0] ? `现为第${numbers.join('、')}条` : '现无对应条文'}`,
  comparedAs: ({ versionLabel }: EarlierLaw, number: number): string =>
    `对照所示的是${versionLabel}文本的第${number}条`,
  unheld: (count: number): string => `另引用 ${count} 份未收录的文件`,
  papers: '合同、章程等',
  columns: ['文中引用', '状态', '现行条文', '说明'],
} as const;
