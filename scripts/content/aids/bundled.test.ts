/** @jest-environment node */
import { describeRealText, library } from '../../../testing/statutes';

function termsOf(id) {
  const { text, terms = [] } = library.article(id)!;
  return new Map(
    terms.map(use => [text.slice(use.start, use.end), use.definition]),
  );
}

test('every article has a caption in content/captions', () => {
  const bare = library.articles.filter(({ caption }) => caption === '');
  expect(bare.map(({ id }) => id)).toEqual([]);
});

test('every link is on words that stand in its defining parts', () => {
  const links = library.articles.flatMap(({ id }) => [...termsOf(id)]);
  expect(links).not.toEqual([]);
  for (const [term, { articleId, parts }] of links) {
    const lines = library.article(articleId)!.text.split('\n');
    expect(term.length).toBeGreaterThan(1);
    const words = parts.map(part => lines[part]).join();
    expect(words + words.replaceAll('的', '')).toContain(term);
  }
});

test('links are few, in text order, one for each term, and overlap nothing', () => {
  for (const { id, terms, references = [] } of library.articles) {
    if (!terms) continue;
    const spans = [...terms, ...references].sort((a, b) => a.start - b.start);
    expect(terms.length).toBeLessThanOrEqual(4);
    expect(termsOf(id).size).toBe(terms.length);
    expect(spans.filter(span => 'definition' in span)).toEqual(terms);
    expect(
      spans.slice(1).filter(({ start }, at) => start < spans[at]!.end),
    ).toEqual([]);
  }
});

describeRealText('the aids to the five laws', () => {
  test.each([
    ['civil-code-171', '无权代理'],
    ['civil-code-172', '表见代理'],
    ['company-180', '忠实义务与勤勉义务'],
  ])('%s is %s', (id, caption) => {
    expect(library.article(id)!.caption).toBe(caption);
  });

  test.each([
    ['company-180', '高级管理人员', 'company-265', [1]],
    ['company-180', '控股股东', 'company-265', [2]],
    ['civil-code-1035', '个人信息', 'civil-code-1034', [1]],
    ['civil-code-406', '抵押财产', 'civil-code-394', [0, 1]],
    ['civil-code-432', '质押财产', 'civil-code-425', [0, 1]],
    ['civil-code-451', '留置财产', 'civil-code-447', [0, 1]],
    ['civil-code-192', '届满', 'civil-code-1259', [0]],
    ['civil-code-1092', '夫妻共同财产', 'civil-code-1062', [0, 1, 2, 3, 4, 5]],
    ['civil-code-308', '按份共有', 'civil-code-298', [0]],
    ['civil-code-308', '共同共有', 'civil-code-299', [0]],
    ['civil-code-374', '地役权', 'civil-code-372', [0, 1]],
    ['civil-code-368', '居住权', 'civil-code-366', [0]],
    ['personal-information-29', '敏感个人信息', 'personal-information-28', [0]],
    ['civil-code-1181', '近亲属', 'civil-code-1045', [1]],
    ['personal-information-49', '近亲属', 'civil-code-1045', [1]],
    ['civil-code-590', '不可抗力', 'civil-code-180', [1]],
    ['consumer-rights-26', '格式条款', 'civil-code-496', [0]],
    ['civil-code-474', '要约', 'civil-code-472', [0, 1, 2]],
    ['civil-code-1128', '子女', 'civil-code-1127', [4]],
    ['labor-contract-70', '非全日制用工', 'labor-contract-68', [0]],
    ['labor-contract-47', '月工资', 'labor-contract-47', [2]],
    ['civil-code-17', '以上', 'civil-code-1259', [0]],
    ['civil-code-1048', '以内', 'civil-code-1259', [0]],
  ])('in %s, %s leads to %s', (id, term, articleId, parts) => {
    expect(termsOf(id).get(term)).toEqual({ articleId, parts });
  });

  test.each([
    ['labor-contract-24', '高级管理人员', 'the Company Law says 本法'],
    ['civil-code-1084', '子女', '1127 says 本编'],
    ['labor-contract-83', '月工资', '47 says 本条'],
    ['civil-code-317', '承诺', 'it is an ordinary promise'],
    ['civil-code-103', '法人', 'it is inside 非法人组织'],
    ['personal-information-13', '个人信息', 'it is the law’s own subject'],
    ['civil-code-15', '以上', 'it means "above"'],
    ['civil-code-1105', '以上', 'it follows 县级'],
  ])('in %s, %s is no link: %s', (id, term) => {
    expect(library.article(id)!.text).toContain(term);
    expect(termsOf(id).has(term)).toBe(false);
  });
});

describeRealText('borrowed provisions', () => {
  const cites = (number: number) =>
    library
      .cites(library.articleByNumber('civil-code', number)!)
      .map(id => library.article(id)!);

  // The contents check the list: what is borrowed by a heading's name lies under it.
  test.each([
    [71, '公司解散和清算'],
    [285, '物业服务合同'],
    [319, '所有权取得的特别规定'],
    [439, '最高额抵押权'],
    [467, '通则'],
    [468, '通则'],
    [521, '合同的履行'],
    [556, '合同的变更和转让'],
    [646, '买卖合同'],
    [647, '买卖合同'],
    [656, '供用电、水、气、热力合同'],
    [690, '最高额抵押权'],
    [796, '委托合同'],
    [808, '承揽合同'],
    [824, '货运合同'],
    [918, '保管合同'],
    [960, '委托合同'],
    [966, '委托合同'],
    [984, '委托合同'],
    [1001, '人格权'],
    [1017, '姓名权和名称权'],
    [1023, '肖像权'],
    [1030, '隐私权和个人信息保护'],
  ])('those of Civil Code %i lie under %s', (number, name) => {
    expect(cites(number)).not.toEqual([]);
    for (const { tocNodeId } of cites(number)) {
      expect(library.pathTo(tocNodeId).map(node => node.name)).toContain(name);
    }
  });

  test('690 leads to five articles, and no longer to all of 物权编', () => {
    expect(cites(690).map(({ number }) => number)).toEqual([
      420, 421, 422, 423, 424,
    ]);
    expect(library.article('civil-code-690')!.references).toHaveLength(1);
  });

  test.each([343, 464, 642])('%i does not say which, and stays plain', number =>
    expect(cites(number)).toEqual([]),
  );
});
