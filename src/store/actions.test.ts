import { bundleOf } from '../../testing/environment';
import {
  holdTimers,
  inventStatutes,
  launch,
  settle,
} from '../../testing/storeHarness';
import { storeWording } from '../utils/wording/store';

const content = inventStatutes({ a: 55, b: 1 });
const bundle = bundleOf(content);
const [first, second, third] = content.articles;
const nameOf = ({ label }) => content.laws[0].shortTitle + label;
const refuse = () => Promise.reject(new Error('Full'));
let app;
const toastNow = () => app.toasts.current.get();

beforeEach(async () => {
  holdTimers();
  app = await launch({ bundle });
});

async function storedField(key, field) {
  await settle();
  return app.storage.dataOf(key).map(row => row[field]);
}

async function messages() {
  await settle();
  return app.readToasts();
}

describe('undo', () => {
  test.each([
    ['different times', {}],
    ['one instant', { now: () => new Date(0) }],
  ])('restores date and place among favorites of %s', async (_, clock) => {
    app = await launch({ bundle, ...clock });
    [first, second, third].forEach(app.actions.addFavorite);
    await settle();
    const before = app.storage.values.get('favorites');

    app.actions.removeFavorite(second);
    expect(app.favoriteIds()).toEqual(['a-3', 'a-1']);
    const toast = app.toasts.current.get();
    expect(toast).toMatchObject({
      message: `已取消收藏：${nameOf(second)}`,
      action: { label: '撤销' },
    });
    toast.action.run();
    toast.action.run();
    expect(await messages()).toEqual([]);
    expect(app.storage.values.get('favorites')).toBe(before);
  });

  describe('of adding several', () => {
    beforeEach(async () => {
      app.actions.addFavorite(second);
      app.actions.addFavorites([first, second, third]);
      await settle();
    });

    test('removes only those that were new', async () => {
      toastNow().action.run();
      expect(await storedField('favorites', 'articleId')).toEqual(['a-2']);
      expect(await messages()).toEqual([]);
    });

    test('outlives a second tap, which adds nothing', async () => {
      app.actions.addFavorites([first, second, third]);
      expect(await messages()).toEqual(['这些条文已在收藏中', '已收藏 2 条']);
    });

    test('leaves one that has since been starred by itself', async () => {
      const offer = toastNow();
      app.actions.removeFavorite(first);
      app.actions.addFavorite(first);
      offer.action.run();
      expect(await storedField('favorites', 'articleId')).toEqual([
        'a-1',
        'a-2',
      ]);
    });

    test('that fails is offered again', async () => {
      app.storage.failNextWrite();
      toastNow().action.run();
      expect(await messages()).toEqual([
        storeWording.removeFavoriteFailed,
        '已收藏 2 条',
      ]);
      expect(app.favoriteIds()).toHaveLength(3);
    });
  });

  describe('of several removals', () => {
    const remove = article => app.actions.removeFavorite(article);
    let before;
    beforeEach(async () => {
      app.actions.addFavorites([first, second, third]);
      await messages();
      before = app.storage.values.get('favorites');
    });

    test('counts them, and brings them all back', async () => {
      [second, first].forEach(remove);
      expect(toastNow().message).toBe('已取消收藏 2 条');
      toastNow().action.run();
      expect(await messages()).toEqual([]);
      expect(app.storage.values.get('favorites')).toBe(before);
    });

    test('leaves out one whose toast has gone', async () => {
      remove(first);
      await messages();
      remove(second);
      toastNow().action.run();
      expect(app.favoriteIds()).toEqual(['a-2', 'a-3']);
    });

    test('is withdrawn for one that is starred again', () => {
      [first, second].forEach(remove);
      app.actions.addFavorite(first);
      expect(app.readToasts()).toEqual([`已取消收藏：${nameOf(second)}`]);
    });

    test('is withdrawn for the one that failed', async () => {
      app.storage.failNextWrite();
      [first, second].forEach(remove);
      expect(await messages()).toEqual([
        storeWording.removeFavoriteFailed,
        `已取消收藏：${nameOf(second)}`,
      ]);
      expect(app.favoriteIds()).toEqual(['a-1', 'a-3']);
    });

    test('outlives a failure and a confirmation of something else', async () => {
      remove(first);
      app.toasts.fail('failure');
      app.toasts.notify('confirmation');
      expect(await messages()).toEqual([
        'confirmation',
        'failure',
        `已取消收藏：${nameOf(first)}`,
      ]);
    });

    test('that fails names the article, and is offered until it works', async () => {
      remove(second);
      await settle();
      app.storage.intercept = refuse;
      for (let attempt = 0; attempt < 2; attempt++) {
        toastNow().action.run();
        await settle();
        expect(toastNow()).toMatchObject({
          message: `保存失败，未能恢复收藏：${nameOf(second)}`,
          life: 'waits',
        });
      }
      app.storage.intercept = undefined;
      toastNow().action.run();
      expect(await messages()).toEqual([]);
      expect(app.storage.values.get('favorites')).toBe(before);
    });
  });
});

