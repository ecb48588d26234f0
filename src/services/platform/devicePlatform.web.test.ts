import type { Platform } from './types';

// Just enough of a browser to steer the adapter into each branch.
const element = () => ({ style: {}, setAttribute() {}, click: jest.fn() });
let platform: Platform;

function setGlobals(globals) {
  for (const [name, value] of Object.entries(globals)) {
    Object.defineProperty(globalThis, name, { value, configurable: true });
  }
}

beforeAll(() => {
  const body = { appendChild: child => child };
  setGlobals({ document: { body, createElement: element } });
  platform = jest.requireActual('./devicePlatform.web').devicePlatform;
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

test('cancelling or a second tap is no failure, but a refusal is', async () => {
  await expect(shareFailingWith('AbortError')).resolves.toBe('offered');
  await expect(shareFailingWith('InvalidStateError')).resolves.toBe('offered');
  await expect(shareFailingWith('NotAllowedError')).rejects.toThrow();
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
