import fc from 'fast-check';
import { bundleOf } from '../../testing/environment';
import { MemoryStorage } from '../../testing/memoryStorage';
import {
  holdTimers,
  inventStatutes,
  launch,
  settle,
} from '../../testing/storeHarness';

const content = inventStatutes({ a: 2, b: 2 });
const bundle = bundleOf(content);
const KEYS = [
  'favorites',
  'progress',
  'scrollPlaces',
  'recentReads',
  'recentSearches',
];

const step = fc.record({
  kind: fc.oneof(
    {
      weight: 8,
      arbitrary: fc.constantFrom('add', 'add', 'remove', 'remove', 'undo'),
    },
    {
      weight: 3,
      arbitrary: fc.constantFrom(
        'read',
        'scroll',
        'search',
        'clear',
        'expire',
        'kill',
      ),
    },
    { weight: 6, arbitrary: fc.constantFrom('succeed', 'succeed', 'fail') },
  ),
  article: fc.constantFrom(...content.articles),
});

// The model: each key is a list of rows, newest first.
const has = (rows, id) => rows.some(row => row.id === id);
const without = id => rows =>
  has(rows, id) ? rows.filter(row => row.id !== id) : rows;
const toFront = id => rows => [{ id }, ...without(id)(rows)];
const placeAt =
  ({ id, lawId }) =>
  rows => [{ id }, ...rows.filter(row => !row.id.startsWith(lawId))];
const merge = (rows, row) =>
  has(rows, row.id) ? rows : [...rows, row].sort((a, b) => b.time - a.time);
const idsOf = rows =>
  (rows ?? []).map(row => row.id ?? row.articleId ?? row.query);

async function run(steps) {
  const saved = Object.fromEntries(KEYS.map(key => [key, []]));
  let time = 0;
  let app, pending, held, offers;

  const shown = key =>
    pending.reduce(
      (rows, { changes }) => changes[key]?.(rows) ?? rows,
      saved[key],
    );
  const offerOf = toast => (toast.life === 'waits' ? 'failed' : 'removed');
  const expectWrite = (changes, onFailure = () => true) =>
    pending.push({ changes, onFailure });

  async function start(storage) {
    app = await launch({ storage, bundle, now: () => new Date(++time) });
    pending = [];
    held = [];
    offers = { removed: [], failed: [] };
    storage.intercept = access =>
      access === 'write'
        ? new Promise((resolve, reject) => held.push({ resolve, reject }))
        : undefined;
  }

  async function finishWrite(fails) {
    const write = held.shift();
    if (!write) return;
    // Starring a favorite, or removing what is none, is never written.
    while (pending[0].changes.favorites?.(saved.favorites) === saved.favorites)
      pending.shift();
    const { changes, onFailure } = pending.shift();
    if (fails) write.reject(new Error('The write failed'));
    else {
      Object.keys(changes).forEach(
        key => (saved[key] = changes[key](saved[key])),
      );
      write.resolve();
    }
    await settle();
    const failures = app.toasts.waiting.filter(toast => !toast.action);
    expect(failures).toHaveLength(fails && onFailure() ? 1 : 0);
    failures.forEach(toast => app.toasts.dismiss(toast.id));
  }

  const perform = {
    add(article) {
      app.actions.addFavorite(article);
      offers.removed = without(article.id)(offers.removed);
      const row = { id: article.id, time };
      expectWrite({ favorites: rows => merge(rows, row) });
    },
    remove(article) {
      app.actions.removeFavorite(article);
      const removal = {
        ...shown('favorites').find(row => row.id === article.id),
      };
      if (removal.id) offers.removed.push(removal);
      expectWrite({ favorites: without(article.id) }, () => {
        offers.removed = offers.removed.filter(other => other !== removal);
        return true;
      });
    },
    undo() {
      const toast = app.toasts.current.get();
      if (!toast) return;
      toast.action.run();
      const removals = offers[offerOf(toast)].splice(0);
      // Its failure is told by a new offer, and by no other toast.
      expectWrite(
        { favorites: rows => removals.reduceRight(merge, rows) },
        () => {
          offers.failed.push(
            ...removals.filter(({ id }) => !has(shown('favorites'), id)),
          );
          return false;
        },
      );
    },
    expire() {
      const toast = app.toasts.current.get();
      if (!toast) return;
      app.toasts.dismiss(toast.id);
      offers[offerOf(toast)] = [];
    },
    read(article) {
      app.actions.recordReading(article);
      expectWrite({
        progress: placeAt(article),
        recentReads: toFront(article.id),
      });
    },
    scroll(article) {
      app.actions.recordScrollPlace({
        articleId: article.id,
        lawId: article.lawId,
      });
      expectWrite({
        progress: placeAt(article),
        scrollPlaces: placeAt(article),
      });
    },
    search({ label }) {
      app.actions.rememberSearch(label, null);
      expectWrite({ recentSearches: toFront(label) });
    },
    clear() {
      app.actions.clearRecentReads();
      expectWrite({ recentReads: () => [] });
    },
    kill: () => start(app.storage.afterKill()),
    succeed: () => finishWrite(false),
    fail: () => finishWrite(true),
  };

  function expectModel() {
    expect({
      stored: KEYS.map(key => idsOf(app.storage.dataOf(key))).join(' '),
      shown: KEYS.map(key => idsOf(app.records[key].shown.get())).join(' '),
      offers: app.toasts.waiting.map(offerOf).sort(),
    }).toEqual({
      stored: KEYS.map(key => idsOf(saved[key])).join(' '),
      shown: KEYS.map(key => idsOf(shown(key))).join(' '),
      offers: ['failed', 'removed'].filter(name => offers[name].length > 0),
    });
  }

  await start(new MemoryStorage());
  for (const { kind, article } of steps) {
    await perform[kind](article);
    expectModel();
    await settle();
  }

  while (held.length > 0) await finishWrite(false);
  expectModel();
  for (const key of KEYS) {
    expect(app.records[key].shown.get()).toEqual(app.storage.dataOf(key) ?? []);
  }
}

test('1,000 sequences of overlapping, undone, failed and killed writes match the model at every step', async () => {
  holdTimers();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), run),
    { seed: 20250302, numRuns: 1000 },
  );
});