function accessesOf(action) {
  const accesses = [];
  app.storage.intercept = (access, keys) =>
    void accesses.push(`${access} ${keys}`);
  action();
  return settle().then(() => accesses);
}

test('a page turn is one transaction', async () => {
  expect(await accessesOf(() => app.actions.recordReading(first))).toEqual([
    'read progress,recentReads',
    'write progress,recentReads',
  ]);
});

test('several favorites are one write, which merges', async () => {
  app.actions.addFavorite(second);
  const [createdAt] = await storedField('favorites', 'createdAt');
  expect(
    await accessesOf(() => app.actions.addFavorites([first, second, third])),
  ).toEqual(['read favorites', 'write favorites']);
  expect(app.storage.dataOf('favorites')).toMatchObject([
    { articleId: 'a-1' },
    { articleId: 'a-3' },
    { articleId: 'a-2', createdAt },
  ]);
  expect(await messages()).toEqual(['已收藏 2 条']);
});

test('a 通读 place saves progress and no history, and no look-up moves it', async () => {
  app.actions.recordScrollPlace({ articleId: first.id, lawId: first.lawId });
  expect(await storedField('progress', 'articleId')).toEqual(['a-1']);
  app.actions.recordReading(third);
  expect(await storedField('scrollPlaces', 'articleId')).toEqual(['a-1']);
  expect(await storedField('recentReads', 'articleId')).toEqual(['a-3']);
});

test('lasting storage is asked for at the first favorite, and never again', async () => {
  const { storage, platform } = app;
  platform.askForLastingStorage = jest.fn();
  app = await launch({ storage, platform, bundle });
  expect(platform.askForLastingStorage).not.toHaveBeenCalled();
  [first, second].forEach(app.actions.addFavorite);
  await settle();
  (await launch({ storage, platform, bundle })).actions.addFavorite(third);
  await settle();
  expect(platform.askForLastingStorage).toHaveBeenCalledTimes(1);
});

test('a write that hangs is rolled back and reported in 3 s, and shown again if it lands after all', async () => {
  const release = app.storage.delayNextWrite();
  [first, second].forEach(app.actions.addFavorite);
  await settle();
  await jest.advanceTimersByTimeAsync(3000);
  expect(await messages()).toEqual([storeWording.addFavoriteFailed]);
  expect(app.favoriteIds()).toEqual([]);

  release();
  expect(await storedField('favorites', 'articleId')).toEqual(['a-1']);
  expect(app.favoriteIds()).toEqual(['a-1']);
});

test('one query under two filters is two searches, and a long one is none', async () => {
  app.actions.rememberSearch('长'.repeat(50), null);
  app.actions.rememberSearch('长'.repeat(50), 'a');
  app.actions.rememberSearch('长'.repeat(51), 'b');
  await settle();
  app = await launch({ storage: app.storage, bundle });
  expect(await storedField('recentSearches', 'lawFilter')).toEqual(['a', null]);
  expect(await messages()).toEqual([]);
});

