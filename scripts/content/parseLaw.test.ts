import fc from 'fast-check';
import { CONTENT_DIR } from '../../testing/contentFixtures';
import { readSample } from './chooseSource';
import { decodeText } from './files';
import { parseLaw, readLaw } from './parseLaw';

const { sources, earlierSources } = readSample(CONTENT_DIR);
const [lantern, kite] = sources.map(parseLaw);

function parseLines(lines: string[], articleCount = 2) {
  return parseLaw({
    law: { ...sources[1]!.law, articleCount },
    files: [{ path: 'law.md', text: lines.join('\n') }],
  });
}

function wordingOf(source: Parameters<typeof readLaw>[0]) {
  const { history, blocks } = readLaw(source);
  return [history, blocks.map(block => ({ ...block, at: '' }))];
}

const CHAPTER = '## 第一章　总则';
const FIRST = '**第一条**　甲。';
const SECOND = '**第二条**　乙。';

test('builds the contents across files, with a bare 附则 at the root', () => {
  const rows = lantern!.tocNodes.map(node =>
    [
      node.order,
      node.level,
      node.title,
      node.parentId,
      node.firstArticleNo,
      node.lastArticleNo,
    ].join(),
  );
  expect(rows).toEqual([
    '1,part,第一编 总则,,1,2',
    '2,chapter,第一章 基本规定,sample-lantern-toc-1,1,2',
    '3,part,第二编 星灯,,3,8',
    '4,subpart,第一分编 点灯,sample-lantern-toc-3,3,6',
    '5,chapter,第一章 点灯人,sample-lantern-toc-4,3,6',
    '6,section,第一节 一般规定,sample-lantern-toc-5,3,4',
    '7,section,第二节 见习点灯人,sample-lantern-toc-5,5,6',
    '8,subpart,第二分编 熄灯,sample-lantern-toc-3,7,8',
    '9,chapter,第二章 熄灯的时间,sample-lantern-toc-8,7,8',
    '10,part,附则,,9,10',
  ]);
});

test('joins paragraphs and items, without the label', () => {
  expect(kite!.articles[1]).toEqual({
    id: 'sample-kite-2',
    lawId: 'sample-kite',
    number: 2,
    label: '第二条',
    caption: '',
    tocNodeId: 'sample-kite-toc-1',
    text: '纸鸢分为下列两种：\n（一）会唱歌的纸鸢；\n（二）不会唱歌的纸鸢。',
    searchText: '纸鸢分为下列两种一会唱歌的纸鸢二不会唱歌的纸鸢',
  });
});

test.each(['第三人可以放飞。', '第一条规定的除外。', '第一章另有规定的除外。'])(
  '%s is a paragraph',
  paragraph => {
    const { articles } = parseLines([CHAPTER, FIRST, paragraph, SECOND]);
    expect(articles[0]!.text).toBe(`甲。\n${paragraph}`);
  },
);

test('takes the history from the text, or else from the adoption date', () => {
  expect(kite!.law.history).toEqual([
    '2002年2月2日云上镇虚构议事会第一次会议通过',
    expect.stringMatching(/^根据2003年3月3日.*修正$/),
  ]);
  expect(lantern!.law.history).toEqual(['2000年6月1日通过']);
});

test('a law without headings gets one node', () => {
  expect(parseLines([FIRST, SECOND]).tocNodes).toMatchObject([
    { title: '正文', parentId: null, firstArticleNo: 1, lastArticleNo: 2 },
  ]);
});

test('spacing in headings, a label on its own line and invisible characters change nothing', () => {
  expect(
    parseLines([
      '#第一章 总　　则',
      '**第一条**',
      '甲\u200B。',
      '**第二条** 乙。',
    ]),
  ).toEqual(parseLines([CHAPTER, FIRST, SECOND]));
});

