import fc from 'fast-check';
import { bundleOf } from '../../testing/environment';
import { MemoryStorage } from '../../testing/memoryStorage';
import { inventStatutes, launch, settle } from '../../testing/storeHarness';

const content = inventStatutes({ a: 2, b: 2 });
const bundle = bundleOf(content);
const KEYS = ['favorites', 'progress', 'recentReads', 'recentSearches'];

const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constantFrom('add', 'add', 'remove', 'read', 'search', 'clear'),
      article: fc.constantFrom(...content.articles),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('finishWrite'),
      fails: fc.constantFrom(false, false, true),
    }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('kill') }) },
);

// The model: each key is a list of ids, newest first.
const without = id => ids => ids.filter(other => other !== id);
const toFront = id => ids => [id, ...without(id)(ids)];
const isSame = (a, b) => a.join() === b.join();
const idsOf = rows => (rows ?? []).map(row => row.articleId ?? row.query);

const ACTIONS = {
  add: (actions, article) => {
    actions.addFavorite(article);
    return {
      favorites: ids => (ids.includes(article.id) ? ids : [article.id, ...ids]),
    };
  },
  remove: (actions, article) => {
    actions.removeFavorite(article);
    return { favorites: without(article.id) };
  },
  read: (actions, article) => {
    actions.recordReading(article);
    return {
      progress: ids => [
        article.id,
        ...ids.filter(id => !id.startsWith(article.lawId)),
      ],
      recentReads: toFront(article.id),
    };
  },
  search: (actions, article) => {
    actions.rememberSearch(article.label, null);
    return { recentSearches: toFront(article.label) };
  },
  clear: actions => {
    actions.clearRecentReads();
    return { recentReads: () => [] };
  },
};

async function run(steps) {
  const saved = Object.fromEntries(KEYS.map(key => [key, []]));
  let time = 0;
  let app, pending, held;

  async function start(storage) {
    app = await launch({ storage, bundle, now: () => new Date(++time) });
    pending = Object.fromEntries(KEYS.map(key => [key, []]));
    held = [];
    storage.intercept = (access, [key]) =>
      access === 'write'
        ? new Promise((resolve, reject) => held.push({ key, resolve, reject }))
        : undefined;
  }

  async function finishWrite(fails) {
    const write = held.shift();
    if (!write) return;
    const { key } = write;
    // Starring a favorite, or removing what is none, is never written.
    const isSkipped = change =>
      key === 'favorites' && isSame(change(saved[key]), saved[key]);
    while (isSkipped(pending[key][0])) pending[key].shift();
    const change = pending[key].shift();
    if (fails) write.reject(new Error('The write failed'));
    else {
      saved[key] = change(saved[key]);
      write.resolve();
    }
    await settle();
    expect(app.readToasts()).toHaveLength(fails ? 1 : 0);
  }

  function expectModel() {
    const shown = key => pending[key].reduce((ids, f) => f(ids), saved[key]);
    expect(
      KEYS.map(key => ({
        stored: idsOf(app.storage.dataOf(key)),
        shown: idsOf(app.records[key].shown.get()),
      })),
    ).toEqual(KEYS.map(key => ({ stored: saved[key], shown: shown(key) })));
  }

  await start(new MemoryStorage());
  for (const { kind, article, fails } of steps) {
    if (kind === 'kill') await start(app.storage.afterKill());
    else if (kind === 'finishWrite') await finishWrite(fails);
    else {
      const changes = ACTIONS[kind](app.actions, article);
      Object.keys(changes).forEach(key => pending[key].push(changes[key]));
      expectModel();
      await settle();
    }
    expectModel();
  }

  while (held.length > 0) await finishWrite(false);
  expectModel();
  for (const key of KEYS) {
    expect(app.records[key].shown.get()).toEqual(app.storage.dataOf(key) ?? []);
  }
}

test('1,000 sequences of overlapping, failed and killed writes match the model at every step', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), run),
    { seed: 20250302, numRuns: 1000 },
  );
}, 120_000);
