import fc from 'fast-check';
import { idsOf, search } from '../../../testing/search';
import { describeRealText, library } from '../../../testing/statutes';
import { searchWording } from '../../utils/wording/search';
import { CitationReader } from '../citations';

const citations = new CitationReader(library);
const messagesOf = result => result.notices.map(notice => notice.message);
const rowCount = ({
  direct,
  earlier,
  best,
  laws,
  contents,
  articles,
  related,
}) => [direct, earlier, best, laws, contents, articles, related].flat().length;

// The specification's rule, written without the app's normalizer or index.
const strip = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}\p{S}]/gu, '');
const texts = library.articles.map(article => strip(article.text));
const termsOf = query => query.split(/\s+/).map(strip).filter(Boolean);
function scan(query, lawId) {
  const terms = termsOf(query);
  return idsOf(
    library.articles.filter(
      (article, at) =>
        (lawId === null || article.lawId === lawId) &&
        terms.every(term => texts[at].includes(term)),
    ),
  );
}

const filters = fc.constantFrom(null, null, ...idsOf(library.laws));
const cut = fc.tuple(fc.nat(), fc.constantFrom(1, 2, 2, 3, 4, 7, 20));
const excerpts = fc
  .tuple(
    fc.nat(library.articles.length - 1),
    fc.array(cut, { minLength: 1, maxLength: 3 }),
    fc.constantFrom(' ', '\u3000', ''),
  )
  .map(([position, cuts, separator]) => {
    const { text } = library.articles[position];
    return cuts
      .map(([start, length]) =>
        text.slice(start % text.length).slice(0, length),
      )
      .join(separator);
  })
  .filter(query => {
    const terms = termsOf(query);
    return (
      !/^[a-z0-9]?$/.test(terms.join('')) &&
      !terms.some(term => citations.lawNamed(term))
    );
  });

describe('the Articles group', () => {
  test('equals a brute-force scan', () => {
    fc.assert(
      fc.property(excerpts, filters, (query, lawId) => {
        expect(idsOf(search(query, lawId).articles)).toEqual(
          scan(query, lawId),
        );
      }),
      { seed: 4, numRuns: 1500 },
    );
  });

  test('equals the scan for every character of the corpus', () => {
    const chars = [...new Set(texts.join(''))].filter(char => char > 'z');
    const wrong = chars.filter(
      char => idsOf(search(char).articles).join() !== scan(char, null).join(),
    );
    expect(wrong).toEqual([]);
  });

  test('holds the same articles in relevance order, and counts ignore the filter', () => {
    fc.assert(
      fc.property(excerpts, filters, (query, lawId) => {
        const result = search(query, lawId, 'relevance');
        expect(idsOf(result.articles).sort()).toEqual(
          scan(query, lawId).sort(),
        );
        for (const { id } of library.laws) {
          const filtered = search(query, id);
          const count = result.countByLaw.get(id);
          expect(count ?? 0).toBe(
            filtered.direct.length + filtered.articles.length,
          );
          expect(count === 0 && rowCount(filtered) > 0).toBe(false);
        }
      }),
      { seed: 5, numRuns: 150 },
    );
  });
});

