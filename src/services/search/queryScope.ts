import type { Law } from '../../utils/entities';
import { normalize } from '../../utils/normalize';
import { isLatin } from './grams';

export interface QueryScope {
  /** The normalized terms that must all match. */
  terms: string[];
  /** The laws named beside those terms; empty when the terms apply to every law. */
  laws: Law[];
}

/** Splits a query into terms. A law's name narrows the other terms to that law; with none, it is a term itself. */
export function scopeOf(
  query: string,
  lawNamed: (term: string) => Law | undefined,
): QueryScope {
  const all = query
    .split(/[\s\u0085]+/)
    .map(normalize)
    .filter(term => term !== '');
  const terms = all.filter(term => !lawNamed(term));
  if (terms.length === 0) return { terms: all, laws: [] };
  const laws = all.flatMap(term => lawNamed(term) ?? []);
  return { terms, laws: [...new Set(laws)] };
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
