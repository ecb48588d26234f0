// One pass over a text's names and numbers, which decides whose each number is. docs/citations.md states its rules.
import type { Article, Span } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { findRuns, type Run } from './grammar';
import type { LawNames } from './lawNames';
import type { Mention } from './mentions';
import { lettersOf, type Page } from './page';
import { Scopes } from './scopes';
import { Setting } from './setting';
import { dated, heldLaw, type Source } from './source';
import type { Version } from './versions';
import { authorOf, isAbout, likeness } from './wording';

/** Its span takes in the words of a title or a heading that stand before the run. */
export interface Citation extends Span {
  run: Run;
  source: Source;
  /** The words that the text gives as the cited wording. */
  quotation: string;
}

/** Between the old number of an article and its new one, or the reverse. */
const RENUMBERED =
  /^(?:\([^()]*|,?(?:现|即|对应|相当于|.{0,3}[改变]为)[^,;。]*)$/;
/** With this likeness, a provision's words may retell the article's. */
const RETOLD = 0.4;

class Pass {
  readonly citations: Citation[] = [];
  private readonly scopes: Scopes;
  /** The name or citation read last. */
  private last: { end: number; kind?: 'name' | 'heading' | 'article' } = {
    end: 0,
  };
  /** The document, none of ours, whose provisions are being pasted one after another. */
  private pasted?: Source;

  constructor(
    private readonly page: Page,
    private readonly library: Library,
    private readonly names: LawNames,
  ) {
    this.scopes = new Scopes(page);
  }

  readName(mention: Mention): void {
    this.scopes.mention({ ...mention, source: { ...mention.source } });
    this.last = { end: mention.end, kind: 'name' };
  }

  /** `nextName` is the name after the run, if that has no number of its own. */
  readRun(run: Run, isExpected: boolean, nextName?: Mention): void {
    if (run.start < this.last.end) return;
    this.scopes.advanceTo(run.start);
    const setting = new Setting(this.page, run, this.last, this.names);
    const owner = setting.ownerAfter(nextName, this.scopes.current);
    if (!isExpected && !this.isCitation(setting, owner && nextName)) return;

    const before = this.sourceOf(setting);
    const source = dated(
      owner && before.kind !== 'unnamed' ? owner : before,
      setting.versionAfter,
    );
    if (owner) this.claimBare(source);
    this.dateRenumbered(run, source);
    if (setting.opensSentence) {
      this.pasted =
        setting.leadsProvision && !heldLaw(source) ? source : undefined;
    }
    this.add(setting, source);
  }

  private isCitation(setting: Setting, nameAfter?: Mention): boolean {
    const { current } = this.scopes;
    return (
      setting.plainlyCites(nameAfter) ||
      (setting.mayCite(!!heldLaw(current)) &&
        this.articlesAbout(setting.run, current, setting.topic).length > 0)
    );
  }

  /** The first rule that applies decides. */
  private sourceOf(setting: Setting): Source {
    const { run, lead, quotation } = setting;
    const { current } = this.scopes;
    const isNamed = current.kind !== 'any' && current.kind !== 'unnamed';
    if (setting.followsName && isNamed) return current;
    const pointed = lead.pointer && this.scopes.pointedAt(lead.pointer);
    if (lead.version) return inVersion(pointed ?? current, lead.version);
    if (pointed) return pointed;

    // An earlier law's wording often lives on under the same number.
    const isEarlier = current.kind === 'known' && !heldLaw(current);
    const author =
      !isEarlier && authorOf(quotation, this.articlesOf(run, { kind: 'any' }));
    if (author) {
      const law = this.library.lawOf(author);
      return law === heldLaw(current) ? current : { kind: 'known', law };
    }
    if (lead.title && !this.isTopic(setting, current)) return lead.title.source;
    if (setting.isAgreed) return { kind: 'paper' };
    if (setting.opensSentence && setting.leadsProvision) {
      return (
        this.pasted ??
        (this.mayGoOn(setting, current) ? current : { kind: 'unnamed' })
      );
    }
    if (current.kind !== 'any') return current;
    const about = this.articlesAbout(
      run,
      current,
      run.form === 'explicit' ? lead.words : setting.topic,
    );
    return about.length > 0
      ? { kind: 'any', laws: about.map(article => this.library.lawOf(article)) }
      : { kind: 'any' };
  }

  /** Words that end like a title may be a topic of the law in force: 民法典 买卖合同 第595条. */
  private isTopic(setting: Setting, current: Source): boolean {
    const { run, lead, placing } = setting;
    if (current.kind !== 'known' || !placing) return false;
    return (
      (placing === 'apart' && !lead.title?.isLaw) ||
      this.articlesAbout(run, current, lead.words).length > 0
    );
  }

  /** Whether a provision whose words are no article's own may still be of the document in force. */
  private mayGoOn(
    { run, quotation, written }: Setting,
    current: Source,
  ): boolean {
    if (!heldLaw(current)) return current.kind !== 'any';
    // Official texts spell their own numbers out, and set them off with a space.
    const isInformal =
      !this.page.hasGap(run.end) ||
      (/\d/.test(written) && this.citations.length > 0);
    return (
      isInformal ||
      this.articlesOf(run, current).some(
        article => likeness(article, quotation) >= RETOLD,
      )
    );
  }

  /** The articles of ours that a run's last number may be. */
  private articlesOf({ articles }: Run, source: Source): Article[] {
    const number = articles[articles.length - 1]?.last ?? 0;
    return this.library.laws
      .filter(law => source.kind === 'any' || law === heldLaw(source))
      .flatMap(law => this.library.articleByNumber(law.id, number) ?? []);
  }

  private articlesAbout(run: Run, source: Source, topic: string): Article[] {
    if (topic.length < 2) return [];
    return this.articlesOf(run, source).filter(article =>
      isAbout(this.library, article, topic),
    );
  }

  /** "Article 13 and Article 14 of the PIPL" */
  private claimBare(source: Source): void {
    for (let at = this.citations.length - 1; ; at -= 1) {
      const citation = this.citations[at];
      if (citation?.source.kind !== 'any') return;
      citation.source = source;
    }
  }

  /** In 公司法第71条（现第84条）, the aside dates the name before it. */
  private dateRenumbered(run: Run, source: Source): void {
    const previous = this.citations[this.citations.length - 1];
    if (previous?.source.kind !== 'known' || source.kind !== 'known') return;
    const { law, repealed, version } = previous.source;
    const isSameName = law === source.law && !repealed && !source.repealed;
    if (
      isSameName &&
      source.version &&
      !version &&
      RENUMBERED.test(this.page.before(run.start, previous.end))
    ) {
      previous.source.version = { isFormer: !!heldLaw(source) };
    }
  }

  private add(
    { run, lead, followsName, quotation }: Setting,
    source: Source,
  ): void {
    // The headings before a heading are its path. Before an article, they only say where it stands.
    const path =
      followsName && this.last.kind === 'heading'
        ? this.citations.pop()
        : undefined;
    const isHeading = run.headings.length > 0;
    if (path && isHeading) {
      run.headings.forEach(heading => path.run.headings.push(heading));
      run.headings = path.run.headings;
    }
    const titleLength = source === lead.title?.source ? lead.title.length : 0;
    const start = path?.start ?? run.start - titleLength;
    this.citations.push({ start, end: run.end, run, source, quotation });
    this.scopes.cite(source);
    this.last = { end: run.end, kind: isHeading ? 'heading' : 'article' };
  }
}

/** 原第71条, or the 现第153条 that follows a citation of a repealed law. */
function inVersion(source: Source, version: Version): Source {
  if (source.kind === 'any' && version.isFormer) return { kind: 'unnamed' };
  const isSuccessor =
    source.kind === 'known' &&
    source.repealed &&
    !version.isFormer &&
    !version.year;
  return isSuccessor
    ? { kind: 'known', law: source.law }
    : dated(source, version);
}

/** Where `expectsNumber` is set, as in the jump field, any number that opens the text is an article's. */
export function findCitations(
  page: Page,
  mentions: Mention[],
  library: Library,
  names: LawNames,
  expectsNumber: boolean,
): Citation[] {
  const pass = new Pass(page, library, names);
  const runs = findRuns(page).filter(run => run.form !== 'previous');
  let upcoming = 0;
  runs.forEach((run, index) => {
    let name = mentions[upcoming];
    for (; name && name.start <= run.start; name = mentions[++upcoming])
      pass.readName(name);
    const nextRun = runs[index + 1];
    const isFree =
      name &&
      (!nextRun ||
        lettersOf(page.after(name.end, nextRun.start)) !== '' ||
        /[、;。]/.test(page.text.charAt(nextRun.start - 1)));
    const isExpected =
      expectsNumber && /^[^\w\u4e00-\u9fff-]*$/.test(page.before(run.start));
    pass.readRun(run, isExpected, isFree ? name : undefined);
  });
  // A text that names documents for some numbers does not mean every law by the others.
  if (pass.citations.every(({ source }) => source.kind === 'any'))
    return pass.citations;
  return pass.citations.flatMap((citation): Citation[] => {
    if (citation.source.kind !== 'any') return [citation];
    return citation.run.form === 'explicit'
      ? [{ ...citation, source: { kind: 'unnamed' } }]
      : [];
  });
}
