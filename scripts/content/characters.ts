import type { EarlierTexts } from '../../src/utils/statute/earlierLaws';
import type { Statutes } from '../../src/utils/statute/entities';

type Content = Omit<Statutes, 'meta'>;

const ASCII = String.fromCharCode(
  ...Array.from({ length: 0x7f - 0x20 }, (_, index) => 0x20 + index),
);
const INTERFACE_PUNCTUATION = '…“”·–—›《》';
const SCREEN_TITLES = '法库 搜索 收藏 最近阅读 免责声明 离线法条';

function distinct(texts: string[]): string {
  const characters = new Set(texts.join('').replaceAll('\n', ''));
  return [...characters].sort().join('');
}

function titlesOf({ laws, tocNodes, articles }: Content): string[] {
  return [
    ...laws.flatMap(law => [
      law.title,
      law.shortTitle,
      law.abbreviation,
      law.badge,
    ]),
    ...tocNodes.map(node => node.title),
    ...articles.map(article => article.label),
  ];
}

/** Every character of the laws' own wording. */
export function statuteCharacters(content: Content): string {
  return distinct([
    ...titlesOf(content),
    ...content.laws.flatMap(law => law.history),
    ...content.articles.map(article => article.text),
  ]);
}

/** What the app sets in each weight of the serif. */
export function fontCharacters(
  content: Content,
  earlierTexts: EarlierTexts,
): Record<'regular' | 'bold', string> {
  const titles = titlesOf(content);
  const bold = distinct([
    ...titles,
    ASCII,
    INTERFACE_PUNCTUATION,
    SCREEN_TITLES,
  ]);
  const regular = distinct([
    bold,
    statuteCharacters(content),
    ...Object.values(earlierTexts).flat(),
    ...content.laws.flatMap(law => [
      law.summary,
      law.versionLabel,
      law.sourceName,
    ]),
  ]);
  return { regular, bold };
}
