import { numberAt } from '../../utils/search/packedNumbers';
import {
  FIRST_IDEOGRAPH,
  type SpellingData,
} from '../../utils/search/spellingData';

/** One character, and after it whatever parts a syllable of pinyin from its neighbour. */
const KEY =
  /[a-z][\s'‘’-]+(?=[a-z\u4e00-\u9fa5])|[\u4e00-\u9fa5]\s+(?=[a-z])|[^]/g;

/** A typed character and its place in the query's sound. */
export interface Key {
  char: string;
  gap: string;
  start: number;
  end: number;
}

/** Pinyin as a keyboard spells it: no tone marks, and v for ü. */
function plainLetters(query: string): string {
  return query.replace(/[à-ǜ]/g, letter =>
    letter.normalize('NFD').replace('u\u0308', 'v').charAt(0),
  );
}

/** The query with each ideograph as pinyin and no gaps between syllables. */
export function soundOut(
  { syllables, syllableOfIdeograph }: SpellingData,
  query: string,
): { sound: string; keys: Key[] } {
  let sound = '';
  const keys = (plainLetters(query).match(KEY) ?? []).map(typed => {
    const char = typed.charAt(0);
    const start = sound.length;
    const ideograph = char.charCodeAt(0) - FIRST_IDEOGRAPH;
    sound += syllables[numberAt(syllableOfIdeograph, ideograph)] ?? char;
    return { char, gap: typed.slice(1), start, end: sound.length };
  });
  return { sound, keys };
}
