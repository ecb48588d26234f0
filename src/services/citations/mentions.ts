import type { Span } from '../../utils/statute/entities';
import { normalize } from '../../utils/normalize';
import type { LawNames, Named } from './lawNames';
import {
  isOtherVersion,
  noQualifiers,
  readPrefix,
  readSuffix,
  type Qualifiers,
} from './qualifiers';
import type { Source } from './source';
import { NOT_A_DOCUMENT, POINTERS } from './vocabulary';
import { lastWord, nameEnding } from './words';

/** The name of a law or other document, with its closing brackets and notes. */
export interface Mention extends Span {
  source: Source;
}

const LOOK_BACK = 60;
const LONGEST_ENDING = 5;
const LAW_NAME =
  /.(?:法|法典|条例|细则|草案|公约|纪要|[法典编]的?解释)$| (?:LAW|ACT|CODE)$|^GDPR$/;
const AFTER_A_LAW_NAME =
  /^(?:$|[^\u4e00-\u9fff]|规定|[的中里对和与关有怎是全一二三四五])/;
const SHORT_NAME_LENGTH = 3;

function sourceOf(named: Named, name: string, read: Qualifiers): Source {
  const { foreign, glued } = read;
  const written = (words: string): string =>
    nameEnding(/^[a-z]/.test(name) ? `${words} ${name}` : words + name);
  if (foreign) return { kind: 'unheld', name: written(foreign) };
  if ('repealed' in named) {
    return glued
      ? { kind: 'unheld', name: written(glued) }
      : { kind: 'repealed', name: named.repealed, by: named.by };
  }
  if (isOtherVersion(named.law, read))
    return { kind: 'otherVersion', law: named.law };
  const doubt = glued ? { words: glued, name: written(glued) } : undefined;
  return { kind: 'held', ...named, doubt };
}

/** What 该法, 新法 or 旧法 stands for, given the law named last. */
function pointedAt(
  pointer: (typeof POINTERS)[number]['to'],
  last: Source | undefined,
): Source {
  if (last && !('law' in last)) return last;
  const law = last?.law ?? null;
  const isFormer =
    pointer === 'former' ||
    (pointer === 'same' && last?.kind === 'otherVersion');
  if (!isFormer) return { kind: 'held', law };
  return law ? { kind: 'otherVersion', law } : { kind: 'unheld', name: '旧法' };
}

class MentionFinder {
  readonly mentions: Mention[] = [];
  private lastLaw?: Source;

  constructor(
    private readonly text: string,
    private readonly names: LawNames,
  ) {}

  /** `floor` is the end of the last citation, over which no name reaches back. */
  add(word: Span, isKnown: boolean, floor: number): Mention | undefined {
    const last = this.mentions[this.mentions.length - 1];
    const from = Math.max(floor, last?.end ?? 0);
    const mention = isKnown
      ? this.known(word, from, last)
      : this.unknown(word, from, floor);
    if (!mention) return undefined;
    this.mentions.push(mention);
    const { source } = mention;
    if (source.kind !== 'unheld' || /[法典]$/.test(source.name))
      this.lastLaw = source;
    return mention;
  }

  private known(
    { start, end }: Span,
    from: number,
    last?: Mention,
  ): Mention | undefined {
    const name = this.text.slice(start, end);
    const named = this.names.get(normalize(name));
    if (!named) return undefined;
    // The mark keeps the 55 of 消法55民法典 from passing for a year that opens the text.
    const before = (from > 0 ? '。' : '') + this.text.slice(from, start);
    const read = readPrefix(before, /^[a-z]+$/.test(name));
    const notes = readSuffix(this.text.slice(end), read);
    // 合同编 belongs to the code named before it, whichever that is.
    const code = 'part' in named && last?.end === from ? last.source : null;
    const source =
      code && (code.kind !== 'held' || code.doubt)
        ? code
        : sourceOf(named, name, read);
    return { start, end: end + notes, source };
  }

  private unknown(
    word: Span,
    from: number,
    floor: number,
  ): Mention | undefined {
    const { text } = this;
    const upTo = text.slice(Math.max(floor, word.end - LOOK_BACK), word.end);
    const ending = upTo.slice(-LONGEST_ENDING);
    const pointer = POINTERS.find(({ pattern }) => pattern.test(ending));
    if (pointer)
      return { ...word, source: pointedAt(pointer.to, this.lastLaw) };
    if (lastWord(ending) === '法' || NOT_A_DOCUMENT.test(ending))
      return undefined;
    if (upTo.endsWith('》') && from > 0) {
      // It closes 《民法典第5条》 or 《民法典 总则》, and no title of its own.
      const inner = normalize(upTo.slice(from - word.end));
      if (inner === '' || this.names.isHeading(inner)) return undefined;
    }
    const notes = readSuffix(text.slice(word.end), noQualifiers());
    const name = nameEnding(text[word.end] === '》' ? `${upTo}》` : upTo);
    return {
      start: word.start,
      end: word.end + notes,
      source: { kind: 'unheld', name },
    };
  }
}

/** Every document that the text names, in order. `citations` are the spans of its plain citations. */
export function findMentions(
  text: string,
  names: LawNames,
  citations: Span[],
): Mention[] {
  const finder = new MentionFinder(text, names);
  const { pattern } = names;
  let passed = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const word = { start: match.index, end: pattern.lastIndex };
    while ((citations[passed]?.end ?? Infinity) <= word.start) passed += 1;
    const mention = finder.add(
      word,
      !!match[1],
      citations[passed - 1]?.end ?? 0,
    );
    if (mention) pattern.lastIndex = mention.end;
  }
  return finder.mentions;
}

/**
 * The laws named by a text that cites nothing. Only a clear name counts: 劳动法,
 * but neither 这种搞法靠谱吗 nor the 民法典 of 民法典解释.
 */
export function namedSources(text: string, mentions: Mention[]): Source[] {
  return mentions
    .filter(({ source, end }, index) => {
      const next = mentions[index + 1];
      const isOurs = next?.source.kind === 'held' && !next.source.part;
      const goesOn =
        next &&
        !isOurs &&
        /^(?:司法|实施|的)?$/.test(text.slice(end, next.start));
      if (goesOn && text[end - 1] !== '》') return false;
      if (source.kind !== 'unheld') return true;
      const isClear =
        source.name.length <= SHORT_NAME_LENGTH ||
        AFTER_A_LAW_NAME.test(text.slice(end, end + 2));
      return (
        isClear && LAW_NAME.test(source.name) && source.name !== '司法解释'
      );
    })
    .map(({ source }) => source);
}
