import { finderOf, wordsOf } from '../utils/text/figures';
import type { Finder } from '../utils/text/figures';
import { normalize } from '../utils/text/normalize';
import type { Article, ContentMeta, Span } from '../utils/statute/entities';
import { foldQuery } from './foldQuery';
import { statedPeriods } from './periods';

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
  const terms = wordsOf(foldQuery(typed, variants)).map(({ term }) => {
    const number = Number(/^第?(\d+)条?$/.exec(term)?.[1]);
    const numbered = number && articles.find(it => it.number === number);
    return numbered ? numbered.label : term;
  });
  return [...new Set(terms)];
}

const normalized = new WeakMap<Article, Record<Field, string>>();

function fieldsOf(article: Article): Record<Field, string> {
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
  const finders = terms.map(finderOf);
  const matches: Match[] = [];
  articles.forEach(article => {
    const words = fieldsOf(article);
    const isHeld = (find: Finder): boolean =>
      FIELDS.some(field => find(words[field], article[field]).length > 0);
    if (!finders.every(isHeld)) return;
    FIELDS.forEach(field =>
      finders
        .flatMap(find => find(words[field], article[field]))
        .sort((a, b) => a.start - b.start)
        .forEach(({ start, end }) =>
          matches.push({ article, field, start, end }),
        ),
    );
  });
  return matches;
}

/** Every period that the articles state, in reading order. */
export function findPeriods(articles: readonly Article[]): Match[] {
  return articles.flatMap(article =>
    statedPeriods(article).map((span): Match => ({
      ...span,
      article,
      field: 'text',
    })),
  );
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
