import { mkdirSync, writeFileSync } from 'node:fs';
import { expect, test } from './app';
import { corrupt, stored } from './database';
import { Driver } from './driver';
import { inspect } from './inspect';

const ARTICLE = '/articles/labor-contract-39';

async function expectStarToBeSaved(app: Driver) {
  await app.press('收藏');
  await expect.poll(() => stored(app.page, 'favorites')).toHaveLength(1);
  await expect(app.shown('toast')).toBeHidden();
}

async function readOnlyAfter(app: Driver, cause: string) {
  await expect(app.page.getByText(cause)).toBeVisible();
  await app.press('仅阅读');
  await expect(app.page.getByText('都不会保存')).toBeVisible();
}

test('a dropped IndexedDB connection is opened again', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...args) {
      addEventListener('drop', () => this.close());
      return transaction.apply(this, args);
    };
  });
  await app.launch(ARTICLE);
  await page.evaluate(() => dispatchEvent(new Event('drop')));
  await expectStarToBeSaved(app);
});

test('a put that throws saves nothing of its transaction', async ({
  app,
  page,
}) => {
  await app.launch(ARTICLE);
  const articleId = 'labor-contract-39';
  await expect
    .poll(() => stored(page, 'progress'))
    .toMatchObject([{ articleId }]);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (key === 'recentReads')
        throw new DOMException('Full', 'QuotaExceededError');
      return put.call(this, value, key);
    };
  });
  await app.press('下一条');
  await expect(app.shown('toast')).toContainText('未能记录阅读位置');
  expect(await stored(page, 'progress')).toMatchObject([{ articleId }]);
});

test('an address whose stored article is damaged opens with the right words', async ({
  app,
  page,
}) => {
  await app.launch(ARTICLE);
  await corrupt(page, 'statutes/law/labor-contract', '试用期', '囧囧囧');
  await page.reload();
  await expect(app.heading(/^第三十九条/)).toBeVisible();
  await expect(app.shown('article')).toContainText('试用期');
  await expect(page).toHaveURL(ARTICLE);
});

test('it saves without BroadcastChannel', async ({ app, page }) => {
  await page.addInitScript(() =>
    Reflect.deleteProperty(window, 'BroadcastChannel'),
  );
  await app.launch(ARTICLE);
  await expectStarToBeSaved(app);
});

test('over plain HTTP it reads, saves and copies', async ({
  page,
  baseURL,
}) => {
  const origin = 'http://laws.test';
  await page.route('**', async route => {
    const url = route.request().url().replace(origin, baseURL!);
    await route.fulfill({ response: await page.request.get(url) });
  });
  const app = new Driver(page);
  await app.launch(origin + ARTICLE);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await expectStarToBeSaved(app);
  await app.press('分享');
  await expect(app.shown('toast')).toContainText('已复制');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('without IndexedDB it says so, and 仅阅读 opens the article', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => Reflect.deleteProperty(window, 'indexedDB'));
  await page.goto(ARTICLE);
  await app.press('详情');
  await expect(page.getByText('There is no IndexedDB')).toBeVisible();
  await inspect(page, 'a failed start');
  await readOnlyAfter(app, '不支持本地存储');
  await app.press('我已了解');
  await expect(app.heading(/^第三十九条/)).toBeVisible();
  await inspect(page, 'only reading');
});

test('blocked site data is named', async ({
  playwright,
  launchOptions,
  baseURL,
}, testInfo) => {
  const dir = testInfo.outputPath('profile');
  const BLOCK = 2;
  mkdirSync(`${dir}/Default`, { recursive: true });
  writeFileSync(
    `${dir}/Default/Preferences`,
    JSON.stringify({
      profile: { default_content_setting_values: { cookies: BLOCK } },
    }),
  );
  const profile = await playwright.chromium.launchPersistentContext(
    dir,
    launchOptions,
  );
  const app = new Driver(await profile.newPage());
  await app.page.goto(baseURL!);
  await readOnlyAfter(app, '禁止本站保存数据');
  await app.press('我已了解');
  await expect(app.page.getByText('需联网使用')).toBeVisible();
  await profile.close();
});

test('a full disk is named, and 仅阅读 opens the article', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', {
    origin: baseURL!,
    quotaSize: 100_000,
  });
  await page.goto(ARTICLE);
  await readOnlyAfter(app, '空间不足');
  await app.press('我已了解');
  await expect(app.heading(/^第三十九条/)).toBeVisible();
});

test('sharing copies the same text where the clipboard and the share sheet are refused', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => {
    navigator.share = navigator.clipboard.writeText = () =>
      Promise.reject(new DOMException('Refused', 'NotAllowedError'));
  });
  const pasted = () => page.evaluate(() => navigator.clipboard.readText());
  await app.launch(ARTICLE);
  await app.press('分享');
  await expect
    .poll(pasted)
    .toMatch(/^《.*》第三十九条\n(.+\n){7}—— 离线快照.*为准$/);
  await app.press('复制');
  await app.press(/^第六项/, 'checkbox');
  await app.press('复制');
  await expect.poll(pasted).toMatch(/^《.*》第三十九条.*六.*项/);
});
