import { useState } from 'react';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetControls';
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
  return (
    <>
      <IconButton
        name="copy"
        label={ui.reader.copy}
        onPress={() => setArticle(position.get().article)}
      />
      {article && (
        <Sheet title={ui.reader.copy} onClose={() => setArticle(undefined)}>
          {copyChoices(library.lawOf(article), article).map(
            ({ title, preview, text }) => (
              <SheetRow
                key={title}
                title={title}
                snippet={excerpt(preview)}
                onPress={() => copyText(text)}
              />
            ),
          )}
        </Sheet>
      )}
    </>
  );
}
