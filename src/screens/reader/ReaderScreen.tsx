import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLibrary } from '../../store';
import type { ScreenProps } from '../navigation/routes';
import { useMirror } from '../navigation/useMirror';
import { useOpen } from '../navigation/useOpen';
import { NotFoundScreen } from '../NotFoundScreen';
import { ReadingView } from './ReadingView';

/** Joins the reading view to navigation. */
export function ReaderScreen({ route }: ScreenProps<'Reader'>): ReactElement {
  const open = useOpen();
  const { start, onMove } = useMirror(route);
  const isOnTop = useNavigationState(
    ({ routes, index }) => routes[index]?.key === route.key,
  );
  const article = useLibrary().article(start.articleId);
  if (!article) return <NotFoundScreen />;
  return (
    <ReadingView
      start={{ ...start, article }}
      isOnTop={isOnTop}
      open={open}
      onMove={onMove}
    />
  );
}
