import { bundleOf } from '../../../testing/environment';
import { MemoryStorage } from '../../../testing/memoryStorage';
import { describeRealText, statutes } from '../../../testing/statutes';
import { inventEdition, launch, settle } from '../../../testing/storeHarness';
import { storeWording } from '../../utils/wording/store';
import format1 from '../format1.fixture.json';
import { matchArticles } from './matchArticles';
// All that releases 1.0.0 and 2.0.0 stored for an invented law: favorites 4, 3 and 1, and a reading of 4.
import release1 from './release1.fixture.json';
import release2 from './release2.fixture.json';

const LAW = 'statutes/law/kite';
const [aim, wires, lantern, found, judge] = JSON.parse(
  release1[LAW],
).data.articles.map(({ text }) => text);
const rain = '下雨时禁止出售纸糊的骨架。';
const wind = '无风之日可以改踢毽子。';
const INSERTED = [aim, rain, wires, lantern, found, judge];

function update(
  texts,
  storage = new MemoryStorage(release1),
  isReadOnly = false,
) {
  return launch(
    { storage, bundle: bundleOf(inventEdition('kite', texts)) },
    { isReadOnly },
  );
}

/** The texts of the rows that a screen would show. */
function shown({ records, library }, key = 'favorites') {
  return records[key].shown
    .get()
    .flatMap(row => library.article(row.articleId)?.text ?? []);
}

function told({ records }) {
  return records.articleChanges.shown
    .get()
    .map(({ from, to }) => `${from}>${to}`);
}

test('every kind of record follows its text, with its date, and the user is told until they answer', async () => {
  const before = await update([aim, wires, lantern, found, judge]);
  expect(told(before)).toEqual([]);
  before.actions.recordScrollPlace({ articleId: 'kite-2', lawId: 'kite' });
  await settle();
  const dates = () =>
    before.storage.dataOf('favorites').map(row => row.createdAt);
  const datesBefore = dates();

  await update(INSERTED, before.storage);
  const app = await update(INSERTED, before.storage);
  expect(shown(app)).toEqual([found, lantern, aim]);
  expect(dates()).toEqual(datesBefore);
  expect(
    ['progress', 'recentReads', 'scrollPlaces'].flatMap(key => shown(app, key)),
  ).toEqual([wires, found, wires]);
  expect(told(app)).toEqual(['4>5', '3>4', '2>3']);

  app.actions.acknowledgeArticleChanges();
  await settle();
  expect(told(await update(INSERTED, app.storage))).toEqual([]);
});

describe.each([
  ['1.0.0', release1],
  ['2.0.0', release2],
])('what %s stored', (_, release) => {
  const texts = [aim, wires, lantern, found, judge];

  test('opens whole under the same content version, and is rewritten once', async () => {
    const content = inventEdition('kite', texts);
    content.meta.contentVersion = 'kite-1';
    const bundle = { ...bundleOf(content), load: jest.fn(async () => content) };
    const { storage } = await launch({
      storage: new MemoryStorage(release),
      bundle,
    });
    const app = await launch({ storage, bundle });
    expect(app.library.articles.map(({ text }) => text)).toEqual(texts);
    for (const key of ['favorites', 'progress', 'recentReads']) {
      expect(storage.dataOf(key)).toEqual(JSON.parse(release[key]).data);
    }
    expect([...told(app), ...app.readToasts()]).toEqual([]);
    expect(bundle.load).toHaveBeenCalledTimes(1);
  });

  test('follows its text into a new edition', async () => {
    const app = await update(INSERTED, new MemoryStorage(release));
    expect(shown(app)).toEqual([found, lantern, aim]);
    expect(told(app)).toEqual(['4>5', '3>4']);
  });

  test('for a law that is dropped comes back with that law, renumbered', async () => {
    const { storage, favoriteIds } = await launch({
      storage: new MemoryStorage(release),
      bundle: bundleOf(inventEdition('top', [wind])),
    });
    expect(favoriteIds()[0]).toMatch(/^kite-4@/);
    const app = await update(INSERTED, storage);
    expect(shown(app)).toEqual([found, lantern, aim]);
  });
});

