import { describeRealText, library } from '../../testing/statutes';
import { normalize } from '../utils/text/normalize';
import { statedPeriods } from './periods';

function periodsIn(text: string) {
  const searchText = normalize(text);
  return statedPeriods({ text, searchText }).map(({ start, end }) =>
    searchText.slice(start, end),
  );
}

test.each([
  ['一百八十日以上，七个工作日内', ['一百八十日', '七个工作日']],
  ['两个月、半年、二十四小时', ['两个月', '半年', '二十四小时']],
  ['届满后一日内', ['一日']],
  ['自下一日开始，最后一日，上一年度', []],
  ['年满十八周岁，支付一个月工资', []],
  ['甲：\n（五）年满三十周岁；\n（六）十日内', ['十日']],
  ['自2021年1月1日起施行', []],
])('%s states %j', (text, periods) => {
  expect(periodsIn(text)).toEqual(periods);
});

test('no period is made of words that punctuation parts', () => {
  for (const { text } of library.articles) {
    for (const period of periodsIn(text)) expect(text).toContain(period);
  }
});

describeRealText('担保物权', () => {
  test('states its periods in 416, 423 and 453', () => {
    const node = library.tocNodes.find(({ name }) => name === '担保物权')!;
    const found = library.articles
      .filter(({ tocNodeId }) => library.pathTo(tocNodeId).includes(node))
      .flatMap(({ number, text }) =>
        periodsIn(text).map(words => number + words),
      );
    expect(found).toEqual(['416十日', '423二年', '453六十日']);
  });
});
