import fc from 'fast-check';
import { itFinds, layoutsOf, lines, read } from '../../../testing/citations';
import {
  describeEarlierText,
  describeRealText,
  earlierTexts,
  library,
} from '../../../testing/statutes';

const ids = text => read(text).direct.map(hit => hit.articleId);

/** Today's Company Law as 公, that of 2018 as 旧, with ? where it is only a possibility. */
function cited(text, asOf?) {
  const { direct, earlier } = read(text, null, asOf);
  return [
    ...direct.map(hit => hit.articleId.replace('company-', '公')),
    ...earlier.map(hit => `旧${hit.number}${hit.isAssumed ? '?' : ''}`),
  ].join(' ');
}

describeEarlierText('the words after an undated Company Law number', () => {
  const quoting = (number, citedAs = number) =>
    `《公司法》第${citedAs}条规定：“${earlierTexts['company-2018'][number - 1]}”`;

  const numbers = Array.from({ length: 218 }, (_, at) => at + 1);

  // An article's own words may cite further ones.
  const first = text => cited(text).split(' ')[0];

  test('of any 2018 article give only its card', () => {
    const wrong = numbers.filter(
      number => first(quoting(number)) !== `旧${number}`,
    );
    expect(wrong).toEqual([]);
  });

  test.each(['2010', '2016', '2025'])(
    'of any 2005 article give its card in a judgment of %s',
    year => {
      const wrong = numbers.slice(28).filter(number => {
        const text = `（${year}）京01民终1号。${quoting(number, number + 1)}`;
        return first(text) !== `旧${number}`;
      });
      expect(wrong).toEqual([]);
    },
  );

  test('of today’s article outrank a case number, but not a signature', () => {
    const text = `《公司法》第84条规定：“${library.article('company-84').text}”`;
    expect(cited(`（2022）京01民终1号。${text}`)).toBe('公84');
    expect(cited(`${text}二〇二二年一月五日`)).toBe('旧84');
  });

  test('date that number where it comes again, and those listed with it', () => {
    expect(
      read(`${quoting(71)}依照《公司法》第71条、第72条，判决如下`),
    ).toMatchObject({
      direct: [],
      earlier: [71, 72].map(number => ({ number, isAssumed: false })),
    });
  });

  test('leave a citation that names or quotes today’s text', () => {
    const { text } = library.article('company-71');
    expect(ids(`新${quoting(71)}`)).toEqual(['company-71']);
    expect(ids(`${quoting(71)}公司法第71条：${text}`)).toEqual(['company-71']);
  });
});

describeRealText('the text that a citation means', () => {
  test('is today’s after any sentence or the caption of today’s article', () => {
    const lost = library.articles
      .filter(({ lawId }) => lawId === 'company')
      .flatMap(({ id, label, caption, text }) =>
        [caption, ...text.split('。')]
          .map(words => `《公司法》${label}规定，${words}`)
          .filter(cited => !ids(cited).includes(id)),
      );
    expect(lost).toEqual([]);
  });

  itFinds(
    'a topic or a stock phrase',
    `
    公司法第71条 股权转让 → 公71
    公司法第71条规定，有限责任公司的股东 → 公71
  `,
  );

  itFinds(
    'a date before an amendment that kept the numbers',
    `
    2008年1月1日起施行的《劳动合同法》第八十二条 → 劳82
    劳动合同法（2007）第14条 → 劳14
    2008年1月1日起施行的《劳动合同法》第六十六条 →
    劳动合同法（2008）第56-58条 → 劳56 劳58
    劳动合同法（2012修正）第66条 → 劳66
    2005年劳动合同法第14条 →
    1993年消法第8条 →
  `,
  );
});

