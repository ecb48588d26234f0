/** @jest-environment node */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import index from '../../../src/db/generated/search-index.json';
import { SearchEngine } from '../../../src/services/search';
import { wordsAt } from '../../../src/utils/lexicon';
import { Library } from '../../../src/utils/statute/library';
import { describeRealText, statutes as all } from '../../../testing/statutes';
import { readEverydayWords } from './everydayWords';
import { indexStatutes } from './indexStatutes';
import { readSearchTerms } from './searchTerms';

const statutes = {
  ...all,
  meta: { ...all.meta, isSample: false },
  articles: all.articles.slice(0, 12),
};
const [first, second, third] = statutes.articles.map(article => article.id);
const { lawId, caption } = statutes.articles[0];
const root = mkdtempSync(join(tmpdir(), 'search-index-'));
afterAll(() => rmSync(root, { recursive: true }));

function build(terms, words = '老板 | 用人单位', needs = '', questions = '') {
  const dir = mkdtempSync(join(root, 'content-'));
  mkdirSync(join(dir, 'search-terms'));
  writeFileSync(join(dir, 'search-terms/law.txt'), terms);
  writeFileSync(join(dir, 'everyday-words.txt'), words);
  writeFileSync(join(dir, 'most-needed.txt'), needs);
  writeFileSync(join(dir, 'questions.txt'), questions);
  return indexStatutes(
    statutes,
    readSearchTerms(dir, statutes.articles),
    readEverydayWords(dir),
  );
}

const ask = (built, query) =>
  new SearchEngine(new Library(statutes), { ...index, ...built }).search({
    query,
    lawId: null,
    order: 'statute',
  });
const relatedIds = (built, query) =>
  ask(built, query).related.map(hit => hit.article.id);

test('a search term leads to its article, and is no text match', () => {
  const lines = statutes.articles.map(
    ({ id }) => `${id} | ${id === second ? '鸳鸯协议' : '普通名称'} | 平常事`,
  );
  expect(ask(build(lines.join('\n')), '鸳鸯协议')).toMatchObject({
    articles: [],
    related: [{ article: { id: second }, via: '鸳鸯协议' }],
  });
});

test('an article without terms is found by its caption', () => {
  const { articles, related } = ask(build(''), caption);
  expect([...articles, ...related.map(hit => hit.article)]).toContain(
    statutes.articles[0],
  );
});

test('files read the same however an editor saved them', () => {
  expect(
    build(
      `\ufeff# note\r\n\r\n${first}｜甲;乙 ； |丙；\r\n`,
      '\ufeff老板|用人单位\r\n',
    ),
  ).toEqual(build(`${first} | 甲；乙 | 丙`));
});

test('lines of the word table that share a word add up', () => {
  const { everydayWords } = build('', '老板 | 用人单位\n老板；老板娘 | 经营者');
  expect(wordsAt(everydayWords, '老板娘', 0).map(word => word.value)).toEqual([
    '经营者',
    '用人单位 经营者',
  ]);
});

test('of two equal articles, the more needed leads', () => {
  const terms = `${first} | - | 鸳鸯\n${second} | - | 鸳鸯`;
  expect(relatedIds(build(terms), '鸳鸯')).toEqual([first, second]);
  expect(relatedIds(build(terms, '', `${lawId} | 3 | 2`), '鸳鸯')).toEqual([
    second,
    first,
  ]);
});

test('a question lifts every article that answers it, and is not stored', () => {
  const terms = [first, second, third].map(id => `${id} | - | 养鸳鸯`);
  const question = `${lawId} | 鸳鸯飞走了怎么办 | 2-3`;
  const built = build(terms.join('\n'), '', '', question);
  const ids = relatedIds(built, '鸳鸯');
  expect(ids.slice(0, 2).sort()).toEqual([second, third]);
  expect(ids.slice(2)).toEqual([first]);
  expect(JSON.stringify(built)).not.toContain('飞走');
});

test.each([
  [`${lawId} | 4 | 1`, 'the level must be 1, 2 or 3'],
  [`${lawId} | 1 | 1-2；2`, `${second} already has a level`],
  [`${lawId} | 1 | 3-2`, '"3-2" is neither a number nor a range'],
  [`${lawId} | 1 | 9999`, `${lawId} has no article "9999"`],
])(
  'a bad list of numbers %# is refused with file and line',
  (needs, message) => {
    expect(() => build('', '', needs)).toThrow(`most-needed.txt:1: ${message}`);
  },
);

test.each([
  ['# note\nnone-1 | 甲 | 乙', 'law.txt:2: no article has the id "none-1"'],
  [
    `${first} | 甲 | 乙\n\n${first} | 丙 | 丁`,
    `law.txt:3: ${first} already has a line`,
  ],
  [
    `${first} | ${caption} | 乙`,
    `law.txt:1: "${caption}" is already the caption`,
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
    const without = all.articles.filter(
      (_, at) => !index.searchTerms[at].trim(),
    );
    expect(without.map(article => article.id)).toEqual([]);
  });

  test('is under 2 MB', () => {
    expect(Buffer.byteLength(JSON.stringify(index))).toBeLessThan(2e6);
  });
});
