import { searchedAs } from '../../utils/text/figures';
import type { Article } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import {
  MAX_DOCUMENT_LENGTH,
  MAX_QUESTION_LENGTH,
} from '../../utils/search/queryLimits';
import type { SearchIndexData } from '../../utils/search/searchIndexData';
import type {
  SearchRequest,
  SearchResult,
} from '../../utils/search/searchTypes';
import { searchWording } from '../../utils/wording/search';
import { CitationReader, type CitationReading, foldQuery } from '../citations';
import { relatedWordsIn, respell } from '../spelling';
import { citedGroups } from './cited';
import { GramIndex } from './gramIndex';
import { countByLaw } from './lawCounts';
import { covers, isTooShort, type QueryScope, scopeOf } from './queryScope';
import { rankedGroups } from './rankedGroups';
import { Ranker } from './ranker';
import { byRelevance, matchText } from './textMatch';
import { TitleIndex } from './titleIndex';

/** A folded query, with what it cites and what it matches in the whole library. */
interface ReadQuery {
  reading: CitationReading;
  scope: QueryScope;
  matches: number[];
}

function emptyResult(): SearchResult {
  return {
    elsewhere: [],
    direct: [],
    earlier: [],
    best: [],
    laws: [],
    contents: [],
    articles: [],
    related: [],
    more: [],
    nearTopics: [],
    terms: [],
    relatedWords: [],
    within: [],
    countByLaw: new Map(),
    notices: [],
    isRefused: false,
  };
}

function refusal(message: string): SearchResult {
  return { ...emptyResult(), notices: [{ message }], isRefused: true };
}

function isLongerThan(text: string, limit: number): boolean {
  // A character takes one or two UTF-16 units, so a huge paste is not read through.
  if (text.length <= limit || text.length > 2 * limit) {
    return text.length > limit;
  }
  return text.replace(/[\udc00-\udfff]/g, '').length > limit;
}

function passes(filter: string | null): (lawId: string) => boolean {
  return lawId => filter === null || lawId === filter;
}

/** Answers a query with every group of the Search screen. */
export class SearchEngine {
  private readonly citations: CitationReader;
  private readonly grams: GramIndex;
  private readonly titles: TitleIndex;
  private readonly ranker: Ranker;

  constructor(
    private readonly library: Library,
    private readonly index: SearchIndexData,
  ) {
    this.citations = new CitationReader(library, index.earlierWording);
    this.grams = new GramIndex(index);
    this.titles = new TitleIndex(library);
    this.ranker = new Ranker(library, this.grams, index);
  }

  search(request: SearchRequest): SearchResult {
    const typed = request.query.trim();
    if (typed === '') return emptyResult();
    if (isLongerThan(typed, MAX_DOCUMENT_LENGTH)) {
      return refusal(searchWording.tooLong(MAX_DOCUMENT_LENGTH));
    }
    const text = foldQuery(typed, this.library.meta.variants);
    const isLong = isLongerThan(typed, MAX_QUESTION_LENGTH);
    const reading = this.citations.read(text, { ...request, isLong });
    if (reading.document) return this.cited(reading, request.lawId);

    const query = this.read(text, reading);
    const { scope } = query;
    if (scope.terms.length === 0) return refusal(searchWording.noWords);
    if (isTooShort(scope)) {
      return reading.isCitation
        ? this.cited(reading, request.lawId)
        : refusal(searchWording.tooShort);
    }
    const searchedInstead = this.hasExactMatch(query)
      ? undefined
      : respell(this.index.spelling, text);
    if (!searchedInstead) return this.gather(query, request);
    const respelled = this.read(
      searchedInstead,
      this.citations.read(searchedInstead, request),
    );
    return { ...this.gather(respelled, request), searchedInstead };
  }

  private hasExactMatch({ scope, matches }: ReadQuery): boolean {
    return (
      matches.length > 0 ||
      this.ranker.isTitle(scope.wording) ||
      this.titles.findLaws(scope, []).length > 0 ||
      this.titles.findHeadings(scope, []).length > 0
    );
  }

