import type { Locator } from '@playwright/test';
import { expect, test } from './app';
import type { Driver } from './driver';
import { inspect } from './inspect';
import { nameOf, setUp } from './settings';
import { expectKept, topWords } from './words';

interface Row {
  title: string;
  top: number;
  bottom: number;
}

/** The rows in view in each of the next frames, measured from the list's top edge. */
function film(list: Locator, frames: number): Promise<Row[][]> {
  return list.evaluate(async (element, frames) => {
    const shots = [];
    while (shots.length < frames) {
      await new Promise(requestAnimationFrame);
      const edge = element.getBoundingClientRect();
      const rows = [...element.querySelectorAll('h2')].map(heading => {
        const box = heading.closest('[style*="top:"]')!.getBoundingClientRect();
        const [top, bottom] = [box.top - edge.top, box.bottom - edge.top];
        return { title: heading.textContent!, top, bottom };
      });
      shots.push(
        rows
          .filter(({ top, bottom }) => bottom > 2 && top < edge.height)
          .sort((a, b) => a.top - b.top),
      );
    }
    return shots;
  }, frames);
}

async function topRow(app: Driver) {
  const row = (await film(app.shown('scroll'), 3))[2]![0];
  return row && { ...row, share: -row.top / (row.bottom - row.top) };
}

async function expectAtTop(app: Driver, title: string, share = 0) {
  await expect
    .poll(() => topRow(app))
    .toMatchObject({ title, share: expect.closeTo(share, 1.5) });
}

async function scrollTo(app: Driver, title: string, share = 0) {
  await app.heading(title).evaluate((heading, share) => {
    const list = heading.closest('[data-testid=scroll]')!;
    const row = heading.closest('[style*="top:"]')!.getBoundingClientRect();
    list.scrollTop +=
      row.top + share * row.height - list.getBoundingClientRect().top;
  }, share);
  await expectAtTop(app, title, share);
}

for (const scale of [1, 3.5]) {
  test.describe(`at ${scale} times the text`, () => {
    test.beforeEach(({ app }) => app.scaleText(scale));

    test('the scroll opens at its article and stays there, from the first frame', async ({
      app,
      page,
    }) => {
      await app.launch();
      for (const [id, title] of [
        ['civil-code-1', '第一条'],
        ['civil-code-600', '第六百条'],
        ['civil-code-1200', '第一千二百条'],
        ['civil-code-1260', '第一千二百六十条'],
        ['consumer-rights-57', '第五十七条'],
      ]) {
        await page.goto(`/articles/${id}`);
        const filming = film(app.shown('scroll'), 25);
        await app.press('从本条起通读');
        for (const [first] of await filming) {
          expect(first).toMatchObject({ title, top: expect.closeTo(0, -0.3) });
        }
      }
    });

    // The longest article of all is the Consumer Law's 56th.
    for (const [id, direction] of [
      ['consumer-rights-63', 1],
      ['civil-code-1090', 1],
      ['civil-code-1075', -1],
    ] as const) {
      test(`the text follows a finger ${direction > 0 ? 'back' : 'on'} from ${id}`, async ({
        app,
        page,
      }) => {
        await app.launch(`/read/${id}`);
        const list = app.shown('scroll');
        const touch = await page.context().newCDPSession(page);
        const finger = (type: 'touchStart' | 'touchMove', travel: number) =>
          touch.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: [{ x: 8, y: 450 + direction * travel }],
          });
        await finger('touchStart', 0);
        await finger('touchMove', 30);
        let before = (await film(list, 10)).pop()!;
        const passed = new Set<string>();
        // The finger runs on past the screen's edge, so no fling blurs the distance.
        const stride = 150 * scale;
        for (let step = 1; passed.size < 12; step++) {
          await finger('touchMove', 30 + step * stride);
          const frames = await film(list, 3);
          for (const rows of frames) expect(rows[0]!.top).toBeLessThan(3);
          const after = frames.pop()!;
          const moves = after.flatMap(({ title, top }) =>
            before.filter(row => row.title === title).map(row => top - row.top),
          );
          expect(Math.abs(moves[0]! - direction * stride)).toBeLessThan(2);
          passed.add(after[0]!.title);
          before = after;
        }
      });
    }

    test('查找 brings each match into view', async ({ app }) => {
      await app.launch('/read/civil-code-144');
      await app.press('查找');
      await app.control('查找字词', 'searchbox').fill('三十日内');
      const count = app.heading(/ 处$/);
      await expect(count).toHaveText(/^1 \//);
      const total = Number((await count.innerText()).split('/')[1]);
      for (let nth = total; nth >= 1; nth--) {
        await app.press('上一处');
        await expect(count).toHaveText(`${nth} / ${total} 处`);
        await expect(app.shown('currentMatch').first()).toBeInViewport({
          ratio: 1,
        });
      }
    });

    test('查找 shows text, captions and labels, and closing it returns to the place', async ({
      app,
      page,
    }) => {
      await app.launch('/read/civil-code-152');
      await expectAtTop(app, '第一百五十二条');
      await scrollTo(app, '第一百五十二条', 0.3);
      for (const words of [
        '离婚登记',
        '撤销权的消灭',
        '表见代理',
        '第一百七十二条',
        '第二十条',
      ]) {
        await app.press('查找');
        await app.control('查找字词', 'searchbox').fill(words);
        await expect(app.shown('currentMatch')).toHaveText(words);
        await expect(app.shown('currentMatch')).toBeInViewport({ ratio: 1 });
        await app.press('关闭查找');
        await expectAtTop(app, '第一百五十二条', 0.3);
      }
      await scrollTo(app, '第一百五十二条', 0.5);
      await expect(page).toHaveURL('/read/civil-code-152');
      await scrollTo(app, '第一百五十三条');
      await expect(page).toHaveURL('/read/civil-code-153');
    });
  });
}

