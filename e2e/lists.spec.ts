import type { Locator } from '@playwright/test';
import { expect, labelsOf, scrollTopOf, test } from './app';
import { stored } from './database';
import { Driver } from './driver';
import { inspect } from './inspect';

async function scrollBy(list: Locator, distance: number) {
  await list.evaluate(async (element, by) => {
    element.scrollTop += by;
    await new Promise(resolve => setTimeout(resolve, 250));
  }, distance);
}

function topsOf(rows: Locator) {
  return rows.evaluateAll(elements =>
    elements.map(element => element.getBoundingClientRect().top),
  );
}

test('the jump field takes every spelling of a number', async ({
  app,
  page,
}) => {
  await app.launch('/laws/civil-code');
  for (const text of ['1077', '１０７７', '第1077条', '一千零七十七']) {
    await app.jumpTo(text);
    await expect(page).toHaveURL('/articles/civil-code-1077');
    await app.press('返回');
  }
  await app.jumpTo('离婚');
  await expect(app.shown('jump-error')).toContainText('不是条号');
});

test('the expanded Civil Code keeps a small DOM in visual order, and its place', async ({
  app,
}) => {
  await app.launch('/laws/civil-code');
  await app.press('全部展开');
  const list = app.shown('contents');
  for (const distance of [30000, 700, -400, -900])
    await scrollBy(list, distance);
  const rows = list.getByRole('button', { name: /级$/ });
  let tops: number[] = [];
  await expect(async () => {
    tops = await topsOf(rows);
    expect(tops).toEqual([...tops].sort((a, b) => a - b));
  }).toPass();
  expect(tops.length).toBeLessThan(80);

  const label = (await labelsOf(rows)).find(
    (name, index) => tops[index] > 200 && /^第[^，]+条，/.test(name),
  )!;
  const row = app.control(new RegExp(`^${label.split('，')[0]}，`));
  const before = await row.boundingBox();
  await row.click();
  await app.press('返回');
  await expect(row).toHaveAccessibleName(/当前条文/);
  await expect(row).toBeFocused();
  expect(await row.boundingBox()).toEqual(before);
});

test('a covered tree follows a change of text size and width', async ({
  app,
  page,
}) => {
  await app.launch('/laws/company');
  await app.press(/^第一章/);
  await app.press(/^第二条/);
  await app.scaleText(2);
  await page.setViewportSize({ width: 320, height: 844 });
  await app.press('返回');
  await expect(app.control(/^第一条/)).toBeVisible();
  await inspect(page, 'uncovered');
});

test('Tab walks the tree row by row, in both directions', async ({
  app,
  page,
}) => {
  await app.launch('/laws/company');
  await app.control('全部展开').press('Enter');
  const walk = async (key: string, steps: number) => {
    const seen: string[] = [];
    for (let step = 0; step < steps; step++) {
      await page.keyboard.press(key, { delay: 40 });
      seen.push(
        (await page.locator(':focus').getAttribute('aria-label'))!.split(
          '，',
        )[0],
      );
    }
    return seen;
  };
  const down = await walk('Tab', 45);
  expect([0, 1, 29, 30, 44].map(step => down[step])).toEqual([
    '第一章 总则',
    '通读',
    '第二十八条',
    '第二章 公司登记',
    '第四十一条',
  ]);
  expect(await walk('Shift+Tab', 44)).toEqual(down.slice(0, -1).reverse());
});

test('a row animates open, unless motion is reduced', async ({ app, page }) => {
  const openChapter = async () => {
    await app.press(/^第一章/);
    await expect(app.control(/^第一条/)).toBeVisible();
  };
  const animated = () =>
    page.evaluate(() => [...Reflect.get(window, 'animated')].sort());
  await page.addInitScript(() => {
    const animated = new Set();
    Object.assign(window, { animated });
    // As they are added, since a slow frame may outlast them.
    new MutationObserver(() => {
      for (const { effect } of document.getAnimations()) {
        const motion = effect as KeyframeEffect;
        const { opacity, transform } = motion.getKeyframes()[0] ?? {};
        if (motion.target?.closest('[data-scene]'))
          animated.add(opacity ?? transform);
      }
    }).observe(document, { childList: true, subtree: true });
  });
  await app.launch('/laws/company');
  await openChapter();
  await expect.poll(animated).toEqual(['0.7', 'rotate(-45deg)']);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await openChapter();
  expect(await animated()).toEqual([]);
});

for (const tab of ['法库', '搜索', '收藏', '最近']) {
  test(`each breadcrumb segment leads to its own node from ${tab}`, async ({
    app,
    page,
  }) => {
    await app.launch('/articles/civil-code-686');
    await app.press('收藏');
    await app.press(tab, 'tab');
    if (tab === '搜索') await app.search('民法典686');
    await app.press(/^(继续阅读.*)?第六百八十六条/);
    for (const segment of [
      '第一节 一般规定',
      '第十三章 保证合同',
      '第二分编 典型合同',
      '第三编 合同',
    ]) {
      await app.press(`${segment}，在目录中查看`, 'link');
      const node = app.control(new RegExp(`^${segment}，`));
      await expect(node).toHaveAttribute('aria-expanded', 'true');
      await expect(node).toBeInViewport({ ratio: 0.9 });
      await expect(app.control(tab, 'tab')).toHaveAttribute(
        'aria-selected',
        'true',
      );
      await scrollBy(app.shown('contents'), -100000);
      await app.press('继续阅读 第六百八十六条');
    }
    await app.press(/^第一节/, 'link');
    await expect(app.control(/^第六百八十六条，.*当前条文/)).toBeInViewport();
    await expect(page).toHaveURL('/laws/civil-code');
  });
}

