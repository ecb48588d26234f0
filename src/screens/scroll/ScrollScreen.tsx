import type { ReactElement } from 'react';
import { useTheme } from '../../components/theme/Theme';
import { useLibrary } from '../../store';
import { useScrollPosition } from '../../store/scrollPosition';
import type { Article } from '../../utils/statute/entities';
import type { ScreenProps, StackParams } from '../navigation/routes';
import { useMirror } from '../navigation/useMirror';
import { NotFoundScreen } from '../NotFoundScreen';
import { ArticlesView } from './ArticlesView';
import { lawRows, placeOf, spotOf } from './scrollRows';

interface WholeLawProps {
  article: Article;
  opened: StackParams['Scroll'];
  onMove(to: StackParams['Scroll']): void;
}

function WholeLaw({ article, opened, onMove }: WholeLawProps): ReactElement {
  const library = useLibrary();
  const { isCramped } = useTheme();
  const { id: lawId, shortTitle, abbreviation } = library.lawOf(article);
  const { start, move } = useScrollPosition(
    { articleId: article.id, lawId, nodeId: opened.nodeId },
    opened.isResumed,
  );
  const articles = library.articles.filter(it => it.lawId === lawId);
  const rows = lawRows(library, articles);
  return (
    <ArticlesView
      scope={lawId}
      articles={articles}
      rows={rows}
      title={isCramped ? abbreviation : shortTitle}
      first={article}
      start={placeOf(rows, start)}
      onRead={(row, character) => {
        move(spotOf(row, character));
        onMove({ articleId: row.article.id, isResumed: true });
      }}
    />
  );
}

/** 通读: a whole law as one scroll. */
export function ScrollScreen({ route }: ScreenProps<'Scroll'>): ReactElement {
  const { start, onMove } = useMirror(route);
  const article = useLibrary().article(start.articleId);
  if (!article) return <NotFoundScreen />;
  return <WholeLaw article={article} opened={start} onMove={onMove} />;
}
