import { useSyncExternalStore } from 'react';
import { Observable } from '../../utils/observable';
import type { Article } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';

/** An article, and what the user came to it for. */
export interface Page {
  article: Article;
  terms?: string[];
  parts?: number[];
  citedId?: string;
  notice?: string;
}

/**
 * Outside React's state, so that a turn redraws only what shows the article,
 * and presses that outrun drawing still count.
 */
export class Position extends Observable<Page> {
  constructor(
    private readonly library: Library,
    start: Page,
  ) {
    super(start);
  }

  readonly turn = (step: -1 | 1): void => {
    const { lawId, number } = this.get().article;
    const article = this.library.articleByNumber(lawId, number + step);
    if (article) this.set({ article });
  };
}

export function usePosition<T>(
  position: Position,
  select: (page: Page) => T,
): T {
  return useSyncExternalStore(position.subscribe, () => select(position.get()));
}
