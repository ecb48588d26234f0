import { act, render } from '@testing-library/react-native';
import { StrictMode } from 'react';
import * as store from '.';
import { bundleOf, createTestEnvironment } from '../../testing/environment';
import {
  inventStatutes,
  launch,
  muteLog,
  settle,
} from '../../testing/storeHarness';
import { IsShown } from '../utils/IsShown';
import { storeWording } from '../utils/wording/store';

const content = inventStatutes({ a: 3, b: 1 });
const [a1, a2, a3, b1] = content.articles;
const invented = (overrides = {}) =>
  createTestEnvironment({ bundle: bundleOf(content), ...overrides });

function Probe({ useHook, report }) {
  report(useHook());
  return null;
}

function WhenReady({ children }) {
  return store.useStartup().isReady ? children : null;
}

/** Runs each hook in a component of its own, and records what every render got. */
async function mount(hooks, environment = invented(), options = {}) {
  muteLog();
  const seen = {};
  const latest = {};
  const probes = group =>
    Object.entries(group).map(([name, useHook]) => (
      <Probe
        key={name}
        useHook={useHook}
        report={value => (seen[name] ??= []).push((latest[name] = value))}
      />
    ));
  const tree = (current, isShown = true) => (
    <store.StoreProvider environment={environment}>
      {probes({ startup: store.useStartup, toast: store.useToast })}
      <WhenReady>
        <IsShown value={isShown}>
          {probes({ actions: store.useActions, ...current })}
        </IsShown>
      </WhenReady>
    </store.StoreProvider>
  );
  const view = render(tree(hooks), options);
  await act(settle);
  return { seen, latest, redraw: (...next) => view.rerender(tree(...next)) };
}

function perform(action) {
  return act(async () => {
    action();
    await settle();
  });
}

test('a star shows before it is saved, in strict mode too', async () => {
  const environment = invented();
  const { latest } = await mount(
    { starred: () => store.useIsFavorite(a1.id) },
    environment,
    { wrapper: StrictMode },
  );
  const release = environment.storage.delayNextWrite();
  await perform(() => latest.actions.addFavorite(a1));
  expect(latest.starred).toBe(true);
  expect(environment.storage.dataOf('favorites')).toEqual([]);
  await perform(release);
  expect(environment.storage.dataOf('favorites')).toHaveLength(1);
});

test('a write redraws, once, only what shows it', async () => {
  const { seen, latest } = await mount({
    favorites: store.useFavorites,
    starred: () => store.useIsFavorite(a1.id),
    otherStar: () => store.useIsFavorite(a2.id),
    recent: store.useRecentReads,
    progress: () => store.useLastRead('a'),
    otherProgress: () => store.useLastRead('b'),
    lastRead: () => store.useLastRead().article,
    searches: store.useRecentSearches,
    accepted: store.useDisclaimerAccepted,
    size: store.useTextSize,
  });
  async function redrawnBy(action) {
    Object.values(seen).forEach(renders => renders.splice(0));
    await perform(action);
    return Object.keys(seen).flatMap(name => seen[name].map(() => name));
  }
  expect(await redrawnBy(() => latest.actions.recordReading(a1))).toEqual([
    'recent',
    'progress',
    'lastRead',
  ]);
  expect(await redrawnBy(() => latest.actions.addFavorite(a1))).toEqual([
    'favorites',
    'starred',
  ]);
  expect(
    await redrawnBy(() =>
      latest.actions.recordScrollPlace({ articleId: a1.id, lawId: 'a' }),
    ),
  ).toEqual(['progress', 'lastRead']);
  expect(await redrawnBy(() => latest.actions.setTextSize(1.5))).toEqual([
    'size',
  ]);
});

test('a covered screen is not redrawn, and catches up when shown', async () => {
  const hooks = { lastRead: () => store.useLastRead().article };
  const { seen, latest, redraw } = await mount(hooks);
  redraw(hooks, false);
  seen.lastRead.length = 0;
  await perform(() => latest.actions.recordReading(a1));
  expect(seen.lastRead).toEqual([]);
  redraw(hooks, true);
  expect(latest.lastRead).toEqual(a1);
  await perform(() => latest.actions.recordReading(a2));
  expect(latest.lastRead).toEqual(a2);
});

test('records of a vanished article are hidden, and stay stored through later writes', async () => {
  const { storage, actions } = await launch({ bundle: bundleOf(content) });
  [a1, b1].forEach(actions.addFavorite);
  [a1, b1].forEach(actions.recordReading);
  actions.rememberSearch('押金', 'b');
  await settle();

  const bundle = bundleOf(inventStatutes({ a: 3 }, 'invented-2'));
  const { latest } = await mount(
    {
      favorites: store.useFavorites,
      recent: store.useRecentReads,
      lastRead: () => store.useLastRead().article,
      searches: store.useRecentSearches,
    },
    invented({ storage, bundle }),
  );
  expect(latest).toMatchObject({
    favorites: [{ article: a1, createdAt: expect.any(String) }],
    recent: [{ article: a1, openedAt: expect.any(String) }],
    lastRead: a1,
    searches: [{ query: '押金', lawFilter: null }],
  });
  await perform(() => latest.actions.addFavorite(a3));
  expect(storage.dataOf('favorites').map(row => row.articleId)).toContainEqual(
    expect.stringContaining(b1.id),
  );
});

test('a disclaimer that cannot be saved lets the user in until the app closes', async () => {
  const environment = invented();
  const hooks = { accepted: store.useDisclaimerAccepted };
  const { seen, latest } = await mount(hooks, environment);
  environment.storage.failNextWrite();
  await perform(latest.actions.acceptDisclaimer);
  expect(seen.accepted).toEqual([false, true]);
  expect(latest.toast.message).toBe(storeWording.acceptDisclaimerFailed);
  expect((await mount(hooks, environment)).latest.accepted).toBe(false);
});

test('a search that 2.0.0 stored with a phone number is not shown, and goes with the next write', async () => {
  const searchedAt = '2025-03-02T04:00:06.000Z';
  const data = ['欠薪 13800000000', '押金'].map(query => ({
    query,
    lawFilter: null,
    searchedAt,
  }));
  const environment = invented();
  environment.storage.values.set(
    'recentSearches',
    JSON.stringify({ v: 2, data }),
  );
  const { latest } = await mount(
    { searches: store.useRecentSearches },
    environment,
  );
  expect(latest.searches).toEqual([data[1]]);
  await perform(() => latest.actions.rememberSearch('定金', null));
  expect(environment.storage.dataOf('recentSearches')).toMatchObject([
    { query: '定金' },
    data[1],
  ]);
});
