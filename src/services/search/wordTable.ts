import { type Lexicon, wordsAt } from '../../utils/lexicon';
import { isLatin } from './grams';

export interface Translation {
  everyday: string;
  statutory: string[];
}

/** True between two letters of one Latin word, so that "app" is not found in "apple". */
function splitsWord(phrase: string, at: number): boolean {
  return (
    at > 0 &&
    at < phrase.length &&
    isLatin(phrase.charAt(at - 1)) &&
    isLatin(phrase.charAt(at))
  );
}

/** The everyday words in a phrase, but for those inside a longer one, with the statutes' words for each. */
export function translate(table: Lexicon, phrase: string): Translation[] {
  const found: Translation[] = [];
  let coveredTo = 0;
  for (let start = 0; start < phrase.length; start++) {
    const longest = wordsAt(table, phrase, start).find(
      word => !splitsWord(phrase, word.start) && !splitsWord(phrase, word.end),
    );
    if (longest && longest.end > coveredTo) {
      coveredTo = longest.end;
      found.push({
        everyday: phrase.slice(start, coveredTo),
        statutory: longest.value.split(' '),
      });
    }
  }
  return found;
}
