// One of our names is ours, unless a longer title, a place or a version says otherwise.
import type { Span } from '../../utils/statute/entities';
import { lettersOf, type Page } from './page';
import { startingWith } from './wordPatterns';
import { hasTextOf } from './editions';
import { lastOf } from './grammar';
import { withoutState, type LawNames } from './lawNames';
import { ENGLISH_PLACE, placeEnding } from './places';
import { scan } from './scan';
import { PAPER, titled, type Source } from './source';
import * as versions from './versions';
import * as words from './vocabulary';

/** A document's name, with its qualifiers, marks and notes. */
export type Mention = Span & { source: Source };

export interface Mentions {
  /** In order. */
  mentions: Mention[];
  /** Those that the text defines with 以下简称. */
  shortNames: ReadonlyMap<string, Source>;
}

/** The text, and what has been found in it so far. */
interface Reading extends Mentions {
  page: Page;
  names: LawNames;
}

/** A mention, and the short names that its notes give it. */
type Defining = Mention & { defines: string[] };

const SERIAL = '(?:\\([一二三四五六]\\)|[一二三四五六](?![十百千条]))?';
/** The portion of a law that an interpretation is of: 合同编通则. */
const PORTION = '(?:(?:(?![和及与或的第条])[一-鿿]){2,4}编)?(?:通则|担保制度)?';
const TITLE_TAIL = startingWith(`
  》?((?:${PORTION}(?:司法)?解释(?!一?下|说明|规则)|(?:实施)?(?:条例|细则|办法)|(?:修[订正])?草案|修正案|时间效力规定)${SERIAL})
  规定[一二三四五](?=第) \\([一二三四五六]\\)
`);
/** What stands around the name in 关于适用《民法典》总则编若干问题的解释. */
const TITLE_HEAD = /(?:最高人民法院)?关于(?:适用|贯彻执行)$/;
const TITLE_REST = RegExp(
  `^[》〉>]?([^,;。第]{3,30}?(?:解释|意见|(?:若干|问题的?)规定)${SERIAL})`,
);
const NOT_THE_LAW = /^(?:试行|(?:司法)?解释.?)$|草案|[见议审]稿/;
/** Words in brackets that are not themselves a citation. */
const NOTE =
  '[([【〔](?!(?:[1-9]\\d\\d?|1[0-8]\\d\\d)[)\\]】]|art|sec|ch[a.]|第.{1,4}[编章节])((?:[^()[\\]【】〔〕条§]|条[例款约]|\\([^()]{1,12}\\)|〔\\d+〕){1,50})[)\\]】〕]';
