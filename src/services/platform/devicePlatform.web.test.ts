import type { Platform } from './types';

// Just enough of a browser to steer the adapter into each branch.
const element = () => ({ style: {}, setAttribute() {}, click: jest.fn() });
let platform: Platform;

function setGlobals(globals) {
  for (const [name, value] of Object.entries(globals)) {
    Object.defineProperty(globalThis, name, { value, configurable: true });
  }
}

function load(userAgent = '', isInstalled = false): Platform {
  const body = { appendChild: child => child };
  setGlobals({
    document: { body, createElement: element },
    navigator: { userAgent },
    matchMedia: () => ({ matches: isInstalled }),
  });
  jest.resetModules();
  return jest.requireActual('./devicePlatform.web').devicePlatform;
}

beforeAll(() => {
  platform = load();
});

test.each([
  ['(iPhone; like Mac OS X) AppleWebKit/605 Safari/604', false, true],
  ['(iPhone; like Mac OS X) AppleWebKit/605 Safari/604', true, false],
  ['(iPhone; like Mac OS X) AppleWebKit/605 CriOS/130', false, true],
  ['(Macintosh; Intel Mac OS X) AppleWebKit/605 Safari/605', false, true],
  ['(Macintosh; Intel Mac OS X) AppleWebKit/537 Chrome/130', false, false],
  ['(Macintosh; Intel Mac OS X) Gecko/20100101 Firefox/140', false, false],
  ['(Linux; Android 14) AppleWebKit/537 Chrome/130 Safari/537', false, false],
])('%s (installed: %s) clears idle sites: %s', (agent, isInstalled, clears) => {
  expect(load(agent, isInstalled).clearsIdleSites).toBe(clears);
});

function shareFailingWith(name) {
  const error = Object.assign(new Error(name), { name });
  setGlobals({ navigator: { share: () => Promise.reject(error) } });
  return platform.share('一');
}

test('a browser without a share sheet says so', async () => {
  setGlobals({ navigator: {} });
  await expect(platform.share('一')).resolves.toBe('unavailable');
});

test('cancelling or a second tap is no failure, and a forbidden sheet is as good as none', async () => {
  await expect(shareFailingWith('AbortError')).resolves.toBe('offered');
  await expect(shareFailingWith('InvalidStateError')).resolves.toBe('offered');
  await expect(shareFailingWith('NotAllowedError')).resolves.toBe(
    'unavailable',
  );
  await expect(shareFailingWith('DataError')).rejects.toThrow();
});

test('a blocked pop-up rejects', async () => {
  setGlobals({ open: () => null });
  await expect(platform.openUrl('https://example.org/')).rejects.toThrow();
});

test('a link opens with neither opener nor referrer', async () => {
  const link = element();
  const tab = { opener: globalThis, document: { createElement: () => link } };
  setGlobals({ open: () => tab });
  await platform.openUrl('https://example.org/');
  expect(tab.opener).toBeNull();
  expect(link).toMatchObject({
    href: 'https://example.org/',
    rel: 'noreferrer',
  });
  expect(link.click).toHaveBeenCalledTimes(1);
});