test('the place survives a size, rotation, a preview, Back, a tab, a reload and a restart', async ({
  app,
  page,
}) => {
  await app.launch('/read/labor-contract-45');
  await expectAtTop(app, '第四十五条');
  await scrollTo(app, '第四十六条', 0.2);
  const words = await topWords(app.shown('scroll'));
  const expectStill = () => expectKept(app.shown('scroll'), words, 'a step');

  await app.press('字号');
  for (const step of ['放大', '放大', '放大', '缩小'])
    await app.press(`${step}字号`);
  await app.press('关闭');
  await expectStill();
  for (const scale of [3.5, 1]) {
    await app.scaleText(scale);
    await expectStill();
  }
  await page.setViewportSize({ width: 844, height: 390 });
  await expectStill();

  await app.press('第三十六条', 'link');
  await app.press('关闭');
  await expectStill();
  await app.press('第三十六条', 'link');
  await app.press('打开第三十六条');
  await page.setViewportSize({ width: 390, height: 844 });
  await app.press('字号');
  await app.press('缩小字号');
  await app.press('关闭');
  await app.press('返回');
  await expectStill();
  await app.press('最近', 'tab');
  await app.press('法库', 'tab');
  await expectStill();

  await expect(page).toHaveURL('/read/labor-contract-46');
  await page.reload();
  await expectStill();
  await page.goto('/articles/labor-contract-87');
  await app.press('法库', 'tab');
  await app.press(/^接着通读/);
  await expectStill();
});

test.describe(() => {
  // Chromium's renderer sometimes stops under these leaps; see docs/lists.md.
  test.describe.configure({ retries: 2 });

  test('DOM and heap are no larger at the end of the Civil Code than near its start', async ({
    app,
    page,
  }) => {
    await app.launch('/read/civil-code-1');
    await expectAtTop(app, '第一条');
    const session = await page.context().newCDPSession(page);
    async function sizeAfter(leaps: number) {
      await app.shown('scroll').evaluate(async (list, leaps) => {
        for (let frame = 0; frame < 2 * leaps; frame++) {
          if (frame % 2 === 0) list.scrollTop += 1500;
          await new Promise(requestAnimationFrame);
        }
      }, leaps);
      await session.send('HeapProfiler.collectGarbage');
      const { nodes } = await session.send('Memory.getDOMCounters');
      const { usedSize } = await session.send('Runtime.getHeapUsage');
      return { nodes, usedSize };
    }
    const early = await sizeAfter(30);
    const late = await sizeAfter(210);
    await expect(page.getByText('全文完')).toBeInViewport();
    expect(late.nodes).toBeLessThan(1.3 * early.nodes);
    expect(late.usedSize).toBeLessThan(1.3 * early.usedSize);
  });
});

test('a keyboard enters the list where it shows, leaves it, and selects', async ({
  app,
  page,
}) => {
  await app.launch('/read/civil-code-600');
  await expectAtTop(app, '第六百条');
  const keys = async (...names: string[]) => {
    for (const name of names) await page.keyboard.press(name);
  };
  await app.control('选择').focus();
  await keys('Tab', 'Tab', 'Tab');
  await expect(app.control(/^第六百条，/, 'link')).toBeFocused();
  await keys('Escape', 'Shift+Tab', 'Shift+Tab', 'Enter');
  await expect(app.heading('已选 0 条')).toBeVisible();
  await app.shown('scroll').focus();
  const tick = app.control('选择，第六百二十四条', 'checkbox');
  // Paragraphs and items are stops too.
  for (let count = 0; count < 50; count++) {
    await keys('Tab');
    await film(app.shown('scroll'), 2);
    if (await tick.and(page.locator(':focus')).isVisible()) break;
  }
  await expect(tick).toBeFocused();
  await keys('Space', 'Escape', 'Shift+Tab');
  await expect(app.heading('已选 1 条')).toBeVisible();
  await expect(app.control('分享')).toBeFocused();
  await keys('Tab', 'End');
  await expect(page.getByText('全文完')).toBeInViewport();
  await keys('Home');
  await expectAtTop(app, '第一编 总则');
});

for (const setting of [
  { colorScheme: 'light', width: 390, height: 844, scale: 1 },
  { colorScheme: 'dark', width: 320, height: 640, scale: 3.5 },
  { colorScheme: 'dark', width: 844, height: 390, scale: 1 },
] as const) {
  test(`the view is sound: ${nameOf(setting)}`, async ({ app, page }) => {
    test.slow();
    await setUp(app, setting);
    const at = async (heading: string | RegExp) => {
      await expect(app.heading(heading)).toBeVisible();
      await inspect(page, String(heading));
    };

    await app.launch('/read/civil-code-143');
    await at('民法典');
    await app.press('查找');
    await app.press('所有期限', 'checkbox');
    await at(/ 处$/);
    await app.control('查找字词', 'searchbox').fill('30日');
    await at(/ 处$/);
    await app.press('关闭查找');
    await app.press('选择');
    await app.press('全选');
    await at('已选 1260 条');
    await expect(app.shown('quote')).toContainText('最多能分享');

    await page.goto('/read/consumer-rights-6');
    await at('第六条');
    await page.goto('/sets/labor-contract-36,37,company-1');
    await at('共 3 条');
    await app.press('选择');
    await app.press('选择，第三十六条', 'checkbox');
    await at('已选 2 条');
  });
}
