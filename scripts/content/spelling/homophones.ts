import { segmentsOf } from './knownWords';
import { usualSound } from './sounds';

/** The 3,755 commonest characters: the first level of GB 2312, in its rows 0xB0 to 0xD7 of 94 each. */
const COMMON_CHARACTERS = new TextDecoder('gbk').decode(
  Uint8Array.from(
    Array.from({ length: 3755 }, (_, at) => [
      0xb0 + Math.floor(at / 94),
      0xa1 + (at % 94),
    ]).flat(),
  ),
);

/** Pairs that are one slip from a known word, and yet correct: the phrases hold them, or the segmenter's dictionary does. */
export function homophonesOf(
  known: ReadonlySet<string>,
  phrases: string[],
): string[] {
  const pairs = new Set(
    phrases.flatMap(phrase =>
      Array.from(phrase, (_, at) => phrase.slice(at, at + 2)),
    ),
  );
  const bySound = new Map<string, string[]>();
  for (const char of COMMON_CHARACTERS) {
    const sound = usualSound(char);
    bySound.set(sound, [...(bySound.get(sound) ?? []), char]);
  }
  const alike = (char: string): string[] => bySound.get(usualSound(char)) ?? [];
  const slips = [...known]
    .filter(word => word.length === 2)
    .flatMap(([first = '', second = '']) => [
      ...alike(first).map(char => char + second),
      ...alike(second).map(char => first + char),
    ]);
  return [...new Set(slips)].filter(
    slip =>
      !known.has(slip) && (pairs.has(slip) || segmentsOf(slip).length === 1),
  );
}
