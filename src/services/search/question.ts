import type { GramIndex, PostingList } from './gramIndex';
import { gramsOf } from './grams';
import { phrasesOf } from './phrases';
import { QUESTION_WORD } from './questionWords';
import type { Translation, WordTable } from './wordTable';

const UNIT_WEIGHT = 0.6;
const TRANSLATION_WEIGHT = 0.5;

/** A gram that ranking looks for. */
export interface Clue {
  text: string;
  isPair: boolean;
  /** What the gram adds to an article that is full of it. */
  weight: number;
  list: PostingList;
}

export interface Question {
  /** What is left of the query without punctuation and question words. */
  phrases: string[];
  translations: Translation[];
  /** Heaviest first. */
  clues: Clue[];
}

export function readQuestion(
  text: string,
  index: GramIndex,
  words: WordTable,
): Question {
  const whole = phrasesOf(text);
  const translations = whole.flatMap(phrase => words.translate(phrase));
  const phrases = whole
    .flatMap(phrase => phrase.split(QUESTION_WORD))
    .filter(phrase => phrase !== '');

  const clues = new Map<string, Clue>();
  const add = (phrase: string, share: number): void =>
    gramsOf(phrase).forEach(gram => {
      const gramText = gram.first + gram.second;
      const list = clues.has(gramText) ? undefined : index.list(gram);
      if (!list) return;
      const isPair = gram.second !== '';
      const rarity = Math.log((index.articleCount + 1) / (list.count + 0.5));
      const weight = share * rarity * (isPair ? 1 : UNIT_WEIGHT);
      clues.set(gramText, { text: gramText, isPair, weight, list });
    });
  phrases.forEach(phrase => add(phrase, 1));
  translations.forEach(({ statutory }) =>
    statutory.forEach(word => add(word, TRANSLATION_WEIGHT)),
  );
  return {
    phrases,
    translations,
    clues: [...clues.values()].sort((a, b) => b.weight - a.weight),
  };
}
