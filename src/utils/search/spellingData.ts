import type { Lexicon } from '../text/lexicon';
import { numberAt, packNumber } from './packedNumbers';

export const FIRST_IDEOGRAPH = 0x4e00;
export const LAST_IDEOGRAPH = 0x9fa5;
/** Words of one character that stand beside a number, as in 第20条 and 7天. */
export const COUNTERS = ['第', '条', '款', '天', '年'];
const STEPS_PER_COST = 4;

/** How the words that the app knows sound. A sound is toneless pinyin, with v for ü. */
export interface SpellingData {
  syllables: string[];
  /** Per ideograph, the place of its usual sound in `syllables`, packed. */
  syllableOfIdeograph: string;
  /** From a sound to its words, packed. */
  words: Lexicon;
  /** Ordinary words that sound like a known one, such as 公式 beside 公示, joined by spaces. */
  homophones: string;
  /** Likewise, pairs that are correct only inside a sentence, such as 为约 in 视为约定. */
  neighbours: string;
  /** Words that are never corrected, each with the statutes' word that it is easily taken for, if any. */
  lookAlikes: Lexicon;
}

export interface KnownWord {
  word: string;
  /** The negative log of its frequency. */
  cost: number;
  /** People search for it as a whole, as they do for 退货 and not for 已经. */
  isName: boolean;
}

/** Words are joined by spaces. Before each stands one character: 2 × its cost in steps, plus 1 for a name. */
export function packWords(words: KnownWord[]): string {
  return words
    .map(
      ({ word, cost, isName }) =>
        packNumber(2 * Math.round(cost * STEPS_PER_COST) + Number(isName)) +
        word,
    )
    .join(' ');
}

export function unpackWords(packed: string): KnownWord[] {
  return packed.split(' ').map(entry => ({
    word: entry.slice(1),
    cost: (numberAt(entry, 0) >> 1) / STEPS_PER_COST,
    isName: numberAt(entry, 0) % 2 === 1,
  }));
}
