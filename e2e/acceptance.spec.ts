import { readFileSync } from 'node:fs';
import { expect, labelsOf, test } from './app';
import { stored } from './database';
import { Driver } from './driver';
import { inspect } from './inspect';

const { laws, articles } = JSON.parse(
  readFileSync('src/db/generated/statutes.json', 'utf8'),
);

test('acceptance 1: a fresh install shows five laws and 1761 articles, offline', async ({
  app,
  page,
  context,
}) => {
  // On the web, installing is the first visit.
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await app.launch();
  const rows = await labelsOf(app.control(/\d+ 条/));
  expect(rows.map(label => label.split(' 条')[0])).toEqual([
    '民法典，1260',
    '个人信息保护法，74',
    '劳动合同法，98',
    '消费者权益保护法，63',
    '公司法，266',
  ]);
  await expect(page.getByText('5 部法律 · 1761 条')).toBeVisible();
});

test('acceptance 2: 第七十四条 is a direct hit in the four laws that have it', async ({
  app,
}) => {
  await app.launch();
  await app.search('第七十四条');
  await expect(app.heading('条号直达 · 4')).toBeVisible();
  await expect(app.control(/^第七十四条/)).toHaveText([
    /民法典/,
    /个人信息保护法/,
    /劳动合同法/,
    /公司法/,
  ]);
});

test('acceptance 3: jumping to 1261 says so and stays', async ({
  app,
  page,
}) => {
  await app.launch('/laws/civil-code');
  await app.jumpTo('1261');
  await expect(app.shown('jump-error')).toHaveText('该法律无此条');
  await expect(page).toHaveURL('/laws/civil-code');
});

test('acceptance 4: a filtered search shows highlighted articles of that law only', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1300 });
  await app.launch('/search');
  await app.press('劳动合同法', 'radio');
  await app.search('试用期');
  await expect(app.heading('条文 · 8')).toBeVisible();
  for (let index = 0; index < 8; index++) {
    const mark = app.articleRows.nth(index).getByTestId('highlight').first();
    await expect(mark).toHaveText('试用期');
    await expect(mark).toHaveCSS('background-color', 'rgb(251, 227, 161)');
  }
  for (const label of await labelsOf(app.articleRows))
    expect(label).toMatch(/^第[^，]+条，[^，]+，劳动合同法/);
});

test('acceptance 5: Next is disabled at the last article', async ({
  app,
  page,
}) => {
  await app.launch('/articles/consumer-rights-63');
  await expect(app.control('下一条')).toBeDisabled();
  await app.control('下一条').click({ force: true });
  await page.keyboard.press('ArrowRight');
  await app.swipe([320, 500], [60, 500]);
  await expect(app.shown('page')).toHaveCSS(
    'transform',
    'matrix(1, 0, 0, 1, 0, 0)',
  );
  await expect(app.heading('第六十三条')).toBeVisible();
});

test('acceptance 6: a favorite is swiped away and undone', async ({
  app,
  page,
}) => {
  await app.launch('/articles/labor-contract-39');
  await app.press('收藏');
  await app.press('收藏', 'tab');
  await expect(app.heading('劳动合同法 · 1')).toBeVisible();
  const saved = await stored(page, 'favorites');
  const { y } = (await app.articleRows.boundingBox())!;
  await app.swipe([300, y + 40], [60, y + 40]);
  await expect(app.heading('暂无收藏')).toBeVisible();
  await app.press('撤销');
  await expect(app.control(/^第三十九条/)).toBeInViewport({ ratio: 1 });
  await expect.poll(() => stored(page, 'favorites')).toEqual(saved);
});

test('acceptance 7: the Continue card survives closing the page', async ({
  app,
  page,
  context,
}) => {
  await app.launch('/laws/company');
  await app.jumpTo('20');
  await expect.poll(() => stored(page, 'progress')).toHaveLength(1);
  await page.close();
  const reopened = new Driver(await context.newPage());
  await reopened.page.goto('/');
  await reopened.press(/^继续阅读，公司法 · 第二十条/);
  await expect(reopened.page).toHaveURL('/articles/company-20');
});

test('acceptance 8: Recent keeps the newest 50 of 55', async ({
  app,
  page,
}) => {
  await app.launch('/articles/labor-contract-1');
  for (let opened = 1; opened < 55; opened++)
    await page.keyboard.press('ArrowRight');
  await page.setViewportSize({ width: 390, height: 7000 });
  await app.press('最近', 'tab');
  const newestFirst = articles
    .filter(article => article.lawId === 'labor-contract')
    .slice(5, 55)
    .reverse();
  await expect(app.articleRows).toHaveText(
    newestFirst.map(({ label }) => new RegExp(`^${label}`)),
  );
});

test('acceptance 9: legacy favorites migrate, and 5000 is dropped', async ({
  app,
  page,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem('civil_code_favorites', '[1, 1260, 5000]'),
  );
  await app.launch('/favorites');
  await expect(app.heading('民法典 · 2')).toBeVisible();
  await expect(app.control(/^(第一条|第一千二百六十条)，/)).toHaveCount(2);
  expect((await stored(page, 'migrationLog')).dropped).toEqual([5000]);
});

test('acceptance 10: Law Info shows version, source, link, date and summary', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.press(/^个人信息保护法/);
  await app.press('关于此版本');
  const { sourceName, sourceUrl, summary } = laws[1];
  for (const text of [
    '2021年通过',
    sourceName,
    sourceUrl,
    '2026年7月17日',
    summary,
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
});

test('acceptance 11: Share sends the title, label, text and snapshot line', async ({
  app,
  page,
}) => {
  const shared: unknown[] = [];
  await page.exposeFunction('shareSheet', (data: unknown) => shared.push(data));
  await page.addInitScript('navigator.share = data => shareSheet(data)');
  await app.launch('/articles/labor-contract-39');
  await app.press('分享');
  const { text } = articles.find(article => article.id === 'labor-contract-39');
  await expect
    .poll(() => shared)
    .toEqual([
      {
        text: `《中华人民共和国劳动合同法》第三十九条\n${text}\n—— 离线快照，获取于2026-07-17，请以官方现行文本为准`,
      },
    ]);
});

test('acceptance 12: with dark mode and the largest text, all is labelled, dark and uncut', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.scaleText(3.5);
  await app.launch();
  await inspect(page, 'Library');
  await app.press(/^劳动合同法/);
  await app.press(/^第一章 总则，第1–6条，第1级/);
  await expect(app.control(/^第一章/)).toHaveAttribute('aria-expanded', 'true');
  await inspect(page, 'Contents');
  await app.press(/^第一条/);
  await expect(page.locator('[aria-live]')).toHaveText(
    '劳动合同法，第一章 总则，第一条',
  );
  await inspect(page, 'Reader');
  const text = app.shown('page').getByText(/^为了完善劳动合同制度/);
  await expect(text).toHaveCSS('font-size', '63px');
  await expect(text).toHaveCSS('color', 'rgb(236, 230, 218)');
});
