import type { Platform } from '../services/platform/types';
import type { Article } from '../utils/statute/entities';
import type { Library } from '../utils/statute/library';
import { shareText } from '../utils/shareText';
import { storeWording } from '../utils/wording/store';
import type { Toasts } from './toasts';

export interface PlatformActions {
  shareArticle(article: Article): void;
  copyText(text: string): void;
  openLink(url: string): void;
  announce(message: string): void;
}

export function createPlatformActions(
  platform: Platform,
  toasts: Toasts,
  library: Library,
): PlatformActions {
  async function share(text: string): Promise<void> {
    if ((await platform.share(text)) === 'offered') return;
    await platform.copy(text);
    toasts.notify(storeWording.copiedInsteadOfShared);
  }

  return {
    shareArticle(article) {
      share(shareText(library.lawOf(article), article)).catch(() =>
        toasts.fail(storeWording.shareFailed),
      );
    },

    copyText(text) {
      platform.copy(text).then(
        () => toasts.notify(storeWording.copied),
        () => toasts.fail(storeWording.copyFailed),
      );
    },

    openLink(url) {
      platform.openUrl(url).catch(() => toasts.fail(storeWording.linkFailed));
    },

    announce: message => platform.announce(message),
  };
}
