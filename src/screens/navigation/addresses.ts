import { findFocusedRoute } from '@react-navigation/native';
import type {
  LinkingOptions,
  NavigationState,
  ParamListBase,
  PartialState,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { earlierArticleOf } from '../../utils/statute/earlierLaws';
import type { Library } from '../../utils/statute/library';
import { earlierWords } from '../../utils/wording/screens/earlier';
import { scrollWords } from '../../utils/wording/screens/scroll';
import { ui } from '../../utils/wording/ui';
import { basePath } from './addressBar';
import { mirrored } from './mirrored';
import { TABS } from './routes';
import type { StackRoute, Tab } from './routes';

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

const lawPartOf = (id: string): string => id.slice(0, id.lastIndexOf('-') + 1);

/** Ids joined by commas, each without its law where that is the one before's: company-5,6,civil-code-1. */
function listIds(articleIds: string[]): string {
  const laws = articleIds.map(lawPartOf);
  return articleIds
    .map((id, at) =>
      laws[at] === laws[at - 1] ? id.slice(laws[at]?.length) : id,
    )
    .join(',');
}

function listedIds(list: string): string[] {
  let law = '';
  return list.split(',').map(item => {
    const id = /^\d+$/.test(item) ? law + item : item;
    law = lawPartOf(id);
    return id;
  });
}

/** The screens above the Library that an address leads to. Ids are checked here, so screens can trust them. */
function routesAt(path: string, library: Library): StackRoute[] {
  const [kind, id = '', detail] = path.split('/');
  const article = library.article(id);
  const routes: StackRoute[] = [];
  if (kind === 'laws' && library.law(id)) {
    routes.push({ name: 'Contents', params: { lawId: id } });
    if (detail) routes.push({ name: 'LawInfo', params: { lawId: id } });
  } else if (kind === 'sets') {
    const articleIds = [...new Set(listedIds(id))].filter(listed =>
      library.article(listed),
    );
    if (articleIds.length > 0)
      routes.push({ name: 'ArticleSet', params: { articleIds } });
  } else if (article) {
    const { lawId, tocNodeId: nodeId } = article;
    routes.push(
      { name: 'Contents', params: { lawId, nodeId, articleId: id } },
      kind === 'read'
        ? { name: 'Scroll', params: { articleId: id, isResumed: true } }
        : { name: 'Reader', params: { articleId: id } },
    );
  } else if (earlierArticleOf(library.meta.earlierLaws, id)) {
    const articleId = library.article(detail ?? '')?.id;
    routes.push({ name: 'Comparison', params: { earlierId: id, articleId } });
  }
  // Whatever was passed over above makes the address differ from the screen's own.
  const top = routes[routes.length - 1];
  if (top && pathOf(top) === path) return routes;
  // The address stays, and opens after all if its article was only damaged. Two slashes would name a host.
  const kept = { path: basePath + path.replace(/^\/+/, '') };
  return [{ name: 'NotFound', params: undefined, ...kept }];
}

function pathOf(route: StackRoute): string {
  switch (route.name) {
    case 'Contents':
      return `laws/${route.params.lawId}`;
    case 'LawInfo':
      return `laws/${route.params.lawId}/about`;
    case 'Reader':
      return `articles/${route.params.articleId}`;
    case 'Scroll':
      return `read/${route.params.articleId}`;
    case 'ArticleSet':
      return `sets/${listIds(route.params.articleIds)}`;
    case 'Comparison':
      return ['earlier', route.params.earlierId, route.params.articleId]
        .filter(Boolean)
        .join('/');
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

function pageNameOf(route: StackRoute, library: Library): string | undefined {
  switch (route.name) {
    case 'Contents':
    case 'LawInfo':
      return library.law(route.params.lawId)?.shortTitle;
    case 'Reader':
    case 'Scroll': {
      const article = library.article(route.params.articleId);
      return article && library.nameOf(article);
    }
    case 'ArticleSet':
      return scrollWords.setTitle(route.params.articleIds.length);
    case 'Comparison':
      return earlierWords.title;
    default:
      return tabOf(route.name)?.title;
  }
}

export function titleOf(
  route: StackRoute | undefined,
  library: Library,
): string {
  const page = route && pageNameOf(route, library);
  return page ? `${page} - ${ui.appName}` : ui.appName;
}
