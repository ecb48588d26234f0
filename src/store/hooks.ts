import { useMemo, useSyncExternalStore } from 'react';
import type { Article } from '../utils/statute/entities';
import type { Library } from '../utils/statute/library';
import type { Favorite, RecentRead, RecentSearch } from '../utils/records';
import type { Observable } from './observable';
import type { Actions } from './openStore';
import { useStore, useToasts } from './StoreProvider';
import type { Toast } from './toasts';

const ignoreChanges = () => (): void => {};

/**
 * Redraws when the selection changes, so `select` must return something stable.
 * A covered screen passes `live` false: it is not redrawn, and catches up when it turns true.
 */
function useSelection<T, Selection>(
  source: Observable<T>,
  live: boolean,
  select: (value: T) => Selection,
): Selection {
  return useSyncExternalStore(live ? source.subscribe : ignoreChanges, () =>
    select(source.get()),
  );
}

function useValue<T>(source: Observable<T>, live = true): T {
  return useSelection(source, live, value => value);
}

type WithArticle<Row> = Row & { article: Article };

/** Rows whose article no longer exists are left out here, and stay stored. */
function useArticleRows<Row extends { articleId: string }>(
  source: Observable<Row[]>,
  live: boolean,
): WithArticle<Row>[] {
  const library = useLibrary();
  const rows = useValue(source, live);
  return useMemo(
    () =>
      rows.flatMap(row => {
        const article = library.article(row.articleId);
        return article ? { ...row, article } : [];
      }),
    [library, rows],
  );
}

export function useLibrary(): Library {
  return useStore().library;
}

export function useActions(): Actions {
  return useStore().actions;
}

/** Newest first. */
export function useFavorites(live = true): WithArticle<Favorite>[] {
  return useArticleRows(useStore().records.favorites.shown, live);
}

export function useIsFavorite(articleId: string, live = true): boolean {
  return useSelection(useStore().records.favorites.shown, live, rows =>
    rows.some(row => row.articleId === articleId),
  );
}

/** Newest first. */
export function useRecentReads(live = true): WithArticle<RecentRead>[] {
  return useArticleRows(useStore().records.recentReads.shown, live);
}

function useLastRead(
  live: boolean,
  accepts: (article: Article) => boolean,
): Article | undefined {
  const { library, records } = useStore();
  return useSelection(records.progress.shown, live, rows =>
    rows
      .map(row => library.article(row.articleId))
      .find(article => article && accepts(article)),
  );
}

export function useProgress(lawId: string, live = true): Article | undefined {
  return useLastRead(live, article => article.lawId === lawId);
}

export function useLatestProgress(live = true): Article | undefined {
  return useLastRead(live, () => true);
}

/** Newest first. A filter whose law no longer exists reads as none. */
export function useRecentSearches(live = true): RecentSearch[] {
  const { library, records } = useStore();
  const rows = useValue(records.recentSearches.shown, live);
  return useMemo(
    () =>
      rows.map(row =>
        row.lawFilter === null || library.law(row.lawFilter)
          ? row
          : { ...row, lawFilter: null },
      ),
    [library, rows],
  );
}

export function useDisclaimerAccepted(live = true): boolean {
  return useValue(useStore().disclaimerAccepted, live);
}

export function useToast(): Toast | null {
  return useValue(useToasts().current);
}

export function useDismissToast(): (id: number) => void {
  return useToasts().dismiss;
}
