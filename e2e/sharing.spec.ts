import type { Page } from '@playwright/test';
import { expect, test } from './app';
import { Driver } from './driver';

const QUERY = '劳动合同法39-48、87';

const lastShared = (page: Page) => page.evaluate<string>('window.shared');

test.beforeEach(({ page }) =>
  page.addInitScript(
    'navigator.share = async data => { window.shared = data.text }',
  ),
);

test('two taps lead from a query to the share sheet, and a tap on its label leaves an article out', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.launch();
  await app.search(QUERY);
  await app.press('一起打开');
  await app.press('分享 11 条');
  const text = await lastShared(page);
  expect(text.match(/^《中华人民共和国劳动合同法》第.+条$/gm)).toHaveLength(11);
  expect(text.match(/离线快照/g)).toHaveLength(1);

  await app.press('选择');
  await app.heading('第三十九条').tap();
  await app.press('仅出处', 'radio');
  await app.press('复制');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('《中华人民共和国劳动合同法》第四十条至第四十八条、第八十七条');
});

test('favorites move to another phone as text, merge there and open together', async ({
  app,
  page,
  browser,
}) => {
  await app.launch('/sets/labor-contract-39,40,41,company-71');
  await app.press('选择');
  await app.press('收藏所选条文');
  await app.press('收藏', 'tab');
  await app.press(/^分享全部/);

  const otherPhone = await browser.newContext();
  const other = new Driver(await otherPhone.newPage());
  await other.launch('/read/labor-contract-41');
  await other.press('收藏，第四十一条');
  await other.press('收藏，第四十二条');
  await other.search(await lastShared(page));
  await other.press('全部收藏');
  await other.press('收藏', 'tab');
  await expect(other.heading('公司法 · 1')).toBeVisible();
  await other.press(/^一起/);
  await expect(other.heading('共 4 条')).toBeVisible();
  await otherPhone.close();
});
