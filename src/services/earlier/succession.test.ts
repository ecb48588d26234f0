import { describeRealText, library } from '../../../testing/statutes';
import { earlierArticleOf } from '../../utils/statute/earlierLaws';
import { isNew, predecessorsOf, successorsOf } from './succession';

const { earlierLaws } = library.meta;

test('successors and predecessors are the same pairs', () => {
  const forward = earlierLaws.flatMap(law =>
    law.successors.flatMap((_, at) =>
      successorsOf(library, law, at + 1).map(
        ({ id }) => `${law.id}-${at + 1} ${id}`,
      ),
    ),
  );
  const backward = library.articles.flatMap(article =>
    predecessorsOf(library, article).map(({ id }) => `${id} ${article.id}`),
  );
  expect(forward).not.toEqual([]);
  expect(backward.sort()).toEqual(forward.sort());
});

test('a number that the law never had is no article and has no successor', () => {
  const law = earlierLaws[0]!;
  const find = (number: number) =>
    earlierArticleOf(earlierLaws, `${law.id}-${number}`);
  expect(find(law.articleCount)).toMatchObject({
    law,
    number: law.articleCount,
  });
  for (const number of [0, -1, 1.5, law.articleCount + 1]) {
    expect(find(number)).toBeUndefined();
    expect(successorsOf(library, law, number)).toEqual([]);
  }
});

describeRealText('the table', () => {
  test.each([
    ['a copy', 'contract-1999-107', [577]],
    ['a reversed rule', 'guarantee-1995-19', [686]],
    ['a rewritten rule', 'contract-1999-52', [153, 154, 146, 148, 150]],
    ['a split article', 'company-2018-148', [181, 182, 183, 184, 186]],
    ['a near copy that was split', 'property-2007-74', [275, 276]],
    ['a rule inside a longer article', 'company-2018-35', [53]],
    ['a twin of the merger rule', 'company-2018-177', [224]],
    ["a twin of the next chapter's", 'contract-1999-423', [960]],
    ['a rule that lives on', 'civil-principles-2009-108', [579, 577]],
    ['a rule that lives on', 'civil-principles-2009-90', [667, 675]],
    ['a rule that lives on', 'contract-1999-198', [387]],
    ['a dropped rule', 'company-2018-58', []],
  ])('follows %s: %s', (_, id, numbers) => {
    const { law, number } = earlierArticleOf(earlierLaws, id)!;
    expect(successorsOf(library, law, number)).toEqual(
      numbers.map(today => library.articleByNumber(law.replacedBy, today)),
    );
  });

  test.each([
    ['company-54', true],
    ['civil-code-1077', true],
    // It repeats 民法总则 111, which also became 111.
    ['civil-code-1034', false],
    ['civil-code-1260', false],
    ['labor-contract-4', false],
  ])('%s is new: %s', (id, expected) => {
    expect(isNew(library, library.article(id)!)).toBe(expected);
  });

  test('names the principal predecessor first, and none for a new rule', () => {
    const idsBefore = (id: string) =>
      predecessorsOf(library, library.article(id)!).map(earlier => earlier.id);
    expect(idsBefore('company-4')).toEqual([
      'company-2018-4',
      'company-2018-3',
    ]);
    expect(idsBefore('civil-code-1077')).toEqual([]);
    expect(idsBefore('labor-contract-4')).toEqual([]);
  });
});
