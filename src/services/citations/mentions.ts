// Finds the documents that a text names. One of our names is ours, unless a longer title, a place or a version says otherwise.
import type { Span } from '../../utils/statute/entities';
import { withoutState, type LawNames } from './lawNames';
import { lettersOf, type Page } from './page';
import { dated, titled, type Source } from './source';
import {
  QUALIFIER_AFTER,
  qualifiersEnding,
  qualifiersIn,
  versionOf,
} from './versions';
import {
  anyOf,
  LONGER_WORD,
  NEXT_WORD,
  PAPER_ENDING,
  PLACE,
} from './vocabulary';

/** A document's name, with its qualifiers, marks and notes. */
export interface Mention extends Span {
  source: Source;
}

const SERIAL = '(?:\\([一二三四五六]\\)|[一二三四五六](?![十百千条]))';
/** What makes a longer title of the name before it. */
const TITLE_TAIL = new RegExp(
  `^》?(${anyOf('(?:司法)?解释(?!一?下) (?:实施)?(?:条例|细则|办法) (?:修[订正])?草案 修正案')}${SERIAL}?|规定[一二三四五](?=第)|\\([一二三四五六]\\))`,
);
/** 关于适用《民法典》总则编若干问题的解释, around the name. */
const TITLE_HEAD = /(?:最高人民法院)?关于(?:适用|贯彻执行)$/;
const TITLE_REST = new RegExp(
  `^[》〉>]?([^,;。第]{3,30}?(?:解释|规定|意见)${SERIAL}?)`,
);
const PLACE_BEFORE = new RegExp(`(${PLACE})(?:普通)?$|^在(${PLACE}),$`);
const FOREIGN_NOTE = new RegExp(
  `^${PLACE}$|草案|[见议审]稿|^试行$|^(?:司法)?解释`,
);
const FOREIGN_OWNER = /^ of (?:the )?[a-z]+/;
/** Words in brackets that are not themselves a citation. */
const NOTE =
  '[([【〔](?!(?:\\d{2,3}|1[0-8]\\d\\d)[)\\]】]|art|sec|ch[a.]|第.{1,4}[编章节])((?:[^()[\\]【】〔〕条§]|条[例款约]|\\([^()]{1,12}\\)|〔\\d+〕){1,50})[)\\]】〕]';
