import fc from 'fast-check';
import { read, reader } from '../../../testing/citations';
import { describeRealText, library } from '../../../testing/statutes';
import { splitParts } from '../../utils/statute/articleParts';
import { toChineseNumeral } from '../../utils/text/numerals';
import { jump as jumpIn } from './jump';

const ids = hits => hits.map(hit => hit.articleId);
const messages = (query, filter = null) =>
  read(query, filter).notices.map(notice => notice.message);

/** The marked parts as `paragraph` or `paragraph.item`. */
function marked(query) {
  const [hit] = read(query).direct;
  const parts = splitParts(library.article(hit.articleId).text);
  return hit.parts
    .map(index =>
      [parts[index].paragraph, parts[index].item].filter(Boolean).join('.'),
    )
    .join(' ');
}

describe('any library', () => {
  test('finds every article by its law and label, in digits too, and jumps to it', () => {
    for (const article of library.articles) {
      const { title, shortTitle, id } = library.lawOf(article);
      const hit = { articleId: article.id, parts: [] };
      expect(read(`《${title}》${article.label}`).direct).toEqual([hit]);
      expect(read(`${shortTitle}${article.number}`).direct).toEqual([hit]);
      expect(jumpIn(library, toChineseNumeral(article.number), id)).toEqual({
        target: hit,
      });
    }
  });

  test('knows every law by each of its names', () => {
    for (const law of library.laws) {
      for (const name of [
        law.title,
        law.shortTitle,
        law.abbreviation,
        ...law.aliases,
      ]) {
        expect(ids(read(`${name} §2`).direct)).toEqual([`${law.id}-2`]);
        expect(read(name)).toMatchObject({
          isCitation: false,
          namedLaws: [law],
          notices: [],
        });
      }
    }
  });

  const pieces = fc.constantFrom(
    ...library.laws.flatMap(law => [
      law.shortTitle,
      ...law.aliases.slice(0, 1),
    ]),
    ...'第条款项编章节法的之前旧原现年至和、，-.§《》（）() \n一十百千零两0129😀\\*'.split(
      '',
    ),
    ...['art', 'of the', '2018', '解释', '德国', '该法', '9'.repeat(400)],
  );
  const texts = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 100 }),
    fc
      .array(pieces, { maxLength: 40, size: 'max' })
      .map(parts => parts.join('')),
  );

  test('no text throws, and every hit is an article with such parts, given once', () => {
    const property = fc.property(texts, text => {
      const { direct } = read(text);
      const isSound = ({ articleId, parts }) =>
        parts.every(
          index => index < splitParts(library.article(articleId).text).length,
        );
      expect(direct.every(isSound)).toBe(true);
      expect(new Set(ids(direct)).size).toBe(direct.length);
      const jump = jumpIn(library, text, library.laws[0].id);
      expect(
        jump.error ?? library.article(jump.target.articleId).lawId,
      ).toBeTruthy();
    });
    fc.assert(property, { seed: 20260717, numRuns: 3000 });
  });

  test('a filter only moves hits from direct to hidden', () => {
    const property = fc.property(
      texts,
      fc.constantFrom(...library.laws),
      (text, law) => {
        const all = read(text).direct;
        const isShown = hit => library.article(hit.articleId).lawId === law.id;
        expect(read(text, law.id)).toMatchObject({
          direct: all.filter(isShown),
          hidden: all.filter(hit => !isShown(hit)),
        });
      },
    );
    fc.assert(property, { seed: 74, numRuns: 500 });
  });

  test('an unknown word beside a law’s name makes another title only within 《》', () => {
    const words = fc.string({
      unit: fc.constantFrom(...'瓦嘎塔玛咖鲸星雾'),
      minLength: 1,
      maxLength: 5,
    });
    const property = fc.property(
      words,
      fc.constantFrom(...library.laws),
      (word, law) => {
        for (const name of [word + law.shortTitle, law.shortTitle + word]) {
          expect(ids(read(`${name}第1条`).direct)).toEqual([`${law.id}-1`]);
          expect(messages(`《${name}》第1条`)).toEqual([
            `本应用未收录《${name}》`,
          ]);
        }
        expect(messages(`${word}法第1条`)).toEqual([`本应用未收录“${word}法”`]);
      },
    );
    fc.assert(property, { seed: 41, numRuns: 200 });
  });
});