  private scopeOf(text: string): QueryScope {
    return scopeOf(text, term => this.citations.lawNamed(term));
  }

  /** Words beside a heading's number or name are sought within it, unless some article holds the query as it stands. */
  private read(text: string, reading: CitationReading): ReadQuery {
    const { articles } = this.library;
    const match = (scope: QueryScope): ReadQuery => {
      const matches = matchText(this.grams, articles, scope.terms);
      return { reading, scope, matches: this.keepWithin(scope, matches) };
    };
    const { contents: headings, rest } = reading;
    const scope = this.scopeOf(text);
    const beside = rest === text ? scope : this.scopeOf(rest);
    const whole = match({ ...scope, wording: beside.wording });
    if (whole.matches.length > 0 || !beside.wording) return whole;
    if (headings.length > 0) return match({ ...beside, headings });
    // A heading's name is also a plain word, so it narrows only to where the others stand.
    const narrowed = this.withinNamed(scope).map(match);
    return narrowed.find(({ matches }) => matches.length > 0) ?? whole;
  }

  /** For each term that names headings, the other terms within those. */
  private withinNamed(scope: QueryScope): QueryScope[] {
    return scope.terms.flatMap(term => {
      const headings = this.titles.named(term, scope);
      if (headings.length === 0) return [];
      const terms = scope.terms.filter(other => other !== term);
      return { ...scope, terms, headings };
    });
  }

  private keepWithin(scope: QueryScope, positions: number[]): number[] {
    if (scope.laws.length + scope.headings.length === 0) return positions;
    return positions.filter(at => {
      const { lawId, number } = this.articleAt(at);
      return covers(scope, lawId, number);
    });
  }

  private articleAt(position: number): Article {
    return this.library.articles[position] as Article;
  }

  /** The result of the citations alone. */
  private cited(reading: CitationReading, lawId: string | null): SearchResult {
    return { ...emptyResult(), ...citedGroups(this.library, reading, lawId) };
  }

  private gather(
    { reading, scope, matches }: ReadQuery,
    { lawId, order }: SearchRequest,
  ): SearchResult {
    const { terms } = scope;
    const isShown = passes(lawId);
    const lawIdAt = (at: number): string => this.articleAt(at).lawId;

    const namedLaws = [...new Set([...scope.laws, ...reading.namedLaws])];
    const isInScope = (at: number): boolean =>
      covers(scope, lawIdAt(at), this.articleAt(at).number);
    const ranking = this.ranker.rank(scope.wording, namedLaws, isInScope, at =>
      isShown(lawIdAt(at)),
    );
    const citedIds = new Set(reading.direct.map(hit => hit.articleId));
    const isOffered = (at: number): boolean =>
      isShown(lawIdAt(at)) && !citedIds.has(this.articleAt(at).id);
    const shown =
      lawId === null ? matches : matches.filter(at => isShown(lawIdAt(at)));
    const ordered =
      order === 'relevance'
        ? byRelevance(shown, this.library.articles, terms, ranking.scores)
        : shown;
    const laws = this.titles.findLaws(
      scope,
      reading.isCitation ? [] : namedLaws,
    );
    const headings = this.titles.findHeadings(scope, reading.contents);
    const articles = ordered.map(at => this.articleAt(at));

    return {
      ...this.cited(reading, lawId),
      ...rankedGroups(ranking, shown, isOffered),
      laws: laws.filter(law => isShown(law.id)),
      contents: headings.filter(node => isShown(node.lawId)),
      articles,
      terms,
      searchedInstead: searchedAs(terms, articles),
      relatedWords: relatedWordsIn(this.index.spelling, scope.wording),
      within: scope.headings,
      countByLaw: countByLaw(this.library, reading, matches, [
        ...ranking.possible.map(lawIdAt),
        ...laws.map(law => law.id),
        ...headings.map(node => node.lawId),
      ]),
    };
  }
}
