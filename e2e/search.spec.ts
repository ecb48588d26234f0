import { expect, scrollTopOf, test } from './app';

test('the order switch keeps its place on screen', async ({ app }) => {
  await app.launch();
  await app.search('合同');
  const toggle = app.control('按相关度排序', 'switch');
  await expect(async () => {
    await app.shown('results').evaluate(list => (list.scrollTop += 300));
    await expect(toggle).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  const { y } = (await toggle.boundingBox())!;
  await toggle.tap();
  await expect(toggle).toBeChecked();
  expect((await toggle.boundingBox())!.y).toBe(y);

  await app.search('公司');
  await expect.poll(() => scrollTopOf(app.shown('results'))).toBe(0);
});

test('the chosen chip stays in view as counts come and go', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.launch('/search');
  const chip = app.control(/^公司法/, 'radio');
  await chip.tap();
  await app.search('的');
  await expect(chip).toHaveText(/\d/);
  await expect(chip).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Enter');
  await app.press('清除输入');
  await app.press('全部', 'radio');
  await app.press('的，公司法');
  await expect(chip).toBeChecked();
  await expect(chip).toBeInViewport({ ratio: 1 });
});

test('a double tap on an example searches once and opens nothing', async ({
  app,
  page,
}) => {
  await app.launch('/search');
  const box = (await app.control(/^搜索“试用期”/).boundingBox())!;
  await page.mouse.dblclick(box.x + 20, box.y + 20);
  await expect(app.heading(/^条文 · /)).toBeVisible();
  await expect(app.control('搜索法条', 'textbox')).toHaveValue('试用期');
});
