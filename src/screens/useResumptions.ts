import type { Article } from '../utils/statute/entities';
import { ui } from '../utils/wording/ui';
import { useOpen } from './navigation/useOpen';

interface Resumption {
  title: string;
  article: Article;
  resume(): void;
}

/** The ways to read on: at the last article read and, where that is another, at the scroll's place. */
export function useResumptions(
  lastRead: Article | undefined,
  scrollPlace: Article | undefined,
): Resumption[] {
  const open = useOpen();
  const resumptions: Resumption[] = [];
  if (lastRead) {
    resumptions.push({
      title: ui.library.continueReading,
      article: lastRead,
      resume: () => open.reader({ articleId: lastRead.id }),
    });
  }
  if (scrollPlace && scrollPlace !== lastRead) {
    resumptions.push({
      title: ui.library.continueScroll,
      article: scrollPlace,
      resume: () => open.scroll({ articleId: scrollPlace.id }),
    });
  }
  return resumptions;
}
