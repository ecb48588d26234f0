import { useState } from 'react';
import { findMatches, termsOf } from '../services/find';
import type { Match } from '../services/find';
import type { Article, TocNode } from '../utils/statute/entities';
import { useLibrary } from './hooks';
import type { Observable } from './observable';

export type { Field } from '../services/find';

export interface Found {
  query: string;
  terms: string[];
  /** Absent when all the articles are searched. */
  chapter?: TocNode;
  matches: Match[];
  index: number;
  /** Differs after every change, even a step that comes round to the same match. */
  turn: number;
}

export interface Find {
  /** Absent while 查找 is closed. */
  found?: Found;
  type(query: string): void;
  confine(toChapter: boolean): void;
  step(by: -1 | 1): void;
  close(): void;
}

/** 查找 among some articles. Each search starts from the one in view. */
export function useFind(
  articles: readonly Article[],
  inView: Observable<Article>,
): Find {
  const library = useLibrary();
  const [found, setFound] = useState<Found>();

  function search(query: string, chapter?: TocNode): void {
    const terms = termsOf(query, library.meta.variants);
    const scope = chapter
      ? articles.filter(
          ({ number }) =>
            number >= chapter.firstArticleNo && number <= chapter.lastArticleNo,
        )
      : articles;
    const split = Math.max(0, scope.indexOf(inView.get()));
    const above = findMatches(scope.slice(0, split), terms);
    const below = findMatches(scope.slice(split), terms);
    setFound({
      query,
      terms,
      chapter,
      matches: above.concat(below),
      index: below.length > 0 ? above.length : 0,
      turn: (found?.turn ?? 0) + 1,
    });
  }

  function chapterInView(): TocNode | undefined {
    const path = library.pathTo(inView.get().tocNodeId);
    return path.filter(node => node.level !== 'section').pop();
  }

  return {
    found,
    type: query => search(query, found?.chapter),
    confine: toChapter =>
      search(found?.query ?? '', toChapter ? chapterInView() : undefined),
    step: by =>
      setFound(before => {
        if (!before?.matches.length) return before;
        const { matches, index, turn } = before;
        const next = (index + by + matches.length) % matches.length;
        return { ...before, index: next, turn: turn + 1 };
      }),
    close: () => setFound(undefined),
  };
}
