import type { ReactElement } from 'react';
import { BackHeader } from '../../components/Headers';
import { BarButton } from '../../components/scroll/BarButton';
import { splitParts } from '../../utils/statute/articleParts';
import type { Excerpt } from '../../utils/statute/citation';
import { ui } from '../../utils/wording/ui';

const words = ui.reader.quoting;

function titleOf({ article, parts }: Excerpt): string {
  const all = splitParts(article.text);
  if (parts.length === 0) return all.length > 1 ? words.howToPick : words.whole;
  const picked = all.filter((_, index) => parts.includes(index));
  const paragraphs = picked.flatMap(part =>
    part.item === null ? part.paragraph : [],
  );
  const items = picked.filter(part => !paragraphs.includes(part.paragraph));
  return words.picked(paragraphs.length, items.length);
}

interface QuoteHeaderProps {
  excerpt: Excerpt;
  onWhole(): void;
  onClose(): void;
}

/** The Reader's header while parts of its article are picked. */
export function QuoteHeader({
  excerpt,
  onWhole,
  onClose,
}: QuoteHeaderProps): ReactElement {
  return (
    <BackHeader
      title={titleOf(excerpt)}
      closeLabel={words.close}
      onBack={onClose}
    >
      {excerpt.parts.length > 0 && (
        <BarButton title={words.whole} onPress={onWhole} />
      )}
    </BackHeader>
  );
}
