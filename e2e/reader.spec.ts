import { expect, scrollTopOf, test } from './app';
import { doubleTap } from './doubleTap';
import { inspect } from './inspect';

const LONG_ARTICLE = '/articles/company-162';

test('a swipe follows the finger and turns the page; a short one does not', async ({
  app,
  page,
}) => {
  await app.launch('/articles/labor-contract-35');
  const lift = await app.drag([320, 500], [120, 500]);
  await expect
    .poll(async () => (await app.shown('page').boundingBox())!.x)
    .toBeLessThan(-120);
  await lift();
  await expect(app.heading('第三十六条')).toBeVisible();
  await expect(app.control(/^第四章/, 'link')).toBeVisible();
  await expect
    .poll(async () => (await app.shown('page').boundingBox())!.x)
    .toBe(0);

  await app.swipe([80, 500], [300, 500]);
  await expect(page).toHaveURL('/articles/labor-contract-35');
  await expect
    .poll(async () => (await app.shown('page').boundingBox())!.x)
    .toBe(0);
  // From the edge, the gesture is the system's.
  await app.swipe([8, 500], [300, 500]);
  await app.swipe([200, 500], [178, 500]);
  await app.press('下一条');
  await expect(page).toHaveURL('/articles/labor-contract-36');
});

test('a vertical drag scrolls, and turning resets the scroll', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await app.launch(LONG_ARTICLE);
  const lift = await app.drag([200, 350], [190, 100]);
  await expect
    .poll(() => scrollTopOf(app.shown('article')))
    .toBeGreaterThan(100);
  await page.waitForTimeout(200);
  await lift();
  await page.keyboard.press('ArrowLeft');
  await expect(app.heading('第一百六十一条')).toBeInViewport();
  expect(await scrollTopOf(app.shown('article'))).toBe(0);
});

test('twenty fast presses move twenty articles and add no history', async ({
  app,
  page,
}) => {
  await app.launch('/laws/labor-contract');
  await app.jumpTo('１');
  await app.control('下一条').evaluate((next: HTMLElement) => {
    for (let count = 0; count < 20; count++) next.click();
  });
  await expect(page).toHaveURL('/articles/labor-contract-21');
  await expect(page).toHaveTitle('劳动合同法第二十一条 - 离线法条');
  await page.goBack();
  await expect(app.control('继续阅读 第二十一条')).toBeVisible();
  await page.goForward();
  await expect(page).toHaveURL('/articles/labor-contract-21');
  await page.reload();
  await expect(app.heading('第二十一条')).toBeVisible();
  await page.goBack();
  await app.control(/^第七条/).hover();
  await page.mouse.wheel(0, 700);
  await expect(app.control(/^第二十一条，当前条文/)).toBeVisible();
});

test('a held arrow key turns at each repeat, and the address catches up', async ({
  app,
  page,
}) => {
  await app.launch('/articles/civil-code-1');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  for (let repeat = 0; repeat < 30; repeat++)
    await page.keyboard.down('ArrowRight');
  await expect(app.heading('第三十一条')).toBeVisible();
  await expect(page).toHaveURL('/articles/civil-code-31');
});

test('items hang, and a mouse selects text instead of turning', async ({
  app,
  page,
}) => {
  await app.launch('/articles/labor-contract-39');
  const [marker, body] = await Promise.all(
    (await app.shown('part').nth(4).locator('> div').all()).map(
      async half => (await half.boundingBox())!,
    ),
  );
  expect(body.x).toBeCloseTo(marker.x + marker.width, 0);
  await page.mouse.move(body.x + 1, body.y + 15);
  await page.mouse.down();
  await page.mouse.move(body.x + 200, body.y + 15, { steps: 8 });
  await page.mouse.up();
  expect(await page.evaluate(() => String(getSelection()))).toMatch(
    /^劳动者同时与其他/,
  );
  await expect(app.heading('第三十九条')).toBeVisible();
});

test('a search scrolls to its first highlight, and a pinpoint to its part', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await app.launch();
  await app.search('本公司的股份作为质权');
  await app.press(/^第一百六十二条/);
  await expect(app.shown('highlight')).toBeInViewport();
  await app.press('返回');
  await app.search('新公司法第162条第4款');
  await page.keyboard.press('Enter');
  await expect(app.shown('marked-part')).toBeInViewport();
  await expect(app.shown('marked-part')).toHaveText(/^上市公司收购/);
});

test('a preview takes and returns focus, and Back returns to the same spot', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await app.launch('/articles/labor-contract-39');
  const link = app.control('第二十六条第一款第一项', 'link');
  await link.focus();
  const place = await scrollTopOf(app.shown('article'));
  expect(place).toBeGreaterThan(0);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Escape');
  await expect(link).toBeFocused();

  await link.click();
  await app.press('打开第二十六条');
  await expect(page).toHaveURL('/articles/labor-contract-26');
  await expect(app.heading('第二十六条')).toBeFocused();
  await page.goBack();
  await expect(link).toBeFocused();
  expect(await scrollTopOf(app.shown('article'))).toBe(place);
});

