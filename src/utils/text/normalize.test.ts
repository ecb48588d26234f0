import { normalize, simplify } from './normalize';

test.each([
  ['ＰＩＰＬ　第３８条', 'pipl第38条'],
  ['《担保》，（一）\n“物权”！', '担保一物权'],
  ['合\u200b同\u00a0\ufeff', '合同'],
  ['\u2f08\u2ea0法院 机动\u2ecb', '人民法院机动车'],
  ['😀(?:[', ''],
])('normalize(%j) is %j', (text, expected) => {
  expect(normalize(text)).toBe(expected);
});

test('simplify folds only the characters of its table', () => {
  const variants = { traditional: '權離', simplified: '权离' };
  expect(simplify('著作權 離😀', variants)).toBe('著作权 离😀');
});
