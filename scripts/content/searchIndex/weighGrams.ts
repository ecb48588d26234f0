import { forEachGram } from '../../../src/services/search/grams';
import type { Posting } from '../../../src/services/search/packing';
import { phrasesOf } from '../../../src/services/search/phrases';
import { type GramUse, independence, reliability } from './gramWorth';
import type { PostingTable } from './packRows';

// BM25F: each field's count is damped by its length, weighted, summed, then saturated.
const SATURATION = 2;
const FIELDS = [
  { name: 'text', weight: 0.45, lengthDamping: 0.9 },
  { name: 'headings', weight: 0.7, lengthDamping: 0 },
  // The caption, and the terms that the article defines.
  { name: 'titles', weight: 2.4, lengthDamping: 0.5 },
  { name: 'names', weight: 1.6, lengthDamping: 0 },
  { name: 'situations', weight: 1.3, lengthDamping: 0 },
  { name: 'questions', weight: 0.45, lengthDamping: 0.1 },
] as const;

type ArticleFields = Record<(typeof FIELDS)[number]['name'], string> & {
  searchText: string;
};

interface Use extends GramUse, Omit<Posting, 'weight'> {
  /** The weighted count over all fields. */
  frequency: number;
}

function keysOf(normalized: string): string[] {
  const keys: string[] = [];
  forEachGram(normalized, (first, second) => keys.push(`${first} ${second}`));
  return keys;
}

/** By each gram's two units, joined by a space: the articles that have it, in order. */
function collectUses(articles: readonly ArticleFields[]): Map<string, Use[]> {
  const fields = FIELDS.map(field => ({
    ...field,
    meanLength:
      articles.reduce((sum, article) => sum + article[field.name].length, 0) /
      articles.length,
  }));
  const usesByKey = new Map<string, Use[]>();
  articles.forEach((article, position) => {
    const entryFor = (key: string): Use => {
      const uses = usesByKey.get(key) ?? [];
      const last = uses[uses.length - 1];
      if (last?.position === position) return last;
      const added = {
        position,
        inText: false,
        frequency: 0,
        inSituations: 0,
        inAll: 0,
      };
      uses.push(added);
      usesByKey.set(key, uses);
      return added;
    };
    for (const key of keysOf(article.searchText)) entryFor(key).inText = true;
    for (const { name, weight, lengthDamping, meanLength } of fields) {
      const relativeLength = article[name].length / meanLength;
      const share =
        weight / (1 - lengthDamping + lengthDamping * relativeLength);
      for (const entry of phrasesOf(article[name])
        .flatMap(keysOf)
        .map(entryFor)) {
        entry.frequency += share;
        entry.inSituations += Number(name === 'situations');
        entry.inAll += 1;
      }
    }
  });
  return usesByKey;
}

/** Gives each gram of each article its term weight, and marks those of the normalized text. */
export function weighGrams(articles: readonly ArticleFields[]): PostingTable {
  const independenceOf = independence(
    articles.flatMap(article =>
      FIELDS.flatMap(({ name }) =>
        name === 'headings' ? [] : phrasesOf(article[name]),
      ),
    ),
  );
  const table: PostingTable = new Map();
  collectUses(articles).forEach((uses, key) => {
    const [first = '', second = ''] = key.split(' ');
    const worth = reliability(uses) * (independenceOf.get(first + second) ?? 1);
    const postings = uses.map(({ position, inText, frequency }) => {
      const weight = (worth * frequency) / (frequency + SATURATION);
      return { position, inText, weight };
    });
    table.set(first, (table.get(first) ?? new Map()).set(second, postings));
  });
  return table;
}
