import type { ReactElement } from 'react';
import { EntryRow } from '../../components/rows/EntryRow';
import { Sheet } from '../../components/Sheet';
import { useActions, useLibrary } from '../../store';
import { copyChoices } from './copyChoices';
import type { Article } from '../../utils/statute/entities';
import { excerpt } from '../../utils/format';
import { ui } from '../../utils/wording/ui';

interface CopySheetProps {
  article: Article;
  onClose(): void;
}

export function CopySheet({ article, onClose }: CopySheetProps): ReactElement {
  const law = useLibrary().lawOf(article);
  const { copyText } = useActions();
  return (
    <Sheet title={ui.reader.copy} onClose={onClose}>
      {copyChoices(law, article).map(({ title, preview, text }) => (
        <EntryRow
          key={title}
          title={title}
          snippet={excerpt(preview)}
          onPress={() => {
            copyText(text);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
