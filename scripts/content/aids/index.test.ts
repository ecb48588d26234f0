/** @jest-environment node */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Statutes } from '../../../src/utils/statute/entities';
import { tempDir } from '../../../testing/contentFixtures';
import { addAids } from '.';

const LAWS = [
  { id: 'a', shortTitle: '甲法' },
  { id: 'b', shortTitle: '纸灯法' },
];
const NODES = [
  { id: 'a-part', level: 'part', parentId: null },
  { id: 'a-one', level: 'chapter', parentId: 'a-part' },
  { id: 'a-two', level: 'chapter', parentId: 'a-part' },
  { id: 'a-end', level: 'part', parentId: null },
  { id: 'b-one', level: 'chapter', parentId: null },
];
const SECTIONS = {
  'a-1': 'a-one',
  'a-2': 'a-one',
  'a-3': 'a-two',
  'a-4': 'a-end',
  'b-1': 'b-one',
  'b-2': 'b-one',
};
const DEFINING_TEXT =
  '星灯应当挂高。\n星灯是下列的灯：\n（一）大星灯；\n（二）纸灯。\n以上、超过，另行解释。';

/** Two invented laws. a-1 defines, and every other article says 星灯 unless given a text. */
function build({
  captions = '',
  definitions = '',
  borrowings = '',
  twins = '',
  texts = {},
  references = {},
}) {
  const dir = tempDir();
  mkdirSync(join(dir, 'captions'));
  writeFileSync(join(dir, 'captions/law.txt'), captions);
  writeFileSync(join(dir, 'definitions.txt'), definitions);
  writeFileSync(join(dir, 'borrowings.txt'), borrowings);
  writeFileSync(join(dir, 'twins.txt'), twins);
  const articles = Object.entries(SECTIONS).map(([id, tocNodeId]) => ({
    id,
    lawId: id[0],
    number: Number(id[2]),
    tocNodeId,
    text: texts[id] ?? (id === 'a-1' ? DEFINING_TEXT : '星灯。'),
    references: references[id],
  }));
  const statutes = { laws: LAWS, tocNodes: NODES, articles };
  return addAids(statutes as unknown as Statutes, dir).articles;
}

