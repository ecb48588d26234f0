import { bundleOf } from '../../testing/environment';
import { MemoryStorage } from '../../testing/memoryStorage';
import { inventStatutes, launch, settle } from '../../testing/storeHarness';
import format1 from '../db/format1.fixture.json';
import format2 from '../db/format2.fixture.json';
import { decodeRecord } from '../db/storedRecord';
import { UNKNOWN_TIME } from '../utils/records';
import { storeWording } from '../utils/wording/store';

const content = inventStatutes({ 'labor-contract': 40, company: 20 });
const bundle = bundleOf(content);
const [article] = content.articles;
const KEYS = Object.keys(format1);
const NEWER = '{"v":3,"data":{"shape":"unknown"}}';

let installed;
beforeAll(async () => {
  installed = Object.fromEntries((await launch({ bundle })).storage.values);
});

const stored = (changes = {}) =>
  new MemoryStorage({ ...installed, ...format1, ...changes });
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

describe('the stored formats', () => {
  test.each([
    ['1.0.0', format1],
    ['2.0.0', format2],
  ])('of release %s open whole', async (_, fixture) => {
    const app = await launch({ storage: stored(fixture), bundle });
    for (const key of Object.keys(fixture)) {
      expect(app.records[key].shown.get()).toMatchObject(
        JSON.parse(fixture[key]).data,
      );
    }
    expect(app.readToasts()).toEqual([]);
  });

  test('are written to the byte', async () => {
    const { actions, library, storage } = await launch({ bundle });
    actions.addFavorite(library.article('labor-contract-39'));
    actions.addFavorite(library.article('company-20'));
    actions.recordScrollPlace({ articleId: 'company-3', lawId: 'company' });
    actions.recordReading(library.article('company-20'));
    actions.rememberSearch('试用期', 'labor-contract');
    actions.rememberSearch('试用期', null);
    actions.setTextSize(1.25);
    actions.acceptDisclaimer();
    await settle();
    expect(await storage.getMany(Object.keys(format2))).toEqual(format2);
  });

  test.each([
    [1, 'abc'],
    [2, 'ac'],
    [3, 'a'],
  ])(
    'pass from version %i through each later migration, in order',
    (v, value) => {
      const format = {
        key: 'settings',
        empty: '',
        migrations: [data => `${data}b`, data => `${data}c`],
        salvage: data => ({ value: data, intact: true }),
      };
      const settings = JSON.stringify({ v, data: 'a' });
      expect(decodeRecord(format, { settings })).toMatchObject({
        value,
        condition: 'sound',
      });
    },
  );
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
    7,
    { v: 1 },
  ])('holding %p is backed up once and harms no other key', async raw => {
    const app = await launch({ storage: stored({ [key]: raw }), bundle });
    expect(backupsIn(app.storage)).toEqual([
      typeof raw === 'string' ? raw : JSON.stringify(raw),
    ]);
    expect(app.readToasts()).toEqual([storeWording.lost(name)]);
    for (const other of KEYS.filter(other => other !== key)) {
      expect(app.storage.dataOf(other)).toEqual(stored().dataOf(other));
    }
    const next = await launch({ storage: app.storage.afterKill(), bundle });
    expect(next.readToasts()).toEqual([]);
  });

  test('in a newer format is left alone, and the app works', async () => {
    const app = await launch({ storage: stored({ [key]: NEWER }), bundle });
    expect(app.readToasts()).toEqual([storeWording.newerFormat(name)]);
    const before = app.records[key].shown.get();

    await changeEverything(app);
    expect(app.storage.values.get(key)).toBe(NEWER);
    expect(app.records[key].shown.get()).toEqual(before);
    expect(app.readToasts()).toEqual([expect.stringContaining('保存失败')]);
    expect(app.disclaimerAccepted.get()).toBe(true);
    expect(app.library.articles).toEqual(content.articles);
  });

  test('damaged with no room for a backup is left alone', async () => {
    const storage = stored({ [key]: format1[key].slice(0, -1) });
    storage.intercept = failBackups;
    const app = await launch({ storage, bundle });
    expect(app.readToasts()).toEqual([storeWording.recovered(name)]);
    await changeEverything(app);
    expect(storage.values.get(key)).toBe(format1[key].slice(0, -1));
    expect(app.records[key].shown.get()).toMatchObject(
      JSON.parse(format1[key]).data,
    );
    expect(app.readToasts()).toEqual([expect.stringContaining('保存失败')]);
  });

  test('that cannot be read stops the start, and nothing is written', async () => {
    const storage = stored();
    storage.intercept = (access, keys) => {
      if (access === 'read' && keys.includes(key)) throw new Error('Busy');
    };
    await expect(launch({ storage, bundle })).rejects.toThrow('Busy');
    expect(storage.values).toEqual(stored().values);
  });
});

describe('half-valid favorites', () => {
  const [newer, older] = JSON.parse(format1.favorites).data;

  test('keep every whole id, newest first whatever the time zone', async () => {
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
    expect(storage.dataOf('favorites')).toEqual([
      newer,
      older,
      oldest,
      { ...oldest, articleId: 'labor-contract-2', lawId: 'labor-contract' },
      { ...oldest, articleId: 'company-2', createdAt: UNKNOWN_TIME },
    ]);
    expect(backupsIn(storage)).toEqual([favorites]);
  });

  test('cut off at any point keep the ids that are whole, and say recovered only then', async () => {
    for (let end = 0; end < format1.favorites.length; end++) {
      const favorites = format1.favorites.slice(0, end);
      const whole = [newer.articleId, older.articleId].filter(id =>
        favorites.includes(`"${id}"`),
      );
      const app = await launch({ storage: stored({ favorites }), bundle });
      expect(app.favoriteIds()).toEqual(whole);
      expect(app.readToasts()).toEqual([
        storeWording[whole.length > 0 ? 'recovered' : 'lost']('收藏'),
      ]);
    }
  });

  test('stored as an object, not a string, are recovered', async () => {
    const favorites = JSON.parse(format1.favorites);
    const { storage } = await launch({
      storage: stored({ favorites }),
      bundle,
    });
    expect(storage.dataOf('favorites')).toEqual([newer, older]);
    expect(backupsIn(storage)).toEqual([format1.favorites]);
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

describe('only reading', () => {
  test('shows the records that can be read, and touches none', async () => {
    const storage = stored({ recentReads: '{' });
    storage.intercept = (_, keys) => {
      if (keys.includes('progress')) throw new Error('Busy');
    };
    const app = await launch({ storage, bundle }, { isReadOnly: true });
    await changeEverything(app);
    expect(app.favoriteIds()).toEqual(['company-20', 'labor-contract-39']);
    expect(app.readToasts()).toEqual([storeWording.readOnlyFavorites]);
    expect(storage.values).toEqual(stored({ recentReads: '{' }).values);
  });
});
