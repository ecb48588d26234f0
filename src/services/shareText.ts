import { citationOf, citationsOf, whole } from '../utils/statute/citation';
import type { Article } from '../utils/statute/entities';
import type { Library } from '../utils/statute/library';
import { shareWording } from '../utils/wording/share';
import { storeWording } from '../utils/wording/store';

/**
 * In characters. Android hands the text to the share sheet several times over,
 * through a buffer of 1 MB that all of the app's transactions share.
 */
export const SHARE_LIMIT = 50000;

/** Each article under its citation, then the snapshot line once. */
export function shareText(
  library: Library,
  articles: readonly Article[],
): string {
  const passages = articles.map(
    article => `${citationOf(library, whole(article))}\n${article.text}`,
  );
  const dates = new Set(
    articles.map(article => library.lawOf(article).retrievedOn),
  );
  const snapshot = storeWording.snapshotLine([...dates].sort().join('、'));
  return `${passages.join('\n\n')}\n${snapshot}`;
}

/** Search reads this back. Without its version, a number might be an earlier law's. */
export function favoritesText(
  library: Library,
  articles: readonly Article[],
): string {
  return [
    shareWording.favoritesTitle,
    citationsOf(library, articles.map(whole), { withVersions: true }),
    shareWording.howFavoritesMove,
  ].join('\n');
}
