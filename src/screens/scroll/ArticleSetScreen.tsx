import type { ReactElement } from 'react';
import { useLibrary } from '../../store';
import { scrollWords } from '../../utils/wording/screens/scroll';
import type { ScreenProps } from '../navigation/routes';
import { NotFoundScreen } from '../NotFoundScreen';
import { ArticlesView } from './ArticlesView';
import { setRows } from './scrollRows';

/** Some articles together, in statute order. It saves no position. */
export function ArticleSetScreen({
  route,
}: ScreenProps<'ArticleSet'>): ReactElement {
  const library = useLibrary();
  const { articleIds, parts, title } = route.params;
  const ids = new Set(articleIds);
  const articles = library.articles.filter(({ id }) => ids.has(id));
  const rows = setRows(library, articles);
  if (!articles[0]) return <NotFoundScreen />;
  return (
    <ArticlesView
      isSet
      articles={articles}
      rows={rows}
      cited={parts}
      title={title ?? scrollWords.setTitle(articles.length)}
      scope={JSON.stringify([articleIds, parts])}
      first={articles[0]}
    />
  );
}
