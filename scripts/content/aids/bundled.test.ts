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
    expect(parts.map(part => lines[part]).join()).toContain(term);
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
    ['personal-information-13', '个人信息', 'personal-information-4', [0]],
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
    ['personal-information-29', '个人信息', 'it is inside 敏感个人信息'],
    ['personal-information-50', '个人信息', 'it is inside 个人信息处理者'],
    ['civil-code-15', '以上', 'it means "above"'],
    ['civil-code-1105', '以上', 'it follows 县级'],
  ])('in %s, %s is no link: %s', (id, term) => {
    expect(library.article(id)!.text).toContain(term);
    expect(termsOf(id).has(term)).toBe(false);
  });
});
