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
  const ids = new Set(route.params.articleIds);
  const articles = library.articles.filter(({ id }) => ids.has(id));
  const rows = setRows(library, articles);
  if (!articles[0]) return <NotFoundScreen />;
  return (
    <ArticlesView
      isSet
      articles={articles}
      rows={rows}
      title={scrollWords.setTitle(articles.length)}
      scope={articles.map(({ id }) => id).join()}
      first={articles[0]}
    />
  );
}
