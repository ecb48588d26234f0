import { gramsOf } from './grams';
import type { Question } from './question';
import { OTHER_FIELD_WORD } from './questionWords';

/** Evidence is the best article's score times the question's familiarity. */
const MIN_EVIDENCE = 14;
const MIN_EVIDENCE_IN_OTHER_FIELD = 45;
/** A word of the word table is as familiar as one that this many articles hold. */
const TABLE_WORD_COUNT = 30;
/** A rare term counts as found when one article earns this share of its weight. */
const MIN_SHARE_OF_RARE_TERM = 0.25;

/** The mean, over the question's characters, of the log of how many articles hold the word that each is in. */
function familiarity({ phrases, translations, clues }: Question): number {
  const counts = new Map<string, number>();
  const note = (word: string, count: number): void =>
    word
      .split('')
      .forEach(char =>
        counts.set(char, Math.max(count, counts.get(char) ?? 0)),
      );
  clues.forEach(({ text, isWord, isTyped, list }) => {
    if (isWord && isTyped) note(text, list.count);
  });
  translations.forEach(({ everyday }) => note(everyday, TABLE_WORD_COUNT));
  const chars = phrases.join('').split('');
  const total = chars.reduce(
    (sum, char) => sum + Math.log1p(counts.get(char) ?? 0),
    0,
  );
  return total / chars.length;
}

/** 凶宅 and N+1 are unfamiliar, yet one article's search terms hold all of each. */
function isRareTerm({ phrases, clues }: Question, bestScore: number): boolean {
  const typed = clues.filter(clue => clue.isTyped);
  const known = new Set(typed.map(clue => clue.text));
  const weight = typed.reduce((sum, clue) => sum + clue.weight, 0);
  return (
    bestScore > weight * MIN_SHARE_OF_RARE_TERM &&
    phrases
      .flatMap(gramsOf)
      .every(({ first, second }) => known.has(first + second))
  );
}

/** Any text shares a few characters with some article; this tells a question for our laws from the rest. */
export function isOnTopic(question: Question, bestScore: number): boolean {
  const { phrases, translations } = question;
  const evidence = bestScore * familiarity(question);
  if (OTHER_FIELD_WORD.test(phrases.join(' '))) {
    return evidence >= MIN_EVIDENCE_IN_OTHER_FIELD;
  }
  return (
    evidence >= MIN_EVIDENCE ||
    translations.some(({ everyday }) => everyday === phrases.join('')) ||
    isRareTerm(question, bestScore)
  );
}
