import { itFinds, read } from '../../../testing/citations';
import {
  describeEarlierText,
  describeRealText,
  earlierTexts,
  library,
} from '../../../testing/statutes';

const ids = text => read(text).direct.map(hit => hit.articleId);

describeEarlierText('the words after an undated Company Law number', () => {
  const quoting = number =>
    `《公司法》第${number}条规定：“${earlierTexts['company-2018'][number - 1].split('。', 2).join('。')}。”`;

  test.each([16, 20, 33, 71, 74, 182])(
    'of the 2018 article %i give only its card',
    number => {
      expect(read(quoting(number))).toMatchObject({
        direct: [],
        earlier: [{ law: { id: 'company-2018' }, number, isAssumed: false }],
        notices: [],
      });
    },
  );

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
    expect(ids(`新${quoting(71)}`)).toEqual(['company-71', 'company-84']);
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
    劳动合同法（2008）第56-58条 →
    劳动合同法（2012修正）第66条 → 劳66
    2005年劳动合同法第14条 →
    1993年消法第8条 →
  `,
  );
});
