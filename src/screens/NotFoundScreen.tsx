import type { ReactElement } from 'react';
import { MessagePage } from '../components/Message';
import { ui } from '../utils/wording/ui';
import { useGoToLibrary } from './navigation/useGoToLibrary';

export function NotFoundScreen(): ReactElement {
  return (
    <MessagePage
      icon="alert"
      headingLevel={1}
      {...ui.notFound}
      action={{ title: ui.toLibrary, onPress: useGoToLibrary() }}
    />
  );
}
