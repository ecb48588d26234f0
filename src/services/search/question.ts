import type { Lexicon } from '../../utils/text/lexicon';
import {
  type Clue,
  findClues,
  TYPED_WEIGHT,
  type WeightedPhrase,
} from './clues';
import type { GramIndex } from './gramIndex';
import { phrasesOf } from './phrases';
import { ASPECT_WORD, QUESTION_WORD } from './questionWords';
import { translate } from './wordTable';

/** What a statutory word from the table weighs beside a word that was typed. */
const TRANSLATION_WEIGHT = 0.35;

/** A query in everyday words. */
export interface Question {
  /** What is left of it without punctuation, laws' names and question words. */
  phrases: string[];
  /** What is left of the phrases without aspect words. */
  subject: string[];
  clues: Clue[];
}

function without(words: RegExp, phrases: readonly string[]): string[] {
  return phrases
    .flatMap(phrase => phrase.split(words))
    .filter(part => part !== '');
}

/** The phrases that both models read: a text's, without laws' names and question words. */
export function askedIn(text: string): string[] {
  return without(QUESTION_WORD, phrasesOf(text));
}

function weigh(phrase: string, weight: number): WeightedPhrase {
  return { phrase, subject: without(ASPECT_WORD, [phrase]), weight };
}

export function readQuestion(
  query: string,
  lawNames: readonly string[],
  index: GramIndex,
  everydayWords: Lexicon,
): Question {
  const whole = lawNames.reduce(
    (parts, name) => parts.flatMap(part => part.split(name)),
    phrasesOf(query),
  );
  const translations = translate(everydayWords, whole.join('，'));
  const phrases = without(QUESTION_WORD, whole);
  const typed = phrases.map(phrase => weigh(phrase, TYPED_WEIGHT));
  const clues = findClues(index, [
    ...typed,
    ...translations.flatMap(({ statutory }) =>
      statutory.map(phrase =>
        weigh(phrase, TRANSLATION_WEIGHT / Math.sqrt(statutory.length)),
      ),
    ),
  ]);
  const subject = typed.flatMap(phrase => phrase.subject);
  return { phrases, subject, clues };
}
