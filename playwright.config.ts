import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const PORT = Number(process.env.E2E_PORT ?? 4187);
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  reporter: 'list',
  timeout: 90000,
  expect: { timeout: 10000 },
  forbidOnly: true,
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'zh-CN',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM ??
        execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: [
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  webServer: {
    command: `vite preview --port ${PORT} --strictPort`,
    url: baseURL,
  },
});
