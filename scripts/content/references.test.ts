import { parseNumeral } from '../../src/utils/text/numerals';
import { splitParts } from '../../src/utils/statute/articleParts';
import { Library } from '../../src/utils/statute/library';
import { describeRealText, statutes } from '../../testing/statutes';
import { addReferences } from './references';

const unlinked = {
  ...statutes,
  articles: statutes.articles.map(article => ({
    ...article,
    references: undefined,
  })),
};

/** Each link as `its words → where it leads`. */
function links(library, { lawId, text, references = [] }) {
  return references.map(({ start, end, nodeId, targets }) => {
    const to = nodeId
      ? library
          .pathTo(nodeId)
          .map(node => node.title.split(' ')[0])
          .join('')
      : targets
          .map(
            ({ articleId, parts }) =>
              articleId.replace(`${lawId}-`, '') +
              parts.map(part => `#${part}`).join(''),
          )
          .join(' ');
    return `${text.slice(start, end)} → ${to}`;
  });
}

describe('a small statute', () => {
  const node = (id, level, title, parentId) => ({
    id,
    lawId: 'law',
    level,
    title,
    number: parseNumeral(title[1]),
    parentId,
  });
  const tocNodes = [
    node('p1', 'part', '第一编 甲', null),
    node('p1c1', 'chapter', '第一章 乙', 'p1'),
    node('p2', 'part', '第二编 丙', null),
    node('p2c1', 'chapter', '第一章 丁', 'p2'),
    node('p2c1s1', 'section', '第一节 戊', 'p2c1'),
  ];

  /** The links of a fourth article that says `text`. */
  function linksOf(text) {
    const articles = [
      '甲。',
      '乙。\n丙：\n（一）丁；\n（二）戊。',
      '己。\n庚。',
      text,
    ].map((body, index) => ({
      id: `law-${index + 1}`,
      lawId: 'law',
      number: index + 1,
      tocNodeId: 'p2c1s1',
      text: body,
    }));
    const library = new Library(
      addReferences({
        laws: [
          { id: 'law', shortTitle: '甲法', adoptedOn: '2001-01-01' },
          { id: 'older', shortTitle: '乙法', adoptedOn: '2000-01-01' },
          { id: 'newer', shortTitle: '丙法', adoptedOn: '2002-01-01' },
        ],
        tocNodes,
        articles: [
          ...articles,
          ...['older', 'newer'].flatMap(lawId =>
            articles.slice(0, 3).map(article => ({
              ...article,
              lawId,
              id: `${lawId}-${article.number}`,
            })),
          ),
        ],
      }),
    );
    return links(library, library.article('law-4'));
  }

  test.each([
    [
      '依照本法第一条、第二条第一款和第三条的规定',
      ['第一条 → 1', '第二条第一款 → 2#0', '第三条 → 3'],
    ],
    ['适用本法第一条至第三条', ['第一条至第三条 → 1 2 3']],
    ['依照第二条第二款', ['第二条第二款 → 2#1#2#3']],
    ['有第二条第一项、第（二）项情形', ['第二条第一项、第（二）项 → 2#2#3']],
    ['依据前条第二款和本法第一条', ['前条第二款 → 3#1', '第一条 → 1']],
    [
      '适用本法第一编第一章和第二编',
      ['第一编第一章 → 第一编第一章', '第二编 → 第二编'],
    ],
    [
      '适用本编第一章、本章第一节',
      ['第一章 → 第二编第一章', '第一节 → 第二编第一章第一节'],
    ],
    [
      '第二条第一项规定的甲或者第二项规定的乙',
      ['第二条第一项规定的甲或者第二项 → 2#2#3'],
    ],
    [
      '甲：\n（一）乙；\n（二）丙。\n第三条第一款规定的甲和前款第二项规定的乙',
      ['第三条第一款 → 3#0', '前款第二项 → 4#2'],
    ],
    ['甲。\n乙。\n丙。\n适用前两款', ['前两款 → 4#1#2']],
    ['甲。\n乙：\n（一）前款的甲', ['前款 → 4#0']],
    ['甲。\n乙。\n丙。\n本条第一款、第三款', ['本条第一款、第三款 → 4#0#2']],
    ['甲。\n告知第一款规定事项', ['第一款 → 4#0']],
    ['甲。\n依照《别的法》第九条第一款', []],
    ['依照《别的法》第九条、第十条规定的甲和第一条', []],
    ['依照别的法第九条和本法第一条', ['第一条 → 1']],
    [
      '依照《乙法》第三条第二款。适用第一条',
      ['第三条第二款 → older-3#1', '第一条 → 1'],
    ],
    ['依照《丙法》第一条', []],
    ['见第一条\n（一）甲', ['第一条 → 1']],
    ['第三人具备三条件，第一顺序，提前条件', []],
  ])('links %j', (text, expected) => expect(linksOf(text)).toEqual(expected));

  test.each([
    '本法第五条',
    '本法第三条至第五条',
    '本法第一条第二款',
    '本法第二条第一款第一项',
    '前条第一项',
    '前款',
    '甲。\n前两款',
    '本条第二款',
    '本法第三编',
    '本法第一章',
    '本分编第一章',
    '《乙法》第九条',
  ])('fails on %s, naming the article', text => {
    expect(() => linksOf(text)).toThrow(/^law-4: .* does not resolve$/);
  });
});

