export type { Environment } from './environment';
export {
  useActions,
  useArticleChanges,
  useDisclaimerAccepted,
  useDismissToast,
  useFavoriteIds,
  useFavorites,
  useIsFavorite,
  useIsReadOnly,
  useLatestProgress,
  useLatestScrollPlace,
  useLibrary,
  useNeedsHomeScreenAdvice,
  useOfflineCopy,
  useProgress,
  useRecentReads,
  useRecentSearches,
  useScrollPlace,
  useTextSize,
  useToast,
} from './hooks';
export { StoreProvider, usePlatform, useStartup } from './StoreProvider';
