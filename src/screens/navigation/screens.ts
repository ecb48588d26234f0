/* eslint-disable @typescript-eslint/no-require-imports -- React Navigation's way to load a screen on first use. */

/** A launch evaluates only the screen that it shows. `lazy` would put a blank frame before each of the others. */
export const SCREENS = {
  Library: () =>
    (require('../LibraryScreen') as typeof import('../LibraryScreen'))
      .LibraryScreen,
  Search: () =>
    (
      require('../search/SearchScreen') as typeof import('../search/SearchScreen')
    ).SearchScreen,
  Favorites: () =>
    (require('../FavoritesScreen') as typeof import('../FavoritesScreen'))
      .FavoritesScreen,
  Recent: () =>
    (require('../RecentScreen') as typeof import('../RecentScreen'))
      .RecentScreen,
  Contents: () =>
    (
      require('../contents/ContentsScreen') as typeof import('../contents/ContentsScreen')
    ).ContentsScreen,
  Reader: () =>
    (
      require('../reader/ReaderScreen') as typeof import('../reader/ReaderScreen')
    ).ReaderScreen,
  Scroll: () =>
    (
      require('../scroll/ScrollScreen') as typeof import('../scroll/ScrollScreen')
    ).ScrollScreen,
  ArticleSet: () =>
    (
      require('../scroll/ArticleSetScreen') as typeof import('../scroll/ArticleSetScreen')
    ).ArticleSetScreen,
  Comparison: () =>
    (
      require('../comparison/ComparisonScreen') as typeof import('../comparison/ComparisonScreen')
    ).ComparisonScreen,
  LawInfo: () =>
    (require('../LawInfoScreen') as typeof import('../LawInfoScreen'))
      .LawInfoScreen,
  NotFound: () =>
    (require('../NotFoundScreen') as typeof import('../NotFoundScreen'))
      .NotFoundScreen,
};
