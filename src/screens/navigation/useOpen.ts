import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Article } from '../../utils/statute/entities';
import { TABS } from './routes';
import type { StackParams, StackRoute } from './routes';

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
  const navigation = useNavigation();
  return useMemo(() => {
    // The second tap of a double tap finds the screen already left.
    const go = (action: NavigationAction): void => {
      if (navigation.isFocused()) navigation.dispatch(action);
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
      contents: push('Contents'),
      lawInfo: push('LawInfo'),
      crumb({ id: articleId, lawId }, nodeId) {
        const { routes = [], index = 0 } = navigation.getState() ?? {};
        const below = routes[index - 1] as StackRoute | undefined;
        const isBelow =
          below?.name === 'Contents' && below.params.lawId === lawId;
        const { popTo, replace } = StackActions;
        go(
          (isBelow ? popTo : replace)('Contents', { lawId, nodeId, articleId }),
        );
      },
      library: () =>
        go(CommonActions.navigate(libraryTab, { screen: home, pop: true })),
      back: () => go(CommonActions.goBack()),
    };
  }, [navigation]);
}
