import { type Lexicon, wordsAt } from '../../utils/text/lexicon';
import { isLatin } from './grams';

interface Translation {
  everyday: string;
  statutory: string[];
}

/** True between two letters of one Latin word, so that "app" is not found in "apple". */
function splitsWord(text: string, at: number): boolean {
  return (
    at > 0 &&
    at < text.length &&
    isLatin(text.charAt(at - 1)) &&
    isLatin(text.charAt(at))
  );
}

/** The everyday words in a text, each once, but for those inside a longer one, with the statutes' words for each. */
export function translate(table: Lexicon, text: string): Translation[] {
  const found = new Map<string, string>();
  let coveredTo = 0;
  for (let start = 0; start < text.length; start++) {
    const longest = wordsAt(table, text, start).find(
      word => !splitsWord(text, word.start) && !splitsWord(text, word.end),
    );
    if (longest && longest.end > coveredTo) {
      coveredTo = longest.end;
      found.set(text.slice(start, coveredTo), longest.value);
    }
  }
  return Array.from(found, ([everyday, words]) => ({
    everyday,
    statutory: words.split(' '),
  }));
}
