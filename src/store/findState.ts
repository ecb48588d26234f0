import { useState } from 'react';
import {
  findMatches,
  findPeriods,
  firstMatch,
  termsOf,
} from '../services/find';
import type { Match } from '../services/find';
import { searchedAs, spellingsOf } from '../utils/text/figures';
import type { Article, TocNode } from '../utils/statute/entities';
import { useLibrary } from './hooks';

export type { Field, Match } from '../services/find';

interface Asked {
  query: string;
  /** Stated periods are sought, and no words. */
  isPeriods?: boolean;
  /** Absent when all the articles are searched. */
  chapter?: TocNode;
}

export interface Found extends Asked {
  /** Nothing is sought yet. */
  isBlank: boolean;
  /** How the matches spell the figures that were typed. */
  spelled?: string;
  matches: Match[];
  index: number;
}

export interface Find {
  /** Absent while 查找 is closed. It is a new object after every step, even one that comes round to the same match. */
  found?: Found;
  type(query: string): void;
  seekPeriods(isOn: boolean): void;
  confine(toChapter: boolean): void;
  step(by: -1 | 1): void;
  close(): void;
}

function spelledIn(matches: Match[], terms: string[]): string | undefined {
  if (terms.every(term => spellingsOf(term).length === 1)) return undefined;
  return searchedAs(terms, [...new Set(matches.map(match => match.article))]);
}

/** 查找 among some articles. It starts from the one that the user last scrolled to, wherever a match has led since. */
export function useFind(
  articles: readonly Article[],
  scrolledTo: () => Article,
): Find {
  const library = useLibrary();
  const [found, setFound] = useState<Found>();

  function search(change: Partial<Asked>): void {
    const { query = '', isPeriods, chapter } = { ...found, ...change };
    const terms = termsOf(query, articles, library.meta.variants);
    const scope = chapter
      ? articles.filter(
          ({ number }) =>
            number >= chapter.firstArticleNo && number <= chapter.lastArticleNo,
        )
      : articles;
    const matches = isPeriods ? findPeriods(scope) : findMatches(scope, terms);
    const index = firstMatch(matches, articles, scrolledTo());
    const isBlank = !isPeriods && terms.length === 0;
    const spelled = spelledIn(matches, terms);
    setFound({ query, isPeriods, chapter, isBlank, spelled, matches, index });
  }

  function chapterRead(): TocNode | undefined {
    const path = library.pathTo(scrolledTo().tocNodeId);
    return path.filter(node => node.level !== 'section').pop();
  }

  return {
    found,
    type: query => search({ query, isPeriods: false }),
    seekPeriods: isPeriods => search({ query: '', isPeriods }),
    confine: toChapter =>
      search({ chapter: toChapter ? chapterRead() : undefined }),
    step: by =>
      setFound(before => {
        if (!before?.matches.length) return before;
        const { matches, index } = before;
        const next = (index + by + matches.length) % matches.length;
        return { ...before, index: next };
      }),
    close: () => setFound(undefined),
  };
}
