import { join } from 'node:path';
import { phrasesOf } from '../../../src/services/search/phrases';
import { readContentLines } from './contentLines';

/** Each everyday word with its statutory words, as queries spell them. Lines that share a word add up. */
export function readEverydayWords(contentDir: string): Map<string, string[]> {
  const table = new Map<string, string[]>();
  const lines = readContentLines(
    join(contentDir, 'everyday-words.txt'),
    'everyday words | statutory words',
  );
  for (const { columns, fail } of lines) {
    const [everyday = [], statutory = []] = columns.map(entries =>
      entries.map(
        entry =>
          phrasesOf(entry).join('') || fail(`"${entry}" is only punctuation`),
      ),
    );
    for (const word of everyday) {
      table.set(word, [...new Set([...(table.get(word) ?? []), ...statutory])]);
    }
  }
  return table;
}
