import { diffArrays } from 'diff/lib/diff/array.js';

/** Lines of the earlier text and of one of today's articles, by their indexes, that stand beside each other. */
interface LineRow {
  article: number;
  earlier: number[];
  today: number[];
}

const indexes = (count: number): number[] =>
  Array.from({ length: count }, (_, index) => index);

/**
 * Sets as many lines beside their counterparts as the order of both sides allows. The rest of a
 * split or merged paragraph joins its row, and other lines share rows of their own.
 * `articles` tells for each of today's lines which article holds it.
 */
export function alignLines(
  earlierCount: number,
  articles: number[],
  isPair: (earlier: number, today: number) => boolean,
): LineRow[] {
  const rows: LineRow[] = [];
  const next = { earlier: 0, today: 0 };
  let pair: typeof next | undefined;
  const changes = diffArrays(indexes(earlierCount), indexes(articles.length), {
    comparator: isPair,
    oneChangePerToken: true,
  });
  for (const { added, removed } of changes) {
    const last = rows[rows.length - 1];
    const article = (removed ? last?.article : articles[next.today]) ?? 0;
    const isPaired = !added && !removed;
    const joinsLast =
      !isPaired &&
      last?.article === article &&
      (!pair ||
        (added
          ? isPair(pair.earlier, next.today)
          : isPair(next.earlier, pair.today)));
    const row = joinsLast ? last : { article, earlier: [], today: [] };
    if (!joinsLast) {
      pair = isPaired ? { ...next } : undefined;
      rows.push(row);
    }
    if (!added) row.earlier.push(next.earlier++);
    if (!removed) row.today.push(next.today++);
  }
  return rows;
}
