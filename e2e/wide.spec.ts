import type { Locator, Page } from '@playwright/test';
import { expect, test } from './app';
import type { Driver } from './driver';
import { inspect } from './inspect';
import { nameOf, setUp } from './settings';
import { atRest, expectKept, topWords } from './words';

const PHONE = { width: 390, height: 844 };
const UPRIGHT = { width: 820, height: 1180 };
const TABLET = { width: 1180, height: 820 };
const LAPTOP = { width: 1440, height: 900 };

test.use({ viewport: TABLET });

/** The row of the open article, in the list beside it. */
const marked = (page: Page) =>
  page.getByTestId('left-pane').getByRole('button', { name: /当前条文/ });

const title = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, level: 1, exact: true });

/** Presses Tab, or Shift and Tab, until the control has the focus. */
async function tabTo(control: Locator) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 120; presses++) {
    const key = await control.evaluate(element => {
      const focused = document.activeElement!;
      if (element === focused) return undefined;
      const position = focused.compareDocumentPosition(element);
      return position & Node.DOCUMENT_POSITION_FOLLOWING ? 'Tab' : 'Shift+Tab';
    });
    if (!key) return;
    await control.page().keyboard.press(key);
  }
  throw new Error(`The keyboard does not reach ${control}`);
}

const HANDS = {
  touch: (control: Locator) => control.tap(),
  async keyboard(control: Locator) {
    await tabTo(control);
    await control.page().keyboard.press('Enter');
  },
};

for (const viewport of [UPRIGHT, TABLET, LAPTOP]) {
  for (const [hand, operate] of Object.entries(HANDS)) {
    for (const scale of [1, 2]) {
      const setting = { ...viewport, colorScheme: 'dark', scale } as const;
      test(`the main jobs by ${hand}: ${nameOf(setting)}`, async ({
        app,
        page,
      }) => {
        await setUp(app, setting);
        const press: Driver['press'] = (name, role) =>
          operate(app.control(name, role).last());
        const fill = async (field: Locator, text: string) => {
          await (hand === 'touch' ? field.tap() : tabTo(field));
          await page.keyboard.press('Control+A');
          await page.keyboard.type(text);
          await page.keyboard.press('Enter');
        };
        const isWide = scale === 1 || viewport === LAPTOP;

        await page.goto('/');
        await press('我已了解');
        await press(/^劳动合同法，/);
        await press(/^第一章 总则/);
        await press(/^第二条，/);
        await press('下一条');
        await press('收藏');
        await expect(title(page, '第三条')).toBeVisible();
        await expect(marked(page)).toHaveCount(isWide ? 1 : 0);
        await inspect(page, 'reading');
        await press('从本条起通读');
        await expect(page).toHaveURL('/read/labor-contract-3');
        await inspect(page, '通读');

        await page.goto('/search');
        await fill(app.control('搜索法条', 'textbox'), '担保法第19条');
        await press(/^对照新旧条文/);
        await expect(app.shown('successor').getByTestId('removed')).toHaveText(
          '连带责任',
        );
        await inspect(page, 'comparing');

        await press('收藏', 'tab');
        await press(/^第三条，/);
        await expect(title(page, '第三条')).toBeVisible();
        await press('法库', 'tab');
        await press(/^继续阅读，/);
        await expect(page).toHaveURL('/articles/labor-contract-3');
      });
    }
  }
}

test('a phone on its side keeps one pane', async ({ app, page }) => {
  await page.setViewportSize({ width: 932, height: 430 });
  await app.launch('/articles/company-5');
  await expect(title(page, '第五条')).toBeVisible();
  await expect(app.shown('contents')).toHaveCount(0);
});

test('a keyboard on the screen leaves both panes', async ({ app, page }) => {
  await app.launch('/articles/company-1');
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 400 });
    visualViewport!.dispatchEvent(new Event('resize'));
  });
  await app.press('下一条');
  await expect(marked(page)).toHaveText(/^2 /);
});

