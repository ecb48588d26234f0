import { library } from '../../../testing/statutes';
import { copyChoices } from './copyChoices';

const copied = (text: string) =>
  copyChoices(
    { ...library.laws[0], title: '某法' },
    { ...library.articles[0], label: '第九条', text },
  ).map(choice => choice.text);

test('one paragraph offers the article and its citation only', () => {
  expect(copied('甲。')).toEqual(['《某法》第九条\n甲。', '《某法》第九条']);
});

test('a paragraph comes with its items, and an item names its paragraph', () => {
  expect(copied('甲。\n乙：\n（一）丙；\n（二）丁。').slice(2)).toEqual([
    '《某法》第九条第一款\n甲。',
    '《某法》第九条第二款\n乙：\n（一）丙；\n（二）丁。',
    '《某法》第九条第二款第一项\n（一）丙；',
    '《某法》第九条第二款第二项\n（二）丁。',
  ]);
});
