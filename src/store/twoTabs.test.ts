import fc from 'fast-check';
import { bundleOf } from '../../testing/environment';
import { MemoryStorage } from '../../testing/memoryStorage';
import { inventStatutes, launch, settle } from '../../testing/storeHarness';
import { LEGACY_FAVORITES_KEY } from '../db/legacyMigration';

const content = inventStatutes({ 'civil-code': 12 });
const bundle = bundleOf(content);
const [first, second] = content.articles;

function openTwoTabs(overrides = {}, storage = new MemoryStorage()) {
  return Promise.all([
    launch({ storage, bundle, ...overrides }),
    launch({ storage: storage.openTab(), bundle, ...overrides }),
  ]);
}

test('a tab that has heard nothing from the other still keeps its favorite', async () => {
  const deaf = new MemoryStorage();
  deaf.onChange = () => () => {};
  const [one, two] = await openTwoTabs({}, deaf);
  two.actions.addFavorite(first);
  await settle();
  expect(one.favoriteIds()).toEqual([]);
  one.actions.addFavorite(second);
  await settle();
  expect(one.favoriteIds().sort()).toEqual([first.id, second.id]);
  expect(one.storage.dataOf('favorites')).toHaveLength(2);
});

test('a favorite saved while another tab starts shows there too', async () => {
  const one = await launch({ bundle });
  const storage = one.storage.openTab();
  storage.intercept = async (_, keys) => {
    if (!keys.includes('statutes/meta')) return;
    one.actions.addFavorite(first);
    await settle();
  };
  const two = await launch({ storage, bundle });
  await settle();
  expect(two.favoriteIds()).toEqual([first.id]);
});

test('a later launch reads each key once', async () => {
  const { storage } = await launch({ bundle });
  const read = [];
  storage.intercept = (access, keys) => {
    if (access === 'read') read.push(...keys);
  };
  await launch({ storage, bundle });
  await settle();
  expect(read).toContain('favorites');
  expect(read).toEqual([...new Set(read)]);
});

test('however two tabs interleave, both end up showing every favorite', async () => {
  const tabOfEachAdd = fc.array(fc.nat(1), { minLength: 2, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), tabOfEachAdd, async (scheduler, adds) => {
      const tabs = await openTwoTabs();
      for (const { storage } of tabs) {
        storage.intercept = () => scheduler.schedule(Promise.resolve());
      }
      adds.forEach((tab, i) =>
        tabs[tab].actions.addFavorite(content.articles[i]),
      );
      for (await settle(); scheduler.count() > 0; await settle()) {
        await scheduler.waitNext(1);
      }
      const stored = tabs[0].storage.dataOf('favorites');
      expect(stored).toHaveLength(adds.length);
      for (const { records } of tabs) {
        expect(records.favorites.shown.get()).toEqual(stored);
      }
    }),
    { seed: 7, numRuns: 50 },
  );
});

test('tabs that start together migrate once, and share the disclaimer', async () => {
  const legacyStorage = new MemoryStorage({ [LEGACY_FAVORITES_KEY]: '[1]' });
  const [one, two] = await openTwoTabs({ legacyStorage });
  one.actions.acceptDisclaimer();
  await settle();
  expect(one.favoriteIds()).toEqual([first.id]);
  expect(two.favoriteIds()).toEqual([first.id]);
  expect(two.disclaimerAccepted.get()).toBe(true);
});
