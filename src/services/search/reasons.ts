import type { Clue } from './clues';

const MAX_HIGHLIGHTED_WORDS = 3;
const MAX_REASONS = 32;

/** The heaviest clues that can explain a match: the user's own words on the subject. */
export function reasonsAmong(clues: readonly Clue[]): Clue[] {
  return clues
    .filter(clue => clue.isSubject && clue.isTyped)
    .slice(0, MAX_REASONS);
}

/** Extends a clue along its phrase for as long as the text has it: 押金 to 退还押金. */
function widen({ text: clue, phrase }: Clue, text: string): string {
  let start = phrase.indexOf(clue);
  let end = start + clue.length;
  while (end < phrase.length && text.includes(phrase.slice(start, end + 1))) {
    end += 1;
  }
  while (start > 0 && text.includes(phrase.slice(start - 1, end))) start -= 1;
  return phrase.slice(start, end);
}

/** The words to highlight in a text, given what `reasonsAmong` chose. */
export function wordsInText(clues: readonly Clue[], text: string): string[] {
  const words: string[] = [];
  clues.some(clue => {
    if (text.includes(clue.text) && !words.some(w => w.includes(clue.text))) {
      words.push(widen(clue, text));
    }
    return words.length === MAX_HIGHLIGHTED_WORDS;
  });
  return words;
}
