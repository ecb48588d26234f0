import { join } from 'node:path';
import { readContentLines } from '../searchIndex/contentLines';

const UNRELATED = '无关';

/** From a typed word to the statutes' word, or to nothing for a word that only hides another. */
export function readLookAlikes(contentDir: string): Map<string, string> {
  const lines = readContentLines(
    join(contentDir, 'look-alikes.txt'),
    "typed words | the statutes' word",
  );
  return new Map(
    lines.flatMap(({ columns: [typed = [], words = []], fail }) => {
      if (words.length > 1) fail('expected one word after "|"');
      const word = words.join('');
      return typed.map(each => [each, word === UNRELATED ? '' : word]);
    }),
  );
}
