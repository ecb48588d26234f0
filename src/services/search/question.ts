import type { Lexicon } from '../../utils/lexicon';
import {
  type Clue,
  findClues,
  TYPED_WEIGHT,
  type WeightedPhrase,
} from './clues';
import type { GramIndex } from './gramIndex';
import { phrasesOf } from './phrases';
import { ASPECT_WORD, QUESTION_WORD } from './questionWords';
import { translate, type Translation } from './wordTable';

/** What a statutory word from the table weighs beside a word that was typed. */
const TRANSLATION_WEIGHT = 0.4;

/** A query in everyday words. */
export interface Question {
  /** What is left of it without punctuation, laws' names and question words. */
  phrases: string[];
  /** The phrases without their aspect words, run together. */
  subject: string;
  translations: Translation[];
  clues: Clue[];
}

function weigh(phrase: string, weight: number): WeightedPhrase {
  return { phrase, subject: phrase.split(ASPECT_WORD).join(' '), weight };
}

/** What is left of a text without question words and aspect words. */
export function subjectWordsOf(text: string): string[] {
  return phrasesOf(text)
    .flatMap(phrase => phrase.split(QUESTION_WORD))
    .flatMap(phrase => phrase.split(ASPECT_WORD));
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
  const translations = whole.flatMap(phrase =>
    translate(everydayWords, phrase),
  );
  const phrases = whole
    .flatMap(phrase => phrase.split(QUESTION_WORD))
    .filter(phrase => phrase !== '');
  const typed = phrases.map(phrase => weigh(phrase, TYPED_WEIGHT));
  // Alone, a word such as 30天 or 罚款 is what is sought, unless it asks.
  const [only, another] = typed;
  if (only?.subject.trim() === '' && !another && !/[多几]/.test(only.phrase)) {
    only.subject = only.phrase;
  }
  const subject = typed.flatMap(part => part.subject.split(' ')).join('');
  const clues = findClues(index, [
    ...typed,
    ...translations.flatMap(({ statutory }) =>
      statutory.map(phrase =>
        weigh(phrase, TRANSLATION_WEIGHT / Math.sqrt(statutory.length)),
      ),
    ),
  ]);
  return { phrases, subject, translations, clues };
}
