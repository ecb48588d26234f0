// What the words around one run say about it.
import { lettersOf, type Page } from '../../utils/page';
import type { Run } from './grammar';
import type { LawNames } from './lawNames';
import type { Mention } from './mentions';
import * as words from './vocabulary';
import { quotationIn } from './wording';

/** The name or citation before a run. */
export type Landmark = { end: number; kind?: 'name' | 'heading' | 'article' };

const PARTICLES =
  /当中|里面|条文|法条|全文|原文|部分|如下|(?:[有相]关|明确)?规定|[的中里之内在于其]/g;
/** What a law is said to do before its number comes: 种子法关于赔偿的第73条, 种子法规定，第73条. */
const PREDICATE =
  /(法|条例|解释)(?:中?(?:关于|有关|对)[^,;。]*|的?规定[,:]?|:)$/;
const FILLER = /(?:\([^()]*\)|当中|里面|,其中?|[的中里之内在于 》〉>”"*(【])$/;
const CLAUSE_MARK = /[,;:。!?、“”"()【】]/;
/** 74, 39(2) and 七十四. But 三十 and 第三 are words, and 12.5 is an amount. */
const PLAIN_NUMBER = /^第?\d+(?:[、(第][^.-]*)?$|^第?[^\d第]{3,}$|条/;
const AFTER_A_VERB = words.endingIn(words.CITING_VERB);
const AFTER_COUNTED =
  /^(?:$|[^一-鿿]|规定|[的之是说讲和与及怎]|内容|原文|如何|什么)/;
const LARGEST_COUNT = 30;
const IN_ALL = /共[有计]?(?:.{1,3}[编章][,、]?)*$/;
const PLAINLY_A_TOPIC = RegExp(
  `^中?(?:关于|有关).+的$|^(?!.*(?:${words.CITING_VERB}|[认规]定|的))..+(?:合同|协议|遗嘱|条款|规则|标准|政策)$`,
);
const OF = /^,? ?(?:of(?: \w+){0,3} ?)?$/;
/** A statement of which the number before it is no part. */
const PROVISION =
  /^(?!(?:[则也还又亦更]|同时|明确|进一步)*(?:规定|所称|[的之是等])|[,;。、)])(?![^。]*(?:[?吗呢]|[怎什]么|我(?!国)))(?:[^。]{6,}[,;:。]|.{40})/;
/** A text no longer than this is a typed query, in which a space parts words. */
const LONGEST_QUERY = 30;

function lastClause(text: string): string {
  const filler = text.search(FILLER);
  if (filler >= 0) return lastClause(text.slice(0, filler));
  return text.split(CLAUSE_MARK).pop() ?? '';
}

export class Setting {
  readonly written: string;
  /** The text back to the landmark, within reach. */
  readonly before: string;
  readonly after: string;
  /** Only particles or a heading's name part the run from a name or a heading. */
  readonly followsName: boolean;
  /** The words of its clause before it, without the particles and notes that end them. */
  readonly lead: string;
  readonly quotation: string;
  readonly isQuery: boolean;

  constructor(
    private readonly page: Page,
    readonly run: Run,
    private readonly last: Landmark,
    names: LawNames,
  ) {
    const before = (this.before = page.before(run.start, last.end));
    this.written = page.after(run.start, run.end);
    this.after = page.after(run.end);
    this.quotation = quotationIn(this.after);
    this.isQuery = page.text.length <= LONGEST_QUERY;
    const rest = lettersOf(before.replace(PARTICLES, ''));
    this.followsName =
      (last.kind === 'name' || last.kind === 'heading') &&
      !/[。;、]$/.test(before) &&
      (!rest || names.isHeading(rest) || names.isHeading(lettersOf(before)));
    const lead = this.followsName ? '' : before.replace(PREDICATE, '$1');
    this.lead = lastClause(lead);
  }

  /** Whether the lead stands where a topic does: alone between the landmark and the run. */
  get isTopic(): 'yes' | 'maybe' | 'no' {
    const { page, run, before } = this;
    if (/^(?:[和及与或、]|以及)|[,;。]/.test(before)) return 'no';
    if (page.hasGap(run.start) || /[(【”"]$/.test(before)) return 'yes';
    if (this.last.kind === 'article' || before[0] === '的') return 'no';
    return PLAINLY_A_TOPIC.test(before) ? 'yes' : 'maybe';
  }

  /** It opens a sentence, or is set off as at the start of a line. */
  get opensSentence(): boolean {
    const { page, run } = this;
    const mark = page.text.charAt(run.start - 1);
    if ('。;:!?“”"*'.includes(mark)) return true;
    return page.hasGap(run.end) && (page.hasGap(run.start) || mark === '》');
  }

  /** It stands as a pasted provision's own number does. */
  get isLabel(): boolean {
    const isOneArticle = /^第[^条、]+条$/.test(this.written);
    return isOneArticle && this.opensSentence && PROVISION.test(this.after);
  }

  /** The clauses in the brackets of 第16条（2018年修正）. */
  get notes(): string[] {
    return /^\(([^()条]+)\)/.exec(this.after)?.[1]?.split(',') ?? [];
  }

  /** "Article 13 of the PIPL", 第39条（劳动合同法）, and a typed 第41条 劳动法. */
  isTiedTo({ start }: Mention, isBare: boolean): boolean {
    const between = this.page.after(this.run.end, start);
    if (this.followsName || (isBare && this.isQuery)) return isBare;
    if (/^[a-z§]/.test(this.written)) return OF.test(between);
    return between === '' && /^\((?![原现旧新])/.test(this.after);
  }

  /** Whether the run cites, by its form and place alone. */
  plainlyCites(nameAfter?: Mention): boolean {
    const { page, run, written, before, after, followsName } = this;
    const number = run.articles[0]?.last ?? 0;
    const isGlued = !page.hasGap(run.end);
    if (run.form === 'explicit') return followsName || !this.isCount;
    if (this.isCount) return false;
    // The 三 of 规定三 numbers a document.
    const isSerial = /^\D$/.test(written) || before.includes('规定');
    if (followsName) return run.form === 'counted' || !isSerial;
    const end =
      nameAfter?.end === page.text.length ? nameAfter.start : Infinity;
    if (this.opensText && words.onlyCites(page.after(run.end, end)))
      return PLAIN_NUMBER.test(written);
    if (run.form === 'loose' || number < 10) return false;
    if (AFTER_A_VERB.test(this.lead)) return true;
    const isApart = this.isQuery && page.hasGap(run.start);
    const isIntroduced = isApart || /(?:^|[和与及或])$/.test(this.lead);
    return isIntroduced && (!isGlued || AFTER_COUNTED.test(after));
  }

  get opensText(): boolean {
    return !/[\w一-鿿-]/.test(this.page.before(this.run.start));
  }

  /** It cites if the article is about the words beside it: 1077 离婚. Round numbers are amounts. */
  get mayCite(): boolean {
    const { written, isQuery, isCount } = this;
    const isNumber =
      /^第?(?!\d+00$)\d/.test(written) && PLAIN_NUMBER.test(written);
    return isQuery && isNumber && !isCount;
  }

  /** 十条常识, 共7编、1260条 */
  private get isCount(): boolean {
    const { page, run, after } = this;
    if (IN_ALL.test(page.before(run.start))) return run.form !== 'explicit';
    const isSmall = (run.articles[0]?.last ?? 0) <= LARGEST_COUNT;
    return isSmall && !page.hasGap(run.end) && words.COUNTED_THING.test(after);
  }
}
