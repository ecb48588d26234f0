import type { Platform } from '../services/platform/types';
import { favoritesText, shareText } from '../services/shareText';
import type { Article } from '../utils/statute/entities';
import type { Library } from '../utils/statute/library';
import { storeWording } from '../utils/wording/store';
import type { Toasts } from './toasts';

/** The same text again within this time is a double tap. */
const REPEAT_MS = 1000;

export interface PlatformActions {
  shareArticle(article: Article): void;
  /** As citations that Search reads back on another phone. */
  shareFavorites(articles: readonly Article[]): void;
  shareText(text: string): void;
  copyText(text: string): void;
  openLink(url: string): void;
  announce(message: string): void;
}

export function createPlatformActions(
  platform: Platform,
  toasts: Toasts,
  library: Library,
): PlatformActions {
  async function shareOrCopy(text: string): Promise<void> {
    if ((await platform.share(text)) === 'offered') return;
    await platform.copy(text);
    toasts.notify(storeWording.copiedInsteadOfShared);
  }

  const justShared = new Set<string>();
  function share(text: string): void {
    if (justShared.has(text)) return;
    justShared.add(text);
    setTimeout(() => justShared.delete(text), REPEAT_MS);
    shareOrCopy(text).catch(() => toasts.fail(storeWording.shareFailed));
  }

  function copyText(text: string): void {
    platform.copy(text).then(
      () => toasts.notify(storeWording.copied),
      () => toasts.fail(storeWording.copyFailed),
    );
  }

  return {
    shareArticle: article => share(shareText(library, [article])),
    shareFavorites: articles => share(favoritesText(library, articles)),
    shareText: share,
    copyText,

    openLink(url) {
      platform.openUrl(url).catch(() => toasts.fail(storeWording.linkFailed));
    },

    announce: message => platform.announce(message),
  };
}
