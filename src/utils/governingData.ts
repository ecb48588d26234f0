import type { Lexicon } from './lexicon';

/** Numbers are packed one to a character, from this code up. */
export const FIRST_CODE = 0x100;
/** The place in `titles` of the laws that the app holds. */
export const OUR_LAWS = 0;

/** The table in content/other-laws, packed. */
export interface GoverningData {
  /** In the table's order, which settles ties. */
  titles: string[];
  /** Per topic, its law's place in `titles`. */
  lawOfTopic: string;
  /**
   * From a word to the sides that it is on. Topic n has the sides 2n and 2n + 1, and needs a word from each.
   * A word on no side only hides the words inside it.
   */
  words: Lexicon;
}
