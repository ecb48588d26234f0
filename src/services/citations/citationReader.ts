import type { EarlierCitation } from '../../utils/statute/earlierLaws';
import type { Law, Span, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import type { DirectHit, Jump, SearchNotice } from '../../utils/searchTypes';
import { citationWording as wording } from '../../utils/wording/citations';
import { Answer } from './answer';
import { findCitations, type Citation } from './attribution';
import { foldQuery } from './fold';
import { LawNames } from './lawNames';
import { lawEnding } from './lead';
import { findMentions, type Mention } from './mentions';
import { Page } from './page';
import { heldLaw, type Source } from './source';
import { LAW_ENDING, ONLY_CITING } from './vocabulary';
import type { FindText } from './wording';

export interface CitationReading {
  /** It cites some article or heading, ours or not. */
  isCitation: boolean;
  /** Each article once, in order of first mention. */
  direct: DirectHit[];
  /** The hits that the filter hides. */
  hidden: DirectHit[];
  /** The cited headings, whatever the filter. */
  contents: TocNode[];
  /** Our laws that it names. */
  namedLaws: Law[];
  /** The cited numbers of earlier laws, each once and in order, whatever the filter. */
  earlier: EarlierCitation[];
  /** The words outside any citation, but for those that only cite or ask. */
  rest: string;
  notices: SearchNotice[];
}

/** 劳动法 996 and 消法315 are questions more than citations: they earn their notice, but stay open to a search by meaning. */
function isIncidental(page: Page, { source, run }: Citation): boolean {
  if (run.form !== 'loose' || source.kind === 'any') return false;
  if (source.kind !== 'known') return page.hasGap(run.start);
  const { articleCount } = heldLaw(source) ?? source.earlier ?? source.law;
  return run.articles.every(({ first }) => first > articleCount);
}

function wordsOutside(page: Page, spans: Span[]): string {
  const { length } = page.text;
  let from = 0;
  return [...spans, { start: length, end: length }]
    .sort((a, b) => a.start - b.start)
    .map(({ start, end }) => {
      const words = page.spaced(from, start);
      from = Math.max(from, end);
      return words;
    })
    .filter(words => !ONLY_CITING.test(words))
    .join(' ');
}

/** The laws of a text that cites nothing. 《三体》 is none. */
function lawsNamed(page: Page, mentions: Mention[]): Source[] {
  const sources = mentions.map(({ source }) => source);
  if (sources.length === 0) return [lawEnding(page.text) ?? []].flat();
  return sources.filter(
    source =>
      source.kind === 'known' ||
      (source.kind === 'other' &&
        LAW_ENDING.test(
          source.name.replace(/(?:[(（].*|[一二三四五六])?》$/, ''),
        )),
  );
}

const readers = new WeakMap<Library, CitationReader>();

/** Reads citations as people type them and as documents write them. */
export class CitationReader {
  private readonly names: LawNames;
  private readonly highestArticle: number;

  constructor(private readonly library: Library) {
    this.names = new LawNames(library);
    this.highestArticle = Math.max(
      ...library.laws.map(law => law.articleCount),
    );
  }

  /** The library's one reader, since compiling its names takes longer than most searches. */
  static of(library: Library): CitationReader {
    const reader = readers.get(library) ?? new CitationReader(library);
    readers.set(library, reader);
    return reader;
  }

  /** The law of which a normalized, simplified term is wholly a name or alias. */
  lawNamed(term: string): Law | undefined {
    const source = this.names.get(term);
    return source && !source.part ? heldLaw(source) : undefined;
  }

  /** Reads a text from `foldQuery`. With `findText`, it also finds an article that is quoted under another's number. */
  read(
    folded: string,
    lawFilter: string | null,
    findText?: FindText,
  ): CitationReading {
    const { library, names } = this;
    const page = new Page(
      foldQuery(folded, library.meta.variants),
      this.highestArticle,
    );
    const mentions = findMentions(page, names);
    const citations = findCitations(page, mentions, library, names, false);
    const answer = new Answer(library, page, lawFilter, findText);
    const { notices } = answer;
    citations.forEach(citation => answer.add(citation));
    const uncited = citations.length > 0 ? [] : lawsNamed(page, mentions);
    for (const source of uncited) {
      if (!heldLaw(source)) notices.addUnheld(source);
      else if (source.kind === 'known' && source.part)
        answer.contents.add(source.part);
    }

    const direct = answer.hits(true);
    direct.forEach(({ notice }) => notice && notices.add(notice));
    const earlier = [...answer.earlier.values()];
    const named = new Set(
      [...uncited, ...citations.map(({ source }) => source)].map(heldLaw),
    );
    const hiddenLaws = library.laws.filter(
      law =>
        !answer.shows(law.id) &&
        (named.has(law) ||
          earlier.some(cited => cited.law.replacedBy === law.id)),
    );
    if (hiddenLaws.length > 0)
      notices.add(wording.hiddenByFilter(hiddenLaws), { kind: 'clearFilter' });
    const meant = citations.filter(citation => !isIncidental(page, citation));
    return {
      isCitation: meant.length > 0,
      direct,
      hidden: answer.hits(false),
      contents: [...answer.contents],
      namedLaws: library.laws.filter(law => named.has(law)),
      earlier,
      rest:
        meant.length > 0 ? wordsOutside(page, [...mentions, ...meant]) : folded,
      notices: notices.all(direct.length > 0),
    };
  }

  /** The one article of this law that the Contents screen's field asks for. */
  jump(typed: string, lawId: string): Jump {
    const { library, names } = this;
    const law = library.law(lawId);
    const page = new Page(
      foldQuery(typed, library.meta.variants),
      this.highestArticle,
    );
    if (page.text === '') return { error: wording.jump.empty };
    if (!law) return { error: wording.noSuchArticle };
    const citations = findCitations(
      page,
      findMentions(page, names),
      library,
      names,
      true,
    ).filter(({ run }) => run.articles.length > 0);
    if (citations.length === 0) return { error: wording.jump.noNumber };
    if (
      citations.some(
        ({ source }) => source.kind !== 'any' && heldLaw(source) !== law,
      )
    )
      return { error: wording.jump.otherLaw(law) };
    const numbers = citations
      .flatMap(({ run }) => run.articles)
      .flatMap(({ first, last }) => [first, last]);
    if (new Set(numbers).size > 1) return { error: wording.jump.several };
    const answer = new Answer(library, page, lawId);
    citations.forEach(citation =>
      answer.add({ ...citation, source: { kind: 'known', law } }),
    );
    const [target] = answer.hits(true);
    return target ? { target } : { error: wording.noSuchArticle };
  }
}
