import { useState } from 'react';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { EntryRow } from '../../components/rows/EntryRow';
import { Sheet } from '../../components/Sheet';
import { useActions, useLibrary } from '../../store';
import { excerpt } from '../../utils/format';
import type { Article } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import { copyChoices } from './copyChoices';
import type { Position } from './position';

export function CopyButton({ position }: { position: Position }): ReactElement {
  const library = useLibrary();
  const { copyText } = useActions();
  const [article, setArticle] = useState<Article>();
  const close = (): void => setArticle(undefined);
  return (
    <>
      <IconButton
        name="copy"
        label={ui.reader.copy}
        onPress={() => setArticle(position.get().article)}
      />
      {article && (
        <Sheet title={ui.reader.copy} onClose={close}>
          {copyChoices(library.lawOf(article), article).map(
            ({ title, preview, text }) => (
              <EntryRow
                key={title}
                title={title}
                snippet={excerpt(preview)}
                onPress={() => {
                  copyText(text);
                  close();
                }}
              />
            ),
          )}
        </Sheet>
      )}
    </>
  );
}
