import { gramsOf } from './grams';
import type { Question } from './question';

/** Evidence is the best article's score times the question's familiarity. */
const MIN_EVIDENCE = 15;
/** Familiarity is that of the best stretch this long, so that detail around it cannot lower it. */
const STRETCH = 4;
/** A word of the word table is as familiar as one that this many articles hold. */
const TABLE_WORD_COUNT = 30;
/** A rare term counts as found when one article earns this share of its weight. */
const MIN_SHARE_OF_RARE_TERM = 0.25;

/** The mean, over a stretch of the subject's characters, of the log of how many articles hold the word that each is in. */
function familiarity({ subject, translations, clues }: Question): number {
  const counts = new Map<string, number>();
  const note = (word: string, count: number): void =>
    word
      .split('')
      .forEach(char =>
        counts.set(char, Math.max(count, counts.get(char) ?? 0)),
      );
  clues.forEach(({ text, isSubject, isTyped, list }) => {
    if (isSubject && isTyped) note(text, list.count);
  });
  translations.forEach(({ everyday }) => note(everyday, TABLE_WORD_COUNT));
  const logs = subject.split('').map(char => Math.log1p(counts.get(char) ?? 0));
  let sum = 0;
  const sums = logs.map((log, at) => (sum += log - (logs[at - STRETCH] ?? 0)));
  return Math.max(...sums) / Math.min(STRETCH, logs.length);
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
  const { subject, translations } = question;
  return (
    bestScore * familiarity(question) >= MIN_EVIDENCE ||
    translations.some(({ everyday }) => everyday === subject) ||
    isRareTerm(question, bestScore)
  );
}
