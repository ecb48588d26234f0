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
  useLastRead,
  useLibrary,
  useNeedsHomeScreenAdvice,
  useOfflineCopy,
  useRecentReads,
  useRecentSearches,
  useTextSize,
  useToast,
} from './hooks';
export { StoreProvider, usePlatform, useStartup } from './StoreProvider';
