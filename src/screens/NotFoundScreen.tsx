import type { ReactElement } from 'react';
import { MessagePage } from '../components/Message';
import { ui } from '../utils/wording/ui';
import { useOpen } from './navigation/useOpen';

export function NotFoundScreen(): ReactElement {
  const open = useOpen();
  return (
    <MessagePage
      icon="alert"
      headingLevel={1}
      {...ui.notFound}
      action={{ title: ui.toLibrary, onPress: open.library }}
    />
  );
}