describeRealText('the five laws', () => {
  const library = new Library(addReferences(unlinked));

  /** A plain scan that shares nothing with the grammar. */
  const mentions = pattern =>
    library.articles.flatMap(article =>
      [...article.text.matchAll(pattern)].map(({ 0: words, index }) => ({
        article,
        words,
        link: article.references?.find(
          ({ start, end }) => start <= index && index + words.length <= end,
        ),
      })),
    );

  test('all 135 mentions of an article by number link to the article of that label', () => {
    const found = mentions(/第[零一二三四五六七八九十百千]+条/g);
    expect(found).toHaveLength(135);
    for (const { article, words, link } of found) {
      const cited = link.targets.map(target =>
        library.article(target.articleId),
      );
      expect(cited.map(({ lawId, label }) => lawId + label)).toContain(
        article.lawId + words,
      );
    }
  });

  test('every 前条 links to the article before', () => {
    for (const { article, link } of mentions(/前条/g)) {
      expect(link.targets.map(target => target.articleId)).toEqual([
        `${article.lawId}-${article.number - 1}`,
      ]);
    }
  });

  test('every 前款 leads to the paragraph before its own', () => {
    const found = mentions(/前款(?!第)/g);
    expect(found.length).toBeGreaterThan(80);
    for (const { article, link } of found) {
      const parts = splitParts(article.text);
      const { paragraph } = parts.find(({ end }) => link.start < end)!;
      const before = parts.flatMap((part, at) =>
        part.paragraph === paragraph - 1 ? at : [],
      );
      expect(link.targets).toEqual([{ articleId: article.id, parts: before }]);
    }
  });

  test('every numbered heading links to a node on or under it', () => {
    for (const { words, link } of mentions(
      /第[一二三四五六七八九十]+分?[编章节]/g,
    )) {
      expect(
        library.pathTo(link.nodeId).map(node => node.title.split(' ')[0]),
      ).toContain(words);
    }
  });

  test('links are in order, apart, within a line, and mark parts that exist', () => {
    for (const { text, references = [] } of library.articles) {
      references.forEach(({ start, end, targets = [] }, index) => {
        expect(start).toBeGreaterThanOrEqual(references[index - 1]?.end ?? 0);
        expect(text.slice(start, end)).toMatch(/^[第前本].*[条款项编章节]$/);
        for (const { articleId, parts } of targets) {
          expect(Math.max(0, ...parts)).toBeLessThan(
            splitParts(library.article(articleId).text).length,
          );
        }
      });
    }
  });

  test.each([
    ['civil-code-108', ['第三章第一节 → 第一编第三章第一节']],
    [
      'civil-code-402',
      ['第三百九十五条第一款第一项至第三项规定的财产或者第五项 → 395#1#2#3#5'],
    ],
    ['civil-code-424', ['第一节 → 第二编第四分编第十七章第一节']],
    ['civil-code-439', ['第十七章第二节 → 第二编第四分编第十七章第二节']],
    [
      'civil-code-497',
      ['第一编第六章第三节 → 第一编第六章第三节', '第五百零六条 → 506'],
    ],
    [
      'company-146',
      ['第一百一十六条第三款 → 116#2', '第一百一十六条第三款 → 116#2'],
    ],
  ])('%s', (id, expected) =>
    expect(links(library, library.article(id))).toEqual(expected),
  );
});
