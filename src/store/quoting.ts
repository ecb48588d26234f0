import { quote } from '../services/quoting';
import type { QuoteForm } from '../services/quoting';
import { SHARE_LIMIT } from '../services/shareText';
import type { Excerpt } from '../utils/statute/citation';
import { shareWording } from '../utils/wording/share';
import { useLibrary } from './hooks';

export type { QuoteForm };

interface Quote {
  /** Empty when nothing is picked. */
  text: string;
  /** Why the share sheet cannot take it. */
  refusal?: string;
}

export function useQuote(excerpts: readonly Excerpt[], form: QuoteForm): Quote {
  const library = useLibrary();
  const text = excerpts.length > 0 ? quote(library, excerpts, form) : '';
  return text.length > SHARE_LIMIT
    ? { text, refusal: shareWording.tooLong(text.length, SHARE_LIMIT) }
    : { text };
}
