import { bundleOf } from '../../testing/environment';
import { MemoryStorage } from '../../testing/memoryStorage';
import { inventStatutes, launch, settle } from '../../testing/storeHarness';
import format1 from '../db/format1.fixture.json';
import { storeWording } from '../utils/wording/store';

const content = inventStatutes({ 'labor-contract': 40, company: 20 });
const bundle = bundleOf(content);
const [article] = content.articles;
const KEYS = Object.keys(format1);
const NEWER = '{"v":2,"data":{"shape":"unknown"}}';

const stored = (changes = {}) => new MemoryStorage({ ...format1, ...changes });
const backupsIn = ({ values }) =>
  [...values].filter(([key]) => key.startsWith('backup/')).map(([, v]) => v);

function failBackups(access, keys) {
  if (keys.some(key => key.startsWith('backup/'))) throw new Error('Full');
}

function changeEverything({ actions }) {
  actions.addFavorite(article);
  actions.recordReading(article);
  actions.rememberSearch('押金', null);
  actions.acceptDisclaimer();
  return settle();
}

describe('storage format 1', () => {
  test('is read as it is', async () => {
    const app = await launch({ storage: stored(), bundle });
    for (const key of KEYS) {
      expect(app.records[key].shown.get()).toEqual(
        JSON.parse(format1[key]).data,
      );
    }
    expect(app.readToasts()).toEqual([]);
  });

  test('is what the app writes, to the byte', async () => {
    const { actions, library, storage } = await launch({ bundle });
    actions.addFavorite(library.article('labor-contract-39'));
    actions.addFavorite(library.article('company-20'));
    actions.recordReading(library.article('company-20'));
    actions.rememberSearch('试用期', 'labor-contract');
    actions.rememberSearch('74', null);
    actions.acceptDisclaimer();
    await settle();
    expect(await storage.getMany(KEYS)).toEqual(format1);
  });
});

describe.each(KEYS)('%s', key => {
  const name = storeWording.recordNames[key];

  test.each([
    '',
    'not json',
    'null',
    '{"v":1}',
    '{"v":"1","data":[]}',
    '{"v":1,"data":[null,7,{"articleId":{}}]}',
  ])('holding %p is backed up once and harms no other key', async raw => {
    const app = await launch({ storage: stored({ [key]: raw }), bundle });
    expect(backupsIn(app.storage)).toEqual([raw]);
    expect(app.readToasts()).toEqual([storeWording.damaged(name)]);
    for (const other of KEYS.filter(other => other !== key)) {
      expect(app.storage.values.get(other)).toBe(format1[other]);
    }
    const next = await launch({ storage: app.storage.afterKill(), bundle });
    expect(next.readToasts()).toEqual([]);
  });

  test.each([
    ['in a newer format', NEWER, storeWording.newerFormat(name)],
    ['damaged with no room for a backup', '{', storeWording.damaged(name)],
  ])('%s is left alone, and the app works', async (_, raw, message) => {
    const storage = stored({ [key]: raw });
    storage.intercept = failBackups;
    const app = await launch({ storage, bundle });
    expect(app.readToasts()).toEqual([message]);
    const before = app.records[key].shown.get();

    await changeEverything(app);
    expect(storage.values.get(key)).toBe(raw);
    expect(app.records[key].shown.get()).toEqual(before);
    expect(app.readToasts()).toEqual([expect.stringContaining('保存失败')]);
    expect(app.disclaimerAccepted.get()).toBe(true);
    expect(app.library.articles).toEqual(content.articles);
  });

  test('that cannot be read stops the start, and nothing is written', async () => {
    const storage = stored();
    storage.intercept = (access, keys) => {
      if (access === 'read' && keys.includes(key)) throw new Error('Busy');
    };
    await expect(launch({ storage, bundle })).rejects.toThrow('Busy');
    expect(Object.fromEntries(storage.values)).toEqual(format1);
  });
});

describe('half-valid favorites', () => {
  const [newer, older] = JSON.parse(format1.favorites).data;

  test('keep their valid rows, newest first whatever the time zone', async () => {
    const oldest = {
      articleId: 'company-1',
      lawId: 'company',
      createdAt: '2025-03-02T09:14:00+08:00',
    };
    const data = [
      oldest,
      older,
      { ...oldest, articleId: 'company-2', createdAt: 'yesterday' },
      { ...oldest, articleId: 'labor-contract-2' },
      older,
      newer,
    ];
    const favorites = JSON.stringify({ v: 1, data });
    const { storage } = await launch({
      storage: stored({ favorites }),
      bundle,
    });
    expect(storage.dataOf('favorites')).toEqual([newer, older, oldest]);
    expect(backupsIn(storage)).toEqual([favorites]);
  });

  test('keep the whole rows of cut-off JSON', async () => {
    const favorites = format1.favorites.slice(0, -10);
    const app = await launch({ storage: stored({ favorites }), bundle });
    expect(app.favoriteIds()).toEqual([newer.articleId]);
  });

  test('never overwrite an earlier backup', async () => {
    const { storage } = await launch({
      storage: stored({ favorites: 'first' }),
      bundle,
    });
    storage.values.set('favorites', 'second');
    await launch({ storage, bundle });
    expect(backupsIn(storage)).toEqual(['first', 'second']);
  });

  test('are backed up by the next write once there is room', async () => {
    const storage = stored({ favorites: 'not json' });
    storage.intercept = failBackups;
    const app = await launch({ storage, bundle });
    storage.intercept = undefined;
    await changeEverything(app);
    expect(backupsIn(storage)).toEqual(['not json']);
    expect(storage.dataOf('favorites')).toHaveLength(1);
  });
});

test('a key that a newer version takes over while the app runs is left alone', async () => {
  const app = await launch({ storage: stored(), bundle });
  app.storage.values.set('favorites', NEWER);
  await changeEverything(app);
  expect(app.storage.values.get('favorites')).toBe(NEWER);
  expect(app.readToasts()).toContain(storeWording.addFavoriteFailed);
});
