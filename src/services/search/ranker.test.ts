import { idsOf, search } from '../../../testing/search';
import { describeRealText, library } from '../../../testing/statutes';

const idsIn = hits => idsOf(hits.map(hit => hit.article));
const onScreen = (query, lawId = null) => {
  const { best, articles, related } = search(query, lawId);
  return [...new Set([...idsIn(best), ...idsOf(articles), ...idsIn(related)])];
};

test("a topic's title gives its whole list in reading order, and its other laws", () => {
  const wrong = library.meta.topics.filter(topic => {
    const result = search(topic.title);
    const first = onScreen(topic.title).slice(0, topic.articleIds.length);
    return (
      first.join() !== topic.articleIds.join() ||
      result.elsewhere.join() !== topic.otherLaws.join() ||
      result.topic !== (first.length > 0 ? topic : undefined)
    );
  });
  expect(wrong.map(topic => topic.title)).toEqual([]);
});

describeRealText('a question', () => {
  test.each([
    [
      '老板突然说不要我了，干了三年，要不要提前通知',
      '被辞退',
      'labor-contract-40',
    ],
    ['没写遗嘱', '遗产由谁继承', 'civil-code-1127'],
    ['孕妇', '孕期病期被辞退', 'labor-contract-42'],
    ['N+1怎么算', '经济补偿怎么算', 'labor-contract-47'],
    ['信用卡还不起', '信用卡欠款', 'civil-code-676'],
    ['热水器坏了房东不修', '出租房维修与损坏', 'civil-code-713'],
    ['网上买的衣服不喜欢能退吗', '退货退款', 'consumer-rights-25'],
    ['被狗咬了，坐标乌鲁木齐，巨蟹座', '宠物伤人', 'civil-code-1245'],
    [
      '嗯就是我老伴在超市里面走路嗯地上有水就是滑了一跤骨折了住院花了好几万超市说不管我们该找谁赔',
      '在公共场所受伤',
      'civil-code-1198',
    ],
  ])('%s is headed %s, with %s in its first three', (query, title, id) => {
    const { topic, related } = search(query);
    expect(topic?.title).toBe(title);
    expect(idsIn(related).slice(0, 3)).toContain(id);
    expect(related.length).toBeLessThanOrEqual(5);
  });

  test.each([
    ['遗产没人继承怎么办', 'civil-code-1160'],
    ['离婚冷静期', 'civil-code-1077'],
    ['辞职要提前30天吗', 'labor-contract-37'],
    ['加班费怎么算', 'labor-contract-31'],
    ['砍头息', 'civil-code-670'],
  ])('that is precise, as %s is, puts %s first', (query, id) => {
    expect(onScreen(query)[0]).toBe(id);
  });

  test.each([
    ['女员工生孩子能休几个月', '女职工劳动保护特别规定'],
    ['租房可以抵个税吗', '个人所得税法'],
    ['过了上诉期还能上诉吗', '民事诉讼法'],
    ['故意杀人判几年', '刑法'],
    ['喝了两杯白酒开车被查', '道路交通安全法'],
    ['养老金怎么算', '社会保险法'],
    ['低保怎么申请', '社会救助法'],
    ['异地就医怎么报销', '医疗保障法'],
    ['排污许可证怎么办', '生态环境法典'],
  ])('such as %s names %s, and shows no article', (query, title) => {
    expect(search(query).elsewhere).toContain(title);
    expect(onScreen(query)).toEqual([]);
  });

  test.each([
    ['增值税税率是多少', '税收征收管理法'],
    ['跑网约车要办什么证', '道路运输条例'],
  ])('such as %s does not name %s, which lacks the rule', (query, title) => {
    expect(search(query).elsewhere).not.toContain(title);
  });

  test('keeps its less likely rows apart, and marks only words that an article has', () => {
    const { related, more } = search('房东不退押金还把我赶出去了');
    expect(more).not.toEqual([]);
    expect(idsIn(more).filter(id => idsIn(related).includes(id))).toEqual([]);
    for (const { article, terms } of [...related, ...more]) {
      const text = article.caption + article.searchText;
      expect(terms.filter(term => !text.includes(term))).toEqual([]);
    }
  });

  test('is offered the nearest topics only when nothing is likely', () => {
    const titles = query => search(query).nearTopics.map(({ title }) => title);
    expect(titles('女员工生孩子能休几个月')).toContain('产假与生育待遇');
    expect(titles('被狗咬了')).toEqual([]);
  });

  test("is not led to an article's exception by a chance word of a long story", () => {
    const wordsIn = query =>
      search(query).related.find(hit => hit.article.id === 'consumer-rights-55')
        .terms;
    expect(
      wordsIn(
        '嗯就是我老伴在健康讲座上买了一个床垫说是能治高血压花了八千多就是用了也没效果想退人家不给退',
      ),
    ).toEqual([]);
    expect(wordsIn('商家欺诈赔多少')).toContain('欺诈');
  });

  test('is not changed by question words', () => {
    expect(onScreen('请问，拖欠房租怎么办？')).toEqual(onScreen('拖欠房租'));
  });

  test('beside a citation gets rows, but not the cited one again', () => {
    const ids = onScreen('民法典第1077条，对方不同意离婚怎么办');
    expect(ids[0]).toBe('civil-code-1079');
    expect(ids).not.toContain('civil-code-1077');
    expect(
      onScreen('本院认为，根据《民法典》第577条的规定，判决如下：'),
    ).toEqual([]);
  });

  test('stays within the filter, and does not fill it with chance matches', () => {
    const ids = onScreen('泄露个人信息怎么赔', 'consumer-rights');
    expect(ids).toContain('consumer-rights-29');
    expect(ids.filter(id => !id.startsWith('consumer-rights'))).toEqual([]);
    expect(onScreen('离婚冷静期', 'company')).toEqual([]);
  });

  test.each([
    ['民法典', 'civil-code'],
    ['个保法', 'personal-information'],
    ['消法', 'consumer-rights'],
  ])("that names %s gets that law's articles first", (name, lawId) => {
    expect(onScreen(`${name}对泄露个人信息怎么规定`)[0]).toMatch(lawId);
  });

  test.each([
    '明天会下雨吗',
    '世界杯冠军是谁',
    '糖醋排骨怎么做',
    '哪种狗最聪明',
    'python列表排序',
    '你好',
    '怎么办',
    '锟斤拷烫烫烫',
    'qwerty',
    'constructor',
    '床前明月光',
    '多少天',
    '一共1500元',
  ])('that is none, as %s is, shows no article and names no law', query => {
    expect(onScreen(query)).toEqual([]);
    expect(search(query).elsewhere).toEqual([]);
  });

  test.each(['20%', '30日', '2/3'])(
    'that is the figure %s gets its text matches alone',
    query => {
      expect(search(query)).toMatchObject({ best: [], related: [], more: [] });
    },
  );
});

describeRealText('a half-remembered sentence', () => {
  test.each([
    ['股东人数比较少的股份有限公司，也可以不设监事会', 'company-133'],
    ['股东人数比较少的有限责任公司，也可以不设监事会', 'company-83'],
    ['承包期内发包方不能收回承包地', 'civil-code-337'],
  ])('%s puts %s first, and names no other law', (query, id) => {
    expect(onScreen(query)[0]).toBe(id);
    expect(search(query).elsewhere).toEqual([]);
  });
});