describeRealText('a number without a law', () => {
  test.each([
    '74',
    '７４',
    ' 74 ',
    '074',
    '第七十四条',
    '第74條',
    '第 74 条',
    '74条',
    '七十四',
    '§74',
  ])('%s hits every law that has it, in law order', query => {
    expect(ids(read(query).direct)).toEqual([
      'civil-code-74',
      'personal-information-74',
      'labor-contract-74',
      'company-74',
    ]);
    expect(messages(query)).toEqual([]);
  });

  test.each([
    '0',
    '1261',
    '2023',
    '第零条',
    '第九千九百九十九条',
    '9'.repeat(400),
    '第74条之一',
  ])('%s is out of every range', query => {
    expect(read(query)).toMatchObject({
      isCitation: true,
      direct: [],
      notices: [{ message: '该法律无此条' }],
    });
  });

  test('第1、2条 is two articles, not 12, and 第十十条 is none', () => {
    expect(ids(read('第1、2条', 'company').direct)).toEqual([
      'company-1',
      'company-2',
    ]);
    expect(read('第十十条').isCitation).toBe(false);
  });

  test('offers to clear a filter only when another law has the number', () => {
    expect(read('74', 'consumer-rights').notices).toEqual([
      { message: '该法律无此条', action: { kind: 'clearFilter' } },
    ]);
    expect(read('1261', 'civil-code').notices).toEqual([
      { message: '该法律无此条' },
    ]);
  });
});

describeRealText('pinpoints', () => {
  test.each([
    ['劳动合同法第14条', ''],
    ['劳动合同法第14条第一款', '1'],
    ['劳动合同法第14条第二款', '2 2.1 2.2 2.3'],
    ['劳动合同法第14条第三项', '2.3'],
    ['劳动合同法第14条第2款第1、3项', '2.1 2.3'],
    ['劳动合同法第14条第1款、第2款第（二）项和第3款', '1 2.2 3'],
    ['劳动合同法第14条第3款、第14条第1款', '1 3'],
    ['劳动合同法第39条第一至三项', '1.1 1.2 1.3'],
    ['劳动合同法第39条（一）（三）', '1.1 1.3'],
    ['劳动合同法第39条（第二项）', '1.2'],
    ['劳动合同法第39条的第二项', '1.2'],
    ['劳动合同法39条2项', '1.2'],
    ['民法典第1079条第1、2款', '1 2'],
    ['民法典1077②', '2'],
    ['PIPL Art. 13(1)(2)', '1.2'],
    ['PIPL Art. 13(2)', '1.2'],
    ['PIPL Art. 14(2)', '2'],
    ['PIPL Art. 13, para. 2', '2'],
  ])('%s marks "%s"', (query, parts) => {
    expect(marked(query)).toBe(parts);
    expect(messages(query)).toEqual([]);
  });

  test('one that does not exist keeps the hit and the others, with a notice', () => {
    const notice = '《劳动合同法》第三十九条没有第九项，请核对全条';
    expect(read('劳动合同法第39条第2、9项')).toMatchObject({
      direct: [{ articleId: 'labor-contract-39', parts: [2], notice }],
      notices: [{ message: notice }],
    });
  });
});

describeRealText('headings', () => {
  const paths = (query, filter = null) =>
    read(query, filter).contents.map(node =>
      library
        .pathTo(node.id)
        .map(({ title }) => title.split(' ')[0])
        .join(''),
    );

  test.each([
    ['民法典第五编第四章', ['第五编第四章']],
    ['民法典第3编第14章', ['第三编第二分编第十四章']],
    ['民法典第三编 合同 第二章', ['第三编第一分编第二章']],
    ['民法典婚姻家庭编第2章', ['第五编第二章']],
    ['民法典（第三编）', ['第三编']],
    ['民法典合同编', ['第三编']],
    ['民法典第一编至第三编', ['第一编', '第二编', '第三编']],
    ['民法典第十九章', ['第二编第四分编第十九章', '第三编第二分编第十九章']],
    ['公司法第三章第一节、第二节', ['第三章第一节', '第三章第二节']],
    ['PIPL Chapter 2 Section 2', ['第二章第二节']],
    ['民法典第三编第二章第469条', []],
  ])('%s', (query, expected) => expect(paths(query)).toEqual(expected));

  test('a bare heading is of every law, whatever the filter', () => {
    expect(paths('第十五章', 'company')).toHaveLength(3);
    expect(messages('民法典第九编')).toEqual(['该法律无此编、章或节']);
  });
});

