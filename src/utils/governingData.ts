import type { Lexicon } from './lexicon';

// The first three places in `titles` are no laws' titles.
/** Topics of the laws that the app holds. */
export const OUR_LAWS = 0;
/** Topics that ours do not weigh against, such as a sentence or a tax. */
export const DECISIVE = 1;
/** What our laws are asked for, such as damages, in any other law's setting. */
export const DEMANDS = 2;
export const FIRST_OTHER_LAW = 3;

/** The table in content/other-laws. */
export interface GoverningData {
  /** In the table's order, which settles ties. */
  titles: string[];
  /** The places in `titles` of the laws that answer demands themselves, as 保险法 does. */
  meetDemands: number[];
  /** Per topic, its law's place in `titles`, packed. */
  lawOfTopic: string;
  /** From a word to the sides that it is on, packed. Topic n needs a word from side 2n and one from 2n + 1. */
  words: Lexicon;
}
