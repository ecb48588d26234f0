import { type Lexicon, wordsAt } from '../../utils/text/lexicon';
import { type KnownWord, unpackWords } from '../../utils/search/spellingData';

/** Many speakers merge z, c and s with zh, ch and sh, and n with ng. */
const UNSURE_LETTER_AFTER = new Map([
  ['z', 'h'],
  ['c', 'h'],
  ['s', 'h'],
  ['n', 'g'],
]);
/** About eight characters, as each unsure letter is another search of the words. */
const MAX_SOUND_LENGTH = 26;
/** Fewer letters are too often English: size is no 死者. */
const MIN_NAME_LETTERS = 5;
const NEAR_SOUND_COST = 4;

interface NearName {
  /** Where it ends in the sound as typed. */
  end: number;
  name: KnownWord;
}

/** The names from `start` that would sound right with one unsure letter more or less. */
export function nearNamesAt(
  words: Lexicon,
  sound: string,
  start: number,
): NearName[] {
  if (sound.length > MAX_SOUND_LENGTH) return [];
  const found: NearName[] = [];
  const tryEdit = (at: number, typed: string, meant: string): void => {
    const edited = sound.slice(0, at) + meant + sound.slice(at + typed.length);
    wordsAt(words, edited, start).forEach(match => {
      const end = match.end - meant.length + typed.length;
      const holdsEdit = end >= at + typed.length;
      if (!holdsEdit || end - start < MIN_NAME_LETTERS) return;
      unpackWords(match.value).forEach(known => {
        const name = { ...known, cost: known.cost + NEAR_SOUND_COST };
        if (known.isName) found.push({ end, name });
      });
    });
  };
  for (let at = start + 1; at <= sound.length; at++) {
    const letter = UNSURE_LETTER_AFTER.get(sound.charAt(at - 1));
    if (!letter) continue;
    tryEdit(at, '', letter);
    if (sound[at] === letter) tryEdit(at, letter, '');
  }
  return found;
}
