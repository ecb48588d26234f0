import { normalize } from '../utils/normalize';
import type { Article, ContentMeta } from '../utils/statute/entities';
import { foldQuery } from './citations';

export interface Match {
  article: Article;
  /** Which of the article's occurrences it is, from 0 in text order. */
  nth: number;
}

export function termsOf(
  typed: string,
  variants: ContentMeta['variants'],
): string[] {
  const words = foldQuery(typed, variants).split(/\s+/).map(normalize);
  return [...new Set(words)].filter(term => term !== '');
}

/** Every occurrence of a term, in the articles that hold all the terms. */
export function findMatches(
  articles: readonly Article[],
  terms: readonly string[],
): Match[] {
  const matches: Match[] = [];
  articles.forEach(article => {
    const { searchText } = article;
    if (!terms.every(term => searchText.includes(term))) return;
    let nth = 0;
    terms.forEach(term => {
      let at = searchText.indexOf(term);
      for (; at >= 0; at = searchText.indexOf(term, at + 1)) {
        matches.push({ article, nth: nth++ });
      }
    });
  });
  return matches;
}
