// Turns attributed citations into hits, headings and notices.
import type { Law, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import type { DirectHit, SearchNotice } from '../../utils/searchTypes';
import { citationWording as wording } from '../../utils/wording/citations';
import type { Citation } from './attribution';
import type { CitedArticles, CitedHeading } from './grammar';
import {
  resolveArticles,
  resolvePath,
  toPaths,
  type ResolvedArticle,
} from './resolve';
import type { Source } from './source';
import { PRIVATE_DOCUMENT } from './vocabulary';

type Held = Extract<Source, { kind: 'held' }>;

export function noticeFor(
  library: Library,
  source: Exclude<Source, Held>,
): SearchNotice {
  if (source.kind === 'unheld') {
    const { name } = source;
    return {
      message: PRIVATE_DOCUMENT.test(name)
        ? wording.privateDocument
        : wording.notHeld(name),
    };
  }
  if (source.kind === 'otherVersion')
    return { message: wording.otherVersion(source.law) };
  const { name, by } = source;
  return {
    message: wording.repealed(name, library.lawOf(by), by.label),
    action: { kind: 'openArticle', articleId: by.id },
  };
}

/** What the citations of one text come to, within a law filter. */
export class Answer {
  readonly contents = new Set<TocNode>();
  readonly notices: SearchNotice[] = [];
  private readonly found = new Map<string, ResolvedArticle>();
  private readonly absent: {
    law: Law | null;
    cited: CitedArticles;
    isElsewhere: boolean;
  }[] = [];
  private readonly passed = new Map<Law, Set<number>>();

  constructor(
    private readonly library: Library,
    private readonly lawFilter: string | null,
    citations: Citation[],
  ) {
    let headings: CitedHeading[] = [];
    citations.forEach(({ source, run }, index) => {
      if (source.kind !== 'held') {
        this.notices.push(noticeFor(library, source));
        return;
      }
      run.articles.forEach(cited => this.addArticles(source, cited));
      headings.push(...run.headings);
      const next = citations[index + 1];
      const goesOn = next?.source === source;
      if (goesOn && next.run.headings.length > 0) return;
      // Headings before an article only say where it stands.
      if (!goesOn && headings.length > 0) this.addHeadings(source, headings);
      headings = [];
    });
  }

  hits(isShown: boolean): DirectHit[] {
    return [...this.found.values()]
      .filter(({ article }) => this.shows(article.lawId) === isShown)
      .map(({ article, articleId, parts, missing }) => {
        if (missing.length === 0) return { articleId, parts };
        const law = this.library.lawOf(article);
        return {
          articleId,
          parts,
          notice: wording.noSuchPart(law, article.label, missing),
        };
      });
  }

  /** One notice for each cited number that no shown law has. Among hits, it says which. */
  absences(text: string): SearchNotice[] {
    const isAmongHits = [...this.found.values()].some(({ article }) =>
      this.shows(article.lawId),
    );
    return this.absent.map(({ law, cited, isElsewhere }) => ({
      message: isAmongHits
        ? wording.noSuchArticleAmongOthers(
            text.slice(cited.start, cited.end),
            law,
          )
        : wording.noSuchArticle,
      ...(isElsewhere && { action: { kind: 'clearFilter' } }),
    }));
  }

  shows(lawId: string): boolean {
    return this.lawFilter === null || this.lawFilter === lawId;
  }

  private passedIn(law: Law): Set<number> {
    const numbers = this.passed.get(law) ?? new Set();
    this.passed.set(law, numbers);
    return numbers;
  }

  private lawsOf({ law }: Held): readonly Law[] {
    return law ? [law] : this.library.laws;
  }

  /** Unknown words are a topic if the article or one of its headings speaks of it. */
  private isAbout({ article }: ResolvedArticle, words: string): boolean {
    const topic = words.slice(-3);
    const { shortTitle } = this.library.lawOf(article);
    const titles = this.library
      .pathTo(article.tocNodeId)
      .map(node => node.title);
    const subject = [article.text, ...titles].join();
    // 有限责任 before 公司法 makes a longer name, as the text's own 责任公司 shows.
    return (
      topic.length > 1 &&
      subject.includes(topic) &&
      !subject.includes(topic + shortTitle.slice(0, 2))
    );
  }

  private addArticles(source: Held, cited: CitedArticles): void {
    const { law, doubt } = source;
    const found = this.lawsOf(source)
      .flatMap(each =>
        resolveArticles(
          this.library,
          each,
          cited,
          doubt ? undefined : this.passedIn(each),
        ),
      )
      .filter(hit => !doubt || this.isAbout(hit, doubt.words));
    for (const hit of found) {
      const earlier = this.found.get(hit.articleId);
      if (earlier) {
        hit.parts = [...new Set([...earlier.parts, ...hit.parts])].sort(
          (a, b) => a - b,
        );
        hit.missing.unshift(...earlier.missing);
      }
      this.found.set(hit.articleId, hit);
    }
    const isElsewhere = found.length > 0;
    if (doubt && !isElsewhere)
      this.notices.push({ message: wording.unclearLaw(doubt.name) });
    else if (!found.some(({ article }) => law || this.shows(article.lawId))) {
      this.absent.push({ law, cited, isElsewhere });
    }
  }

  private addHeadings(source: Held, headings: CitedHeading[]): void {
    const { law, part, doubt } = source;
    if (doubt) {
      this.notices.push({ message: wording.unclearLaw(doubt.name) });
      return;
    }
    for (const path of toPaths(headings)) {
      const scope = path.steps[0]?.level === 'part' ? undefined : part;
      const nodes = this.lawsOf(source).flatMap(each =>
        resolvePath(this.library, each, path, scope),
      );
      nodes.forEach(node => this.contents.add(node));
      if (!nodes.some(node => law || this.shows(node.lawId))) {
        this.notices.push({ message: wording.noSuchHeading });
      }
    }
  }
}
