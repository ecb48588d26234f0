import { useState } from 'react';
import type { Article } from '../utils/statute/entities';

export interface Selection {
  /** Absent while the user is reading, not selecting. */
  chosen?: ReadonlySet<Article>;
  choose(articles: readonly Article[]): void;
  toggle(article: Article): void;
  end(): void;
}

export function useArticleSelection(initial?: readonly Article[]): Selection {
  const [chosen, setChosen] = useState(() => initial && new Set(initial));
  const toggle = (article: Article): void =>
    setChosen(before => {
      const after = new Set(before);
      if (!after.delete(article)) after.add(article);
      return after;
    });
  return {
    chosen,
    choose: articles => setChosen(new Set(articles)),
    toggle,
    end: () => setChosen(undefined),
  };
}
