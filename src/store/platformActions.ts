import type { Platform } from '../services/platform/types';
import { favoritesText, SHARE_LIMIT, shareText } from '../services/shareText';
import { citationsOf } from '../utils/statute/citation';
import type { Article } from '../utils/statute/entities';
import type { Library } from '../utils/statute/library';
import { storeWording } from '../utils/wording/store';
import type { Toasts } from './toasts';

/** A text that the share sheet cannot take, in characters. */
export interface Excess {
  length: number;
  limit: number;
}

export interface PlatformActions {
  shareArticle(article: Article): void;
  /** Shares nothing when it returns an excess. */
  shareArticles(articles: readonly Article[]): Excess | undefined;
  shareCitations(articles: readonly Article[]): void;
  /** As citations that Search reads back on another phone. */
  shareFavorites(articles: readonly Article[]): void;
  copyArticles(articles: readonly Article[]): void;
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

  function share(text: string): void {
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

    shareArticles(articles) {
      const text = shareText(library, articles);
      if (text.length > SHARE_LIMIT) {
        return { length: text.length, limit: SHARE_LIMIT };
      }
      share(text);
      return undefined;
    },

    shareCitations: articles => share(citationsOf(library, articles)),
    shareFavorites: articles => share(favoritesText(library, articles)),
    copyArticles: articles => copyText(shareText(library, articles)),
    copyText,

    openLink(url) {
      platform.openUrl(url).catch(() => toasts.fail(storeWording.linkFailed));
    },

    announce: message => platform.announce(message),
  };
}
