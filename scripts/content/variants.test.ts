import { Converter } from 'opencc-js/cn2t';
import { simplify } from '../../src/utils/text/normalize';
import { describeRealText, statutes } from '../../testing/statutes';
import { statuteCharacters } from './characters';

const { variants } = statutes.meta;

test('pairs single UTF-16 units, and folds nothing twice', () => {
  expect([...variants.traditional]).toHaveLength(variants.simplified.length);
  expect([...variants.simplified]).toHaveLength(variants.traditional.length);
  expect(simplify(variants.simplified, variants)).toBe(variants.simplified);
});

test('folds no character that the laws use', () => {
  const characters = statuteCharacters(statutes);
  expect(simplify(characters, variants)).toBe(characters);
});

test.each([
  ['老闆 房東 舊 台灣 臺灣 刑事訴訟法', '老板 房东 旧 台湾 台湾 刑事诉讼法'],
  ['裡 裏 為 爲 衛 衞 線 綫 僱傭 祕密', '里 里 为 为 卫 卫 线 线 雇佣 秘密'],
  ['答覆 瞭解 帳戶', '答复 了解 账户'],
  ['什麼 什么', '什么 什么'],
])('%s reads as %s', (typed, simplified) => {
  expect(simplify(typed, variants)).toBe(simplified);
});

describeRealText('the real laws', () => {
  test.each(['tw', 'hk'] as const)('fold back from their %s spelling', to => {
    const text = statutes.articles.map(article => article.text).join('');
    const folded = simplify(Converter({ from: 'cn', to })(text), variants);
    const unfolded = [...folded].filter((char, index) => char !== text[index]);
    // Taiwan writes 着 as 著, which must stay for 著作权.
    expect(unfolded.filter(char => char !== '著')).toEqual([]);
  });
});
