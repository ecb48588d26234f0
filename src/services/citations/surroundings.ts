// What the words around one run say about it.
import { lettersOf, type Page } from './page';
import { quotationAt } from './quotation';
import { endingIn } from './wordPatterns';
import type { Run } from './grammar';
import type { LawNames } from './lawNames';
import type { Mention } from './mentions';
import type { Source } from './source';
import { AFTER_A_NUMBER } from './versions';
import * as words from './vocabulary';

/** The name or citation before a run. */
export interface Landmark {
  end: number;
  kind?: 'name' | 'heading' | 'article';
  number?: number;
}

/** A citation that was passed. */
export interface Passed {
  source: Source;
  number: number;
  end: number;
}

const PARTICLES =
  /当中|里面|条文|法条|全文|原文|部分|如下|[有相]关|明[确文]|最新|具体|法律|规定|[的中里之内在于其]/g;
/** What a law is said to do before its number comes: 种子法关于赔偿的第73条, 种子法规定，第73条. */
const PREDICATE =
  /(法|条例|解释)(?:中?(?:关于|有关|对)[^,;。]*|的?规定[,:]?|:)$/;
/** The last clause (group 1), and the fillers after it. */
const LAST_CLAUSE =
  /$(?<=([^,;:。!?、“”"()【】]*)(?:\([^()]*\)|当中|里面|,其中?|[则也还又]在|[的中里之内在于 》〉>”"*(【])*)/;
/** 74, 39(2) and 七十四. But 三十 and 第三 are words, and 12.5 is an amount. */
const PLAIN_NUMBER =
  /^第?(?:1,\d\d)?\d+(?:[、(第][^.-]*)?$|^第?[^\d第]{3,}$|条/;
const AFTER_A_VERB = endingIn(words.CITING_VERB);
const AFTER_COUNTED =
  /^(?:$|[^一-鿿]|规定|[的之是说讲和与及怎]|内容|原文|如何|什么)/;
const WORDS = /[\w一-鿿-]/;
const MAX_COUNT = 30;
const IN_ALL = endingIn('共[有计]?(?:.{1,3}[编章][,、]?){0,4}');
const PLAINLY_A_TOPIC = RegExp(
  `^中?(?:关于|有关).+的$|^(?!.*(?:${words.CITING_VERB}|[认规]定|的))..+(?:合同|协议|遗嘱|条款|规则|标准|政策)$`,
);
const NOTES = RegExp(`^(?:\\(([^()条]+)\\)|${AFTER_A_NUMBER})`);
const OF = /^,? ?(?:of(?: \w+){0,3} ?)?$/;
/** The sentence goes on to speak of the article. */
const PROVIDES =
  /^(?:[则也还又亦更]|同时|明确|进一步)*(?:规定|所称|[的之是等])/;
const INTRODUCES =
  /^(?:[则也还又亦更]|同时|明确|进一步)*(?:规定(?![的。])|[,:])/;
const REQUIRES = /^[则也还又亦]?(?:要求|确[立定认]|明确|指出|强调|禁止|赋予)/;
const STATEMENT = /^(?![,;。、)])(?:[^。]{6,}[,;:。]|.{40})/;
/** How far a number may stand from the citation that it goes back to. */
const SOON = 300;
/** Few papers have more clauses, and few lists more points. */
export const LONGEST_PAPER = 100;
const LONGEST_LIST = 10;

function lastClause(text: string): string {
  return LAST_CLAUSE.exec(text.replace(PREDICATE, '$1'))?.[1] ?? '';
}

function onlyJoins(text: string, names: LawNames): boolean {
  if (text === '') return true;
  if (/[。;、]$/.test(text)) return false;
  const rest = lettersOf(text.replace(PARTICLES, ''));
  return !rest || names.isHeading(rest);
}

export class Surroundings {
  readonly written: string;
  /** Of its first article or range; 0 for a heading. */
  readonly number: number;
  /** The text back to the landmark, within reach. */
  readonly before: string;
  readonly after: string;
  /** Only particles or a heading's name part the run from a name or a heading. */
  readonly followsName: boolean;
  readonly isQuery: boolean;
  /** Whether white space stood before it, and whether none stood after it. */
  private readonly isApart: boolean;
  readonly isGlued: boolean;
  private clause?: string;

  constructor(
    private readonly page: Page,
    readonly run: Run,
    readonly last: Landmark,
    names: LawNames,
  ) {
    const before = (this.before = page.before(run.start, last.end));
    this.written = page.after(run.start, run.end);
    this.after = page.after(run.end);
    this.number = run.articles[0]?.last ?? 0;
    this.isQuery = page.isQuery;
    this.isApart = page.hasGap(run.start);
    this.isGlued = !page.hasGap(run.end);
    const isAfterName = last.kind === 'name' || last.kind === 'heading';
    const isNear = run.start - before.length === last.end;
    this.followsName = isAfterName && isNear && onlyJoins(before, names);
  }

  /** The words of its clause before it, without the particles and notes that end them. */
  get lead(): string {
    return (this.clause ??= this.followsName ? '' : lastClause(this.before));
  }

  get quotation(): string {
    return quotationAt(this.page, this.run.end);
  }

  /** The words of its sentence, within reach. */
  get sentence(): string {
    return `${this.before.replace(/.*。/, '')},${this.after.replace(/。.*/, '')}`;
  }

  /** The provision's words may follow: 第二十五条规定， */
  get introducesWording(): boolean {
    return INTRODUCES.test(this.after);
  }

  /** 根据第46条, 第47条的标准, 第25条禁止 */
  get isReliedOn(): boolean {
    return (
      this.followsVerb ||
      /^[的之]/.test(this.after) ||
      REQUIRES.test(this.after)
    );
  }

  stepFrom({ number }: Passed): number {
    return Math.abs(this.number - number);
  }

  isSoonAfter({ end }: Passed): boolean {
    return this.run.start - end <= SOON;
  }

  /** It may be a point in a list (第一条，重婚), or follow a name that we do not know (厂规第3条). */
  get isDoubtful(): boolean {
    const { last, number, before, lead, after } = this;
    if (!number || number > LONGEST_PAPER || this.followsVerb) return false;
    const startsAnew = number <= LONGEST_LIST && number < (last.number ?? 0);
    const isArticle = PROVIDES.test(after) || REQUIRES.test(after);
    if (startsAnew && !isArticle && (after || !this.opensSentence)) return true;
    const isLinked = /[在于]$/.test(before) || words.LINKING_WORD.test(lead);
    const mayBeTopic = last.kind ? this.isTopic !== 'no' : lead.length > 2;
    return !isLinked && !mayBeTopic && !this.isApart;
  }

  /** Whether the lead stands where a topic does: alone between the landmark and the run. */
  get isTopic(): 'yes' | 'maybe' | 'no' {
    const { before } = this;
    if (/^(?:[和及与或、]|以及)|[,;。]/.test(before)) return 'no';
    if (this.isApart || /[(【”"]$/.test(before)) return 'yes';
    if (this.last.kind === 'article' || before[0] === '的') return 'no';
    return PLAINLY_A_TOPIC.test(before) ? 'yes' : 'maybe';
  }

  /** It opens a sentence, or is set off as at the start of a line. */
  get opensSentence(): boolean {
    const mark = this.page.text.charAt(this.run.start - 1);
    if ('。;:!?“”"*'.includes(mark)) return true;
    return !this.isGlued && (this.isApart || mark === '》');
  }

  /** It stands as a pasted provision's own number does. For a first clause or a further one, a space or a colon after it is enough. */
  isLabel(isPasting: boolean): boolean {
    const { written, number, after, opensSentence } = this;
    const isOneArticle = /^第[^条、]+条$/.test(written);
    if (!isOneArticle || !opensSentence || PROVIDES.test(after)) return false;
    const isClause = isPasting || (number === 1 && !this.isQuery);
    const isSetOff = !this.isGlued || /^[:、]/.test(after);
    const asks = words.ASKS.test(after.replace(/。.*/, ''));
    return (isClause && isSetOff) || (STATEMENT.test(after) && !asks);
  }

  /** The clauses in the brackets of 第16条（2018年修正）, or a version without them. */
  get notes(): string[] {
    const match = NOTES.exec(this.after);
    return (match?.[1] ?? match?.[2])?.split(',') ?? [];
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
    const { page, run, written, number, before, after, followsName } = this;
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
    if (this.followsVerb) return true;
    const isListed = /(?:^|[和与及或])$/.test(this.lead);
    const isIntroduced = isListed || (this.isQuery && this.isApart);
    return isIntroduced && (!this.isGlued || AFTER_COUNTED.test(after));
  }

  private get followsVerb(): boolean {
    return AFTER_A_VERB.test(this.lead) || AFTER_A_VERB.test(this.before);
  }

  get opensText(): boolean {
    return !WORDS.test(this.page.before(this.run.start));
  }

  /** It cites if the article is about the words beside it: 1077 离婚. Round numbers are amounts. */
  get mayCite(): boolean {
    const { written, isQuery } = this;
    if (!isQuery || !PLAIN_NUMBER.test(written)) return false;
    return /^第?(?!\d+00$)\d/.test(written) && !this.isCount;
  }

  /** 十条常识, 共7编、1260条 */
  private get isCount(): boolean {
    const { page, run, number, after, isGlued } = this;
    if (IN_ALL.test(page.before(run.start))) return run.form !== 'explicit';
    return number <= MAX_COUNT && isGlued && words.COUNTED_THING.test(after);
  }
}
