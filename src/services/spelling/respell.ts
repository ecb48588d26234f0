import { COUNTERS, type SpellingData } from '../../utils/search/spellingData';
import { LETTER, readBySound, type Reading } from './readBySound';

const SPACE = /\s/;

/** English and gibberish that happen to be syllables (da ma ge) fall apart into single characters. */
function formsWords(changes: Reading[]): boolean {
  const words = changes.map(({ word }) => word);
  const inWords = words.filter(word => word.length > 1).join('');
  const singles = words.filter(
    word => word.length === 1 && !COUNTERS.includes(word),
  );
  return inWords.length > singles.length + 1;
}

/** Spaces between words part terms, but not from someone who puts one after every syllable. */
function joinWords(readings: Reading[]): string {
  const spacesSyllables = readings.some(({ keys }) =>
    keys.slice(0, -1).some(({ gap }) => SPACE.test(gap)),
  );
  return readings
    .map(({ keys, word }) => {
      const isSpaced = SPACE.test(keys[keys.length - 1]?.gap ?? '');
      const keepsSpace = !spacesSyllables || LETTER.test(word);
      return isSpaced && keepsSpace ? `${word} ` : word;
    })
    .join('');
}

/** The query to search instead of a folded one that is in pinyin or has a same-sound slip. */
export function respell(data: SpellingData, query: string): string | undefined {
  const readings = readBySound(data, query);
  const changes = readings.filter(({ typed, word }) => typed !== word);
  return formsWords(changes) ? joinWords(readings) : undefined;
}
