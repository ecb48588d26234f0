import { idsOf, search } from '../../../testing/search';
import { describeRealText, library } from '../../../testing/statutes';
import { findHighlights } from '../../utils/text/highlight';
import { parseNumeral } from '../../utils/text/numerals';

const holding = pattern =>
  idsOf(library.articles.filter(({ text }) => pattern.test(text)));

describeRealText('figures in a query', () => {
  test.each([
    ['30日', /三十日/, '三十日'],
    ['３０ 日', /三十日/, '三十日'],
    ['30天', /三十日/, '三十日'],
    ['提前30天', /提前三十日/, '提前三十日'],
    ['6个月', /六个月/, '六个月'],
    ['20%', /百分之二十(?!五)/, '百分之二十'],
    ['20 ％', /百分之二十(?!五)/, '百分之二十'],
    ['2/3', /三分之二/, '三分之二'],
    ['1/10', /十分之一/, '十分之一'],
    ['5日', /(?<!十)五日/, '五日'],
    ['10日', /(?<![二三六八九])十日/, '十日'],
    ['3%', /百分之三(?!十)/, '百分之三'],
    ['2个月', /(?<!十)[二两]个月/, '二个月、两个月'],
    ['2倍的工资', /二倍的工资/, '二倍的工资'],
    ['8岁', /(?<!十)八周岁/, '八周岁'],
    ['50000元', /五万元/, '五万元'],
    ['50万', /五十万/, '五十万'],
    ['试用期 6个月', /^(?=[^]*试用期)[^]*六个月/, '试用期 六个月'],
    ['2021年', /2021年/, undefined],
  ])('%s finds %s, and says so', (query, pattern, said) => {
    const { articles, searchedInstead } = search(query);
    expect(articles).not.toEqual([]);
    expect(idsOf(articles)).toEqual(holding(pattern));
    expect(searchedInstead).toBe(said);
  });

  test.each(['1.5日', '0.5%', '0日', `${'9'.repeat(30)}元`])(
    '%s finds no other number',
    query => {
      expect(search(query).articles).toEqual([]);
      expect(search(query).searchedInstead).toBeUndefined();
    },
  );

  test('every amount in the laws is found by its digits, in just the articles that state it', () => {
    const N = '[一二两三四五六七八九十百千]+';
    const amount = RegExp(`${N}分之${N}|${N}(?:日|个月|年|周岁|万?元|倍)`, 'g');
    const holders = new Map();
    for (const { id, text } of library.articles) {
      for (const words of text.match(amount) ?? []) {
        const typed = words
          .replace(/^百分之(.+)/, '$1%')
          .replace(/(.+)分之(.+)/, '$2/$1')
          .replace(RegExp(N, 'g'), numeral => String(parseNumeral(numeral)));
        holders.set(typed, new Set(holders.get(typed)).add(id));
      }
    }
    expect(holders.size).toBeGreaterThan(50);
    for (const [typed, ids] of holders) {
      // Dates are in digits, and match as any substring does.
      const found = search(typed).articles.filter(
        ({ text }) => !text.includes(typed),
      );
      expect([typed, idsOf(found)]).toEqual([typed, [...ids]]);
    }
  });

  test('only the number itself is highlighted', () => {
    const text = '十五日内或者五日内';
    expect(findHighlights(text, search('5日').terms)).toEqual([
      { kind: 'match', start: 6, end: 8 },
    ]);
  });
});

describeRealText('a heading’s name beside other words', () => {
  test.each([
    ['担保物权 六十日', ['civil-code-453']],
    ['60日 担保物权', ['civil-code-453']],
    ['民法典 担保物权 六十日', ['civil-code-453']],
  ])('%s is sought under that heading', (query, ids) => {
    const { articles, within } = search(query);
    expect(idsOf(articles)).toEqual(ids);
    expect(within.map(node => node.name)).toEqual(['担保物权']);
  });

  test.each([
    ['抵押权 登记', 'articles hold both words'],
    ['离婚 房子', 'the other word is not under it'],
    ['公司法 担保物权 六十日', 'it is another law’s'],
  ])('%s is not narrowed: %s', query => {
    expect(search(query).within).toEqual([]);
  });
});