test('Contents marks the open article, and follows page turns and scrolling', async ({
  app,
  page,
}) => {
  await app.launch('/articles/civil-code-701');
  await expect(marked(page)).toHaveText('701 保证人的抗辩权');
  for (let turns = 0; turns < 25; turns++)
    await page.keyboard.press('ArrowRight');
  await expect(marked(page)).toHaveText(/^726 /);
  await expect(marked(page)).toBeInViewport({ ratio: 0.5 });

  await app.press('从本条起通读');
  await atRest(app.shown('scroll'));
  await app.shown('scroll').evaluate(view => (view.scrollTop += 9000));
  await expect(page).not.toHaveURL(/726/);
  await atRest(app.shown('scroll'));
  await expect(async () => {
    const number = page.url().replace(/.*-/, '');
    await expect(marked(page)).toHaveText(new RegExp(`^${number} `), {
      timeout: 500,
    });
  }).toPass();
  await expect(marked(page)).toBeInViewport({ ratio: 0.5 });
});

test('a row replaces the open article, so Back and a reload mean what they do on a phone', async ({
  app,
  page,
}) => {
  await app.launch('/');
  await app.press(/^公司法，/);
  await app.press(/^第一章 总则/);
  await app.press(/^第二条，/);
  await app.doubleTap(app.control(/^第四条，/));
  await expect(page).toHaveURL('/articles/company-4');
  await page.goBack();
  await expect(page).toHaveURL('/laws/company');
  await expect(app.shown('resume')).toContainText(/继续阅读\s公司法 · 第四条/);
  await page.goForward();
  await expect(title(page, '第四条')).toBeVisible();
  await page.reload();
  await expect(marked(page)).toHaveText(/^4 /);
  await app.shown('left-pane').getByRole('button', { name: '返回' }).click();
  await expect(page).toHaveURL('/');
});

test('a breadcrumb shows Contents beside the article, which stays open', async ({
  app,
  page,
}) => {
  await app.launch('/search');
  await app.search('劳动合同法 试用期');
  await app.articleRows.first().click();
  await app.press('下一条');
  await expect(page).toHaveURL('/articles/labor-contract-20');
  await app.press(/^第二章.*在目录中查看/, 'link');
  await expect(app.shown('contents')).toBeVisible();
  await expect(marked(page)).toHaveText(/^20 /);
  await expect(title(page, '第二十条')).toBeVisible();
  await page.goBack();
  await expect(app.shown('results')).toBeVisible();
  await expect(title(page, '第二十条')).toBeVisible();
});

