import { expect, test } from './app';
import { inspect } from './inspect';
import { atRest } from './words';

for (const { device, width, height, insets } of [
  {
    device: 'an iPhone on its side',
    width: 852,
    height: 393,
    insets: { left: 59, right: 59, bottom: 21 },
  },
  {
    device: 'a tablet with a bar at one side and a cut-out at the other',
    width: 900,
    height: 600,
    insets: { left: 40, right: 48 },
  },
]) {
  test(`no line is cut on ${device}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await app.launch();
    for (const [path, scroller] of [
      ['/articles/civil-code-1079', 'article'],
      ['/read/civil-code-1079', 'scroll'],
    ]) {
      await page.goto(path);
      const view = app.shown(scroller);
      await atRest(view);
      const line = (await view.getByTestId('part').first().boundingBox())!;
      const room = (await view.boundingBox())!;
      expect(room.x, path).toBeGreaterThanOrEqual(insets.left);
      expect(room.x + room.width, path).toBeLessThanOrEqual(
        width - insets.right,
      );
      expect(line.x, path).toBeGreaterThan(room.x);
      expect(line.x + line.width, path).toBeLessThan(room.x + room.width);
      await inspect(page, path);
    }
  });
}
