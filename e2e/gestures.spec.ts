import { expect, labelsOf, scrollTopOf, test } from './app';
import { stored, storeFavorites } from './database';
import type { Driver } from './driver';
import { inspect } from './inspect';

const PER_LAW = 40;

async function openFavorites(app: Driver) {
  await app.launch('/favorites');
  await storeFavorites(app.page, ['civil-code', 'company'], PER_LAW);
  await app.page.reload();
  await expect(app.articleRows.first()).toBeVisible();
}

function expectRemoved({ page }: Driver, count: number) {
  return expect
    .poll(() => stored(page, 'favorites'))
    .toHaveLength(2 * PER_LAW - count);
}

async function scrollingEnded(app: Driver) {
  let last: number | undefined;
  await expect
    .poll(
      async () => last === (last = await scrollTopOf(app.shown('favorites'))),
      { intervals: [400] },
    )
    .toBe(true);
}

test('a double tap on a star, on 撤销 and on a toast’s × is one action each', async ({
  app,
  page,
}) => {
  await openFavorites(app);
  const star = app.control('取消收藏，民法典第一条');
  await app.doubleTap(star);
  await expect(app.shown('toast')).toContainText('已取消收藏：民法典第一条');
  await app.control('撤销').focus();
  await expectRemoved(app, 1);
  await app.doubleTap(app.control('撤销'));
  await expectRemoved(app, 0);

  await star.tap();
  await app.control('关闭提示').focus();
  await app.doubleTap(app.control('关闭提示'));
  await expect(app.shown('toast')).toBeHidden();
  await expectRemoved(app, 1);
  await expect(page).toHaveURL('/favorites');
});

test("a double tap on 我已了解 or a sheet's cross hits nothing beneath, and one on 下一条 turns twice", async ({
  app,
  page,
}) => {
  await page.goto('/articles/labor-contract-39');
  await app.doubleTap(app.control('我已了解'));
  await expect(page).toHaveURL('/articles/labor-contract-39');
  await app.press('字号');
  await app.doubleTap(app.control('关闭'));
  await expect(page).toHaveURL('/articles/labor-contract-39');
  await app.doubleTap(app.control('收藏'));
  await expect(app.control('取消收藏')).toBeVisible();
  await app.doubleTap(app.control('下一条'));
  await expect(page).toHaveURL('/articles/labor-contract-41');
});

test('a double click is one action too', async ({ app }) => {
  await openFavorites(app);
  await app.control('取消收藏，民法典第一条').dblclick();
  await expect(app.shown('toast')).toContainText('民法典第一条');
  await expectRemoved(app, 1);
});

test('two swipes share one undo', async ({ app, page }) => {
  await openFavorites(app);
  const before = await stored(page, 'favorites');
  await app.swipe([300, 200], [60, 200]);
  // A focused toast does not time out on a slow machine.
  await app.control('撤销').focus();
  await app.swipe([300, 450], [60, 450]);
  await expect(app.shown('toast')).toContainText('已取消收藏 2 条');
  await app.control('撤销').tap();
  await expect.poll(() => stored(page, 'favorites')).toEqual(before);
});

test('every row answers taps after a half swipe and flicks 20° off vertical', async ({
  app,
  page,
}) => {
  await openFavorites(app);
  await app.swipe([300, 400], [265, 400]);
  for (const slant of [-146, 146, -146])
    await app.swipe([200, 650], [200 + slant, 250]);
  await scrollingEnded(app);
  expect(await scrollTopOf(app.shown('favorites'))).toBeGreaterThan(800);
  await expectRemoved(app, 0);

  await app.press('收藏', 'tab');
  await expect.poll(() => scrollTopOf(app.shown('favorites'))).toBe(0);
  await scrollingEnded(app);
  for (const label of (await labelsOf(app.articleRows)).slice(0, 7)) {
    await app.control(label).tap();
    await expect(page).toHaveURL(/articles/);
    await app.press('返回');
  }
});

test('a scrolled list keeps its law’s heading in view, which opens that law’s favorites together', async ({
  app,
  page,
}) => {
  await openFavorites(app);
  const pinned = app.shown('pinned-law');
  await expect(pinned).toBeHidden();
  await app.shown('favorites').evaluate(list => (list.scrollTop = 1500));
  await expect(pinned).toContainText('民法典 · 40');
  await app
    .shown('favorites')
    .evaluate(list => (list.scrollTop = list.scrollHeight));
  await expect(pinned).toContainText('公司法 · 40');
  await expect(pinned).toBeInViewport({ ratio: 1 });
  await inspect(page, 'a pinned heading');
  await pinned.getByText('一起打开').tap();
  await expect(app.heading(/^第二条/)).toBeVisible();
});

for (const [path, scroller] of [
  ['/articles/company-162', 'article'],
  ['/favorites', 'favorites'],
]) {
  test(`a thumb’s curved drag scrolls ${path}, and turns and removes nothing`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 390, height: 560 });
    await openFavorites(app);
    for (const from of [0, 20, 40]) {
      await page.goto(path);
      await app.shown(scroller).waitFor();
      await app.arc([330, 420], from, 90, 300);
      await expect
        .poll(() => scrollTopOf(app.shown(scroller)), `from ${from}°`)
        .toBeGreaterThan(40);
      await expect(page).toHaveURL(path);
    }
    await expectRemoved(app, 0);
  });
}

test('a thumb’s flat arc still turns the page', async ({ app }) => {
  await app.launch('/articles/company-162');
  await app.arc([330, 420], 10, 45, 220);
  await expect(app.heading('第一百六十三条')).toBeVisible();
});
