import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import config from '../../playwright.config';
import {
  background,
  foreground,
  monochrome,
  toSvg,
  toVectorDrawable,
} from './artwork';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/LawReader/Images.xcassets';
const WEB = 'web/public';

const VECTORS = {
  [`${ANDROID}/drawable/ic_launcher_background.xml`]:
    toVectorDrawable(background),
  [`${ANDROID}/drawable/ic_launcher_foreground.xml`]:
    toVectorDrawable(foreground),
  [`${ANDROID}/drawable/ic_launcher_monochrome.xml`]:
    toVectorDrawable(monochrome),
};

/** Sizes in pixels. */
const BITMAPS = {
  rounded: {
    [`${ANDROID}/mipmap-mdpi/ic_launcher.png`]: 48,
    [`${ANDROID}/mipmap-hdpi/ic_launcher.png`]: 72,
    [`${ANDROID}/mipmap-xhdpi/ic_launcher.png`]: 96,
    [`${ANDROID}/mipmap-xxhdpi/ic_launcher.png`]: 144,
    [`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`]: 192,
    [`${ANDROID}/drawable-xxxhdpi/launch_icon.png`]: 384,
    [`${IOS}/LaunchIcon.imageset/icon@2x.png`]: 192,
    [`${IOS}/LaunchIcon.imageset/icon@3x.png`]: 288,
    // Not an SVG, which Chromium would draw again at every change of address.
    [`${WEB}/favicon.png`]: 48,
    [`${WEB}/icon-192.png`]: 192,
    [`${WEB}/icon-512.png`]: 512,
  },
  square: {
    [`${IOS}/AppIcon.appiconset/icon.png`]: 1024,
    [`${WEB}/apple-touch-icon.png`]: 180,
  },
  maskable: { [`${WEB}/icon-maskable.png`]: 512 },
};

async function main(): Promise<void> {
  for (const [path, text] of Object.entries(VECTORS)) writeFileSync(path, text);

  const browser = await chromium.launch(config.use?.launchOptions);
  const page = await browser.newPage();
  for (const frame of ['rounded', 'square', 'maskable'] as const) {
    await page.setContent(`<body style="margin:0">${toSvg(frame)}`);
    for (const [path, size] of Object.entries(BITMAPS[frame])) {
      await page.setViewportSize({ width: size, height: size });
      // The App Store refuses an icon with an alpha channel.
      await page.screenshot({ path, omitBackground: frame === 'rounded' });
    }
  }
  await browser.close();
}

void main();
