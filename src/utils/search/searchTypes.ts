import type { DocumentReading } from './documentTypes';
import type { EarlierCitation } from '../statute/earlierLaws';
import type {
  Article,
  ArticleTarget,
  Law,
  TocNode,
  Topic,
} from '../statute/entities';

export type ArticleOrder = 'statute' | 'relevance';

export interface SearchRequest {
  query: string;
  lawId: string | null;
  order: ArticleOrder;
  /** The date as of which to read a document, in place of its own. */
  asOf?: string;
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
  /** Normalized words to highlight in the article's caption and text. */
  terms: string[];
}

export interface EarlierHit extends EarlierCitation {
  /** Today's articles that carry its rule. */
  successors: Article[];
}

/** A word of the query, and one that sounds the same and means another thing: 订金 and 定金. */
export interface RelatedWord {
  typed: string;
  word: string;
}

export interface SearchResult {
  /** Titles of the laws that govern the query and that the library does not hold; two at most. */
  elsewhere: string[];
  direct: DirectHit[];
  earlier: EarlierHit[];
  /** What the query is about. It heads `best`, or else `related`. */
  topic?: Topic;
  /** The likeliest articles, when text matches would bury them. They may be among `articles` too. */
  best: RelatedHit[];
  laws: Law[];
  contents: TocNode[];
  /** Every text match, unpaged. */
  articles: Article[];
  /** The other articles that are likely to be on the query's subject. */
  related: RelatedHit[];
  /** Less likely ones, which wait behind a tap. */
  more: RelatedHit[];
  /** Offered when no article is likely. */
  nearTopics: Topic[];
  /** The normalized terms that `articles` matched. */
  terms: string[];
  /** What was searched in place of pinyin, a same-sound slip or a figure. */
  searchedInstead?: string;
  relatedWords: RelatedWord[];
  /** The cited headings to which the query's other words were confined. */
  within: TocNode[];
  /**
   * Cited articles and text matches per law id, whatever the filter. Zero means that the
   * law's filter shows no row at all; a law with rows of other kinds only has no entry.
   */
  countByLaw: ReadonlyMap<string, number>;
  notices: SearchNotice[];
  /** For a pasted document, `direct` and `earlier` as one list. It is searched for nothing else. */
  document?: DocumentReading;
  /** Nothing was searched, and the notice says why. */
  isRefused: boolean;
}

/** What the Contents screen's jump field makes of its text. */
export type Jump = { target: DirectHit } | { error: string };