test('without a share sheet the text is copied; cancelling one is silent', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.launch('/articles/company-20');
  await page.evaluate(
    "navigator.share = () => Promise.reject(new DOMException('', 'AbortError'))",
  );
  await app.press('分享');
  await expect(app.shown('toast')).toHaveCount(0);
  await page.evaluate('navigator.share = undefined');
  await app.press('下一条');
  await app.press('分享');
  await expect(app.shown('toast')).toContainText('已复制');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^《中华人民共和国公司法》第二十一条\n/,
  );
});

test('a change of theme or text size keeps the article', async ({
  app,
  page,
}) => {
  await app.launch(LONG_ARTICLE);
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.scaleText(2);
  await expect(app.heading('第一百六十二条')).toHaveCSS(
    'color',
    'rgb(236, 230, 218)',
  );
  await expect(app.heading('第一百六十二条')).toHaveCSS('font-size', '40px');
  await expect(app.control('下一条')).toHaveText('');
});

test('a tap straight after a swipe counts', async ({ app, page }) => {
  await app.launch('/articles/labor-contract-35');
  const star = (await app.control('收藏').boundingBox())!;
  await app.swipe([320, 500], [60, 500]);
  await page.touchscreen.tap(star.x + 24, star.y + 24);
  await expect(app.heading('第三十六条')).toBeVisible();
  await expect(app.control('取消收藏')).toBeVisible();
});

test('a diagonal drag either scrolls or turns', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 560 });
  await app.launch(LONG_ARTICLE);
  for (const degrees of [20, 31, 37, 44, 50, 65]) {
    await page.goto(LONG_ARTICLE);
    await expect(app.heading('第一百六十二条')).toBeVisible();
    const angle = (degrees * Math.PI) / 180;
    await app.swipe(
      [330, 400],
      [330 - 240 * Math.cos(angle), 400 - 240 * Math.sin(angle)],
    );
    if (degrees > 34)
      await expect
        .poll(() => scrollTopOf(app.shown('article')))
        .toBeGreaterThan(50);
    await expect(
      app.shown(degrees > 34 ? 'position-162' : 'position-163'),
      `${degrees}°`,
    ).toBeVisible();
  }
});

for (const scale of [1, 3.5]) {
  test(`a preview keeps its label and 打开 in view above the cited item, at text scale ${scale}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launch('/articles/civil-code-602');
    await app.scaleText(scale);
    await app.control(/第五百一十一条第四项/, 'link').tap();
    await expect(app.shown('marked-part')).toBeInViewport();
    await inspect(page, 'preview');
    const open = app.control('打开第五百一十一条');
    await expect(open).toBeInViewport({ ratio: 1 });
    await expect(app.heading('第五百一十一条')).toBeInViewport({ ratio: 1 });
    const button = (await open.boundingBox())!;
    const cited = (await app.control(/^所引部分/, 'group').boundingBox())!;
    expect(cited.y).toBeGreaterThan(button.y + button.height);
  });
}

test('a term is dotted, and focus returns to it from its definition', async ({
  app,
  page,
}) => {
  await app.launch('/articles/company-180');
  const term = app.control('高级管理人员', 'link');
  await expect(term).toHaveCSS('text-decoration-style', 'dotted');
  await term.tap();
  await expect(app.shown('marked-part')).toContainText('高级管理人员，是指');
  await inspect(page, 'definition');
  await app.control('关闭').tap();
  await expect(term).toBeFocused();
});

test('a double tap on a link is one action', async ({ app, page }) => {
  await app.launch('/articles/civil-code-1104');
  await doubleTap(app.control('未成年人', 'link'));
  await inspect(page, 'definition');
});

test('a tap outside a sheet closes it, and presses nothing beneath', async ({
  app,
  page,
}) => {
  await app.launch('/articles/civil-code-3');
  const star = (await app.control('收藏').boundingBox())!;
  await app.press('字号');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.touchscreen.tap(star.x + 24, star.y + 24);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.control('收藏')).toBeVisible();
});

test('in landscape the text has most of the height', async ({ app, page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await app.launch('/articles/civil-code-1078');
  await app.control('下一条').tap();
  await expect(app.heading('第一千零七十九条')).toBeVisible();
  for (const scale of [1, 3.5]) {
    await app.scaleText(scale);
    await inspect(page, `landscape at ${scale}`);
    const { height } = (await app.shown('article').boundingBox())!;
    expect(height).toBeGreaterThan(0.8 * 320);
  }
});

test('通读 starts at the article turned to', async ({ app }) => {
  await app.launch('/articles/civil-code-1199');
  await app.press('下一条');
  await app.control('从本条起通读').tap();
  await expect(app.heading('第一千二百零一条')).toBeInViewport();
  await expect(app.heading('第一千二百条')).toBeInViewport();
});
