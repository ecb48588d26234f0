import type { Article, TocLevel } from '../../../src/utils/statute/entities';
import type { Library } from '../../../src/utils/statute/library';

/** A stretch of the library that a definition can reach. */
interface Scope {
  id: string;
  /** What an article inside calls it. */
  reach: string;
}

const REACH_BY_LEVEL: Record<TocLevel, string> = {
  section: '本节',
  chapter: '本章',
  subpart: '本分编',
  part: '本编',
};

/** The scopes that hold an article, narrowest first. */
export function scopesOf(library: Library, article: Article): Scope[] {
  const headings = library
    .pathTo(article.tocNodeId)
    .map(({ id, level }) => ({ id, reach: REACH_BY_LEVEL[level] }));
  return [
    { id: article.id, reach: '本条' },
    ...headings.reverse(),
    { id: article.lawId, reach: '本法' },
    { id: '*', reach: '各法' },
  ];
}
