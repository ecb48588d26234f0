import { formatDate } from '../../text/format';
import { toChineseNumeral } from '../../text/numerals';
import type { EarlierArticle } from '../../statute/earlierLaws';
import type { EarlierLaw, Law } from '../../statute/entities';

export const earlierWords = {
  title: '新旧对照',
  compare: '对照新旧条文',
  read: '查看旧条文',
  compareBriefly: '对照',
  predecessors: '本条的前身',
  andOthers: (first: string, count: number): string => `${first}等 ${count} 条`,
  isNew: (today: Law): string =>
    `新增：现行${today.shortTitle}所取代的法律中没有对应的条文。`,
  copy: '复制对照',
  copiedCaveat: '—— 新旧对应关系由模型整理，并非官方对照',
  former: '旧条文',
  current: '现行',
  loading: '正在载入旧条文',
  failed: '旧条文载入失败，暂时只能显示现行条文。',
  notBundled: '本版本未附旧条文的文字，原文请查阅国家法律法规数据库。',
  unchanged: '沿用旧条文的文字。',
  rewritten: '文字改动较大，未逐字标注，请与旧条文对照阅读。',
  legend: { removed: '删去的文字', added: '新增的文字' },
  mayMeanEarlier: ({ replacedOn }: EarlierLaw): string =>
    `${formatDate(replacedOn)}以前的材料指的是旧条文，见下文`,
  shownAs: ({ law, number }: Omit<EarlierArticle, 'id'>): string =>
    `所示文字是${law.versionLabel}文本的第${number}条，可能与当时不同。`,
  caveat:
    '新旧对应关系由模型整理，并非官方对照，未经律师审核。新法施行前发生的事，仍可能适用当时的法律。',
} as const;

export interface SuccessionWords {
  status: string;
  replacement: string;
  ifEarlier: string;
  inForce: string;
  inForceVersion: string;
  noCounterpart: string;
  article(number: number, versionLabel?: string): string;
}

/** Two versions of one law are told apart by their years. */
function nameOf(law: EarlierLaw | Law, beside: EarlierLaw | Law): string {
  const version = law.title === beside.title ? `（${law.versionLabel}）` : '';
  return `《${law.shortTitle}》${version}`;
}

export function formerly({ law, number }: EarlierArticle, today: Law): string {
  return `原${nameOf(law, today)}第${number}条`;
}

export function successionWords(law: EarlierLaw, today: Law): SuccessionWords {
  const todayName = nameOf(today, law);
  const date = formatDate(law.replacedOn);
  return {
    status: law.title === today.title ? '已修订' : '已废止',
    replacement: `${date}起由${todayName}取代`,
    ifEarlier: `如果引自${date}以前的材料`,
    inForce: `现行${today.shortTitle}`,
    inForceVersion: `现行${today.shortTitle}（${today.versionLabel}）`,
    noCounterpart: `${todayName}中没有对应的条文。这条规定可能已被删去，或改由其他法律规定。`,
    article: (number, versionLabel = law.versionLabel) =>
      `${nameOf({ ...law, versionLabel }, today)}第${toChineseNumeral(number)}条`,
  };
}
