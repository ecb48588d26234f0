import type { Span } from '../../utils/entities';
import { normalize } from '../../utils/normalize';
import type { LawNames, Named } from './lawNames';
import {
  isOtherVersion,
  lastWord,
  readPrefix,
  readSuffix,
  type Qualifiers,
} from './qualifiers';
import type { Source } from './source';
import {
  BEFORE_A_NAME,
  FORMER_LAW,
  NOT_A_DOCUMENT,
  SAME_LAW,
} from './vocabulary';

/** The name of a law or other document, with its closing brackets and notes. */
export interface Mention extends Span {
  /** `same` is 该法 and `former` is 旧法: both point back at the law named before. */
  source: Source | 'same' | 'former';
}

const MAX_NAME_LENGTH = 60;

/** The name that ends the text, for a notice. */
export function nameEnding(text: string): string {
  const tail = text.slice(-MAX_NAME_LENGTH);
  const title = /《([^《》]*(?:《[^《》]*》[^《》]*)?)》$/.exec(tail)?.[1];
  const english = /(?:[a-z]+ ){0,3}[a-z]+$/.exec(tail)?.[0];
  if (english)
    return english.replace(/^.*\b(?:the|of|and|under) /, '').toUpperCase();
  return (
    title ??
    lastWord(tail.replace(/[《》〈〉<>]/g, '')).replace(BEFORE_A_NAME, '')
  );
}

function sourceOf(named: Named, name: string, read: Qualifiers): Source {
  const { foreign, glued } = read;
  const written = (words: string): string =>
    /^[a-z]/.test(name)
      ? `${words.trim()} ${name}`.toUpperCase()
      : nameEnding(words + name);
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

function knownMention(
  text: string,
  name: Span,
  from: number,
  named: Named,
): Mention {
  const written = text.slice(name.start, name.end);
  const read = readPrefix(
    text.slice(from, name.start),
    /^[a-z]+$/.test(written),
  );
  const end = name.end + readSuffix(text.slice(name.end), read);
  return { start: name.start, end, source: sourceOf(named, written, read) };
}

function unknownMention(
  text: string,
  word: Span,
  from: number,
): Mention | null {
  const upTo = text.slice(Math.max(0, word.end - MAX_NAME_LENGTH), word.end);
  if (SAME_LAW.test(upTo)) return { ...word, source: 'same' };
  if (FORMER_LAW.test(upTo)) return { ...word, source: 'former' };
  const isLone = upTo.endsWith('法') && lastWord(upTo) === '法';
  if (
    isLone ||
    NOT_A_DOCUMENT.test(upTo) ||
    (upTo.endsWith('》') && word.start === from)
  )
    return null;
  const notes = readSuffix(text.slice(word.end), readPrefix('', false));
  const isTitle = text[word.end] === '》';
  const name = nameEnding(isTitle ? `${upTo}》` : upTo);
  return {
    start: word.start,
    end: word.end + notes,
    source: { kind: 'unheld', name },
  };
}

/**
 * Every document that the text names, in order.
 * `stops` are the ends of citations: no name reaches back over one, and 《第5条》 is no title.
 */
export function findMentions(
  text: string,
  names: LawNames,
  stops: Span[],
): Mention[] {
  const mentions: Mention[] = [];
  const { pattern } = names;
  let nextStop = 0;
  let from = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const span = { start: match.index, end: pattern.lastIndex };
    for (; (stops[nextStop]?.end ?? Infinity) <= span.start; nextStop += 1) {
      from = Math.max(from, stops[nextStop]?.end ?? 0);
    }
    const named = match[1] ? names.get(normalize(match[1])) : undefined;
    const mention = named
      ? knownMention(text, span, from, named)
      : unknownMention(text, span, from);
    if (!mention) continue;
    const last = mentions[mentions.length - 1];
    if (last && named && 'part' in named) {
      // 合同编 belongs to the code named before it, whichever that is.
      const { source } = last;
      const isHeld = typeof source !== 'string' && source.kind === 'held';
      mention.source = isHeld ? { ...source, ...named } : source;
    }
    mentions.push(mention);
    from = pattern.lastIndex = mention.end;
  }
  return mentions;
}

const LAW_NAME =
  /(?:法|法典|条例|解释|细则|草案|公约|纪要)$|^[A-Z ]+ (?:LAW|ACT|CODE)$|^GDPR$/;
const AFTER_A_LAW_NAME =
  /^(?:$|[^\u4e00-\u9fff]|规定|[的中里对和与关有怎是全])/;
const SHORT_NAME_LENGTH = 3;

/** With no article number after it, only a clear name is worth a notice: 劳动法, but not 这种搞法靠谱吗. */
export function namesALaw(text: string, { source, end }: Mention): boolean {
  if (typeof source === 'string' || source.kind !== 'unheld') return true;
  const { name } = source;
  if (
    !LAW_NAME.test(name) ||
    /^(?:法典|条例|(?:司法)?解释|细则|草案|公约|纪要)$/.test(name)
  )
    return false;
  return (
    name.length <= SHORT_NAME_LENGTH ||
    AFTER_A_LAW_NAME.test(text.slice(end, end + 2))
  );
}
