import type { DocumentReading } from '../../utils/search/documentTypes';
import type * as search from '../../utils/search/searchTypes';
import type { EarlierTexts } from '../../utils/statute/earlierLaws';
import type { Law, Span, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { attribute } from './attribution';
import { dated, type Dated } from './dating';
import { documentOf, isDocument } from './document';
import { findDate } from './documentDate';
import { find } from './find';
import { hitsAt, lawIdOf, type Hits } from './hits';
import { LawNames } from './lawNames';
import { noticesOn, unheldNotice } from './notices';
import type { Page } from './page';
import { resolve } from './resolve';
import type { Shelf } from './shelf';
import { ourLaw } from './source';
import { onlyCites } from './vocabulary';

export interface CitationReading {
  /** It cites some article or heading, ours or not. */
  isCitation: boolean;
  /** Each article once, in order of first mention. */
  direct: search.DirectHit[];
  /** The hits that the filter hides. */
  hidden: search.DirectHit[];
  /** The cited headings, whatever the filter. */
  contents: TocNode[];
  /** Our laws that it names. */
  namedLaws: Law[];
  /** The cited articles of earlier laws, each once and in order, whatever the filter. */
  earlier: search.EarlierHit[];
  /** The words outside any citation, but for those that only cite or ask. */
  rest: string;
  notices: search.SearchNotice[];
  /** Where the text is a pasted document, which is searched for nothing else. */
  document?: DocumentReading;
}

interface Options extends Pick<search.SearchRequest, 'lawId' | 'asOf'> {
  /** Too long for a question. */
  isLong?: boolean;
}

/** 劳动法 996 and 消法315 are questions more than citations: they earn their notice, but stay open to a search by meaning. */
function isIncidental(page: Page, citation: Dated): boolean {
  const { source, edition, form, start, articles } = citation;
  if (form !== 'loose' || source.kind === 'any') return form === 'name';
  const law = edition.today;
  if (!law) return !source.earlier && page.hasGap(start);
  return articles.every(({ first }) => first > law.articleCount);
}

function wordsOutside(page: Page, spans: Span[]): string {
  const words = page.outside(spans).filter(it => !onlyCites(it));
  return words.map(it => it.replace(/^[的之]规定,?|^规定[,:]/, '')).join(' ');
}

/** Reads citations as people type them and as documents write them. */
export class CitationReader {
  private readonly shelf: Shelf;

  constructor(library: Library, earlierWording: EarlierTexts = {}) {
    this.shelf = { library, names: LawNames.of(library), earlierWording };
  }

  /** The law of which a normalized, simplified term is wholly a name or alias. */
  lawNamed(term: string): Law | undefined {
    const source = this.shelf.names.get(term);
    return source && !source.part ? ourLaw(source) : undefined;
  }

  /** Reads a text from `foldQuery`. */
  read(text: string, { lawId, asOf, isLong }: Options): CitationReading {
    const { shelf } = this;
    const { library } = shelf;
    const found = find(text, shelf);
    const { page, mentions } = found;
    const date = findDate(page, mentions);
    const on = asOf ?? date?.on ?? '';
    const citations = dated(attribute(found, shelf), on, page, shelf);
    const resolved = resolve(citations, page, library);

    const { places, headings } = resolved;
    const shows = (id: string): boolean => id === (lawId ?? id);
    const isShown = ({ place }: Hits): boolean => shows(lawIdOf(place));
    const hits = places.map(place => hitsAt(place, library));
    const shown = hits.filter(isShown);
    const direct = shown.flatMap(it => it.hit ?? []);
    const notices = noticesOn(resolved, direct, shows, library);
    const meant = citations.filter(it => !isIncidental(page, it));
    const reading = {
      isCitation: meant.length > 0,
      direct,
      hidden: hits.filter(it => !isShown(it)).flatMap(it => it.hit ?? []),
      contents: [...new Set(headings.flatMap(it => it.nodes))],
      namedLaws: library.laws.filter(law =>
        citations.some(it => it.edition.today === law),
      ),
      earlier: hits.flatMap(it => it.earlier ?? []),
    };
    if (isLong || isDocument(resolved, date)) {
      const document = documentOf(resolved, shown, date);
      return { ...reading, rest: '', notices, document };
    }
    const spans = [...meant, ...headings];
    return {
      ...reading,
      rest: spans[0] ? wordsOutside(page, [...mentions, ...spans]) : text,
      notices: [...notices, ...unheldNotice(resolved)],
    };
  }
}
