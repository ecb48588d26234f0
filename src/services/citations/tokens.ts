import type { Span, TocLevel } from '../../utils/statute/entities';
import { CHINESE_NUMERAL_CHARS, parseNumeral } from '../../utils/numerals';

export type Unit = TocLevel | 'article' | 'paragraph' | 'item' | 'subitem';

type Sign =
  | 'ordinal'
  | 'previous'
  | 'inserted'
  | 'open'
  | 'close'
  | 'and'
  | 'comma'
  | 'to'
  | 'dot'
  | 'within'
  | 'word';

/** A `unit` follows its number (条); a `label` precedes it (§, Art.). */
type Meaning =
  | { kind: 'number'; value: number; isArabic: boolean }
  | { kind: 'unit' | 'label'; unit: Unit }
  | { kind: Sign };

export type Token = Span & Meaning;

const SPELLINGS: [Meaning, string][] = [
  [{ kind: 'ordinal' }, '第 弟'],
  [{ kind: 'previous' }, '前条'],
  [{ kind: 'unit', unit: 'part' }, '编 篇'],
  [{ kind: 'unit', unit: 'subpart' }, '分编'],
  [{ kind: 'unit', unit: 'chapter' }, '章'],
  [{ kind: 'unit', unit: 'section' }, '节'],
  [{ kind: 'unit', unit: 'article' }, '条'],
  [{ kind: 'unit', unit: 'paragraph' }, '款'],
  [{ kind: 'unit', unit: 'item' }, '项'],
  [{ kind: 'unit', unit: 'subitem' }, '目 句'],
  [{ kind: 'label', unit: 'part' }, 'book'],
  [{ kind: 'label', unit: 'chapter' }, 'chapter chapters ch'],
  [{ kind: 'label', unit: 'section' }, 'section sections sec'],
  [{ kind: 'label', unit: 'article' }, '§ art arts article articles'],
  [{ kind: 'label', unit: 'paragraph' }, '¶ para paras paragraph paragraphs'],
  [{ kind: 'label', unit: 'item' }, 'item items subparagraph'],
  [{ kind: 'open' }, '( [ 【 〔'],
  [{ kind: 'close' }, ') ] 】 〕'],
  [{ kind: 'and' }, '、 / \\ & + 和 及 与 或 跟 以及 或者 还有 and or'],
  [{ kind: 'comma' }, ', ;'],
  [{ kind: 'to' }, '至 到 - ‐ – — ― − ─ ~ 〜 to through'],
  [{ kind: 'dot' }, '.'],
  [{ kind: 'within' }, '的 中 之 里'],
];

const LEXICON = new Map(
  SPELLINGS.flatMap(([meaning, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, meaning] as const),
  ),
);

const NUMERAL = `[${CHINESE_NUMERAL_CHARS}]`;
const DATE = '(?:19|20)\\d\\d(?:[-./]\\d\\d?){1,2}(?!\\d)';
const FRACTION = '\\d/\\d(?![\\d\\s]*[条款项/])|\\d\\.\\d+(?![\\d条])';
/** Words that only look like a unit, and things that 条 counts: 第三条狗. */
const NOT_A_UNIT =
  '前?条(?:件|狗|鱼|命|路|街|线|河|船|腿|烟|龙|裤|裙|毛巾|项链|道路|短信|微信|消息|评论|差评|视频|朋友圈)' +
  '|前条[款例]|章程|节[课日假]|编[号辑]|篇[文论]|项目';

const LEXEME = new RegExp(
  [
    `(${DATE}|${FRACTION}|${NOT_A_UNIT})`,
    `(1,\\d{3}(?![\\d,])|\\d+|${NUMERAL}+)`,
    `(之(?:${NUMERAL}+|\\d+)(?!${NUMERAL}|[\\d款项般]))`,
    '([a-z]+)\\.?',
    '前条|分编|以及|或者|还有|\\S',
  ].join('|'),
  'g',
);

function meaningOf(match: RegExpExecArray): Meaning {
  const [lexeme, lookAlike, numeral, inserted, latin] = match;
  if (lookAlike) return { kind: 'word' };
  if (inserted) return { kind: 'inserted' };
  if (!numeral) return LEXICON.get(latin ?? lexeme) ?? { kind: 'word' };
  // 两条 counts two things; it never names the second.
  const value =
    numeral === '两' && match.input[match.index - 1] !== '第'
      ? null
      : parseNumeral(numeral.replace(',', ''));
  return value === null
    ? { kind: 'word' }
    : { kind: 'number', value, isArabic: /^\d/.test(numeral) };
}

/** Splits half-width, lower-case text. White space yields no token, and a stretch of other words yields one. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match = LEXEME.exec(text); match; match = LEXEME.exec(text)) {
    const meaning = meaningOf(match);
    const end = match.index + match[0].length;
    const last = tokens[tokens.length - 1];
    if (meaning.kind === 'word' && last?.kind === 'word') last.end = end;
    else tokens.push({ ...meaning, start: match.index, end });
  }
  return tokens;
}
