import type { OfflineCopy } from '../src/store/environment';
import { logError } from '../src/utils/errors';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

/** The worker caches every file as it installs, and is discarded if one request fails. */
async function install(script: string): Promise<void> {
  const { active, waiting, installing } =
    await navigator.serviceWorker.register(script);
  const worker = [active, waiting, installing].find(it =>
    it?.scriptURL.endsWith(script),
  );
  if (worker?.state === 'installing') {
    await new Promise(resolve => (worker.onstatechange = resolve));
  }
  if (!worker || worker.state === 'redundant') {
    throw new Error('A file could not be fetched or stored');
  }
}

/** Another app of the same origin may have emptied the cache. The manifest is the last file to enter it. */
async function isCached(): Promise<boolean> {
  const manifest = new URL('manifest.webmanifest', document.baseURI);
  return (await caches.match(manifest, { ignoreSearch: true })) !== undefined;
}

function backOnlineOrAfter(delay: number): Promise<unknown> {
  return new Promise(resolve => {
    setTimeout(resolve, delay);
    window.ononline = resolve;
  });
}

/** Saves the whole app for use without a network, and tries until it has. */
export async function keepOfflineCopy(
  report: (state: OfflineCopy) => void,
): Promise<void> {
  if (import.meta.env.DEV || !('serviceWorker' in navigator)) {
    return report('unavailable');
  }
  const isControlled = navigator.serviceWorker.controller !== null;
  report(isControlled ? 'complete' : 'saving');

  for (let delay = FIRST_RETRY_MS; ; delay *= 2) {
    try {
      const isLost = isControlled && !(await isCached());
      if (isLost) report('retrying');
      // Only a new address makes the browser install the same worker again.
      await install(isLost ? `sw.js?${Date.now()}` : 'sw.js');
      return report('complete');
    } catch (error) {
      logError('Saving the offline copy', error);
      // The browser forbids it, as when site data is blocked.
      if (/SecurityError|NotSupportedError/.test(String(error))) {
        return report('unavailable');
      }
      report('retrying');
      await backOnlineOrAfter(Math.min(delay, LONGEST_RETRY_MS));
    }
  }
}
