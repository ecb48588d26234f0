import { createContext, use, useSyncExternalStore } from 'react';

interface Source {
  get(): string | undefined;
  subscribe(listener: () => void): () => void;
}

export const NOTHING_OPEN: Source = {
  get: () => undefined,
  subscribe: () => () => {},
};

/** Inside a list's pane: the id of the article that is open beside it. */
export const OpenArticle = createContext(NOTHING_OPEN);

export function useOpenArticle<Selected>(
  select: (articleId: string | undefined) => Selected,
): Selected {
  const source = use(OpenArticle);
  return useSyncExternalStore(source.subscribe, () => select(source.get()));
}
