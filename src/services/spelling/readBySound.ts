import { wordsAt } from '../../utils/text/lexicon';
import {
  type KnownWord,
  type SpellingData,
  unpackWords,
} from '../../utils/search/spellingData';
import { changesLookAlike } from './lookAlikes';
import { nearNamesAt } from './nearSounds';
import { type Key, soundOut } from './sounds';

/** About 30 characters. A longer question has words enough to be found despite a slip. */
const MAX_SOUND_LENGTH = 100;
/** Costs are negative logs of frequencies. This is that of a character in no known word. */
const UNKNOWN_COST = 12;
const SLIP_COST = 2;
/** Each further character is another chance for two innocent neighbours to sound like a word. */
const SLIP_COST_PER_LOG_LENGTH = { name: 3, other: 6 };
/** So that lian is 立案, and not 连. */
const LONE_SYLLABLE_COST = 2;

export const LETTER = /[a-z]/;
const IDEOGRAPHS = /[\u4e00-\u9fa5]/g;

/** Some keys of the query, and the word that they are taken for. */
export interface Reading {
  keys: Key[];
  typed: string;
  word: string;
}

/** The cheapest way to read the query up to some key. */
interface Path {
  readings: Reading[];
  cost: number;
}

/** How unlikely it is that a word was typed so, in a query of this many ideographs. */
function typingCost(
  data: SpellingData,
  typed: string,
  { word, isName }: KnownWord,
  queryLength: number,
): number {
  if (typed === word) return 0;
  const ideographs = typed.match(IDEOGRAPHS) ?? [];
  const slips = ideographs.filter(char => !word.includes(char)).length;
  if (slips === 0 && LETTER.test(typed)) {
    return word.length === 1 ? LONE_SYLLABLE_COST : 0;
  }
  const rest = queryLength - ideographs.length;
  const isSlip =
    slips > 0 &&
    slips <= ideographs.length / 2 &&
    !data.homophones.includes(typed) &&
    (rest === 0 || !data.neighbours.includes(typed)) &&
    !changesLookAlike(data, typed, word);
  if (!isSlip) return Infinity;
  const perLogLength = SLIP_COST_PER_LOG_LENGTH[isName ? 'name' : 'other'];
  return slips * (SLIP_COST + perLogLength * Math.log1p(rest));
}

/** A letter of a longer Latin word, unlike the n of n+1. */
function isInLatinWord(keys: Key[], at: number): boolean {
  const joinsNext = (place: number): boolean =>
    keys[place]?.gap === '' &&
    LETTER.test(keys[place].char) &&
    LETTER.test(keys[place + 1]?.char ?? '');
  return joinsNext(at) || joinsNext(at - 1);
}

/** The likeliest known words that sound like the query (Viterbi); none when some letters spell no word. */
export function readBySound(data: SpellingData, query: string): Reading[] {
  if (query.length > MAX_SOUND_LENGTH) return [];
  const { sound, keys } = soundOut(data, query);
  if (sound.length > MAX_SOUND_LENGTH) return [];
  const chars = keys.map(key => key.char).join('');
  const ideographCount = chars.match(IDEOGRAPHS)?.length ?? 0;
  const keysUpTo = new Map(keys.map(({ end }, at) => [end, at + 1]));
  const paths: Path[] = [{ readings: [], cost: 0 }];

  keys.forEach(({ char, start }, from) => {
    const path = paths[from];
    if (!path) return;
    const offer = (to: number, known: KnownWord): void => {
      const bar = paths[to]?.cost ?? Infinity;
      if (path.cost + known.cost >= bar) return;
      const typed = chars.slice(from, to);
      const cost =
        path.cost + known.cost + typingCost(data, typed, known, ideographCount);
      if (cost >= bar) return;
      const reading = { keys: keys.slice(from, to), typed, word: known.word };
      paths[to] = { readings: path.readings.concat(reading), cost };
    };
    if (!isInLatinWord(keys, from)) {
      offer(from + 1, { word: char, cost: UNKNOWN_COST, isName: false });
    }
    wordsAt(data.words, sound, start).forEach(({ end, value }) => {
      const to = keysUpTo.get(end);
      if (to === undefined) return;
      const words = unpackWords(value);
      const typed = chars.slice(from, to);
      const asTyped = words.find(({ word }) => word === typed);
      (asTyped ? [asTyped] : words).forEach(known => offer(to, known));
    });
    nearNamesAt(data.words, sound, start).forEach(({ end, name }) => {
      const to = keysUpTo.get(end);
      // Two ideographs that only nearly sound like a name are mostly a word of their own.
      if (to !== undefined && to - from > 2) offer(to, name);
    });
  });
  return paths[keys.length]?.readings ?? [];
}
