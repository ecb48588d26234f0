import type { Article, ArticleTarget, Law, TocNode } from './statute/entities';

export type ArticleOrder = 'statute' | 'relevance';

export interface SearchRequest {
  query: string;
  lawId: string | null;
  order: ArticleOrder;
}

export interface SearchNotice {
  message: string;
  action?: { kind: 'clearFilter' } | { kind: 'openArticle'; articleId: string };
}

export interface DirectHit extends ArticleTarget {
  /** Says that the cited 款 or 项 does not exist. It is also among the result's notices. */
  notice?: string;
}

export interface RelatedHit {
  article: Article;
  /** Normalized words to highlight in the article's text. */
  terms: string[];
  /** The everyday term that led here, when the text alone does not show why. */
  via?: string;
}

export interface SearchResult {
  direct: DirectHit[];
  laws: Law[];
  contents: TocNode[];
  /** Every text match, unpaged. */
  articles: Article[];
  related: RelatedHit[];
  /** The normalized terms that `articles` matched. */
  terms: string[];
  /** Direct hits and text matches per law id, whatever the filter. */
  countByLaw: ReadonlyMap<string, number>;
  notices: SearchNotice[];
}

/** What the Contents screen's jump field makes of its text. */
export type Jump = { target: DirectHit } | { error: string };

/** A run of text, highlighted or not. */
export interface Segment {
  text: string;
  highlighted: boolean;
}
