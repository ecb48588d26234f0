import type { ReactElement } from 'react';
import type { IconName } from '../components/Icon';
import { MessagePage } from '../components/Message';
import { useIsReadOnly } from '../store';
import { ui } from '../utils/wording/ui';
import { useOpen } from './navigation/useOpen';

interface NoRecordsProps {
  icon: IconName;
  words: { empty: string; emptyHint: string; unreadable: string };
}

/** In place of an empty list. In 仅阅读 storage has failed, so an empty list does not show that nothing is saved. */
export function NoRecords({ icon, words }: NoRecordsProps): ReactElement {
  const open = useOpen();
  const action = { title: ui.favorites.toLibrary, onPress: open.library };
  return useIsReadOnly() ? (
    <MessagePage
      icon="alert"
      title={words.unreadable}
      hint={ui.unreadableHint}
      action={action}
    />
  ) : (
    <MessagePage
      icon={icon}
      title={words.empty}
      hint={words.emptyHint}
      action={action}
    />
  );
}
