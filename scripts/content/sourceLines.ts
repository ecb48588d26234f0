import type { TocLevel } from '../../src/utils/statute/entities';
import { parseNumeral } from '../../src/utils/text/numerals';
import type { SourceFile } from './pinnedText';

export interface Heading {
  kind: 'heading';
  level: TocLevel;
  /** Null for a bare 总则, 分则 or 附则. */
  number: number | null;
  name: string;
  title: string;
}

export interface ArticleStart {
  kind: 'article';
  number: number;
  label: string;
  text: string;
}

type LineContent =
  | Heading
  | ArticleStart
  | { kind: 'title'; text: string }
  | { kind: 'history'; text: string }
  | { kind: 'text'; text: string };

/** `at` is the line's place as path:line. */
export type Located<T> = T & { at: string };
export type SourceLine = Located<LineContent>;
type RawLine = Located<{ line: string }>;

const LEVEL_BY_UNIT = new Map<string, TocLevel>([
  ['编', 'part'],
  ['分编', 'subpart'],
  ['章', 'chapter'],
  ['节', 'section'],
]);
const NUMERAL = '[零〇一二三四五六七八九十百千]+';
const HEADING = new RegExp(`^(第(${NUMERAL})(分编|编|章|节))(.+)$`);
const ARTICLE = new RegExp(`^\\*\\*(第(${NUMERAL})条)\\*\\*\\s*(.*)$`);
const INSERTED_ARTICLE = new RegExp(
  `^[*]*第${NUMERAL}条[*\\s]*之${NUMERAL}([*\\s]|$)`,
);
const BULLET = new RegExp(`^-\\s+(?=\\*\\*第|（${NUMERAL}）)`);
const BOLD_TITLE = /^\*\*([^第*][^*]*)\*\*$/;
const BRACKETED_HISTORY = /^(?:> *)?（(.{4}年.{1,2}月.{1,3}日.*通过.*)）$/;
const CONTENTS_HEADING = /^#+\s*目\s*录$/;
const CONTENTS_ENTRY = /^(- [^*]+|---)$/;
const UNNUMBERED_PART = /^[总分附]则$/;
const UNMARKED_LABEL = new RegExp(`^第${NUMERAL}(分编|编|章|节|条)(\\s|$)`);
const MARKUP_OR_DAMAGE = /[*#<>[\]|`_\\\p{Cc}\uFFFD]|&\w+;|^[-+:]/u;
const INVISIBLE = /\p{Cf}/gu;
const FRONT_MATTER_FENCE = '---';

export function failAt(at: string, problem: string): never {
  throw new Error(`${at}: ${problem}`);
}

export function failToPlace(at: string, text: string, reason: string): never {
  failAt(at, `cannot place "${text.slice(0, 30)}": ${reason}`);
}

function numberOf(numeral: string, at: string): number {
  return parseNumeral(numeral) ?? failAt(at, `${numeral} is not a number`);
}

// The count of # differs between files, so the level comes from the words.
function classifyHeading(words: string, at: string): LineContent {
  if (UNNUMBERED_PART.test(words)) {
    return {
      kind: 'heading',
      level: 'part',
      number: null,
      name: words,
      title: words,
    };
  }
  const [, label, numeral = '', unit = '', name = ''] =
    HEADING.exec(words) ?? [];
  const level = LEVEL_BY_UNIT.get(unit);
  if (!level) return { kind: 'title', text: words };
  const number = numberOf(numeral, at);
  return {
    kind: 'heading',
    level,
    number,
    name: plainText(name, at),
    title: `${label} ${name}`,
  };
}

function plainText(text: string, at: string): string {
  if (MARKUP_OR_DAMAGE.test(text)) {
    failToPlace(at, text, 'it holds markup or is not UTF-8');
  }
  if (UNMARKED_LABEL.test(text)) {
    failToPlace(at, text, 'a heading needs its # and an article its **');
  }
  return text;
}

function classify(line: string, at: string): LineContent {
  if (line.startsWith('#')) {
    return classifyHeading(line.replace(/^#+|\s/g, ''), at);
  }
  if (INSERTED_ARTICLE.test(line)) {
    failToPlace(
      at,
      line,
      "第…条之一 is not supported, since an article's number is an integer",
    );
  }
  const title = BOLD_TITLE.exec(line)?.[1];
  if (title) return { kind: 'title', text: title };
  const history = BRACKETED_HISTORY.exec(line)?.[1];
  if (history) return { kind: 'history', text: plainText(history, at) };
  const [, label, numeral = '', text = ''] = ARTICLE.exec(line) ?? [];
  if (!label) return { kind: 'text', text: plainText(line, at) };
  const number = numberOf(numeral, at);
  return { kind: 'article', number, label, text: plainText(text, at) };
}

function withoutFrontMatter(lines: RawLine[]): RawLine[] {
  const [first] = lines;
  if (first?.line !== FRONT_MATTER_FENCE) return lines;
  const end = lines.map(({ line }) => line).indexOf(first.line, 1);
  if (end < 0) failAt(first.at, 'the front matter never ends');
  return lines.slice(end + 1);
}

/** The list under 目录 only repeats the headings. */
function withoutContents(lines: RawLine[]): RawLine[] {
  let isContents = false;
  return lines.filter(({ line }) => {
    isContents = (isContents ? CONTENTS_ENTRY : CONTENTS_HEADING).test(line);
    return !isContents;
  });
}

/** The file's lines, classified, without blank ones, front matter and 目录. */
export function readLines({ path, text }: SourceFile): SourceLine[] {
  const lines = text
    .split('\n')
    .map((line, index) => ({
      line: line.replace(INVISIBLE, '').trim(),
      at: `${path}:${index + 1}`,
    }))
    .filter(({ line }) => line !== '');
  return withoutContents(withoutFrontMatter(lines)).map(({ line, at }) => ({
    ...classify(line.replace(BULLET, ''), at),
    at,
  }));
}
