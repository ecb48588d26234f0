// Turns attributed citations into hits, headings, earlier articles and notices.
import type {
  EarlierCitation,
  EarlierLaw,
} from '../../utils/statute/earlierLaws';
import type { Article, Law, TocNode } from '../../utils/statute/entities';
import { articleIdOf, type Library } from '../../utils/statute/library';
import type { DirectHit } from '../../utils/searchTypes';
import { citationWording as wording } from '../../utils/wording/citations';
import type { Citation } from './attribution';
import type { CitedArticles, Pinpoint } from './grammar';
import { Notices } from './notices';
import { lettersOf, type Page } from './page';
import { Ranges, resolvePath, resolvePinpoints, toPaths } from './resolve';
import {
  amendedSince,
  earlierLaw,
  heldLaw,
  type KnownSource,
  type Source,
} from './source';
import { trueAuthorOf, type FindText } from './wording';

/** What the citations of one text come to, within a law filter. */
export class Answer {
  readonly contents = new Set<TocNode>();
  readonly earlier = new Map<string, EarlierCitation>();
  readonly notices: Notices;
  private readonly found = new Map<
    Article,
    { pinpoints: Pinpoint[]; notice?: string }
  >();
  private readonly ranges = new Ranges();

  constructor(
    private readonly library: Library,
    private readonly page: Page,
    private readonly lawFilter: string | null,
    private readonly findText?: FindText,
  ) {
    this.notices = new Notices(library);
  }

  add(citation: Citation): void {
    const { source, run } = citation;
    const laws = this.lawsOf(source);
    const earlier =
      source.kind === 'known' && run.articles.length > 0 && earlierLaw(source);
    if (earlier)
      run.articles.forEach(cited => this.addEarlier(earlier, source, cited));
    if (laws.length > 0) {
      run.articles.forEach(cited => this.addArticles(laws, source, cited));
      this.addHeadings(laws, citation);
    } else if (!earlier)
      this.notices.addUnheld(source, this.page.after(run.start, run.end));
    this.addQuoted(citation);
  }

  hits(isShown: boolean): DirectHit[] {
    return [...this.found]
      .filter(([article]) => this.shows(article.lawId) === isShown)
      .map(([article, hit]) => {
        const { parts, missing } = resolvePinpoints(article, hit.pinpoints);
        const notice =
          missing.length > 0
            ? wording.noSuchPart(
                this.library.lawOf(article),
                article.label,
                missing,
              )
            : hit.notice;
        return notice
          ? { articleId: article.id, parts, notice }
          : { articleId: article.id, parts };
      });
  }

  shows(lawId: string): boolean {
    return this.lawFilter === null || this.lawFilter === lawId;
  }

  private lawsOf(source: Source): readonly Law[] {
    if (source.kind === 'any') return source.laws ?? this.library.laws;
    const law = heldLaw(source);
    return law ? [law] : [];
  }

  private addArticles(
    laws: readonly Law[],
    source: Source,
    cited: CitedArticles,
  ): void {
    const having = laws.filter(
      law =>
        !cited.isInserted && cited.last > 0 && cited.first <= law.articleCount,
    );
    for (const law of having) {
      for (const number of this.ranges.unseen(
        law.id,
        cited,
        law.articleCount,
      )) {
        const article = this.library.articleByNumber(law.id, number);
        if (article) this.found.set(article, { pinpoints: [] });
      }
      const last = this.library.articleByNumber(law.id, cited.last);
      const hit = last && this.found.get(last);
      cited.pinpoints.forEach(pinpoint => hit?.pinpoints.push(pinpoint));
    }
    const named = heldLaw(source);
    if (!having.some(law => named || this.shows(law.id))) {
      const written =
        (named?.shortTitle ?? '') + this.page.after(cited.start, cited.end);
      this.notices.addAbsent(written, having.length > 0);
    }
  }

  private addEarlier(
    law: EarlierLaw,
    source: KnownSource,
    cited: CitedArticles,
  ): void {
    const isAssumed = !!heldLaw(source);
    if (cited.isInserted)
      return isAssumed
        ? undefined
        : this.notices.addAbsent(
            law.shortTitle + this.page.after(cited.start, cited.end),
            false,
          );
    const numbers = this.ranges.unseen(
      `${law.id} ${isAssumed}`,
      cited,
      law.articleCount,
    );
    // The card says that the law never had such a number.
    if (!isAssumed && (cited.first > law.articleCount || cited.last === 0))
      numbers.push(cited.first);
    for (const number of numbers) {
      const id = articleIdOf(law.id, number);
      if (!isAssumed || !this.earlier.has(id))
        this.earlier.set(id, { law, number, isAssumed });
    }
    amendedSince(law, source.version)
      .filter(number => cited.first <= number && number <= cited.last)
      .forEach(number => this.notices.add(wording.amendedSince(law, number)));
  }

  private addHeadings(laws: readonly Law[], citation: Citation): void {
    const { source, run } = citation;
    const part = source.kind === 'known' ? source.part : undefined;
    for (const path of toPaths(run.headings)) {
      const nodes = resolvePath(
        this.library,
        laws,
        path,
        path.steps[0]?.level === 'part' ? undefined : part,
      );
      // 第一节 夫妻关系 is the one section of that name.
      const named = nodes.filter(node => this.endOfName(node, path.end));
      (named.length > 0 ? named : nodes).forEach(node =>
        this.contents.add(node),
      );
      if (named[0])
        citation.end = Math.max(
          citation.end,
          this.endOfName(named[0], path.end),
        );
      if (
        !nodes.some(node => source.kind === 'known' || this.shows(node.lawId))
      )
        this.notices.add(wording.noSuchHeading);
    }
  }

  /** Where a heading's name ends, if it stands whole at this offset; else 0. */
  private endOfName({ name }: TocNode, at: number): number {
    const { page } = this;
    const end = at + name.length;
    if (!page.text.startsWith(name, at)) return 0;
    return page.hasGap(end) || lettersOf(page.text.charAt(end)) === ''
      ? end
      : 0;
  }

  /** Adds the article that a citation quotes, where that is another than it cites. An earlier law's card does this better. */
  private addQuoted({ source, run, quotation }: Citation): void {
    const { library, findText } = this;
    const law = heldLaw(source);
    const last = run.articles[run.articles.length - 1];
    if (
      !findText ||
      !last ||
      source.kind === 'paper' ||
      (source.kind === 'known' && !law)
    )
      return;
    const cited = law && library.articleByNumber(law.id, last.last);
    const author = trueAuthorOf(quotation, cited, library, findText);
    if (!author || this.found.has(author)) return;
    const name = law
      ? `《${law.shortTitle}》`
      : source.kind === 'other'
        ? source.name
        : '';
    const notice = wording.quoted(
      name + this.page.after(last.start, last.end),
      library.lawOf(author),
      author.label,
    );
    this.found.set(author, { pinpoints: [], notice });
  }
}