test.describe('keys', () => {
  test('/ goes to Search, the arrows go through its results, and none acts in a field', async ({
    app,
    page,
  }) => {
    const field = app.control('搜索法条', 'textbox');
    await app.launch('/articles/company-5');
    await page.keyboard.press('/');
    await expect(field).toBeFocused();
    await page.keyboard.type('民法典第5条、第9条、第7条');
    await page.keyboard.press('Enter');
    await expect(app.articleRows).toHaveCount(3);
    await expect(field).not.toBeFocused();
    for (const [key, label] of [
      ['ArrowDown', '第五条'],
      ['ArrowDown', '第九条'],
      ['ArrowDown', '第七条'],
      ['ArrowUp', '第九条'],
      ['ArrowRight', '第十条'],
    ]) {
      await page.keyboard.press(key);
      await expect(title(page, label)).toBeVisible();
    }

    await page.keyboard.press('/');
    await expect(field).toBeFocused();
    for (const key of ['ArrowLeft', 'ArrowUp', 'ArrowDown', 'End', '/'])
      await page.keyboard.press(key);
    await expect(field).toHaveValue(/第7条\/$/);
    await expect(title(page, '第十条')).toBeVisible();
  });

  test('on a phone’s width ↓ moves the focus and opens nothing, and / leaves the article', async ({
    app,
    page,
  }) => {
    await page.setViewportSize(PHONE);
    await app.launch('/search');
    await app.search('试用期');
    await page.keyboard.press('Enter');
    await expect(app.articleRows.first()).toBeVisible();
    await page.keyboard.press('ArrowDown');
    await expect(page.locator('[data-row]:focus')).toHaveCount(1);
    await expect(page).toHaveURL('/search');
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL(/articles/);
    await page.keyboard.press('/');
    await expect(app.control('搜索法条', 'textbox')).toBeFocused();
  });

  test('↓ goes through a judgment’s citations, past one that opens a set, and a page turn brings its row into view', async ({
    app,
    page,
  }) => {
    const numbers = Array.from({ length: 20 }, (_, at) => `第${at + 578}条`);
    await app.launch('/search');
    await app.search(
      `本院认为，依照《中华人民共和国合同法》第五十二条、第一百零七条，《中华人民共和国民法典》${numbers.join('、')}之规定，判决如下。`,
    );
    await expect(app.shown('results')).toContainText('第五百七十八条');
    await page.evaluate(() => (document.activeElement as HTMLElement).blur());
    await page.keyboard.press('ArrowDown');
    await expect(page).toHaveURL(/sets/);
    await page.keyboard.press('ArrowDown');
    await expect(title(page, '第五百七十七条')).toBeVisible();
    for (let turns = 0; turns < 15; turns++)
      await page.keyboard.press('ArrowRight');
    await expect(marked(page)).toContainText('第五百九十二条');
    await expect(marked(page)).toBeInViewport({ ratio: 0.5 });
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await expect(title(page, '第五百九十三条')).toBeFocused();
  });

  test('Recent keeps its order while ↓ goes through it', async ({
    app,
    page,
  }) => {
    await app.launch('/articles/company-1');
    await app.press('下一条');
    await app.press('下一条');
    await app.press('最近', 'tab');
    await expect(app.articleRows).toHaveCount(3);
    for (const label of ['第三条', '第二条', '第一条']) {
      await page.keyboard.press('ArrowDown');
      await expect(title(page, label)).toBeVisible();
    }
    await expect(app.articleRows.last()).toHaveAccessibleName(
      /^第一条，当前条文/,
    );
  });

  test('Escape closes a sheet or 查找, and returns the focus', async ({
    app,
    page,
  }) => {
    await app.launch('/read/company-20');
    await HANDS.keyboard(app.control('字号'));
    expect(
      (await app.control('字号', 'dialog').getByRole('heading').boundingBox())!
        .y,
    ).toBeLessThan(200);
    await page.keyboard.press('Escape');
    await expect(app.control('字号')).toBeFocused();

    const field = app.control('查找字词', 'searchbox');
    await HANDS.keyboard(app.control('查找'));
    await page.keyboard.type('股东');
    await field.dispatchEvent('keydown', { key: 'Escape', isComposing: true });
    await expect(field).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(app.control('查找')).toBeFocused();

    await page.keyboard.press('Enter');
    await page.keyboard.type('股东');
    await HANDS.keyboard(app.control('下一处'));
    await page.keyboard.press('Escape');
    await expect(app.control('查找')).toBeFocused();
  });
});

interface Scene {
  path: string;
  /** The view whose first words must stay. */
  view?: string;
  prepare?(app: Driver): Promise<unknown>;
  /** What else must hold after each crossing. */
  check?(app: Driver): Promise<unknown>;
}

const readMany = async (app: Driver, tab: string) => {
  for (let count = 0; count < 24; count++) {
    await app.press('收藏');
    await app.press('下一条');
  }
  await app.press(tab, 'tab');
};

async function expectAtTop(view: Locator, element: Locator) {
  await atRest(view);
  const [edge, box] = [await view.boundingBox(), await element.boundingBox()];
  expect(Math.abs(box!.y - edge!.y)).toBeLessThan(32);
}

