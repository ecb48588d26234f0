import type { Run } from './grammar';
import type { LawNames } from './lawNames';
import { isFiller, lawEnding, readLead, type Lead } from './lead';
import type { Mention } from './mentions';
import { lettersOf, type Page } from './page';
import type { Source } from './source';
import { qualifiersIn, versionOf, type Version } from './versions';
import {
  CITING_VERB,
  COUNTED_THING,
  endingIn,
  ONLY_CITING,
  startingWith,
} from './vocabulary';
import { quotationIn } from './wording';

/** 74, 39(2) and 七十四. But 三十 and 第三 are words, and 12.5 is an amount. */
const PLAIN_NUMBER = /^第?\d+(?:[、(第][^.-]*)?$|^第?[^\d第]{3,}$|条/;
const BEFORE_A_COUNTED_ARTICLE = endingIn(`^ ${CITING_VERB} [和与及或]`);
const AFTER_A_COUNTED_ARTICLE = startingWith(
  '$ [^\\u4e00-\\u9fff] 规定 [的之是说讲和与及] 内容 原文 怎 如何 什么',
);
const NOT_A_TOPIC = new RegExp(`^(?:[的和及与或]|以及|规定)|${CITING_VERB}`);
/** A sentence of which the number before it is no part. */
const PROVISION = new RegExp(
  '^(?!(?:[则也还又亦更]|同时|明确|进一步)*(?:规定|所称|[的之是等])|[,;。、)])(?![^。]*(?:[?吗呢我]|[怎什]么))(?:[^。]{6,}[,;:。]|.{40})',
);
/** A text no longer than this is a typed query, in which a number beside a topic may be an article's. */
const LONGEST_QUERY = 30;
const LARGEST_COUNT = 30;

/** What the words around one run say about it. */
export class Setting {
  readonly written: string;
  readonly lead: Lead;
  readonly followsName: boolean;
  readonly quotation: string;
  private readonly before: string;
  private readonly after: string;

  constructor(
    private readonly page: Page,
    readonly run: Run,
    private readonly last: { end: number; kind?: string },
    names: LawNames,
  ) {
    this.written = page.text.slice(run.start, run.end);
    this.before = page.before(run.start, last.end);
    this.after = page.after(run.end);
    this.followsName =
      !!last.kind && last.kind !== 'article' && isFiller(this.before, names);
    this.lead = this.followsName ? { words: '' } : readLead(this.before);
    this.quotation = quotationIn(this.after);
  }

  /** The words on both sides. */
  get topic(): string {
    return this.lead.words + lettersOf(this.after);
  }

  /** How the lead's words stand, if they are all that parts the run from the name or article before it. */
  get placing(): 'apart' | 'glued' | undefined {
    const { page, run, last, lead } = this;
    const isAll = lettersOf(this.before).startsWith(lettersOf(lead.words));
    if (!isAll) return undefined;
    if (
      page.hasGap(run.start) &&
      (page.hasGap(last.end) || !this.before.startsWith(lead.words))
    )
      return 'apart';
    const isOpen = last.kind !== 'article' || page.hasGap(run.start);
    return isOpen &&
      this.before.startsWith(lead.words) &&
      !NOT_A_TOPIC.test(lead.words)
      ? 'glued'
      : undefined;
  }

  /** The run opens a sentence or a line, or the name right before it may. */
  get opensSentence(): boolean {
    const { page, run } = this;
    const isSetOff =
      page.hasGap(run.end) &&
      (page.hasGap(run.start) || page.text[run.start - 1] === '》');
    return isSetOff || /^[。;:!?“”"*]?$/.test(page.text.charAt(run.start - 1));
  }

  get leadsProvision(): boolean {
    return /^第[^条、]+条$/.test(this.written) && PROVISION.test(this.after);
  }

  /** 第8条约定: laws provide, and only papers agree. */
  get isAgreed(): boolean {
    return /^(?:[中的也还]|明确)*(?:约定(?!不明|财产|解除)|载明)/.test(
      this.after,
    );
  }

  /** 第16条（2018年修正） */
  get versionAfter(): Version | undefined {
    const note = /^\(([^()]+)\)/.exec(this.after)?.[1];
    return note ? versionOf(qualifiersIn(note)) : undefined;
  }

  /** "Article 13 of the PIPL", 第39条（劳动合同法）, and 第41条 劳动法 where nothing is in force. */
  ownerAfter(name: Mention | undefined, current: Source): Source | undefined {
    const { page, run, after } = this;
    if (this.followsName) return undefined;
    const between = name && page.after(run.end, name.start);
    const isEnglish = /^[a-z§]/.test(this.written);
    const isTied = isEnglish
      ? /^,? ?(?:of ?)?$/.test(between ?? '。')
      : between === '' && /^\((?![原现旧新])/.test(after);
    if (
      name &&
      (isTied ||
        (current.kind === 'any' && name.start - run.end < LONGEST_QUERY))
    )
      return name.source;
    const unknown = /^ of (?:the )?([a-z ]+)/.exec(after)?.[1];
    if (unknown) return { kind: 'other', name: `“${unknown.toUpperCase()}”` };
    return current.kind === 'any' && after.length < LONGEST_QUERY
      ? lawEnding(lettersOf(after))
      : undefined;
  }

  /** Whether the run cites by its form and place alone. */
  plainlyCites(nameAfter?: Mention): boolean {
    const { page, run, written, before, after, followsName } = this;
    const number = run.articles[0]?.last ?? 0;
    const isCount =
      number <= LARGEST_COUNT &&
      !page.hasGap(run.end) &&
      COUNTED_THING.test(after);
    if (run.form === 'explicit') return followsName || !isCount;
    if (isCount) return false;
    if (followsName)
      return (
        run.form === 'counted' ||
        !(/^\D$/.test(written) || before.includes('规定'))
      );
    const isAlone =
      lettersOf(page.before(run.start)) === '' &&
      ONLY_CITING.test(page.after(run.end, nameAfter?.start));
    if (isAlone) return PLAIN_NUMBER.test(written) && !before.endsWith('-');
    const isIntroduced =
      page.hasGap(run.start) || BEFORE_A_COUNTED_ARTICLE.test(this.lead.words);
    return (
      run.form === 'counted' &&
      number >= 10 &&
      isIntroduced &&
      !/共.{0,9}$/.test(before) &&
      (page.hasGap(run.end) || AFTER_A_COUNTED_ARTICLE.test(after))
    );
  }

  /** Whether it cites if the article is about the words beside it: 1077 离婚. A round number after words is an amount. */
  mayCite(isOfOurLaw: boolean): boolean {
    const { page, run, written } = this;
    if (
      page.text.length > LONGEST_QUERY ||
      !/\d/.test(written) ||
      !PLAIN_NUMBER.test(written)
    )
      return false;
    return (
      isOfOurLaw ||
      run.start === 0 ||
      run.form === 'counted' ||
      (page.hasGap(run.start) && !written.endsWith('0'))
    );
  }
}
