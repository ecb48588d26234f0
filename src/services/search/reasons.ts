import type { Clue } from './clues';
import type { Question } from './question';

const MAX_HIGHLIGHTED_WORDS = 3;
const MAX_REASONS = 32;
/** A smaller share of a story is in an article by chance, and would lead past its rule. */
const MIN_SHARE = 0.15;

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

/** Finds the words to highlight in a text: the heaviest of the user's own words on the subject. */
export function reasonFinder({
  clues,
  subject,
}: Question): (text: string) => string[] {
  const reasons = clues
    .filter(clue => clue.isSubject && clue.isTyped)
    .slice(0, MAX_REASONS);
  const leastLength = MIN_SHARE * subject.join('').length;
  return text => {
    const words: string[] = [];
    reasons.some(clue => {
      if (text.includes(clue.text) && !words.some(w => w.includes(clue.text))) {
        words.push(widen(clue, text));
      }
      return words.length === MAX_HIGHLIGHTED_WORDS;
    });
    return words.join('').length >= leastLength ? words : [];
  };
}
