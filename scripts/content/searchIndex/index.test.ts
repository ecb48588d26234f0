/** @jest-environment node */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import index from '../../../src/db/generated/search-index.json';
import { EvidenceFinder } from '../../../src/services/search/evidence';
import { GramIndex } from '../../../src/services/search/gramIndex';
import relevance from '../../../src/services/search/relevanceModel.json';
import { highest } from '../../../src/services/search/scores';
import { matchText } from '../../../src/services/search/textMatch';
import { wordsAt } from '../../../src/utils/text/lexicon';
import { Library } from '../../../src/utils/statute/library';
import { describeRealText, statutes as all } from '../../../testing/statutes';
import { readEverydayWords } from './everydayWords';
import { indexStatutes } from './indexStatutes';
import { readSearchTerms } from './searchTerms';
import { packTopicModel, readTopicWeights } from './topicWeights';

const statutes = {
  ...all,
  meta: { ...all.meta, isSample: false },
  articles: all.articles.slice(0, 12),
};
const [first, second, third] = statutes.articles.map(article => article.id);
const { lawId, caption } = statutes.articles[0];
const root = mkdtempSync(join(tmpdir(), 'search-index-'));
afterAll(() => rmSync(root, { recursive: true }));

function build(terms, words = '老板 | 用人单位', questions = '') {
  const dir = mkdtempSync(join(root, 'content-'));
  mkdirSync(join(dir, 'search-terms'));
  writeFileSync(join(dir, 'search-terms/law.txt'), terms);
  writeFileSync(join(dir, 'everyday-words.txt'), words);
  writeFileSync(join(dir, 'questions.txt'), questions);
  return indexStatutes(
    statutes,
    readSearchTerms(dir, statutes.articles),
    readEverydayWords(dir),
  );
}

const find = (built, query) =>
  new EvidenceFinder(new Library(statutes), new GramIndex(built), {
    ...built,
    topicModel: packTopicModel(statutes, []),
  }).find(query);
const rankedIds = (built, query) =>
  highest(find(built, query).scores, 12).map(at => statutes.articles[at].id);

test('a search term leads to its article, and is no text match', () => {
  const built = build(`${second} | 鸳鸯 | 平常事`);
  expect(rankedIds(built, '鸳鸯')).toEqual([second]);
  expect(matchText(new GramIndex(built), statutes.articles, ['鸳鸯'])).toEqual(
    [],
  );
});

test('an article without terms is found by its caption', () => {
  const [best] = rankedIds(build(''), caption);
  expect(all.articles.find(({ id }) => id === best).caption).toBe(caption);
});

test('the relevance model was fitted to the evidence that search gathers', () => {
  const { ofQuery, candidates } = find(build(''), caption);
  const inputs = ofQuery.concat(candidates[0].evidence);
  expect(relevance.hidden[0]).toHaveLength(inputs.length + 1);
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

test('a question lifts every article that answers it, and is not stored', () => {
  const terms = [first, second, third].map(id => `${id} | - | 养鸳鸯`);
  const question = `鸳鸯飞走了怎么办 | ${lawId} 2 3`;
  const built = build(terms.join('\n'), '', question);
  const ids = rankedIds(built, '鸳鸯');
  expect(ids.slice(0, 2).sort()).toEqual([second, third]);
  expect(ids.slice(2)).toEqual([first]);
  expect(JSON.stringify(built)).not.toContain('飞走');
});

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
    const terms = readSearchTerms('content', all.articles);
    expect(all.articles.filter(({ id }) => !terms.has(id))).toEqual([]);
  });

  test('has weights for every topic', () => {
    const fitted = readTopicWeights('content', all).map(row => row.title);
    expect(
      all.meta.topics.filter(({ title }) => !fitted.includes(title)),
    ).toEqual([]);
  });

  test('is under 2.5 MB', () => {
    expect(Buffer.byteLength(JSON.stringify(index))).toBeLessThan(2.5e6);
  });
});