test('line ends, a byte-order mark, blank lines and outer spaces change nothing', () => {
  const lineBreak = fc
    .array(fc.constantFrom('\n', '\r\n', '\r', ' \n', '\n\t', '\n　　'), {
      minLength: 1,
      maxLength: 3,
    })
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(
      fc.constantFrom(...sources, ...earlierSources),
      fc.constantFrom('', '\uFEFF', '\n'),
      fc.infiniteStream(lineBreak),
      (source, start, breaks) => {
        const files = source.files.map(({ path, text }) => {
          const saved = start + text.replace(/\n+/g, () => breaks.next().value);
          return { path, text: decodeText(Buffer.from(saved)) };
        });
        expect(wordingOf({ ...source, files })).toEqual(wordingOf(source));
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  ['2: gap in numbering: found 第二条, expected 第一条', [CHAPTER, SECOND]],
  ['5: gap in numbering', [CHAPTER, FIRST, '', '', '**第三条**　丙。']],
  ['3: repeat in numbering', [CHAPTER, FIRST, FIRST]],
  [
    '2: 示例云上镇纸鸢法 has 1 articles, but the lock file says 2',
    [CHAPTER, FIRST],
  ],
  ['2: 第一条 is empty', [CHAPTER, '**第一条**　', SECOND]],
  ['3: 十十 is not a number', [CHAPTER, FIRST, '**第十十条**　乙。']],
  ['1: found no heading and no article', ['']],
  ['1: the front matter never ends', ['---', CHAPTER, FIRST, SECOND]],
  [
    '3: 第三章 丙 cannot follow 第一章 总则',
    [CHAPTER, FIRST, '## 第三章　丙', SECOND],
  ],
  [
    '3: 第一章 总则 cannot follow 第一章 总则',
    [CHAPTER, FIRST, CHAPTER, SECOND],
  ],
  ['4: 第二章 乙 has no articles', [CHAPTER, FIRST, SECOND, '## 第二章　乙']],
  [
    '3: 第一章 总则 has both articles and subheadings',
    [CHAPTER, FIRST, '### 第一节　乙', SECOND],
  ],
  ['1: cannot place "第一条"', [FIRST, CHAPTER, SECOND]],
  ['1: cannot place "别的法"', ['# 别的法', CHAPTER, FIRST, SECOND]],
  ['1: cannot place "转载请注明。"', ['转载请注明。', CHAPTER, FIRST, SECOND]],
  ['2: cannot place "无主的一段。"', [CHAPTER, '无主的一段。', FIRST, SECOND]],
])('stops at law.md:%s', (message, lines) => {
  expect(() => parseLines(lines)).toThrow(`law.md:${message}`);
});

test.each([
  '## 附件',
  '第二章　没有井号',
  '第二条　没有星号。',
  '- 没有项号的列表。',
  '**加粗的一行**',
  '> （2001年1月1日通过）',
  '在逗号后折断，',
  '参见[别处](x)。',
  '<!-- 注释 -->',
  '---',
  '::: tip 提示。',
  '乱码\uFFFD。',
  '被折断的一',
])('%s never becomes statute text', line => {
  expect(() => parseLines([CHAPTER, FIRST, line, SECOND])).toThrow(
    'law.md:3: cannot place',
  );
});

test('an article does not run on into the next file', () => {
  const { law, files } = sources[1]!;
  const next = { path: 'next.md', text: '另一段。' };
  expect(() => parseLaw({ law, files: [...files, next] })).toThrow(
    'next.md:1: cannot place',
  );
});

test.each([
  '**第一条之一**　丙。',
  '- **第一条之一**　　丙。',
  '**第一条**之一　丙。',
  '第一条之一　丙。',
])('%s is refused for its number', line => {
  expect(() => parseLines([CHAPTER, FIRST, line, SECOND])).toThrow(
    /^law.md:3: .*第…条之一 is not supported/,
  );
});

describe('a file written as lists', () => {
  test('gives articles without bullets, and the history in entries', () => {
    const { texts, history } = readLaw(earlierSources[0]!);
    expect(texts[1]).toBe(
      '点烛人应当随身携带下列物品：\n（一）一架梯子；\n（二）一盒火柴；\n（三）两块软布。\n点烛人未携带梯子的，可以请长颈鹿帮忙。',
    );
    expect(history).toEqual([
      '1990年1月1日云上镇虚构议事会第一次会议通过',
      expect.stringMatching(/^根据1995年5月5日.*修正$/),
    ]);
  });

  test('reads as the other shape does', () => {
    const contents = ['## 目　　录', '- 第一章　　总　　则', '---'];
    expect(
      parseLines([
        '**示例云上镇纸鸢法**',
        ...contents,
        CHAPTER,
        `- ${FIRST}`,
        '  - （一）丙。',
        `- ${SECOND}`,
      ]),
    ).toEqual(parseLines([CHAPTER, FIRST, '（一）丙。', SECOND]));
  });

  test('loses no article that follows 目录 at once', () => {
    const lines = ['## 目录', '- 第一章　总则', `- ${FIRST}`, `- ${SECOND}`];
    expect(parseLines(lines).articles).toHaveLength(2);
  });

  test("is refused under another law's title", () => {
    expect(() => parseLines(['**别的法**', CHAPTER, FIRST, SECOND])).toThrow(
      "the lock file's title is 示例云上镇纸鸢法",
    );
  });
});
