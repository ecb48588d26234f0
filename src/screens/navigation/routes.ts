import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IconName } from '../../components/Icon';
import type { ArticleTarget } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';

export type StackParams = {
  Library: undefined;
  Search: undefined;
  Favorites: undefined;
  Recent: undefined;
  Contents: {
    lawId: string;
    /** The tree opens at this node. */
    nodeId?: string;
    /** The article whose breadcrumb led here. */
    articleId?: string;
  };
  LawInfo: { lawId: string };
  Reader: {
    articleId: string;
    /** Search terms to highlight. */
    terms?: string[];
    /** Cited paragraphs and items to mark. */
    parts?: number[];
    /** An article whose citations here are marked. */
    citedId?: string;
    notice?: string;
  };
  /** The article's whole law. */
  Scroll: {
    articleId: string;
    /** It opens at this heading above the article. */
    nodeId?: string;
    /** If the law's saved place is in this article, it opens at that line. */
    isResumed?: boolean;
  };
  ArticleSet: {
    articleIds: string[];
    /** Cited paragraphs and items, by article id. */
    parts?: Record<string, number[]>;
    title?: string;
  };
  Comparison: { earlierId: string; articleId?: string };
  NotFound: undefined;
};

/** The set of some articles, each once, with the parts of them that were cited. */
export function setOf(
  targets: readonly ArticleTarget[],
): StackParams['ArticleSet'] {
  const parts: Record<string, number[]> = {};
  targets.forEach(({ articleId, parts: cited }) => {
    parts[articleId] = [...new Set([...(parts[articleId] ?? []), ...cited])];
  });
  return { articleIds: Object.keys(parts), parts };
}

export type StackRoute = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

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
