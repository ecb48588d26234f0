import fc from 'fast-check';
import { pinyin } from 'pinyin-pro';
import { describeRealText, statutes } from '../../../testing/statutes';
import index from '../../db/generated/search-index.json';
import { relatedWordsIn, respell } from '.';

const respelled = (query: string) => respell(index.spelling, query);
const syllablesOf = (text: string) =>
  pinyin(text, { toneType: 'none', type: 'array' });

test("a law's name is read from its pinyin and from its initials", () => {
  for (const { shortTitle } of statutes.laws) {
    const syllables = syllablesOf(shortTitle);
    const initials = syllables.map(syllable => syllable[0]).join('');
    expect(respelled(syllables.join(''))).toBe(shortTitle);
    expect(respelled(`${initials}12`)).toBe(`${shortTitle}12`);
  }
});

test.each([
  'damage',
  'manage',
  'change',
  'machine',
  'size',
  'i like you',
  'civil code 1077',
  '华为mate手机',
  'shi',
  '__proto__',
  '𠮷😀',
  'shi'.repeat(200),
])('English, a lone syllable and the like stay as typed: case %#', query => {
  expect(respelled(query)).toBeUndefined();
});

test('random letters spell nothing', () => {
  const samples = fc.sample(fc.stringMatching(/^[a-z]{6,12}$/), {
    seed: 1,
    numRuns: 1000,
  });
  expect(samples.filter(respelled)).toEqual([]);
});

test('a look-alike is offered once as a related word, unless it is there by accident', () => {
  expect(relatedWordsIn(index.spelling, '交了订金，订金能退吗')).toEqual([
    { typed: '订金', word: '定金' },
  ]);
  expect(relatedWordsIn(index.spelling, '签订金融借款合同')).toEqual([]);
  expect(relatedWordsIn(index.spelling, '公司的权力机构')).toEqual([]);
});

describeRealText('the words of our laws', () => {
  test.each([
    ['weiyuejin', '违约金'],
    ['su song shi xiao', '诉讼时效'],
    ["bu'ke'kang'li", '不可抗力'],
    ['bu’dang-de li', '不当得利'],
    ['违约jin', '违约金'],
    ['shi yong qi工资', '试用期工资'],
    ['lvxing', '履行'],
    ['lüxing', '履行'],
    ['falu', '法律'],
    ['fǎlǜ', '法律'],
    ['huankuan', '还款'],
    ['lian', '立案'],
    ['fangdongbutuiyajin', '房东不退押金'],
    ['fang dong bu tui ya jin', '房东不退押金'],
    ['jiechu peichang', '解除 赔偿'],
    ['n+1 buchang', 'n+1 补偿'],
    ['app yinsi', 'app 隐私'],
    ['xf 55', '消法 55'],
    ['htf52', '合同法52'],
    ['zuijia', '醉驾'],
    ['minfadiandi20tiao', '民法典第20条'],
    ['woxiangcizhi', '我想辞职'],
    ['haiziguishei', '孩子归谁'],
  ])('pinyin: %s is %s', (typed, meant) => {
    expect(respelled(typed)).toBe(meant);
  });

  test.each([
    ['抵压', '抵押'],
    ['股全', '股权'],
    ['懂事会', '董事会'],
    ['适用期', '试用期'],
    ['静夜限制', '竞业限制'],
    ['劳动合同发39', '劳动合同法39'],
    ['还宽', '还款'],
    ['租凭合同', '租赁合同'],
    ['老板脱欠工资怎么办', '老板拖欠工资怎么办'],
  ])('a slip: %s is %s', (typed, meant) => {
    expect(respelled(typed)).toBe(meant);
  });

  test.each([
    ['siyongqi', '试用期'],
    ['gongshifa', '公司法'],
    ['jinyexianzhi', '竞业限制'],
    ['weiyuejing', '违约金'],
    ['名法典20', '民法典20'],
  ])('a near sound: %s is %s', (typed, meant) => {
    expect(respelled(typed)).toBe(meant);
  });

  test.each([
    '订金',
    '订金罚则',
    '消费者权力',
    '终止履行',
    '债券转让',
    '公式',
    '基金会要设理事会吗',
    '食物',
    '一组',
    '彝族',
  ])('what is correct as typed is no slip: %s', query => {
    expect(respelled(query)).toBeUndefined();
  });

  const sampleOf = (texts: string[], pattern: RegExp) =>
    fc.sample(
      fc.constantFrom(...new Set(texts.filter(text => pattern.test(text)))),
      { seed: 1, numRuns: 400, unbiased: true },
    );
  const names = [
    ...statutes.tocNodes.map(node => node.name),
    ...statutes.articles.map(article => article.caption),
  ];
  const shareOf = (
    samples: string[],
    holds: (sample: string, at: number) => boolean,
  ) => samples.filter(holds).length / samples.length;

  test('nearly all short headings and captions are read back from their pinyin', () => {
    const share = shareOf(
      sampleOf(names, /^[一-龥]{2,5}$/),
      name => respelled(syllablesOf(name).join('')) === name,
    );
    expect(share).toBeGreaterThan(0.97);
  });

  test('nearly all of them are found despite one slip', () => {
    const characters = [
      ...new Set(statutes.articles.map(article => article.searchText).join('')),
    ];
    const sounds = characters.map(char => syllablesOf(char)[0]);
    const slipped = (name: string) =>
      [...name].flatMap((char, at) => {
        const sound = sounds[characters.indexOf(char)];
        const other = characters.find(
          (each, place) => each !== char && sounds[place] === sound,
        );
        return other ? name.slice(0, at) + other + name.slice(at + 1) : [];
      })[0];
    const samples = sampleOf(names, /^[一-龥]{2,5}$/).filter(slipped);
    expect(
      shareOf(samples, name => respelled(slipped(name)) === name),
    ).toBeGreaterThan(0.93);
  });

  test('clauses of the statutes are not corrected', () => {
    const clauses = statutes.articles.flatMap(article =>
      article.text.split(/[，。；：、\n]/),
    );
    expect(sampleOf(clauses, /^[一-龥]+$/).filter(respelled)).toEqual([]);
  });
});
