import { foldWidthAndCase } from '../utils/text/normalize';
import type {
  Favorite,
  ReadingProgress,
  RecentRead,
  RecentSearch,
} from '../utils/records';

/** A pure change to one record. It may run several times, over different values. */
export type Operation<T> = (value: T) => T;

const MAX_RECENT_READS = 50;
const MAX_RECENT_SEARCHES = 10;

/** Favorites of one instant keep their order. */
export function newestFirst(favorites: Favorite[]): Favorite[] {
  return favorites
    .map((row, index) => ({ row, index, time: Date.parse(row.createdAt) }))
    .sort((a, b) => b.time - a.time || a.index - b.index)
    .map(({ row }) => row);
}

/** `position` places it among favorites of the same instant, so that an undo puts it back where it was. */
export function withFavorite(
  favorite: Favorite,
  position = 0,
): Operation<Favorite[]> {
  const time = Date.parse(favorite.createdAt);
  return rows => {
    if (rows.some(row => row.articleId === favorite.articleId)) return rows;
    const next = rows.findIndex((row, index) => {
      const other = Date.parse(row.createdAt);
      return other < time || (other === time && index >= position);
    });
    const result = rows.slice();
    result.splice(next < 0 ? rows.length : next, 0, favorite);
    return result;
  };
}

/** An article that is a favorite already keeps its date. */
export function withFavorites(favorites: Favorite[]): Operation<Favorite[]> {
  return rows => {
    const added = new Map(favorites.map(row => [row.articleId, row]));
    rows.forEach(row => added.delete(row.articleId));
    return added.size === 0 ? rows : newestFirst([...added.values(), ...rows]);
  };
}

export function withoutFavorite(articleId: string): Operation<Favorite[]> {
  return rows => {
    const kept = rows.filter(row => row.articleId !== articleId);
    return kept.length === rows.length ? rows : kept;
  };
}

/** Takes back what `withFavorites` added. One of another date was saved by another tap, and stays. */
export function withoutFavorites(favorites: Favorite[]): Operation<Favorite[]> {
  const dates = new Map(favorites.map(row => [row.articleId, row.createdAt]));
  return rows => rows.filter(row => dates.get(row.articleId) !== row.createdAt);
}

// These lists go by order of use, not by time, so setting the clock back reorders nothing.
function onTop<Row>(
  row: Row,
  keyOf: (row: Row) => string,
  limit?: number,
): Operation<Row[]> {
  return rows =>
    [row, ...rows.filter(other => keyOf(other) !== keyOf(row))].slice(0, limit);
}

export function withProgress<Row extends ReadingProgress>(
  progress: Row,
): Operation<Row[]> {
  return onTop(progress, row => row.lawId);
}

export function withRecentRead(read: RecentRead): Operation<RecentRead[]> {
  return onTop(read, row => row.articleId, MAX_RECENT_READS);
}

export function withRecentSearch(
  search: RecentSearch,
): Operation<RecentSearch[]> {
  return onTop(
    search,
    row =>
      `${row.lawFilter} ${foldWidthAndCase(row.query).replace(/\s+/g, ' ')}`,
    MAX_RECENT_SEARCHES,
  );
}
