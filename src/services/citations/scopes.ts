import { lastClause } from './lead';
import type { Mention } from './mentions';
import type { Page } from './page';
import { isLaw, type Source } from './source';
import { anyOf, endingIn, REFERRING_VERB } from './vocabulary';

interface Scope {
  /** The mark that closes it. */
  closer: string;
  inForce?: Source;
  /** The law named last, for 该法. */
  law?: Source;
  /** A name that was merely mentioned, and the marks at which it lapses. */
  mentioned?: { source: Source; until: string };
}

const OPENERS = '([【〔“‘「『"';
const CLOSERS = ')]】〕”’」』"';
const SENTENCE_END = '。;!?';
const CLAUSE_END = `,${SENTENCE_END}`;
/** The comma of “，其中” parts nothing. */
const MARK = /[()[\]【】〔〕“”‘’「」『』"。;!?]|,(?!其)/g;
const BEFORE_A_SUBJECT = new RegExp(
  `^${anyOf('[而但且另又在据] 根据 另外 此外 同时 至于')}*$`,
);
const BEFORE_A_REFERENCE = endingIn(REFERRING_VERB);

/** Tracks the document in force. Brackets and quotations open a scope, and restore the one around it when they close. */
export class Scopes {
  private scope: Scope = { closer: '' };
  private readonly outer: Scope[] = [];
  private lastCited?: Source;
  /** The sentence of the last citation goes on, and so may be the cited wording. */
  private isQuoting = false;
  private position = 0;

  constructor(private readonly page: Page) {}

  get current(): Source {
    const { mentioned, inForce } = this.scope;
    return mentioned?.source ?? inForce ?? this.lastCited ?? { kind: 'any' };
  }

  /** What 本法 (`inForce`) or 该法 (`named`) stands for. */
  pointedAt(pointer: 'inForce' | 'named'): Source {
    const { inForce, law } = this.scope;
    const isInForce = pointer === 'inForce' && inForce && isLaw(inForce);
    return isInForce ? inForce : (law ?? this.current);
  }

  advanceTo(end: number): void {
    const marks = this.page.text.slice(this.position, end).match(MARK);
    this.position = end;
    marks?.forEach(mark => {
      const { closer, inForce, law, mentioned } = this.scope;
      const opened = CLOSERS[OPENERS.indexOf(mark)];
      if (mark === closer) this.scope = this.outer.pop() ?? this.scope;
      else if (opened) {
        this.outer.push(this.scope);
        this.scope = { closer: opened, inForce, law, mentioned };
      } else if (mentioned?.until.includes(mark))
        this.scope.mentioned = undefined;
      if (SENTENCE_END.includes(mark)) this.isQuoting = false;
    });
  }

  /** A name takes over, unless the wording of what was cited merely mentions it. */
  mention({ start, end, source }: Mention): void {
    this.advanceTo(end);
    const clause = lastClause(this.page.before(start));
    const isMere = this.isQuoting
      ? !BEFORE_A_SUBJECT.test(clause)
      : this.lastCited && BEFORE_A_REFERENCE.test(clause);
    if (!isMere) return this.takeOver(source);
    this.scope.mentioned = {
      source,
      until: this.isQuoting ? CLAUSE_END : SENTENCE_END,
    };
    if (isLaw(source)) this.scope.law = source;
  }

  cite(source: Source): void {
    this.takeOver(source);
    this.lastCited = source;
    this.isQuoting = true;
  }

  private takeOver(source: Source): void {
    const { closer, law } = this.scope;
    this.scope = { closer, inForce: source, law: isLaw(source) ? source : law };
  }
}
