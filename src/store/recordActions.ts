import {
  withFavorite,
  withFavorites,
  withoutFavorite,
  withProgress,
  withRecentRead,
  withRecentSearch,
  type Operation,
} from '../db/operations';
import type { Article } from '../utils/statute/entities';
import type {
  AppState,
  Favorite,
  ReadingProgress,
  RecentRead,
  RecentSearch,
  Settings,
} from '../utils/records';
import { storeWording } from '../utils/wording/store';
import type { OptimisticRecord } from './optimisticRecord';
import type { Toasts } from './toasts';

export type Records = {
  favorites: OptimisticRecord<Favorite[]>;
  progress: OptimisticRecord<ReadingProgress[]>;
  scrollPlaces: OptimisticRecord<ReadingProgress[]>;
  recentReads: OptimisticRecord<RecentRead[]>;
  recentSearches: OptimisticRecord<RecentSearch[]>;
  appState: OptimisticRecord<AppState>;
  settings: OptimisticRecord<Settings>;
};

export interface RecordActions {
  addFavorite(article: Article): void;
  /** One write, which merges, and a toast that says how it went. */
  addFavorites(articles: readonly Article[]): void;
  removeFavorite(article: Article, options?: { undoable?: boolean }): void;
  recordReading(article: Article): void;
  /** Saves the law's 通读 place and its progress, and adds nothing to the history. */
  recordScrollPlace(article: Article): void;
  clearRecentReads(): void;
  rememberSearch(query: string, lawFilter: string | null): void;
  clearRecentSearches(): void;
  acceptDisclaimer(): void;
  setTextSize(textSize: number): void;
}

// Anything longer is a pasted document, which may name people.
const MAX_REMEMBERED_QUERY = 500;

export function createRecordActions(
  {
    favorites,
    progress,
    scrollPlaces,
    recentReads,
    recentSearches,
    appState,
    settings,
  }: Records,
  toasts: Toasts,
  now: () => Date,
): RecordActions {
  async function save<T>(
    record: OptimisticRecord<T>,
    operation: Operation<T>,
    failure: string,
  ): Promise<boolean> {
    const saved = await record.update(operation);
    if (!saved) toasts.fail(failure);
    return saved;
  }

  function saveFavorite(favorite: Favorite, position?: number): void {
    const operation = withFavorite(favorite, position);
    save(favorites, operation, storeWording.addFavoriteFailed);
  }

  /** Returns the toast's id, unless the article is no favorite. */
  function offerUndo(articleId: string): number | undefined {
    const rows = favorites.shown.get();
    const position = rows.findIndex(row => row.articleId === articleId);
    const favorite = rows[position];
    if (!favorite) return undefined;
    const toastId = toasts.notify(storeWording.favoriteRemoved, {
      label: storeWording.undo,
      run() {
        toasts.dismiss(toastId);
        saveFavorite(favorite, position);
      },
    });
    return toastId;
  }

  return {
    addFavorite({ id: articleId, lawId }) {
      saveFavorite({ articleId, lawId, createdAt: now().toISOString() });
    },

    async addFavorites(articles) {
      const createdAt = now().toISOString();
      const rows = articles.map(({ id, lawId }) => ({
        articleId: id,
        lawId,
        createdAt,
      }));
      if (
        await save(
          favorites,
          withFavorites(rows),
          storeWording.addFavoriteFailed,
        )
      ) {
        toasts.notify(storeWording.favoritesAdded(rows.length));
      }
    },

    removeFavorite({ id }, { undoable = false } = {}) {
      const undoToastId = undoable ? offerUndo(id) : undefined;
      const failure = storeWording.removeFavoriteFailed;
      save(favorites, withoutFavorite(id), failure).then(saved => {
        if (!saved && undoToastId !== undefined) toasts.dismiss(undoToastId);
      });
    },

    recordReading({ id: articleId, lawId }) {
      const time = now().toISOString();
      const failure = storeWording.recordReadingFailed;
      save(
        progress,
        withProgress({ lawId, articleId, updatedAt: time }),
        failure,
      );
      save(
        recentReads,
        withRecentRead({ articleId, lawId, openedAt: time }),
        failure,
      );
    },

    recordScrollPlace({ id: articleId, lawId }) {
      const updatedAt = now().toISOString();
      const operation = withProgress({ lawId, articleId, updatedAt });
      save(scrollPlaces, operation, storeWording.recordReadingFailed);
      save(progress, operation, storeWording.recordReadingFailed);
    },

    clearRecentReads() {
      save(recentReads, () => [], storeWording.clearRecentReadsFailed);
    },

    rememberSearch(typed, lawFilter) {
      const query = typed.trim();
      if (query === '' || query.length > MAX_REMEMBERED_QUERY) return;
      save(
        recentSearches,
        withRecentSearch({ query, lawFilter, searchedAt: now().toISOString() }),
        storeWording.rememberSearchFailed,
      );
    },

    clearRecentSearches() {
      save(recentSearches, () => [], storeWording.clearRecentSearchesFailed);
    },

    setTextSize(textSize) {
      save(
        settings,
        current => ({ ...current, textSize }),
        storeWording.setTextSizeFailed,
      );
    },

    acceptDisclaimer() {
      save(
        appState,
        state => ({ ...state, disclaimerAccepted: true }),
        storeWording.acceptDisclaimerFailed,
      );
    },
  };
}
