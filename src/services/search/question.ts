import { type Clue, findClues, TYPED_WEIGHT } from './clues';
import type { GramIndex } from './gramIndex';
import { phrasesOf } from './phrases';
import { QUESTION_WORD } from './questionWords';
import type { Translation, WordTable } from './wordTable';

/** What a statutory word from the table weighs beside a word that was typed. */
const TRANSLATION_WEIGHT = 0.4;

/** A query in everyday words. */
export interface Question {
  /** What is left of it without punctuation, laws' names and question words. */
  phrases: string[];
  translations: Translation[];
  clues: Clue[];
}

export function readQuestion(
  query: string,
  lawNames: readonly string[],
  index: GramIndex,
  words: WordTable,
): Question {
  const whole = lawNames.reduce(
    (parts, name) => parts.flatMap(part => part.split(name)),
    phrasesOf(query),
  );
  const translations = [
    ...new Set(whole.flatMap(phrase => words.translate(phrase))),
  ];
  const phrases = whole
    .flatMap(phrase => phrase.split(QUESTION_WORD))
    .filter(phrase => phrase !== '');
  const clues = findClues(index, [
    ...phrases.map(phrase => ({ phrase, weight: TYPED_WEIGHT })),
    ...translations.flatMap(({ statutory }) =>
      statutory.map(phrase => ({
        phrase,
        weight: TRANSLATION_WEIGHT / Math.sqrt(statutory.length),
      })),
    ),
  ]);
  return { phrases, translations, clues };
}
