import fc from 'fast-check';
import { search } from '../../testing/search';
import { describeRealText, library } from '../../testing/statutes';
import { togglePart } from '../utils/statute/picking';
import { quote } from './quoting';
import { shareText } from './shareText';

const linesOf = article => article.text.split('\n');
const isItem = line => /^（.{1,3}）/.test(line);

/** What some taps leave picked, as the screens pick. */
function tapped(article, taps: number[]) {
  const parts = taps.reduce(
    (picked, tap) =>
      togglePart(article.text, picked, tap % linesOf(article).length),
    [] as number[],
  );
  return { article, parts };
}

const taps = fc.array(fc.nat(59), { maxLength: 6 });

/** Every article: whole, by each part alone, and by some seeded runs of taps. */
const excerpts = library.articles.flatMap((article, seed) => {
  const lines = linesOf(article);
  if (lines.length === 1) return [tapped(article, [])];
  const runs = fc.sample(taps, { seed, numRuns: lines.length > 2 ? 4 : 0 });
  return [[], ...lines.map((_, at) => [at]), ...runs].map(run =>
    tapped(article, run),
  );
});

const marked = (article, parts) => [
  article.id,
  parts.length > 0 ? parts : linesOf(article).map((_, at) => at),
];

function expectReadBack(text: string, picked) {
  const { direct, notices } = search(text);
  expect([
    text,
    direct.map(hit => marked(library.article(hit.articleId), hit.parts)),
  ]).toEqual([
    text,
    picked.map(({ article, parts }) => marked(article, parts)),
  ]);
  expect(notices).toEqual([]);
}

describe('over every article', () => {
  test('a quotation holds the picked words and their lead-ins, in order, and marks each gap', () => {
    for (const { article, parts } of excerpts) {
      const lines = linesOf(article);
      const wanted = new Set<number>();
      for (let at of marked(article, parts)[1]) {
        wanted.add(at);
        while (isItem(lines[at])) at--;
        wanted.add(at);
      }
      const quoted = quote(library, [{ article, parts }], 'quotation');
      const [, inner] = /^《.+?》第[^“]+规定：“([^“”]+)”$/.exec(quoted)!;
      let rest = inner!.replaceAll('‘', '“').replaceAll('’', '”');
      for (const at of [...wanted].sort((a, b) => a - b)) {
        const goesOn = Math.max(...wanted) > at || isItem(lines[at + 1] ?? '');
        const words = lines[at] + (goesOn && !wanted.has(at + 1) ? '……' : '');
        expect(rest.slice(0, words.length)).toBe(words);
        rest = rest.slice(words.length);
      }
      expect(rest).toBe('');
    }
  });

  test('its citation, pasted into Search, marks the same parts', () => {
    for (const excerpt of excerpts) {
      expectReadBack(quote(library, [excerpt], 'citation'), [excerpt]);
    }
  });

  test('so does the citation of several articles', () => {
    const near = (start: number) =>
      fc.subarray(library.articles.slice(start, start + 7), { minLength: 1 });
    const some = fc.oneof(
      fc.nat(library.articles.length - 1).chain(near),
      fc.subarray([...library.articles], { minLength: 1, maxLength: 7 }),
    );
    const runs = fc.array(taps, { minLength: 7, maxLength: 7 });
    fc.assert(
      fc.property(some, runs, (articles, tapsOf) => {
        const picked = articles.map((article, at) =>
          tapped(article, tapsOf[at]!),
        );
        expectReadBack(quote(library, picked, 'citation'), picked);
      }),
      { seed: 1761, numRuns: 300, endOnFailure: true },
    );
  });
});

describeRealText('quoting', () => {
  const pick = (id: string, ...run: number[]) =>
    tapped(library.article(id), run);

  test('an item takes the courts’ form', () => {
    const excerpt = pick('labor-contract-39', 2);
    const lines = linesOf(excerpt.article);
    expect(quote(library, [excerpt], 'quotation')).toBe(
      `《中华人民共和国劳动合同法》第三十九条第二项规定：“${lines[0]}……${lines[2]}……”`,
    );
  });

  test('quotation marks nest', () => {
    expect(quote(library, [pick('civil-code-1259')], 'quotation')).toContain(
      '规定：“民法所称的‘以上’、',
    );
  });

  test('the full text is whole articles, whatever is picked', () => {
    const excerpt = pick('labor-contract-39', 2);
    expect(quote(library, [excerpt], 'full')).toBe(
      shareText(library, [excerpt.article]),
    );
  });

  test.each([
    [[4], '第一款第四项'],
    [[1, 2, 3, 5, 6], '第一款第一项至第三项、第五项、第二款'],
    [[0], '第一款'],
    [[1, 2, 3, 4, 5], '第一款'],
    [[0, 3], '第一款第一项、第二项、第四项、第五项'],
    [[0, 0, 6], '第二款'],
    [[0, 6], ''],
  ])('taps on %j in Civil Code 563 cite %j', (run, pinpoints) => {
    expect(quote(library, [pick('civil-code-563', ...run)], 'citation')).toBe(
      `《中华人民共和国民法典》第五百六十三条${pinpoints}`,
    );
  });
});
