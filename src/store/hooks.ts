import { useSyncExternalStore } from 'react';
import type { Article } from '../utils/statute/entities';
import type { Library } from '../utils/statute/library';
import type {
  ArticleChange,
  Favorite,
  ReadingProgress,
  RecentRead,
  RecentSearch,
} from '../utils/records';
import type { OfflineCopy } from './environment';
import type { Observable } from './observable';
import type { Actions } from './openStore';
import {
  useEnvironment,
  usePlatform,
  useStore,
  useToasts,
} from './StoreProvider';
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
  return rows.flatMap(row => {
    const article = library.article(row.articleId);
    return article ? { ...row, article } : [];
  });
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

export function useFavoriteIds(live = true): ReadonlySet<string> {
  const rows = useValue(useStore().records.favorites.shown, live);
  return new Set(rows.map(row => row.articleId));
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

/** The latest place in one law, or in any when `lawId` is null. */
function usePlace(
  source: Observable<ReadingProgress[]>,
  lawId: string | null,
  live: boolean,
): Article | undefined {
  const library = useLibrary();
  return useSelection(source, live, rows =>
    rows
      .filter(row => lawId === null || row.lawId === lawId)
      .map(row => library.article(row.articleId))
      .find(article => article !== undefined),
  );
}

export function useProgress(lawId: string, live = true): Article | undefined {
  return usePlace(useStore().records.progress.shown, lawId, live);
}

export function useLatestProgress(live = true): Article | undefined {
  return usePlace(useStore().records.progress.shown, null, live);
}

export function useScrollPlace(
  lawId: string,
  live = true,
): Article | undefined {
  return usePlace(useStore().records.scrollPlaces.shown, lawId, live);
}

export function useLatestScrollPlace(live = true): Article | undefined {
  return usePlace(useStore().records.scrollPlaces.shown, null, live);
}

export function useTextSize(live = true): number {
  return useValue(useStore().records.settings.shown, live).textSize;
}

/** Newest first. A filter whose law no longer exists reads as none. */
export function useRecentSearches(live = true): RecentSearch[] {
  const { library, records } = useStore();
  const rows = useValue(records.recentSearches.shown, live);
  return rows.map(row =>
    row.lawFilter === null || library.law(row.lawFilter)
      ? row
      : { ...row, lawFilter: null },
  );
}

export function useDisclaimerAccepted(live = true): boolean {
  return useValue(useStore().disclaimerAccepted, live);
}

/** What content updates did to the records, until the user has been told. */
export function useArticleChanges(): ArticleChange[] {
  return useValue(useStore().records.articleChanges.shown);
}

export function useNeedsHomeScreenAdvice(): boolean {
  const { records, isReadOnly } = useStore();
  const { homeScreenAdvised } = useValue(records.appState.shown);
  return usePlatform().clearsIdleSites && !isReadOnly && !homeScreenAdvised;
}

export function useIsReadOnly(): boolean {
  return useStore().isReadOnly;
}

export function useOfflineCopy(): OfflineCopy {
  return useValue(useEnvironment().offlineCopy);
}

export function useToast(): Toast | null {
  return useValue(useToasts().current);
}

export function useDismissToast(): (id: number) => void {
  return useToasts().dismiss;
}