// Model-written examples.
describeRealText('a version', () => {
  test.each(
    lines(`
    05公司法第72条 → 旧71
    比照05年《公司法》第183条 → 旧182
    公司法（05）第72条 → 旧71
    公司法（18修正）第16条 → 旧16
    18公司法16条 → 旧16
    公司法（18年）第16条 → 旧16
    09消法第49条 →
    23公司法第88条 → 公88
    原告引用了18年公司法第20条 → 旧20
    99公司法第33条 →
    05公司法第72条和18公司法第74条 → 旧71 旧74
    《05公司法》第72条 → 旧71
    01 《公司法》第20条 02 《民法典》第5条 → 公20 civil-code-5 旧20?
    11《民法典》第584条 → civil-code-584
    保修期：10年 民法典第802条 → civil-code-802
    18公司法 → 公18 旧18?
    12 《公司法》第20条 → 公20 旧20?
    持股18年公司法第57条怎么说 → 公57 旧57?
    消法18公司法20 → consumer-rights-18 公20 旧20?
    消法24和18公司法20 → consumer-rights-24 consumer-rights-18 公20 旧20?
    公司法第71条 2018年版 → 旧71
    公司法第16条，2018年修正 → 旧16
    公司法第47条，2018年设立的公司 → 公47 旧47?
    根据原 公司法第71条 → 旧71
    上一版公司法第71条 → 旧71
    修法前的公司法第71条 → 旧71
    新旧公司法第71条 → 公71 旧71?
    《公司法》（2005年修订，以下简称新公司法）第74条，新公司法第75条 → 旧73 旧74
  `),
  )('%s', line => {
    const [text, expected] = line.split(' →');
    expect(cited(text)).toBe(expected.trim());
  });

  test('is shown by an arrow to the new number', () => {
    expect(cited('公司法第16条→新公司法第15条')).toBe('公15 旧16');
  });
});

describeRealText('a document’s own date', () => {
  function expectDate(line) {
    const [text, expected] = line.split(' →');
    for (const laidOut of layoutsOf(text)) {
      const { on = '', basis = '' } = read(laidOut).document?.date ?? {};
      expect([laidOut, `${on} ${basis}`.trim()]).toEqual([
        laidOut,
        expected.trim(),
      ]);
    }
  }

  test.each(
    lines(`
    审 判 员 张 三⏎二 ○ 一 六 年 七 月 二 十 八 日⏎书 记 员 李 四 → 2016-07-28 signed
    审判员 张三⏎二O一九年六月十日⏎本件与原本核对无异 → 2019-06-10 signed
    （2018）京01民终1号⏎审判长 张三⏎2019年6月10日⏎本案适用的法律 → 2019-06-10 signed
    此致⏎某某律师事务所⏎2022年3月1日 → 2022-03-01 signed
    申请人：王五⏎日期：2021.5.6 → 2021-05-06 signed
    申请人：王五⏎2021年5月 → 2021-05 signed
    裁判日期：2024-05-06 发布日期：2024-08-01 正文 → 2024-05-06 signed
    某案⏎（审判委员会讨论通过 2012年9月18日发布）⏎（2010）沪二中民四（商）终字第4号 → 2012-09-18 published
    不服（2023）京0105民初1号判决，作出（2025）京03民终2号判决 → 2025 caseNumber
    （2020）京01民终1号⏎借条落款为：⏎某某公司⏎2015年3月1日 → 2020 caseNumber
    京朝劳人仲字[2012]第123号 → 2012 caseNumber
    某某公司⏎2020年3月2号 → 2020-03-02 signed
    某某公司⏎贰零贰零年叁月贰日 → 2020-03-02 signed
    出具日期：2020年3月2日 → 2020-03-02 signed
    具状人：王五⏎2020年3月2日⏎证据清单：股东名册 → 2020-03-02 signed
    甲方（签字）：⏎2020年3月2日⏎乙方（盖章）：⏎2020年3月3日 → 2020-03-03 signed
    我2019年6月10日入的股 →
    我入股是在2019年6月10日 →
    入股时间：2019年6月10日 →
    2019年6月10日，原告入股 →
    公司于2019年3月1日发布公告 →
    《某某规定》（2014年2月20日发布） →
    参照法释〔2011〕3号、国发（2013）7号 →
    某某公司⏎2019年13月1日 →
  `),
  )('%s', line => expectDate(`依照《公司法》第十六条。⏎${line}`));

  test.each(
    lines(`
    2019年5月6日⏎某某有限公司：⏎请予答复 → 2019-05-06 signed
    律师函⏎2021年3月8日⏎贵司于2019年5月6日设立 → 2021-03-08 signed
    关于查账的函⏎（2017年8月9日） → 2017-08-09 signed
    法律意见书⏎日期：2020年4月1日⏎收件人：董事会 → 2020-04-01 signed
    发件人：王五⏎发送时间：2022年6月7日 10:32 → 2022-06-07 signed
    From: a@example.com⏎Date: 2022-06-07 → 2022-06-07 signed
    2019年5月6日⏎入股 →
    律师函⏎某某公司：⏎2019年5月6日⏎贵司设立 →
    解除通知书⏎入职日期：2010年4月1日 →
    我收到律师函 2019年5月6日 入的股 →
  `),
  )('at the head: %s', line =>
    expectDate(line.replace(' →', '⏎依照《公司法》第十六条。 →')),
  );

  test.each([
    ['《公司法》第72条', '2005年12月31日', ''],
    ['《公司法》第72条', '2006年1月1日', '旧71'],
    ['《公司法》第72条', '2014年2月28日', '旧71'],
    ['《公司法》第72条', '2014年3月1日', '旧72'],
    ['《公司法》第72条', '2024年6月30日', '旧72'],
    ['《公司法》第72条', '2024年7月1日', '公72'],
    ['《公司法》第28至30条', '2010年1月1日', '旧28 旧29'],
    ['现行《公司法》第72条', '2010年1月1日', '旧71'],
    ['原《公司法》第72条', '2010年1月1日', ''],
    ['原《公司法》第72条', '2015年1月1日', '旧71'],
    ['新《公司法》第54条、《公司法》第3条', '2024年3月1日', '公54 旧3'],
    [
      '《公司法》（2018年修正）第20条，《公司法》第20条',
      '2025年1月1日',
      '旧20',
    ],
    ['《公司法》第75条（2013年修订后为第74条）', '2015年1月1日', '旧74'],
    [
      '《公司法》（1999年修订，以下简称99公司法）第44条、99公司法第33条',
      '2010年1月1日',
      '',
    ],
    ['《消费者权益保护法》第49条', '2014年3月14日', ''],
    ['《消费者权益保护法》第49条', '2014年3月15日', 'consumer-rights-49'],
    ['《劳动合同法》第66条、第82条', '2011年1月1日', 'labor-contract-82'],
    ['《民法典》第5条', '2020年8月1日', 'civil-code-5'],
    ['《婚姻法》第25条', '1998年1月1日', ''],
  ])('%s on %s is "%s"', (citation, date, expected) => {
    const text = `依照${citation}，判决如下。\n${date}`;
    expect(cited(text)).toBe(expected);
    if (!expected) expect(read(text).notices[0].message).toMatch(/未收录|废止/);
  });

  test('leaves both texts open where its year saw the change', () => {
    expect(cited('（2024）京01民终1号 公司法第88条')).toBe('公88 旧88?');
  });

  test('gives way to the date that the user chose', () => {
    const text = '（2019）京01民终1号 公司法第72条';
    const chosen = read(text).document.changes.map(it => cited(text, it.on));
    expect(chosen).toEqual(['公72', '旧72', '旧72', '旧71', '']);
  });
});

