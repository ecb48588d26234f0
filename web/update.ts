import { inTime } from '../src/utils/deadline';

/** Every open tab shares this lock, so it is free only when there is none. */
const OPEN_TABS = `tabs of ${document.baseURI}`;
/** The page that a reload replaces may hold it for a moment longer. */
const LEAVING_MS = 500;

const forever = (): Promise<never> => new Promise(() => {});

function joinOpenTabs(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(OPEN_TABS, { mode: 'shared' }, () => {
        resolve();
        return forever();
      })
      .catch(reject);
  });
}

/** A new version deletes the old one's files as it takes over, and an open tab may yet need them. */
async function activateIfAlone(worker: ServiceWorker): Promise<void> {
  const signal = AbortSignal.timeout(LEAVING_MS);
  const activate = async (): Promise<void> => {
    if (worker.state !== 'installed') return;
    await new Promise(resolve => {
      worker.addEventListener('statechange', resolve);
      worker.postMessage({ type: 'SKIP_WAITING' });
    });
  };
  // It is refused at the timeout if another tab stays open.
  await navigator.locks
    .request(OPEN_TABS, { signal }, activate)
    .catch(() => {});
}

async function takeUpUpdate(): Promise<void> {
  if (import.meta.env.DEV) return;

  const update = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (update) await activateIfAlone(update);
  const joined = joinOpenTabs().catch(console.warn);
  // Joining waits for another tab that is activating the same update.
  if (update) await joined;
  // This tab activated it, or another that was starting at the same moment.
  if (update && update.state !== 'installed') {
    location.reload();
    await forever();
  }
}

/**
 * Settles when the app may draw. A page that a new version replaces reloads instead, still blank.
 * A browser that refuses service workers, or does not answer, still runs the app online.
 */
export const mayDraw: Promise<void> = inTime(takeUpUpdate()).catch(
  console.warn,
);
