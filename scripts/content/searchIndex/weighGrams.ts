import { gramsOf } from '../../../src/services/search/grams';
import { phrasesOf } from '../../../src/services/search/phrases';
import type { PostingTable } from './packRows';

// BM25F: each field's count is damped by its length, weighted, summed, then saturated.
const SATURATION = 2;
const FIELDS = [
  { name: 'text', weight: 0.6, lengthDamping: 0.75 },
  { name: 'headings', weight: 0.5, lengthDamping: 0 },
  // The caption, and the terms that the article defines.
  { name: 'titles', weight: 2, lengthDamping: 0.3 },
  { name: 'names', weight: 1.4, lengthDamping: 0 },
  { name: 'situations', weight: 1, lengthDamping: 0 },
] as const;
/** By level of need: the articles that people need most win close calls. */
const NEED_WEIGHTS = [0.82, 0.88, 0.94, 1];

export type ArticleFields = Record<(typeof FIELDS)[number]['name'], string> & {
  searchText: string;
  need: number;
};

/** Gives each gram of each article its BM25 term weight, and marks those of the normalized text. */
export function weighGrams(articles: readonly ArticleFields[]): PostingTable {
  const table: PostingTable = new Map();
  const fields = FIELDS.map(field => ({
    ...field,
    meanLength:
      articles.reduce((sum, article) => sum + article[field.name].length, 0) /
      articles.length,
  }));

  articles.forEach((article, position) => {
    const popularity = NEED_WEIGHTS[article.need] ?? 1;
    const frequencies = new Map<string, number>();
    const keysOf = (normalized: string): string[] =>
      gramsOf(normalized).map(({ first, second }) => `${first} ${second}`);
    const inText = new Set(keysOf(article.searchText));
    inText.forEach(key => frequencies.set(key, 0));
    for (const { name, weight, lengthDamping, meanLength } of fields) {
      const relativeLength = article[name].length / meanLength;
      const share =
        weight / (1 - lengthDamping + lengthDamping * relativeLength);
      for (const key of phrasesOf(article[name]).flatMap(keysOf)) {
        frequencies.set(key, (frequencies.get(key) ?? 0) + share);
      }
    }
    frequencies.forEach((frequency, key) => {
      const [first = '', second = ''] = key.split(' ');
      const row = table.get(first) ?? new Map();
      const postings = row.get(second) ?? [];
      table.set(first, row.set(second, postings));
      postings.push({
        position,
        weight: (popularity * frequency) / (frequency + SATURATION),
        inText: inText.has(key),
      });
    });
  });
  return table;
}
