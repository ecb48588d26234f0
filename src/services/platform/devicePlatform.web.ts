import copyToClipboard from 'copy-to-clipboard';
import type { Platform } from './types';

// The user cancelled, or the sheet is still open from an earlier tap.
const HARMLESS_SHARE_ERRORS = ['AbortError', 'InvalidStateError'];
const ANNOUNCEMENT_LIFE_MS = 5000;

// Screen readers speak changes only to a region that was already on the page.
const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;white-space:nowrap;clip-path:inset(50%)';

/** Every browser on an iPhone or iPad counts, as each is built on Safari. */
function isSafariTab(): boolean {
  const { userAgent } = navigator;
  return (
    /Mac OS X.*AppleWebKit/.test(userAgent) &&
    !userAgent.includes('Chrome/') &&
    !matchMedia('(display-mode: standalone)').matches
  );
}

export const devicePlatform: Platform = {
  async share(text) {
    if (!navigator.share) return 'unavailable';
    try {
      await navigator.share({ text });
    } catch (error) {
      const { name } = error as Error;
      if (name === 'NotAllowedError') return 'unavailable';
      if (!HARMLESS_SHARE_ERRORS.includes(name)) throw error;
    }
    return 'offered';
  },

  async copy(text) {
    if (!(await copyToClipboard(text)))
      throw new Error('The browser refused to copy');
  },

  // With `noopener`, window.open returns null whether it was blocked or not.
  // So open a blank tab, cut its tie to this one, and follow a link inside it.
  async openUrl(url) {
    const tab = window.open('', '_blank');
    if (!tab) throw new Error('The browser blocked the new tab');
    tab.opener = null;
    const link = tab.document.createElement('a');
    link.href = url;
    link.rel = 'noreferrer';
    link.click();
  },

  // A new element each time, so that a repeated message is spoken again.
  announce(message) {
    const line = document.createElement('div');
    line.textContent = message;
    liveRegion.replaceChildren(line);
    setTimeout(() => line.remove(), ANNOUNCEMENT_LIFE_MS);
  },

  // Browsers do not tell.
  isScreenReaderOn: async () => false,

  // Plain HTTP has no `navigator.storage`.
  askForLastingStorage: () =>
    navigator.storage?.persist?.().catch(console.warn),

  clearsIdleSites: isSafariTab(),
};
