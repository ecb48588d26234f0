import { isLatin } from './grams';

export interface Translation {
  everyday: string;
  statutory: string[];
}

/** True between two letters of one Latin word, so that "app" is not found in "apple". */
function splitsWord(phrase: string, at: number): boolean {
  const around = at > 0 ? phrase.slice(at - 1, at + 1) : '';
  return around.length === 2 && around.split('').every(isLatin);
}

/** The table from everyday words to the statutes' words. */
export class WordTable {
  private readonly byFirstChar = new Map<string, Translation[]>();

  constructor(packed: string) {
    packed.split('\n').forEach(line => {
      const statutory = line.split(' ');
      const everyday = statutory.shift() ?? '';
      const known = this.byFirstChar.get(everyday.charAt(0)) ?? [];
      known.push({ everyday, statutory });
      this.byFirstChar.set(everyday.charAt(0), known);
    });
  }

  /** The table's words in a phrase, but for those inside a longer one. */
  translate(phrase: string): Translation[] {
    const found: Translation[] = [];
    let coveredTo = 0;
    for (let start = 0; start < phrase.length; start++) {
      const longest = this.byFirstChar
        .get(phrase.charAt(start))
        ?.find(
          ({ everyday }) =>
            phrase.startsWith(everyday, start) &&
            !splitsWord(phrase, start) &&
            !splitsWord(phrase, start + everyday.length),
        );
      if (longest && start + longest.everyday.length > coveredTo) {
        found.push(longest);
        coveredTo = start + longest.everyday.length;
      }
    }
    return found;
  }
}
