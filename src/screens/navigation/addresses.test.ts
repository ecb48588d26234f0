import { findFocusedRoute } from '@react-navigation/native';
import fc from 'fast-check';
import { describeRealText, library } from '../../../testing/statutes';
import { addressOf, linkingFor } from './addresses';
import type { StackRoute } from './routes';

const screenAt = (address: string) =>
  findFocusedRoute(
    linkingFor(library).getStateFromPath!(address)!,
  ) as StackRoute;

describeRealText('an address', () => {
  test.each([
    ['/recent', 'Recent'],
    ['/laws/company', 'Contents'],
    ['/laws/company/about', 'LawInfo'],
    ['/articles/company-5', 'Reader'],
    ['/read/company-5', 'Scroll'],
    ['/sets/company-5,6,civil-code-1', 'ArticleSet'],
    ['/earlier/company-2018-71', 'Comparison'],
    ['/earlier/company-2018-71/company-84', 'Comparison'],
  ])('%s opens %s, whose address it is', (address, name) => {
    expect(screenAt(address).name).toBe(name);
    expect(addressOf(screenAt(`${address}/?from=chat`))).toBe(address);
  });

  test.each([
    '/laws/constructor',
    '/laws/company/more',
    '/laws/company-5',
    '/articles/company-267',
    '/articles/company-5/6',
    '/articles/company-2018-71',
    '/read/company',
    '/sets',
    '/sets/5,6',
    '/sets/company-5,5',
    '/sets/company-5,267',
    '/earlier/company-5',
    '/earlier/company-2018-999',
    '/earlier/company-2018-71/__proto__',
  ])('%s is not found', address => {
    expect(screenAt(address).name).toBe('NotFound');
  });
});

test('any set of articles survives its address, which a server accepts', () => {
  const ids = library.articles.map(article => article.id);
  const addressFor = (articleIds: string[]) =>
    addressOf({ name: 'ArticleSet', params: { articleIds } });
  fc.assert(
    fc.property(fc.shuffledSubarray(ids, { minLength: 1 }), articleIds => {
      expect(screenAt(addressFor(articleIds)).params).toEqual({ articleIds });
    }),
    { seed: 1, numRuns: 20 },
  );
  expect(addressFor(ids).length).toBeLessThan(8000);
});
