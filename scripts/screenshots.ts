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
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({ path: `docs/screenshots/${name}.png` });
    };
    await app.launch(server.resolvedUrls?.local[0]);
    await save('library');
    await app.press(/^民法典/);
    await app.press(/^第一编/);
    await app.press(/^第二章/);
    await save('contents');
    await app.search('试用期');
    await app.heading(/^条文/).waitFor();
    await save('search');
    await app.search('试用期 录用');
    await app.heading('条文 · 1').waitFor();
    await app.press(/^第三十九条/);
    await page.emulateMedia({ colorScheme: 'dark' });
    await app.press('收藏');
    await save('reader');
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();
