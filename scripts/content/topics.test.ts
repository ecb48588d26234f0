import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { tempDir } from '../../testing/contentFixtures';
import { statutes } from '../../testing/statutes';
import type { Article } from '../../src/utils/statute/entities';
import { readTopics } from './topics';

const IN_FORCE = '../shared/eval/in-force-2027.tsv';

const articles = ['a', 'b'].flatMap(law =>
  Array.from({ length: 9 }, (_, at) => ({ id: `${law}-${at + 1}` }) as Article),
);

function read(text: string) {
  const dir = tempDir();
  writeFileSync(join(dir, 'topics.txt'), text);
  return readTopics(dir, articles);
}

test('keeps the articles in the order written, across laws', () => {
  expect(read('甲 | 一 | b 3 1；a 2 | -\n乙 | 二 | - | 刑法；劳动法')).toEqual([
    {
      field: '甲',
      title: '一',
      articleIds: ['b-3', 'b-1', 'a-2'],
      otherLaws: [],
    },
    { field: '乙', title: '二', articleIds: [], otherLaws: ['刑法', '劳动法'] },
  ]);
});

test.each([
  ['甲 | 一 | a 10 | -', 'topics.txt:1: a has no article "10"'],
  ['甲 | 一 | a-1 | -', `"a-1" gives no article's number`],
  ['甲 | 一 | a 1；a 1 | -', 'an article repeats'],
  ['甲 | 一 | - | -', 'needs an article or another law'],
  ['甲 | 一 | a 1 2 3 4 5 6 7 8 9 | -', 'at most 8 articles'],
  ['甲 | 一 | - | 子法；丑法；寅法', 'at most 2 other laws'],
  ['甲 | 一 | a 1 | -\n乙 | 一 | a 2 | -', ':2: "一" already has a line'],
])('refuses %j', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

(existsSync(IN_FORCE) ? test : test.skip)(
  `every other law is in ${IN_FORCE}`,
  () => {
    const inForce = readFileSync(IN_FORCE, 'utf8').split(/\t.*\n/);
    const named = statutes.meta.topics.flatMap(topic => topic.otherLaws);
    expect(named.filter(title => !inForce.includes(title))).toEqual([]);
  },
);
