import { use } from 'react';
import type { ReactElement } from 'react';
import { IsShown } from '../../components/IsShown';
import { useTheme } from '../../components/theme/Theme';
import { useLibrary } from '../../store';
import { useScrollPosition } from '../../store/scrollPosition';
import type { Article } from '../../utils/statute/entities';
import type { ScreenProps } from '../navigation/routes';
import { useMirror } from '../navigation/useMirror';
import { NotFoundScreen } from '../NotFoundScreen';
import { ArticlesView } from './ArticlesView';
import { lawRows } from './scrollRows';

interface WholeLawProps {
  start: Article;
  nodeId?: string;
  onMove(articleId: string): void;
}

function WholeLaw({ start, nodeId, onMove }: WholeLawProps): ReactElement {
  const library = useLibrary();
  const { isCramped } = useTheme();
  const { shortTitle, abbreviation } = library.lawOf(start);
  const keep = useScrollPosition(start, use(IsShown));
  const articles = library.articles.filter(
    ({ lawId }) => lawId === start.lawId,
  );
  const rows = lawRows(library, articles);
  return (
    <ArticlesView
      articles={articles}
      rows={rows}
      title={isCramped ? abbreviation : shortTitle}
      start={start}
      startKey={nodeId}
      onRead={article => {
        keep(article);
        onMove(article.id);
      }}
    />
  );
}

/** 通读: a whole law as one scroll. */
export function ScrollScreen({ route }: ScreenProps<'Scroll'>): ReactElement {
  const { start, onMove } = useMirror(route);
  const article = useLibrary().article(start.articleId);
  if (!article) return <NotFoundScreen />;
  return <WholeLaw start={article} nodeId={start.nodeId} onMove={onMove} />;
}
