import { execSync, spawn } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';
import { Builder, type WebDriver } from 'selenium-webdriver';
import firefox from 'selenium-webdriver/firefox';

const WEBKIT_PORT = 4188;

/** Runs `jobs` in a new profile, and ends the browser afterwards. */
type WithBrowser = (
  jobs: (driver: WebDriver) => Promise<void>,
) => Promise<void>;

const pathOf = (command: string): string =>
  execSync(`command -v ${command}`, { encoding: 'utf8' }).trim();

const withFirefox: WithBrowser = async jobs => {
  const options = new firefox.Options();
  options.setBinary(pathOf('firefox-esr')).addArguments('--headless');
  const service = new firefox.ServiceBuilder(pathOf('geckodriver')).build();
  const driver = firefox.Driver.createSession(options, service);
  await jobs(driver).finally(() => driver.quit());
};

const withWebKit: WithBrowser = async jobs => {
  const server = spawn(pathOf('WebKitWebDriver'), [`--port=${WEBKIT_PORT}`], {
    stdio: 'ignore',
  });
  try {
    await pause(1000);
    const driver = await new Builder()
      .usingServer(`http://127.0.0.1:${WEBKIT_PORT}`)
      .withCapabilities({ browserName: 'MiniBrowser' })
      .build();
    await jobs(driver).finally(() => driver.quit());
  } finally {
    server.kill();
  }
};

export const BROWSERS = { Firefox: withFirefox, WebKitGTK: withWebKit };
