import type { EarlierCitation } from '../../utils/statute/earlierLaws';
import type { Law, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import type { DirectHit, Jump, SearchNotice } from '../../utils/searchTypes';
import { citationWording as wording } from '../../utils/wording/citations';
import { Answer, noticeFor } from './answer';
import { findCitations, type Citation } from './attribution';
import { foldQuery } from './fold';
import { LawNames } from './lawNames';
import { namedSources } from './mentions';
import { PRIVATE_DOCUMENT } from './vocabulary';

export interface CitationReading {
  /** It cites some article or heading, ours or not. */
  isCitation: boolean;
  direct: DirectHit[];
  /** The hits that the filter hides. */
  hidden: DirectHit[];
  contents: TocNode[];
  /** Our laws that it names. */
  namedLaws: Law[];
  /** The cited numbers of earlier laws, each once, in order. */
  earlier: EarlierCitation[];
  /** The words outside any citation. */
  rest: string;
  notices: SearchNotice[];
}

function withoutRepeats(notices: SearchNotice[]): SearchNotice[] {
  return [...new Map(notices.map(notice => [notice.message, notice])).values()];
}

/** Words enough after a citation to be a question of their own. */
const QUESTION = /[\u4e00-\u9fff]{6}/;

/**
 * 劳动法 996, 消法315 and 合同第3条写的试用期合法吗 are questions more than citations:
 * they earn their notice, but stay open to a search by meaning.
 */
function isIncidental(text: string, { source, run }: Citation): boolean {
  if (source.kind === 'held') {
    const length = source.law?.articleCount ?? Infinity;
    return (
      run.form === 'loose' && run.articles.every(({ first }) => first > length)
    );
  }
  if (run.form === 'loose') return text[run.start - 1] === ' ';
  return (
    source.kind === 'unheld' &&
    PRIVATE_DOCUMENT.test(source.name) &&
    QUESTION.test(text.slice(run.end))
  );
}

const readers = new WeakMap<Library, CitationReader>();

/** Reads citations as people type them. */
export class CitationReader {
  private readonly names: LawNames;

  constructor(private readonly library: Library) {
    this.names = new LawNames(library);
  }

  /** The library's one reader, since compiling its names takes longer than most searches. */
  static of(library: Library): CitationReader {
    const reader = readers.get(library) ?? new CitationReader(library);
    readers.set(library, reader);
    return reader;
  }

  /** The law of which a normalized, simplified term is wholly a name or alias. */
  lawNamed(term: string): Law | undefined {
    const named = this.names.get(term);
    return named && 'law' in named && !named.part ? named.law : undefined;
  }

  read(
    query: string,
    lawFilter: string | null,
    _findText?: (phrase: string) => number[],
  ): CitationReading {
    const text = foldQuery(query, this.library.meta.variants);
    const { citations, mentions } = findCitations(text, this.names);
    const answer = new Answer(this.library, lawFilter, citations);
    const sources =
      citations.length > 0
        ? citations.map(({ source }) => source)
        : namedSources(text, mentions);
    const held = sources.flatMap(source =>
      source.kind === 'held' ? [source] : [],
    );
    const direct = answer.hits(true);
    const hidden = answer.hits(false);
    const namedLaws = this.library.laws.filter(law =>
      held.some(
        ({ law: named, doubt }) =>
          named === law && (!doubt || direct.length + hidden.length > 0),
      ),
    );
    const notices = [...answer.notices, ...answer.absences(text)];
    direct.forEach(({ notice }) => notice && notices.push({ message: notice }));
    if (citations.length === 0) {
      for (const source of sources) {
        if (source.kind !== 'held')
          notices.push(noticeFor(this.library, source));
        else if (source.part) answer.contents.add(source.part);
      }
    }
    const hiddenLaws = namedLaws.filter(law => !answer.shows(law.id));
    if (hiddenLaws.length > 0) {
      notices.push({
        message: wording.hiddenByFilter(hiddenLaws),
        action: { kind: 'clearFilter' },
      });
    }
    return {
      isCitation: !citations.every(citation => isIncidental(text, citation)),
      direct,
      hidden,
      contents: [...answer.contents].filter(node => answer.shows(node.lawId)),
      namedLaws,
      earlier: [],
      rest: text.slice(citations[citations.length - 1]?.run.end ?? 0).trim(),
      notices: withoutRepeats(notices),
    };
  }

  /** The one article of this law that the Contents screen's field asks for. */
  jump(typed: string, lawId: string): Jump {
    const law = this.library.law(lawId);
    const text = foldQuery(typed, this.library.meta.variants).trim();
    if (text === '') return { error: wording.jump.empty };
    if (!law) return { error: wording.noSuchArticle };
    const citations = findCitations(text, this.names, true).citations.filter(
      ({ run }) => run.articles.length > 0,
    );
    if (citations.length === 0) return { error: wording.jump.noNumber };
    const isElsewhere = ({ source }: Citation): boolean =>
      source.kind !== 'held' || (source.law ?? law) !== law;
    if (citations.some(isElsewhere))
      return { error: wording.jump.otherLaw(law) };
    const numbers = citations
      .flatMap(({ run }) => run.articles)
      .flatMap(({ first, last }) => [first, last]);
    if (new Set(numbers).size > 1) return { error: wording.jump.several };
    const answer = new Answer(this.library, lawId, citations);
    const [target] = answer.hits(true);
    return target
      ? { target }
      : { error: answer.notices[0]?.message ?? wording.noSuchArticle };
  }
}
