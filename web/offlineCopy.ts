import type { OfflineCopy } from '../src/store/environment';
import { logError } from '../src/utils/errors';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

/** The worker caches every file as it installs, and is discarded if one request fails. */
async function install(): Promise<void> {
  const { active, waiting, installing } =
    await navigator.serviceWorker.register('sw.js');
  const worker = active ?? waiting ?? installing;
  while (worker?.state !== 'activated') {
    if (!worker || worker.state === 'redundant') {
      throw new Error('A file could not be fetched or stored');
    }
    await new Promise(resolve =>
      worker.addEventListener('statechange', resolve, { once: true }),
    );
  }
}

/** Another app of the same origin, or the user, may have emptied the cache behind a working worker. */
async function isCached(): Promise<boolean> {
  const script = document.querySelector<HTMLScriptElement>('script[src]');
  return (await caches.match(script?.src ?? '')) !== undefined;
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
      if (isControlled && !(await isCached())) {
        report('retrying');
        await (await navigator.serviceWorker.getRegistration())?.unregister();
      }
      await install();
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
