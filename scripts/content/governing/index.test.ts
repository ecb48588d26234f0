/** @jest-environment node */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { findOtherLaws } from '../../../src/services/governing';
import { FIRST_OTHER_LAW } from '../../../src/utils/governingData';
import { CONTENT_DIR, tempDir } from '../../../testing/contentFixtures';
import { buildGoverning } from '.';
import { readOtherLaws } from './otherLaws';

const IN_FORCE = '../shared/eval/in-force.tsv';
const laws = [...readOtherLaws(CONTENT_DIR).topicsByTitle].slice(
  FIRST_OTHER_LAW,
);

function build(lines: string) {
  const dir = tempDir();
  mkdirSync(join(dir, 'other-laws'));
  writeFileSync(join(dir, 'other-laws/laws.txt'), lines);
  return buildGoverning(dir);
}

test('lines that share a title add up, and a line may have several titles', () => {
  const data = build('风筝法 | 放飞\n风筝法；灯笼法 | 竹骨/ＬＥＤ + 折断');
  expect(findOtherLaws(data, '放飞').titles).toEqual(['风筝法']);
  expect(findOtherLaws(data, 'led折断').titles).toEqual(['风筝法', '灯笼法']);
});

test.each([
  ['风筝法 | 竹骨 + 折断 + 赔偿', 'has more than one +'],
  ['风筝法 | 竹骨/ + 折断', 'has an empty or one-letter word'],
])('a malformed topic is refused with its place: %s', (line, problem) => {
  expect(() => build(`# 风筝\n${line}`)).toThrow('laws.txt:2');
  expect(() => build(line)).toThrow(problem);
});

test('each word that is enough alone names its law', () => {
  const data = buildGoverning(CONTENT_DIR);
  const lost = laws.flatMap(([title, { words }]) =>
    words.filter(word => !findOtherLaws(data, word).titles.includes(title)),
  );
  expect(lost).toEqual([]);
});

test('no unrelated word is also part of a topic, which would undo it', () => {
  const { topicsByTitle, unrelated } = readOtherLaws(CONTENT_DIR);
  const inTopics = new Set(
    [...topicsByTitle.values()].flatMap(({ words, pairs }) => [
      ...words,
      ...pairs.flat(2),
    ]),
  );
  expect(unrelated.filter(word => inTopics.has(word))).toEqual([]);
});

test('each entry of 自有救济 starts a title', () => {
  const unknown = readOtherLaws(CONTENT_DIR).meetDemands.filter(
    start => !laws.some(([title]) => title.startsWith(start)),
  );
  expect(unknown).toEqual([]);
});

(existsSync(IN_FORCE) ? test : test.skip)(
  `every title is in ${IN_FORCE}`,
  () => {
    const inForce = readFileSync(IN_FORCE, 'utf8').split(/\t.*\n/);
    expect(
      laws.map(([title]) => title).filter(title => !inForce.includes(title)),
    ).toEqual([]);
  },
);
