import { createContext, use, useEffect } from 'react';
import { IsShown } from '../../utils/IsShown';
import { Observable } from '../../utils/observable';

/** The id of the article that a tab's top screen shows. */
export const OpenInTab = createContext(
  new Observable<string | undefined>(undefined),
);

/** Has the list beside this screen mark an article, and follow it as `source` changes. */
export function useMarkInList(
  articleId: () => string | undefined,
  source?: Observable<unknown>,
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
