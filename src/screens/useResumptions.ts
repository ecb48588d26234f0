import { useLastRead } from '../store';
import type { Article } from '../utils/statute/entities';
import { ui } from '../utils/wording/ui';
import { useOpen } from './navigation/useOpen';

interface Resumption {
  title: string;
  article: Article;
  resume(): void;
}

/** The ways to read on in a law, or in any: where and how the user last read and, if that is another, at the scroll's place. */
export function useResumptions(lawId?: string): Resumption[] {
  const open = useOpen();
  const { article, scrolledTo, wasScrolling } = useLastRead(lawId);
  const scroll = ({ id }: Article): void =>
    open.scroll({ articleId: id, isResumed: true });
  const resumptions: Resumption[] = [];
  if (article) {
    resumptions.push({
      title: ui.library.continueReading,
      article,
      resume: () =>
        wasScrolling ? scroll(article) : open.reader({ articleId: article.id }),
    });
  }
  if (scrolledTo && scrolledTo !== article) {
    resumptions.push({
      title: ui.library.continueScroll,
      article: scrolledTo,
      resume: () => scroll(scrolledTo),
    });
  }
  return resumptions;
}