describe('input that cannot be searched', () => {
  test.each([
    ['', []],
    [' \u3000\n', []],
    ['a', [searchWording.tooShort]],
    ['Ａ？', [searchWording.tooShort]],
    ['，。！', [searchWording.noWords]],
    ['😀 .*(?:[', [searchWording.noWords]],
    ['法'.repeat(50001), [searchWording.tooLong(50000)]],
    ['法'.repeat(1e6), [searchWording.tooLong(50000)]],
  ])('case %# shows no row and says why', (query, messages) => {
    const result = search(query);
    expect(rowCount(result)).toBe(0);
    expect(messagesOf(result)).toEqual(messages);
    expect(result.isRefused).toBe(messages.length > 0);
  });

  test.each(['甲', '𠮷'])('the limits count %s as one character', char => {
    expect(search(char.repeat(500)).notices).toEqual([]);
    for (const length of [501, 50000]) {
      expect(search(char.repeat(length))).toMatchObject({
        notices: [{ message: searchWording.citationsOnly(500) }],
      });
    }
  });

  test('1 is a number, and too short to be text', () => {
    const result = search('1');
    expect(result.direct).toHaveLength(library.laws.length);
    expect(rowCount(result)).toBe(library.laws.length);
    expect(result.notices).toEqual([]);
  });

  test('no string throws, or lists an article twice', () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.constantFrom(
        ...'第条的合同押金1n+%/ \t\ud800',
        '民法典',
        '__proto__',
        '怎么办',
      ),
    );
    fc.assert(
      fc.property(
        fc.string({ unit, maxLength: 30 }),
        filters,
        (query, lawId) => {
          const { articles, related } = search(query, lawId, 'relevance');
          const ids = idsOf([...articles, ...related.map(hit => hit.article)]);
          expect(new Set(ids).size).toBe(ids.length);
        },
      ),
      { seed: 6, numRuns: 1000 },
    );
  });
});

describeRealText('text search', () => {
  test.each(['2021', '02', '21年', '年1月', '1日起'])(
    'finds the digits of %s',
    query => {
      expect(idsOf(search(query).articles)).toEqual(scan(query, null));
      expect(scan(query, null)).not.toEqual([]);
    },
  );

  test.each([
    ['試用期', '试用期'],
    ['著作權', '著作权'],
    ['顯著', '显著'],
    ['離婚冷靜期', '离婚冷静期'],
    ['勞動合同法　試用期', '劳动合同法 试用期'],
    ['⼈⺠法院', '人民法院'],
  ])('%s finds what %s does', (variant, plain) => {
    expect(search(variant)).toEqual(search(plain));
    expect(rowCount(search(plain))).toBeGreaterThan(0);
  });

  test('relevance order leads with the article on the subject', () => {
    expect(search('试用期 工资', null, 'relevance').articles[0].id).toBe(
      'labor-contract-20',
    );
  });

  test('relevance order puts matches across punctuation last', () => {
    const isUnbroken = order =>
      search('同居', null, order).articles.map(({ text }) =>
        text.includes('同居'),
      );
    expect(isUnbroken('statute')[0]).toBe(false);
    expect(isUnbroken('relevance')).toEqual(
      isUnbroken('statute').sort().reverse(),
    );
  });

  test('a valid number also runs the text search', () => {
    const { direct, articles, related } = search(
      '第三十九条',
      'labor-contract',
    );
    expect(direct.map(hit => hit.articleId)).toEqual(['labor-contract-39']);
    expect(idsOf(articles)).toContain('labor-contract-21');
    expect(related).toEqual([]);
  });
});

describeRealText("a law's name", () => {
  test.each([
    '劳动合同法 试用期',
    '试用期 《中华人民共和国劳动合同法》',
    '劳合法　试用期',
    'Labor Contract Law 试用期',
  ])('narrows %s to that law', query => {
    const result = search(query);
    expect(idsOf(result.articles)).toEqual(scan('试用期', 'labor-contract'));
    expect(result.terms).toEqual(['试用期']);
    expect(idsOf(result.laws)).toEqual(['labor-contract']);
    expect(result.countByLaw.get('civil-code')).toBe(0);
    expect(
      result.related.filter(hit => hit.article.lawId !== 'labor-contract'),
    ).toEqual([]);
  });

  test('narrows to each of several laws', () => {
    expect(idsOf(search('消法 个保法 同意').articles)).toEqual([
      ...scan('同意', 'personal-information'),
      ...scan('同意', 'consumer-rights'),
    ]);
  });

  test('alone, is searched as text and finds the law', () => {
    const result = search('公司法');
    expect(idsOf(result.articles)).toEqual(scan('公司法', null));
    expect(idsOf(result.laws)).toEqual(['company']);
    expect(search('PIPL')).toMatchObject({
      laws: [{ id: 'personal-information' }],
      related: [],
    });
  });

  test.each(['劳动合同法 试用期', '试用期 劳动合同法', '劳动合同法'])(
    'offers to clear a filter that hides the law of %s',
    query => {
      const result = search(query, 'company');
      expect(rowCount(result)).toBe(0);
      expect(result.notices.map(notice => notice.action)).toEqual([
        { kind: 'clearFilter' },
      ]);
    },
  );

  test('is found by a part of it, within the filter', () => {
    expect(idsOf(search('保护').laws)).toEqual([
      'personal-information',
      'consumer-rights',
    ]);
    expect(idsOf(search('保护', 'consumer-rights').laws)).toEqual([
      'consumer-rights',
    ]);
  });
});

