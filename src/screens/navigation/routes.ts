import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IconName } from '../../components/Icon';
import { ui } from '../../utils/wording/ui';

export type StackParams = {
  Library: undefined;
  Search: undefined;
  Favorites: undefined;
  Recent: undefined;
  /** With `nodeId`, the tree opens at that node. */
  Contents: { lawId: string; nodeId?: string };
  LawInfo: { lawId: string };
  Reader: {
    articleId: string;
    /** Search terms to highlight. */
    terms?: string[];
    /** Cited paragraphs and items to mark. */
    parts?: number[];
    notice?: string;
  };
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export const TABS = [
  {
    name: 'LibraryTab',
    home: 'Library',
    path: '',
    title: ui.tabs.library,
    icon: 'book',
  },
  {
    name: 'SearchTab',
    home: 'Search',
    path: 'search',
    title: ui.tabs.search,
    icon: 'search',
  },
  {
    name: 'FavoritesTab',
    home: 'Favorites',
    path: 'favorites',
    title: ui.tabs.favorites,
    icon: 'star',
  },
  {
    name: 'RecentTab',
    home: 'Recent',
    path: 'recent',
    title: ui.tabs.recent,
    icon: 'clock',
  },
] as const satisfies readonly {
  name: string;
  home: keyof StackParams;
  path: string;
  title: string;
  icon: IconName;
}[];

export type Tab = (typeof TABS)[number];
