import type { Article, Law, TocNode } from '../../utils/entities';
import type { Library } from '../../utils/library';
import { normalize, simplify } from '../../utils/normalize';
import type { SearchIndexData } from '../../utils/searchIndexData';
import type {
  SearchNotice,
  SearchRequest,
  SearchResult,
} from '../../utils/searchTypes';
import { searchWording } from '../../utils/wording/search';
import { CitationReader } from '../citations';
import { GramIndex } from './gramIndex';
import { isLatin } from './grams';
import { namesOf, type QueryScope, scopeOf } from './queryScope';
import { Ranker } from './ranker';
import { matchText } from './textMatch';

const MAX_QUERY_LENGTH = 500;
/** With this many text matches, related articles would only be noise. */
const ENOUGH_MATCHES = 10;

function emptyResult(...messages: string[]): SearchResult {
  return {
    direct: [],
    laws: [],
    contents: [],
    articles: [],
    related: [],
    terms: [],
    countByLaw: new Map(),
    notices: messages.map(message => ({ message })),
  };
}

function isTooLong(query: string): boolean {
  // A character takes at most two UTF-16 units, so a huge paste is not read through.
  const head = query.slice(0, 2 * MAX_QUERY_LENGTH + 1);
  return Array.from(head).length > MAX_QUERY_LENGTH;
}

/** One Latin letter or digit is too little to search text for. */
function isTooShort(terms: readonly string[]): boolean {
  const joined = terms.join('');
  return joined.length === 1 && isLatin(joined);
}

function holdsAll(text: string, terms: readonly string[]): boolean {
  return terms.every(term => text.includes(term));
}

function isWithin({ laws }: QueryScope, lawId: string): boolean {
  return laws.length === 0 || laws.some(law => law.id === lawId);
}

/** Answers a query with every group of the Search screen. */
export class SearchEngine {
  private readonly citations: CitationReader;
  private readonly grams: GramIndex;
  private readonly ranker: Ranker;
  private readonly lawNames: { law: Law; names: string[] }[];
  private readonly headings: { node: TocNode; title: string }[];

  constructor(
    private readonly library: Library,
    index: SearchIndexData,
  ) {
    this.citations = new CitationReader(library);
    this.grams = new GramIndex(index);
    this.ranker = new Ranker(library.articles, this.grams, index);
    this.lawNames = library.laws.map(law => ({ law, names: namesOf(law) }));
    this.headings = library.tocNodes.map(node => ({
      node,
      title: normalize(node.title),
    }));
  }

  search({ query: typed, lawId, order }: SearchRequest): SearchResult {
    const trimmed = typed.trim();
    if (trimmed === '') return emptyResult();
    if (isTooLong(trimmed)) {
      return emptyResult(searchWording.tooLong(MAX_QUERY_LENGTH));
    }
    const query = simplify(
      trimmed.normalize('NFKC'),
      this.library.meta.variants,
    );
    const scope = scopeOf(query, term => this.citations.lawNamed(term));
    if (scope.terms.length === 0) return emptyResult(searchWording.noWords);

    const reading = this.citations.read(trimmed, lawId);
    const isSearchable = scope.laws.length > 0 || !isTooShort(scope.terms);
    if (!isSearchable && !reading.isCitation) {
      return emptyResult(searchWording.tooShort);
    }
    const terms = isSearchable ? scope.terms : [];
    const isShown = (id: string): boolean =>
      isWithin(scope, id) && (lawId === null || id === lawId);

    const countByLaw = new Map(this.library.laws.map(law => [law.id, 0]));
    const { articles } = this.library;
    const count = (id: string): void => {
      countByLaw.set(id, (countByLaw.get(id) ?? 0) + 1);
    };
    const matches = (
      isSearchable ? matchText(this.grams, articles, terms) : []
    ).filter(at => {
      const id = articles[at]?.lawId ?? '';
      if (isWithin(scope, id)) count(id);
      return isShown(id);
    });
    [...reading.direct, ...reading.hidden].forEach(hit =>
      count(this.library.article(hit.articleId)?.lawId ?? ''),
    );
    const found: Article[] = (
      order === 'relevance' ? this.ranker.byRelevance(matches, terms) : matches
    ).flatMap(at => articles[at] ?? []);
    const notices: SearchNotice[] = reading.notices;
    return {
      direct: reading.direct,
      laws: this.lawNames
        .filter(
          ({ law, names }) =>
            isSearchable &&
            isShown(law.id) &&
            names.some(name => holdsAll(name, terms)),
        )
        .map(({ law }) => law),
      contents: this.headings
        .filter(
          ({ node, title }) =>
            reading.contents.includes(node) ||
            (isSearchable && holdsAll(title, terms) && isShown(node.lawId)),
        )
        .map(({ node }) => node),
      articles: found,
      related:
        reading.isCitation || found.length >= ENOUGH_MATCHES
          ? []
          : this.ranker.related(query, article =>
              Number(isShown(article.lawId) && !found.includes(article)),
            ),
      terms,
      countByLaw,
      notices,
    };
  }
}
