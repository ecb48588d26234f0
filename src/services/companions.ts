import type { Article, Topic } from '../utils/statute/entities';
import type { Library } from '../utils/statute/library';
import { referencesTo } from '../utils/statute/marks';

const MOST_SHOWN = 5;
/** An article that borrows more than the longest chapter says little about any one of them. */
const BROAD = 60;

export interface Companion {
  article: Article;
  /** What its own words do with the article being read, if anything. */
  tie?: 'cites' | 'borrows';
}

export interface Companions {
  /** The one that it has most to do with comes first. */
  topics: Topic[];
  shown: Companion[];
  more: Companion[];
}

/** The other articles of its topics: first those that stand next to it in the most. */
function topicMates(topics: readonly Topic[], id: string): string[] {
  const closeness = new Map<string, number>();
  topics.forEach(({ articleIds }) => {
    const here = articleIds.indexOf(id);
    articleIds.forEach((other, at) => {
      if (at === here) return;
      const sum = closeness.get(other) ?? 0;
      closeness.set(other, sum + 1 / Math.abs(at - here));
    });
  });
  return [...closeness].sort((a, b) => b[1] - a[1]).map(([other]) => other);
}

/** The first of each list, then the second of each, and so on. */
function inTurn<T>(lists: readonly (readonly T[])[]): T[] {
  return lists
    .flatMap(list => list.map((item, rank) => ({ item, rank })))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

/** What to read with an article: its twins, then in turn the articles of its topics and those that cite it. */
export function companionsOf(library: Library, article: Article): Companions {
  const { id, twins = [] } = article;
  const topics = library.meta.topics
    .filter(({ articleIds }) => articleIds.includes(id))
    .sort((a, b) => a.articleIds.indexOf(id) - b.articleIds.indexOf(id));
  const citing = library
    .citedBy(article)
    .map(other => ({ id: other.id, breadth: library.cites(other).length }))
    .sort((a, b) => a.breadth - b.breadth);
  const narrow = citing.filter(({ breadth }) => breadth <= BROAD);
  const close = new Set([
    ...twins,
    ...inTurn([topicMates(topics, id), narrow.map(other => other.id)]),
  ]);
  const all = [...new Set([...close, ...citing.map(other => other.id)])]
    .flatMap(other => library.article(other) ?? [])
    .map((other): Companion => {
      const [reference] = referencesTo(other, id);
      const tie = reference && (reference.isBorrowed ? 'borrows' : 'cites');
      return { article: other, tie };
    });
  const count = Math.min(close.size, MOST_SHOWN);
  return { topics, shown: all.slice(0, count), more: all.slice(count) };
}
