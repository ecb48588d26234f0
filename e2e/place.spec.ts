import type { Locator } from '@playwright/test';
import fc from 'fast-check';
import { expect, scrollTopOf, test } from './app';
import { stored } from './database';
import type { Driver } from './driver';
import { atRest, expectKept, topWords } from './words';

const SEED = Number(process.env.SEED ?? 734);
const ROUNDS = Number(process.env.ROUNDS ?? 2);
const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

async function resizeText(app: Driver, way: '放大' | '缩小', steps: number) {
  await app.press('字号');
  for (let step = 0; step < steps; step++) await app.press(`${way}字号`);
  await app.press('关闭');
}

async function scrollBy(view: Locator, distance: number) {
  await atRest(view);
  await view.evaluate((element, by) => (element.scrollTop += by), distance);
  await atRest(view);
}

async function bringToTop(view: Locator, words: string) {
  await atRest(view);
  await view
    .getByText(words)
    .first()
    .evaluate(element => element.scrollIntoView());
  const top = await topWords(view);
  expect(top.text).toBe(words);
  return top;
}

/** Presses the first of these controls that is wholly in view, so that nothing scrolls. */
async function pressInView(view: Locator, controls: Locator) {
  const edge = (await view.boundingBox())!;
  for (const control of await controls.all()) {
    const { x, y } = (await control.boundingBox())!;
    if (y > edge.y + 60 && y < edge.y + edge.height - 30)
      return view.page().mouse.click(x + 40, y + 20);
  }
  throw new Error('None is in view');
}

/** Each opens its view, and says how far to scroll. */
const VIEWS = {
  async contents(app: Driver, pick: number) {
    await app.page.goto('/laws/civil-code');
    await app.press('全部展开');
    return 300 + (pick % 80000);
  },
  async results(app: Driver, pick: number) {
    await app.page.goto('/search');
    await app.search(['合同', '日内', '股东'][pick % 3]);
    await expect(app.shown('results')).toBeVisible();
    return 3000 + (pick % 1500);
  },
  async article(app: Driver, pick: number) {
    const long = ['consumer-rights-56', 'company-162', 'company-189'];
    await app.page.goto(`/articles/${long[pick % 3]}`);
    return 150 + (pick % 250);
  },
  async scroll(app: Driver, pick: number) {
    await app.page.goto(`/read/civil-code-${10 + (pick % 1240)}`);
    return (pick % 1999) - 1000;
  },
};

for (const [name, open] of Object.entries(VIEWS)) {
  test(`random places in ${name} keep their words at the top`, async ({
    app,
    page,
  }) => {
    test.setTimeout(60000 * ROUNDS);
    await app.launch();
    const view = app.shown(name);
    const hasAa = name === 'article' || name === 'scroll';
    const picks = fc.sample(fc.noBias(fc.nat()), {
      seed: SEED,
      numRuns: ROUNDS,
    });
    for (const pick of picks) {
      await scrollBy(view, await open(app, pick));
      const words = await topWords(view);
      const after = async (step: string, act: () => Promise<unknown>) => {
        await act();
        await expectKept(view, words, `${step} (${pick})`);
      };

      await after('rotating', () => page.setViewportSize(LANDSCAPE));
      await after('rotating back', () => page.setViewportSize(PORTRAIT));
      if (hasAa) await after('Aa', () => resizeText(app, '放大', 4));
      await after('Back, with the screen turned meanwhile', async () => {
        if (hasAa) await app.press('最近', 'tab');
        else await pressInView(view, app.articleRows);
        if (!hasAa) await resizeText(app, '放大', 4);
        await page.setViewportSize(LANDSCAPE);
        await page.goBack();
      });
      await after('rotating back', () => page.setViewportSize(PORTRAIT));
      if (name === 'scroll') await after('a reload', () => page.reload());
      if (!hasAa) await pressInView(view, app.articleRows);
      await resizeText(app, '缩小', 4);
      await after('Aa back', async () => hasAa || app.press('返回'));
    }
  });
}

test('Contents stays at 734 and under its chapter when rotated', async ({
  app,
  page,
}) => {
  await app.launch('/laws/civil-code');
  for (const isExpanded of [false, true]) {
    await page.setViewportSize(PORTRAIT);
    await scrollBy(app.shown('contents'), -1e6);
    if (isExpanded) await app.press('全部展开');
    await app.jumpTo('734');
    await app.press(/^第十四章/, 'link');
    await page.setViewportSize(LANDSCAPE);
    await atRest(app.shown('contents'));
    await expect(app.control(/^第七百三十四条，/)).toBeInViewport({ ratio: 1 });
    await expect(app.shown('pinned-heading')).toHaveText('第十四章 租赁合同');
  }
});

test('an item at the top of the Reader stays there through Aa', async ({
  app,
}) => {
  await app.launch('/articles/consumer-rights-56');
  const view = app.shown('article');
  const words = await bringToTop(view, '（一）');
  await resizeText(app, '放大', 4);
  await expectKept(view, words, 'Aa');
});

test('通读 comes back to an item, or a heading, after a reload and from the Library', async ({
  app,
  page,
}) => {
  await app.launch('/read/consumer-rights-56');
  const view = app.shown('scroll');
  for (const [text, key] of [
    ['（七）', 'character'],
    ['第八章', 'nodeId'],
  ]) {
    if (key === 'nodeId') await page.goto('/read/consumer-rights-61');
    const words = await bringToTop(view, text);
    await expect
      .poll(async () => (await stored(page, 'scrollPlaces'))[0])
      .toHaveProperty(key);
    await page.reload();
    await expectKept(view, words, 'a reload');
    await page.goto('/');
    await app.press(/^继续阅读/);
    await expectKept(view, words, '继续阅读');
  }
});

test('查找 shows every match whole, at 320 px and twice the text', async ({
  app,
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 640 });
  await app.scaleText(2);
  await app.launch('/read/company-1');
  await app.press('查找');
  await app.control('查找字词', 'searchbox').fill('日内');
  await expect(app.heading('1 / 38 处')).toBeVisible();
  for (const way of ['下一处', '上一处']) {
    for (let step = 0; step < 38; step++) {
      await app.press(way);
      await expect(app.shown('currentMatch')).toBeInViewport({ ratio: 1 });
    }
  }
});

test('a new search straight after a long scroll shows its results from the top', async ({
  app,
  page,
}) => {
  await app.launch('/search');
  const view = app.shown('results');
  const field = app.control('搜索法条', 'textbox');
  for (const isCleared of [true, false]) {
    await app.search('合同');
    await expect(app.heading(/^法律/)).toBeVisible();
    while ((await scrollTopOf(view)) < 200 * 88) await scrollBy(view, 4000);
    if (isCleared) await app.press('清除输入');
    await field.fill('遗嘱');
    await page.keyboard.press('Enter');
    await expect(view).toContainText('遗嘱');
    expect(await scrollTopOf(view)).toBe(0);
    await expect(app.articleRows.first()).toBeInViewport();
  }
});

test('通读 ends with room for its last article to reach the top, in any window', async ({
  app,
  page,
}) => {
  await app.launch('/read/consumer-rights-63');
  const view = app.shown('scroll');
  for (const size of [PORTRAIT, LANDSCAPE, { width: 1280, height: 800 }]) {
    await page.setViewportSize(size);
    await scrollBy(view, 1e6);
    const stillShown = await view.evaluate(list => {
      const footer = list.firstElementChild!.lastElementChild!;
      return list.clientHeight - footer.clientHeight;
    });
    expect(stillShown).toBe(48);
  }
});
