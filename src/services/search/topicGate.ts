import type { Question } from './question';

/** Evidence is the best article's score times the question's familiarity. */
const MIN_EVIDENCE = 11;
/** Familiarity is that of the best stretch this long, so that detail around it cannot lower it. */
const STRETCH = 4;
/** A word of the word table is as familiar as one that this many articles hold. */
const TABLE_WORD_COUNT = 30;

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
  const logs = subject
    .join('')
    .split('')
    .map(char => Math.log1p(counts.get(char) ?? 0));
  let sum = 0;
  const sums = logs.map((log, at) => (sum += log - (logs[at - STRETCH] ?? 0)));
  return Math.max(...sums) / Math.min(STRETCH, logs.length);
}

/** Any text shares a few characters with some article; this tells a question for our laws from the rest. */
export function isOnTopic(question: Question, bestScore: number): boolean {
  const { subject, translations } = question;
  return (
    bestScore * familiarity(question) >= MIN_EVIDENCE ||
    translations.some(({ everyday }) => everyday === subject.join(''))
  );
}
