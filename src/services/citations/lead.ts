// Reads the words between a number and the name or number before it.
import type { LawNames } from './lawNames';
import { lettersOf } from './page';
import type { Source } from './source';
import { qualifiersEnding, versionOf, type Version } from './versions';
import {
  CITING_VERB,
  LAW_ENDING,
  NOT_A_LAW,
  OFFICIAL_ENDING,
  PAPER_ENDING,
} from './vocabulary';

export interface Lead {
  /** The words of the number's own clause, without the particles and notes that end them. */
  words: string;
  /** 该法 and 本法 point back at a law. */
  pointer?: 'named' | 'inForce';
  /** 原第71条, 新法第15条 */
  version?: Version;
  /** The words end as a title does. Unless it is a law's ending, a topic may end so too. */
  title?: { source: Source; length: number; isLaw: boolean };
}

const FILLER = /(?:\([^()]*\)|当中|里面|,其中?|[的中里之内在于 》〉>”"*(【])*$/;
const CLAUSE = /[^,;:。!?、“”"()【】]*$/;
const SERIAL = /[一二三四五六1-6]$/;
const POINTER =
  /(?:([该此]|(?:^|[^合])同|[上前]述|这部)|(?:^|[^基根日成资文版])本)法典?$/;
/** What a law is said to do before its number comes: 种子法关于赔偿的第73条, 种子法规定，第73条. */
const PREDICATE =
  /(法|条例|解释)(?:中?(?:关于|有关|对)[^,;。]*|的?规定[,:]?|:)$/;
/** Everything up to the last word that is no part of a title. */
const BEFORE_A_TITLE = new RegExp(
  `^(?:.*${CITING_VERB}(?=..))?(?:以及|或者|[了的和及与或在是即但而])*(?=..)`,
);
const LONGEST_TITLE = 24;
const BETWEEN_NAME_AND_NUMBER =
  /当中|里面|条文|法条|全文|原文|部分|如下|(?:有关|相关|明确)?规定|[的中里之内在于其]/g;

function titleEnding(words: string): Lead['title'] {
  const ending = words.replace(SERIAL, '').slice(-6);
  const isLaw = LAW_ENDING.test(ending) && !NOT_A_LAW.test(ending);
  const isPaper = PAPER_ENDING.test(ending);
  if (!isLaw && !isPaper && !OFFICIAL_ENDING.test(ending)) return undefined;
  // Where the title starts is a guess, so a notice quotes the words and gives them no 《》.
  const name = words.replace(BEFORE_A_TITLE, '');
  const shown =
    name.length > LONGEST_TITLE ? `…${name.slice(-LONGEST_TITLE)}` : name;
  const source: Source = isPaper
    ? { kind: 'paper' }
    : { kind: 'other', name: `“${shown}”` };
  return { source, length: name.length, isLaw };
}

/** The law that some words name, to go by how they end. */
export function lawEnding(words: string): Source | undefined {
  const title = titleEnding(words);
  return title?.isLaw && !/解释$/.test(words) ? title.source : undefined;
}

export function lastClause(text: string): string {
  return text.slice(text.search(CLAUSE));
}

export function readLead(between: string): Lead {
  const words = lastClause(
    between.replace(PREDICATE, '$1').replace(FILLER, ''),
  );
  const pointer = POINTER.exec(words.slice(-5));
  if (pointer) return { words, pointer: pointer[1] ? 'named' : 'inForce' };
  const version = versionOf(
    qualifiersEnding(words.replace(/(?:法|条文|[改变]?[为是])$/, '')),
  );
  if (!version) return { words, title: titleEnding(words) };
  return {
    words,
    version,
    pointer: words.endsWith('法') ? 'named' : undefined,
  };
}

/** Nothing but particles, or a heading's name, parts a number from the name before it. */
export function isFiller(between: string, names: LawNames): boolean {
  if (/[。;、]/.test(between.slice(-1))) return false;
  const letters = lettersOf(between);
  const rest = letters.replace(BETWEEN_NAME_AND_NUMBER, '');
  return rest === '' || names.isHeading(rest) || names.isHeading(letters);
}
