import type { EarlierCitation } from '../../utils/statute/earlierLaws';
import type { Law, Span, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { foldQuery } from '../../utils/foldQuery';
import { Page } from './page';
import type { DirectHit, Jump, SearchNotice } from '../../utils/searchTypes';
import { citationWording as wording } from '../../utils/wording/citations';
import { Answer } from './answer';
import { Attribution, type Citation } from './attribution';
import { dated } from './dating';
import { LawNames } from './lawNames';
import { heldLaw } from './source';
import { onlyCites } from './vocabulary';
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
function isIncidental(page: Page, citation: Citation): boolean {
  const { source, form, start, articles } = citation;
  if (form !== 'loose' || source.kind === 'any') return false;
  const law = heldLaw(source);
  if (!law) return !source.earlier && page.hasGap(start);
  return articles.every(({ first }) => first > law.articleCount);
}

function wordsOutside(page: Page, spans: Span[]): string {
  const words = page.outside(spans).filter(it => !onlyCites(it));
  return words.map(it => it.replace(/^[的之]规定,?|^规定[,:]/, '')).join(' ');
}

const readers = new WeakMap<Library, CitationReader>();

/** Reads citations as people type them and as documents write them. */
export class CitationReader {
  private readonly names: LawNames;
  private readonly highest: number;

  constructor(private readonly library: Library) {
    this.names = new LawNames(library);
    this.highest = Math.max(...library.laws.map(law => law.articleCount));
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

  /** Reads a text from `foldQuery`. With `find`, it also finds an article that is quoted under another's number. */
  read(text: string, lawId: string | null, find?: FindText): CitationReading {
    const { laws } = this.library;
    const page = new Page(text, this.highest);
    const { mentions, citations: written } = new Attribution(page, this.names);
    const citations = dated(written, this.library);
    const answer = new Answer(this.library, page, id => id === (lawId ?? id));
    for (const citation of citations) {
      answer.add(citation);
      if (find) answer.addQuoted(citation, find);
    }
    const bareNames = citations.length === 0 ? mentions.all : [];
    // Without a number, only a law's name earns a notice: 《三体》 does not.
    for (const { source } of bareNames) {
      const { kind, name = '', part } = source;
      const isLaw = kind === 'law' || /法|条例|解释|纪要/.test(name);
      if (isLaw && !heldLaw(source)) answer.addUnheld(source);
      else if (part) answer.contents.add(part);
    }
    const direct = answer.hits(true);
    const earlier = [...answer.earlier.values()];
    const named = [...citations, ...bareNames].map(it => heldLaw(it.source));
    const namedLaws = laws.filter(law => named.includes(law));
    const isWanted = (law: Law): boolean =>
      named.includes(law) || earlier.some(it => it.law.replacedBy === law.id);
    const hidden = laws.filter(law => !answer.shows(law.id) && isWanted(law));
    if (hidden[0])
      answer.tell(wording.hiddenByFilter(hidden), { kind: 'clearFilter' });
    const meant = citations.filter(citation => !isIncidental(page, citation));
    const hasRest = meant.length + answer.contents.size > 0;
    return {
      isCitation: meant.length > 0,
      direct,
      hidden: answer.hits(false),
      contents: [...answer.contents],
      namedLaws,
      earlier,
      rest: hasRest ? wordsOutside(page, [...mentions.all, ...meant]) : text,
      notices: answer.notices(direct),
    };
  }

  /** The one article of this law that the Contents screen's field asks for. */
  jump(typed: string, lawId: string): Jump {
    const { library } = this;
    const law = library.law(lawId);
    const text = foldQuery(typed, library.meta.variants);
    const page = new Page(text, this.highest);
    if (page.text === '') return { error: wording.jump.empty };
    if (!law) return { error: wording.noSuchArticle };
    const { citations } = new Attribution(page, this.names, true);
    const cited = citations.flatMap(({ articles }) => articles);
    if (cited.length === 0) return { error: wording.jump.noNumber };
    const isHere = ({ source }: Citation): boolean =>
      source.kind === 'any' || heldLaw(source) === law;
    if (!citations.every(isHere)) return { error: wording.jump.otherLaw(law) };
    const numbers = new Set(cited.flatMap(({ first, last }) => [first, last]));
    if (numbers.size > 1) return { error: wording.jump.several };
    const answer = new Answer(library, page, () => true);
    const source = { kind: 'law', law } as const;
    citations.forEach(citation => answer.add({ ...citation, source }));
    const [target] = answer.hits(true);
    return target ? { target } : { error: wording.noSuchArticle };
  }
}
