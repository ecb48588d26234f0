import {
  withFavorite,
  withFavorites,
  withoutFavorite,
  withoutFavorites,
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
  /** One write, which merges. Its 撤销 removes only those that were new. */
  addFavorites(articles: readonly Article[]): void;
  /** Offers 撤销. */
  removeFavorite(article: Article): void;
}

interface Removal {
  favorite: Favorite;
  position: number;
  name: string;
}

function idsOf(rows: Favorite[]): Set<string> {
  return new Set(rows.map(row => row.articleId));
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

  /** Resolves to the favorites that are new, or to nothing if they could not be saved. */
  async function add(
    articles: readonly Article[],
  ): Promise<Favorite[] | undefined> {
    const createdAt = now().toISOString();
    const rows = articles.map(({ id, lawId }) => ({
      articleId: id,
      lawId,
      createdAt,
    }));
    const [had, adding] = [idsOf(favorites.shown.get()), idsOf(rows)];
    removed.withdraw(({ favorite }) => adding.has(favorite.articleId));
    if (await save(withFavorites(rows))) {
      askForLastingStorage();
      return rows.filter(row => !had.has(row.articleId));
    }
    toasts.fail(storeWording.addFavoriteFailed);
    return undefined;
  }

  async function takeBack(rows: Favorite[]): Promise<void> {
    if (await save(withoutFavorites(rows))) return;
    added.add(rows);
    toasts.fail(storeWording.removeFavoriteFailed);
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
    const kept = idsOf(favorites.shown.get());
    unrestored.add(removals.filter(it => !kept.has(it.favorite.articleId)));
  }

  const namesOf = (removals: Removal[]): string[] => [
    ...new Set(removals.map(({ name }) => name)),
  ];
  const added = new UndoOffer<Favorite>(
    toasts,
    rows => ({ message: storeWording.favoritesAdded(idsOf(rows).size) }),
    takeBack,
  );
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
    const name = library.nameOf(article);
    return favorite && { favorite, position, name };
  }

  return {
    addFavorite: article => add([article]),

    async addFavorites(articles) {
      const rows = await add(articles);
      if (rows?.length === 0) toasts.notify(storeWording.favoritesAlready);
      else if (rows) added.add(rows);
    },

    async removeFavorite(article) {
      const removal = removalOf(article);
      if (removal) removed.add([removal]);
      if (await save(withoutFavorite(article.id))) return;
      removed.withdraw(other => other === removal);
      toasts.fail(storeWording.removeFavoriteFailed);
    },
  };
}
