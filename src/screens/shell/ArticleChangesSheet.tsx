import type { ReactElement } from 'react';
import { TextSheet } from '../../components/TextSheet';
import { useLibrary } from '../../store';
import type { ArticleChange } from '../../utils/records';
import { ui } from '../../utils/wording/ui';

const MOST_LISTED = 100;

interface ArticleChangesSheetProps {
  changes: ArticleChange[];
  onClose(): void;
}

export function ArticleChangesSheet({
  changes,
  onClose,
}: ArticleChangesSheetProps): ReactElement {
  const library = useLibrary();
  const words = ui.articleChanges;
  const lines = changes.slice(0, MOST_LISTED).map(({ lawId, from, to }) => {
    const law = library.law(lawId)?.shortTitle ?? words.droppedLaw;
    if (to === null) return words.gone(law, from);
    return to === from
      ? words.unchecked(law, from)
      : words.moved(law, from, to);
  });
  const unlisted = changes.length - lines.length;
  const more = unlisted > 0 ? [words.more(unlisted)] : [];
  return (
    <TextSheet
      title={words.title}
      paragraphs={[words.intro, ...lines, ...more]}
      confirm={{ title: words.accept }}
      onClose={onClose}
    />
  );
}
