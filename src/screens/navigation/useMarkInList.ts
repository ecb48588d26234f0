import { createContext, use, useEffect } from 'react';
import { Observable } from '../../store/observable';
import { IsShown } from '../../utils/IsShown';

/** The id of the article that a tab's top screen shows. */
export const OpenInTab = createContext(
  new Observable<string | undefined>(undefined),
);

interface Source {
  subscribe(listener: () => void): () => void;
}

/** Has the list beside this screen mark an article, and follow it as `source` changes. */
export function useMarkInList(
  articleId: () => string | undefined,
  source?: Source,
): void {
  const open = use(OpenInTab);
  const isShown = use(IsShown);
  useEffect(() => {
    if (!isShown) return;
    const mark = (): void => open.set(articleId());
    mark();
    const unsubscribe = source?.subscribe(mark);
    return () => {
      unsubscribe?.();
      open.set(undefined);
    };
  }, [articleId, isShown, open, source]);
}
