/** @jest-environment node */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import index from '../../../src/db/generated/search-index.json';
import { SearchEngine } from '../../../src/services/search';
import { Library } from '../../../src/utils/statute/library';
import { describeRealText, statutes as all } from '../../../testing/statutes';
import { buildSearchIndex } from '.';

const statutes = {
  ...all,
  meta: { ...all.meta, isSample: false },
  articles: all.articles.slice(0, 12),
};
const [first, second] = statutes.articles.map(article => article.id);
const root = mkdtempSync(join(tmpdir(), 'search-index-'));
afterAll(() => rmSync(root, { recursive: true }));

function build(terms, words = '老板 | 用人单位') {
  const dir = mkdtempSync(join(root, 'content-'));
  mkdirSync(join(dir, 'search-terms'));
  writeFileSync(join(dir, 'search-terms/law.txt'), terms);
  writeFileSync(join(dir, 'everyday-words.txt'), words);
  return buildSearchIndex(statutes, dir);
}

test('a search term leads to its article, and is no text match', () => {
  const lines = statutes.articles.map(
    ({ id }) => `${id} | ${id === second ? '鸳鸯协议' : '普通名称'} | 平常事`,
  );
  const engine = new SearchEngine(
    new Library(statutes),
    build(lines.join('\n')),
  );
  expect(
    engine.search({ query: '鸳鸯协议', lawId: null, order: 'statute' }),
  ).toMatchObject({
    articles: [],
    related: [{ article: { id: second }, via: '鸳鸯协议' }],
  });
});

test('articles without terms still build', () => {
  expect(build('').searchTerms).toEqual(Array(12).fill(''));
});

test('files read the same however an editor saved them', () => {
  expect(
    build(
      `\ufeff# note\r\n\r\n${first}｜甲;乙 ； |丙；\r\n`,
      '\ufeff老板|用人单位\r\n',
    ),
  ).toEqual(build(`${first} | 甲；乙 | 丙`));
});

test('lines of the word table that share a word add up, longest word first', () => {
  expect(
    build('', '老板 | 用人单位\n老板；老板娘 | 经营者').everydayWords,
  ).toBe('老板娘 经营者\n老板 用人单位 经营者');
});

test.each([
  ['# note\nnone-1 | 甲 | 乙', 'law.txt:2: no article has the id "none-1"'],
  [
    `${first} | 甲 | 乙\n\n${first} | 丙 | 丁`,
    `law.txt:3: ${first} already has a line`,
  ],
  [`${first} | 甲`, 'law.txt:1: expected "article id | usual names'],
  [`${first} | ； | 乙`, 'law.txt:1: expected "article id | usual names'],
  [
    Buffer.from([0xc0, 0xcf, 0xb0, 0xe5]),
    'law.txt:1: the file is not saved as UTF-8',
  ],
])('bad terms %# are refused with file and line', (terms, message) => {
  expect(() => build(terms)).toThrow(message);
});

test.each([
  [
    '老板 用人单位',
    'everyday-words.txt:1: expected "everyday words | statutory words"',
  ],
  ['\n？ | 用人单位', 'everyday-words.txt:2: "？" is only punctuation'],
])('a bad word table %# is refused with file and line', (words, message) => {
  expect(() => build('', words)).toThrow(message);
});

describeRealText('the shipped index', () => {
  test('has search terms for every article', () => {
    const without = all.articles.filter((_, at) => !index.searchTerms[at]);
    expect(without.map(article => article.id)).toEqual([]);
  });

  test('is under 1.5 MB', () => {
    expect(Buffer.byteLength(JSON.stringify(index))).toBeLessThan(1.5e6);
  });
});
