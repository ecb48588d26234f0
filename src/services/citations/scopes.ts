import type { Page } from './page';
import { endingIn } from './wordPatterns';
import type { Mention } from './mentions';
import { startsOf } from './scan';
import { ourLaw, type Source } from './source';
import type { Passed, Surroundings } from './surroundings';
import { REFERRING_VERB } from './vocabulary';

interface Scope {
  closer?: string;
  inForce?: Source;
  /** The law named last, for 该法. */
  law?: Source;
  /** A name that was merely mentioned, and the marks at which it lapses. */
  aside?: { source: Source; until: string };
}

const OPENERS = '([【〔“‘「『"';
const CLOSERS = ')]】〕”’」』"';
const STOPS = '。;!?';
const MARKS = [...OPENERS, ...CLOSERS, ...STOPS, ','];
/** What stands before a name that opens its clause. */
const SUBJECT = endingIn('(?:^|[,;:。!?(“"])(?:[而但且另又在据]|根据|至于)*');
const REFERS = endingIn(REFERRING_VERB);

/** Tracks the document in force. Brackets and quotations open a scope, and restore the outer one when they close. */
export class Scopes {
  /** The law of ours that was in force last. */
  ours?: Source;
  /** The last citation; the last of our laws or those that they replaced; and the last that led its sentence into a provision's wording. */
  latest?: Passed;
  latestOfLaw?: Passed;
  provision?: Passed;
  /** The document, none of ours, whose provisions are being pasted one after another. */
  pasted?: Source;
  /** The sentence of the last citation goes on, and so may be the cited wording. */
  isQuoting = false;
  private scope: Scope = {};
  private readonly outer: Scope[] = [];
  private readonly marks: Uint8Array;
  /** The offset of the next mark, or -1. */
  private next: number;

  constructor(private readonly page: Page) {
    this.marks = startsOf(page.text, MARKS);
    this.next = this.marks.indexOf(1);
  }

  get current(): Source {
    const { aside, inForce } = this.scope;
    return aside?.source ?? inForce ?? this.latest?.source ?? { kind: 'any' };
  }

  /** 本法 is the law in force; 该法 and the like are the law named last. */
  pointedAt(pointer: string): Source {
    const { inForce, law } = this.scope;
    const mayBeLaw = inForce?.kind === 'law' || inForce?.kind === 'unnamed';
    if (mayBeLaw && pointer.includes('本法')) return inForce;
    return law ?? this.current;
  }

  advanceTo(end: number): void {
    const { marks, page } = this;
    for (let at; (at = this.next) >= 0 && at < end;) {
      this.next = marks.indexOf(1, at + 1);
      const mark = page.text[at] ?? '';
      // A comma ends only an aside, and that of “，其中” parts nothing.
      if (mark !== ',' || (this.scope.aside && page.text[at + 1] !== '其'))
        this.pass(mark);
    }
  }

  /** A name takes over, unless the wording of what was cited merely mentions it. */
  mention({ start, end, source }: Mention): void {
    this.advanceTo(end);
    const { scope, isQuoting, latest } = this;
    const before = this.page.before(start, start - 8);
    const isObject = isQuoting ? !SUBJECT.test(before) : REFERS.test(before);
    const isListed = before.endsWith('、') || this.page.text[end] === '、';
    if (!latest || !(isObject || isListed)) return this.takeOver(source);
    scope.aside = { source, until: isQuoting ? `,${STOPS}` : STOPS };
    if (source.kind === 'law') scope.law = source;
  }

  cite(source: Source, at: Surroundings): void {
    this.takeOver(source);
    this.latest = { source, number: at.number, end: at.run.end };
    if (source.law) this.latestOfLaw = this.latest;
    if (at.introducesWording && !this.isQuoting) this.provision = this.latest;
    if (at.opensSentence) {
      const isPasted = !ourLaw(source) && at.isLabel(!!this.pasted);
      this.pasted = isPasted ? source : undefined;
    }
    this.isQuoting = true;
  }

  private pass(mark: string): void {
    const { closer, inForce, law, aside } = this.scope;
    const opened = CLOSERS[OPENERS.indexOf(mark)];
    if (mark === closer) this.scope = this.outer.pop() ?? {};
    else if (opened) {
      this.outer.push(this.scope);
      this.scope = { closer: opened, inForce, law, aside };
    } else if (aside?.until.includes(mark)) this.scope.aside = undefined;
    if (STOPS.includes(mark)) this.isQuoting = false;
  }

  private takeOver(inForce: Source): void {
    const law = inForce.kind === 'law' ? inForce : this.scope.law;
    this.scope = { closer: this.scope.closer, inForce, law };
    if (ourLaw(inForce)) this.ours = inForce;
  }
}
