/** Scores become whole ranks at this precision, and stay far below the range. */
const RANK_PRECISION = 1e5;
const RANK_RANGE = 1e9;

/** The positions by falling score, and in statute order among equals. */
export function bestFirst(
  positions: readonly number[],
  scores: Float64Array,
): number[] {
  const size = scores.length;
  // Sorting numbers that hold rank and position needs no comparator, which is slow on Hermes.
  const keys = new Float64Array(
    positions.map(
      at =>
        (RANK_RANGE - Math.round((scores[at] ?? 0) * RANK_PRECISION)) * size +
        at,
    ),
  ).sort();
  return positions.map((_, place) => (keys[place] ?? 0) % size);
}

/** The positions of the highest scores above zero, best first. */
export function highest(
  scores: Float64Array,
  count: number,
  isWanted?: (position: number) => boolean,
): number[] {
  const kept: number[] = [];
  let bar = 0;
  for (let at = 0, end = scores.length; at < end; at++) {
    const score = scores[at] as number;
    if (score <= bar || (isWanted && !isWanted(at))) continue;
    let place = Math.min(kept.length, count - 1);
    for (; place > 0; place--) {
      const above = kept[place - 1] as number;
      if ((scores[above] as number) >= score) break;
      kept[place] = above;
    }
    kept[place] = at;
    if (kept.length === count)
      bar = scores[kept[count - 1] as number] as number;
  }
  return kept;
}
