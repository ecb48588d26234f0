import { library } from '../../testing/statutes';
import { SearchEngine } from '../services/search';
import { bundledAssets } from './assets';

test('loads the index of the bundled statutes', async () => {
  const engine = new SearchEngine(library, await bundledAssets.searchIndex());
  const last = library.articles.at(-1)!;
  const request = { query: last.searchText, lawId: null, order: 'statute' };
  expect(engine.search(request).articles).toContain(last);
});
