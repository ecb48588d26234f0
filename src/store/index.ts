export type { Environment } from './environment';
export {
  useActions,
  useDisclaimerAccepted,
  useDismissToast,
  useFavoriteIds,
  useFavorites,
  useIsFavorite,
  useLatestProgress,
  useLatestScrollPlace,
  useLibrary,
  useProgress,
  useRecentReads,
  useRecentSearches,
  useScrollPlace,
  useTextSize,
  useToast,
} from './hooks';
export { StoreProvider, usePlatform, useStartup } from './StoreProvider';
