import fc from 'fast-check';
import { foldWidthAndCase } from './normalize';
import {
  CHINESE_NUMERAL_CHARS,
  parseNumeral,
  toChineseNumeral,
} from './numerals';

const swap = (text, from, to) =>
  [...text].map(char => to[from.indexOf(char)] ?? char).join('');
const DIGITS = '0123456789';

const SPELLINGS = {
  digits: String,
  'full-width digits': n =>
    foldWidthAndCase(swap(String(n), DIGITS, '０１２３４５６７８９')),
  statutory: toChineseNumeral,
  'positional with 〇': n => swap(String(n), DIGITS, '〇一二三四五六七八九'),
  'positional with ○': n => swap(String(n), DIGITS, '○一二三四五六七八九'),
  'with 两': n => toChineseNumeral(n).replace(/二(?=[百千])/g, '两'),
  'without 零': n => toChineseNumeral(n).replace('零', ''),
  'with a leading 一十': n => toChineseNumeral(n).replace(/^十/, '一十'),
  'with a bare 十': n => toChineseNumeral(n).replace('一十', '十'),
  'with 廿 and 卅': n =>
    toChineseNumeral(n).replace('二十', '廿').replace('三十', '卅'),
  financial: n =>
    swap(
      toChineseNumeral(n),
      '一二三四五六七八九十百千',
      '壹贰叁肆伍陆柒捌玖拾佰仟',
    ),
};

test.each(Object.entries(SPELLINGS))(
  '1 to 9,999 round-trip: %s',
  (_, spell) => {
    const numbers = Array.from({ length: 9999 }, (__, index) => index + 1);
    expect(numbers.filter(n => parseNumeral(spell(n)) !== n)).toEqual([]);
  },
);

test.each([
  [10, '十'],
  [12, '十二'],
  [110, '一百一十'],
  [1001, '一千零一'],
  [1010, '一千零一十'],
  [1260, '一千二百六十'],
])('spells %i as %s', (value, spelling) => {
  expect(toChineseNumeral(value)).toBe(spelling);
});

test.each([
  '',
  '十十',
  '百',
  '一百一千',
  '二三十',
  '十一二',
  '三人',
  '一万',
  '1.5',
  '-1',
  ' 1',
])('%j is malformed', text => {
  expect(parseNumeral(text)).toBeNull();
});

test('any text gives null or a whole number', () => {
  const numerals = fc.string({
    unit: fc.constantFrom(...CHINESE_NUMERAL_CHARS, ...DIGITS),
  });
  const property = fc.property(
    fc.oneof(numerals, fc.string({ unit: 'binary' })),
    text => {
      const value = parseNumeral(text);
      return value === null || (Number.isInteger(value) && value >= 0);
    },
  );
  fc.assert(property, { seed: 1260, numRuns: 2000 });
});
