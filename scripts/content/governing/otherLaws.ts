import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { normalize } from '../../../src/utils/normalize';
import { readContentLines } from '../searchIndex/contentLines';

/** A query is on a topic when it holds a word from each side. */
export type Topic = [string[], string[]];

interface OtherLawTable {
  /** Ours first, then in the table's order. */
  topicsByTitle: Map<string, Topic[]>;
  /** Words that only happen to hold a topic's word, as 保险箱 does. */
  unrelated: string[];
}

// These stand in the table where a title would.
const OURS = '已收录';
const UNRELATED = '无关';

const FORMAT = 'title | topics';

/** Lines that share a title add up. */
export function readOtherLaws(contentDir: string): OtherLawTable {
  const dir = join(contentDir, 'other-laws');
  const table = new Map<string, Topic[]>([[OURS, []]]);
  const lines = readdirSync(dir)
    .filter(name => name.endsWith('.txt'))
    .sort()
    .flatMap(name => readContentLines(join(dir, name), FORMAT));
  for (const { columns, fail } of lines) {
    const [titles = [], entries = []] = columns;
    const wordsOf = (side: string): string[] =>
      side.split('/').map(written => {
        const word = normalize(written);
        return /^[a-z0-9]?$/.test(word)
          ? fail(`"${side.trim()}" has an empty or one-letter word`)
          : word;
      });
    const topics = entries.map((entry): Topic => {
      const [first = '', second = first, ...more] = entry.split('+');
      if (more.length > 0) fail(`"${entry}" has more than one +`);
      return [wordsOf(first), wordsOf(second)];
    });
    for (const title of titles) {
      table.set(title, [...(table.get(title) ?? []), ...topics]);
    }
  }
  const unrelated = table.get(UNRELATED)?.flat(2) ?? [];
  table.delete(UNRELATED);
  return { topicsByTitle: table, unrelated };
}
