/**
 * What the build prepares for search. It is nearly all packed strings, which
 * Hermes reads in place from the bytecode, so loading it costs next to nothing.
 */
export interface SearchIndexData {
  /** Every indexed ideograph and Latin word, commonest first, joined by spaces. */
  units: string;
  /** Per unit, the posting lists of the grams that start with it. See services/search/packing.ts. */
  rows: string[];
  /** Per article, one search term a line: as written, then after a tab as compared, if that differs. */
  searchTerms: string[];
  /** One everyday word a line, longest first, followed by its statutory words, joined by spaces. */
  everydayWords: string;
}
