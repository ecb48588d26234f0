import { use, useSyncExternalStore } from 'react';
import { storableAmong } from '../db/storableSearch';
import { IsShown } from '../utils/IsShown';
import type { Observable } from '../utils/observable';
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
 * A covered screen is not redrawn, and catches up when it is shown.
 */
export function useSelected<T, Selected>(
  source: Observable<T>,
  select: (value: T) => Selected,
): Selected {
  const subscribe = use(IsShown) ? source.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => select(source.get()));
}

function useValue<T>(source: Observable<T>): T {
  return useSelected(source, value => value);
}

type WithArticle<Row> = Row & { article: Article };

/** Rows whose article no longer exists are left out here, and stay stored. */
function useArticleRows<Row extends { articleId: string }>(
  source: Observable<Row[]>,
): WithArticle<Row>[] {
  const library = useLibrary();
  const rows = useValue(source);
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
export function useFavorites(): WithArticle<Favorite>[] {
  return useArticleRows(useStore().records.favorites.shown);
}

export function useFavoriteIds(): ReadonlySet<string> {
  const rows = useValue(useStore().records.favorites.shown);
  return new Set(rows.map(row => row.articleId));
}

export function useIsFavorite(articleId: string): boolean {
  return useSelected(useStore().records.favorites.shown, rows =>
    rows.some(row => row.articleId === articleId),
  );
}

/** Newest first. */
export function useRecentReads(): WithArticle<RecentRead>[] {
  return useArticleRows(useStore().records.recentReads.shown);
}

interface LastRead {
  article?: Article;
  /** Where 通读 was left. */
  scrolledTo?: Article;
  /** `article` was read there. */
  wasScrolling: boolean;
}

/** The latest place in one law, or in any. */
function useLatest(
  source: Observable<ReadingProgress[]>,
  lawId?: string,
): ReadingProgress | undefined {
  const library = useLibrary();
  return useSelected(source, rows =>
    rows.find(
      row => (!lawId || row.lawId === lawId) && library.article(row.articleId),
    ),
  );
}

export function useLastRead(lawId?: string): LastRead {
  const { library, records } = useStore();
  const progress = useLatest(records.progress.shown, lawId);
  const scroll = useLatest(records.scrollPlaces.shown, lawId);
  const article = progress && library.article(progress.articleId);
  const scrolledTo = scroll && library.article(scroll.articleId);
  // 通读 saves both at one instant.
  const wasScrolling =
    article === scrolledTo && progress?.updatedAt === scroll?.updatedAt;
  return { article, scrolledTo, wasScrolling };
}

export function useTextSize(): number {
  return useValue(useStore().records.settings.shown).textSize;
}

/** Newest first. A filter whose law no longer exists reads as none. */
export function useRecentSearches(): RecentSearch[] {
  const { library, records } = useStore();
  const rows = useValue(records.recentSearches.shown);
  return storableAmong(rows).map(row =>
    row.lawFilter === null || library.law(row.lawFilter)
      ? row
      : { ...row, lawFilter: null },
  );
}

export function useDisclaimerAccepted(): boolean {
  return useValue(useStore().disclaimerAccepted);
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
