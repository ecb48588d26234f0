import type { Page } from '@playwright/test';
import { expect, scrollTopOf, test } from './app';

async function expectSteps(
  page: Page,
  step: 'goBack' | 'goForward',
  paths: string[],
) {
  for (const path of paths) {
    await page[step]();
    // The app may still correct the address that the browser went to.
    await page.waitForTimeout(200);
    await expect(page).toHaveURL(path);
  }
}

test('Back and Forward retrace screens and tabs, each step once', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.press(/^劳动合同法/);
  await app.jumpTo('46');
  await app.search('试用期');
  for (const tab of ['收藏', '法库']) await app.press(tab, 'tab');
  const [contents, article] = [
    '/laws/labor-contract',
    '/articles/labor-contract-46',
  ];
  await expect(page).toHaveURL(article);
  await expectSteps(page, 'goBack', ['/favorites', '/search']);
  await expect(app.control('搜索法条', 'textbox')).toHaveValue('试用期');
  await expectSteps(page, 'goBack', [article, contents, '/']);
  await expectSteps(page, 'goForward', [
    contents,
    article,
    '/search',
    '/favorites',
    article,
  ]);
  await expectSteps(page, 'goBack', ['/favorites']);
});

test('Back returns to the tab before, also from an article that a link opened', async ({
  app,
  page,
}) => {
  await app.launch('/articles/company-5');
  for (const tab of ['最近', '法库']) await app.press(tab, 'tab');
  await expectSteps(page, 'goBack', ['/recent', '/articles/company-5']);
  await expect(app.heading('第五条')).toBeVisible();
});

test('Back from the breadcrumb of a definition returns to the article that uses it', async ({
  app,
  page,
}) => {
  await app.launch('/articles/company-182');
  await app.press('近亲属', 'link');
  await app.press(/^打开/);
  await app.press(/^第五编/, 'link');
  await expect(page).toHaveURL('/laws/civil-code');
  await expectSteps(page, 'goBack', ['/articles/company-182']);
  await expect(app.heading('第一百八十二条')).toBeVisible();
  await expectSteps(page, 'goForward', ['/laws/civil-code']);
});

test('the address and title follow the page through tabs, Back, Forward and a reload', async ({
  app,
  page,
}) => {
  const expectAt = async (number: number, label: string) => {
    await expect(app.heading(label)).toBeVisible();
    await expect(page).toHaveURL(`/articles/company-${number}`);
    await expect(page).toHaveTitle(`公司法${label} - 离线法条`);
  };
  await app.launch();
  await app.search('新公司法5');
  await app.press(/^第五条/);
  await app.press('下一条');
  await expectAt(6, '第六条');

  await app.press('收藏', 'tab');
  await page.goBack();
  await expectAt(6, '第六条');
  await expect(app.control('搜索', 'tab')).toHaveAttribute(
    'aria-selected',
    'true',
  );

  await app.press('下一条');
  await expectSteps(page, 'goBack', ['/search']);
  await page.goForward();
  await expectAt(7, '第七条');

  await app.press('下一条');
  for (const tab of ['最近', '搜索']) await app.press(tab, 'tab');
  await expectAt(8, '第八条');
  await app.press('下一条');
  await expectAt(9, '第九条');
  await page.reload();
  await expectAt(9, '第九条');
});

test('fast paging changes the address less often than Safari allows', async ({
  app,
  page,
}) => {
  await app.launch('/articles/company-1');
  const changes = await page.evaluateHandle(() => {
    const times: number[] = [];
    const replace = history.replaceState.bind(history);
    history.replaceState = (...args) => {
      times.push(performance.now());
      replace(...args);
    };
    return times;
  });
  for (let turn = 0; turn < 12; turn++)
    await page.keyboard.press('ArrowRight', { delay: 120 });
  await expect(page).toHaveURL('/articles/company-13');
  const times = await changes.jsonValue();
  expect(times.length).toBeGreaterThan(1);
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(Math.min(...gaps)).toBeGreaterThan(30000 / 100);
});

test('a tap on the active tab returns to its list, and another scrolls that to the top', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await app.launch('/articles/company-1');
  for (let turn = 0; turn < 8; turn++) {
    await app.press('收藏');
    await app.press('下一条');
  }
  await app.press('法库', 'tab');
  await expect(page).toHaveURL('/');
  await app.search('股东');
  for (const [tab, testId] of [
    ['搜索', 'results'],
    ['收藏', 'favorites'],
    ['最近', 'recent'],
    ['法库', 'library'],
  ]) {
    if (tab !== '搜索') await app.press(tab, 'tab');
    const list = app.shown(testId);
    await expect
      .poll(() =>
        list.evaluate(
          element => ((element.scrollTop = 150), element.scrollTop),
        ),
      )
      .toBe(150);
    await app.press(tab, 'tab');
    await expect.poll(() => scrollTopOf(list), tab).toBe(0);
  }
});

test('in landscape the law gets most of the height, and Back brings the tabs again', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.launch('/articles/labor-contract-39');
  expect((await app.shown('page').boundingBox())!.height).toBeGreaterThan(
    0.8 * 390,
  );
  await app.press('返回');
  expect((await app.control('法库', 'tab').boundingBox())!.height).toBe(48);
});

test('a launch leaves the animation library to the first screen that needs it', async ({
  app,
  page,
}) => {
  // It adds these as it is evaluated.
  const styles = page.locator('style[id^=Reanimated]');
  await app.launch('/');
  await expect(styles).toHaveCount(0);
  await app.press(/^民法典，/);
  await app.jumpTo('5');
  await expect(app.heading(/^第五条/)).toBeVisible();
  await expect(styles).not.toHaveCount(0);
});

test('an address that is not found stays, and never names another host', async ({
  app,
  page,
  baseURL,
}) => {
  await app.launch('/articles/company-999');
  await expect(app.heading('未找到该页面')).toBeVisible();
  await expect(page).toHaveURL('/articles/company-999');
  await page.goto(`${baseURL}//laws.test/page`);
  await expect(app.heading('未找到该页面')).toBeVisible();
  await expect(page).toHaveURL('/laws.test/page');
});
