import {
  withFavorite,
  withFavorites,
  withoutFavorite,
  type Operation,
} from '../db/operations';
import type { Favorite } from '../utils/records';
import type { Article } from '../utils/statute/entities';
import type { Library } from '../utils/statute/library';
import { storeWording } from '../utils/wording/store';
import type { Environment } from './environment';
import { saveEdits, type Records } from './records';
import type { Toasts } from './toasts';
import { UndoOffer } from './undoOffer';

export interface FavoriteActions {
  addFavorite(article: Article): void;
  /** One write, which merges, and a toast that says how it went. */
  addFavorites(articles: readonly Article[]): void;
  removeFavorite(article: Article, options?: { undoable?: boolean }): void;
}

interface Removal {
  favorite: Favorite;
  position: number;
  name: string;
}

/** A star that would be gone at the next launch is better not shown. */
export function refuseFavoriteActions(toasts: Toasts): FavoriteActions {
  const refuse = (): void => toasts.fail(storeWording.readOnlyFavorites);
  return { addFavorite: refuse, addFavorites: refuse, removeFavorite: refuse };
}

export function createFavoriteActions(
  { storage, platform, now }: Environment,
  { favorites, appState }: Records,
  library: Library,
  toasts: Toasts,
): FavoriteActions {
  function save(operation: Operation<Favorite[]>): Promise<boolean> {
    return saveEdits(storage, [favorites.edit(operation)]);
  }

  // Not at launch: Firefox asks the user, who by now has something to keep.
  function askForLastingStorage(): void {
    if (appState.shown.get().lastingStorageAsked) return;
    if (!platform.askForLastingStorage) return;
    platform.askForLastingStorage();
    saveEdits(storage, [
      appState.edit(state => ({ ...state, lastingStorageAsked: true })),
    ]);
  }

  async function add(articles: readonly Article[]): Promise<boolean> {
    const createdAt = now().toISOString();
    const saved = await save(
      withFavorites(
        articles.map(({ id, lawId }) => ({ articleId: id, lawId, createdAt })),
      ),
    );
    if (saved) askForLastingStorage();
    else toasts.fail(storeWording.addFavoriteFailed);
    return saved;
  }

  async function restore(removals: Removal[]): Promise<void> {
    const saved = await save(rows =>
      removals.reduceRight(
        (restored, { favorite, position }) =>
          withFavorite(favorite, position)(restored),
        rows,
      ),
    );
    if (saved) return;
    // One whose removal failed too is still there.
    const kept = new Set(favorites.shown.get().map(row => row.articleId));
    unrestored.add(removals.filter(it => !kept.has(it.favorite.articleId)));
  }

  const namesOf = (removals: Removal[]): string[] => [
    ...new Set(removals.map(({ name }) => name)),
  ];
  const removed = new UndoOffer<Removal>(
    toasts,
    items => ({ message: storeWording.favoritesRemoved(namesOf(items)) }),
    restore,
  );
  // Its timing out would lose the favorites, so it waits.
  const unrestored = new UndoOffer<Removal>(
    toasts,
    items => ({
      message: storeWording.undoFailed(namesOf(items)),
      life: 'waits',
    }),
    restore,
  );

  function removalOf(article: Article): Removal | undefined {
    const rows = favorites.shown.get();
    const position = rows.findIndex(row => row.articleId === article.id);
    const favorite = rows[position];
    const name = library.lawOf(article).shortTitle + article.label;
    return favorite && { favorite, position, name };
  }

  return {
    addFavorite: article => add([article]),

    async addFavorites(articles) {
      if (await add(articles)) {
        toasts.notify(storeWording.favoritesAdded(articles.length));
      }
    },

    async removeFavorite(article, { undoable = false } = {}) {
      const removal = undoable ? removalOf(article) : undefined;
      if (removal) removed.add([removal]);
      if (await save(withoutFavorite(article.id))) return;
      if (removal) removed.withdraw(removal);
      toasts.fail(storeWording.removeFavoriteFailed);
    },
  };
}
