import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../../components/theme/Theme';
import type { Article } from '../../utils/statute/entities';
import { isList } from './arrangement';
import { TABS } from './routes';
import type { ScreenProps, StackParams, StackRoute } from './routes';

export interface Open {
  reader(page: StackParams['Reader']): void;
  scroll(place: StackParams['Scroll']): void;
  articleSet(set: StackParams['ArticleSet']): void;
  comparison(pair: StackParams['Comparison']): void;
  contents(place: StackParams['Contents']): void;
  lawInfo(law: StackParams['LawInfo']): void;
  /** Follows an article's breadcrumb to a node of Contents, or to the law's top. It leaves this screen and no other. */
  crumb(article: Article, nodeId?: string): void;
  /** The list of laws, from any tab, whatever the Library tab last showed. */
  library(): void;
  back(): void;
}

/** The ways from one screen to another. They keep their identity, so effects may depend on them. */
export function useOpen(): Open {
  const navigation =
    useNavigation<ScreenProps<keyof StackParams>['navigation']>();
  const { key, name: ownName } = useRoute();
  const isWide = !!useTheme().panes;
  return useMemo(() => {
    // A list acts beside a text as it would on a phone, after Back had closed that.
    const go = (action: NavigationAction): void => {
      const { routes, index } = navigation.getState();
      const isBeside = isWide && routes.filter(isList).pop()?.key === key;
      // The second tap of a double tap finds the screen already left.
      if (!(isBeside ? navigation.getParent() : navigation)?.isFocused())
        return;
      const above = index - routes.findIndex(route => route.key === key);
      if (above > 0) navigation.dispatch(StackActions.pop(above));
      navigation.dispatch(action);
    };
    const isContentsBelow = (lawId: string): boolean => {
      const { routes, index } = navigation.getState();
      const below = routes[index - 1] as StackRoute | undefined;
      return below?.name === 'Contents' && below.params.lawId === lawId;
    };
    const hasListBeside = isWide && !isList({ name: ownName });
    // Contents goes under this screen, which stays open.
    const showBeside = (params: StackParams['Contents']): void => {
      const state = navigation.getState();
      const routes = state.routes.slice(0, -1);
      const below = isContentsBelow(params.lawId) ? routes.pop() : undefined;
      routes.push(
        {
          key: below?.key ?? `Contents-${routes.length}-${key}`,
          name: 'Contents',
          params,
        },
        ...state.routes.slice(-1),
      );
      go(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    };
    // Each visit gets parameters of its own, by which its position is mirrored.
    const push = (name: keyof StackParams) => (params: object) =>
      go(StackActions.push(name, { ...params }));
    const [{ name: libraryTab, home }] = TABS;
    return {
      reader: push('Reader'),
      scroll: push('Scroll'),
      articleSet: push('ArticleSet'),
      comparison: push('Comparison'),
      contents: hasListBeside ? showBeside : push('Contents'),
      lawInfo: push('LawInfo'),
      crumb({ id: articleId, lawId }, nodeId) {
        const params = { lawId, nodeId, articleId };
        const { popTo, replace } = StackActions;
        if (hasListBeside) showBeside(params);
        else go((isContentsBelow(lawId) ? popTo : replace)('Contents', params));
      },
      library: () =>
        go(CommonActions.navigate(libraryTab, { screen: home, pop: true })),
      back: () => go(CommonActions.goBack()),
    };
  }, [isWide, key, navigation, ownName]);
}
