import { idsOf, search } from '../../../testing/search';
import { describeRealText } from '../../../testing/statutes';

const relatedIds = (query, lawId = null) =>
  idsOf(search(query, lawId).related.map(hit => hit.article));

const QUESTIONS = [
  ['离婚冷静期', 'civil-code-1077'],
  ['表见代理', 'civil-code-172'],
  ['凶宅', 'civil-code-148'],
  ['ｎ＋１', 'labor-contract-40'],
  ['辞职要提前30天吗', 'labor-contract-37'],
  ['我怀孕了公司要开除我', 'labor-contract-42'],
  ['热水器坏了房东不修', 'civil-code-713'],
  ['网上买的衣服不喜欢能退吗', 'consumer-rights-25'],
  ['醉驾撞了人保险赔不赔', 'civil-code-1213'],
  ['开车撞了人保险不够赔', 'civil-code-1213'],
  ['犯罪记录被公开，算不算侵犯隐私权？', 'civil-code-1032'],
  [
    '请问一下，朋友借了我五万块一直不还，只有转账记录，我该怎么办？',
    'civil-code-679',
  ],
];

describeRealText('related articles', () => {
  test.each(QUESTIONS)('%s finds %s among the first five', (query, id) => {
    expect(relatedIds(query).slice(0, 5)).toContain(id);
  });

  test.each(QUESTIONS)('each row for %s says why it is there', query => {
    const { related } = search(query);
    expect(related.length).toBeLessThanOrEqual(20);
    for (const { article, terms, via } of related) {
      expect(terms.length > 0 || via !== undefined).toBe(true);
      expect(
        terms.filter(
          term => !(article.caption + article.searchText).includes(term),
        ),
      ).toEqual([]);
    }
  });

  test('name the search term, as written, only when the text lacks the word', () => {
    expect(search('砍头息').related[0].via).toBe('砍头息');
    expect(search('n+1').related[0].via).toContain('N+1');
    const [hit] = search('劳动者提前30天通知').related;
    expect(hit.terms).toContain('劳动者提前三十日');
    expect(hit.via).toBeUndefined();
  });

  test('take no chance pair of characters for a reason', () => {
    const reasons = search('请假被扣钱').related.map(hit => hit.via);
    expect(reasons).toContainEqual(expect.stringContaining('扣钱'));
    expect(reasons).not.toContainEqual(expect.stringContaining('造假'));
  });

  test('are not changed by question words', () => {
    expect(relatedIds('请问，拖欠房租怎么办？')).toEqual(
      relatedIds('拖欠房租'),
    );
  });

  test('follow fewer than ten text matches, and repeat none', () => {
    const { articles } = search('试用期', 'labor-contract');
    const related = relatedIds('试用期', 'labor-contract');
    expect(articles).toHaveLength(8);
    expect(related).not.toEqual([]);
    expect(related.filter(id => idsOf(articles).includes(id))).toEqual([]);
    expect(search('试用期').articles).toHaveLength(11);
    expect(relatedIds('试用期')).toEqual([]);
  });

  test('follow a citation only when it comes with a question, and do not repeat it', () => {
    expect(relatedIds('民法典第1077条')).toEqual([]);
    expect(
      relatedIds('本院认为，根据《民法典》第577条的规定，判决如下：'),
    ).toEqual([]);
    const ids = relatedIds('民法典第1077条，对方不同意离婚怎么办');
    expect(ids[0]).toBe('civil-code-1079');
    expect(ids).not.toContain('civil-code-1077');
  });

  test('stay within the filter, and do not fill it with chance matches', () => {
    const ids = relatedIds('泄露个人信息怎么赔', 'consumer-rights');
    expect(ids).toContain('consumer-rights-29');
    expect(ids.filter(id => !id.startsWith('consumer-rights'))).toEqual([]);
    expect(relatedIds('离婚冷静期', 'company')).toEqual([]);
  });

  test.each([
    ['民法典', 'civil-code'],
    ['个保法', 'personal-information'],
    ['消法', 'consumer-rights'],
  ])('favour %s when the question names it', (name, lawId) => {
    expect(
      search(`${name}对泄露个人信息怎么规定`).related[0].article.lawId,
    ).toBe(lawId);
  });

  test.each([
    '明天会下雨吗',
    '糖醋排骨怎么做',
    '世界杯冠军是谁',
    'python列表排序',
    '你好',
    '你是谁',
    '怎么办',
    '锟斤拷烫烫烫',
    'qwerty',
    'constructor',
    '床前明月光',
    '盗窃罪判几年',
    '个人所得税怎么算',
    '签证怎么办理',
    '驾照过期怎么换',
    '醉驾怎么处罚',
    '多少天',
    '一共1500元',
  ])('are none for %s', query => {
    expect(search(query)).toMatchObject({ articles: [], related: [] });
  });
});

describeRealText("the query's subject", () => {
  test.each([
    ['产假多少天', '女职工劳动保护特别规定', /产假|产期/],
    ['加班费怎么算', '劳动法', /加班/],
    ['专利有效期几年', '专利法', /专利/],
  ])('%s names %s, and shows only rows on it', (query, title, subject) => {
    const { elsewhere, related } = search(query);
    expect(elsewhere).toContain(title);
    expect(related).not.toEqual([]);
    for (const { article, via = '' } of related) {
      expect(article.text + via).toMatch(subject);
    }
  });

  test('keeps our article on overtime first', () => {
    expect(relatedIds('加班费怎么算')[0]).toBe('labor-contract-31');
  });

  test('is never a penalty or a period', () => {
    expect(relatedIds('上诉期限多久')).toEqual([]);
    expect(relatedIds('租房一年，住了一个月房东就赶人')).not.toContain(
      'labor-contract-47',
    );
  });

  test.each(['，一共1500元', '，坐标乌鲁木齐，巨蟹座', '魑魅魍魉iphone15'])(
    'is not sunk by %s',
    detail => {
      for (const [query, id] of [
        ['欠钱不还应该怎么办', 'civil-code-675'],
        ['房东不退押金', 'civil-code-733'],
        ['被狗咬了', 'civil-code-1245'],
      ]) {
        expect(relatedIds(query + detail).slice(0, 3)).toContain(id);
      }
    },
  );
});
