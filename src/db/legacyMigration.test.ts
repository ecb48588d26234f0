import { bundleOf } from '../../testing/environment';
import { MemoryStorage } from '../../testing/memoryStorage';
import { inventStatutes, launch, settle } from '../../testing/storeHarness';
import { storeWording } from '../utils/wording/store';
import { LEGACY_FAVORITES_KEY } from './legacyMigration';

const content = inventStatutes({ 'civil-code': 7, company: 1 });
const bundle = bundleOf(content);
const legacy = raw => new MemoryStorage({ [LEGACY_FAVORITES_KEY]: raw });
const civilCode = (...numbers) => numbers.map(n => `civil-code-${n}`);

test.each([
  ['[1, 1260, 5000]', [1, 1260], [5000]],
  ['["7", 7, 0, -1, 1.5, null]', [7], [0, -1, 1.5, null]],
  [
    '[" 08 ", "", "0x10", "1e1", true, [3], 1261]',
    [8],
    ['', '0x10', '1e1', true, [3], 1261],
  ],
])(
  '%s is converted, and what is dropped is logged',
  async (raw, kept, dropped) => {
    const app = await launch({ legacyStorage: legacy(raw), bundle });
    expect(app.favoriteIds()).toEqual(civilCode(...kept));
    expect(app.storage.dataOf('migrationLog').dropped).toEqual(dropped);
    expect(app.storage.dataOf('appState').legacyMigrated).toBe(true);
    expect(app.legacyStorage.values.get(LEGACY_FAVORITES_KEY)).toBe(raw);
    expect(app.readToasts()).toEqual([]);
  },
);

test.each(['not json', '[1, 12', '{"1":true}', '7'])(
  '%s is logged whole and reported once',
  async raw => {
    const legacyStorage = legacy(raw);
    const { storage, ...app } = await launch({ legacyStorage, bundle });
    expect(app.favoriteIds()).toEqual([]);
    expect(storage.dataOf('migrationLog').unreadable).toBe(raw);
    expect(app.readToasts()).toEqual([storeWording.legacy.unreadable]);
    const next = await launch({ storage, legacyStorage, bundle });
    expect(next.readToasts()).toEqual([]);
  },
);

test.each([
  ['whole', raw => raw],
  ['cut off', raw => raw.slice(0, -20)],
  ['illegible', () => '?'],
])(
  'a removed favorite stays removed when appState is %s',
  async (_, damage) => {
    const legacyStorage = legacy('[1, 2]');
    const { storage, actions } = await launch({ legacyStorage, bundle });
    actions.removeFavorite(content.articles[0]);
    await settle();
    storage.values.set('appState', damage(storage.values.get('appState')));
    const next = await launch({ storage, legacyStorage, bundle });
    expect(next.favoriteIds()).toEqual(civilCode(2));
  },
);

test('a failed read lets the user in, and the next launch merges', async () => {
  const legacyStorage = legacy('[1, 2]');
  legacyStorage.failNextRead();
  const { storage, now, ...app } = await launch({ legacyStorage, bundle });
  expect(app.readToasts()).toEqual([storeWording.legacy.postponed]);
  app.actions.addFavorite(app.library.article('civil-code-1'));
  app.actions.addFavorite(app.library.article('company-1'));
  await settle();
  const earlier = storage.dataOf('favorites');

  await launch({ storage, legacyStorage, now, bundle });
  expect(storage.dataOf('favorites')).toEqual([
    expect.objectContaining({ articleId: 'civil-code-2', lawId: 'civil-code' }),
    ...earlier,
  ]);
});

test('waits while the favorites are in a newer format', async () => {
  const favorites = '{"v":3,"data":[]}';
  const { storage } = await launch({
    storage: new MemoryStorage({ favorites }),
    legacyStorage: legacy('[1]'),
    bundle,
  });
  expect(storage.values.get('favorites')).toBe(favorites);
  expect(storage.dataOf('appState').legacyMigrated).toBe(false);
});

test.each(['killed', 'failed'])(
  'a first launch %s at any storage access is completed by the next',
  async fate => {
    const legacyStorage = legacy('[1, 1260, 5000]');
    let accesses = 0;
    for (let fatal = 0; fatal <= accesses; fatal++) {
      const storage = new MemoryStorage();
      let count = 0;
      storage.intercept = () => {
        const index = count++;
        if (fate === 'killed' && index >= fatal) return new Promise(() => {});
        if (index === fatal) throw new Error('Failed');
      };
      launch({ storage, legacyStorage, bundle }).catch(() => {});
      await settle();
      accesses = Math.max(accesses, count);

      const next = await launch({
        storage: storage.afterKill(),
        legacyStorage,
        bundle,
      });
      expect(next.favoriteIds()).toEqual(civilCode(1, 1260));
      expect(next.storage.dataOf('migrationLog').dropped).toEqual([5000]);
    }
    expect(accesses).toBeGreaterThan(5);
  },
);
