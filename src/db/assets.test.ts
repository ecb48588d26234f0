import { statutes } from '../../testing/statutes';
import { bundledAssets } from './assets';

test('loads the index of the bundled statutes', async () => {
  const { searchTerms } = await bundledAssets.searchIndex();
  expect(searchTerms).toHaveLength(statutes.articles.length);
});
