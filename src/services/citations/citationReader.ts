import type { Law, TocNode } from '../../utils/entities';
import type { Library } from '../../utils/library';
import { foldWidthAndCase, simplify } from '../../utils/normalize';
import type { DirectHit, Jump, SearchNotice } from '../../utils/searchTypes';
import { citationWording as wording } from '../../utils/wording/citations';
import { Answer, noticeFor } from './answer';
import { findCitations, type Citation } from './attribution';
import { LawNames } from './lawNames';
import { namesALaw, type Mention } from './mentions';
import type { Source } from './source';

export interface CitationReading {
  /** It cites some article or heading, ours or not. */
  isCitation: boolean;
  direct: DirectHit[];
  /** The hits that the filter hides. */
  hidden: DirectHit[];
  contents: TocNode[];
  /** Our laws that it names. */
  namedLaws: Law[];
  notices: SearchNotice[];
}

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
/** NFKC would run the ① of 1079① into the number. */
const CIRCLED = /[①-⑳]/g;

function withoutRepeats(notices: SearchNotice[]): SearchNotice[] {
  return [...new Map(notices.map(notice => [notice.message, notice])).values()];
}

/** 劳动合同法 996 may be meant as words, so it earns its notice but stays open to a search by meaning. */
function isOnlyAStrayNumber({ source, run }: Citation): boolean {
  const first = run.articles[0]?.first ?? 0;
  return (
    run.form === 'loose' &&
    source.kind === 'held' &&
    !!source.law &&
    first > source.law.articleCount
  );
}

/** Reads citations as people type them. */
export class CitationReader {
  private readonly names: LawNames;

  constructor(private readonly library: Library) {
    this.names = new LawNames(library);
  }

  /** The law of which a normalized, simplified term is wholly a name or alias. */
  lawNamed(term: string): Law | undefined {
    const named = this.names.get(term);
    return named && 'law' in named && !named.part ? named.law : undefined;
  }

  read(query: string, lawFilter: string | null): CitationReading {
    const text = this.fold(query);
    const { citations, mentions } = findCitations(text, this.names);
    const answer = new Answer(this.library, lawFilter, citations);
    const sources =
      citations.length > 0
        ? citations.map(({ source }) => source)
        : namedAlone(text, mentions);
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
      isCitation: !citations.every(isOnlyAStrayNumber),
      direct,
      hidden,
      contents: [...answer.contents].filter(node => answer.shows(node.lawId)),
      namedLaws,
      notices: withoutRepeats(notices),
    };
  }

  /** The one article of this law that the Contents screen's field asks for. */
  jump(typed: string, lawId: string): Jump {
    const law = this.library.law(lawId);
    const text = this.fold(typed).trim();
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

  private fold(typed: string): string {
    const visible = typed.replace(INVISIBLE, '').replace(CIRCLED, '($&)');
    return simplify(foldWidthAndCase(visible), this.library.meta.variants);
  }
}

/** The laws named by a text that cites nothing. 民法典 in 民法典合同编解释 is only part of a longer name. */
function namedAlone(text: string, mentions: Mention[]): Source[] {
  return mentions.flatMap((mention, index) => {
    const { source } = mention;
    const next = mentions[index + 1];
    if (typeof source === 'string' || !namesALaw(text, mention)) return [];
    return next?.start === mention.end ? [] : [source];
  });
}
