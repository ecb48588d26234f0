import { normalize } from '../utils/normalize';
import type { Article, ContentMeta, Span } from '../utils/statute/entities';
import { foldQuery } from './citations';

/** What an article shows, in reading order. */
const FIELDS = ['label', 'caption', 'text'] as const;

export type Field = (typeof FIELDS)[number];

/** An occurrence, in the offsets of its field's normalized words. */
export interface Match extends Span {
  article: Article;
  field: Field;
}

/** 1077 and 第1077条 stand for the label, where one of the articles has that number. */
export function termsOf(
  typed: string,
  articles: readonly Article[],
  variants: ContentMeta['variants'],
): string[] {
  const terms = foldQuery(typed, variants)
    .split(/\s+/)
    .map(normalize)
    .map(term => {
      const number = Number(/^第?(\d+)条?$/.exec(term)?.[1]);
      const numbered = number && articles.find(it => it.number === number);
      return numbered ? numbered.label : term;
    });
  return [...new Set(terms)].filter(term => term !== '');
}

const normalized = new WeakMap<Article, Record<Field, string>>();

function wordsOf(article: Article): Record<Field, string> {
  let words = normalized.get(article);
  if (!words) {
    const { label, caption, searchText } = article;
    words = { label, caption: normalize(caption), text: searchText };
    normalized.set(article, words);
  }
  return words;
}

/** Every occurrence of a term in reading order, in the articles that hold all the terms. */
export function findMatches(
  articles: readonly Article[],
  terms: readonly string[],
): Match[] {
  const matches: Match[] = [];
  articles.forEach(article => {
    const words = wordsOf(article);
    const isHeld = (term: string): boolean =>
      FIELDS.some(field => words[field].includes(term));
    if (!terms.every(isHeld)) return;
    FIELDS.forEach(field => {
      const found: Match[] = [];
      terms.forEach(term => {
        let start = words[field].indexOf(term);
        for (; start >= 0; start = words[field].indexOf(term, start + 1)) {
          found.push({ article, field, start, end: start + term.length });
        }
      });
      matches.push(...found.sort((a, b) => a.start - b.start));
    });
  });
  return matches;
}

/** The match to show first: a label typed whole, else the next from an article on, going round. */
export function firstMatch(
  matches: readonly Match[],
  articles: readonly Article[],
  from: Article,
): number {
  const label = matches.findIndex(
    ({ article, field, start, end }) =>
      field === 'label' && end - start === article.label.length,
  );
  if (label >= 0) return label;
  const passed = new Set(articles.slice(0, articles.indexOf(from)));
  return Math.max(
    0,
    matches.findIndex(({ article }) => !passed.has(article)),
  );
}
