import { describeRealText, statutes } from '../../../testing/statutes';
import index from '../../db/generated/search-index.json';
import { findOtherLaws } from './otherLaws';

const titlesFor = (query: string) =>
  findOtherLaws(index.governing, query).titles;

test.each([
  ['喝了两杯白酒开车被查', '道路交通安全法'],
  ['剖腹产能休多久', '女职工劳动保护特别规定'],
  ['社保断交三个月', '社会保险法'],
  ['社保怎么转到外省', '社会保险法'],
  ['二审多久出结果', '民事诉讼法'],
  ['公众号配图侵权吗', '著作权法'],
  ['导游带去购物店', '旅游法'],
  ['食品安全法', '食品安全法'],
])('%s is a matter of %s', (query, title) => {
  expect(titlesFor(query)[0]).toBe(title);
});

test('at most two laws are named, with the words that led to them', () => {
  expect(findOtherLaws(index.governing, '注册商标、著作权和签证')).toEqual({
    titles: ['商标法', '著作权法'],
    words: ['注册商标', '著作权'],
  });
});

test('a law comes before what implements or interprets it', () => {
  expect(titlesFor('商标许可要备案吗')[0]).toBe('商标法');
});

test('a topic of two sides needs both', () => {
  expect(titlesFor('社保')).toEqual([]);
  expect(titlesFor('补缴')).toEqual([]);
  expect(titlesFor('补缴三年的社保')).toEqual(['社会保险法']);
});

test.each([
  ['in a longer word', '工伤保险', ['工伤保险条例']],
  ['in an unrelated word', '保险箱', []],
  ['in one of our words', '未缴社会保险能解除合同索赔吗', []],
  ['across two words', '转让行为', []],
  ['across two words', '逾期货款', []],
])('a topic %s does not count: %s', (_, query, titles) => {
  expect(titlesFor(query)).toEqual(titles);
});

test('被 takes no character from the word after it', () => {
  expect(titlesFor('被扣分')).toEqual(['道路交通安全法']);
});

test.each([
  '工伤期间能解除劳动合同吗',
  '邻居失火烧了我家谁赔',
  '法定公积金',
  `我上个月办完签证，${'回来以后发现家里的情况完全变了，'.repeat(3)}该找谁`,
])('a query that is mainly ours names no other law: %s', query => {
  expect(titlesFor(query)).toEqual([]);
});

test.each([
  ['无人机', '撞碎了玻璃谁赔'],
  ['行政拘留', '期间被辞退'],
  ['划拨用地', '能抵押吗'],
])('%s is only the setting of the demand %s', (setting, demand) => {
  expect(titlesFor(setting)).not.toEqual([]);
  expect(titlesFor(setting + demand)).toEqual([]);
});

test.each([
  ['车险不赔', '保险法'],
  ['没休成年假有赔偿吗', '职工带薪年休假条例'],
  ['复议时能一并要求赔偿吗', '行政复议法'],
])('a law that answers the demand itself is named: %s', (query, title) => {
  expect(titlesFor(query)).toEqual([title]);
});

test('a question of crime, court or tax is theirs whatever its subject', () => {
  const subject = '融资租赁合同的承租人转租';
  expect(titlesFor(`${subject}会坐牢吗`)).toEqual(['刑法']);
  expect(titlesFor(`${subject}去哪里起诉`)).toEqual(['民事诉讼法']);
  expect(titlesFor(`${subject}的税率`)).toEqual(['税收征收管理法']);
});

describeRealText('our own words', () => {
  test('no heading or defined term names another law', () => {
    const words = [
      ...statutes.tocNodes.map(node => node.name),
      ...statutes.articles.flatMap(({ text, terms = [] }) =>
        terms.map(({ start, end }) => text.slice(start, end)),
      ),
    ];
    expect(
      [...new Set(words)].filter(word => titlesFor(word).length > 0),
    ).toEqual([]);
  });
});
