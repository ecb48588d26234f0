/* eslint-disable @typescript-eslint/no-require-imports -- React Navigation's way to load a screen on first use. */
import type { ComponentType } from 'react';
import type { ScreenProps, StackParams } from './routes';

type Screens = {
  [Name in keyof StackParams]: () => ComponentType<ScreenProps<Name>>;
};

/** A launch evaluates only the screen that it shows. `lazy` would put a blank frame before each of the others. */
export const SCREENS: Screens = {
  Library: () => require('../LibraryScreen').LibraryScreen,
  Search: () => require('../search/SearchScreen').SearchScreen,
  Favorites: () => require('../FavoritesScreen').FavoritesScreen,
  Recent: () => require('../RecentScreen').RecentScreen,
  Contents: () => require('../contents/ContentsScreen').ContentsScreen,
  Reader: () => require('../reader/ReaderScreen').ReaderScreen,
  Scroll: () => require('../scroll/ScrollScreen').ScrollScreen,
  ArticleSet: () => require('../scroll/ArticleSetScreen').ArticleSetScreen,
  Comparison: () => require('../comparison/ComparisonScreen').ComparisonScreen,
  LawInfo: () => require('../LawInfoScreen').LawInfoScreen,
  NotFound: () => require('../NotFoundScreen').NotFoundScreen,
};
