import { createContext, use, useSyncExternalStore } from 'react';
import { Observable } from '../../utils/observable';

export const NOTHING_OPEN = new Observable<string | undefined>(undefined);

/** Inside a list's pane: the id of the article that is open beside it. */
export const OpenArticle = createContext(NOTHING_OPEN);

export function useOpenArticle<Selected>(
  select: (articleId: string | undefined) => Selected,
): Selected {
  const source = use(OpenArticle);
  return useSyncExternalStore(source.subscribe, () => select(source.get()));
}