/** The text as a-2, with each link in brackets. */
function marked(text, definitions, references?) {
  const { terms = [] } = build({
    definitions,
    texts: { 'a-2': text },
    references: { 'a-2': references },
  })[1]!;
  return terms.reduceRight(
    (result, { start, end }) =>
      `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    text,
  );
}

describe('captions', () => {
  test('may repeat in another section, fill 16 characters, or be missing', () => {
    const long = '灯'.repeat(16);
    const articles = build({
      captions: `a-1 | 定义\na-3 | 定义\nb-1 | ${long}`,
    });
    expect(articles.map(({ caption }) => caption)).toEqual([
      '定义',
      '',
      '定义',
      '',
      long,
      '',
    ]);
  });

  test.each([
    [`a-2 | ${'灯'.repeat(17)}`, 'is longer than 16 characters'],
    ['a-2 | 定义', 'a-1 in the same section is also "定义"'],
    ['a-9 | 别的', 'no article has the id "a-9"'],
    ['a-1 | 别的', 'a-1 already has a line'],
    ['a-2 |', 'expected "article id \\| caption"'],
  ])('%s stops the build', (line, problem) => {
    expect(() => build({ captions: `a-1 | 定义\n${line}` })).toThrow(
      new RegExp(`law.txt:2: .*${problem}`),
    );
  });
});

describe('borrowings', () => {
  const texts = { 'a-2': '适用第一编星灯的规定和第三条的规定。' };

  test('replace the link within their words, keep the others, and leave out their own article', () => {
    const third = { start: 11, end: 14, targets: [] };
    const [, article] = build({
      texts,
      references: { 'a-2': [{ start: 2, end: 5, nodeId: 'a-part' }, third] },
      borrowings: 'a-2 | 第一编星灯 | a-1..3；b-2',
      definitions: 'a-1 | 星灯 | 第二款 | 本法',
    });
    const targets = ['a-1', 'a-3', 'b-2'].map(articleId => ({
      articleId,
      parts: [],
    }));
    expect(article!.references).toEqual([
      { start: 2, end: 7, targets, isBorrowed: true },
      third,
    ]);
    expect(article!.terms).toBeUndefined();
  });

  test.each([
    ['a-2 | 纸灯 | a-1', '"纸灯" must stand exactly once in a-2'],
    ['a-2 | 规定 | a-1', '"规定" must stand exactly once in a-2'],
    ['a-2 | 星灯 | a-3..5', 'no article has the id "a-5"'],
    ['a-2 | 星灯 | a-3..1', '"a-3..1" is no range'],
    ['a-2 | 星灯 | a-3..x', '"a-3..x" is no range'],
  ])('%s stops the build', (borrowings, problem) => {
    expect(() => build({ texts, borrowings })).toThrow(
      `borrowings.txt:1: ${problem}`,
    );
  });
});

describe('twins', () => {
  test('are mutual within a line, and not across lines', () => {
    const articles = build({ twins: 'a-1；a-2；b-1\na-2；a-3' });
    expect(articles.slice(0, 4).map(({ twins }) => twins)).toEqual([
      ['a-2', 'b-1'],
      ['a-1', 'b-1', 'a-3'],
      ['a-2'],
      undefined,
    ]);
  });

  test.each([
    ['a-1；a-1', 'a line needs two articles or more'],
    ['a-1；a-9', 'no article has the id "a-9"'],
  ])('%s stops the build', (twins, problem) => {
    expect(() => build({ twins })).toThrow(`twins.txt:1: ${problem}`);
  });
});

describe('definitions', () => {
  test('a word of a law’s title is no link in that law', () => {
    const articles = build({
      definitions: 'a-1 | 纸灯 | 第二款 | 各法',
      texts: { 'a-2': '纸灯。', 'b-1': '纸灯。' },
    });
    expect(articles.filter(a => a.terms).map(a => a.id)).toEqual(['a-2']);
  });

  const LANTERN = 'a-1 | 星灯 | 第二款 | 本法';

  test.each([
    ['本条', ['a-1']],
    ['本章', ['a-2']],
    ['本编', ['a-2', 'a-3']],
    ['本法', ['a-2', 'a-3', 'a-4']],
    ['各法', ['a-2', 'a-3', 'a-4', 'b-1', 'b-2']],
  ])('%s reaches %j', (reach, ids) => {
    const articles = build({ definitions: `a-1 | 星灯 | 第二款 | ${reach}` });
    expect(articles.filter(a => a.terms).map(a => a.id)).toEqual(ids);
  });

  test.each([
    ['全条', [0, 1, 2, 3, 4]],
    ['第二款', [1, 2, 3]],
    ['第二款第一项', [2]],
    ['第一款；第三款', [0, 4]],
  ])('%s marks the parts %j', (place, parts) => {
    const articles = build({ definitions: `a-1 | 星灯 | ${place} | 本法` });
    expect(articles[1]!.terms).toEqual([
      { start: 0, end: 2, definition: { articleId: 'a-1', parts } },
    ]);
  });

  test("a law's own definition comes first", () => {
    const articles = build({
      definitions: 'a-1 | 星灯 | 第二款 | 各法\nb-1 | 星灯 | 全条 | 本法',
    });
    expect(articles.map(a => a.terms?.[0]?.definition.articleId)).toEqual([
      undefined,
      'a-1',
      'a-1',
      'a-1',
      undefined,
      'b-1',
    ]);
  });

  test('the defining words are never a link', () => {
    const [own] = build({ definitions: 'a-1 | 纸灯 | 第二款 | 本条' });
    expect(own!.terms).toBeUndefined();
  });

  test('only the first use is linked', () => {
    expect(marked('星灯照星灯。\n星灯。', LANTERN)).toBe(
      '[星灯]照星灯。\n星灯。',
    );
  });

  test('a longer term hides a shorter one, in reach or not', () => {
    const both = reach => `${LANTERN}\na-1 | 大星灯 | 第二款 | ${reach}`;
    expect(marked('大星灯和星灯', both('本法'))).toBe('[大星灯]和[星灯]');
    expect(marked('大星灯和星灯', both('本条'))).toBe('大星灯和[星灯]');
  });

  test('nothing is linked inside a listed longer word', () => {
    expect(
      marked(
        '非星灯、星灯人和星灯',
        'a-1 | 星灯；-非星灯；-星灯人 | 第二款 | 本法',
      ),
    ).toBe('非星灯、星灯人和[星灯]');
  });

  test('a use inside a cross-reference gives way to the next', () => {
    expect(marked('星灯和星灯', LANTERN, [{ start: 1, end: 3 }])).toBe(
      '星灯和[星灯]',
    );
  });

  test.each([
    '以上记载，县级以上，三分之二[以上]',
    '十八周岁[以上]',
    '六个月[以上]',
    '超过一定比例，超过部分，[超过]二十年',
  ])('a word about numbers needs its number: %s', expected => {
    const text = expected.replace(/[[\]]/g, '');
    expect(marked(text, 'a-1 | …以上；超过… | 第三款 | 本法')).toBe(expected);
  });

  test.each([
    ['a-9 | 星灯 | 全条 | 本法', 'no article has the id "a-9"'],
    ['a-1 | 纸灯 | 第四款 | 本法', 'a-1 has no 第四款'],
    ['a-1 | 纸灯 | 第一款 | 本法', '"纸灯" does not stand in a-1 第一款'],
    ['a-1 | … | 全条 | 本法', '"" does not stand in a-1 全条'],
    [
      'a-1 | 纸灯 | 全条 | 本节',
      'the reach must be one of 本条, 本章, 本编, 本法, 各法',
    ],
    [
      'a-1 | 纸灯；-纸鸢 | 全条 | 本法',
      '"纸鸢" must hold a term of this line and be longer',
    ],
    ['a-2 | 星灯 | 全条 | 本法', '"星灯" already has this reach'],
    ['a-1 | 纸灯 | 全条', 'expected "article id | terms | place | reach"'],
  ])('%s stops the build', (line, problem) => {
    expect(() => build({ definitions: `${LANTERN}\n${line}` })).toThrow(
      `definitions.txt:2: ${problem}`,
    );
  });
});
