import type { Locator } from '@playwright/test';
import { expect, test } from './app';
import { stored, storeFavorites } from './database';
import type { Driver } from './driver';

const SAVED = 30;

async function openWithFavorites(app: Driver, path: string) {
  await app.launch(path);
  await storeFavorites(app.page, ['civil-code'], SAVED);
  await app.page.reload();
}

/** The controls that a tap on the toast would reach if it let taps through. */
function controlsUnder(toast: Locator) {
  return toast.evaluate(element => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const labels = new Set<string | null>();
    for (let x = left + 1; x < right; x += 16)
      for (let y = top + 1; y < bottom; y += 8)
        for (const hit of document.elementsFromPoint(x, y))
          if (hit.matches('[tabindex="0"]') && !element.contains(hit))
            labels.add(hit.ariaLabel);
    return [...labels];
  });
}

function boxesOf(controls: Locator) {
  return controls.evaluateAll(all =>
    all.map(control => control.getBoundingClientRect().toJSON() as DOMRect),
  );
}

for (const [width, height, scale] of [
  [390, 844, 1],
  [844, 390, 1],
  [320, 568, 2],
  [568, 320, 2],
  [1280, 800, 1],
] as const) {
  test(`at ${width} × ${height} and text scale ${scale}, a toast covers no control, moves no bar and keeps its buttons out of the stars’ column`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.scaleText(scale);
    await openWithFavorites(app, '/');
    const toast = app.shown('toast');
    const stars = app.control(/^取消收藏，/);
    const bars = page
      .getByRole('tab')
      .or(app.control(/^(下一条|收藏所选条文)$/));
    for (const [path, control] of [
      ['/favorites', stars],
      ['/articles/civil-code-5', app.control('取消收藏')],
      ['/read/civil-code-2', app.control('取消收藏，第二条')],
      ['/sets/company-1,2,3,4,5,6,7,8', app.control('收藏所选条文')],
    ] as const) {
      await page.goto(path);
      if (path.startsWith('/sets')) await app.press('选择');
      await control.first().tap({ trial: true });
      const before = await boxesOf(bars);
      const column = await boxesOf(stars);
      await control.first().tap();
      await app.control('撤销').focus();
      await expect(toast).toBeInViewport({ ratio: 1 });
      expect(await controlsUnder(toast), path).toEqual([]);
      expect(await boxesOf(bars), path).toEqual(before);
      for (const button of await boxesOf(toast.getByRole('button')))
        for (const star of column)
          expect(button.right, path).toBeLessThanOrEqual(star.left);
    }
  });
}

test('two taps on one spot of the stars’ column leave every removal to undo', async ({
  app,
  page,
}) => {
  await openWithFavorites(app, '/favorites');
  const star = app.control('取消收藏，民法典第八条');
  const list = app.shown('favorites');
  await star.waitFor({ state: 'attached' });
  const before = await stored(page, 'favorites');
  for (const y of [760, 720, 680, 640]) {
    const box = (await star.boundingBox())!;
    await list.evaluate((it, by) => (it.scrollTop += by), box.y + 24 - y);
    for (let tap = 0; tap < 2; tap++) {
      // Longer than a double tap.
      await page.waitForTimeout(450);
      await page.touchscreen.tap(box.x + 24, y);
    }
    await app.control('撤销').tap({ timeout: 4000 });
    await expect.poll(() => stored(page, 'favorites')).toEqual(before);
  }
});