test('history keeps the last 50 articles, and clearing it keeps progress', async () => {
  content.articles.forEach(app.actions.recordReading);
  app.actions.recordReading(content.articles[29]);
  const ids = await storedField('recentReads', 'articleId');
  expect(new Set(ids).size).toBe(50);
  expect([ids[0], ids[1], ids[49]]).toEqual(['a-30', 'b-1', 'a-7']);

  app.actions.clearRecentReads();
  expect(await storedField('recentReads', 'articleId')).toEqual([]);
  expect(await storedField('progress', 'articleId')).toEqual(['a-30', 'b-1']);
});

test('searches are kept once each, 10 at most, and can be cleared', async () => {
  for (let n = 1; n <= 11; n++) app.actions.rememberSearch(`押金 ${n}`, null);
  app.actions.rememberSearch(' 押金\u3000５\n', null);
  app.actions.rememberSearch(' \u3000', null);
  expect(await storedField('recentSearches', 'query')).toEqual([
    '押金\u3000５',
    ...[11, 10, 9, 8, 7, 6, 4, 3, 2].map(n => `押金 ${n}`),
  ]);
  app.actions.clearRecentSearches();
  expect(await storedField('recentSearches', 'query')).toEqual([]);
});

test('a write whose read fails rolls back, and the next goes through', async () => {
  app.storage.failNextRead();
  app.actions.addFavorite(first);
  app.actions.addFavorite(second);
  expect(await messages()).toEqual([storeWording.addFavoriteFailed]);
  expect(app.favoriteIds()).toEqual(['a-2']);
});

describe('toasts', () => {
  test('a failed star is reported at once, and paging on does not hide it', async () => {
    app.storage.intercept = refuse;
    app.actions.recordReading(first);
    await settle();
    app.actions.addFavorite(first);
    await settle();
    const toast = toastNow();
    content.articles.slice(0, 20).forEach(app.actions.recordReading);
    await settle();
    expect(toastNow()).toBe(toast);
    expect(await messages()).toEqual([
      storeWording.addFavoriteFailed,
      storeWording.recordReadingFailed,
    ]);
  });

  test('a late dismissal leaves the toast that replaced it', () => {
    const id = app.toasts.notify('first');
    app.toasts.notify('second');
    app.toasts.dismiss(id);
    expect(app.readToasts()).toEqual(['second']);
  });
});

describe('the platform', () => {
  const { title, retrievedOn } = content.laws[0];
  const text = `《${title}》第1条\n虚构条文1。\n—— 离线快照，获取于${retrievedOn}，请以官方现行文本为准`;

  test('gets the share text, the link and the announcement with no toast', async () => {
    app.actions.shareArticle(first);
    app.actions.openLink('https://example.org/');
    app.actions.announce('第1条');
    expect(await messages()).toEqual([]);
    expect(app.platform).toMatchObject({
      shared: [text],
      copied: [],
      opened: ['https://example.org/'],
      announced: ['第1条'],
    });
  });

  test('with no share sheet copies, and the user is told', async () => {
    app.platform.hasShareSheet = false;
    app.actions.shareArticle(first);
    expect(await messages()).toEqual([storeWording.copiedInsteadOfShared]);
    expect(app.platform.copied).toEqual([text]);
  });

  test('whose share never settles can share again', () => {
    app.platform.share = jest.fn(() => new Promise(() => {}));
    app.actions.shareArticle(first);
    app.actions.shareArticle(second);
    expect(app.platform.share).toHaveBeenCalledTimes(2);
  });

  test.each([true, false])(
    'that refuses is reported (share sheet: %s)',
    async hasShareSheet => {
      Object.assign(app.platform, { rejects: true, hasShareSheet });
      app.actions.shareArticle(first);
      app.actions.copyText('text');
      expect((await messages()).sort()).toEqual(
        [storeWording.shareFailed, storeWording.copyFailed].sort(),
      );
    },
  );
});
