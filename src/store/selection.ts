import { useState } from 'react';
import type { Excerpt } from '../utils/statute/citation';
import type { Article } from '../utils/statute/entities';
import { togglePart } from '../utils/statute/picking';
import { useSelected } from './hooks';
import { useStore } from './StoreProvider';

/** Each article's picked parts; none where the whole of it is chosen. */
export type Chosen = ReadonlyMap<Article, readonly number[]>;

export interface Selection {
  /** Absent while the user is reading, not selecting. */
  chosen?: Chosen;
  choose(excerpts: readonly Excerpt[]): void;
  /** The whole article, or one of its paragraphs and items. */
  toggle(article: Article, part?: number): void;
  end(): void;
}

const NONE: Chosen = new Map();

/** The articles chosen in a law or a set. They outlast their screen, until the user ends the selection or the app closes. */
export function useArticleSelection(scope: string): Selection {
  const { selections } = useStore();
  const kept = useSelected(selections, all => all.get(scope));
  // An empty selection is not worth coming back to, so only the screen has it.
  const [own, setOwn] = useState<Chosen>();

  function set(chosen?: Chosen): void {
    const all = new Map(selections.get());
    if (chosen?.size) all.set(scope, chosen);
    else all.delete(scope);
    selections.set(all);
    setOwn(chosen && NONE);
  }

  return {
    chosen: kept ?? own,
    choose: excerpts =>
      set(new Map(excerpts.map(({ article, parts }) => [article, parts]))),
    toggle(article, part) {
      const after = new Map(selections.get().get(scope));
      const before = after.get(article);
      const parts =
        part === undefined ? [] : togglePart(article.text, before ?? [], part);
      if (before && parts.length === 0) after.delete(article);
      else after.set(article, parts);
      set(after);
    },
    end: () => set(undefined),
  };
}
