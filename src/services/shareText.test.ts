import fc from 'fast-check';
import { idsOf, search } from '../../testing/search';
import { describeRealText, library, statutes } from '../../testing/statutes';
import { citationsOf, whole } from '../utils/statute/citation';
import type { Article } from '../utils/statute/entities';
import { Library } from '../utils/statute/library';
import { searchWording } from '../utils/wording/search';
import { favoritesText, SHARE_LIMIT, shareText } from './shareText';

const { articles } = statutes;
const numbered = (lawId: string, ...numbers: number[]) =>
  numbers.map(number => library.articleByNumber(lawId, number)!);

test('no caption enters a shared text', () => {
  const captioned = articles.map(article => ({ ...article, caption: '☃' }));
  for (const textOf of [shareText, favoritesText]) {
    expect(textOf(library, captioned)).not.toContain('☃');
  }
});

describeRealText('shared text', () => {
  test('is each article under its citation, and the snapshot line once', () => {
    const [first, second] = numbered('labor-contract', 36, 87);
    expect(shareText(library, [first!, second!]).split('\n')).toEqual([
      '《中华人民共和国劳动合同法》第三十六条',
      first!.text,
      '',
      '《中华人民共和国劳动合同法》第八十七条',
      second!.text,
      `—— 离线快照，获取于${library.lawOf(first!).retrievedOn}，请以官方现行文本为准`,
    ]);
  });

  test('names each date on which its laws were retrieved', () => {
    const laws = statutes.laws.map(law => ({
      ...law,
      retrievedOn: law.id === 'company' ? '2020-01-01' : '2021-02-02',
    }));
    const mixed = [...numbered('civil-code', 1, 2), ...numbered('company', 1)];
    expect(shareText(new Library({ ...statutes, laws }), mixed)).toContain(
      '获取于2020-01-01、2021-02-02，',
    );
  });

  test('cites three or more in a row as a range, and each law on its own line', () => {
    const mixed = [
      ...numbered('labor-contract', 87, 41, 40, 39),
      ...numbered('civil-code', 10, 9),
    ];
    expect(citationsOf(library, mixed.map(whole)).split('\n')).toEqual([
      '《中华人民共和国民法典》第九条、第十条',
      '《中华人民共和国劳动合同法》第三十九条至第四十一条、第八十七条',
    ]);
  });
});

describeRealText(
  'the list of favorites, pasted into Search, gives back',
  () => {
    function expectRoundTrip(
      favorites: Article[],
      retyped = (text: string) => text,
    ) {
      const text = favoritesText(library, favorites);
      const { direct, earlier, elsewhere, notices } = search(retyped(text));
      expect(direct.map(hit => hit.articleId)).toEqual(idsOf(favorites));
      expect([...earlier, ...elsewhere]).toEqual([]);
      const harmless = searchWording.citationsOnly(500);
      expect(notices.filter(({ message }) => message !== harmless)).toEqual([]);
      expect(text.length).toBeLessThan(SHARE_LIMIT);
    }

    test.each<[string, (at: number) => boolean]>([
      ['every article', () => true],
      ['the odd ones', at => at % 2 === 0],
      ['the even ones', at => at % 2 === 1],
      ['two in three, which is the longest list', at => at % 3 > 0],
    ])('%s', (_, isFavorite) => {
      expectRoundTrip(articles.filter((_, at) => isFavorite(at)));
    });

    test('any subset, whatever a messenger does to its line ends', () => {
      const few = fc.subarray(articles, { minLength: 1, maxLength: 6 });
      const many = fc.subarray(articles, { minLength: 1 });
      const lineEnd = fc.constantFrom('\n', '\r\n', ' ', '');
      fc.assert(
        fc.property(fc.oneof(few, many), lineEnd, (favorites, end) =>
          expectRoundTrip(favorites, text => text.replace(/\n/g, end)),
        ),
        { seed: 1761, numRuns: 60, endOnFailure: true },
      );
    });
  },
);
