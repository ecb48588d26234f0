import type { Locator } from '@playwright/test';
import { expect, test } from './app';
import { inspect } from './inspect';
import { nameOf, setUp } from './settings';

const sizeOf = (text: Locator) =>
  text.evaluate(element => parseFloat(getComputedStyle(element).fontSize));

/** The room for a paragraph's lines in characters, and where each line but the last ends. */
function measure(paragraph: HTMLElement) {
  const { fontSize, paddingLeft } = getComputedStyle(paragraph);
  const width =
    paragraph.getBoundingClientRect().width - 2 * parseFloat(paddingLeft);
  const range = new Range();
  range.selectNodeContents(paragraph);
  const ends = [...range.getClientRects()].map(line => Math.round(line.right));
  return { characters: width / parseFloat(fontSize), ends: ends.slice(0, -1) };
}

test('lines hold a whole number of characters and end evenly, in any pane', async ({
  app,
  page,
}) => {
  await app.launch('/articles/labor-contract-47');
  for (const width of [320, 375, 412, 960, 1280]) {
    await page.setViewportSize({ width, height: 844 });
    await expect(async () => {
      const { characters, ends } = await app
        .shown('part')
        .nth(1)
        .evaluate(measure);
      expect(characters % 1, `${width} px`).toBeLessThan(0.1);
      expect(new Set(ends).size, `${width} px`).toBe(1);
    }).toPass({ timeout: 10000 });
  }
});

test('paragraph numbers are never copied', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.launch('/articles/labor-contract-47');
  await expect(app.shown('paragraph-number')).toHaveText(['1', '2', '3']);
  await app.shown('part').evaluateAll(parts => {
    const last = parts[2];
    getSelection()!.setBaseAndExtent(parts[0], 0, last, last.childNodes.length);
  });
  await page.keyboard.press('Control+C');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^经济补偿\D+平均工资。\s*$/,
  );
});

test('Aa sizes the text in rows too, and a label stays larger than its text', async ({
  app,
  page,
}) => {
  await app.launch('/read/labor-contract-36');
  await app.press('字号');
  for (let step = 0; step < 4; step++) await app.press('放大字号');
  await app.press('关闭');
  for (const scale of [3.5, 1]) {
    await app.scaleText(scale);
    const text = 18 * 1.75 * scale;
    await expect.poll(() => sizeOf(app.shown('part').first())).toBe(text);
    expect(await sizeOf(app.heading('第三十六条'))).toBeGreaterThan(text);
  }
  await app.search('劳动合同法第37条');
  const snippet = page.getByText(/^\s*劳动者提前/).filter({ visible: true });
  await expect.poll(() => sizeOf(snippet.last())).toBe(14 * 1.75);
});

for (const path of ['/articles/company-162', '/read/company-162']) {
  test(`本条第一款 brings its items into view at ${path}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 390, height: 560 });
    await app.launch(path);
    const link = app.control(/^本条第一款第三项/, 'link');
    await link.evaluate(element => element.scrollIntoView({ block: 'center' }));
    const item = page.getByText(/为维护公司价值/);
    await expect(item).toBeAttached();
    await expect(item).not.toBeInViewport();
    await link.tap();
    await expect(app.shown('marked-part')).toHaveCount(3);
    await expect(app.shown('marked-part').last()).toBeInViewport();
  });
}

test('a quotation pasted into Search marks the same item, and a double tap shares once', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(
    'window.shared = []; navigator.share = async data => { shared.push(data.text) }',
  );
  await app.launch('/articles/labor-contract-39');
  await app.doubleTap(app.control('分享'));
  expect(await page.evaluate('shared')).toHaveLength(1);

  await app.control('复制').tap();
  await app.control(/^第二项/, 'checkbox').tap();
  await app.control('复制').tap();
  await expect(app.shown('toast')).toContainText('已复制');
  await app.search('');
  await page.keyboard.press('Control+V');
  await app.press(/第三十九条/);
  await expect(app.shown('marked-part')).toHaveText(/^（二）/);
});

for (const setting of [
  { colorScheme: 'dark', width: 320, height: 640, scale: 3.5 },
  { colorScheme: 'light', width: 568, height: 320, scale: 1 },
  { colorScheme: 'light', width: 1280, height: 800, scale: 1 },
] as const) {
  test(`companions and quoting are sound: ${nameOf(setting)}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await setUp(app, setting);
    await app.launch('/articles/civil-code-563');
    await app.press(/^更多/);
    await inspect(page, 'companions');
    await app.press('复制');
    await app.press(/^第一款第四项/, 'checkbox');
    await expect(app.shown('quote')).toBeInViewport();
    await inspect(page, 'quoting');
    await page.keyboard.press('Escape');
    await app.press(/^专题/);
    await expect(app.control(/^分享 \d 条/)).toBeVisible();
    await inspect(page, 'a topic');
    await page.goto('/articles/civil-code-690');
    await app.press(/^原《/);
    await inspect(page, 'predecessors');
  });
}