test('records of another edition than the old copy are not guided by it', async () => {
  const favorites = release2.favorites.replace(/"edition":"/, '$&other');
  const storage = new MemoryStorage({ ...release2, favorites });
  const app = await update(INSERTED, storage);
  expect(app.favoriteIds()).toEqual(['kite-4', 'kite-3', 'kite-1']);
});

test('an article amended in place keeps its records, silently', async () => {
  const amended =
    '拾得断线风筝的，应当在十日内交给公园管理处，并可以请求报酬。';
  const app = await update([aim, wires, lantern, amended, judge]);
  expect(shown(app)).toEqual([amended, lantern, aim]);
  expect(told(app)).toEqual([]);
});

test('articles that change places, one of them amended, are followed', async () => {
  const amended = found.replace('三日', '五日');
  const app = await update([aim, wires, amended, lantern, judge]);
  expect(shown(app)).toEqual([amended, lantern, aim]);
  expect(told(app)).toEqual(['4>3', '3>4']);
});

test('a record whose text has gone is hidden, blocks no other, and returns with its text', async () => {
  const app = await update([aim, wires, rain, found, judge]);
  expect(shown(app)).toEqual([found, aim]);
  expect(told(app)).toEqual(['3>null']);
  app.actions.addFavorite(app.library.article('kite-3'));
  await settle();

  const later = await update([aim, wires, rain, found, lantern], app.storage);
  expect(shown(later).sort()).toEqual([found, lantern, aim, rain].sort());
});

test('skipping a release ends where taking it does', async () => {
  const latest = [wind, ...INSERTED];
  const { storage } = await update(latest, (await update(INSERTED)).storage);
  const skipped = await update(latest);
  expect(shown(skipped)).toEqual([found, lantern, aim]);
  expect(skipped.storage.dataOf('favorites')).toEqual(
    storage.dataOf('favorites'),
  );
});

test.each([
  ['a changed word', LAW, raw => raw.replaceAll('断线', '断绝')],
  ['a cut-off tail', LAW, raw => raw.slice(0, -60)],
  ['no manifest', 'statutes/manifest', () => ''],
])('an old copy with %s still guides them', async (_, key, damage) => {
  const storage = new MemoryStorage({
    ...release1,
    [key]: damage(release1[key]),
  });
  expect(shown(await update(INSERTED, storage))).toEqual([found, lantern, aim]);
});

test('without the old text they keep their numbers, and the user is asked to check', async () => {
  const app = await update(
    INSERTED,
    new MemoryStorage({ ...release1, [LAW]: '' }),
  );
  expect(app.favoriteIds()).toEqual(['kite-4', 'kite-3', 'kite-1']);
  expect(told(app)).toEqual(['4>4', '3>3', '1>1']);
});

test('an update killed at any storage access moves them exactly once', async () => {
  let accesses = 0;
  for (let fatal = 0; fatal <= accesses; fatal++) {
    const storage = new MemoryStorage(release1);
    let count = 0;
    storage.intercept = () =>
      count++ < fatal ? undefined : new Promise(() => {});
    update(INSERTED, storage);
    await settle();
    accesses = Math.max(accesses, count);

    const next = await update(INSERTED, storage.afterKill());
    expect(shown(next)).toEqual([found, lantern, aim]);
    expect(told(next)).toEqual(['4>5', '3>4']);
  }
  expect(accesses).toBeGreaterThan(4);
});

test('two tabs that update together move them once', async () => {
  const storage = new MemoryStorage(release1);
  const tabs = await Promise.all([
    update(INSERTED, storage),
    update(INSERTED, storage.openTab()),
  ]);
  for (const tab of tabs) expect(shown(tab)).toEqual([found, lantern, aim]);
});

test('a tab left on the old edition neither shows nor saves the wrong rule', async () => {
  const old = await update([aim, wires, lantern, found, judge]);
  const app = await update(INSERTED, old.storage.openTab());
  old.actions.addFavorite(old.library.article('kite-2'));
  old.actions.recordScrollPlace({ articleId: 'kite-2', lawId: 'kite' });
  await settle();
  expect(shown(old)).toEqual([]);
  expect(old.readToasts()).toContain(storeWording.addFavoriteFailed);
  expect(shown(app)).toEqual([found, lantern, aim]);
  expect(shown(app, 'scrollPlaces')).toEqual([]);
});

test('when only reading, they are shown at their new numbers and stored at their old', async () => {
  const app = await update(INSERTED, new MemoryStorage(release1), true);
  expect(shown(app)).toEqual([found, lantern, aim]);
  expect(Object.fromEntries(app.storage.values)).toEqual(release1);
});

describe('a repealed article is not taken for', () => {
  function newNumbers(before, after) {
    const numbered = texts =>
      texts.map((text, at) => ({ number: at + 1, text }));
    const old = numbered(before);
    return old
      .map(matchArticles(old, numbered(after)))
      .map(match => match?.number);
  }

  test('its amended sibling', () => {
    const sibling = found.replace('断线风筝', '线轴');
    expect(
      newNumbers([sibling, found], [found.replace('三日', '五日')]),
    ).toEqual([undefined, 1]);
  });

  test('another of the same text', () => {
    expect(newNumbers([aim, wind, wires, wind], [aim, wires, wind])).toEqual([
      1,
      undefined,
      2,
      3,
    ]);
  });
});

describeRealText('the statutes of this release', () => {
  test('move nothing and say nothing, even where 1.0.0 left no copy', async () => {
    const app = await launch({ storage: new MemoryStorage(format1) });
    expect(app.favoriteIds()).toEqual(['company-20', 'labor-contract-39']);
    expect([...told(app), ...app.readToasts()]).toEqual([]);
  });

  test('are all followed when every article is reworded and moves up by one', async () => {
    const { storage, actions } = await launch();
    actions.addFavorites(statutes.articles);
    await settle();
    const articles = statutes.articles.map(({ lawId, number, text }) => ({
      id: `${lawId}-${number + 1}`,
      lawId,
      number: number + 1,
      text: `${text}本条另有规定的除外。`,
    }));
    const meta = { ...statutes.meta, contentVersion: 'next' };
    const app = await launch({
      storage,
      bundle: bundleOf({ ...statutes, meta, articles }),
    });
    expect(
      app.favoriteIds().filter((id, at) => id !== articles[at].id),
    ).toEqual([]);
  });
});