const SCENES: Record<string, Scene> = {
  Library: {
    path: '/',
    prepare: app => app.press('免责声明'),
    check: app => expect(app.heading('免责声明')).toBeVisible(),
  },
  // Its rows change their words.
  Contents: {
    path: '/laws/civil-code',
    async prepare(app) {
      await app.press('全部展开');
      await app.control(/^第八条，/).evaluate(row => row.scrollIntoView());
    },
    check: app => expectAtTop(app.shown('contents'), app.control(/^第八条，/)),
  },
  'the jump field': {
    path: '/laws/company',
    prepare: app => app.control('条号', 'textbox').fill('18'),
    check: app => expect(app.control('条号', 'textbox')).toHaveValue('18'),
  },
  'Law Info': {
    path: '/laws/company/about',
    check: app => expect(app.heading('关于此版本')).toBeVisible(),
  },
  Search: {
    path: '/search',
    view: 'results',
    prepare: app => app.search('合同'),
    async check(app) {
      await expect(app.control('搜索法条', 'textbox')).toHaveValue('合同');
      await expect(app.control('搜索法条', 'textbox')).toBeFocused();
    },
  },
  Favorites: {
    path: '/articles/company-1',
    view: 'favorites',
    prepare: app => readMany(app, '收藏'),
  },
  Recent: {
    path: '/articles/company-1',
    view: 'recent',
    prepare: app => readMany(app, '最近'),
  },
  'the Reader': {
    path: '/articles/consumer-rights-55',
    view: 'article',
    prepare: app => app.press('下一条'),
    check: app => expect(app.heading('第五十六条')).toBeAttached(),
  },
  通读: {
    path: '/read/company-100',
    view: 'scroll',
    async prepare(app) {
      await app.press('选择');
      await app.press(/第一百条/, 'checkbox');
    },
    check: app => expect(app.heading('已选 1 条')).toBeVisible(),
  },
  查找: {
    path: '/read/company-100',
    async prepare(app) {
      await app.press('查找');
      await app.control('查找字词', 'searchbox').fill('日内');
    },
    async check(app) {
      await expect(app.control('查找字词', 'searchbox')).toHaveValue('日内');
      await expect(app.shown('currentMatch').first()).toBeInViewport();
    },
  },
  'a set': {
    path: '/sets/company-162,178,189,210,265',
    view: 'scroll',
    check: app => expect(app.heading('共 5 条')).toBeVisible(),
  },
  'a comparison': {
    path: '/earlier/company-2018-141',
    async prepare(app) {
      await app.press('下一条');
      await app.page.setViewportSize(PHONE);
      await atRest(app.shown('comparison'));
      await app.page
        .getByText(/^（三）/)
        .last()
        .evaluate(item => item.scrollIntoView());
      await atRest(app.shown('comparison'));
    },
    check: app =>
      expectAtTop(
        app.shown('comparison'),
        app.page.getByText(/^（三）/).last(),
      ),
  },
};

for (const [name, { path, view, prepare, check }] of Object.entries(SCENES)) {
  test(`${name} loses nothing across the threshold`, async ({ app, page }) => {
    // Low, so that every view has something to scroll.
    const wide = { width: 1180, height: 500 };
    await page.setViewportSize(wide);
    await app.launch(path);
    await prepare?.(app);
    const scroller = view && app.shown(view);
    if (scroller) {
      await atRest(scroller);
      await scroller.evaluate(element => (element.scrollTop += 300));
    }
    const words = scroller && (await topWords(scroller));
    await page.waitForTimeout(500);
    const address = page.url();
    const screens = await page.locator('[data-scene]:has(h1)').elementHandles();

    for (const size of [PHONE, wide, PHONE, wide]) {
      await page.setViewportSize(size);
      await expect(page.getByTestId('left-pane').first()).toBeAttached({
        attached: size === wide,
      });
      if (words) await expectKept(scroller, words, `${size.width} px`);
      await check?.(app);
      expect(page.url()).toBe(address);
    }
    for (const screen of screens)
      expect(await screen.evaluate(element => element.isConnected)).toBe(true);
  });
}
