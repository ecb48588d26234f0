import { hasSeveralParagraphs, partLabel, splitParts } from './articleParts';
import type { Article, Law } from './entities';
import type { Library } from './library';

/** An article, or some of its paragraphs and items. */
export interface Excerpt {
  article: Article;
  /** Indexes into `splitParts(article.text)`; empty when the whole article is meant. */
  parts: readonly number[];
}

interface Listed {
  label: string;
  /** Left out where it cannot be part of a range. */
  number?: number;
}

const SHORTEST_RANGE = 3;

export const whole = (article: Article): Excerpt => ({ article, parts: [] });

const titleOf = (law: Law): string => `《${law.title}》`;

/** 第三十九条至第四十八条、第八十七条 */
function list(entries: readonly Listed[]): string {
  const runs: string[][] = [];
  entries.forEach(({ number, label }, at) => {
    if (!number || entries[at - 1]?.number !== number - 1) runs.push([]);
    runs[runs.length - 1]?.push(label);
  });
  return runs
    .flatMap(run =>
      run.length < SHORTEST_RANGE ? run : `${run[0]}至${run[run.length - 1]}`,
    )
    .join('、');
}

function nth(number: number, unit: '款' | '项'): Required<Listed> {
  return { number, label: partLabel(number, unit) };
}

/** 第一款第四项、第二款; empty for the whole article. */
export function pinpointsOf({ article, parts }: Excerpt): string {
  if (parts.length === 0) return '';
  const all = splitParts(article.text);
  const picked = all.filter((_, index) => parts.includes(index));
  if (picked.length === all.length) return '';
  const hasSeveral = hasSeveralParagraphs(all);
  const paragraphs = [...new Set(picked.map(part => part.paragraph))];
  return list(
    paragraphs.map(number => {
      const paragraph = nth(number, '款');
      const within = picked.filter(part => part.paragraph === number);
      if (within[0]?.item === null) return paragraph;
      const items = list(within.map(({ item }) => nth(item ?? 0, '项')));
      return { label: hasSeveral ? paragraph.label + items : items };
    }),
  );
}

function listed(excerpt: Excerpt): Listed {
  const { label, number } = excerpt.article;
  const pinpoints = pinpointsOf(excerpt);
  return pinpoints ? { label: label + pinpoints } : { label, number };
}

export function citationOf(library: Library, excerpt: Excerpt): string {
  return titleOf(library.lawOf(excerpt.article)) + listed(excerpt).label;
}

/** One line for each law, in statute order. */
export function citationsOf(
  library: Library,
  excerpts: readonly Excerpt[],
  { withVersions = false } = {},
): string {
  return library.laws
    .flatMap(law => {
      const cited = excerpts
        .filter(({ article }) => article.lawId === law.id)
        .sort((a, b) => a.article.number - b.article.number);
      if (cited.length === 0) return [];
      const version = withVersions ? `（${law.versionLabel}）` : '';
      return titleOf(law) + version + list(cited.map(listed));
    })
    .join('\n');
}
