import type { Locator } from '@playwright/test';
import { expect, test } from './app';
import type { Driver } from './driver';
import { inspect } from './inspect';
import { nameOf, setUp } from './settings';

/** A list draws a row only when it comes near. */
async function scrollTo(app: Driver, row: Locator) {
  await expect(async () => {
    await app.shown('results').evaluate(list => (list.scrollTop += 400));
    await expect(row).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

const SETTINGS = [
  { colorScheme: 'light', width: 390, height: 844, scale: 1 },
  { colorScheme: 'dark', width: 320, height: 844, scale: 1 },
  { colorScheme: 'dark', width: 320, height: 844, scale: 3.5 },
] as const;

for (const setting of SETTINGS) {
  test(`cards and comparisons are sound: ${nameOf(setting)}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await setUp(app, setting);
    await app.launch();
    for (const [query, title] of [
      ['担保法第19条', '《担保法》第十九条'],
      ['公司法第148条', '《公司法》（2018年修正）第一百四十八条'],
      ['婚姻法第16条', '《婚姻法》第十六条'],
    ] as const) {
      await app.search(query);
      await scrollTo(app, app.heading(title));
      await inspect(page, `${query}: card`);
      await app.press(/^(对照新|查看)旧条文/);
      await expect(
        app.shown('earlier').getByTestId('part').first(),
      ).toBeVisible();
      await inspect(page, `${query}: comparison`);
      await app.press('返回');
      await app.press('清除输入');
    }
  });
}

test('wide, old stands beside new, and the arrow keys turn the page', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.launch('/earlier/company-2018-71');
  const earlier = app.shown('earlier').last();
  const today = app.shown('today').last();
  await expect(earlier).toHaveText(/^旧条文公司章程对股权转让/);
  await expect(today).toHaveText(/^现行公司章程对股权转让/);
  const [left, right] = [
    await earlier.boundingBox(),
    await today.boundingBox(),
  ];
  expect(left!.y).toBe(right!.y);
  expect(left!.x + left!.width).toBeLessThanOrEqual(right!.x + 1);
  await expect(app.shown('earlier').getByTestId('added')).toHaveCount(0);
  await expect(app.shown('today').getByTestId('removed')).toHaveCount(0);
  await inspect(page, 'side by side');

  await page.keyboard.press('ArrowRight');
  await expect(app.heading('第八十五条')).toBeVisible();
  await expect(page).toHaveURL('/earlier/company-2018-72');
});

test('the old wording is there offline, though it was never opened online', async ({
  app,
  page,
  context,
}) => {
  await app.launch('/articles/civil-code-686');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await app.press(/^原《.*等 \d 条/);
  await app.control(/^原《担保法》第19条，/).dblclick();
  await expect(app.shown('removed').last()).toHaveText('连带责任');
  await expect(app.shown('removed').last()).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(app.shown('added').last()).toHaveCSS(
    'text-decoration-line',
    'underline',
  );
  await app.press('返回');
  await app.press(/^原《.*等 \d 条/);
  await app.press(/^原《担保法》第16条，/);
  await expect(page).toHaveURL(/guarantee-1995-16/);
  await page.reload();
  await expect(app.shown('earlier')).toContainText(/已废止.*保证的方式有/);
});

test('every citation of a long document gets its own row', async ({ app }) => {
  const numbers = Array.from({ length: 30 }, (_, at) => `第${at + 78}条`);
  await app.launch();
  await app.search(
    `本院认为，依照《中华人民共和国合同法》${numbers.join('、')}之规定，判决如下。`,
  );
  const last = app.control(/^合同法第一百零七条/);
  await scrollTo(app, last);
  await expect(last).toContainText('→ 民法典第五百七十七条');
});

test.describe('when the old wording cannot be fetched', () => {
  test.use({ serviceWorkers: 'block' });

  test('the comparison offers a retry that works', async ({ app, page }) => {
    await page.route('**/earlier-texts*.json', route => route.abort());
    await app.launch('/earlier/guarantee-1995-19');
    await expect(app.shown('earlier')).toContainText('旧条文载入失败');
    await inspect(page, 'old wording failed');
    await page.unrouteAll();
    await app.press('重试');
    await expect(app.shown('earlier')).toContainText('按照连带责任保证');
  });
});
