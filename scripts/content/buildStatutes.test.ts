import { join } from 'node:path';
import {
  CONTENT_DIR,
  editFile,
  makeProject,
} from '../../testing/contentFixtures';
import { describeRealText, statutes } from '../../testing/statutes';
import { buildStatutes } from './buildStatutes';
import { readSample } from './chooseSource';
import { CONFIRMED_FILE } from './confirmedTexts';

const sample = readSample(CONTENT_DIR);
const built = buildStatutes(sample);
const edited = (before: string, after: string) =>
  JSON.parse(JSON.stringify(sample).replace(before, after));

test("gives the same bytes every time, in the laws' order and not the lock file's", () => {
  const again = buildStatutes({
    ...sample,
    sources: [...sample.sources].reverse(),
  });
  expect(JSON.stringify(again)).toBe(JSON.stringify(built));
  expect(built.meta).toMatchObject({ totalArticles: 16, isSample: true });
});

test('links the references', () => {
  const { text, references = [] } = built.articles.find(
    article => article.id === 'sample-kite-4',
  )!;
  expect(references).toMatchObject([
    { targets: [{ articleId: 'sample-kite-2', parts: [1] }] },
  ]);
  expect(text.slice(references[0]!.start, references[0]!.end)).toContain(
    '第二条第一项',
  );
});

test.each([
  ['the text', '三阵风', '两阵风'],
  ["a law's facts", '2004-04-04', '2004-04-05'],
])('contentVersion follows %s', (_, before, after) => {
  const aidsDir = makeProject('http://127.0.0.1/').contentDir;
  editFile(join(aidsDir, CONFIRMED_FILE), () => '');
  const source = { ...edited(before, after), aidsDir };
  expect(buildStatutes(source).meta.contentVersion).not.toBe(
    built.meta.contentVersion,
  );
});

test('stops at a changed text whose aids were not confirmed', () => {
  expect(() => buildStatutes(edited('三阵风', '两阵风'))).toThrow(
    /has changed.*sample-kite-3/s,
  );
});

describeRealText('the bundled asset', () => {
  test('holds 1,761 articles under 191 headings', () => {
    expect(statutes.laws.map(law => law.articleCount)).toEqual([
      1260, 74, 98, 63, 266,
    ]);
    expect(statutes.meta.totalArticles).toBe(1761);
    expect(statutes.articles).toHaveLength(1761);
    expect(statutes.tocNodes).toHaveLength(191);
  });

  test("each law's history ends on its adoption date", () => {
    for (const { history, adoptedOn } of statutes.laws) {
      const [year, month, day] = adoptedOn.split('-').map(Number);
      expect(history.at(-1)).toContain(`${year}年${month}月${day}日`);
    }
  });
});
