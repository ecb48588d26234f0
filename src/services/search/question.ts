import type { Lexicon } from '../../utils/text/lexicon';
import {
  type Clue,
  findClues,
  TYPED_WEIGHT,
  type WeightedPhrase,
} from './clues';
import type { GramIndex } from './gramIndex';
import { distinctGrams, type Gram } from './grams';
import { phrasesOf } from './phrases';
import { ASPECT_WORD, QUESTION_WORD } from './questionWords';
import { translate } from './wordTable';

/** What a statutory word from the table weighs beside a word that was typed. */
const TRANSLATION_WEIGHT = 0.35;

/** A query in everyday words. */
export interface Question {
  /** What is left of it without punctuation, laws' names and question words. */
  phrases: string[];
  /** Their distinct grams. */
  grams: Gram[];
  /** What is left of the phrases without aspect words. */
  subject: string[];
  clues: Clue[];
}

/** Phrases hold no spaces, so spaces can part them. */
const partsOf = (spaced: string): string[] => spaced.split(' ').filter(Boolean);

function withoutQuestionWords(phrases: readonly string[]): string[] {
  return partsOf(phrases.join(' ').replace(QUESTION_WORD, ' '));
}

/** The phrases that both models read: a text's, without laws' names and question words. */
export function askedIn(text: string): string[] {
  return withoutQuestionWords(phrasesOf(text));
}

function weigh(phrase: string, weight: number): WeightedPhrase {
  return { phrase, subject: phrase.replace(ASPECT_WORD, ' '), weight };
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
  const phrases = withoutQuestionWords(whole);
  const typed = phrases.map(phrase => weigh(phrase, TYPED_WEIGHT));
  const weighted = typed.concat(
    translations.flatMap(({ statutory }) =>
      statutory.map(phrase =>
        weigh(phrase, TRANSLATION_WEIGHT / Math.sqrt(statutory.length)),
      ),
    ),
  );
  const grams = distinctGrams(weighted.map(({ phrase }) => phrase));
  return {
    phrases,
    grams: grams.filter(gram => gram.phrase < phrases.length),
    subject: partsOf(typed.map(({ subject }) => subject).join(' ')),
    clues: findClues(index, weighted, grams),
  };
}
