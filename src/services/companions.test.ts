import { describeRealText, library } from '../../testing/statutes';
import { companionsOf } from './companions';

const of = (id: string) => companionsOf(library, library.article(id)!);
const idsOf = companions => companions.map(({ article }) => article.id);

test('every article shows five at most, and loses no twin, topic or citing article', () => {
  for (const article of library.articles) {
    const { shown, more, topics } = of(article.id);
    const expected = new Set([
      ...(article.twins ?? []),
      ...library.citedBy(article).map(({ id }) => id),
      ...topics.flatMap(topic => topic.articleIds),
    ]);
    expected.delete(article.id);
    expect(shown.length).toBeLessThanOrEqual(5);
    expect(idsOf([...shown, ...more]).sort()).toEqual([...expected].sort());
  }
});

describeRealText('before any tap', () => {
  test.each([
    ['labor-contract-46', 'labor-contract-47'],
    ['civil-code-401', 'civil-code-428'],
    ['labor-contract-19', 'labor-contract-83'],
    ['civil-code-1034', 'personal-information-4'],
    ['civil-code-1034', 'personal-information-28'],
  ])('%s and %s lead to each other', (one, other) => {
    expect(idsOf(of(one).shown)).toContain(other);
    expect(idsOf(of(other).shown)).toContain(one);
  });

  test.each([
    ['civil-code-420', 'civil-code-439', 'borrows'],
    ['civil-code-420', 'civil-code-690', 'borrows'],
    ['labor-contract-47', 'labor-contract-87', 'cites'],
    ['labor-contract-47', 'labor-contract-46', undefined],
  ])('%s shows %s, tied as %s', (id, other, tie) => {
    expect(of(id).shown).toContainEqual({
      article: library.article(other),
      tie,
    });
  });

  test('an article that borrows a whole sub-part waits behind the tap', () => {
    const { shown, more } = of('civil-code-574');
    expect(shown.length).toBeLessThan(5);
    expect(idsOf(more)).toEqual(['civil-code-467', 'civil-code-468']);
  });
});
