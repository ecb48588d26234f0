import type { Law, TocNode } from '../../utils/statute/entities';
import { wordsOf } from '../../utils/text/figures';
import { normalize } from '../../utils/text/normalize';
import { isLatin } from './grams';

export interface QueryScope {
  /** The normalized terms that must all match. */
  terms: string[];
  /** The laws named beside those terms; empty when the terms apply to every law. */
  laws: Law[];
  /** Likewise the headings cited beside them. */
  headings: TocNode[];
  /** The query without the terms that are laws' names, punctuation kept. */
  wording: string;
}

const LATIN_WORDS = /[a-z]+(?:\s+[a-z]+)+/g;

/**
 * Splits a folded, simplified query into terms. A law's name narrows the other
 * terms to that law; with no others, it is a term itself.
 */
export function scopeOf(
  query: string,
  lawNamed: (term: string) => Law | undefined,
): QueryScope {
  const words = wordsOf(
    query.replace(LATIN_WORDS, run =>
      lawNamed(normalize(run)) ? normalize(run) : run,
    ),
  ).map(word => ({ ...word, law: lawNamed(word.term) }));
  const others = words.filter(({ law }) => !law);
  const isNarrowed = others.length > 0;
  return {
    terms: [...new Set((isNarrowed ? others : words).map(({ term }) => term))],
    laws: isNarrowed ? [...new Set(words.flatMap(({ law }) => law ?? []))] : [],
    headings: [],
    wording: others.map(({ typed }) => typed).join(' '),
  };
}

/** Whether the scope takes in a law's articles from `first` to `last`. */
export function covers(
  { laws, headings }: QueryScope,
  lawId: string,
  first: number,
  last: number = first,
): boolean {
  return headings.length > 0
    ? headings.some(
        node =>
          node.lawId === lawId &&
          node.firstArticleNo <= first &&
          last <= node.lastArticleNo,
      )
    : laws.length === 0 || laws.some(law => law.id === lawId);
}

/** A query of one Latin letter or one digit is too little to search text for. */
export function isTooShort({ terms, laws }: QueryScope): boolean {
  const joined = terms.join('');
  return laws.length === 0 && joined.length === 1 && isLatin(joined);
}

/** The normalized names by which a law is found. */
export function namesOf(law: Law): string[] {
  return [law.title, law.shortTitle, law.abbreviation, ...law.aliases].map(
    normalize,
  );
}
