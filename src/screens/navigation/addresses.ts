import { findFocusedRoute } from '@react-navigation/native';
import type {
  LinkingOptions,
  NavigationState,
  ParamListBase,
  PartialState,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import type { Library } from '../../utils/statute/library';
import { ui } from '../../utils/wording/ui';
import { basePath, mirrored } from './addressBar';
import { TABS } from './routes';
import type { StackRoute, Tab } from './routes';

export type { StackRoute };

function stateOf(
  tab: Tab,
  ...routes: StackRoute[]
): PartialState<NavigationState> {
  return {
    routes: [
      { name: tab.name, state: { routes: [{ name: tab.home }, ...routes] } },
    ],
  };
}

export const LIBRARY_STATE = stateOf(TABS[0]);

/** The screens above the Library that an address leads to. Ids are checked here, so screens can trust them. */
function routesAt(path: string, library: Library): StackRoute[] {
  const [, lawId = '', about] = /^laws\/([^/]+)(\/about)?$/.exec(path) ?? [];
  if (library.law(lawId)) {
    const contents: StackRoute = { name: 'Contents', params: { lawId } };
    return about
      ? [contents, { name: 'LawInfo', params: { lawId } }]
      : [contents];
  }
  const article = library.article(/^articles\/(.+)$/.exec(path)?.[1] ?? '');
  if (!article) return [{ name: 'NotFound', params: undefined }];
  return [
    {
      name: 'Contents',
      params: { lawId: article.lawId, nodeId: article.tocNodeId },
    },
    { name: 'Reader', params: { articleId: article.id } },
  ];
}

function pathOf(route: StackRoute): string {
  switch (route.name) {
    case 'Contents':
      return `laws/${route.params.lawId}`;
    case 'LawInfo':
      return `laws/${route.params.lawId}/about`;
    case 'Reader':
      return `articles/${route.params.articleId}`;
    default:
      return tabOf(route.name)?.path ?? 'not-found';
  }
}

export function addressOf(route: StackRoute): string {
  return basePath + pathOf(route);
}

/** A tab's stack has no state until it has mounted, so the focused route may be the tab itself. */
function tabOf(routeName: string): Tab | undefined {
  return TABS.find(tab => tab.home === routeName || tab.name === routeName);
}

/** Addresses carry ids only: a query or a highlight would end up in the browser's history. */
export function linkingFor(library: Library): LinkingOptions<ParamListBase> {
  return {
    prefixes: ['lawreader://'],
    // The default gives up after 150 ms, which a cold start can outlast.
    getInitialURL: () => Linking.getInitialURL(),
    getStateFromPath(address) {
      const path = (
        address.startsWith(basePath) ? address.slice(basePath.length) : address
      )
        .replace(/[?#].*/, '')
        .replace(/(\/|index\.html)$/, '');
      const tab = TABS.find(candidate => candidate.path === path);
      return tab ? stateOf(tab) : stateOf(TABS[0], ...routesAt(path, library));
    },
    getPathFromState: state =>
      addressOf(mirrored(findFocusedRoute(state) as StackRoute)),
  };
}

export function titleOf(
  route: StackRoute | undefined,
  library: Library,
): string {
  const params = route?.params ?? {};
  const article =
    'articleId' in params
      ? library.article(String(params.articleId))
      : undefined;
  const law = 'lawId' in params ? library.law(String(params.lawId)) : undefined;
  const page = article
    ? library.lawOf(article).shortTitle + article.label
    : (law?.shortTitle ?? tabOf(route?.name ?? '')?.title);
  return page ? `${page} - ${ui.appName}` : ui.appName;
}
