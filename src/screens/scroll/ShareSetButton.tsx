import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useActions } from '../../store';
import { useQuote } from '../../store/quoting';
import type { Excerpt } from '../../utils/statute/citation';
import { scrollWords } from '../../utils/wording/screens/scroll';

interface ShareSetButtonProps {
  excerpts: readonly Excerpt[];
  onTooLong(): void;
}

/** Shares a set's full text in one tap, as the Reader does an article's. */
export function ShareSetButton({
  excerpts,
  onTooLong,
}: ShareSetButtonProps): ReactElement {
  const { shareText } = useActions();
  const { text, refusal } = useQuote(excerpts, 'full');
  return (
    <IconButton
      name="share"
      label={scrollWords.shareSet(excerpts.length)}
      onPress={() => (refusal ? onTooLong() : shareText(text))}
    />
  );
}
