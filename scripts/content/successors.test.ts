import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { editFile, makeProject } from '../../testing/contentFixtures';
import { describeEarlierText, earlierTexts } from '../../testing/statutes';
import { readSample } from './chooseSource';
import { sha256 } from './files';
import { parseLaw } from './parseLaw';
import { readEarlierLaws } from './successors';

function readEdited(right: string | RegExp, wrong: string) {
  const sample = readSample(makeProject('http://127.0.0.1/').contentDir);
  editFile(join(sample.aidsDir, 'successors.txt'), text =>
    text.replace(right, wrong),
  );
  const laws = sample.sources.map(source => parseLaw(source).law);
  return readEarlierLaws(sample, laws);
}

test('keeps the order of the numbers, however the line is spaced', () => {
  expect(readEdited(' | 3；4', '｜4; 3\r')).toMatchObject([
    { id: 'sample-candle-1995', successors: [[1], [4, 3], [5], [], [7]] },
  ]);
});

test.each([
  ['3；4', '3；11', ':3: sample-lantern has no article "11"'],
  ['3；4', '0', ':3: sample-lantern has no article "0"'],
  ['3；4', '3；none', ':3: sample-lantern has no article "none"'],
  ['3；4', '3 4', ':3: sample-lantern has no article "3 4"'],
  ['3；4', '3；3', ':3: a number is repeated'],
  ['3；4', '', ':3: expected'],
  [
    /.*-2 .*\n/,
    '',
    ':3: found sample-candle-1995-3, expected sample-candle-1995-2',
  ],
  [/.*-5 .*\n/, '', ' ends before the line of sample-candle-1995-5'],
  [/$/, 'sample-candle-1995-6 | 1', ':7: every earlier article already has'],
])('%s written as "%s" stops the build', (right, wrong, problem) => {
  expect(() => readEdited(right, wrong)).toThrow(`successors.txt${problem}`);
});

describeEarlierText('the earlier wording', () => {
  const key = join(__dirname, '../../../shared/statutes/earlier-articles.tsv');
  const testWithKey = process.env.CI || existsSync(key) ? test : test.skip;

  testWithKey(
    'has the digests of the answer key, in all 1,565 articles',
    () => {
      const rows = Object.entries(earlierTexts).flatMap(([id, texts]) =>
        texts.map(
          (text, at) => `${id}-${at + 1}\t${sha256(text).slice(0, 16)}`,
        ),
      );
      const expected = readFileSync(key, 'utf8').trim().split('\n').slice(1);
      expect(rows).toHaveLength(1565);
      expect(rows.sort()).toEqual(expected.sort());
    },
  );
});
