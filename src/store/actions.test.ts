import { bundleOf } from '../../testing/environment';
import { inventStatutes, launch, settle } from '../../testing/storeHarness';
import { storeWording } from '../utils/wording/store';

const content = inventStatutes({ a: 55, b: 1 });
const bundle = bundleOf(content);
const [first, second, third] = content.articles;
let app;

beforeEach(async () => {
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

    app.actions.removeFavorite(second, { undoable: true });
    expect(app.favoriteIds()).toEqual(['a-3', 'a-1']);
    const toast = app.toasts.current.get();
    expect(toast).toMatchObject({
      message: '已取消收藏',
      action: { label: '撤销' },
    });
    toast.action.run();
    toast.action.run();
    expect(await messages()).toEqual([]);
    expect(app.storage.values.get('favorites')).toBe(before);
  });

  test('is withdrawn when the removal fails', async () => {
    app.actions.addFavorite(first);
    await settle();
    app.storage.failNextWrite();
    app.actions.removeFavorite(first, { undoable: true });
    expect(await messages()).toEqual([storeWording.removeFavoriteFailed]);
    expect(app.favoriteIds()).toEqual(['a-1']);
  });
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
  app.actions.rememberSearch('长'.repeat(100_000), null);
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
  test('every kind of failure gets its turn, once, before any notice', async () => {
    app.storage.intercept = () => Promise.reject(new Error('Full'));
    content.articles.slice(0, 20).forEach(app.actions.recordReading);
    await settle();
    app.actions.addFavorite(first);
    await settle();
    app.actions.copyText('text');
    expect(await messages()).toEqual([
      storeWording.recordReadingFailed,
      storeWording.addFavoriteFailed,
      '已复制',
    ]);
  });

  test('an offer to undo outlives a failure of something else', async () => {
    app.actions.addFavorite(first);
    app.actions.removeFavorite(first, { undoable: true });
    app.platform.rejects = true;
    app.actions.openLink('https://example.org/');
    expect(await messages()).toEqual(['无法打开链接', '已取消收藏']);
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
