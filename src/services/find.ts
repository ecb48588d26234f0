import { normalize } from '../utils/normalize';
import type { Article, ContentMeta } from '../utils/statute/entities';
import { foldQuery } from './citations';

/** What an article shows, in reading order. */
const FIELDS = ['label', 'caption', 'text'] as const;

export type Field = (typeof FIELDS)[number];

export interface Match {
  article: Article;
  field: Field;
  /** Which of the field's occurrences it is, from 0 in text order. */
  nth: number;
}

export function termsOf(
  typed: string,
  variants: ContentMeta['variants'],
): string[] {
  const words = foldQuery(typed, variants).split(/\s+/).map(normalize);
  return [...new Set(words)].filter(term => term !== '');
}

/** Normalizing leaves ideographs alone, so a keystroke need not put every caption through it. */
const NOT_IDEOGRAPHS = /[^\u4e00-\u9fff]+/g;

/** Every occurrence of a term, in the articles that hold all the terms. */
export function findMatches(
  articles: readonly Article[],
  terms: readonly string[],
): Match[] {
  const matches: Match[] = [];
  articles.forEach(article => {
    const words: Record<Field, string> = {
      label: article.label,
      caption: article.caption.replace(NOT_IDEOGRAPHS, normalize),
      text: article.searchText,
    };
    const isHeld = (term: string): boolean =>
      FIELDS.some(field => words[field].includes(term));
    if (!terms.every(isHeld)) return;
    FIELDS.forEach(field => {
      let nth = 0;
      terms.forEach(term => {
        let at = words[field].indexOf(term);
        for (; at >= 0; at = words[field].indexOf(term, at + 1)) {
          matches.push({ article, field, nth: nth++ });
        }
      });
    });
  });
  return matches;
}
