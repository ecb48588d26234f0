import fc from 'fast-check';
import { bundleOf } from '../../testing/environment';
import { statutes } from '../../testing/statutes';
import { inventStatutes, launch, settle } from '../../testing/storeHarness';

const content = inventStatutes({ a: 3, b: 120 });
const LAW = 'statutes/law/a';
const MANIFEST = 'statutes/manifest';

function watched(of) {
  return { ...bundleOf(of), load: jest.fn(async () => of) };
}

function contentOf({ library: { meta, laws, tocNodes, articles } }) {
  return { meta, laws, tocNodes, articles };
}

/** Reads everything, and opens the store anew if it asks for that, as the app does. */
async function readAll(environment) {
  const app = await launch(environment);
  const read = contentOf(app);
  const isDamaged = await Promise.race([app.damage.then(() => true), settle()]);
  if (!isDamaged) return read;
  expect(content.articles).toEqual(expect.arrayContaining(read.articles));
  return contentOf(await launch(environment, { isCopyDamaged: true }));
}

/** Installs, damages the store, and expects one reload to put it right. */
async function expectReloadAfter(damage) {
  const bundle = watched(content);
  const { storage } = await launch({ bundle });
  await damage(storage);
  expect(await readAll({ storage, bundle })).toEqual(content);
  expect(await readAll({ storage, bundle })).toEqual(content);
  expect(bundle.load).toHaveBeenCalledTimes(2);
}

test('a later launch gets every statute from storage, and writes nothing', async () => {
  const bundle = watched(statutes);
  const { storage } = await launch({ bundle });
  storage.intercept = jest.fn();
  expect(contentOf(await launch({ storage, bundle }))).toEqual(statutes);
  expect(bundle.load).toHaveBeenCalledTimes(1);
  expect(storage.intercept).not.toHaveBeenCalledWith(
    'write',
    expect.anything(),
  );
});

test('each stored article is found by its id, before any other was read', async () => {
  const bundle = bundleOf(content);
  const { storage } = await launch({ bundle });
  for (const article of content.articles) {
    const { library } = await launch({ storage, bundle });
    const found = library.article(article.id);
    expect(found).toEqual(article);
    expect(library.articles).toContain(found);
  }
});

test('no value comes near the 2 MB that Android can read from one row', async () => {
  const { storage } = await launch();
  for (const value of storage.values.values()) {
    expect(Buffer.byteLength(value)).toBeLessThan(1_500_000);
  }
});

test.each([
  ['a changed word', LAW, raw => raw.replace('虚构条文2', '虚构条例2')],
  ['two characters swapped', LAW, raw => raw.replace('虚构', '构虚')],
  ['a missing article', LAW, raw => raw.replace(/\{"id":"a-2".*?\},/, '')],
  ['a value that is no string', LAW, () => 7],
  ['cut-off JSON', LAW, raw => raw.slice(0, -1)],
  ['changed metadata', 'statutes/meta', raw => raw.replace('true', 'false')],
  ['an added tail', LAW, raw => `${raw} `],
  ['another edition', MANIFEST, raw => raw.replace('"edition":"', '$&0')],
  ['a law left out', MANIFEST, raw => raw.replace(',"b"', '')],
  ['laws reordered', MANIFEST, raw => raw.replace('"a","b"', '"b","a"')],
  ['a manifest that is no JSON', MANIFEST, () => '{'],
])('%s is replaced from the bundle', (_, key, edit) =>
  expectReloadAfter(({ values }) => values.set(key, edit(values.get(key)))),
);

test('a missing law is replaced', () =>
  expectReloadAfter(({ values }) => values.delete(LAW)));

test('a law that cannot be read is replaced', () =>
  expectReloadAfter(storage => {
    storage.intercept = (access, keys) => {
      if (!keys.includes(LAW)) return;
      if (access === 'read') throw new Error('Data lost');
      storage.intercept = undefined;
    };
  }));

test('any small edit of a stored law is noticed', async () => {
  const edit = fc.tuple(
    fc.nat(),
    fc.nat(3),
    fc.constantFrom('', ' ', '1', '不'),
  );
  await fc.assert(
    fc.asyncProperty(edit, ([at, removed, inserted]) =>
      expectReloadAfter(({ values }) => {
        const raw = values.get(LAW);
        const index = at % (raw.length + 1);
        const edited =
          raw.slice(0, index) + inserted + raw.slice(index + removed);
        fc.pre(edited !== raw);
        values.set(LAW, edited);
      }),
    ),
    { seed: 3, numRuns: 300 },
  );
});

describe('a content update', () => {
  const update = inventStatutes({ a: 2, c: 1 }, 'invented-2');

  async function usedStorage() {
    const { actions, storage } = await launch({ bundle: bundleOf(content) });
    content.articles.forEach(article => actions.addFavorite(article));
    actions.recordReading(content.articles[2]);
    actions.acceptDisclaimer();
    await settle();
    return storage;
  }

  test('replaces the statutes and keeps the flags', async () => {
    const storage = await usedStorage();
    const app = await launch({ storage, bundle: bundleOf(update) });
    expect(contentOf(app)).toEqual(update);
    expect(storage.dataOf('appState')).toMatchObject({
      disclaimerAccepted: true,
      legacyMigrated: true,
      loadedContentVersion: 'invented-2',
    });
  });

  test('is not fooled by an old copy under the new version', async () => {
    const storage = await usedStorage();
    const appState = storage.values.get('appState');
    storage.values.set(
      'appState',
      appState.replace('invented-1', 'invented-2'),
    );
    const app = await launch({ storage, bundle: bundleOf(update) });
    expect(contentOf(app)).toEqual(update);
  });

  test.each([
    [
      'be loaded',
      (_, bundle) => bundle.load.mockRejectedValue(new Error('failed')),
    ],
    ['be saved', storage => storage.failNextWrite()],
  ])('that cannot %s changes nothing', async (_, sabotage) => {
    const storage = await usedStorage();
    const before = new Map(storage.values);
    const bundle = watched(update);
    sabotage(storage, bundle);
    await expect(launch({ storage, bundle })).rejects.toThrow(
      /failed|could not be loaded/,
    );
    expect(storage.values).toEqual(before);
  });
});
