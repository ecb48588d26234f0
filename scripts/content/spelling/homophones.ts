import type { SpellingData } from '../../../src/utils/search/spellingData';
import { characterPairs } from '../../../src/utils/text/characterPairs';
import { gb2312Rows } from '../variants';
import { segmentsOf } from './knownWords';
import { usualSound } from './sounds';

/** The first level of GB 2312. */
const COMMON_CHARACTERS = gb2312Rows(16, 55);

/** What one same-sound slip makes of the words of two characters. */
function slipsOf(words: Iterable<string>): Set<string> {
  const bySound = new Map<string, string[]>();
  for (const char of COMMON_CHARACTERS) {
    const sound = usualSound(char);
    bySound.set(sound, [...(bySound.get(sound) ?? []), char]);
  }
  const alike = (char: string): string[] => bySound.get(usualSound(char)) ?? [];
  return new Set(
    [...words]
      .filter(word => word.length === 2)
      .flatMap(([first = '', second = '']) => [
        ...alike(first).map(char => char + second),
        ...alike(second).map(char => first + char),
      ]),
  );
}

/** The pairs of characters that look like a slip for a known word, and yet are correct. */
export function findCorrectPairs(
  known: ReadonlySet<string>,
  names: string[],
  prose: string[],
): Pick<SpellingData, 'homophones' | 'neighbours'> {
  const pairsOfPhrases = [...names, ...prose].map(characterPairs);
  const anywhere = new Set(pairsOfPhrases.flat());
  const atEdges = new Set(
    pairsOfPhrases.flatMap(pairs => [pairs[0], pairs.at(-1)]),
  );
  const isWord = (pair: string): boolean =>
    atEdges.has(pair) || segmentsOf(pair).length === 1;
  const pick = (
    slips: Set<string>,
    isCorrect: (pair: string) => boolean,
  ): string =>
    [...slips].filter(slip => !known.has(slip) && isCorrect(slip)).join(' ');
  return {
    homophones: pick(slipsOf(known), isWord),
    neighbours: pick(
      slipsOf(names),
      pair => anywhere.has(pair) && !isWord(pair),
    ),
  };
}
