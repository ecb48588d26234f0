import type { GoverningData } from './governingData';
import type { Lexicon } from './lexicon';
import type { SpellingData } from './spellingData';
import type { EarlierTexts } from './statute/earlierLaws';

/** What text matching and ranking read. */
export interface ArticleIndexData {
  /** Every indexed ideograph and Latin word, commonest first, joined by spaces. */
  units: string;
  /** Per unit, the posting lists of the grams that start with it. See services/search/packing.ts. */
  rows: string[];
  /** Per article, each search term between line breaks: as written, then after a tab as compared, if that differs. */
  searchTerms: string[];
  /** From an everyday word to its statutory words, joined by spaces. */
  everydayWords: Lexicon;
  /** Per article, the number of its field: its 编, or its law where that has none. */
  fields: number[];
}

/**
 * What the build prepares for search. It is nearly all packed strings, which
 * Hermes reads in place from the bytecode, so loading it costs next to nothing.
 */
export interface SearchIndexData extends ArticleIndexData {
  governing: GoverningData;
  spelling: SpellingData;
  /** The normalized articles of each earlier law that has the name of today's, by which quotations are dated. */
  earlierWording?: EarlierTexts;
}
