import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { foldWidthAndCase, normalize } from '../../../src/utils/normalize';
import { readContentLines } from '../searchIndex/contentLines';

interface Topics {
  /** Each is enough alone. */
  words: string[];
  /** Each needs a word from both its sides. */
  pairs: [string[], string[]][];
}

interface OtherLawTable {
  /** Those of the marks first, then in the table's order. */
  topicsByTitle: Map<string, Topics>;
  /** Words that only happen to hold a topic's word, as 保险箱 does. */
  unrelated: string[];
  /** How the titles start of the laws that answer demands themselves. */
  meetDemands: string[];
}

// These stand in the table where a title would.
const OURS = '已收录';
const DECISIVE = '优先';
const DEMANDS = '诉求';
const MEETS_DEMANDS = '自有救济';
export const UNRELATED = '无关';

const FORMAT = 'title | topics';

/** Lines that share a title add up. */
export function readOtherLaws(contentDir: string): OtherLawTable {
  const dir = join(contentDir, 'other-laws');
  const table = new Map<string, Topics>(
    [OURS, DECISIVE, DEMANDS, MEETS_DEMANDS, UNRELATED].map(mark => [
      mark,
      { words: [], pairs: [] },
    ]),
  );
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
    for (const title of titles) {
      const topics = table.get(title) ?? {
        words: [foldWidthAndCase(title)],
        pairs: [],
      };
      table.set(title, topics);
      for (const entry of entries) {
        const [first = [], second, third] = entry.split('+').map(wordsOf);
        if (third) fail(`"${entry}" has more than one +`);
        if (second) topics.pairs.push([first, second]);
        else topics.words.push(...first);
      }
    }
  }
  const takeOut = (mark: string): string[] => {
    const words = table.get(mark)?.words ?? [];
    table.delete(mark);
    return words;
  };
  return {
    unrelated: takeOut(UNRELATED),
    meetDemands: takeOut(MEETS_DEMANDS),
    topicsByTitle: table,
  };
}
