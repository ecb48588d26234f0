import { useState } from 'react';
import type { Article } from '../utils/statute/entities';
import { useSelected } from './hooks';
import { useStore } from './StoreProvider';

type Chosen = ReadonlySet<Article>;

export interface Selection {
  /** Absent while the user is reading, not selecting. */
  chosen?: Chosen;
  choose(articles: readonly Article[]): void;
  toggle(article: Article): void;
  end(): void;
}

const NONE: Chosen = new Set();

/** The articles chosen in a law or a set. They outlast their screen, until the user ends the selection or the app closes. */
export function useArticleSelection(
  scope: string,
  initial?: readonly Article[],
): Selection {
  const { selections } = useStore();
  const kept = useSelected(selections, all => all.get(scope));
  // An empty selection is not worth coming back to, so only the screen has it.
  const [own, setOwn] = useState<Chosen | undefined>(
    () => initial && new Set(initial),
  );

  function set(chosen?: Chosen): void {
    const all = new Map(selections.get());
    if (chosen?.size) all.set(scope, chosen);
    else all.delete(scope);
    selections.set(all);
    setOwn(chosen && NONE);
  }

  return {
    chosen: kept ?? own,
    choose: articles => set(new Set(articles)),
    toggle(article) {
      const after = new Set(selections.get().get(scope) ?? own);
      if (!after.delete(article)) after.add(article);
      set(after);
    },
    end: () => set(undefined),
  };
}