describeRealText('the Contents group', () => {
  test('lists every matching heading in order, within the filter', () => {
    const headings = library.tocNodes.filter(node =>
      node.title.includes('一般规定'),
    );
    expect(headings).toHaveLength(16);
    expect(search('一般规定').contents).toEqual(headings);
    expect(search('个保法 一般规定').contents).toEqual(
      headings.filter(node => node.lawId === 'personal-information'),
    );
    expect(search('一般规定', 'consumer-rights').contents).toEqual([]);
  });

  test('holds a cited heading', () => {
    expect(search('民法典第七编第七章').contents).toMatchObject([
      { lawId: 'civil-code', firstArticleNo: 1229 },
    ]);
  });
});

describeRealText('a cited heading', () => {
  test('with its name comes first', () => {
    expect(search('第一节 夫妻关系').contents[0].name).toBe('夫妻关系');
  });

  test('confines the words beside it', () => {
    const { within, articles, related } = search('民法典第一编第六章 日内');
    expect(within).toMatchObject([{ name: '民事法律行为' }]);
    expect(idsOf(articles)).toEqual(['civil-code-145', 'civil-code-152']);
    expect(
      related.filter(
        ({ article }) => !library.pathTo(article.tocNodeId).includes(within[0]),
      ),
    ).toEqual([]);
  });

  test('is plain text where an article holds the query', () => {
    const query = '本法第一编第六章的有关规定';
    expect(scan(query, null)).not.toEqual([]);
    expect(idsOf(search(query).articles)).toEqual(scan(query, null));
  });
});

describeRealText('the count of a law', () => {
  test.each([
    ['怀孕', 'labor-contract'],
    ['劳动合同法', 'labor-contract'],
    ['合同法第52条', 'civil-code'],
  ])('is not zero for %s, under any filter', (query, lawId) => {
    expect(rowCount(search(query, lawId))).toBeGreaterThan(0);
    expect(search(query).countByLaw.get(lawId)).not.toBe(0);
    expect(search(query, 'company').countByLaw.get(lawId)).not.toBe(0);
    expect(search(query).countByLaw.get('company')).toBe(0);
  });
});

describeRealText('a pasted document', () => {
  const document = `${'原告主张试用期工资。'.repeat(60)}依照《合同法》第107条、《民法典》第585条`;

  test('gives its citations and nothing else', () => {
    const result = search(document);
    expect(result).toMatchObject({
      direct: [{ articleId: 'civil-code-585' }],
      earlier: [{ number: 107, successors: [{ id: 'civil-code-577' }] }],
      isRefused: false,
    });
    expect(rowCount(result)).toBe(2);
  });

  test('stays within the filter', () => {
    expect(rowCount(search(document, 'company'))).toBe(0);
  });
});

describeRealText('pinyin and slips', () => {
  test.each([
    ['shiyongqi', '试用期'],
    ['民法点1077', '民法典1077'],
  ])('%s finds what %s does, and says so', (typed, meant) => {
    expect(search(typed)).toEqual({ ...search(meant), searchedInstead: meant });
  });

  test('订金 is related to 定金, and not corrected to it', () => {
    const { searchedInstead, relatedWords } = search('订金');
    expect(searchedInstead).toBeUndefined();
    expect(relatedWords).toEqual([{ typed: '订金', word: '定金' }]);
  });
});
