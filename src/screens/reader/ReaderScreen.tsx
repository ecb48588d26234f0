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
  const isLatest = useNavigationState(
    ({ routes }) =>
      routes.filter(({ name }) => name === route.name).pop()?.key === route.key,
  );
  const article = useLibrary().article(start.articleId);
  if (!article) return <NotFoundScreen />;
  return (
    <ReadingView
      start={{ ...start, article }}
      isLatest={isLatest}
      open={open}
      onMove={onMove}
    />
  );
}
