export type { Environment } from './environment';
export {
  useActions,
  useDisclaimerAccepted,
  useDismissToast,
  useFavorites,
  useIsFavorite,
  useLatestProgress,
  useLibrary,
  useProgress,
  useRecentReads,
  useRecentSearches,
  useToast,
} from './hooks';
export { StoreProvider, usePlatform, useStartup } from './StoreProvider';
