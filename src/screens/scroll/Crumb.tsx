import { useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { PlaceBar } from '../../components/scroll/PlaceBar';
import { useLibrary } from '../../store';
import type { Observable } from '../../utils/observable';
import type { Article } from '../../utils/statute/entities';
import { useOpen } from '../navigation/useOpen';
import { versioned } from './scrollRows';

interface CrumbProps {
  inView: Observable<Article>;
  isSet?: boolean;
  isSelecting: boolean;
}

/** Where the article at the top belongs: its section or, in a set, its law. */
export function Crumb({
  inView,
  isSet,
  isSelecting,
}: CrumbProps): ReactElement {
  const library = useLibrary();
  const open = useOpen();
  const article = useSyncExternalStore(inView.subscribe, () => inView.get());
  const { id: articleId, lawId, tocNodeId: nodeId } = article;
  // Back must lead to the selection.
  const toContents = (): void =>
    isSelecting
      ? open.contents({ lawId, nodeId, articleId })
      : open.crumb(article, nodeId);
  const section = library.node(nodeId);
  if (isSet || !section) {
    const law = versioned(library.lawOf(article));
    return <PlaceBar path={[law]} onPress={toContents} />;
  }
  const before = section.firstArticleNo - 1;
  return (
    <PlaceBar
      path={library.pathTo(section.id).map(node => node.title)}
      place={{
        nth: article.number - before,
        total: section.lastArticleNo - before,
      }}
      onPress={toContents}
    />
  );
}
