import { statutes } from '../../testing/statutes';
import { loadSearchIndex } from './searchIndex';

test('loads the index of the bundled statutes', async () => {
  const { searchTerms } = await loadSearchIndex();
  expect(searchTerms).toHaveLength(statutes.articles.length);
});