test('results page by 50, and Back restores query, filter, pages and scroll', async ({
  app,
  page,
}) => {
  await app.launch('/search');
  await app.press('公司法', 'radio');
  await app.search('股东');
  const list = app.shown('results');
  const height = () => list.evaluate(element => element.scrollHeight);
  await expect(app.heading(/^目录/)).toBeVisible();
  const onePage = await height();
  expect(onePage).toBeLessThan(55 * 110);
  await scrollBy(list, onePage);
  await expect.poll(height).toBeGreaterThan(onePage * 1.5);
  await scrollBy(list, 1500);

  const place = await scrollTopOf(list);
  const rows = await labelsOf(app.articleRows);
  await page.mouse.click(200, 400);
  await expect(page).toHaveURL(/articles\/company-\d+$/);
  await page.goBack();
  await expect(page).toHaveURL('/search');
  await expect(app.control('搜索法条', 'textbox')).toHaveValue('股东');
  await expect(app.control(/^公司法/, 'radio')).toBeChecked();
  expect(await scrollTopOf(list)).toBe(place);
  expect(await labelsOf(app.articleRows)).toEqual(rows);

  await app.search('董事');
  await expect.poll(() => scrollTopOf(list)).toBe(0);
});

test('a citation submitted before the index has loaded still opens', async ({
  browser,
  baseURL,
}) => {
  const app = new Driver(
    await browser.newPage({ baseURL, serviceWorkers: 'block' }),
  );
  const held = new Promise<() => Promise<void>>(resolve =>
    app.page.route('**/search-index*', route =>
      resolve(() => route.continue()),
    ),
  );
  await app.launch();
  await app.search('消法55');
  await app.page.keyboard.press('Enter');
  await (
    await held
  )();
  await expect(app.heading('第五十五条')).toBeVisible();
  await app.page.close();
});

test('a mouse swipe removes one favorite, opens nothing, and leaves the others closed', async ({
  app,
  page,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem('civil_code_favorites', '[1, 2, 3]'),
  );
  await app.launch('/favorites');
  const { y } = (await app.articleRows.first().boundingBox())!;
  await page.mouse.move(300, y + 40);
  await page.mouse.down();
  await page.mouse.move(80, y + 40, { steps: 8 });
  await page.mouse.up();
  await expect(app.articleRows).toHaveCount(2);
  await app.press('撤销');
  await expect(app.articleRows).toHaveCount(3);
  for (const row of await app.articleRows.all())
    await expect(row).toBeInViewport({ ratio: 1 });
  await expect(page).toHaveURL('/favorites');
  await app.articleRows.first().click();
  await expect(page).toHaveURL(/articles/);
});

test('two tabs that each add a favorite keep both', async ({
  app,
  page,
  context,
}) => {
  await app.launch('/articles/company-1');
  await expect
    .poll(async () => (await stored(page, 'appState')).disclaimerAccepted)
    .toBe(true);
  const other = new Driver(await context.newPage());
  await other.page.goto('/articles/company-2');
  await Promise.all([app.press('收藏'), other.press('收藏')]);
  await app.press('收藏', 'tab');
  await expect(app.heading('公司法 · 2')).toBeVisible();
  await page.reload();
  await expect(app.articleRows).toHaveCount(2);
});

test('the keyboard alone searches, filters and reads, never entering a covered screen', async ({
  app,
  page,
}) => {
  await page.goto('/');
  const tabTo = async (name: RegExp) => {
    for (let step = 0; step < 40; step++) {
      await page.keyboard.press('Tab');
      const focused = page.locator(':focus');
      if (
        (await focused.count()) &&
        name.test((await focused.getAttribute('aria-label')) ?? '')
      ) {
        return expect(focused).toBeInViewport();
      }
    }
    throw new Error(`Tab never reached ${name}`);
  };
  await expect(app.heading('免责声明')).toBeVisible();
  await page.keyboard.press('Escape');
  await tabTo(/^我已了解/);
  await page.keyboard.press('Enter');
  await tabTo(/^搜索$/);
  await page.keyboard.press('Space');
  await page.keyboard.press('Tab');
  await expect(app.control('搜索法条', 'textbox')).toBeFocused();
  await page.keyboard.insertText('试用期');
  await tabTo(/^劳动合同法/);
  await page.keyboard.press('Space');
  await expect(app.heading('条文 · 8')).toBeVisible();
  await tabTo(/^第十九条/);
  await page.keyboard.press('Enter');
  await page.keyboard.press('ArrowRight');
  await expect(app.heading('第二十条')).toBeFocused();
  await expect(app.control('搜索法条', 'textbox')).toHaveCount(0);
});
