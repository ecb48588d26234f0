import type { EarlierLaw } from './entities';
import type { MarkedText } from './marks';

/** Each earlier law's articles in order, by its id. Empty in a build that could not get them. */
export type EarlierTexts = Record<string, string[]>;

export interface EarlierArticle {
  /** As today's ids: contract-1999-52. */
  id: string;
  law: EarlierLaw;
  number: number;
}

export interface EarlierCitation {
  law: EarlierLaw;
  number: number;
  /** As cited, which may be an older version than the one that is shown, with another number or other words. */
  citedAs: { versionLabel: string; number: number; mayDiffer: boolean };
  /** The citation names no version, so it may as well mean today's law of the same name. */
  isAssumed: boolean;
}

/** One of today's articles, with the words that it dropped put back in and marked. */
export interface ComparedText extends MarkedText {
  /** It differs too much for marks to help, and has none. */
  isRewritten: boolean;
  /** The same beside the earlier text, which the rows of all articles hold once, in its own order. */
  rows: ComparisonRow[];
}

/** Paragraphs that stand beside each other. Each side holds its own words only, and may be empty. */
export interface ComparisonRow {
  earlier: MarkedText;
  today: MarkedText;
}

export interface Comparison {
  /** Marked only where a whole sentence has no place in today's texts. */
  earlier: MarkedText;
  today: ComparedText[];
}

export function earlierArticleOf(
  laws: readonly EarlierLaw[],
  id: string,
): EarlierArticle | undefined {
  const [, lawId, digits] = /^(.+)-([1-9]\d*)$/.exec(id) ?? [];
  const law = laws.find(candidate => candidate.id === lawId);
  const number = Number(digits);
  return law && number <= law.articleCount ? { id, law, number } : undefined;
}