const AFTER_A_NAME = RegExp(
  `^(?:[》〉>»*]|${NOTE}|(${versions.AFTER})| of (?:the )?(${ENGLISH_PLACE}))`,
);
const DEFINITION = /(?:[简下统]称为?|^[“"])(.+)/;
/** The marks around “民法典”第5条 open no scope. */
const OPENING_MARK = /[「『“"'‘([【]/;
const CLOSING_MARK = /^[」』”"'’)\]】](?![、和及与或,;。])/;
const LETTER = /[\w〇○一-鿿]/;
const STATE_NAME = '中华人民共和国';
/** Enough of the text before a name to hold a place or a longer word. */
const NEAR = 12;
/** No qualifier or place reaches back over a stop, a number or 根据. */
const IN_REACH = /$(?<=([^。;,、条据照]*))/;

/** A source as the notes and qualifiers beside its name or number leave it: （德国）, （草案）, （2018年修正）. */
export function noted(source: Source, notes: string[], beside = ''): Source {
  if (!source.law || !(notes[0] || LETTER.test(beside))) return source;
  const foreign = notes.find(
    it => NOT_THE_LAW.test(it) || placeEnding(it) === it,
  );
  if (foreign) return { kind: 'other', name: `${source.name}（${foreign}）` };
  const version = versions.versionOf(
    `${beside},${notes.filter(versions.isQualifier)}`,
  );
  return { ...source, version: version ?? source.version };
}

/** The document that some words name, to go by their ending. Where its title starts is a guess, so it gets no 《》. */
export function guessed(clause: string): Source | undefined {
  const ending = clause.replace(/[一二三四五六1-6]$/, '').slice(-6);
  if (words.PAPER_ENDING.test(ending)) return PAPER;
  if (!words.TITLE_ENDING.test(ending) || words.NO_TITLE.test(ending)) return;
  return titled(clause.replace(words.BEFORE_A_TITLE, ''), '“”');
}

/** What the longest defined short name that ends some words stands for. */
export function shortNameEnding(
  shortNames: Mentions['shortNames'],
  words: string,
  shortest = 1,
): Source | undefined {
  if (shortNames.size === 0 || words.length < shortest) return undefined;
  const rest = words.slice(1);
  return shortNames.get(words) ?? shortNameEnding(shortNames, rest, shortest);
}

function sourceNamed({ names, shortNames }: Reading, name: string): Source {
  const key = lettersOf(name);
  const known = shortNames.get(key) ?? names.get(withoutState(key));
  if (known) return known;
  return words.PAPER_ENDING.test(key) ? PAPER : titled(withoutState(name));
}

/** Extends a name over its closing marks and notes. */
function withNotes(
  page: Page,
  { start, end }: Span,
  named: Source,
  name = '',
): Defining {
  const notes: string[] = [];
  for (let match; (match = AFTER_A_NAME.exec(page.after(end)));) {
    const note = match[1] ?? match[2] ?? match[3];
    if (note) notes.push(...note.split(/[,;、]/).filter(Boolean));
    end += match[0].length;
  }
  const defines = notes.flatMap(note => DEFINITION.exec(note)?.[1] ?? []);
  const source = noted(named, notes, `${name},${defines}`);
  const opening = page.text.charAt(start - 1) + name;
  if (CLOSING_MARK.test(page.after(end)) && OPENING_MARK.test(opening))
    end += 1;
  return { start, end, source, defines };
}

/** Whether the words after a name are at most a part's name, a heading's, a note or a number. */
function onlyLocates(after: string, names: LawNames): boolean {
  const rest = lettersOf(after.replace(/[(第\d].*/, '')).replace(
    names.opening,
    '',
  );
  return rest === '' || names.isHeading(rest);
}

/** A known name with only qualifiers, a heading or a number is left to `readName`: 《公司法（2018修正）》, 《民法典第5条》. */
function readTitle(
  reading: Reading,
  span: Span,
  title: string,
): Defining | undefined {
  const { page, names } = reading;
  if (names.get(withoutState(title))) return undefined;
  const unqualified = versions.withoutQualifiers(title);
  const after = unqualified.replace(names.opening, '');
  const isKnown = after !== unqualified && onlyLocates(after, names);
  if (!isKnown) return withNotes(page, span, sourceNamed(reading, title));
}

/** They may start with a two-digit year, if the law has a text of it: the 01 of 01《民法典》 numbers a list. */
function qualifiersBefore(
  { page, names }: Reading,
  { start, end }: Span,
  lead: string,
): string {
  const qualifiers = versions.qualifiersEnding(lead, page.hasGap(start));
  const at = start - qualifiers.length;
  const year = versions.shortYearEnding(page.before(at, at - NEAR));
  const source = year && names.get(lettersOf(page.after(start, end)));
  if (!source || !hasTextOf(source, year.slice(0, 2))) return qualifiers;
  // 18公司法第16条 is of 2018, but 18 公司法 and a lone 18公司法 are article 18.
  const standsApart = page.hasGap(at) || end === page.text.length;
  return standsApart && /^[1-9]\d$/.test(year) ? qualifiers : year + qualifiers;
}

function readName(
  reading: Reading,
  { start, end }: Span,
  written: string,
): Defining | undefined {
  const { page, mentions, shortNames } = reading;
  const upToEnd = page.before(end, end - NEAR);
  if (!page.hasGap(start) && words.LONGER_WORD.test(upToEnd)) return;
  if (!page.hasGap(end) && words.NEXT_WORD.test(page.after(end - 1))) return;
  const last = lastOf(mentions);
  const lead = IN_REACH.exec(page.before(start, last?.end))?.[1] ?? '';
  const prefix = qualifiersBefore(reading, { start, end }, lead);
  start -= prefix.length;
  const before = lead.slice(0, lead.length - prefix.length).slice(-NEAR);
  const head = TITLE_HEAD.exec(before)?.[0];
  const tail = (head ? TITLE_REST : TITLE_TAIL).exec(page.after(end));
  const place = placeEnding(before);
  if (tail || place) {
    const name = head ? `${head}〈${written}〉` : withoutState(written);
    const title =
      place.replace(/\w$/, '$& ') + name + (tail?.[1] ?? tail?.[0] ?? '');
    end += tail?.[0].length ?? 0;
    return withNotes(page, { start, end }, titled(title), prefix);
  }
  // The state's name keeps 中华人民共和国合同法 apart from a 合同法 that the text defined.
  const state = prefix.endsWith(STATE_NAME) ? STATE_NAME : '';
  let source =
    shortNameEnding(shortNames, upToEnd, written.length + 1) ??
    sourceNamed(reading, state + written);
  // 合同编 belongs to the code named before it, whichever that is.
  const { part } = source;
  if (part && last?.end === start) source = { ...last.source, part };
  // A law that was never amended has no former text: 离婚时适用的民法典.
  const { shortTitle, versionLabel = '' } = source.law ?? {};
  const hasOneText = written === shortTitle && versionLabel.endsWith('通过');
  const qualifiers = prefix.slice(0, prefix.length - state.length);
  const beside = hasOneText ? versions.withoutFormer(qualifiers) : qualifiers;
  // Each mention has a source of its own, so that dating one leaves the others alone.
  const own = source.law ? { ...source } : source;
  return withNotes(page, { start, end }, own, beside);
}

/** An unlisted title that ends a text with no other name: 第5条 种子法. */
function closingTitle(page: Page): Mention[] {
  const end = page.text.length;
  const [last = ''] = /[^\w条款项(]+(?:法|条例)$/.exec(page.before(end)) ?? [];
  const source = last.length < NEAR && guessed(last);
  return source ? [{ start: end - last.length, end, source }] : [];
}

export function findMentions(page: Page, names: LawNames): Mentions {
  const mentions: Mention[] = [];
  const shortNames = new Map<string, Source>();
  const reading = { page, names, mentions, shortNames };
  scan(page.text, names.any, ({ 0: written, 1: title, index: start }, end) => {
    const span = { start, end };
    const mention = title
      ? readTitle(reading, span, title)
      : readName(reading, span, written);
    if (mention) mentions.push(mention);
    mention?.defines.forEach(it =>
      shortNames.set(lettersOf(it), mention.source),
    );
    return mention?.end ?? start + 1;
  });
  return { mentions: mentions[0] ? mentions : closingTitle(page), shortNames };
}
