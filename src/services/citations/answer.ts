// Turns attributed citations into hits, headings, earlier articles and notices.
import type { EarlierCitation } from '../../utils/statute/earlierLaws';
import type { Article, Law, TocNode } from '../../utils/statute/entities';
import { articleIdOf, type Library } from '../../utils/statute/library';
import type { Page } from './page';
import { Ranges } from './ranges';
import type { DirectHit, SearchNotice } from '../../utils/searchTypes';
import { citationWording as wording } from '../../utils/wording/citations';
import type { Citation } from './attribution';
import { lastOf, type Cited, type Pinpoint } from './grammar';
import { resolvePath, resolvePinpoints, toPaths } from './locate';
import { amendedSince, earlierLaw, heldLaw, lawsOf } from './source';
import type { Source } from './source';
import { trueAuthorOf, type FindText } from './wording';

/** What the citations of one text come to, within a law filter. */
export class Answer {
  readonly contents = new Set<TocNode>();
  readonly earlier = new Map<string, EarlierCitation>();
  private readonly found = new Map<Article, Pinpoint[]>();
  private readonly quoted = new Map<Article, string>();
  private readonly ranges = new Ranges();
  private readonly told = new Map<string, SearchNotice>();
  /** What was cited in vain. Each list makes one notice. */
  private readonly unheld: Source[] = [];
  private readonly unnamed: string[] = [];
  private readonly absent: string[] = [];
  private isAbsentByFilter = false;

  constructor(
    private readonly library: Library,
    private readonly page: Page,
    readonly shows: (lawId: string) => boolean,
  ) {}

  add(citation: Citation): void {
    const { source, articles } = citation;
    const laws = lawsOf(source, this.library.laws);
    if (laws.length > 0 || (articles.length > 0 && earlierLaw(source))) {
      articles.forEach(cited => this.addArticles(laws, source, cited));
      this.addHeadings(laws, citation);
    } else if (source.kind !== 'unnamed') this.addUnheld(source);
    else this.unnamed.push(this.written(citation));
  }

  addUnheld(source: Source): void {
    const { law, name = '', isRepealed, earlier } = source;
    const by =
      law && this.library.articleByNumber(law.id, law.repealingArticleNo ?? 0);
    if (!law) this.unheld.push(source);
    else if (isRepealed && by) {
      const message = wording.repealed(name, law, by.label, earlier);
      this.tell(message, { kind: 'openArticle', articleId: by.id });
    } else this.tell(wording.otherVersion(law));
  }

  /** Adds the article that a citation quotes, where it cites another. */
  addQuoted(citation: Citation, find: FindText): void {
    const cited = lastOf(citation.articles);
    if (!cited || citation.source.kind === 'paper') return;
    const author = trueAuthorOf(citation, cited.last, this.library, find);
    if (!author || this.found.has(author)) return;
    const written = (citation.source.name ?? '') + this.written(cited);
    const law = this.library.lawOf(author);
    this.found.set(author, []);
    this.quoted.set(author, wording.quoted(written, law, author.label));
  }

  tell(message: string, action?: SearchNotice['action']): void {
    this.told.set(message, action ? { message, action } : { message });
  }

  hits(isShown: boolean): DirectHit[] {
    const hits: DirectHit[] = [];
    this.found.forEach((pinpoints, article) => {
      const { id: articleId, lawId, label } = article;
      if (this.shows(lawId) !== isShown) return;
      const { parts, missing } = resolvePinpoints(article, pinpoints);
      const notice = missing[0]
        ? wording.noSuchPart(this.library.lawOf(article), label, missing)
        : this.quoted.get(article);
      hits.push(notice ? { articleId, parts, notice } : { articleId, parts });
    });
    return hits;
  }

  /** Among hits, the notice of absent numbers says which they are. */
  notices(hits: DirectHit[]): SearchNotice[] {
    const { unheld, unnamed, absent } = this;
    const ofHits = hits.flatMap(({ notice }) => notice ?? []);
    if (ofHits[0]) this.tell(wording.together(ofHits));
    if (unheld[0]) this.tell(wording.notHeld(unheld.map(({ name }) => name)));
    if (unnamed[0]) this.tell(wording.unknownLaw(unnamed));
    const message = wording.noSuchArticles(hits[0] ? absent : []);
    if (this.isAbsentByFilter) this.tell(message, { kind: 'clearFilter' });
    else if (absent[0]) this.tell(message);
    return [...this.told.values()];
  }

  private written({ start, end }: Cited | Citation): string {
    return this.page.after(start, end);
  }

  private addArticles(laws: Law[], source: Source, cited: Cited): void {
    const { first, last, pinpoints } = cited;
    const isNumber = !cited.isInserted && last > 0;
    const having = laws.filter(law => isNumber && first <= law.articleCount);
    for (const { id, articleCount } of having) {
      for (const number of this.ranges.unseen(id, cited, articleCount)) {
        const article = this.library.articleByNumber(id, number);
        if (article) this.found.set(article, []);
      }
      const article = this.library.articleByNumber(id, last);
      if (article) pinpoints.forEach(it => this.found.get(article)?.push(it));
    }
    if (isNumber) this.addEarlier(source, cited);
    const hasCard = isNumber && laws.length === 0;
    if (hasCard || having.some(law => source.law || this.shows(law.id))) return;
    this.absent.push((source.name?.slice(1, -1) ?? '') + this.written(cited));
    this.isAbsentByFilter ||= having.length > 0;
  }

  private addEarlier(source: Source, cited: Cited): void {
    const law = earlierLaw(source);
    if (!law) return;
    const isAssumed = !!heldLaw(source);
    const key = isAssumed ? `${law.id}?` : law.id;
    const numbers = this.ranges.unseen(key, cited, law.articleCount);
    // Its card says that the law never had such a number.
    if (!isAssumed && cited.first > law.articleCount) numbers.push(cited.first);
    for (const number of numbers) {
      const id = articleIdOf(law.id, number);
      if (isAssumed && this.earlier.has(id)) continue;
      this.earlier.set(id, { law, number, isAssumed });
    }
    for (const number of amendedSince(law, source.version?.year))
      if (cited.first <= number && number <= cited.last)
        this.tell(wording.amended(law, number));
  }

  private addHeadings(laws: Law[], citation: Citation): void {
    const { source, headings } = citation;
    for (const path of toPaths(headings)) {
      const scope = path.steps[0]?.unit === 'part' ? undefined : source.part;
      const nodes = resolvePath(this.library, path, scope).filter(node =>
        laws.some(law => law.id === node.lawId),
      );
      // 第一节 夫妻关系 is the section of that name, and the name is part of the citation.
      const named = nodes.filter(node =>
        this.page.hasWord(node.name, path.end),
      );
      (named[0] ? named : nodes).forEach(node => this.contents.add(node));
      citation.end = path.end + (named[0]?.name.length ?? 0);
      if (!nodes.some(node => source.law || this.shows(node.lawId)))
        this.tell(wording.noSuchHeading);
    }
  }
}
