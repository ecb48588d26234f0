export interface Law {
  id: string;
  title: string;
  shortTitle: string;
  /** The name on a filter chip, such as 个保法. */
  abbreviation: string;
  /** One character for the Library's row. */
  badge: string;
  /** Other names that people cite it by. */
  aliases: string[];
  versionLabel: string;
  adoptedOn: string;
  effectiveOn: string;
  /** Enactment history, oldest first. */
  history: string[];
  sourceName: string;
  sourceUrl: string;
  retrievedOn: string;
  summary: string;
  articleCount: number;
  order: number;
  /** The article of this law that repeals the laws it names in 《》. */
  repealingArticleNo?: number;
}

export type TocLevel = 'part' | 'subpart' | 'chapter' | 'section';

export interface TocNode {
  id: string;
  lawId: string;
  level: TocLevel;
  /** Number and name as printed: 第二章 自然人. */
  title: string;
  /** Null for a heading without one, such as 附则. */
  number: number | null;
  name: string;
  parentId: string | null;
  order: number;
  firstArticleNo: number;
  lastArticleNo: number;
}

/** A half-open range of UTF-16 offsets. */
export interface Span {
  start: number;
  end: number;
}

export interface ArticleTarget {
  articleId: string;
  /** Indexes into `splitParts(article.text)`; empty when the whole article is meant. */
  parts: number[];
}

export interface ArticleReference extends Span {
  targets: ArticleTarget[];
  /** The article applies them, and does not give their numbers. */
  isBorrowed?: true;
}

/** A span of an article's text that cites articles, its own paragraphs or a contents node. It stays within one line. */
export type Reference = ArticleReference | (Span & { nodeId: string });

/** A defined term's first use in an article's text, and where the law defines it. */
export interface TermUse extends Span {
  definition: ArticleTarget;
}

export interface Article {
  id: string;
  lawId: string;
  number: number;
  label: string;
  /** A model-written aid: no part of the law, and never shared or copied. */
  caption: string;
  tocNodeId: string;
  text: string;
  searchText: string;
  /** In text order, never overlapping; absent when there are none. */
  references?: Reference[];
  /** In text order, overlapping neither each other nor a reference; absent when there are none. */
  terms?: TermUse[];
  /** Ids of the articles that are read with it; absent when there are none. */
  twins?: string[];
}

/** A subject as people name it. A model-written aid: a title and a list, never advice. */
export interface Topic {
  /** No two topics share one. */
  title: string;
  field: string;
  /** In reading order, across laws; none when only other laws govern it. */
  articleIds: string[];
  /** Titles of up to two laws that govern it and that the library does not hold. */
  otherLaws: string[];
}

/** A law or version that one of ours replaced. Its wording is a separate asset. */
export interface EarlierLaw {
  id: string;
  title: string;
  shortTitle: string;
  versionLabel: string;
  adoptedOn: string;
  /** The id of today's law. */
  replacedBy: string;
  replacedOn: string;
  articleCount: number;
  /** For each article in order, the numbers that carry its rule in today's law, the principal one first. */
  successors: number[][];
}

export interface ContentMeta {
  contentVersion: string;
  totalArticles: number;
  /** True for the invented library that stands in when the real text is not at hand. */
  isSample: boolean;
  /** Two strings of equal length: each traditional character, and its simplified form. */
  variants: { traditional: string; simplified: string };
  earlierLaws: EarlierLaw[];
  topics: Topic[];
}

/** Laws in order; nodes and articles in law order, then reading order. */
export interface Statutes {
  meta: ContentMeta;
  laws: Law[];
  tocNodes: TocNode[];
  articles: Article[];
}
