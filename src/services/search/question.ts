import { type Clue, findClues } from './clues';
import type { GramIndex } from './gramIndex';
import { gramsOf } from './grams';
import { phrasesOf } from './phrases';
import { OTHER_FIELD_WORD, QUESTION_WORD } from './questionWords';
import type { Translation, WordTable } from './wordTable';

/** What a statutory word from the table weighs beside a word that was typed. */
const TRANSLATION_WEIGHT = 0.4;
/** A word is familiar when this many articles hold it. */
const FAMILIAR_COUNT = 3;
/** The least evidence, that is best score times familiar share, for a query to be about our laws. */
const MIN_EVIDENCE = 7;
const MIN_EVIDENCE_IN_OTHER_FIELD = 20;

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
    ...phrases.map(phrase => ({ phrase, weight: 1 })),
    ...translations.flatMap(({ statutory }) =>
      statutory.map(phrase => ({
        phrase,
        weight: TRANSLATION_WEIGHT / Math.sqrt(statutory.length),
      })),
    ),
  ]);
  return { phrases, translations, clues };
}

/** The share of the question's characters that lie in familiar words or in the word table's. */
function familiarShare({ phrases, translations, clues }: Question): number {
  const familiar = clues
    .filter(({ isWord, list }) => isWord && list.count >= FAMILIAR_COUNT)
    .map(clue => clue.text)
    .concat(translations.map(({ everyday }) => everyday));
  const covered = new Set(familiar.join('').split(''));
  const chars = phrases.join('').split('');
  return chars.filter(char => covered.has(char)).length / chars.length;
}

/** True when the index or the word table knows all of it, as they do a rare term such as 凶宅. */
function isKnownThroughout({
  phrases,
  translations,
  clues,
}: Question): boolean {
  const known = new Set(clues.map(clue => clue.text));
  return phrases.every(
    phrase =>
      translations.some(({ everyday }) => everyday === phrase) ||
      gramsOf(phrase).every(({ first, second }) => known.has(first + second)),
  );
}

/** Any text shares a few characters with some article; this tells a question for our laws from the rest. */
export function isOnTopic(question: Question, bestScore: number): boolean {
  const evidence = bestScore * familiarShare(question);
  return OTHER_FIELD_WORD.test(question.phrases.join(' '))
    ? evidence >= MIN_EVIDENCE_IN_OTHER_FIELD
    : evidence >= MIN_EVIDENCE || isKnownThroughout(question);
}
