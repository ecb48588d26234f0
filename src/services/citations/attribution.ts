// One pass over a text's names and numbers, which decides whose each number is. docs/citations.md states its rules.
import type { Article } from '../../utils/statute/entities';
import type { Page } from './page';
import { findRuns, lastOf, type Run } from './grammar';
import type { LawNames } from './lawNames';
import { guessed, Mentions, noted, type Mention } from './mentions';
import { Scopes } from './scopes';
import { LONGEST_PAPER, Setting, type Landmark } from './setting';
import { heldLaw, lawsOf, titled, type Source } from './source';
import { qualifiersEnding, versionOf } from './versions';
import { BEFORE_A_TITLE, onlyCites } from './vocabulary';
import { authorOf, isAbout } from './wording';

export interface Citation extends Run {
  source: Source;
  /** The words that the text gives as the cited wording. */
  quotation: string;
}

const UNNAMED: Source = { kind: 'unnamed' };
const POINTER =
  /(?:[该此]|(?:^|[^合])同|[上前]述|这部|(?:^|[^基根日成资文版])本)法典?$/;
const LIKE_A_LAW = /(?:法典?|条例|解释|草案|稿|纪要|细则)[一二三四五六1-6]?$/;
const STRIKES_OUT = /[,;。]删除$|删去$/;
/** Laws provide; only papers agree. */
const AGREES = /^(?:[中的也还]|明确)*(?:约定(?!不明|财产|解除)|载明)/;
/** Between an article's old number and its new one, or the reverse. */
const RENUMBERED =
  /^(?:\([^()]*|,?(?:现|即|对应|相当于|.{0,3}[改变]为)[^,;。]*)$/;
/** Fewer characters could be any article's. */
const SHORTEST_QUOTATION = 6;

export class Attribution {
  readonly mentions: Mentions;
  readonly citations: Citation[] = [];
  private readonly scopes: Scopes;
  private last: Landmark = { end: 0 };
  /** The document, none of ours, whose provisions are being pasted one after another. */
  private pasted?: Source;

  /** Where a number is expected, as in the jump field, any that opens the text is an article's. */
  constructor(
    private readonly page: Page,
    private readonly names: LawNames,
    private readonly expectsNumber = false,
  ) {
    this.scopes = new Scopes(page);
    this.mentions = new Mentions(page, names);
    const runs = findRuns(page).filter(run => run.form !== 'previous');
    let upcoming = 0;
    runs.forEach((run, index) => {
      let name = this.mentions.all[upcoming];
      while (name && name.start <= run.start) {
        this.scopes.mention(name);
        this.last = { end: name.end, kind: 'name' };
        name = this.mentions.all[++upcoming];
      }
      // In "Art. 13 PIPL" the name is free to own the run; in "Art. 13, PIPL Art. 14" it is not.
      const next = runs[index + 1];
      const toNext = name && next && page.after(name.end, next.start);
      const isFree = toNext === undefined || /[\w一-鿿、;。]/.test(toNext);
      if (run.start >= this.last.end) this.read(run, isFree ? name : undefined);
    });
  }

  /** `nextName` is the name after the run, if it has no number of its own. */
  private read(run: Run, nextName?: Mention): void {
    this.scopes.advanceTo(run.start);
    const at = new Setting(this.page, run, this.last, this.names);
    if (!this.cites(at, nextName)) return;
    let source = this.sourceOf(at);
    const isOwned = nextName && at.isTiedTo(nextName, source.kind === 'any');
    source = noted(isOwned ? nextName.source : source, at.notes);
    source = this.amongOthers(source, !!isOwned);
    this.dateRenumbered(run, source);
    const isPasted = at.isLabel(!!this.pasted) && !heldLaw(source);
    if (at.opensSentence) this.pasted = isPasted ? source : undefined;
    this.record(at, source);
  }

  private record(at: Setting, source: Source): void {
    const { run, number, lead, followsName, quotation } = at;
    const kind = run.headings.length > 0 ? 'heading' : 'article';
    // The words of a title belong to the citation, not to the rest of the text.
    const isTitled =
      source !== this.scopes.current && !POINTER.test(lead) && guessed(lead);
    if (isTitled) run.start -= lead.replace(BEFORE_A_TITLE, '').length;
    // Headings before a heading are its path. Before an article, they only say where it stands.
    if (followsName && this.last.kind === 'heading') {
      const path = this.citations.pop()?.headings ?? [];
      run.headings.forEach(heading => path.push(heading));
      if (kind === 'heading') run.headings = path;
    }
    this.citations.push(Object.assign(run, { source, quotation }));
    this.scopes.cite(source);
    this.last = { end: run.end, kind, number };
  }

  private cites(at: Setting, nextName?: Mention): boolean {
    if (at.plainlyCites(nextName) || (this.expectsNumber && at.opensText))
      return true;
    const topic = at.lead + at.after;
    return at.mayCite && !!(this.clipped(at) ?? this.about(at.run, topic)[0]);
  }

  /** The first rule that applies decides. */
  private sourceOf(at: Setting): Source {
    const { current } = this.scopes;
    const isNamed = current.kind !== 'any' && current.kind !== 'unnamed';
    if (at.followsName && isNamed) {
      if (this.last.kind === 'heading') return this.quoted(at) ?? current;
      // 民法典婚姻法第1079条 calls a part of the code by its old name.
      return (!this.citations[0] && this.outgrown(at)) || current;
    }
    return (
      this.pointedAt(at) ??
      this.clipped(at) ??
      this.quoted(at) ??
      this.titleBefore(at) ??
      (AGREES.test(at.after) ? { kind: 'paper' } : undefined) ??
      (at.isLabel(!!this.pasted) ? this.labelled(at) : this.inForce(at))
    );
  }

  /** A defined short name, 该法, 旧法, and the 原 or 现 of 原第71条. */
  private pointedAt({ lead }: Setting): Source | undefined {
    const { scopes } = this;
    const pointer = POINTER.exec(lead.slice(-5))?.[0];
    if (pointer) return scopes.pointedAt(pointer);
    const stem = lead.replace(/(?:法|条文|[改变]?[为是])$/, '');
    const version = versionOf(qualifiersEnding(stem));
    if (!version) return this.mentions.definedEnding(lead);
    const source = /法$/.test(lead) ? scopes.pointedAt(lead) : scopes.current;
    const { law, isRepealed } = source;
    const isToday = !version.isFormer && !version.year;
    if (law && isRepealed && isToday) return { ...titled(law.shortTitle), law };
    return source.kind === 'any' && !isToday ? UNNAMED : { ...source, version };
  }

  /** 劳动合同39条 drops the last character of a long name. A contract's clause has its 第. */
  private clipped({ run, lead, after, isQuery }: Setting): Source | undefined {
    const name = lead.replace(BEFORE_A_TITLE, '');
    const isTyped = isQuery && run.form === 'counted' && !AGREES.test(after);
    return isTyped && name.length > 3 ? this.names.get(`${name}法`) : undefined;
  }

  /** An article's own words settle its law. Not so against an earlier law, whose wording often lives on. */
  private quoted({ run, quotation }: Setting): Source | undefined {
    const { current } = this.scopes;
    const held = heldLaw(current);
    if (current.law !== held || quotation.length < SHORTEST_QUOTATION) return;
    const author = authorOf(quotation, this.articlesOf(run, { kind: 'any' }));
    const law = author && this.names.library.lawOf(author);
    return law && (law === held ? current : { ...titled(law.shortTitle), law });
  }

  /** Words that end as a title does name a document, unless they are a topic: 民法典 买卖合同 第595条. */
  private titleBefore({ run, lead, isTopic }: Setting): Source | undefined {
    const title = guessed(lead);
    if (!title || isTopic === 'no' || !this.scopes.current.law) return title;
    if (isTopic === 'yes' && !LIKE_A_LAW.test(lead)) return undefined;
    const topic = lead.replace(/^中?(?:关于|有关)(.+)的规定$/, '$1');
    return this.about(run, topic).length > 0 ? undefined : title;
  }

  /** A pasted provision is of our law only if it retells the article, or is not set as official texts are. */
  private labelled({ run, written, isGlued, quotation }: Setting): Source {
    const { current } = this.scopes;
    const isInformal = isGlued || /\d/.test(written);
    const goesOn = heldLaw(current)
      ? isInformal || authorOf(quotation, this.articlesOf(run, current), 0.4)
      : current.kind !== 'any';
    return this.pasted ?? (goesOn ? current : UNNAMED);
  }

  /** What is struck out or rewritten is not today's article. With none in force, a topic leaves the laws whose article is about it: 竞业限制第24条. */
  private inForce(at: Setting): Source {
    const { run, before, lead, after } = at;
    const { current } = this.scopes;
    if (STRIKES_OUT.test(before) || /^修?改为/.test(after)) return UNNAMED;
    const mayBeOurs = current.law || current.kind === 'any';
    if (mayBeOurs && at.isDoubtful) {
      const beside = [lead, at.quotation.replace(/第.*/, '')];
      if (!beside.some(words => this.about(run, words)[0])) return UNNAMED;
    }
    if (current.kind !== 'any') return this.outgrown(at) ?? current;
    const topic = run.form === 'loose' ? lead + after : lead;
    return { kind: 'any', among: this.about(run, topic).map(it => it.lawId) };
  }

  /** A number too high for the paper or repealed law in force goes back to our law. */
  private outgrown({ number }: Setting): Source | undefined {
    const { current, ours } = this.scopes;
    const { name, isRepealed, earlier } = current;
    const isTooHigh = name
      ? isRepealed && earlier && number > earlier.articleCount
      : number > (this.last.number ?? number) + LONGEST_PAPER;
    return isTooHigh ? ours : undefined;
  }

  /** The articles of ours that a run's last number may be. */
  private articlesOf({ articles }: Run, source: Source): Article[] {
    const { library } = this.names;
    const number = lastOf(articles)?.last ?? 0;
    return lawsOf(source, library.laws).flatMap(
      law => library.articleByNumber(law.id, number) ?? [],
    );
  }

  private about(run: Run, topic: string): Article[] {
    if (onlyCites(topic)) return [];
    const articles = this.articlesOf(run, this.scopes.current);
    return articles.filter(it => isAbout(this.names.library, it, topic));
  }

  /** A text that names a document for one number does not mean every law by another. */
  private amongOthers(source: Source, isNamedAfter: boolean): Source {
    const wasBare = (lastOf(this.citations)?.source ?? source).kind === 'any';
    if (source.kind === 'any') return wasBare ? source : UNNAMED;
    // "Article 13 and Article 14 of the PIPL"
    const shared = isNamedAfter ? source : UNNAMED;
    if (wasBare) this.citations.forEach(bare => (bare.source = shared));
    return source;
  }

  /** In 公司法第71条（现第84条）, the aside dates the name before it. */
  private dateRenumbered({ start }: Run, source: Source): void {
    const { source: before, end } = lastOf(this.citations) ?? {};
    if (!source.version || !before?.law || before.name !== source.name) return;
    if (RENUMBERED.test(this.page.before(start, end)))
      before.version ??= { isFormer: !!heldLaw(source) };
  }
}
