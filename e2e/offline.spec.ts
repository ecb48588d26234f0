import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test as appTest } from './app';
import { Driver } from './driver';
import { hostSite } from './site';

const ARTICLE = 'articles/labor-contract-39';

const test = appTest.extend<
  { site: Awaited<ReturnType<typeof hostSite>> },
  { subPathBuild: string }
>({
  subPathBuild: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
    async ({}, provide) => {
      const dir = mkdtempSync(join(tmpdir(), 'sub-path-'));
      execFileSync(
        'npx',
        ['vite', 'build', '--logLevel=error', '--outDir', dir],
        {
          // It ends in the name of a route, which the app must not mistake for one.
          env: { ...process.env, BASE_PATH: 'apps/laws' },
        },
      );
      await provide(dir);
      rmSync(dir, { recursive: true });
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  site: async ({ subPathBuild }, provide, testInfo) => {
    const dir = testInfo.outputPath('site');
    cpSync(subPathBuild, dir, { recursive: true });
    const site = await hostSite(dir, '/apps/laws/');
    await provide(site);
    site.stop();
    rmSync(dir, { recursive: true });
  },
});

const entryScript = (page: Page) => page.locator('script[src]');

async function visitOnce(app: Driver, address: string) {
  const { page } = app;
  await app.launch(address);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

async function expectSearchToWork(app: Driver) {
  await app.search('试用期');
  await expect(app.control(/第十九条/).first()).toBeVisible();
}

async function expectEveryAddressToLoad(app: Driver, base: string) {
  const { page } = app;
  const headings = {
    '': '法库',
    favorites: '收藏',
    recent: '最近阅读',
    'laws/company': /公司法/,
    'laws/company/about': '关于此版本',
    'articles/civil-code-1077': '第一千零七十七条',
    'no/such/page': '未找到该页面',
    search: '搜索',
  };
  for (const [path, name] of Object.entries(headings)) {
    await page.goto(base + path);
    await expect(app.heading(name)).toBeVisible();
  }
  await expectSearchToWork(app);
  const fonts = await page.evaluate(() =>
    Promise.all(
      [...document.fonts].map(async font => (await font.load()).status),
    ),
  );
  expect(fonts).toEqual(['loaded', 'loaded']);
}

async function downloadUpdate(page: Page) {
  await page.evaluate(
    async () => void (await (await navigator.serviceWorker.ready).update()),
  );
  await expect
    .poll(() =>
      page.evaluate(
        async () => (await navigator.serviceWorker.ready).waiting?.state,
      ),
    )
    .toBe('installed');
}

test('after one visit, every address loads with the network off', async ({
  app,
  context,
  baseURL,
}) => {
  await visitOnce(app, `/${ARTICLE}`);
  await context.setOffline(true);
  await expectEveryAddressToLoad(app, `${baseURL}/`);
});

test('the policy stops inline scripts, inline styles and other origins', async ({
  page,
  baseURL,
}) => {
  await page.goto('/');
  const otherOrigin = baseURL!.replace('127.0.0.1', 'localhost');
  const violations = await page.evaluateHandle(otherOrigin => {
    const seen: string[] = [];
    addEventListener('securitypolicyviolation', event =>
      seen.push(event.effectiveDirective),
    );
    const add = (tag: string, textContent: string) =>
      document.head.append(
        Object.assign(document.createElement(tag), { textContent }),
      );
    add('script', 'document.title = "changed"');
    add('style', 'body { display: none }');
    fetch(otherOrigin).catch(() => {});
    return seen;
  }, otherOrigin);
  await expect
    .poll(async () => (await violations.jsonValue()).sort())
    .toEqual(['connect-src', 'script-src-elem', 'style-src-elem']);
});

test('it asks the browser to keep its storage at the first favorite, and not before', async ({
  app,
}) => {
  await app.page.addInitScript(() => {
    navigator.storage.persist = async () => {
      sessionStorage.setItem('asked', 'yes');
      return true;
    };
  });
  const asked = () => app.page.evaluate(() => sessionStorage.getItem('asked'));
  await visitOnce(app, `/${ARTICLE}`);
  expect(await asked()).toBeNull();
  await app.press('收藏');
  await expect.poll(asked).toBe('yes');
});

test('it runs online in a browser without service workers', async ({ app }) => {
  await app.page.addInitScript(() =>
    Reflect.deleteProperty(Navigator.prototype, 'serviceWorker'),
  );
  await app.launch();
  await expect(app.page.getByText('需联网使用')).toBeVisible();
  await expectSearchToWork(app);
});

test.describe('under a sub-path', () => {
  test.use({
    baseURL: ({ site }, provide) => provide(new URL(site.url).origin),
  });

  test('it keeps its addresses there, and works once the host is gone', async ({
    app,
    site,
  }) => {
    const { page } = app;
    await visitOnce(app, site.url + ARTICLE);
    site.stop();
    await app.press('下一条');
    await expect(page).toHaveURL(`${site.url}articles/labor-contract-40`);
    await expectSearchToWork(app);
    await expectEveryAddressToLoad(app, site.url);
  });

  test('an offline copy that a failed request left incomplete is mentioned and retried', async ({
    app,
    site,
  }) => {
    const { page } = app;
    site.failing.push('search-index');
    await app.launch(site.url);
    await expect(page.getByText('离线副本未存全')).toBeVisible();
    site.failing.pop();
    await expect(page.getByText('全部离线可读')).toBeVisible({
      timeout: 60_000,
    });
    site.stop();
    await page.reload();
    await expectSearchToWork(app);
  });

  test('an offline copy that was deleted is saved again', async ({
    app,
    site,
  }) => {
    const { page } = app;
    await visitOnce(app, site.url);
    await page.evaluate(async () => caches.delete((await caches.keys())[0]!));
    site.failing.push('search-index');
    for (let visit = 0; visit < 2; visit++) {
      const failure = page.waitForEvent('console', line =>
        line.text().includes('offline copy failed'),
      );
      await page.reload();
      await failure;
      await expect(page.getByText('离线副本未存全')).toBeVisible();
    }
    site.failing.pop();
    await expect(page.getByText('全部离线可读')).toBeVisible({
      timeout: 60_000,
    });
    site.stop();
    await page.reload();
    await expectSearchToWork(app);
  });

  test('Chromium can install it', async ({
    playwright,
    launchOptions,
    site,
  }, testInfo) => {
    // An ordinary test context is incognito, where nothing can be installed.
    const profile = await playwright.chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      launchOptions,
    );
    const page = await profile.newPage();
    await visitOnce(new Driver(page), site.url + ARTICLE);
    const devTools = await profile.newCDPSession(page);
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    expect(await devTools.send('Page.getAppManifest')).toMatchObject({
      errors: [],
      manifest: { name: '离线法条', startUrl: site.url, scope: site.url },
    });
    await profile.close();
  });

  test('a new version leaves open tabs alone, then takes over with the records intact', async ({
    app,
    context,
    site,
  }) => {
    const { page } = app;
    await visitOnce(app, site.url + ARTICLE);
    await app.press('收藏');

    site.releaseNextVersion();
    await downloadUpdate(page);
    site.stop();
    const secondTab = await context.newPage();
    await secondTab.goto(site.url + ARTICLE);
    await expect(new Driver(secondTab).control('取消收藏')).toBeVisible();
    await secondTab.close();

    // The search index is loaded only now, by its old name.
    await expectSearchToWork(app);
    await expect(entryScript(page)).not.toHaveAttribute('src', /next-/);

    await page.goto(site.url + ARTICLE, { waitUntil: 'commit' });
    await expect(entryScript(page)).toHaveAttribute('src', /next-/);
    await expect(app.control('取消收藏')).toBeVisible();
    await expectSearchToWork(app);

    const cached = await page.evaluate(async () => {
      const [name] = await caches.keys();
      return (await (await caches.open(name)).keys()).map(({ url }) => url);
    });
    expect(cached.filter(url => /assets\/(?!next-)/.test(url))).toEqual([]);
  });
});