describeRealText('a version that we show by a later text', () => {
  test.each([
    ['2005年公司法第28条', 28, { versionLabel: '2005年修订', mayDiffer: true }],
    ['2005年公司法第219条', 218, { versionLabel: '2005年修订', number: 219 }],
    [
      '2013年修正前的公司法第32条',
      31,
      { versionLabel: '2005年修订', number: 32 },
    ],
    [
      '2013年公司法第142条',
      142,
      { versionLabel: '2013年修正', mayDiffer: true },
    ],
    ['2013年公司法第141条', 141, { mayDiffer: false }],
  ])('%s is article %i of 2018', (text, number, citedAs) => {
    expect(read(text)).toMatchObject({
      direct: [],
      earlier: [{ number, citedAs }],
      notices: [],
    });
  });

  test.each([
    ['2005年公司法第29条', '第29条后来被删去'],
    ['2005年公司法第220条', '共219条'],
  ])('%s has a notice and no card', (text, message) => {
    expect(read(text)).toMatchObject({
      earlier: [],
      notices: [{ message: expect.stringContaining(message) }],
    });
  });
});

describeRealText('a judgment signed before the Company Law of 2023', () => {
  test('never gives today’s article, whatever numbers it cites', () => {
    const number = fc.integer({ min: 0, max: 280 });
    const property = fc.property(
      fc.integer({ min: 1995, max: 2022 }),
      fc.array(fc.tuple(number, fc.constantFrom('、', '至', '。', '，该法'))),
      (year, numbers) => {
        const list = numbers.map(([n, joiner]) => `第${n}条${joiner}`).join('');
        const text = `依照《公司法》${list}第1条。\n${year}年6月1日`;
        expect(read(text).direct).toEqual([]);
      },
    );
    fc.assert(property, { seed: 2005, numRuns: 300 });
  });
});
