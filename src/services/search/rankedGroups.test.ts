import { idsOf, search } from '../../../testing/search';
import { describeRealText, library } from '../../../testing/statutes';

const idsIn = hits => idsOf(hits.map(hit => hit.article));
const onScreen = ({ best, articles, related }) => [
  ...idsIn(best),
  ...idsOf(articles),
  ...idsIn(related),
];

describeRealText('the best articles', () => {
  test.each([
    ['试用期', 'labor-contract-19'],
    ['违约金', 'civil-code-585'],
    ['高级管理人员', 'company-265'],
    ['合同无效', 'civil-code-153'],
  ])('for %s start with %s, and ignore the order', (query, id) => {
    const { best } = search(query);
    expect(best[0].article.id).toBe(id);
    expect(search(query, null, 'relevance').best).toEqual(best);
  });

  test('bring the definition of every linked term into the first three rows', () => {
    const definitions = new Map(
      library.articles.flatMap(({ text, terms = [] }) =>
        terms.map(use => [
          text.slice(use.start, use.end),
          use.definition.articleId,
        ]),
      ),
    );
    expect(definitions.size).toBeGreaterThan(50);
    const buried = [...definitions].filter(
      ([term, id]) => !onScreen(search(term)).slice(0, 3).includes(id),
    );
    expect(buried).toEqual([]);
  });

  test('stay within the filter', () => {
    const ids = idsIn(search('违约金', 'labor-contract').best);
    expect(ids[0]).toBe('labor-contract-25');
    expect(ids.filter(id => !id.startsWith('labor-contract'))).toEqual([]);
  });

  test('hold the whole subject', () => {
    expect(idsIn(search('医疗期').best)).not.toContain('civil-code-1218');
  });

  test('are not repeated among the related', () => {
    const { best, related } = search('同居');
    expect(best).not.toEqual([]);
    expect(idsIn(related).filter(id => idsIn(best).includes(id))).toEqual([]);
  });

  test.each(['应当', '的', '人'])(
    'are none for %s, which has no leader',
    query => {
      expect(search(query).best).toEqual([]);
    },
  );

  test.each(['房东不退押金', '冷静期', '悬赏人'])(
    'are none for %s, whose leaders are at the top anyway',
    query => {
      const result = search(query);
      expect(result.best).toEqual([]);
      expect(onScreen(result)).not.toEqual([]);
    },
  );
});
