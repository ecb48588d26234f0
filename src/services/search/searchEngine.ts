import type { Library } from '../../utils/statute/library';
import { foldWidthAndCase, simplify } from '../../utils/normalize';
import type { SearchIndexData } from '../../utils/searchIndexData';
import type { SearchRequest, SearchResult } from '../../utils/searchTypes';
import { searchWording } from '../../utils/wording/search';
import { CitationReader } from '../citations';
import type { CitationReading } from '../citations/citationReader';
import { GramIndex } from './gramIndex';
import { isTooShort, type QueryScope, scopeOf } from './queryScope';
import { Ranker } from './ranker';
import { matchText } from './textMatch';
import { TitleIndex } from './titleIndex';

const MAX_QUERY_LENGTH = 500;
/** With this many text matches, related articles would only be noise. */
const ENOUGH_MATCHES = 10;

function emptyResult(...messages: string[]): SearchResult {
  return {
    elsewhere: [],
    direct: [],
    earlier: [],
    best: [],
    laws: [],
    contents: [],
    articles: [],
    related: [],
    terms: [],
    relatedWords: [],
    within: [],
    isDocument: false,
    countByLaw: new Map(),
    notices: messages.map(message => ({ message })),
  };
}

function isTooLong(query: string): boolean {
  // A character takes at most two UTF-16 units, so a huge paste is not read through.
  const head = query.slice(0, 2 * MAX_QUERY_LENGTH + 1);
  return Array.from(head).length > MAX_QUERY_LENGTH;
}

/** Answers a query with every group of the Search screen. */
export class SearchEngine {
  private readonly citations: CitationReader;
  private readonly grams: GramIndex;
  private readonly titles: TitleIndex;
  private readonly ranker: Ranker;

  constructor(
    private readonly library: Library,
    index: SearchIndexData,
  ) {
    this.citations = CitationReader.of(library);
    this.grams = new GramIndex(index);
    this.titles = new TitleIndex(library);
    this.ranker = new Ranker(library.articles, this.grams, index);
  }

  search(request: SearchRequest): SearchResult {
    const typed = request.query.trim();
    if (typed === '') return emptyResult();
    if (isTooLong(typed)) {
      return emptyResult(searchWording.tooLong(MAX_QUERY_LENGTH));
    }
    const scope = scopeOf(
      simplify(foldWidthAndCase(typed), this.library.meta.variants),
      term => this.citations.lawNamed(term),
    );
    if (scope.terms.length === 0) return emptyResult(searchWording.noWords);

    const reading = this.citations.read(typed, request.lawId);
    if (!isTooShort(scope)) return this.gather(request, scope, reading);
    return reading.isCitation
      ? this.gather(request, { ...scope, terms: [] }, reading)
      : emptyResult(searchWording.tooShort);
  }

  private gather(
    { lawId, order }: SearchRequest,
    scope: QueryScope,
    reading: CitationReading,
  ): SearchResult {
    const { articles } = this.library;
    const { terms } = scope;
    const lawIdAt = (position: number): string =>
      articles[position]?.lawId ?? '';
    const inScope = (id: string): boolean =>
      scope.laws.length === 0 || scope.laws.some(law => law.id === id);
    const isShown = (id: string): boolean =>
      (lawId === null || id === lawId) && inScope(id);
    const namedLaws = [...new Set([...scope.laws, ...reading.namedLaws])];

    const matches = matchText(this.grams, articles, terms).filter(at =>
      inScope(lawIdAt(at)),
    );
    const shown = matches.filter(at => lawId === null || lawIdAt(at) === lawId);
    const ordered =
      order === 'relevance' ? this.ranker.byRelevance(shown, terms) : shown;
    const wantsRelated = !reading.isCitation && shown.length < ENOUGH_MATCHES;
    const isFurther = (at: number): boolean =>
      isShown(lawIdAt(at)) && !shown.includes(at);

    return {
      ...emptyResult(),
      direct: reading.direct,
      laws: this.titles
        .findLaws(terms, reading.isCitation ? [] : namedLaws)
        .filter(law => isShown(law.id)),
      contents: this.titles.findHeadings(terms, isShown, reading.contents),
      articles: ordered.flatMap(at => articles[at] ?? []),
      related: wantsRelated
        ? this.ranker.related(scope.wording, namedLaws, isFurther)
        : [],
      terms,
      countByLaw: this.countByLaw(reading, matches),
      notices: reading.notices,
    };
  }

  private countByLaw(
    { direct, hidden }: CitationReading,
    matches: readonly number[],
  ): Map<string, number> {
    const { library } = this;
    const counts = new Map(library.laws.map(law => [law.id, 0]));
    [...direct, ...hidden]
      .map(hit => library.article(hit.articleId))
      .concat(matches.map(at => library.articles[at]))
      .forEach(article => {
        if (!article) return;
        counts.set(article.lawId, (counts.get(article.lawId) ?? 0) + 1);
      });
    return counts;
  }
}