describeRealText('notices', () => {
  test.each([
    ['《劳动法》第41条', '本应用未收录《劳动法》'],
    ['根据工伤保险条例第14条', '本应用未收录《工伤保险条例》'],
    ['民法典第157条和本解释第7条', '本应用未收录“本解释”'],
    ['German Civil Code §823', '本应用未收录《GERMAN CIVIL CODE》'],
    ['民法典第1条、第5000条', '该法律无此条：民法典第5000条'],
    ['民法典第1261条', '该法律无此条'],
  ])('%s: %s', (query, message) => expect(messages(query)).toEqual([message]));

  test.each([
    ['劳动法', '未收录《劳动法》'],
    ['劳动法加班费', '未收录《劳动法》'],
    ['劳动法 996', '未收录《劳动法》'],
    ['公司法司法解释三', '未收录《公司法司法解释三》'],
    ['德国民法典', '未收录《德国民法典》'],
    ['旧公司法', '只收录《公司法》2023年修订'],
    ['消法315', '该法律无此条'],
  ])('%s has its notice but is no citation', (query, message) => {
    expect(read(query)).toMatchObject({
      isCitation: false,
      notices: [{ message: expect.stringContaining(message) }],
    });
  });

  test.each(
    '婚姻法 继承法 民法通则 收养法 担保法 合同法 物权法 侵权责任法 民法总则'.split(
      ' ',
    ),
  )('%s links the article that repealed it', name => {
    for (const query of [name, `1950年${name}第3条`, `${name}第二章`]) {
      expect(read(query).notices).toEqual([
        {
          message: expect.stringContaining(`《${name}》已被《民法典》`),
          action: { kind: 'openArticle', articleId: 'civil-code-1260' },
        },
      ]);
    }
  });

  test.each(['消法55', '消法 退货', '消法第二章'])(
    '%s says that the filter hides its law',
    query => {
      expect(read(query, 'company')).toMatchObject({
        direct: [],
        notices: [
          {
            message: '当前筛选隐藏了《消费者权益保护法》',
            action: { kind: 'clearFilter' },
          },
        ],
      });
    },
  );
});

describeRealText('pasted text and names', () => {
  test.each([
    '民法典\u200b第1077条',
    '民法\n典第一千\n零七十七条',
    '\ufeff民法典\u00a0第\u30001077条',
  ])('reads %j', query =>
    expect(ids(read(query).direct)).toEqual(['civil-code-1077']),
  );

  test('cuts a huge range to the law', () => {
    expect(read('消法第1-99999999999条').direct).toHaveLength(63);
  });

  test('lawNamed takes whole names of the laws we hold', () => {
    expect(reader.lawNamed('civilcode').id).toBe('civil-code');
    for (const term of ['消法55', '合同法', '合同编', 'constructor']) {
      expect(reader.lawNamed(term)).toBeUndefined();
    }
  });
});

describeRealText('jump', () => {
  const jump = text => jumpIn(library, text, 'civil-code');

  test.each([
    '1077',
    '１０７７',
    '第1077条',
    '一千零七十七',
    '第 1077 條',
    ' 1077。',
    '1077条',
    '第1077',
    '一〇七七',
    '1,077',
    '§1077',
    '民法典1077',
    '《中华人民共和国民法典》第一千零七十七条',
    '1077 冷静期',
  ])('takes %s', text => {
    expect(jump(text)).toEqual({
      target: { articleId: 'civil-code-1077', parts: [] },
    });
  });

  test('takes a pinpoint, and says when it does not exist', () => {
    expect(jump('1077条第2款').target).toEqual({
      articleId: 'civil-code-1077',
      parts: [1],
    });
    expect(jump('1077条第3款').target.notice).toContain('没有第三款');
  });

  test.each([
    '1261',
    '0',
    '2023',
    '第一千二百六十一条',
    '民法典1261',
    '9'.repeat(30),
  ])('%s is out of range', text => {
    expect(jump(text)).toEqual({ error: '该法律无此条' });
  });

  test.each([
    ['请输入条号', ['', ' \u3000']],
    [
      '这不是条号',
      ['abc', '离婚', '十十', '第三人', '第三章', '-5', '1.5', '3年', '民法典'],
    ],
    ['一次只能跳转到一条', ['1、2', '1 2', '第1-3条', '第1条和第2条']],
    ['其他法律', ['公司法第5条', '消法55', '婚姻法第5条', '刑法5']],
  ])('says %s', (message, texts) => {
    for (const text of texts)
      expect([text, jump(text).error]).toEqual([
        text,
        expect.stringContaining(message),
      ]);
  });
});
