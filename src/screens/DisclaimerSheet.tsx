import type { ReactElement } from 'react';
import { TextSheet } from '../components/TextSheet';
import { ui } from '../utils/wording/ui';

interface DisclaimerSheetProps {
  onAccept(): void;
  /** Left out at first launch, when only accepting closes it. */
  onClose?(): void;
}

export function DisclaimerSheet({
  onAccept,
  onClose,
}: DisclaimerSheetProps): ReactElement {
  return (
    <TextSheet
      title={ui.disclaimer.title}
      paragraphs={ui.disclaimer.paragraphs}
      confirm={{ title: ui.disclaimer.accept, onPress: onAccept }}
      onClose={onClose}
    />
  );
}
