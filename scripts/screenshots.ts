import { chromium } from '@playwright/test';
import { preview } from 'vite';
import { Driver } from '../e2e/driver';
import config from '../playwright.config';

async function main(): Promise<void> {
  const server = await preview({ preview: { port: 0 } });
  const { launchOptions, viewport, locale } = config.use ?? {};
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({
      viewport,
      locale,
      reducedMotion: 'reduce',
    });
    const app = new Driver(page);
    const save = async (name: string): Promise<void> => {
      await page.waitForTimeout(1000);
      await page.screenshot({ path: `docs/screenshots/${name}.png` });
    };
    const address = server.resolvedUrls?.local[0];
    await app.launch(address);
    for (const row of [/^民法典/, /^第一编/, /^第七章/, /^第二节/])
      await app.press(row);
    await page.mouse.wheel(0, 380);
    await save('contents');
    await app.press(/^通读，第二节/);
    await save('scroll');
    await app.search('试用期');
    await save('search');
    await app.search('公司法第71条');
    await save('earlier');
    await app.search('担保法第19条');
    await app.press(/^对照新旧条文，《担保法》/);
    await save('comparison');
    await app.press('返回');
    await app.search('新公司法180');
    await app.press(/^第一百八十条/);
    await page.emulateMedia({ colorScheme: 'dark' });
    await app.press('收藏');
    await save('reader');
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize({ width: 1180, height: 720 });
    await page.goto(new URL('articles/civil-code-692', address).href);
    await save('wide');
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();