const AFTER_A_NAME = new RegExp(`^(?:[》〉>»*]|${NOTE}|(${QUALIFIER_AFTER}))`);
/** The marks around “民法典”第5条 open no scope. */
const OPENING_MARK = /[「『“"'‘([【]/;
const CLOSING_MARK = /^[」』”"'’)\]】](?![、和及与或,;。])/;
const DEFINITION = /(?:简称|下称|统称)为?(.+)/;
/** Enough of the text before a name to hold a place or the start of a longer word. */
const NEAR = 16;

class MentionFinder {
  readonly mentions: Mention[] = [];
  /** The short names that the text has defined. */
  private readonly defined = new Map<string, Source>();

  constructor(
    private readonly page: Page,
    private readonly names: LawNames,
  ) {}

  /** Reads a match of `names.any`, and returns the offset at which to go on. */
  read({ 0: written, 1: title, index: start }: RegExpExecArray): number {
    const name = { start, end: start + written.length };
    if (title ? this.isOurTitle(title) : this.isPartOfAWord(name))
      return start + 1;
    const mention = title
      ? this.withNotes(name, this.sourceNamed(title), '')
      : this.bare(name, written);
    this.mentions.push(mention);
    return mention.end;
  }

  private sourceNamed(name: string): Source {
    const key = lettersOf(name);
    return (
      this.defined.get(key) ??
      this.names.get(withoutState(key)) ??
      (PAPER_ENDING.test(key) ? { kind: 'paper' } : titled(withoutState(name)))
    );
  }

  /** It holds a known name and nothing but qualifiers, a heading or a number: 《公司法（2018修正）》, 《民法典第5条》. */
  private isOurTitle(title: string): boolean {
    const [before = '', ...after] = title.split(this.names.known);
    if (after.length === 0 || this.defined.has(lettersOf(title))) return false;
    const rest = lettersOf(after.join('').replace(/[(第\d].*/, ''));
    return (
      qualifiersEnding(before) === before &&
      (rest === '' || this.names.isHeading(rest))
    );
  }

  private isPartOfAWord({ start, end }: Span): boolean {
    const { page } = this;
    return (
      (!page.hasGap(start) &&
        LONGER_WORD.test(page.before(end).slice(-NEAR))) ||
      (!page.hasGap(end) && NEXT_WORD.test(page.after(end - 1)))
    );
  }

  private bare({ start, end }: Span, written: string): Mention {
    const { page } = this;
    const last = this.mentions[this.mentions.length - 1];
    const prefix = qualifiersEnding(page.before(start, last?.end));
    const span = { start: start - prefix.length, end };
    const before = page.before(span.start, last?.end).slice(-NEAR);
    const name = withoutState(written);

    const head = TITLE_HEAD.exec(before)?.[0] ?? '';
    const tail = (head ? TITLE_REST : TITLE_TAIL).exec(page.after(end));
    if (tail) {
      const title = (head ? `${head}《${written}》` : name) + tail[1];
      return this.withNotes(
        { start: span.start - head.length, end: end + tail[0].length },
        titled(title),
        prefix,
      );
    }
    const place = PLACE_BEFORE.exec(before);
    if (place) {
      const title = (place[1] ?? place[2]) + name.replace(/^[a-z]/, ' $&');
      return this.withNotes(
        { start: span.start - place[0].length, end },
        titled(title),
        prefix,
      );
    }
    // The state's name keeps 中华人民共和国合同法 apart from a 合同法 that the text defined.
    const source = this.sourceNamed(
      (prefix.endsWith('共和国') ? '中华人民共和国' : '') + written,
    );
    // 合同编 belongs to the code named before it, whichever that is.
    const part = source.kind === 'known' && source.part;
    const whole =
      part && last?.end === span.start ? { ...last.source, part } : source;
    return this.withNotes(span, whole, prefix + written);
  }

  /** Extends a name over what follows it: closing marks, a version, a place, and the short name that it is given. */
  private withNotes(
    { start, end }: Span,
    named: Source,
    written: string,
  ): Mention {
    const { page } = this;
    const notes: string[] = [];
    let qualifiers = written;
    for (let match; (match = AFTER_A_NAME.exec(page.after(end)));) {
      if (match[1]) notes.push(...match[1].split(/[,;]/));
      qualifiers += `,${match[2] ?? qualifiersIn(match[1] ?? '')}`;
      end += match[0].length;
    }
    const after = page.after(end);
    const shortNames = notes.flatMap(
      note => DEFINITION.exec(note)?.[1]?.split('或') ?? [],
    );
    const foreign =
      FOREIGN_OWNER.exec(after)?.[0] ??
      notes.find(note => FOREIGN_NOTE.test(note));
    const source =
      foreign && named.kind === 'known'
        ? titled(
            `${named.repealed ?? named.law.shortTitle}（${foreign.trim()}）`,
          )
        : dated(named, versionOf([qualifiers, ...shortNames].join()));
    shortNames.forEach(name => this.defined.set(lettersOf(name), source));
    const isWrapped =
      OPENING_MARK.test(page.text.charAt(start - 1) + written) &&
      CLOSING_MARK.test(after);
    return { start, end: isWrapped ? end + 1 : end, source };
  }
}

export function findMentions(page: Page, names: LawNames): Mention[] {
  const finder = new MentionFinder(page, names);
  for (let match; (match = names.any.exec(page.text));) {
    names.any.lastIndex = finder.read(match);
  }
  return finder.mentions;
}
